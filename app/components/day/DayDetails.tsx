import {type ReactElement, useMemo, useState} from 'react';
import {useIntl} from 'react-intl';

import {ChipChoice, ScrollContent} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {ChartHeadline} from '@veduta/app/components/day/ChartHeadline';
import {DayChart} from '@veduta/app/components/day/DayChart';
import {DayFactsSection} from '@veduta/app/components/day/DayFactsSection';
import {TemperatureLegend} from '@veduta/app/components/day/TemperatureLegend';
import {BodyText, HeadingText} from '@veduta/app/components/text';
import {WeatherAttribution} from '@veduta/app/components/weather/WeatherAttribution';
import {useSummaryFormat} from '@veduta/app/hooks/useForecastLabels';
import {GUTTER, SECTION_GAP} from '@veduta/app/theme';
import {DAY_METRICS, type DayMetric, METRIC_NAMES} from '@veduta/app/weather/metrics';
import type {OffsetTime} from '@veduta/domain/time';
import type {Forecast} from '@veduta/domain/weather/forecast';
import {findPeak, listDayHours} from '@veduta/domain/weather/hours';
import {getWettestHour, isWetHour} from '@veduta/domain/weather/precipitation';
import type {DayPoint, HourPoint} from '@veduta/domain/weather/snapshot';
import {summarizeDay} from '@veduta/domain/weather/summary';
import {findHourAt} from '@veduta/domain/weather/timeSeries';

/** The current hour, else the wettest, else the warmest. */
function findDefaultHour(hours: HourPoint[], now: Date): HourPoint | undefined {
  const wetHours = hours.filter(isWetHour);
  return findHourAt(hours, now) ?? (wetHours.length > 0 ? getWettestHour(wetHours) : findPeak(hours, 'temp')?.hour);
}

interface DayDetailsProps {
  forecast: Forecast;
  day: DayPoint;
  initialTime?: OffsetTime;
  initialMetric?: DayMetric;
}

export function DayDetails({forecast, day, initialTime, initialMetric = 'temperature'}: DayDetailsProps): ReactElement {
  const intl = useIntl();
  const [metric, setMetric] = useState(initialMetric);
  const [selectedTime, setSelectedTime] = useState(initialTime);
  const hours = useMemo(() => listDayHours(forecast, day), [day, forecast]);
  const summary = useMemo(() => summarizeDay(forecast, day), [day, forecast]);
  const sentence = useSummaryFormat().formatSentence(summary);
  const selectedHour = hours.find(hour => hour.time === selectedTime) ?? findDefaultHour(hours, new Date(forecast.localTime));

  return (
    <ScrollContent contentContainerStyle={{gap: 0}}>
      <Box paddingY={GUTTER} gap={10}>
        {sentence !== null && <HeadingText style={{paddingHorizontal: GUTTER}}>{sentence}</HeadingText>}
        {selectedHour ? (
          <>
            <ChipChoice
              label={intl.formatMessage({defaultMessage: 'Chart', description: 'Screen reader label of the choice between a day’s charts'})}
              options={DAY_METRICS.map(value => ({value, label: intl.formatMessage(METRIC_NAMES[value])}))}
              selectedValue={metric}
              onSelect={setMetric}
            />
            <Box paddingX={GUTTER} gap={6}>
              {metric !== 'temperature' && <ChartHeadline hours={hours} metric={metric} />}
              <DayChart day={day} hours={hours} metric={metric} selectedHour={selectedHour} onSelectTime={setSelectedTime} />
              {metric === 'temperature' && <TemperatureLegend hours={hours} />}
            </Box>
          </>
        ) : (
          <BodyText color="textSecondary" style={{paddingHorizontal: GUTTER}}>
            {intl.formatMessage({defaultMessage: 'There’s no hourly forecast for this day yet.', description: 'Replaces the charts of a day'})}
          </BodyText>
        )}
      </Box>
      <Box height={SECTION_GAP} background="page" />
      <DayFactsSection day={day} hours={hours} />
      <Box paddingX={GUTTER}>
        <WeatherAttribution attribution={forecast.attribution} />
      </Box>
    </ScrollContent>
  );
}
