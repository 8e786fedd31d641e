import {scaleLinear} from 'd3-scale';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView} from 'react-native';
import {Svg} from 'react-native-svg';

import {Section} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {DayLink} from '@veduta/app/components/day/DayLink';
import {BodyText, CaptionText} from '@veduta/app/components/text';
import {type ColumnLayout, CURVE_HEIGHT, HourlyColumn} from '@veduta/app/components/weather/HourlyColumn';
import {type HourlyEntry, listHourlyEntries, SUN_EVENT_KINDS, type SunEvent} from '@veduta/app/components/weather/hourlyEntries';
import {TemperatureCurve} from '@veduta/app/components/weather/TemperatureCurve';
import {useForecastLabels} from '@veduta/app/hooks/useForecastLabels';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {getBodyFontScale, GUTTER} from '@veduta/app/theme';
import {getConditionIconName} from '@veduta/app/weather/conditionIcons';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import {getLocalDate} from '@veduta/domain/time';
import type {Forecast} from '@veduta/domain/weather/forecast';

const MIN_COLUMN_WIDTH = 50;
/** The curve needs equal columns, so their width is estimated from the longest caption. */
const CAPTION_CHARACTER_WIDTH = 7;
const LONGEST_TIME_OF_DAY = '22:30';
const SIDE_PADDING = 10;
const CURVE_LEVELS = {min: 12, max: CURVE_HEIGHT - 5};
/** In °C. A smaller range does not use the curve's whole height. */
const MIN_TEMP_SPAN = 6;

function HourItem({cityId, hour, isCurrent, ...layout}: Omit<HourlyEntry, 'sunEvents'> & ColumnLayout & {cityId: string}): ReactElement {
  const intl = useIntl();
  const {formatHour, formatTemperature} = useFormatter();
  const {formatChance, describeHour} = useForecastLabels();
  const title = isCurrent ? intl.formatMessage(WEATHER_MESSAGES.now) : formatHour(hour.time);
  return (
    <DayLink label={describeHour(title, hour)} cityId={cityId} date={getLocalDate(hour.time)} time={hour.time}>
      <HourlyColumn
        {...layout}
        title={title}
        iconName={getConditionIconName(hour.conditionCode, hour.isDaylight)}
        chance={formatChance(hour.precipChance)}
        marker={isCurrent ? {fill: 'text', outline: 'surface'} : undefined}>
        <BodyText weight="black">{formatTemperature(hour.temp)}</BodyText>
      </HourlyColumn>
    </DayLink>
  );
}

function SunEventItem({event: {kind, time}, ...layout}: ColumnLayout & {event: SunEvent}): ReactElement {
  const intl = useIntl();
  const {formatTime} = useFormatter();
  return (
    <Box accessible>
      <HourlyColumn {...layout} title={formatTime(time)} iconName={kind} marker={{fill: 'surface', outline: 'sun'}}>
        <CaptionText color="warning" weight="bold">
          {intl.formatMessage(WEATHER_MESSAGES[kind])}
        </CaptionText>
      </HourlyColumn>
    </Box>
  );
}

export function HourlySection({cityId, forecast}: {cityId: string; forecast: Forecast}): ReactElement | null {
  const intl = useIntl();
  const {formatTimeOfDay} = useFormatter();
  const entries = listHourlyEntries(forecast);
  if (entries.length === 0) return null;

  const title = intl.formatMessage({defaultMessage: '{count, plural, one {# hour} other {# hours}}', description: 'Heading of the hourly forecast'}, {count: entries.length});
  const captions = [formatTimeOfDay(LONGEST_TIME_OF_DAY), ...SUN_EVENT_KINDS.map(kind => intl.formatMessage(WEATHER_MESSAGES[kind]))];
  const captionWidths = captions.map(caption => caption.replace(/[\s.]/g, '').length * CAPTION_CHARACTER_WIDTH);
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, ...captionWidths) * Math.max(getBodyFontScale(), 1);

  const temps = entries.flatMap(({hour, sunEvents}) => [hour, ...sunEvents].map(({temp}) => temp));
  const tempMargin = Math.max(MIN_TEMP_SPAN - (Math.max(...temps) - Math.min(...temps)), 0) / 2;
  const getCurveLevel = scaleLinear([Math.min(...temps) - tempMargin, Math.max(...temps) + tempMargin], [CURVE_LEVELS.min, CURVE_LEVELS.max]);
  const points = temps.map((temp, index) => ({temp, x: SIDE_PADDING + (index + 0.5) * columnWidth, y: CURVE_HEIGHT - getCurveLevel(temp)}));
  const curveSize = {width: temps.length * columnWidth + 2 * SIDE_PADDING, height: CURVE_HEIGHT};

  return (
    <Section title={title} paddingBottom={0}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={{marginHorizontal: -GUTTER}}>
        <Svg {...curveSize} style={{position: 'absolute', bottom: 0}} aria-hidden>
          <TemperatureCurve {...curveSize} points={points} />
        </Svg>
        <Row role="list" aria-label={title} align="stretch" paddingX={SIDE_PADDING}>
          {entries.map(({hour, isCurrent, sunEvents}) => (
            <Row key={hour.time} role="listitem" align="stretch">
              <HourItem cityId={cityId} hour={hour} isCurrent={isCurrent} width={columnWidth} curveLevel={getCurveLevel(hour.temp)} />
              {sunEvents.map(event => (
                <SunEventItem key={event.kind} event={event} width={columnWidth} curveLevel={getCurveLevel(event.temp)} />
              ))}
            </Row>
          ))}
        </Row>
      </ScrollView>
    </Section>
  );
}
