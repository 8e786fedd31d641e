import type {ScenePlaceParams} from '@veduta/app/creation/sceneChoices';
import type {JobSubmission} from '@veduta/app/scenes/jobs';
import {isJobHeld, type SavedScene, type SceneJob} from '@veduta/app/scenes/schemas';
import type {Place} from '@veduta/domain/place';
import type {SceneWeather} from '@veduta/domain/scene';
import type {Quality, Style, View} from '@veduta/domain/sceneOptions';
import type {ImageRequest} from '@veduta/domain/sceneRequest';
import {
  chooseLandmarkIds,
  chooseView,
  LANDMARK_COUNTS,
  listViews,
  MAX_LANDMARKS_PER_SCENE,
  ROTATION_HISTORY_LENGTH,
  type RotationHistory,
  type SceneChoices,
} from '@veduta/domain/sceneRotation';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

/** What the user chose. The rotation supplies whatever is absent or no longer available. */
export interface ImageOptions {
  style: Style;
  quality: Quality;
  view?: View;
  landmarkIds?: string[];
  neighborhood?: string;
}

/** What an image will show. The screen names these values, and the request sends them. */
export type ImagePlan = Required<Omit<ImageOptions, 'neighborhood'>>;

export interface ImageOrder {
  request: Omit<ImageRequest, 'id' | 'expectedCost' | 'language'>;
  summary: JobSubmission['summary'];
}

/** Lists the images of a place as the server's rotation sees them. Both lists are newest first. */
export function listRotationHistory(placeId: string, jobs: SceneJob[], scenes: SavedScene[]): RotationHistory {
  return [...jobs.filter(isJobHeld), ...scenes].filter(({kind, place}) => kind === 'image' && place.id === placeId).slice(0, ROTATION_HISTORY_LENGTH);
}

export function planImage(options: ImageOptions, choices: SceneChoices, phrase: WeatherPhrase, history: RotationHistory): ImagePlan {
  const {style, quality} = options;
  const views = listViews({style, quality, hasWater: choices.hasWater});
  const view = views.find(candidate => candidate === options.view) ?? chooseView(views, phrase, history);

  const rankedIds = choices.landmarks.map(landmark => landmark.id);
  const pickedIds = (options.landmarkIds ?? []).filter(id => rankedIds.includes(id)).slice(0, LANDMARK_COUNTS[view]);
  return {style, quality, view, landmarkIds: pickedIds.length > 0 ? pickedIds : chooseLandmarkIds(rankedIds, view, history)};
}

export function buildImageOrder(place: Place, placeParams: ScenePlaceParams, plan: ImagePlan, weather: SceneWeather): ImageOrder {
  return {request: {kind: 'image', ...placeParams, ...plan, weather}, summary: {...plan, place, weather}};
}

/** Returns the picks after a tap on `tappedId`. A pick beyond the limit replaces the oldest, and the last pick cannot be removed. */
export function toggleLandmark({view, landmarkIds}: ImagePlan, tappedId: string, rankedIds: string[]): string[] {
  if (LANDMARK_COUNTS[view] === 1) {
    // The others fill a wider view, should the user change to one.
    return [...new Set([tappedId, ...rankedIds])].slice(0, MAX_LANDMARKS_PER_SCENE);
  }
  if (!landmarkIds.includes(tappedId)) {
    return [...landmarkIds, tappedId].slice(-MAX_LANDMARKS_PER_SCENE);
  }
  return landmarkIds.length > 1 ? landmarkIds.filter(id => id !== tappedId) : landmarkIds;
}
