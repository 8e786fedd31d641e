import {z} from 'zod';

/**
 * An instant with the UTC offset of the place it describes, such as `2027-04-14T20:08:00+02:00`.
 * The offset lets the app show a city's local time without time zone tables.
 */
export const offsetTimeSchema = z.iso.datetime({offset: true});
export type OffsetTime = z.infer<typeof offsetTimeSchema>;

/** A calendar date, `YYYY-MM-DD`. These strings sort chronologically. */
export type LocalDate = string;

/** A wall-clock time, `HH:mm`. */
export const timeOfDaySchema = z.iso.time({precision: z.TimePrecision.Minute});
export type TimeOfDay = z.infer<typeof timeOfDaySchema>;

/** Puts `time` on 1 January 1970, so that it can be formatted like any other. */
export function toEpochDayTime(time: TimeOfDay): OffsetTime {
  return `1970-01-01T${time}:00Z`;
}

export function getLocalDate(time: OffsetTime): LocalDate {
  return time.slice(0, 'YYYY-MM-DD'.length);
}

/** Returns a Date whose UTC fields hold the wall-clock reading of `time`. Format it with `timeZone: 'UTC'`. */
export function toWallClock(time: OffsetTime): Date {
  return new Date(`${time.slice(0, 'YYYY-MM-DDTHH:mm'.length)}Z`);
}

/** The hour of `time` on its own wall clock, from 0 to 23. */
export function getLocalHour(time: OffsetTime): number {
  return toWallClock(time).getUTCHours();
}

/** Expresses `instant`, to the second, with the UTC offset of `reference`. */
export function toOffsetOf(instant: Date, reference: OffsetTime): OffsetTime {
  const offset = reference.endsWith('Z') ? 'Z' : reference.slice(-'+HH:mm'.length);
  const offsetMs = -Date.parse(`1970-01-01T00:00:00${offset}`);
  return new Date(instant.getTime() + offsetMs).toISOString().slice(0, 'YYYY-MM-DDTHH:mm:ss'.length) + offset;
}

/** True if the device's own clock reads the same as `time` at that instant. */
export function hasDeviceOffset(time: OffsetTime): boolean {
  const wallClockText = time.replace(/(Z|[+-]\d\d:\d\d)$/, '');
  // A date-time without an offset is parsed in the device's zone.
  return Date.parse(wallClockText) === Date.parse(time);
}

/** The source of the current time, injected so that tests can set it. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = {now: () => new Date()};
