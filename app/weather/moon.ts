import {millisecondsInDay, millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';
import {getMoonIllumination} from 'suncalc';

const SEARCH_STEPS_MS = [millisecondsInDay, millisecondsInHour, 5 * millisecondsInMinute];

export interface MoonState {
  litFraction: number;
  isWaxing: boolean;
  /** The next full moon while waxing, and the next new moon while waning. */
  phaseEnd: Date;
}

export function getMoonState(now: Date): MoonState {
  const {fraction, waxing} = getMoonIllumination(now);
  let phaseEndMs = now.getTime();
  for (const stepMs of SEARCH_STEPS_MS) {
    while (getMoonIllumination(new Date(phaseEndMs + stepMs)).waxing === waxing) phaseEndMs += stepMs;
  }
  return {litFraction: fraction, isWaxing: waxing, phaseEnd: new Date(phaseEndMs)};
}
