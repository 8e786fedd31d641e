import {hash, randomBytes} from 'node:crypto';

import {eq} from 'drizzle-orm';

import type {DeviceCredentials, PushRegistration} from '@veduta/domain/device';
import {wallets} from '@veduta/server/credits/tables';
import type {Database, Queryable} from '@veduta/server/database/database';
import {devices} from '@veduta/server/devices/tables';

const TOKEN_BYTE_COUNT = 32;

/** A token has 256 random bits, so a fast, unsalted hash is enough. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** Creates a device with an empty wallet of its own. Only the hash of the returned token is stored. */
export async function createDevice(database: Database, token = generateToken()): Promise<DeviceCredentials> {
  return database.transaction(async transaction => {
    const [wallet] = await transaction.insert(wallets).values({}).returning({id: wallets.id});
    const [device] = await transaction
      .insert(devices)
      .values({walletId: wallet.id, tokenHash: hashToken(token)})
      .returning({id: devices.id});
    return {id: device.id, token};
  });
}

export async function findDeviceId(database: Queryable, tokenHash: string): Promise<string | undefined> {
  const matches = await database.select({id: devices.id}).from(devices).where(eq(devices.tokenHash, tokenHash));
  return matches.at(0)?.id;
}

export async function findOrCreateDevice(database: Database, token: string): Promise<DeviceCredentials> {
  const id = await findDeviceId(database, hashToken(token));
  return id === undefined ? createDevice(database, token) : {id, token};
}

/** Never cache the result: a restore through any API process moves the device to another wallet. */
export async function getWalletId(database: Queryable, deviceId: string): Promise<string> {
  const [device] = await database.select({walletId: devices.walletId}).from(devices).where(eq(devices.id, deviceId));
  return device.walletId;
}

export async function savePushRegistration(database: Queryable, deviceId: string, {language, pushToken = null}: PushRegistration): Promise<void> {
  await database.update(devices).set({language, pushToken}).where(eq(devices.id, deviceId));
}

export async function clearPushRegistrations(database: Queryable, walletId: string): Promise<void> {
  await database.update(devices).set({language: null, pushToken: null}).where(eq(devices.walletId, walletId));
}
