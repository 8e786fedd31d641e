import {type ReactElement, useCallback, useEffect, useRef} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {Box, Row, Touchable} from '@veduta/app/components/core';
import {BodyText, CaptionText, MaxFontScaleContext} from '@veduta/app/components/text';
import {WeatherIcon} from '@veduta/app/components/weather/ConditionIcon';
import {useForecastLabels} from '@veduta/app/hooks/useForecastLabels';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import {MAX_FONT_SCALES} from '@veduta/app/theme';
import {capitalizeText} from '@veduta/app/utils/capitalizeText';
import {getConditionIconName} from '@veduta/app/weather/conditionIcons';
import {getLocalDate, type LocalDate, toWallClock} from '@veduta/domain/time';
import type {DayPoint} from '@veduta/domain/weather/snapshot';

const OPTION_WIDTH = 50;
const SIDE_PADDING = 12;
const SELECTED_ICON_COLORS = {color: 'onAccent', background: 'accent'} as const;

interface DayOptionProps {
  day: DayPoint;
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
}

function DayOption({day, isSelected, onSelect}: DayOptionProps): ReactElement {
  const {formatDate} = useFormatter();
  const {describeDay} = useForecastLabels();
  const selectDay = useCallback(() => onSelect(getLocalDate(day.time)), [day.time, onSelect]);
  return (
    <Touchable role="radio" aria-checked={isSelected} label={describeDay(formatDate(day.time, 'longWeekdayDayMonth'), day)} onPress={selectDay}>
      <Box width={OPTION_WIDTH} align="center" paddingY={7} radius="control" background={isSelected ? 'accent' : 'transparent'}>
        <CaptionText color={isSelected ? 'onAccent' : 'textSecondary'} weight={isSelected ? 'bold' : 'regular'}>
          {capitalizeText(formatDate(day.time, 'weekday'))}
        </CaptionText>
        <BodyText color={isSelected ? 'onAccent' : 'text'} weight="black">
          {toWallClock(day.time).getUTCDate()}
        </BodyText>
        <WeatherIcon name={getConditionIconName(day.conditionCode, true)} monochrome={isSelected ? SELECTED_ICON_COLORS : undefined} />
      </Box>
    </Touchable>
  );
}

interface DayPickerProps extends Pick<DayOptionProps, 'onSelect'> {
  days: DayPoint[];
  selectedDay: DayPoint;
}

export function DayPicker({days, selectedDay, onSelect}: DayPickerProps): ReactElement {
  const intl = useIntl();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [{width}, handleLayout] = useLayoutSize();
  const selectedCenter = SIDE_PADDING + (days.indexOf(selectedDay) + 0.5) * OPTION_WIDTH;
  useEffect(() => {
    if (width > 0) scrollRef.current?.scrollTo({x: Math.max(selectedCenter - width / 2, 0), animated: !isMotionReduced});
  }, [isMotionReduced, selectedCenter, width]);

  return (
    <Box paddingBottom={10}>
      <ScrollView ref={scrollRef} horizontal showsHorizontalScrollIndicator={false} onLayout={handleLayout}>
        <MaxFontScaleContext value={MAX_FONT_SCALES.title}>
          <Row
            role="radiogroup"
            aria-label={intl.formatMessage({defaultMessage: 'Day', description: 'Screen reader label of the choice of a forecast day'})}
            paddingX={SIDE_PADDING}>
            {days.map(day => (
              <DayOption key={day.time} day={day} isSelected={day === selectedDay} onSelect={onSelect} />
            ))}
          </Row>
        </MaxFontScaleContext>
      </ScrollView>
    </Box>
  );
}
