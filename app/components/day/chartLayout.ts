import {scaleLinear} from 'd3-scale';
import {millisecondsInHour} from 'date-fns/constants';

import type {Preferences} from '@veduta/app/storage/preferences';
import {type DayMetric, MIN_UV_INDEX} from '@veduta/app/weather/metrics';
import {getHourAmount} from '@veduta/domain/weather/precipitation';
import type {DayPoint, HourPoint} from '@veduta/domain/weather/snapshot';
import {convertPrecipitation, KMH_PER_WIND_UNIT, toExactDegrees} from '@veduta/domain/weather/units';

export const PLOT_HEIGHT = 168;
/** Keeps a line at the top of the axis inside the plot. */
export const PLOT_TOP = 6;
const TICK_COUNT = 3;
/** An axis covers at least this much, so that a drizzle or a breeze does not fill the plot. */
export const MIN_AXIS_SPANS = {degrees: 6, precipitationMm: 3, windKmh: 30};

export type ChartUnits = Pick<Preferences, 'unit' | 'windUnit' | 'precipitationUnit'>;

/** One hour of the day. Every field but `x` is null where the forecast lacks that hour or that value. */
export interface ChartSlot {
  x: number;
  hour: HourPoint | null;
  y: number | null;
  /** The feels-like temperature or the gusts. */
  secondaryY: number | null;
}

export interface ChartLayout {
  width: number;
  slotWidth: number;
  /** 23 or 25 on a day whose UTC offset changes. */
  slots: ChartSlot[];
  /** `value` is in the user's unit. */
  ticks: {value: number; y: number}[];
}

/** Returns the main and the secondary value of `hour`, in the user's unit. */
function getValues(hour: HourPoint, metric: DayMetric, {unit, windUnit, precipitationUnit}: ChartUnits): (number | null)[] {
  switch (metric) {
    case 'temperature':
      return [hour.temp, hour.feelsLike].map(celsius => toExactDegrees(celsius, unit));
    case 'precipitation':
      return [convertPrecipitation(getHourAmount(hour), precipitationUnit)];
    case 'wind':
      return [hour.windSpeed, hour.windGust].map(speedKmh => (speedKmh === null ? null : speedKmh / KMH_PER_WIND_UNIT[windUnit]));
    case 'uv':
      return [hour.uvIndex];
  }
}

function getAxisDomain(values: number[], metric: DayMetric, {windUnit, precipitationUnit}: ChartUnits): [min: number, max: number] {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  if (metric === 'temperature') {
    const margin = Math.max(MIN_AXIS_SPANS.degrees - (max - min), 1) / 2;
    return [min - margin, max + margin];
  }
  const minSpans = {
    precipitation: convertPrecipitation(MIN_AXIS_SPANS.precipitationMm, precipitationUnit),
    wind: MIN_AXIS_SPANS.windKmh / KMH_PER_WIND_UNIT[windUnit],
    uv: MIN_UV_INDEX.veryHigh,
  };
  return [0, Math.max(max, minSpans[metric])];
}

interface ChartInputs {
  day: DayPoint;
  hours: HourPoint[];
  metric: DayMetric;
  units: ChartUnits;
  width: number;
}

export function getChartLayout({day, hours, metric, units, width}: ChartInputs): ChartLayout {
  const getHoursSinceMidnight = (time: string) => (Date.parse(time) - Date.parse(day.time)) / millisecondsInHour;
  const slotCount = Math.ceil(getHoursSinceMidnight(day.endTime));
  const slotWidth = width / slotCount;
  const hoursBySlotIndex = new Map(hours.map(hour => [Math.floor(getHoursSinceMidnight(hour.time)), hour]));

  const values = hours.flatMap(hour => getValues(hour, metric, units)).filter(value => value !== null);
  const getY = scaleLinear(getAxisDomain(values, metric, units), [PLOT_HEIGHT, PLOT_TOP]).nice(TICK_COUNT);

  const slots = Array.from({length: slotCount}, (_, index): ChartSlot => {
    const hour = hoursBySlotIndex.get(index) ?? null;
    const [y = null, secondaryY = null] = hour ? getValues(hour, metric, units).map(value => (value === null ? null : getY(value))) : [];
    return {x: (index + 0.5) * slotWidth, hour, y, secondaryY};
  });
  return {width, slotWidth, slots, ticks: getY.ticks(TICK_COUNT).map(value => ({value, y: getY(value)}))};
}

/** Skips the hours that the forecast lacks. */
export function findNearestHour({slots}: ChartLayout, x: number): HourPoint | null {
  const slotsByDistance = slots.filter(slot => slot.hour).sort((first, second) => Math.abs(first.x - x) - Math.abs(second.x - x));
  return slotsByDistance.at(0)?.hour ?? null;
}
