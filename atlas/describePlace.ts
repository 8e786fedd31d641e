import {type Entry, type Gazetteer, isDistrict} from '@veduta/atlas/gazetteer/gazetteer';
import {findListedCityByPlaceId} from '@veduta/atlas/listedCities';
import type {LocalizedName} from '@veduta/atlas/listedCity';
import type {LocatedEntry} from '@veduta/atlas/locate/locatePoint';
import {type Language, LANGUAGES} from '@veduta/domain/language';
import type {Place} from '@veduta/domain/place';

const COUNTRY_NAMES = Object.fromEntries(LANGUAGES.map(language => [language, new Intl.DisplayNames(language, {type: 'region'})]));
const SHORT_COUNTRY_NAMES = Object.fromEntries(LANGUAGES.map(language => [language, new Intl.DisplayNames(language, {type: 'region', style: 'short'})]));
/** Their long names are formal, such as "Hong Kong SAR China". */
const SHORT_NAMED_COUNTRIES = new Set(['HK', 'MO']);

export function getCountryName(country: string, language: Language): string {
  const names = SHORT_NAMED_COUNTRIES.has(country) ? SHORT_COUNTRY_NAMES : COUNTRY_NAMES;
  return names[language].of(country) ?? country;
}

export function translateName(name: LocalizedName, language: Language): string {
  return name[language] ?? name.en;
}

export function getPlaceName(entry: Entry, language: Language): string {
  return translateName(findListedCityByPlaceId(entry.id)?.name ?? entry.name, language);
}

/** Returns what tells an entry from its namesakes: a district's city, or a town's region, with the county where that is ambiguous. */
function getRegionLabel(gazetteer: Gazetteer, entry: Entry, language: Language): string | null {
  if (isDistrict(entry)) {
    return getPlaceName(gazetteer.getCity(entry), language);
  }
  if (!entry.region.name) {
    return null;
  }
  const regionName = translateName(entry.region.name, language);
  return entry.hasLargerNamesake && entry.county !== '' ? `${entry.county}, ${regionName}` : regionName;
}

export function describePlace(gazetteer: Gazetteer, entry: LocatedEntry, language: Language): Place {
  const {id, kind, isNear, lat, lon, timezone} = entry;
  const {country} = entry.region;
  const countryName = getCountryName(country, language);
  const regionLabel = getRegionLabel(gazetteer, entry, language);
  const name = getPlaceName(entry, language);
  const isRegionRedundant = regionLabel === countryName || (kind !== undefined && regionLabel === name);
  return {id, name, region: isRegionRedundant ? null : regionLabel, country, countryName, lat, lon, timezone, ...(kind && {kind}), ...(isNear && {isNear})};
}
