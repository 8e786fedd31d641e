import type {ReactElement} from 'react';

import {Box, Row} from '@veduta/app/components/core';
import {BodyText, CaptionText} from '@veduta/app/components/text';
import {ConditionIcon} from '@veduta/app/components/weather/ConditionIcon';
import {SHEET_ROW_HEIGHT} from '@veduta/app/components/weather/sheetLayout';
import {useForecastLabels} from '@veduta/app/hooks/useForecastLabels';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {getBodyFontScale, GUTTER} from '@veduta/app/theme';
import type {HourPoint} from '@veduta/domain/weather/snapshot';

const UPCOMING_HOUR_COUNT = 4;

export function getUpcomingHoursHeight(): number {
  return SHEET_ROW_HEIGHT * Math.max(getBodyFontScale(), 1);
}

/** The sheet's first row: the first four of `hours`. */
export function UpcomingHours({hours}: {hours: HourPoint[]}): ReactElement {
  const {formatHour, formatTemperature} = useFormatter();
  const {describeHour} = useForecastLabels();
  const height = getUpcomingHoursHeight();

  return (
    <Box paddingX={GUTTER}>
      {/* Hours that do not fit wrap onto a second line, which is clipped. */}
      <Row role="list" wrap justify="space-between" height={height} overflow="hidden" style={{columnGap: 6}}>
        {hours.slice(0, UPCOMING_HOUR_COUNT).map(hour => (
          <Row key={hour.time} role="listitem" accessible aria-label={describeHour(formatHour(hour.time), hour)} gap={7} height={height} paddingTop={5}>
            <ConditionIcon conditionCode={hour.conditionCode} isDaylight={hour.isDaylight} />
            <Box>
              <CaptionText color="textSecondary">{formatHour(hour.time)}</CaptionText>
              <BodyText weight="black" style={{lineHeight: 20}}>
                {formatTemperature(hour.temp)}
              </BodyText>
            </Box>
          </Row>
        ))}
      </Row>
    </Box>
  );
}
