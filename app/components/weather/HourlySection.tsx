import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView} from 'react-native';

import {Section} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {BodyText, CaptionText} from '@veduta/app/components/text';
import {ConditionIcon} from '@veduta/app/components/weather/ConditionIcon';
import {useForecastLabels} from '@veduta/app/hooks/useForecastLabels';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {GUTTER} from '@veduta/app/theme';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import type {Forecast} from '@veduta/domain/weather/forecast';
import type {HourPoint} from '@veduta/domain/weather/snapshot';

const SHOWN_HOUR_COUNT = 24;
const MIN_COLUMN_WIDTH = 56;

function HourColumn({hour, isCurrent = false}: {hour: HourPoint; isCurrent?: boolean}): ReactElement {
  const intl = useIntl();
  const {formatHour, formatTemperature} = useFormatter();
  const {formatChance, describeHour} = useForecastLabels();
  const title = isCurrent ? intl.formatMessage(WEATHER_MESSAGES.now) : formatHour(hour.time);
  const chance = formatChance(hour.precipChance);

  return (
    <Box role="listitem" accessible aria-label={describeHour(title, hour)} align="center" paddingX={4} style={{minWidth: MIN_COLUMN_WIDTH}}>
      <CaptionText color={isCurrent ? 'text' : 'textSecondary'} weight="bold">
        {title}
      </CaptionText>
      <Box paddingY={4}>
        <ConditionIcon conditionCode={hour.conditionCode} isDaylight={hour.isDaylight} />
      </Box>
      <BodyText weight="black">{formatTemperature(hour.temp)}</BodyText>
      {chance !== null && (
        <CaptionText color="accent" weight="bold">
          {chance}
        </CaptionText>
      )}
    </Box>
  );
}

/** `forecast.hourly` must not be empty. */
export function HourlySection({forecast}: {forecast: Forecast}): ReactElement {
  const intl = useIntl();
  const title = intl.formatMessage(
    {defaultMessage: '{count, plural, one {# hour} other {# hours}}', description: 'Heading of the hourly forecast'},
    {count: Math.min(forecast.hourly.length, SHOWN_HOUR_COUNT)},
  );
  const [currentHour, ...laterHours] = forecast.hourly.slice(0, SHOWN_HOUR_COUNT);
  const {temp, conditionCode, isDaylight} = forecast;

  return (
    <Section title={title} paddingTop={16}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={{marginHorizontal: -GUTTER}}>
        <Row role="list" aria-label={title} align="flex-start" paddingX={8}>
          {/* "Now" repeats the current conditions, so that it never disagrees with the large temperature. */}
          <HourColumn hour={{...currentHour, temp, conditionCode, isDaylight}} isCurrent />
          {laterHours.map(hour => (
            <HourColumn key={hour.time} hour={hour} />
          ))}
        </Row>
      </ScrollView>
    </Section>
  );
}
