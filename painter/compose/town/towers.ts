import type {HouseKitId} from '@veduta/atlas/listedCity';
import type {PlaceFacts} from '@veduta/domain/brief';
import {findByCountry, includesCode} from '@veduta/painter/compose/town/countries';
import {chooseHouseKit, findCountryKit} from '@veduta/painter/compose/town/houseKits';
import {interpolateTable, listPoints, type TowerStyle} from '@veduta/painter/models/kit';

/** Where a city of 200,000 already has a skyline. */
const HIGH_RISE_COUNTRIES = 'US CA AU BR AR CL UY CO CN HK MO TW KR JP SG MY AE QA KW BH IL PA';
const LOW_RISE_KITS: readonly HouseKitId[] = ['sahelian', 'medina', 'himalayan'];
export const MIN_SKYLINE_POPULATIONS = {highRiseCountry: 200_000, elsewhere: 1_000_000};

/** `[population, storeys of the tallest tower]` in a country that builds high. */
const STOREYS_BY_POPULATION = listPoints([200_000, 8], [1_000_000, 13], [5_000_000, 18]);
const LOW_RISE_FRACTION = 0.72;
/** A listed city has towers only if it is known for them. */
const LISTED_CITY_STOREYS = listPoints([200_000, 11], [1_000_000, 18]);

const COUNTRIES_BY_TOWER_STYLE: Partial<Record<TowerStyle, string>> = {american: 'US CA', estate: 'SG', tropical: 'TR IL LB'};
const TOWER_STYLES_BY_KIT: Partial<Record<HouseKitId, TowerStyle>> = {
  korean: 'estate',
  japanese: 'estate',
  chinese: 'chinese',
  easternEuropean: 'panel',
  ottoman: 'panel',
  arabian: 'desert',
  persian: 'desert',
  medina: 'desert',
  latinColonial: 'tropical',
  caribbean: 'tropical',
  african: 'tropical',
  southAsian: 'tropical',
  southIndian: 'tropical',
  southeastAsian: 'tropical',
  vietnamese: 'tropical',
};

export function hasSkyline(place: PlaceFacts): boolean {
  if (LOW_RISE_KITS.includes(chooseHouseKit(place))) return false;
  return place.population >= MIN_SKYLINE_POPULATIONS[includesCode(HIGH_RISE_COUNTRIES, place.country) ? 'highRiseCountry' : 'elsewhere'];
}

export function findTowerStyle({country}: PlaceFacts): TowerStyle | undefined {
  const kit = findCountryKit(country);
  return findByCountry(COUNTRIES_BY_TOWER_STYLE, country) ?? (kit && TOWER_STYLES_BY_KIT[kit]);
}

export function getMaxTowerStoreys({population, country}: PlaceFacts, isListed: boolean): number {
  if (isListed) return Math.round(interpolateTable(LISTED_CITY_STOREYS, population));
  return Math.round(interpolateTable(STOREYS_BY_POPULATION, population) * (includesCode(HIGH_RISE_COUNTRIES, country) ? 1 : LOW_RISE_FRACTION));
}
