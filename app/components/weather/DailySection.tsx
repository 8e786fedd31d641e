import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Section} from '@veduta/app/components/content';
import {Box, Row, Separator} from '@veduta/app/components/core';
import {BodyText, CaptionText} from '@veduta/app/components/text';
import {ConditionIcon} from '@veduta/app/components/weather/ConditionIcon';
import {type TemperatureRange, TemperatureRangeBar} from '@veduta/app/components/weather/TemperatureRangeBar';
import {useForecastLabels} from '@veduta/app/hooks/useForecastLabels';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {getBodyFontScale, HEIGHTS} from '@veduta/app/theme';
import type {Forecast} from '@veduta/domain/weather/forecast';
import type {DayPoint} from '@veduta/domain/weather/snapshot';

/** At the default text size. The columns grow with the text, and the range wraps onto its own line when it no longer fits. */
const COLUMN_WIDTHS = {weekday: 54, chance: 42, temperature: 38, range: 150};

interface DayRowProps {
  day: DayPoint;
  overallRange: TemperatureRange;
  forecast: Forecast;
}

function DayRow({day, overallRange, forecast}: DayRowProps): ReactElement {
  const intl = useIntl();
  const {formatDate, formatTemperature} = useFormatter();
  const {formatChance, describeDay} = useForecastLabels();
  const fontScale = getBodyFontScale();
  const isToday = day === forecast.today;
  const title = isToday ? intl.formatMessage({defaultMessage: 'Today', description: 'First row of the daily forecast; about 6 characters fit'}) : formatDate(day.time, 'weekday');
  const temperatureStyle = {minWidth: COLUMN_WIDTHS.temperature * fontScale};

  return (
    <Box role="listitem" accessible aria-label={describeDay(title, day)}>
      {!isToday && <Separator />}
      <Row wrap minHeight={HEIGHTS.forecastRow - 1} paddingY={4} style={{alignContent: 'center'}}>
        <BodyText weight="bold" style={{minWidth: COLUMN_WIDTHS.weekday * fontScale}}>
          {title}
        </BodyText>
        <ConditionIcon conditionCode={day.conditionCode} isDaylight />
        <CaptionText color="accent" weight="bold" style={{width: COLUMN_WIDTHS.chance * fontScale, flexGrow: 1, paddingLeft: 6}}>
          {formatChance(day.precipChance)}
        </CaptionText>
        <Row style={{flexBasis: COLUMN_WIDTHS.range * fontScale, flexGrow: 4, flexShrink: 1}}>
          <BodyText color="textSecondary" align="right" style={[temperatureStyle, {marginRight: 8}]}>
            {formatTemperature(day.low)}
          </BodyText>
          <TemperatureRangeBar range={day} overallRange={overallRange} currentTemp={isToday && forecast.conditionsSource !== 'outdated' ? forecast.temp : undefined} />
          <BodyText weight="black" align="right" style={temperatureStyle}>
            {formatTemperature(day.high)}
          </BodyText>
        </Row>
      </Row>
    </Box>
  );
}

export function DailySection({forecast}: {forecast: Forecast}): ReactElement {
  const intl = useIntl();
  const {daily} = forecast;
  const title = intl.formatMessage({defaultMessage: '{count, plural, one {# day} other {# days}}', description: 'Heading of the daily forecast'}, {count: daily.length});
  const overallRange = {low: Math.min(...daily.map(day => day.low)), high: Math.max(...daily.map(day => day.high))};

  return (
    <Section title={title} gap={0} paddingTop={16} paddingBottom={4}>
      <Box role="list" aria-label={title}>
        {daily.map(day => (
          <DayRow key={day.time} day={day} overallRange={overallRange} forecast={forecast} />
        ))}
      </Box>
    </Section>
  );
}
