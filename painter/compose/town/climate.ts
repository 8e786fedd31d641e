import type {Brief, PlaceFacts} from '@veduta/domain/brief';
import {toWallClock} from '@veduta/domain/time';
import type {TownSize} from '@veduta/painter/models/houses/houseKit';
import type {FoliageState} from '@veduta/painter/models/nature/trees';

export type Biome = 'rainforest' | 'savanna' | 'desert' | 'steppe' | 'mediterranean' | 'highland' | 'subtropical' | 'temperate' | 'boreal' | 'tundra';

/** The first Köppen-Geiger prefix that matches decides. */
const BIOME_BY_CLIMATE_PREFIX: Record<string, Biome> = {
  Af: 'rainforest',
  Am: 'rainforest',
  A: 'savanna',
  BSh: 'savanna',
  BWh: 'desert',
  B: 'steppe',
  Cs: 'mediterranean',
  Cfa: 'subtropical',
  Cwa: 'subtropical',
  Cfc: 'boreal',
  Dfc: 'boreal',
  Dfd: 'boreal',
  Dwc: 'boreal',
  Dwd: 'boreal',
  Dsc: 'boreal',
  E: 'tundra',
};

const TROPIC_LATITUDE = 23.5;
const MIN_TUNDRA_LATITUDE = 62;
/** Beyond these latitudes a climate class holds places without its typical plants, such as Seattle and New York. */
const MAX_LATITUDES: Partial<Record<Biome, number>> = {mediterranean: 44.5, subtropical: 32};
/** Nearer the equator, trees keep their leaves all year. */
const MIN_DECIDUOUS_LATITUDE = 30;
/** The oceans keep southern winters as mild as northern ones that are this many degrees nearer the equator. */
const SOUTHERN_LATITUDE_ALLOWANCE = 8;
/** A hot steppe is savanna in the tropics, and has olives and palms beyond this latitude. */
const MAX_SAVANNA_LATITUDE = 30;

/** From January, in the northern hemisphere. */
const TEMPERATE_FOLIAGE: readonly FoliageState[] = ['bare', 'bare', 'spring', 'spring', 'spring', 'summer', 'summer', 'summer', 'summer', 'autumn', 'autumn', 'bare'];
const COLD_FOLIAGE: readonly FoliageState[] = ['bare', 'bare', 'bare', 'spring', 'spring', 'summer', 'summer', 'summer', 'autumn', 'autumn', 'bare', 'bare'];

const BEACH_PROBABILITIES: Partial<Record<Biome, number>> = {rainforest: 0.9, savanna: 0.9, desert: 0.8, subtropical: 0.7, mediterranean: 0.6};

export function getBeachProbability(biome: Biome, size: TownSize): number {
  return BEACH_PROBABILITIES[biome] ?? (size === 'city' ? 0 : 0.4);
}

function getWinterLatitude(lat: number): number {
  return lat < 0 ? -lat - SOUTHERN_LATITUDE_ALLOWANCE : lat;
}

export function getBiome({climate, lat}: PlaceFacts): Biome {
  const biome = Object.entries(BIOME_BY_CLIMATE_PREFIX).find(([prefix]) => climate.startsWith(prefix))?.[1] ?? 'temperate';
  if (Math.abs(lat) < TROPIC_LATITUDE && ['temperate', 'mediterranean', 'boreal', 'tundra'].includes(biome)) return 'highland';
  // A climate cell in the Alps averages the summits, while its towns lie in wooded valleys.
  if (biome === 'tundra' && Math.abs(lat) < MIN_TUNDRA_LATITUDE) return 'boreal';
  if (biome === 'savanna' && Math.abs(lat) > MAX_SAVANNA_LATITUDE) return 'mediterranean';
  return getWinterLatitude(lat) > (MAX_LATITUDES[biome] ?? Infinity) ? 'temperate' : biome;
}

export function getFoliageState({place, localTime, phrase}: Pick<Brief, 'place' | 'localTime' | 'phrase'>): FoliageState {
  if (Math.abs(place.lat) < TROPIC_LATITUDE) return 'summer';
  const monthIndex = (toWallClock(localTime).getUTCMonth() + (place.lat < 0 ? 6 : 0)) % 12;
  const foliage = (/^[DE]/.test(place.climate) ? COLD_FOLIAGE : TEMPERATE_FOLIAGE)[monthIndex];
  if (getWinterLatitude(place.lat) < MIN_DECIDUOUS_LATITUDE) return foliage === 'spring' ? 'spring' : 'summer';
  return foliage === 'spring' && phrase.warmth === 'freezing' ? 'bare' : foliage;
}

/** A town this many meters higher is as cold as one a degree nearer the pole. */
const METERS_PER_DEGREE = 150;
/** Peaks with snow all year rise above high valleys, and above any town far enough north or south. */
const ALPINE_LIMITS = {minLatitude: 46, minElevation: 400, minLowlandLatitude: 58};
const ALPINE_SNOW_LINES: Record<FoliageState, number> = {bare: 0.36, spring: 0.52, summer: 0.64, autumn: 0.58};
/** Of other mountains, from the coldest. A latitude here includes the allowance for the town's elevation. */
const SNOW_LINE_BANDS: readonly {minLatitude: number; snowLines: Partial<Record<FoliageState, number>>}[] = [
  {minLatitude: 40.5, snowLines: {bare: 0.45, spring: 0.66}},
  {minLatitude: 36.5, snowLines: {bare: 0.66}},
];

function getEffectiveLatitude({lat, elevation}: PlaceFacts): number {
  return Math.abs(lat) + elevation / METERS_PER_DEGREE;
}

export function isAlpine(place: PlaceFacts): boolean {
  const {minLatitude, minElevation, minLowlandLatitude} = ALPINE_LIMITS;
  return getEffectiveLatitude(place) >= (place.elevation >= minElevation ? minLatitude : minLowlandLatitude);
}

/** Returns the fraction of a town's mountains above which snow lies, or null if none does. */
export function getMountainSnowLine(brief: Pick<Brief, 'place' | 'localTime' | 'phrase'>): number | null {
  const snowLines = isAlpine(brief.place) ? ALPINE_SNOW_LINES : SNOW_LINE_BANDS.find(({minLatitude}) => getEffectiveLatitude(brief.place) >= minLatitude)?.snowLines;
  return snowLines?.[getFoliageState(brief)] ?? null;
}
