import * as REGIONS from '@veduta/atlas/cities';
import type {CityDefinition, ListedCity, TerrainFeature} from '@veduta/atlas/listedCity';
import type {Terrain} from '@veduta/domain/brief';

function createTerrain(features: TerrainFeature[]): Terrain {
  const relief = features.find(feature => feature === 'hills' || feature === 'mountains') ?? 'flat';
  return {coast: features.includes('coast'), river: features.includes('river'), lake: features.includes('lake'), relief};
}

function createListedCity(regionId: string, id: string, {terrain, landmarks, neighborhoods = [], ...facts}: CityDefinition): ListedCity {
  const listedLandmarks = Object.entries(landmarks).map(([modelName, landmark]) => ({id: `${id}/${modelName}`, ...landmark}));
  return {...facts, id, regionId, terrain: createTerrain(terrain), landmarks: listedLandmarks, neighborhoods};
}

/** Every city with modelled landmarks. The painter's page bundles this module, so it must not import Node APIs. */
export const LISTED_CITIES: readonly ListedCity[] = Object.entries(REGIONS).flatMap(([regionId, cities]) =>
  Object.entries<CityDefinition>(cities).map(([id, definition]) => createListedCity(regionId, id, definition)),
);

const CITIES_BY_ID: ReadonlyMap<string, ListedCity> = new Map(LISTED_CITIES.map(city => [city.id, city]));
const CITIES_BY_PLACE_ID: ReadonlyMap<string, ListedCity> = new Map(LISTED_CITIES.map(city => [city.placeId, city]));

/** Throws for an unknown id: stored briefs refer to these ids, so a released city is never removed. */
export function getListedCity(id: string): ListedCity {
  const city = CITIES_BY_ID.get(id);
  if (!city) {
    throw new Error(`Unknown listed city id "${id}"`);
  }
  return city;
}

export function findListedCityByPlaceId(placeId: string): ListedCity | undefined {
  return CITIES_BY_PLACE_ID.get(placeId);
}
