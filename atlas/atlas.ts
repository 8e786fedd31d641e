import type {SceneSubject} from '@veduta/domain/brief';
import type {Language} from '@veduta/domain/language';
import type {Coordinates, Place, PlaceDetails, PlaceResult} from '@veduta/domain/place';
import type {SceneChoices} from '@veduta/domain/sceneRotation';

/** A point. For a chosen city, `placeId` overrides reverse geocoding. */
export interface PlaceQuery extends Coordinates {
  placeId?: string;
  language: Language;
}

export interface SceneQuery extends PlaceQuery {
  /** Replaces a suburb with the listed city beside it. */
  useNearbyCity?: boolean;
  /** Replaces the neighborhood at the point. A name that the town lacks is ignored. */
  neighborhood?: string;
}

/** The world's towns, in memory. A lookup returns null for an unknown `placeId` or a point far from every town. */
export interface Atlas {
  /** Finds places by name, code or postcode as people type them, best match first. `userCountry` breaks ties between namesakes. */
  searchPlaces(text: string, language: Language, userCountry?: string): PlaceResult[];
  /** Lists well-known listed cities, those of `userCountry` first. */
  suggestPlaces(language: Language, userCountry?: string): PlaceResult[];
  getPlace(placeId: string, language: Language): Place | null;
  locatePlace(query: PlaceQuery): PlaceDetails | null;
  /** Has the first three landmarks of `getSceneChoices`. */
  getSceneSubject(query: SceneQuery): SceneSubject | null;
  getSceneChoices(query: SceneQuery): SceneChoices | null;
  /** Omits the ids of retired landmarks. */
  listLandmarkNames(landmarkIds: readonly string[], language: Language): string[];
  /** Lists the ids of all towns with at least `minPopulation` people, to sample for contact sheets and benchmarks. */
  listPlaceIds(minPopulation: number): string[];
}
