import type {SceneSubject} from '@veduta/domain/brief';
import type {Language} from '@veduta/domain/language';
import type {Coordinates, Place, PlaceDetails} from '@veduta/domain/place';

/** A point, and for a chosen city its id, so that the city stays itself whatever lies nearest. */
export interface PlaceQuery extends Coordinates {
  placeId?: string;
  language: Language;
}

/** The world's towns, in memory. A lookup returns null for an unknown `placeId` or a point far from every town. */
export interface Atlas {
  /** Finds towns by name as people type it, best match first. */
  searchPlaces(text: string, language: Language): Place[];
  getPlace(placeId: string, language: Language): Place | null;
  locatePlace(query: PlaceQuery): PlaceDetails | null;
  /** With `useNearbyCity`, a suburb's subject is the listed city beside it. */
  getSceneSubject(query: PlaceQuery & {useNearbyCity?: boolean}): SceneSubject | null;
  /** Lists the ids of all towns with at least `minPopulation` people, to sample for contact sheets and benchmarks. */
  listPlaceIds(minPopulation: number): string[];
}
