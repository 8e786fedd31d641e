import {DateTimePicker} from '@expo/ui/community/datetime-picker';
import {lightFormat, parseISO} from 'date-fns';
import {type ReactElement, useCallback, useState} from 'react';
import {useIntl} from 'react-intl';
import {Platform} from 'react-native';

import {useTheme} from '@veduta/app/theme';
import type {TimeOfDay} from '@veduta/domain/time';

/** The pickers edit a `Date`. No time zone changes its offset on this day, so every time of day exists. */
const REFERENCE_DAY = '2026-01-14';

export interface TimePickerProps {
  time: TimeOfDay;
  uses24HourClock: boolean;
  onChange: (time: TimeOfDay) => void;
}

function toReferenceDate(time: TimeOfDay): Date {
  return parseISO(`${REFERENCE_DAY}T${time}`);
}

/** Wheels on iOS and a clock dial on Android. */
export function PhoneTimePicker({time, uses24HourClock, onChange}: TimePickerProps): ReactElement {
  const {locale} = useIntl();
  const {colors, colorScheme} = useTheme();
  const handleChange = useCallback((_event: unknown, date: Date) => onChange(lightFormat(date, 'HH:mm')), [onChange]);
  // A new value would rebuild Android's dial in mid-gesture and return it to the hours.
  const [initialTime] = useState(time);

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker mode="time" presentation="inline" value={toReferenceDate(initialTime)} onValueChange={handleChange} is24Hour={uses24HourClock} accentColor={colors.accent} />
    );
  }
  // iOS takes the clock format from a keyword of the locale identifier.
  const localeIdentifier = `${locale.replace('-', '_')}@hours=${uses24HourClock ? 'h23' : 'h12'}`;
  return <DateTimePicker mode="time" display="spinner" value={toReferenceDate(time)} onValueChange={handleChange} locale={localeIdentifier} themeVariant={colorScheme} />;
}
