import type {IntlShape} from 'react-intl';

import type {Preferences} from '@veduta/app/storage/preferences';
import {convertPrecipitation, convertWindSpeed, type PrecipitationUnit, type WindUnit} from '@veduta/domain/weather/units';

/** These symbols are the same in all of the app's languages. */
export const UNIT_SYMBOLS: Record<WindUnit | PrecipitationUnit, string> = {
  kilometersPerHour: 'km/h',
  milesPerHour: 'mph',
  metersPerSecond: 'm/s',
  knots: 'kn',
  millimeters: 'mm',
  inches: 'in',
};

export const NO_BREAK_SPACE = '\u00A0';
const MM_PER_CM = 10;
const HPA_PER_INCH_OF_MERCURY = 33.8639;
const METERS_PER_DISTANCE_UNIT = {km: 1000, mi: 1609.344};
/** Amounts and distances from this value on have no decimals. */
const MIN_WHOLE_VALUE = 10;

export interface Quantity {
  value: string;
  unit: string;
}

export interface UnitFormatter {
  /** "24 mph". */
  formatWindSpeed: (speedKmh: number) => string;
  /** "0.8 in", "20 mm" or "<0.1 mm". */
  formatPrecipitation: (amountMm: number) => string;
  /** "3 in" or "7.5 cm". */
  formatSnowfall: (depthMm: number) => string;
  getWindQuantity: (speedKmh: number) => Quantity;
  /** In inches of mercury if precipitation is in inches. */
  getPressureQuantity: (pressureHpa: number) => Quantity;
  /** In miles if wind is in miles per hour. */
  getDistanceQuantity: (meters: number) => Quantity;
}

function formatQuantity({value, unit}: Quantity): string {
  return value + NO_BREAK_SPACE + unit;
}

export function createUnitFormatter(intl: IntlShape, {windUnit, precipitationUnit}: Pick<Preferences, 'windUnit' | 'precipitationUnit'>): UnitFormatter {
  const usesInches = precipitationUnit === 'inches';

  /** A positive `value` never reads as 0. */
  function formatDecimal(value: number, digitCount: number): string {
    const resolution = 10 ** -digitCount;
    if (value > 0 && value < resolution) return `<${intl.formatNumber(resolution)}`;
    return intl.formatNumber(value, {maximumFractionDigits: value < MIN_WHOLE_VALUE ? digitCount : 0});
  }

  function getWindQuantity(speedKmh: number): Quantity {
    return {value: intl.formatNumber(convertWindSpeed(speedKmh, windUnit)), unit: UNIT_SYMBOLS[windUnit]};
  }

  function formatPrecipitation(amountMm: number): string {
    return formatQuantity({value: formatDecimal(convertPrecipitation(amountMm, precipitationUnit), usesInches ? 2 : 1), unit: UNIT_SYMBOLS[precipitationUnit]});
  }

  return {
    formatWindSpeed: speedKmh => formatQuantity(getWindQuantity(speedKmh)),
    formatPrecipitation,
    formatSnowfall: depthMm => (usesInches ? formatPrecipitation(depthMm) : formatQuantity({value: formatDecimal(depthMm / MM_PER_CM, 1), unit: 'cm'})),
    getWindQuantity,
    getPressureQuantity: pressureHpa =>
      usesInches
        ? {value: intl.formatNumber(pressureHpa / HPA_PER_INCH_OF_MERCURY, {minimumFractionDigits: 2, maximumFractionDigits: 2}), unit: 'inHg'}
        : {value: intl.formatNumber(pressureHpa, {maximumFractionDigits: 0, useGrouping: false}), unit: 'hPa'},
    getDistanceQuantity(meters) {
      const unit = windUnit === 'milesPerHour' ? 'mi' : 'km';
      return {value: formatDecimal(meters / METERS_PER_DISTANCE_UNIT[unit], 1), unit};
    },
  };
}
