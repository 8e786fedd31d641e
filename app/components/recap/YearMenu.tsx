import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Icon, Row} from '@veduta/app/components/core';
import {usePlatformControls} from '@veduta/app/components/platform/platformControls';
import {BodyText} from '@veduta/app/components/text';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {ICON_SIZES, MAX_FONT_SCALES, MIN_TARGET_SIZE} from '@veduta/app/theme';
import {addToDate, clampDate, type DateRange, getYear} from '@veduta/app/utils/calendar';
import type {LocalDate} from '@veduta/domain/time';

interface YearMenuProps {
  monthStart: LocalDate;
  bounds: DateRange;
  /** Receives a date in the same month of the chosen year, or the nearest date in `bounds`. */
  onChange: (date: LocalDate) => void;
}

/** The calendar's title. When `bounds` spans several years, it opens a menu of them. */
export function YearMenu({monthStart, bounds, onChange}: YearMenuProps): ReactElement {
  const intl = useIntl();
  const {Menu} = usePlatformControls();
  const monthName = useFormatter().formatDate(monthStart, 'monthYear');
  const lastYear = getYear(bounds.to);
  const years = Array.from({length: lastYear - getYear(bounds.from) + 1}, (_, index) => lastYear - index);
  if (years.length === 1) {
    return (
      <BodyText role="heading" weight="black" align="center">
        {monthName}
      </BodyText>
    );
  }

  const items = years.map(year => ({
    label: String(year),
    isSelected: year === getYear(monthStart),
    onSelect: () => onChange(clampDate(addToDate(monthStart, {years: year - getYear(monthStart)}), bounds)),
  }));
  return (
    <Menu label={intl.formatMessage({defaultMessage: '{month}, change year', description: 'Screen reader label of a calendar’s title'}, {month: monthName})} items={items}>
      <Row gap={4} minHeight={MIN_TARGET_SIZE}>
        <BodyText weight="black" maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
          {monthName}
        </BodyText>
        <Icon name="chevron-down" color="accent" size={ICON_SIZES.chip} />
      </Row>
    </Menu>
  );
}
