import {TZDate} from '@date-fns/tz';
import {addDays, addHours, isValid, max, setHours, startOfDay} from 'date-fns';
import {eq} from 'drizzle-orm';

import {ApiError} from '@veduta/domain/apiError';
import {getJobType, type PricedJob} from '@veduta/domain/credits';
import type {DailyScene, DailySceneRequest} from '@veduta/domain/dailyScene';
import {LockedWallet} from '@veduta/server/credits/lockedWallet';
import {wallets} from '@veduta/server/credits/tables';

const MORNING_HOUR = 6;
/** Keeps a change of time zone from starting a second day. */
const MIN_HOURS_BETWEEN_CHARGES = 20;

type WalletRow = typeof wallets.$inferSelect;

async function readWalletRow({id, transaction}: LockedWallet): Promise<WalletRow> {
  const [row] = await transaction.select().from(wallets).where(eq(wallets.id, id));
  return row;
}

async function updateWalletRow({id, transaction}: LockedWallet, changes: Partial<Pick<WalletRow, Extract<keyof WalletRow, `daily${string}`>>>): Promise<void> {
  await transaction.update(wallets).set(changes).where(eq(wallets.id, id));
}

function getMorning(instant: Date, timezone: string, dayOffset = 0): Date {
  return new Date(setHours(startOfDay(addDays(new TZDate(instant, timezone), dayOffset)), MORNING_HOUR).getTime());
}

/** The first scene is due on the first morning after switching on. A missed day is never made up, not even in the night after it. */
function getDueTime({dailyChargedAt: chargedAt, dailySwitchedOnAt: switchedOnAt, dailyTimezone: timezone}: WalletRow, now: Date): Date | null {
  if (!switchedOnAt) {
    return null;
  }
  const firstMorning = getMorning(switchedOnAt, timezone, switchedOnAt < getMorning(switchedOnAt, timezone) ? 0 : 1);
  const limitsAfterCharge = chargedAt ? [getMorning(chargedAt, timezone, 1), addHours(chargedAt, MIN_HOURS_BETWEEN_CHARGES)] : [];
  return max([firstMorning, getMorning(now, timezone), ...limitsAfterCharge]);
}

export async function describeDailyScene(wallet: LockedWallet): Promise<DailyScene> {
  const row = await readWalletRow(wallet);
  return {dueAt: getDueTime(row, wallet.now)?.toISOString() ?? null, style: row.dailyStyle};
}

export async function setDailyScene(wallet: LockedWallet, {isOn, style, timezone}: DailySceneRequest): Promise<void> {
  if (!isValid(new TZDate(wallet.now, timezone))) {
    throw new ApiError('invalid_request', 'timezone: must be an IANA time zone, such as Europe/Paris.');
  }
  const {dailySwitchedOnAt} = await readWalletRow(wallet);
  await updateWalletRow(wallet, {dailyStyle: style, dailyTimezone: timezone, dailySwitchedOnAt: isOn ? (dailySwitchedOnAt ?? wallet.now) : null});
}

export function switchOffDailyScene(wallet: LockedWallet): Promise<void> {
  return updateWalletRow(wallet, {dailySwitchedOnAt: null});
}

/** Records today's charge, or throws `daily_scene_not_due`. */
export async function claimDailyScene(wallet: LockedWallet, job: PricedJob): Promise<void> {
  if (getJobType(job) !== 'standard') {
    throw new ApiError('invalid_request', 'quality: must be standard when isDaily is true.');
  }
  const dueTime = getDueTime(await readWalletRow(wallet), wallet.now);
  if (!dueTime || wallet.now < dueTime) {
    throw new ApiError('daily_scene_not_due', dueTime ? `The next Daily scene is due at ${dueTime.toISOString()}.` : 'The Daily scene is switched off.');
  }
  await updateWalletRow(wallet, {dailyChargedAt: wallet.now});
}
