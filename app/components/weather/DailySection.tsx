import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {ListSection, Section} from '@veduta/app/components/content';
import {Box, Icon, Row, Separator} from '@veduta/app/components/core';
import {DayLink} from '@veduta/app/components/day/DayLink';
import {BodyText, CaptionText, SmallText} from '@veduta/app/components/text';
import {ConditionIcon} from '@veduta/app/components/weather/ConditionIcon';
import {DatasetStatusRow} from '@veduta/app/components/weather/DatasetStatusRow';
import {type TemperatureRange, TemperatureRangeBar} from '@veduta/app/components/weather/TemperatureRangeBar';
import {useForecastLabels} from '@veduta/app/hooks/useForecastLabels';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {getBodyFontScale, HEIGHTS, ICON_SIZES} from '@veduta/app/theme';
import {capitalizeText} from '@veduta/app/utils/capitalizeText';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import {getLocalDate} from '@veduta/domain/time';
import type {Forecast} from '@veduta/domain/weather/forecast';
import {listDays} from '@veduta/domain/weather/hours';
import type {DayPoint} from '@veduta/domain/weather/snapshot';

/** At the default text size. The columns grow with the text, and the range wraps onto its own line when it no longer fits. */
const COLUMN_WIDTHS = {date: 60, precipitation: 66, temperature: 36, range: 134};
const ICON_SIZE = 26;

interface DayRowProps {
  cityId: string;
  day: DayPoint;
  overallRange: TemperatureRange;
  forecast: Forecast;
}

function DayRow({cityId, day, overallRange, forecast}: DayRowProps): ReactElement {
  const intl = useIntl();
  const {formatDate, formatTemperature} = useFormatter();
  const {formatAmount, formatChance, describeDay} = useForecastLabels();
  const fontScale = getBodyFontScale();
  const isToday = day.time === forecast.today?.time;
  const title = isToday
    ? intl.formatMessage({defaultMessage: 'Today', description: 'First row of the daily forecast; about 6 characters fit'})
    : capitalizeText(formatDate(day.time, 'weekday'));
  const dateText = formatDate(day.time, 'shortDayMonth');
  const chance = formatChance(day.precipChance);
  const amount = chance && formatAmount(day);
  const temperatureStyle = {minWidth: COLUMN_WIDTHS.temperature * fontScale};

  return (
    <DayLink label={[describeDay(`${title}, ${dateText}`, day), amount].filter(Boolean).join(', ')} cityId={cityId} date={getLocalDate(day.time)}>
      <Row wrap minHeight={HEIGHTS.forecastRow - 1} paddingY={4} style={{alignContent: 'center'}}>
        <Box style={{minWidth: COLUMN_WIDTHS.date * fontScale}}>
          <BodyText weight="bold">{title}</BodyText>
          <CaptionText color="textSecondary">{dateText}</CaptionText>
        </Box>
        <ConditionIcon conditionCode={day.conditionCode} isDaylight size={ICON_SIZE} />
        <Box width={COLUMN_WIDTHS.precipitation * fontScale} style={{flexGrow: 1, paddingLeft: 8}}>
          {amount && (
            <SmallText color="accent" weight="bold">
              {amount}
            </SmallText>
          )}
          {chance && <CaptionText color="textSecondary">{chance}</CaptionText>}
        </Box>
        <Row gap={4} style={{flexBasis: COLUMN_WIDTHS.range * fontScale, flexGrow: 2, flexShrink: 1}}>
          <BodyText color="textSecondary" align="right" style={[temperatureStyle, {paddingRight: 4}]}>
            {formatTemperature(day.low)}
          </BodyText>
          <TemperatureRangeBar range={day} overallRange={overallRange} currentTemp={isToday && forecast.conditionsSource !== 'outdated' ? forecast.temp : undefined} />
          <BodyText weight="black" align="center" style={temperatureStyle}>
            {formatTemperature(day.high)}
          </BodyText>
          <Icon name="chevron-forward" color="accent" size={ICON_SIZES.chip} />
        </Row>
      </Row>
    </DayLink>
  );
}

export function DailySection({cityId, forecast}: {cityId: string; forecast: Forecast}): ReactElement {
  const intl = useIntl();
  const days = listDays(forecast);
  const title = intl.formatMessage({defaultMessage: '{count, plural, one {# day} other {# days}}', description: 'Heading of the daily forecast'}, {count: days.length});
  const overallRange = {low: Math.min(...days.map(day => day.low)), high: Math.max(...days.map(day => day.high))};

  return (
    <Section title={title} paddingBottom={2}>
      <Box role="list" aria-label={title}>
        {days.map(day => (
          <Box key={day.time} role="listitem">
            <Separator />
            <DayRow cityId={cityId} day={day} overallRange={overallRange} forecast={forecast} />
          </Box>
        ))}
      </Box>
    </Section>
  );
}

export function MissingDaysSection(): ReactElement {
  const intl = useIntl();
  return (
    <ListSection>
      <DatasetStatusRow
        icon="calendar-outline"
        title={intl.formatMessage({defaultMessage: 'Forecast', description: 'Name of the daily forecast'})}
        status={intl.formatMessage(WEATHER_MESSAGES.couldNotCheck)}
      />
    </ListSection>
  );
}
