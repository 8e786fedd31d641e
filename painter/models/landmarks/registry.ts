import type {Landmark} from '@veduta/painter/models/kit';
import * as REGIONS from '@veduta/painter/models/landmarks';

/** A region exports each city under its id, and a city exports each landmark under its name. */
const LANDMARKS_BY_CITY = Object.values(REGIONS).flatMap(region => Object.entries<Record<string, Landmark>>(region));

const LANDMARKS_BY_ID: ReadonlyMap<string, Landmark> = new Map(
  LANDMARKS_BY_CITY.flatMap(([cityId, landmarks]) => Object.entries(landmarks).map(([name, landmark]) => [`${cityId}/${name}`, landmark] as const)),
);

/** Lists ids such as `paris/eiffelTower`. Stored layouts refer to them, so a released id is never removed. */
export function listLandmarkIds(): string[] {
  return [...LANDMARKS_BY_ID.keys()];
}

export function getLandmark(id: string): Landmark {
  const landmark = LANDMARKS_BY_ID.get(id);
  if (!landmark) throw new Error(`No landmark model has the id "${id}".`);
  return landmark;
}
