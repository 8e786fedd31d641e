import fc from 'fast-check';
import {afterAll, afterEach, beforeEach, describe, expect, it} from 'vitest';

import {expectConsistentLedger} from '@veduta/server/credits/testing/ledgerAssertions';
import {createTestWallet} from '@veduta/server/credits/testing/testWallet';
import {buildPack, buildPeriod, getDayStart, PERIOD_DAYS} from '@veduta/server/purchases/testing/verifiedPurchases';
import {createTestDatabase} from '@veduta/server/testing/testDatabase';

const {database, drop} = await createTestDatabase();
afterAll(drop);
afterEach(() => expectConsistentLedger(database));

// The store has attached the id of `namedWallet` to purchases whose proofs only `holder` has.
let namedWallet, holder, storeAccountId, pack;
async function createWallets() {
  namedWallet = await createTestWallet(database);
  holder = await createTestWallet(database);
  storeAccountId = crypto.randomUUID();
  pack = buildPack({purchaseUserId: namedWallet.id, storeAccountId, purchasedAt: getDayStart(1)});
}
beforeEach(createWallets);

describe('an unconfirmed pack', () => {
  it('goes to the holder of its proof', async () => {
    expect(await holder.redeemPurchase(pack)).toMatchObject({outcome: 'granted', credits: {balance: {pack: 50}}});
  });

  it('moves only the credits that are unspent', async () => {
    await namedWallet.applyNotification(pack);
    await namedWallet.holdJob('recap');
    expect((await holder.redeemPurchase(pack)).credits.balance.pack).toBe(42);
  });

  it('leaves the credits of a later pack behind', async () => {
    await namedWallet.applyNotification(pack);
    await namedWallet.holdJob('recap');
    await namedWallet.redeemPurchase(buildPack({purchasedAt: getDayStart(2)}));
    await holder.redeemPurchase(pack);
    expect((await namedWallet.getBalance()).pack).toBe(50);
  });

  it('is restored from the store account without the rest of the named wallet', async () => {
    await namedWallet.redeemPurchase(buildPack());
    await namedWallet.applyNotification(pack);
    const result = await holder.restoreWallet({purchases: [], storeAccountIds: [storeAccountId]});
    expect(result).toMatchObject({outcome: 'restored', credits: {purchaseUserId: holder.id, balance: {pack: 50}}});
  });

  it('is refunded from the wallet that it has moved to', async () => {
    await namedWallet.applyNotification(pack);
    await holder.redeemPurchase(pack);
    await namedWallet.applyNotification({...pack, refundedFraction: 1, signedAt: getDayStart(2)});
    expect((await holder.getBalance()).pack).toBe(0);
  });

  it('is granted once in any order of notifications, reports and restores', async () => {
    const operations = {
      notify: () => namedWallet.applyNotification(pack),
      reportFromNamedWallet: () => namedWallet.redeemPurchase(pack),
      reportFromHolder: () => holder.redeemPurchase(pack),
      restore: () => holder.restoreWallet({purchases: [pack], storeAccountIds: [storeAccountId]}),
    };
    const property = fc.asyncProperty(fc.array(fc.constantFrom(...Object.keys(operations)), {minLength: 1, maxLength: 5}), async names => {
      await createWallets();
      await Promise.all(names.map(name => operations[name]()));
      const summaries = [await namedWallet.getCredits(), await holder.getCredits()];
      const packCreditsByWallet = new Map(summaries.map(({purchaseUserId, balance}) => [purchaseUserId, balance.pack]));
      expect([...packCreditsByWallet.values()].filter(Boolean)).toEqual([50]);
    });
    await fc.assert(property, {numRuns: 25});
  });
});

describe('an unconfirmed subscription', () => {
  beforeEach(() => namedWallet.deliverPeriod(0));

  it('goes to the holder of its proof', async () => {
    const result = await holder.redeemPurchase(buildPeriod(namedWallet.id, 0));
    expect(result).toMatchObject({outcome: 'granted', credits: {balance: {subscription: 150}, subscription: {status: 'active'}}});
  });

  it('ends in the named wallet', async () => {
    await holder.redeemPurchase(buildPeriod(namedWallet.id, 0));
    expect(await namedWallet.getCredits()).toMatchObject({balance: {subscription: 0}, subscription: {status: 'none'}});
  });

  it('renews in the wallet that it has moved to', async () => {
    await holder.redeemPurchase(buildPeriod(namedWallet.id, 0));
    await namedWallet.deliverPeriod(1);
    expect((await holder.getBalance()).subscription).toBe(300);
  });

  it('regains the credits that lapsed for a missed renewal notification', async () => {
    holder.setDay(PERIOD_DAYS + 1);
    expect((await holder.redeemPurchase(buildPeriod(namedWallet.id, 1))).credits.balance.subscription).toBe(300);
  });

  it('stays once the named wallet has reported one period', async () => {
    await namedWallet.redeemPurchase(buildPeriod(namedWallet.id, 0));
    expect((await holder.redeemPurchase(buildPeriod(namedWallet.id, 1))).outcome).toBe('other_wallet');
  });
});
