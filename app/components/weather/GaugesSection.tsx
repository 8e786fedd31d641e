import {scaleThreshold} from 'd3-scale';
import {getLocales} from 'expo-localization';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Section} from '@veduta/app/components/content';
import {Row} from '@veduta/app/components/core';
import {MaxFontScaleContext} from '@veduta/app/components/text';
import {ArcDial, CompassDial, Gauge} from '@veduta/app/components/weather/Gauge';
import {MAX_FONT_SCALES} from '@veduta/app/theme';
import type {Conditions} from '@veduta/domain/weather/snapshot';
import {convertWindSpeed, getWindUnit} from '@veduta/domain/weather/units';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const EXTREME_UV_INDEX = 11;

/** The World Health Organization's exposure categories. */
const getUvLevel = scaleThreshold<number, string>([3, 6, 8, EXTREME_UV_INDEX], ['low', 'moderate', 'high', 'veryHigh', 'extreme']);
const getHumidityLevel = scaleThreshold<number, string>([0.3, 0.7], ['low', 'moderate', 'high']);

function getCompassPoint(bearing: number): string {
  return COMPASS_POINTS[Math.round((bearing / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length];
}

function WindGauge({windSpeed, windDirection}: Pick<Conditions, 'windSpeed' | 'windDirection'>): ReactElement {
  const intl = useIntl();
  const unit = getWindUnit(getLocales()[0].regionCode);
  const unitName = intl.formatMessage({defaultMessage: '{unit, select, milesPerHour {mph} metersPerSecond {m/s} other {km/h}}', description: 'Unit of wind speed'}, {unit});
  const caption =
    windDirection === null
      ? ''
      : intl.formatMessage(
          {
            defaultMessage: 'From {point, select, N {N} NE {NE} E {E} SE {SE} S {S} SW {SW} W {W} other {NW}}',
            description: 'The compass point that the wind comes from',
          },
          {point: getCompassPoint(windDirection)},
        );

  return (
    <Gauge
      title={intl.formatMessage({defaultMessage: 'Wind', description: 'Title of a gauge'})}
      value={intl.formatNumber(convertWindSpeed(windSpeed, unit))}
      unit={unitName}
      caption={caption}>
      <CompassDial bearing={windDirection} />
    </Gauge>
  );
}

export function GaugesSection({conditions: {windSpeed, windDirection, humidity, uvIndex}}: {conditions: Conditions}): ReactElement {
  const intl = useIntl();
  return (
    <Section paddingBottom={16}>
      <MaxFontScaleContext value={MAX_FONT_SCALES.title}>
        <Row align="flex-start" gap={4}>
          <WindGauge windSpeed={windSpeed} windDirection={windDirection} />
          {humidity !== null && (
            <Gauge
              title={intl.formatMessage({defaultMessage: 'Humidity', description: 'Title of a gauge; about 12 characters fit'})}
              value={intl.formatNumber(humidity, {style: 'percent'})}
              caption={intl.formatMessage(
                {defaultMessage: '{level, select, low {Low} high {High} other {Moderate}}', description: 'Level of humidity'},
                {level: getHumidityLevel(humidity)},
              )}>
              <ArcDial fraction={humidity} color="accent" />
            </Gauge>
          )}
          {uvIndex !== null && (
            <Gauge
              title={intl.formatMessage({defaultMessage: 'UV index', description: 'Title of a gauge'})}
              value={intl.formatNumber(uvIndex)}
              caption={intl.formatMessage(
                {defaultMessage: '{level, select, low {Low} moderate {Moderate} high {High} veryHigh {Very high} other {Extreme}}', description: 'Level of the UV index'},
                {level: getUvLevel(uvIndex)},
              )}>
              <ArcDial fraction={uvIndex / EXTREME_UV_INDEX} color="sun" />
            </Gauge>
          )}
        </Row>
      </MaxFontScaleContext>
    </Section>
  );
}
