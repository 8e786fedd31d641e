import {afterAll, afterEach, beforeEach, describe, expect, it} from 'vitest';

import {refundHold} from '@veduta/server/credits/holds';
import {expectConsistentLedger} from '@veduta/server/credits/testing/ledgerAssertions';
import {createTestWallet} from '@veduta/server/credits/testing/testWallet';
import {getWalletId} from '@veduta/server/devices/deviceStore';
import {buildPack, buildPeriod} from '@veduta/server/purchases/testing/verifiedPurchases';
import {createTestDatabase} from '@veduta/server/testing/testDatabase';

const {database, drop} = await createTestDatabase();
afterAll(drop);
afterEach(() => expectConsistentLedger(database));

let oldWallet;
let newWallet;
let storeAccountId;
beforeEach(async () => {
  oldWallet = await createTestWallet(database);
  newWallet = await createTestWallet(database);
  storeAccountId = crypto.randomUUID();
  await oldWallet.redeemPurchase(buildPack({storeAccountId}));
});

async function restoreByCode(caller, owner) {
  return caller.restoreWallet({recoveryCode: await owner.issueRecoveryCode()});
}

describe('a restore by store proof', () => {
  it('finds the wallet from the store account, and grants nothing again', async () => {
    const result = await newWallet.restoreWallet({purchases: [], storeAccountIds: [storeAccountId]});
    expect(result).toMatchObject({outcome: 'restored', credits: {purchaseUserId: oldWallet.id, balance: {pack: 50}}});
  });

  it('finds the wallet from a renewal that the server had not seen, and grants it', async () => {
    await oldWallet.redeemPurchase(buildPeriod(oldWallet.id, 0));
    const {credits} = await newWallet.restoreWallet({purchases: [buildPeriod(oldWallet.id, 1)], storeAccountIds: []});
    expect(credits).toMatchObject({purchaseUserId: oldWallet.id, balance: {subscription: 300, pack: 50}});
  });

  it('joins every wallet that the store account has bought for', async () => {
    await (await createTestWallet(database)).redeemPurchase(buildPack({storeAccountId}));
    const {credits} = await newWallet.restoreWallet({purchases: [], storeAccountIds: [storeAccountId]});
    expect(credits.balance.pack).toBe(100);
  });

  it("gives a stranger only the pack that was bought with the wallet's id", async () => {
    const pack = buildPack({purchaseUserId: oldWallet.id, storeAccountId: 'stranger'});
    const result = await newWallet.restoreWallet({purchases: [pack], storeAccountIds: ['stranger']});
    expect(result).toMatchObject({credits: {purchaseUserId: newWallet.id, balance: {pack: 50}}});
  });
});

describe('a merge', () => {
  it('moves the device to the proven wallet', async () => {
    await restoreByCode(newWallet, oldWallet);
    expect(await getWalletId(database, newWallet.device.id)).toBe(oldWallet.id);
  });

  it('changes nothing when it is repeated', async () => {
    await newWallet.redeemPurchase(buildPack());
    await restoreByCode(newWallet, oldWallet);
    expect(await restoreByCode(newWallet, oldWallet)).toMatchObject({outcome: 'unchanged', credits: {balance: {pack: 100}}});
  });

  it('moves open holds', async () => {
    await newWallet.redeemPurchase(buildPack());
    const sceneId = await newWallet.holdJob('video');
    await restoreByCode(newWallet, oldWallet);
    await oldWallet.runLocked(locked => refundHold(locked, sceneId, 'cancelled'));
    expect((await oldWallet.getBalance()).pack).toBe(100);
  });

  it('keeps the old id as an alias for renewals', async () => {
    await newWallet.deliverPeriod(0);
    await restoreByCode(newWallet, oldWallet);
    await newWallet.deliverPeriod(1);
    expect((await oldWallet.getBalance()).subscription).toBe(300);
  });

  it('keeps the old recovery code as an alias', async () => {
    const recoveryCode = await newWallet.issueRecoveryCode();
    await restoreByCode(newWallet, oldWallet);
    const {credits} = await (await createTestWallet(database)).restoreWallet({recoveryCode});
    expect(credits.purchaseUserId).toBe(oldWallet.id);
  });

  it('does not renew a used Pro offer', async () => {
    await oldWallet.runLocked(locked => locked.updateState({proOffer: 'pending'}));
    await newWallet.runLocked(locked => locked.updateState({proOffer: 'used'}));
    expect((await restoreByCode(newWallet, oldWallet)).credits.pendingProOffer).toBe(false);
  });

  it('leaves the cap to the next renewal', async () => {
    await oldWallet.deliverPeriod(0);
    await oldWallet.deliverPeriod(1);
    await newWallet.deliverPeriod(0);
    expect((await restoreByCode(newWallet, oldWallet)).credits.balance.subscription).toBe(450);
    await oldWallet.deliverPeriod(2);
    expect((await oldWallet.getBalance()).subscription).toBe(300);
  });

  it('ends in one wallet when two wallets restore each other while spending', async () => {
    await newWallet.redeemPurchase(buildPack());
    await Promise.all([oldWallet.holdJob('pro'), restoreByCode(newWallet, oldWallet), restoreByCode(oldWallet, newWallet), newWallet.holdJob('video')]);
    const credits = await oldWallet.getCredits();
    expect(credits.balance.pack).toBe(92);
    expect(await newWallet.getCredits()).toEqual(credits);
  });
});
