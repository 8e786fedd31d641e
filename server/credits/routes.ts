import {z} from 'zod';

import {creditsSchema} from '@veduta/domain/credits';
import {dailySceneRequestSchema} from '@veduta/domain/dailyScene';
import {ledgerPageSchema} from '@veduta/domain/ledger';
import type {ServerContext} from '@veduta/server/context';
import {setDailyScene} from '@veduta/server/credits/dailyScene';
import {readLedgerPage} from '@veduta/server/credits/ledgerPage';
import {runWalletTransaction} from '@veduta/server/credits/wallet';
import {getWalletId} from '@veduta/server/devices/deviceStore';
import {runDeviceTransaction} from '@veduta/server/devices/deviceWallet';
import type {Api} from '@veduta/server/http/api';
import {summarizeCredits} from '@veduta/server/purchases/creditSummary';

const ledgerQuerySchema = z.object({cursor: z.coerce.number().int().positive().optional(), limit: z.coerce.number().int().min(1).max(200).default(50)});

export function registerCreditRoutes(api: Api, context: ServerContext): void {
  const {database} = context;
  const tags = ['credits'];

  api.get('/credits', {schema: {operationId: 'getCredits', summary: 'Read the balance, subscription and Pro offer', tags, response: {200: creditsSchema}}}, async request =>
    runWalletTransaction(context, await getWalletId(database, request.deviceId), summarizeCredits),
  );

  api.put(
    '/credits/daily-scene',
    {schema: {operationId: 'setDailyScene', summary: "Set the wallet's Daily scene switch", tags, body: dailySceneRequestSchema, response: {200: creditsSchema}}},
    request =>
      runDeviceTransaction(context, request.deviceId, async wallet => {
        await setDailyScene(wallet, request.body);
        return summarizeCredits(wallet);
      }),
  );

  api.get(
    '/credits/ledger',
    {schema: {operationId: 'listLedgerEvents', summary: 'List ledger events, newest first', tags, querystring: ledgerQuerySchema, response: {200: ledgerPageSchema}}},
    async request => {
      const walletId = await getWalletId(database, request.deviceId);
      return runWalletTransaction(context, walletId, wallet => readLedgerPage(wallet.transaction, wallet.id, request.query));
    },
  );
}
