import {scaleThreshold} from 'd3-scale';
import {defineMessage, type IntlShape} from 'react-intl';

import type {Formatter} from '@veduta/app/lang/formatter';
import {NO_BREAK_SPACE} from '@veduta/app/lang/unitFormatter';
import type {Conditions} from '@veduta/domain/weather/snapshot';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** The lower bounds of the World Health Organization's exposure categories. */
export const MIN_UV_INDEX = {moderate: 3, high: 6, veryHigh: 8, extreme: 11};
export const getUvLevel = scaleThreshold<number, string>(Object.values(MIN_UV_INDEX), ['low', ...Object.keys(MIN_UV_INDEX)]);

export const DAY_METRICS = ['temperature', 'precipitation', 'wind', 'uv'] as const;
export type DayMetric = (typeof DAY_METRICS)[number];

export const METRIC_NAMES = {
  temperature: defineMessage({defaultMessage: 'Temperature', description: 'Name of a chart of a day'}),
  precipitation: defineMessage({defaultMessage: 'Precipitation', description: 'Name of a chart of a day'}),
  wind: defineMessage({defaultMessage: 'Wind', description: 'Name of a chart or a tile'}),
  uv: defineMessage({defaultMessage: 'UV', description: 'Name of the chart of the UV index'}),
};

export function formatUvLevel(intl: IntlShape, uvIndex: number): string {
  return intl.formatMessage(
    {defaultMessage: '{level, select, low {Low} moderate {Moderate} high {High} veryHigh {Very high} other {Extreme}}', description: 'Level of the UV index'},
    {level: getUvLevel(uvIndex)},
  );
}

function formatWindDirection(intl: IntlShape, bearing: number): string {
  return intl.formatMessage(
    {defaultMessage: 'From {point, select, N {N} NE {NE} E {E} SE {SE} S {S} SW {SW} W {W} other {NW}}', description: 'The compass point that the wind comes from'},
    {point: COMPASS_POINTS[Math.round((bearing / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length]},
  );
}

/** "From SW, gusts to 21". It leaves out what is unknown. */
export function formatWindDetails(intl: IntlShape, {getWindQuantity}: Formatter, {windDirection, windGust}: Pick<Conditions, 'windDirection' | 'windGust'>): string {
  const direction = windDirection !== null && formatWindDirection(intl, windDirection);
  const gusts =
    windGust !== null && intl.formatMessage({defaultMessage: 'gusts to {speed}', description: 'The strongest gusts; follows “From SW,”'}, {speed: getWindQuantity(windGust).value});
  // The speed must not wrap onto a line of its own.
  return [direction, gusts && gusts.replaceAll(' ', NO_BREAK_SPACE)].filter(Boolean).join(', ');
}
