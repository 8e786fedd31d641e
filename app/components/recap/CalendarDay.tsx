import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {Box, Touchable} from '@veduta/app/components/core';
import {BodyText} from '@veduta/app/components/text';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {formatSceneCount} from '@veduta/app/scenes/messages';
import {MAX_FONT_SCALES, MIN_TARGET_SIZE} from '@veduta/app/theme';
import {type DateRange, getDayOfMonth, isInRange} from '@veduta/app/utils/calendar';
import type {LocalDate} from '@veduta/domain/time';

const DISC_SIZE = 40;

interface CalendarDayProps {
  date: LocalDate;
  range: DateRange;
  sceneCount: number;
  isDisabled: boolean;
  onSelect: (date: LocalDate) => void;
}

export function CalendarDay({date, range, sceneCount, isDisabled, onSelect}: CalendarDayProps): ReactElement {
  const intl = useIntl();
  const {formatDate} = useFormatter();
  const selectDate = useCallback(() => onSelect(date), [onSelect, date]);
  const isRangeEnd = date === range.from || date === range.to;
  const plainColor = isDisabled ? 'textSecondary' : 'text';
  return (
    <Touchable
      label={`${formatDate(date, 'full')}, ${formatSceneCount(intl, sceneCount)}`}
      disabled={isDisabled}
      onPress={selectDate}
      style={{flex: 1, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center'}}>
      {isInRange(date, range) && (
        <Box height={DISC_SIZE} background="tint" style={{position: 'absolute', left: date === range.from ? '50%' : 0, right: date === range.to ? '50%' : 0}} />
      )}
      <Box width={DISC_SIZE} height={DISC_SIZE} align="center" justify="center" radius="full" background={isRangeEnd ? 'accent' : 'transparent'}>
        <BodyText color={isRangeEnd ? 'onAccent' : plainColor} weight={isDisabled ? 'regular' : 'bold'} maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
          {getDayOfMonth(date)}
        </BodyText>
        {sceneCount > 0 && <Box width={4} height={4} radius="full" background={isRangeEnd ? 'onAccent' : 'accent'} style={{position: 'absolute', bottom: 4}} />}
      </Box>
    </Touchable>
  );
}
