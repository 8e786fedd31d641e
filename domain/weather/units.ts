import {z} from 'zod';

export const temperatureUnitSchema = z.enum(['C', 'F']);
export type TemperatureUnit = z.infer<typeof temperatureUnitSchema>;

export function toExactDegrees(celsius: number, unit: TemperatureUnit): number {
  return unit === 'F' ? celsius * 1.8 + 32 : celsius;
}

/** Converts `celsius` to whole degrees of `unit`. */
export function convertTemperature(celsius: number, unit: TemperatureUnit): number {
  // Adding 0 turns -0 into 0, which Intl would format as "-0".
  return Math.round(toExactDegrees(celsius, unit)) + 0;
}

export const windUnitSchema = z.enum(['kilometersPerHour', 'milesPerHour', 'metersPerSecond', 'knots']);
export type WindUnit = z.infer<typeof windUnitSchema>;

export const KMH_PER_WIND_UNIT: Record<WindUnit, number> = {kilometersPerHour: 1, milesPerHour: 1.609344, metersPerSecond: 3.6, knots: 1.852};

const MILES_PER_HOUR_REGIONS = ['US', 'GB', 'PR', 'GU', 'VI', 'AS', 'MP', 'BS', 'BZ', 'KY', 'GG', 'IM', 'JE', 'LR', 'MM'];
const METERS_PER_SECOND_REGIONS = ['DK', 'FI', 'FO', 'IS', 'NO', 'SE', 'EE', 'LT', 'LV', 'BY', 'KZ', 'RU', 'UA', 'JP', 'KR'];

/** Returns the unit of public wind forecasts in `regionCode`, an ISO 3166-1 alpha-2 code. */
export function getWindUnit(regionCode: string | null): WindUnit {
  if (regionCode !== null && MILES_PER_HOUR_REGIONS.includes(regionCode)) return 'milesPerHour';
  if (regionCode !== null && METERS_PER_SECOND_REGIONS.includes(regionCode)) return 'metersPerSecond';
  return 'kilometersPerHour';
}

/** Converts `speedKmh` to a whole number of `unit`. */
export function convertWindSpeed(speedKmh: number, unit: WindUnit): number {
  return Math.round(speedKmh / KMH_PER_WIND_UNIT[unit]);
}

export const precipitationUnitSchema = z.enum(['millimeters', 'inches']);
export type PrecipitationUnit = z.infer<typeof precipitationUnitSchema>;

const MM_PER_INCH = 25.4;
const INCH_REGIONS = ['US', 'PR', 'GU', 'VI', 'AS', 'MP', 'BS', 'BZ', 'KY'];

export function getPrecipitationUnit(regionCode: string | null): PrecipitationUnit {
  return regionCode !== null && INCH_REGIONS.includes(regionCode) ? 'inches' : 'millimeters';
}

export function convertPrecipitation(amountMm: number, unit: PrecipitationUnit): number {
  return unit === 'inches' ? amountMm / MM_PER_INCH : amountMm;
}
