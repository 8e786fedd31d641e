import type {Gazetteer} from '@veduta/atlas/gazetteer/gazetteer';
import {LISTED_CITIES} from '@veduta/atlas/listedCities';
import type {ListedCity} from '@veduta/atlas/listedCity';
import {type CatalogEntry, listCatalogEntries} from '@veduta/painter/models/catalog/catalog';
import {hashSeed} from '@veduta/painter/models/kit';

const COUNTRY_NAMES = new Intl.DisplayNames('en', {type: 'region'});

function getCountry({placeId}: ListedCity, gazetteer: Gazetteer): string | undefined {
  return gazetteer.findEntry(placeId)?.region.country;
}

function isUnderPath({name}: CatalogEntry, path: string): boolean {
  return `${name}/`.startsWith(`${path}/`);
}

/** `name` is a path in the catalog, the id of a region or a country code. */
export function selectModels(name: string, gazetteer: Gazetteer): CatalogEntry[] {
  const cities = LISTED_CITIES.filter(city => city.regionId === name || getCountry(city, gazetteer) === name);
  const paths = [name, ...cities.map(city => city.id)];
  return listCatalogEntries().filter(entry => paths.some(path => isUnderPath(entry, path)));
}

/** Shuffles `entries` for a naming test, and labels each with only a number and its country. */
export function anonymizeModels(entries: readonly CatalogEntry[], gazetteer: Gazetteer): (CatalogEntry & {label: string})[] {
  const shuffled = entries.toSorted((first, second) => hashSeed(first.name) - hashSeed(second.name));
  return shuffled.map((entry, index) => {
    const city = LISTED_CITIES.find(({id}) => isUnderPath(entry, id));
    const country = city && getCountry(city, gazetteer);
    return {...entry, label: country ? `${index + 1} ${COUNTRY_NAMES.of(country)}` : `${index + 1}`};
  });
}
