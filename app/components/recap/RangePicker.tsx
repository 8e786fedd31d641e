import {type ReactElement, useCallback, useEffect, useMemo, useState} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {OptionCard} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {RangeCalendar} from '@veduta/app/components/recap/RangeCalendar';
import {BodyText, CaptionText} from '@veduta/app/components/text';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useToday} from '@veduta/app/hooks/useToday';
import {getSelectableRange} from '@veduta/app/scenes/rules/recap';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {GUTTER} from '@veduta/app/theme';
import {type DateRange, setRangeEnd} from '@veduta/app/utils/calendar';
import {getLocalDate, type LocalDate} from '@veduta/domain/time';

const END_NAMES = defineMessages({
  from: {defaultMessage: 'From', description: 'The first date of a recap'},
  to: {defaultMessage: 'To', description: 'The last date of a recap'},
});

type RangeEnd = keyof DateRange;

interface RangeEndFieldProps {
  end: RangeEnd;
  date: LocalDate;
  isActive: boolean;
  onActivate: (end: RangeEnd) => void;
}

function RangeEndField({end, date, isActive, onActivate}: RangeEndFieldProps): ReactElement {
  const name = useIntl().formatMessage(END_NAMES[end]);
  const {formatDate} = useFormatter();
  const activateField = useCallback(() => onActivate(end), [onActivate, end]);
  return (
    <OptionCard label={`${name} ${formatDate(date, 'full')}`} isSelected={isActive} onPress={activateField}>
      <CaptionText color="textSecondary">{name}</CaptionText>
      <BodyText weight="black">{formatDate(date, 'shortFull')}</BodyText>
    </OptionCard>
  );
}

interface RangePickerProps {
  scenes: SavedScene[];
  range: DateRange;
  /** True when a preset set `range`. The calendar then turns to its start. */
  isPreset: boolean;
  onChange: (range: DateRange) => void;
}

/** A tap on the calendar sets the active end of the range. Setting From activates To. */
export function RangePicker({scenes, range, isPreset, onChange}: RangePickerProps): ReactElement {
  const intl = useIntl();
  const today = useToday();
  const [activeEnd, setActiveEnd] = useState<RangeEnd>('from');
  const [visibleDate, setVisibleDate] = useState(range.from);
  const sceneDates = useMemo(() => scenes.map(scene => getLocalDate(scene.createdAt)), [scenes]);
  const bounds = useMemo(() => getSelectableRange(scenes, today), [scenes, today]);

  const activateEnd = useCallback(
    (end: RangeEnd) => {
      setActiveEnd(end);
      setVisibleDate(range[end]);
    },
    [range],
  );
  useEffect(() => {
    if (isPreset) activateEnd('from');
  }, [isPreset, activateEnd]);
  const selectDate = useCallback(
    (date: LocalDate) => {
      onChange(setRangeEnd(range, activeEnd, date));
      setActiveEnd('to');
    },
    [onChange, range, activeEnd],
  );

  return (
    <Box gap={4}>
      <Row
        gap={8}
        paddingX={GUTTER}
        role="radiogroup"
        aria-label={intl.formatMessage({defaultMessage: 'Date to change', description: 'Screen reader label of a recap’s From and To fields'})}>
        <RangeEndField end="from" date={range.from} isActive={activeEnd === 'from'} onActivate={activateEnd} />
        <RangeEndField end="to" date={range.to} isActive={activeEnd === 'to'} onActivate={activateEnd} />
      </Row>
      <RangeCalendar visibleDate={visibleDate} range={range} bounds={bounds} sceneDates={sceneDates} onSelect={selectDate} onVisibleDateChange={setVisibleDate} />
    </Box>
  );
}
