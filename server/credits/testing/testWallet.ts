import {randomUUID} from 'node:crypto';

import {COSTS, type JobType} from '@veduta/domain/credits';
import {sumDeltas} from '@veduta/domain/ledger';
import {holdCredits} from '@veduta/server/credits/holds';
import {readLedgerPage} from '@veduta/server/credits/ledgerPage';
import {type LockedWallet, lockWallet} from '@veduta/server/credits/wallet';
import {type Database, runTransaction} from '@veduta/server/database/database';
import {createDevice, getWalletId} from '@veduta/server/devices/deviceStore';
import {issueRecoveryCode} from '@veduta/server/membership/membership';
import {summarizeCredits} from '@veduta/server/purchases/creditSummary';
import type {VerifiedPurchase} from '@veduta/server/purchases/purchaseVerifier';
import {applyNotification, redeemPurchase} from '@veduta/server/purchases/redeemPurchase';
import {type OwnershipClaim, restoreWallet} from '@veduta/server/purchases/restoreWallet';
import {buildPeriod, getDayStart} from '@veduta/server/purchases/testing/verifiedPurchases';

/** Creates a device and its wallet, with shorthands that run the ledger's functions at the day given to `setDay`. */
export async function createTestWallet(database: Database) {
  const device = await createDevice(database);
  const id = await getWalletId(database, device.id);
  let now = getDayStart(0);

  function runLocked<Result>(runQueries: (wallet: LockedWallet) => Promise<Result>) {
    return runTransaction(database, async transaction => runQueries(await lockWallet(transaction, id, now)));
  }

  return {
    id,
    device,
    runLocked,
    setDay(day: number) {
      now = getDayStart(day);
    },
    getCredits: () => runLocked(summarizeCredits),
    getBalance: () => runLocked(async wallet => wallet.balance),
    /** Lists each event's type and net change, oldest first. */
    async listHistory() {
      const {events} = await runLocked(wallet => readLedgerPage(wallet.transaction, wallet.id, {limit: 200}));
      return events.map(event => [event.type, sumDeltas(event.entries)]).reverse();
    },
    /** Resolves to the scene's id. */
    async holdJob(type: JobType, expectedCost = COSTS[type]) {
      const sceneId = randomUUID();
      const job = type === 'standard' || type === 'pro' ? ({kind: 'image', quality: type} as const) : {kind: type};
      await runLocked(wallet => holdCredits(wallet, {...job, id: sceneId, expectedCost}));
      return sceneId;
    },
    redeemPurchase: (purchase: VerifiedPurchase) => redeemPurchase(database, purchase, id, now),
    applyNotification: (purchase: VerifiedPurchase) => applyNotification(database, purchase, now),
    deliverPeriod: (index: number, overrides?: Partial<VerifiedPurchase>) => applyNotification(database, buildPeriod(id, index, overrides), now),
    issueRecoveryCode: () => runLocked(wallet => issueRecoveryCode(wallet, device, 'device')),
    restoreWallet: (claim: OwnershipClaim) => restoreWallet(database, claim, id, now),
  };
}
