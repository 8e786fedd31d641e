import {formatPositionId} from '@veduta/atlas/gazetteer/positionId';
import type {Coordinates} from '@veduta/domain/place';

/** A populated place as the source packages describe it. */
export interface SourcePlace extends Coordinates {
  id: string;
  name: string;
  alternateNames: string[];
  /** The GeoNames feature code, such as `PPLC` for a capital or `PPLX` for a section of a city. Empty when unknown. */
  featureCode: string;
  country: string;
  /** The GeoNames codes of up to four nested divisions, largest first. An unknown code is empty or absent. */
  adminCodes: string[];
  /** 0 when unknown. */
  population: number;
  /** The population of the urban area. 0 when unknown. */
  urbanPopulation: number;
  elevation: number;
  timezone: string;
}

/** Creates a place that is known only by name and position. It takes its elevation and time zone from `neighbor`. */
export function createNamedPoint({name, lat, lon, country, adminCodes}: Pick<SourcePlace, 'name' | 'lat' | 'lon' | 'country' | 'adminCodes'>, neighbor: SourcePlace): SourcePlace {
  const {elevation, timezone} = neighbor;
  return {id: formatPositionId({lat, lon}), name, alternateNames: [], lat, lon, featureCode: '', country, adminCodes, population: 0, urbanPopulation: 0, elevation, timezone};
}

export function isCitySection(place: SourcePlace): boolean {
  return place.featureCode === 'PPLX';
}

/** In a built-up area, the sources have a population for nearly every independent town. */
export function isLikelyDistrict(place: SourcePlace): boolean {
  return isCitySection(place) || place.population === 0;
}

/** Returns the full code of the place's division at `level`, such as `US.NY.061` at level 2. */
export function getDivisionCode(place: Pick<SourcePlace, 'country' | 'adminCodes'>, level: number): string {
  return [place.country, ...place.adminCodes.slice(0, level)].join('.');
}

/** The lookup throws for an unknown id, so that a stale row in a data table fails the build. */
export function createPlaceLookup(places: SourcePlace[]): (id: string) => SourcePlace {
  const placesById = new Map(places.map(place => [place.id, place]));
  return id => {
    const place = placesById.get(id);
    if (!place) {
      throw new Error(`No source place has the id "${id}"`);
    }
    return place;
  };
}
