import {z} from 'zod';

import {notificationRecordSchema, transactionRecordSchema} from '@veduta/dev/store/storeRecords';
import type {StoreSigner} from '@veduta/dev/store/storeSigner';
import {BUCKETS} from '@veduta/domain/credits';
import {APP_STORE} from '@veduta/domain/purchase';
import type {ServerContext} from '@veduta/server/context';
import {applyLapse} from '@veduta/server/credits/expiry';
import {grantCredits} from '@veduta/server/credits/grants';
import {runWalletTransaction} from '@veduta/server/credits/wallet';
import {getWalletId} from '@veduta/server/devices/deviceStore';
import type {Api} from '@veduta/server/http/api';
import {summarizeCredits} from '@veduta/server/purchases/creditSummary';

const freeCreditsSchema = z.int().min(0).max(1_000_000).default(0);

/** Adds the fake store's signing service, and free credits. */
export function registerStoreRoutes(api: Api, context: ServerContext, signer: StoreSigner): void {
  const config = {isPublic: true};

  api.post('/dev/store/transactions', {config, schema: {body: transactionRecordSchema}}, async ({body}) => ({
    store: APP_STORE,
    kind: 'transaction',
    payload: await signer.signTransaction(body),
  }));

  api.post('/dev/store/accounts', {config, schema: {body: transactionRecordSchema.pick({appTransactionId: true})}}, async ({body}) => ({
    store: APP_STORE,
    kind: 'account',
    payload: await signer.signAccount(body.appTransactionId),
  }));

  api.post('/dev/store/notifications', {config, schema: {body: notificationRecordSchema}}, async ({body}, reply) => {
    const response = await api.inject({method: 'POST', url: `/purchases/notifications/${APP_STORE}`, body: {signedPayload: await signer.signNotification(body)}});
    return reply.code(response.statusCode).type('application/json').send(response.body);
  });

  // Subscription credits lapse at once unless the wallet has a subscription.
  api.post('/dev/credits', {schema: {body: z.strictObject({pack: freeCreditsSchema, subscription: freeCreditsSchema})}}, async ({body, deviceId}) =>
    runWalletTransaction(context, await getWalletId(context.database, deviceId), async wallet => {
      for (const bucket of BUCKETS.filter(name => body[name] > 0)) {
        await grantCredits(wallet, bucket, body[bucket]);
      }
      await applyLapse(wallet);
      return summarizeCredits(wallet);
    }),
  );
}
