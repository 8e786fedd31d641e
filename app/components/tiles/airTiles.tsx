import {scaleThreshold} from 'd3-scale';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Tile, type TileSubject} from '@veduta/app/components/tiles/Tile';
import {CompassGraphic, HumidityGraphic, PressureGraphic, VisibilityGraphic} from '@veduta/app/components/tiles/tileGraphics';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {formatWindDetails, METRIC_NAMES} from '@veduta/app/weather/metrics';

const MIN_VISIBILITY_METERS = {poor: 1000, moderate: 4000, good: 10_000, clear: 16_000};
const getVisibilityLevel = scaleThreshold<number, string>(Object.values(MIN_VISIBILITY_METERS), ['veryPoor', ...Object.keys(MIN_VISIBILITY_METERS)]);

export function WindTile(subject: TileSubject): ReactElement {
  const intl = useIntl();
  const formatter = useFormatter();
  const {forecast} = subject;
  return (
    <Tile
      {...subject}
      metric="wind"
      title={intl.formatMessage(METRIC_NAMES.wind)}
      {...formatter.getWindQuantity(forecast.windSpeed)}
      caption={formatWindDetails(intl, formatter, forecast)}>
      <CompassGraphic bearing={forecast.windDirection} />
    </Tile>
  );
}

export function HumidityTile(subject: TileSubject): ReactElement | null {
  const intl = useIntl();
  const {formatTemperature} = useFormatter();
  const {humidity, dewPoint} = subject.forecast;
  if (humidity === null) return null;
  return (
    <Tile
      {...subject}
      metric="precipitation"
      title={intl.formatMessage({defaultMessage: 'Humidity', description: 'Title of a tile'})}
      value={intl.formatNumber(humidity, {style: 'percent'})}
      caption={
        dewPoint === null ? '' : intl.formatMessage({defaultMessage: 'Dew point {temperature}', description: 'Under the humidity'}, {temperature: formatTemperature(dewPoint)})
      }>
      <HumidityGraphic fraction={humidity} />
    </Tile>
  );
}

export function PressureTile(subject: TileSubject): ReactElement | null {
  const intl = useIntl();
  const {getPressureQuantity} = useFormatter();
  const {pressure, pressureTrend} = subject.forecast;
  if (pressure === null) return null;
  const {value, unit} = getPressureQuantity(pressure);
  return (
    <Tile
      {...subject}
      title={intl.formatMessage({defaultMessage: 'Pressure', description: 'Title of a tile: air pressure'})}
      value={value}
      caption={intl.formatMessage(
        {defaultMessage: '{unit}{trend, select, rising {, rising} falling {, falling} steady {, steady} other {}}', description: 'Under the air pressure, such as “hPa, rising”'},
        {unit, trend: pressureTrend ?? 'unknown'},
      )}>
      <PressureGraphic pressureHpa={pressure} trend={pressureTrend} />
    </Tile>
  );
}

export function VisibilityTile(subject: TileSubject): ReactElement | null {
  const intl = useIntl();
  const {getDistanceQuantity} = useFormatter();
  const {visibility} = subject.forecast;
  if (visibility === null) return null;
  return (
    <Tile
      {...subject}
      title={intl.formatMessage({defaultMessage: 'Visibility', description: 'Title of a tile'})}
      {...getDistanceQuantity(visibility)}
      caption={intl.formatMessage(
        {defaultMessage: '{level, select, veryPoor {Very poor} poor {Poor} moderate {Moderate} good {Good} other {Clear to the horizon}}', description: 'Level of visibility'},
        {level: getVisibilityLevel(visibility)},
      )}>
      <VisibilityGraphic litBarCount={1 + Object.values(MIN_VISIBILITY_METERS).filter(meters => visibility >= meters).length} />
    </Tile>
  );
}
