import {useCurrentMinute} from '@veduta/app/hooks/useCurrentMinute';
import {toDeviceDate} from '@veduta/app/utils/calendar';
import type {LocalDate} from '@veduta/domain/time';

/** The date on the phone. */
export function useToday(): LocalDate {
  return toDeviceDate(useCurrentMinute());
}
