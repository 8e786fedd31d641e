import type {FastifyRequest} from 'fastify';

import {type DeviceCredentials, deviceListSchema} from '@veduta/domain/device';
import {recoveryCodeResponseSchema} from '@veduta/domain/recoveryCode';
import type {ServerContext} from '@veduta/server/context';
import {parseBearerToken} from '@veduta/server/devices/authentication';
import {listOtherDevices} from '@veduta/server/devices/deviceStore';
import {runDeviceTransaction} from '@veduta/server/devices/deviceWallet';
import {type Api, noContentSchema} from '@veduta/server/http/api';
import {issueRecoveryCode, leaveWallet, type RecoveryCodeKind, replaceRecoveryCode} from '@veduta/server/membership/membership';

function getCredentials(request: FastifyRequest): DeviceCredentials {
  return {id: request.deviceId, token: parseBearerToken(request.headers.authorization)};
}

/** The routes that decide which devices and recovery codes reach a wallet. */
export function registerMembershipRoutes(api: Api, context: ServerContext): void {
  const codeRoute = {tags: ['credits'], response: {200: recoveryCodeResponseSchema}};

  function issueCode(device: DeviceCredentials, kind: RecoveryCodeKind): Promise<string> {
    return runDeviceTransaction(context, device.id, wallet => issueRecoveryCode(wallet, device, kind));
  }

  api.get(
    '/devices/others',
    {schema: {operationId: 'listOtherDevices', summary: "List the wallet's other devices, most recently used first", tags: ['devices'], response: {200: deviceListSchema}}},
    async request => {
      const devices = await listOtherDevices(context.database, request.deviceId);
      return {devices: devices.map(({id, createdAt, lastUsedAt}) => ({id, createdAt: createdAt.toISOString(), lastUsedAt: lastUsedAt?.toISOString() ?? null}))};
    },
  );

  api.delete(
    '/devices/me',
    {schema: {operationId: 'leaveWallet', summary: 'Remove the device from a wallet that has others', tags: ['devices'], response: {204: noContentSchema}}},
    async (request, reply) => {
      await leaveWallet(context, getCredentials(request));
      return reply.code(204).send();
    },
  );

  api.post('/credits/recovery-code', {schema: {...codeRoute, operationId: 'issueRecoveryCode', summary: "Activate and return the device's recovery code"}}, async request => ({
    recoveryCode: await issueCode(getCredentials(request), 'device'),
  }));

  api.post(
    '/credits/recovery-code/spare',
    {schema: {...codeRoute, operationId: 'issueSpareRecoveryCode', summary: 'Activate and return a code that stays valid after the device leaves the wallet'}},
    async request => ({recoveryCode: await issueCode(getCredentials(request), 'spare')}),
  );

  api.post(
    '/credits/recovery-code/replace',
    {schema: {...codeRoute, operationId: 'replaceRecoveryCode', summary: "Revoke the wallet's codes, sign out its other devices and return a new code"}},
    async request => ({recoveryCode: await replaceRecoveryCode(context, getCredentials(request))}),
  );
}
