import fc from 'fast-check';
import {afterAll, beforeEach, describe, expect, it} from 'vitest';

import {revokeCredits} from '@veduta/server/credits/grants';
import {createTestWallet} from '@veduta/server/credits/testing/testWallet';
import {buildPack, buildPeriod, getDayStart} from '@veduta/server/purchases/testing/verifiedPurchases';
import {createTestDatabase} from '@veduta/server/testing/testDatabase';

const REFUND = {refundedFraction: 1, signedAt: getDayStart(500)};
const GRACE = {renewal: {signedAt: getDayStart(30), willRenew: true, graceEnd: getDayStart(46), isTerminated: false}};

const {database, drop} = await createTestDatabase();
afterAll(drop);

let wallet;
let pack;
beforeEach(async () => {
  wallet = await createTestWallet(database);
  pack = buildPack({purchaseUserId: wallet.id});
});

async function getSubscriptionCredits() {
  return (await wallet.getBalance()).subscription;
}

async function renewWith200Credits() {
  await wallet.deliverPeriod(0);
  await wallet.deliverPeriod(1);
  await wallet.runLocked(locked => revokeCredits(locked, 'subscription', 100));
  await wallet.deliverPeriod(2);
}

describe('a pack', () => {
  it('is granted once when the phone and the store report it concurrently', async () => {
    await Promise.all(Array.from({length: 10}, (_, index) => (index % 2 ? wallet.redeemPurchase(pack) : wallet.applyNotification(pack))));
    expect(await wallet.listHistory()).toEqual([['pack', 50]]);
  });

  it('is multiplied by its quantity', async () => {
    expect((await wallet.redeemPurchase({...pack, quantity: 3})).credits.balance.pack).toBe(150);
  });

  it('stays with a buyer that has reported it', async () => {
    await wallet.redeemPurchase(pack);
    const otherWallet = await createTestWallet(database);
    expect(await otherWallet.redeemPurchase(pack)).toMatchObject({outcome: 'other_wallet', credits: {purchaseUserId: otherWallet.id, balance: {pack: 0}}});
    expect((await wallet.getBalance()).pack).toBe(50);
  });

  it('bought outside the app goes to the first wallet that reports it', async () => {
    const unownedPack = buildPack();
    await wallet.applyNotification(unownedPack);
    expect(await wallet.redeemPurchase(unownedPack)).toMatchObject({outcome: 'granted', credits: {balance: {pack: 50}}});
  });
});

describe('a subscription', () => {
  it('renews from 200 to 300 and logs 50 as expired', async () => {
    await renewWith200Credits();
    expect(await getSubscriptionCredits()).toBe(300);
    expect((await wallet.listHistory()).at(-1)).toEqual(['cap_expiry', -50]);
  });

  it('loses its credits, but not the pack, when the period ends', async () => {
    await wallet.redeemPurchase(pack);
    await wallet.deliverPeriod(0);
    wallet.setDay(30);
    expect(await wallet.getCredits()).toMatchObject({balance: {subscription: 0, pack: 50}, subscription: {status: 'expired'}});
  });

  it('keeps its credits and gains none during grace, even if grace is reported late', async () => {
    await wallet.deliverPeriod(0);
    wallet.setDay(31);
    await wallet.deliverPeriod(0, GRACE);
    expect(await wallet.getCredits()).toMatchObject({balance: {subscription: 150}, subscription: {status: 'grace'}});
  });

  it('loses its credits when grace ends', async () => {
    await wallet.deliverPeriod(0, GRACE);
    wallet.setDay(46);
    expect(await getSubscriptionCredits()).toBe(0);
  });

  it('carries its credits over when billing recovers during grace', async () => {
    await wallet.deliverPeriod(0, GRACE);
    wallet.setDay(40);
    await wallet.deliverPeriod(1, {purchasedAt: getDayStart(40)});
    expect(await wallet.getCredits()).toMatchObject({balance: {subscription: 300}, subscription: {status: 'active'}});
  });

  it('reverses a lapse before granting a late renewal', async () => {
    await wallet.deliverPeriod(0);
    wallet.setDay(33);
    await wallet.deliverPeriod(1);
    expect(await wallet.listHistory()).toEqual([
      ['renewal', 150],
      ['lapse', -150],
      ['lapse_reversal', 150],
      ['renewal', 150],
    ]);
  });

  it('starts from zero after a gap', async () => {
    await wallet.deliverPeriod(0);
    wallet.setDay(60);
    await wallet.deliverPeriod(2);
    expect(await getSubscriptionCredits()).toBe(150);
  });

  it('grants each period once, in any order of arrival', async () => {
    const property = fc.asyncProperty(fc.shuffledSubarray([0, 0, 1, 1, 2, 2], {minLength: 6}), async periodIndexes => {
      wallet = await createTestWallet(database);
      wallet.setDay(61);
      for (const index of periodIndexes) {
        await wallet.deliverPeriod(index);
      }
      expect((await wallet.listHistory()).filter(([type]) => type === 'renewal')).toHaveLength(3);
      expect(await wallet.getCredits()).toMatchObject({balance: {subscription: 300}, subscription: {periodEnd: getDayStart(90).toISOString()}});
    });
    await fc.assert(property, {numRuns: 10});
  });

  it('ignores a renewal report that is older than the stored one', async () => {
    await wallet.deliverPeriod(0, {renewal: {signedAt: getDayStart(5), willRenew: false, graceEnd: null, isTerminated: false}});
    await wallet.deliverPeriod(0, {renewal: {signedAt: getDayStart(0), willRenew: true, graceEnd: null, isTerminated: false}});
    expect((await wallet.getCredits()).subscription).toMatchObject({status: 'active', willRenew: false});
  });

  it('bought outside the app renews into the wallet that reported it', async () => {
    await wallet.redeemPurchase(buildPeriod(wallet.id, 0, {purchaseUserId: null}));
    await wallet.deliverPeriod(1, {purchaseUserId: null});
    expect(await getSubscriptionCredits()).toBe(300);
  });
});

describe('a store refund', () => {
  it('stops at zero', async () => {
    await wallet.redeemPurchase(pack);
    await wallet.holdJob('recap');
    await wallet.applyNotification({...pack, ...REFUND});
    expect((await wallet.listHistory()).at(-1)).toEqual(['revocation', -42]);
  });

  it('takes nothing from a later pack when it is repeated', async () => {
    await wallet.redeemPurchase(pack);
    await wallet.holdJob('recap');
    await wallet.applyNotification({...pack, ...REFUND});
    await wallet.redeemPurchase(buildPack());
    await wallet.applyNotification({...pack, ...REFUND});
    expect((await wallet.getBalance()).pack).toBe(50);
  });

  it('takes back only what a capped renewal added', async () => {
    await renewWith200Credits();
    await wallet.deliverPeriod(2, REFUND);
    expect(await getSubscriptionCredits()).toBe(200);
  });

  it('of a lapsed period leaves a new subscription alone', async () => {
    await wallet.deliverPeriod(0);
    wallet.setDay(60);
    await wallet.deliverPeriod(2);
    await wallet.deliverPeriod(0, REFUND);
    expect(await getSubscriptionCredits()).toBe(150);
  });

  it('takes back a prorated share', async () => {
    await wallet.redeemPurchase(pack);
    await wallet.applyNotification({...pack, ...REFUND, refundedFraction: 0.4});
    expect((await wallet.getBalance()).pack).toBe(30);
  });

  it('of an unseen purchase voids its older proof', async () => {
    await wallet.applyNotification({...pack, ...REFUND});
    expect(await wallet.redeemPurchase(pack)).toMatchObject({outcome: 'refunded', credits: {balance: {pack: 0}}});
  });

  it('returns what it took when the store reverses it', async () => {
    await wallet.redeemPurchase(pack);
    await wallet.holdJob('recap');
    await wallet.applyNotification({...pack, ...REFUND});
    await wallet.applyNotification({...pack, signedAt: getDayStart(501)});
    expect((await wallet.getBalance()).pack).toBe(42);
  });
});
