import fc from 'fast-check';
import {afterAll, expect, it} from 'vitest';

import {JOB_TYPES} from '@veduta/domain/credits';
import {FAILURE_REASONS} from '@veduta/domain/scene';
import {captureHold, refundHold, unlinkScenes} from '@veduta/server/credits/holds';
import {expectConsistentLedger} from '@veduta/server/credits/testing/ledgerAssertions';
import {createTestWallet} from '@veduta/server/credits/testing/testWallet';
import {WalletModel} from '@veduta/server/credits/testing/walletModel';
import {buildPack, buildPeriod, getDayStart, PERIOD_DAYS} from '@veduta/server/purchases/testing/verifiedPurchases';
import {createTestDatabase} from '@veduta/server/testing/testDatabase';

const OPERATION_COUNT = Number(process.env.LEDGER_OPERATIONS ?? 1000);
const OPERATIONS_PER_WALLET = 100;
const TIMEOUT_PER_OPERATION_MS = 200;
const GRACE_DAYS = 16;

const {database, drop} = await createTestDatabase();
afterAll(drop);

/** Each statement about a refund is signed later than every earlier statement, and than any original proof. */
function applyRefundStatement(state, purchase, isRefunded) {
  return isRefunded === undefined ? purchase : {...purchase, refundedFraction: Number(isRefunded), signedAt: getDayStart(10_000 + state.statementCount++)};
}

/** Each operation runs on the database and on the model. */
const OPERATIONS = {
  async holdJob({wallet, model, sceneIds}, {jobType}) {
    if (!model.canAfford(jobType)) {
      await expect(wallet.holdJob(jobType)).rejects.toMatchObject({code: 'insufficient_credits'});
      return;
    }
    sceneIds.push(await wallet.holdJob(jobType, model.getCost(jobType)));
    model.holdJob(sceneIds.at(-1), jobType);
  },

  async endJob({wallet, model, sceneIds}, {index, outcome}) {
    const sceneId = sceneIds.at(-1 - index) ?? crypto.randomUUID();
    await wallet.runLocked(locked => (outcome === 'done' ? captureHold(locked, sceneId) : refundHold(locked, sceneId, outcome)));
    model.endJob(sceneId, outcome);
  },

  async purgeScenes({wallet, model, sceneIds}) {
    await wallet.runLocked(async locked => {
      for (const sceneId of sceneIds.splice(0)) {
        await refundHold(locked, sceneId, 'cancelled');
        model.endJob(sceneId, 'cancelled');
      }
      await unlinkScenes(locked);
    });
  },

  async advanceDays({wallet, model}, {dayCount}) {
    model.advanceDays(dayCount);
    wallet.setDay(model.day);
  },

  async reportPack(state, {index, isRefunded}) {
    const pack = buildPack({id: `${state.wallet.id}:pack:${index}`});
    await state.wallet.redeemPurchase(applyRefundStatement(state, pack, isRefunded));
    state.model.reportPurchase(pack.id, 'pack', 0, isRefunded);
  },

  /** Reports the current period or an earlier one, so renewals arrive late, twice and out of order. */
  async reportPeriod(state, {periodOffset, isRefunded, hasGrace}) {
    const periodIndex = Math.max(0, Math.floor(state.model.day / PERIOD_DAYS) + periodOffset);
    const startDay = periodIndex * PERIOD_DAYS;
    const dayCount = hasGrace ? PERIOD_DAYS + GRACE_DAYS : PERIOD_DAYS;
    const renewal = hasGrace ? {signedAt: getDayStart(startDay + PERIOD_DAYS), willRenew: true, graceEnd: getDayStart(startDay + dayCount), isTerminated: false} : undefined;
    const period = buildPeriod(state.wallet.id, periodIndex, {renewal});
    await state.wallet.applyNotification(applyRefundStatement(state, period, isRefunded));
    state.model.coverDays(startDay, dayCount);
    state.model.reportPurchase(period.id, 'subscription', startDay, isRefunded);
  },

  /** Afterwards, every operation reaches the ledger through an alias. */
  async restoreOtherWallet({wallet, model}) {
    const otherWallet = await createTestWallet(database);
    const pack = buildPack();
    await otherWallet.redeemPurchase(pack);
    await wallet.restoreWallet({recoveryCode: await otherWallet.issueRecoveryCode()});
    model.reportPurchase(pack.id, 'pack', 0);
  },
};

const OPERATION_WEIGHTS = {holdJob: 30, endJob: 22, reportPeriod: 22, advanceDays: 14, reportPack: 6, purgeScenes: 1, restoreOtherWallet: 1};

const operationArbitrary = fc.record({
  name: fc.oneof(...Object.entries(OPERATION_WEIGHTS).map(([name, weight]) => ({arbitrary: fc.constant(name), weight}))),
  jobType: fc.constantFrom(...JOB_TYPES),
  outcome: fc.constantFrom('done', ...FAILURE_REASONS),
  index: fc.nat(3),
  dayCount: fc.constantFrom(1, 14, 15, 30, 45),
  periodOffset: fc.constantFrom(0, 0, -1, -2),
  isRefunded: fc.constantFrom(undefined, undefined, true, false),
  hasGrace: fc.constantFrom(false, false, false, true),
});

it(`matches a simple model after each of ${OPERATION_COUNT} random operations`, {timeout: OPERATION_COUNT * TIMEOUT_PER_OPERATION_MS}, async () => {
  const operationsArbitrary = fc.noBias(fc.array(operationArbitrary, {minLength: OPERATIONS_PER_WALLET, maxLength: OPERATIONS_PER_WALLET}));
  const property = fc.asyncProperty(operationsArbitrary, async operations => {
    const state = {wallet: await createTestWallet(database), model: new WalletModel(), sceneIds: [], statementCount: 0};
    for (const [index, operation] of operations.entries()) {
      await OPERATIONS[operation.name](state, operation);

      const {id, balance, proOffer} = await state.wallet.runLocked(async locked => locked);
      expect({balance, proOffer}, `after operation ${index}, ${operation.name}`).toEqual({balance: state.model.balance, proOffer: state.model.offer});
      await expectConsistentLedger(database, id);
    }
  });
  await fc.assert(property, {numRuns: Math.ceil(OPERATION_COUNT / OPERATIONS_PER_WALLET), endOnFailure: true});
});
