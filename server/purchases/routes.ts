import {secondsInHour} from 'date-fns/constants';
import {z} from 'zod';

import {
  purchaseRequestSchema,
  purchaseResponseSchema,
  restoreRequestSchema,
  restoreResponseSchema,
  type StoreProof,
  storeProofSchema,
  supportedStoresSchema,
} from '@veduta/domain/purchase';
import {getWalletId} from '@veduta/server/devices/deviceStore';
import {type Api, noContentSchema} from '@veduta/server/http/api';
import type {ApiContext} from '@veduta/server/http/apiContext';
import {getClientAddress} from '@veduta/server/limits/clientAddress';
import {createRateLimit} from '@veduta/server/limits/rateLimit';
import {getVerifier, type PurchaseVerifier, type VerifiedPurchase} from '@veduta/server/purchases/purchaseVerifier';
import {applyNotification, redeemPurchase} from '@veduta/server/purchases/redeemPurchase';
import {type OwnershipClaim, restoreWallet} from '@veduta/server/purchases/restoreWallet';

async function verifyProofs(verifiers: readonly PurchaseVerifier[], proofs: StoreProof[]): Promise<OwnershipClaim> {
  const purchases: VerifiedPurchase[] = [];
  const storeAccountIds: string[] = [];
  for (const {store, kind, payload} of proofs) {
    const verifier = getVerifier(verifiers, store);
    if (kind === 'transaction') {
      purchases.push(await verifier.verifyTransaction(payload));
    } else {
      storeAccountIds.push(await verifier.verifyAccount(payload));
    }
  }
  return {purchases, storeAccountIds};
}

export function registerPurchaseRoutes(api: Api, {database, clock, settings, purchaseVerifiers}: ApiContext): void {
  const tags = ['purchases'];
  const restoreLimit = createRateLimit(database, {name: 'restores per address', limit: settings.MAX_RESTORES_PER_ADDRESS_PER_HOUR, windowSeconds: secondsInHour});

  api.get(
    '/purchases/stores',
    {schema: {operationId: 'listStores', summary: 'List the stores whose proofs this server verifies', tags, response: {200: supportedStoresSchema}}},
    () => ({
      stores: purchaseVerifiers.map(({store}) => store),
    }),
  );

  api.post(
    '/purchases',
    {schema: {operationId: 'redeemPurchase', summary: 'Verify a store transaction and grant it once', tags, body: purchaseRequestSchema, response: {200: purchaseResponseSchema}}},
    async request => {
      const {store, payload} = request.body.proof;
      const purchase = await getVerifier(purchaseVerifiers, store).verifyTransaction(payload);
      return redeemPurchase(database, purchase, await getWalletId(database, request.deviceId), clock.now());
    },
  );

  api.post(
    '/purchases/restore',
    {
      schema: {
        operationId: 'restoreWallet',
        summary: 'Join the wallet that store proofs or a code prove',
        tags,
        body: restoreRequestSchema,
        response: {200: restoreResponseSchema},
      },
    },
    async request => {
      await restoreLimit.consumePoints(getClientAddress(request));
      const claim = 'proofs' in request.body ? await verifyProofs(purchaseVerifiers, request.body.proofs) : request.body;
      return restoreWallet(database, claim, await getWalletId(database, request.deviceId), clock.now());
    },
  );

  api.post(
    '/purchases/notifications/:store',
    {
      // The store's signature authenticates the request.
      config: {isPublic: true},
      schema: {
        operationId: 'receiveStoreNotification',
        summary: "Receive a store's server notification",
        tags,
        params: storeProofSchema.pick({store: true}),
        body: z.object({signedPayload: z.string()}),
        response: {204: noContentSchema},
      },
    },
    async (request, reply) => {
      const purchase = await getVerifier(purchaseVerifiers, request.params.store).verifyNotification(request.body.signedPayload);
      if (purchase) {
        await applyNotification(database, purchase, clock.now());
      }
      return reply.code(204).send();
    },
  );
}
