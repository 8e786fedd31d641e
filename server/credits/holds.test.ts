import {afterAll, beforeEach, describe, expect, it} from 'vitest';

import {revokeCredits} from '@veduta/server/credits/grants';
import {captureHold, refundHold, unlinkScenes} from '@veduta/server/credits/holds';
import {readLedgerPage} from '@veduta/server/credits/ledgerPage';
import {createTestWallet} from '@veduta/server/credits/testing/testWallet';
import {buildPack} from '@veduta/server/purchases/testing/verifiedPurchases';
import {createTestDatabase} from '@veduta/server/testing/testDatabase';

const {database, drop} = await createTestDatabase();
afterAll(drop);

let wallet;
beforeEach(async () => {
  wallet = await createTestWallet(database);
  await wallet.redeemPurchase(buildPack());
});

function failJob(sceneId, reason = 'painter_error') {
  return wallet.runLocked(locked => refundHold(locked, sceneId, reason));
}

async function getLatestEvent() {
  return (await readLedgerPage(database, wallet.id, {limit: 1})).events[0];
}

describe('a hold of 3 on 2 subscription credits and a pack', () => {
  let sceneId;
  beforeEach(async () => {
    await wallet.deliverPeriod(0);
    await wallet.runLocked(locked => revokeCredits(locked, 'subscription', 148));
    sceneId = await wallet.holdJob('pro');
  });

  it('writes one entry per bucket, subscription credits first', async () => {
    expect((await getLatestEvent()).entries).toMatchObject([
      {reason: 'hold', bucket: 'subscription', delta: -2},
      {reason: 'hold', bucket: 'pack', delta: -1},
    ]);
  });

  it('is refunded to the buckets that it came from', async () => {
    await failJob(sceneId);
    expect(await wallet.getBalance()).toEqual({subscription: 2, pack: 50});
  });

  it('cannot be refunded after its capture', async () => {
    await wallet.runLocked(locked => captureHold(locked, sceneId));
    await failJob(sceneId);
    expect(await wallet.getCredits()).toMatchObject({balance: {subscription: 0, pack: 49}, pendingProOffer: false});
  });

  it('loses its subscription share when refunded after a lapse', async () => {
    wallet.setDay(30);
    await failJob(sceneId);
    expect(await wallet.getBalance()).toEqual({subscription: 0, pack: 50});
    expect(await getLatestEvent()).toMatchObject({type: 'lapse', entries: [{reason: 'expire', delta: -2}]});
  });

  it('stays in the ledger without its scene id after a purge', async () => {
    await failJob(sceneId, 'cancelled');
    await wallet.runLocked(unlinkScenes);
    expect(await getLatestEvent()).toMatchObject({type: 'pro', holdStatus: 'cancelled', sceneId: null});
  });
});

it('expires the part of a refund that exceeds the cap', async () => {
  await wallet.deliverPeriod(0);
  await wallet.deliverPeriod(1);
  const sceneId = await wallet.holdJob('recap');
  await wallet.deliverPeriod(2);
  await failJob(sceneId);
  expect((await wallet.getBalance()).subscription).toBe(300);
  expect(await getLatestEvent()).toMatchObject({type: 'cap_expiry', entries: [{reason: 'expire', delta: -8}]});
});

it('refuses a cost above expectedCost', async () => {
  await expect(wallet.holdJob('pro', 1)).rejects.toMatchObject({code: 'cost_changed'});
});

describe('the Pro offer', () => {
  it.each([
    ['painter_error', true],
    ['timeout', true],
    ['cancelled', false],
  ])('after %s is pending: %s', async (reason, expected) => {
    await failJob(await wallet.holdJob('standard'), reason);
    expect((await wallet.getCredits()).pendingProOffer).toBe(expected);
  });

  it('discounts one Pro scene only', async () => {
    await failJob(await wallet.holdJob('standard'));
    await wallet.holdJob('pro');
    await wallet.holdJob('pro');
    expect((await wallet.getBalance()).pack).toBe(50 - 1 - 3);
  });

  it('does not return when the discounted scene fails', async () => {
    await failJob(await wallet.holdJob('standard'));
    await failJob(await wallet.holdJob('pro'));
    expect((await wallet.getCredits()).pendingProOffer).toBe(false);
  });
});
