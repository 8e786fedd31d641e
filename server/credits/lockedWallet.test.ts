import {afterAll, expect, it} from 'vitest';

import {grantCredits} from '@veduta/server/credits/grants';
import {createTestWallet} from '@veduta/server/credits/testing/testWallet';
import {lockWallet} from '@veduta/server/credits/wallet';
import {createTestDatabase} from '@veduta/server/testing/testDatabase';

const {database, drop} = await createTestDatabase();
afterAll(drop);

it('keeps every grant when one transaction locks a wallet twice', async () => {
  const wallet = await createTestWallet(database);
  await wallet.runLocked(async first => {
    const second = await lockWallet(first.transaction, first.id, first.now);
    await grantCredits(second, 'pack', 50);
    await grantCredits(first, 'pack', 50);
  });
  expect((await wallet.getBalance()).pack).toBe(100);
});

it('forgets the state of a transaction that rolled back', async () => {
  const wallet = await createTestWallet(database);
  const failedGrant = wallet.runLocked(async locked => {
    await grantCredits(locked, 'pack', 50);
    locked.transaction.rollback();
  });
  await expect(failedGrant).rejects.toThrow('Rollback');
  expect((await wallet.getBalance()).pack).toBe(0);
});

it('returns credits that lapsed while the clock was ahead', async () => {
  const wallet = await createTestWallet(database);
  await wallet.deliverPeriod(0);
  wallet.setDay(40);
  await wallet.getBalance();
  wallet.setDay(1);
  expect(await wallet.listHistory()).toEqual([
    ['renewal', 150],
    ['lapse', -150],
    ['lapse_reversal', 150],
  ]);
});
