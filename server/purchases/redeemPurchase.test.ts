import {afterAll, afterEach, beforeEach, describe, expect, it} from 'vitest';

import {PACK_CREDITS} from '@veduta/domain/credits';
import {expectConsistentLedger} from '@veduta/server/credits/testing/ledgerAssertions';
import {createTestWallet} from '@veduta/server/credits/testing/testWallet';
import {MAX_SANDBOX_CREDITS_PER_ACCOUNT} from '@veduta/server/purchases/settlement';
import {buildPack, buildPeriod, getDayStart, PERIOD_DAYS} from '@veduta/server/purchases/testing/verifiedPurchases';
import {createTestDatabase} from '@veduta/server/testing/testDatabase';

const {database, drop} = await createTestDatabase();
afterAll(drop);
afterEach(() => expectConsistentLedger(database));

let wallet;
beforeEach(async () => {
  wallet = await createTestWallet(database);
});

it('reports a period that has ended as expired', async () => {
  wallet.setDay(PERIOD_DAYS + 1);
  expect(await wallet.redeemPurchase(buildPeriod(wallet.id, 0))).toMatchObject({outcome: 'expired', credits: {balance: {subscription: 0}}});
});

describe('a store account at the sandbox limit', () => {
  let storeAccountId;
  beforeEach(async () => {
    storeAccountId = crypto.randomUUID();
    const firstWallet = await createTestWallet(database);
    await firstWallet.redeemPurchase(buildPack({isSandbox: true, storeAccountId, quantity: MAX_SANDBOX_CREDITS_PER_ACCOUNT / PACK_CREDITS}));
  });

  it('gets no sandbox credits in a new wallet', async () => {
    expect(await wallet.redeemPurchase(buildPack({isSandbox: true, storeAccountId}))).toMatchObject({outcome: 'sandbox_limit', credits: {balance: {pack: 0}}});
  });

  it('still gets paid credits', async () => {
    expect((await wallet.redeemPurchase(buildPack({storeAccountId}))).outcome).toBe('granted');
  });

  it('does not limit another account', async () => {
    expect((await wallet.redeemPurchase(buildPack({isSandbox: true, storeAccountId: crypto.randomUUID()}))).outcome).toBe('granted');
  });
});

describe('a family-shared period', () => {
  let sharedPeriod;
  beforeEach(() => {
    sharedPeriod = buildPeriod(wallet.id, 0, {isFamilyShared: true});
  });

  it('grants nothing when it is reported', async () => {
    expect(await wallet.redeemPurchase(sharedPeriod)).toMatchObject({outcome: 'family_shared', credits: {balance: {subscription: 0}}});
  });

  it('grants nothing in a notification', async () => {
    await wallet.applyNotification(sharedPeriod);
    expect((await wallet.getBalance()).subscription).toBe(0);
  });

  it("does not prove the buyer's wallet", async () => {
    await wallet.redeemPurchase(buildPeriod(wallet.id, 0));
    const relative = await createTestWallet(database);
    expect((await relative.restoreWallet({purchases: [sharedPeriod], storeAccountIds: []})).outcome).toBe('nothing_found');
  });

  it('loses its stored grant when it is revoked', async () => {
    await wallet.redeemPurchase(buildPeriod(wallet.id, 0));
    await wallet.applyNotification({...sharedPeriod, refundedFraction: 1, signedAt: getDayStart(1)});
    expect((await wallet.getBalance()).subscription).toBe(0);
  });

  it("leaves the buyer's grant when a relative's copy is revoked", async () => {
    await wallet.redeemPurchase(buildPeriod(wallet.id, 0));
    await wallet.applyNotification({...sharedPeriod, subscriptionId: 'relative', refundedFraction: 1, signedAt: getDayStart(1)});
    expect((await wallet.getBalance()).subscription).toBe(150);
  });
});
