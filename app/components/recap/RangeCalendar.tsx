import type {Day} from 'date-fns';
import {getCalendars} from 'expo-localization';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {CircleButton} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {CalendarDay} from '@veduta/app/components/recap/CalendarDay';
import {YearMenu} from '@veduta/app/components/recap/YearMenu';
import {CaptionText} from '@veduta/app/components/text';
import {useAnnouncement} from '@veduta/app/hooks/useAnnouncement';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {addToDate, type DateRange, getMonthStart, listMonthWeeks} from '@veduta/app/utils/calendar';
import type {LocalDate} from '@veduta/domain/time';

const MAX_WIDTH = 370;
/** expo-localization numbers weekdays from 1 for Sunday, and date-fns from 0. */
const MONDAY = 2;

function getWeekStart(): Day {
  return ((getCalendars()[0].firstWeekday ?? MONDAY) - 1) as Day;
}

interface RangeCalendarProps {
  /** Any date of the month to show. */
  visibleDate: LocalDate;
  range: DateRange;
  /** The months that can be shown. Later days are disabled. */
  bounds: DateRange;
  /** The date of each scene. Days that have scenes get a dot. */
  sceneDates: LocalDate[];
  onSelect: (date: LocalDate) => void;
  onVisibleDateChange: (date: LocalDate) => void;
}

export function RangeCalendar({visibleDate, range, bounds, sceneDates, onSelect, onVisibleDateChange}: RangeCalendarProps): ReactElement {
  const intl = useIntl();
  const {formatDate} = useFormatter();
  const monthStart = getMonthStart(visibleDate);
  useAnnouncement(formatDate(monthStart, 'monthYear'));
  const showPreviousMonth = useCallback(() => onVisibleDateChange(addToDate(monthStart, {months: -1})), [onVisibleDateChange, monthStart]);
  const showNextMonth = useCallback(() => onVisibleDateChange(addToDate(monthStart, {months: 1})), [onVisibleDateChange, monthStart]);
  const weeks = listMonthWeeks(monthStart, getWeekStart());
  const isInMonth = (date: LocalDate) => getMonthStart(date) === monthStart;
  const monthSceneDates = sceneDates.filter(isInMonth);
  const countScenes = (date: LocalDate) => monthSceneDates.filter(sceneDate => sceneDate === date).length;

  const previousLabel = intl.formatMessage({defaultMessage: 'Previous month', description: 'Screen reader label of a calendar button'});
  const nextLabel = intl.formatMessage({defaultMessage: 'Next month', description: 'Screen reader label of a calendar button'});
  return (
    <Box width="100%" paddingX={6} style={{maxWidth: MAX_WIDTH, alignSelf: 'center'}}>
      <Row paddingX={4}>
        <CircleButton label={previousLabel} icon="chevron-back" isDisabled={monthStart <= bounds.from} onPress={showPreviousMonth} />
        <Box flex={1} align="center">
          <YearMenu monthStart={monthStart} bounds={bounds} onChange={onVisibleDateChange} />
        </Box>
        <CircleButton label={nextLabel} icon="chevron-forward" isDisabled={isInMonth(bounds.to)} onPress={showNextMonth} />
      </Row>
      <Row paddingY={4} aria-hidden>
        {weeks[0].map(date => (
          <CaptionText key={date} color="textSecondary" weight="bold" align="center" flex={1}>
            {formatDate(date, 'narrowWeekday')}
          </CaptionText>
        ))}
      </Row>
      {weeks.map(week => (
        <Row key={week[0]}>
          {week.map(date =>
            isInMonth(date) ? (
              <CalendarDay key={date} date={date} range={range} sceneCount={countScenes(date)} isDisabled={date > bounds.to} onSelect={onSelect} />
            ) : (
              <Box key={date} flex={1} />
            ),
          )}
        </Row>
      ))}
    </Box>
  );
}
