import {addMinutes, lightFormat, max, subMinutes} from 'date-fns';
import {millisecondsInDay} from 'date-fns/constants';
import {z} from 'zod';

import {isSameShower, type Shower} from '@veduta/app/notifications/showers';
import type {Preferences} from '@veduta/app/storage/preferences';

export const RAIN_WARNING_LEAD_MINUTES = 15;

export const showerRecordSchema = z.object({
  startMs: z.number(),
  endMs: z.number(),
  /** When the user learns of the shower: the delivery of its warning, or the refresh that found it underway. */
  knownAtMs: z.number(),
});
export type ShowerRecord = z.infer<typeof showerRecordSchema>;

export interface RainWarning {
  shower: Shower;
  /** It equals `now` for a warning that is already due. */
  date: Date;
}

interface RainWarningPlan {
  warnings: RainWarning[];
  /** The `previousRecords` of the next plan. */
  records: ShowerRecord[];
}

type QuietHours = Preferences['quietHours'];

function isQuietAt(date: Date, {isOn, start, end}: QuietHours): boolean {
  if (!isOn) return false;
  const time = lightFormat(date, 'HH:mm');
  const spansMidnight = end < start;
  return spansMidnight ? time >= start || time < end : time >= start && time < end;
}

/** Returns the first minute of the lead time that is outside the quiet hours. */
function findDeliveryDate({startMs}: Shower, quietHours: QuietHours, now: Date): Date | undefined {
  const earliestDate = max([now, subMinutes(startMs, RAIN_WARNING_LEAD_MINUTES)]);
  const dates = Array.from({length: RAIN_WARNING_LEAD_MINUTES + 1}, (_, minuteCount) => addMinutes(earliestDate, minuteCount));
  return dates.find(date => date.getTime() <= startMs && !isQuietAt(date, quietHours));
}

/** Extends `record` over the showers that it matches, so that it still matches after the forecast has moved them. */
function extendRecord(record: ShowerRecord, showers: Shower[]): ShowerRecord {
  const endTimesMs = showers.filter(shower => isSameShower(record, shower)).map(shower => shower.endMs);
  return {...record, endMs: Math.max(record.endMs, ...endTimesMs)};
}

/** Plans one warning for each of `showers` that the user does not know of yet. A warning that was planned but not delivered is planned anew. */
export function planRainWarnings(showers: Shower[], previousRecords: ShowerRecord[], quietHours: QuietHours, now: Date): RainWarningPlan {
  const nowMs = now.getTime();
  const knownRecords = previousRecords.filter(record => record.knownAtMs <= nowMs && record.endMs + millisecondsInDay > nowMs);
  const newShowers = showers.filter(shower => !knownRecords.some(record => isSameShower(record, shower)));
  const underwayShowers = newShowers.filter(shower => shower.startMs <= nowMs);
  const warnings = newShowers
    .filter(shower => shower.startMs > nowMs)
    .flatMap(shower => {
      const date = findDeliveryDate(shower, quietHours, now);
      return date ? [{shower, date}] : [];
    });

  return {
    warnings,
    records: [
      ...knownRecords.map(record => extendRecord(record, showers)),
      ...underwayShowers.map(({startMs, endMs}) => ({startMs, endMs, knownAtMs: nowMs})),
      ...warnings.map(({shower: {startMs, endMs}, date}) => ({startMs, endMs, knownAtMs: date.getTime()})),
    ],
  };
}
