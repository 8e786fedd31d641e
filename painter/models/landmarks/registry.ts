import type {Landmark} from '@veduta/painter/models/kit';
import * as africa from '@veduta/painter/models/landmarks/regions/africa';
import * as asia from '@veduta/painter/models/landmarks/regions/asia';
import * as europe from '@veduta/painter/models/landmarks/regions/europe';
import * as northAmerica from '@veduta/painter/models/landmarks/regions/northAmerica';
import * as oceania from '@veduta/painter/models/landmarks/regions/oceania';
import * as southAmerica from '@veduta/painter/models/landmarks/regions/southAmerica';

/** A region exports each city under its id, and a city exports each landmark under its name. */
const LANDMARKS_BY_CITY: Record<string, Record<string, Landmark>> = {...africa, ...asia, ...europe, ...northAmerica, ...oceania, ...southAmerica};

const LANDMARKS_BY_ID: ReadonlyMap<string, Landmark> = new Map(
  Object.entries(LANDMARKS_BY_CITY).flatMap(([cityId, landmarks]) => Object.entries(landmarks).map(([name, landmark]) => [`${cityId}/${name}`, landmark] as const)),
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
