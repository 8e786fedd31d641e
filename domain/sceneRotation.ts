import {z} from 'zod';

import {landmarkIdSchema, placeIdSchema} from '@veduta/domain/place';
import {type Quality, type Style, type View, VIEWS} from '@veduta/domain/sceneOptions';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

export const MAX_LANDMARKS_PER_SCENE = 3;

/** How many landmarks each view has room for. */
export const LANDMARK_COUNTS: Record<View, number> = {
  town: MAX_LANDMARKS_PER_SCENE,
  street: 1,
  skyline: MAX_LANDMARKS_PER_SCENE,
  closeUp: 1,
  globe: 1,
  aerial: MAX_LANDMARKS_PER_SCENE,
};

/** Earlier images than this many do not affect the rotation. */
export const ROTATION_HISTORY_LENGTH = 60;

/** How much sooner a view returns in weather that suits it. */
const SUITED_WEATHER_WEIGHT = 1.6;

/** The response of `GET /places/scene-choices`: what an image of a place can show. */
export const sceneChoicesSchema = z.object({
  /** The town that is painted: the place itself, a district's city or a suburb's nearby city. */
  placeId: placeIdSchema,
  hasWater: z.boolean(),
  /** All of the town's landmarks. The nearest to the neighborhood and the best known alternate. */
  landmarks: z.array(z.object({id: landmarkIdSchema, name: z.string()})),
  neighborhood: z.string().nullable(),
  /** The values that a request's `neighborhood` may have. */
  neighborhoods: z.array(z.string()),
});
export type SceneChoices = z.infer<typeof sceneChoicesSchema>;

/** A wallet's images of one place that have not failed, newest first. */
export type RotationHistory = readonly {view: View; quality: Quality; landmarkIds: readonly string[]}[];

export function listViews({style, quality, hasWater}: {style: Style; quality: Quality; hasWater: boolean}): View[] {
  const isAvailable: Record<View, boolean> = {town: true, street: true, skyline: hasWater, closeUp: true, globe: style === 'miniature', aerial: quality === 'pro'};
  return VIEWS.filter(view => isAvailable[view]);
}

function listSuitedViews({precipitation, sky, time, hasLyingSnow}: WeatherPhrase): View[] {
  if (precipitation === 'snow' || hasLyingSnow) {
    return ['globe', 'street'];
  }
  if (precipitation !== 'none' || sky === 'fog') {
    return ['street'];
  }
  return time === 'day' ? ['closeUp'] : ['skyline'];
}

/** Counts the images since the newest one that matches. Without a match, it exceeds that of any match. */
function getAge(history: RotationHistory, isMatch: (image: RotationHistory[number]) => boolean): number {
  const index = history.findIndex(isMatch);
  return index === -1 ? Math.max(history.length, VIEWS.length) : index;
}

/** Items with equal scores keep their order. */
function sortByDescendingScore<Item>(items: readonly Item[], getScore: (item: Item) => number): Item[] {
  return [...items].sort((first, second) => getScore(second) - getScore(first));
}

/** Chooses the view of an image whose request names none. `views` is the result of `listViews`. */
export function chooseView(views: readonly View[], phrase: WeatherPhrase, history: RotationHistory): View {
  const previousProView = history.find(image => image.quality === 'pro')?.view;
  if (views.includes('aerial') && previousProView !== 'aerial') {
    return 'aerial';
  }
  if (history.length === 0) {
    return 'town';
  }
  const suitedViews = listSuitedViews(phrase);
  const candidates = views.filter(view => view !== 'aerial');
  const [nextView = 'town'] = sortByDescendingScore(candidates, view => getAge(history, image => image.view === view) * (suitedViews.includes(view) ? SUITED_WEATHER_WEIGHT : 1));
  return nextView;
}

/** Chooses the landmarks of an image whose request names none, the leading one first. `rankedIds` has the order of `SceneChoices.landmarks`. */
export function chooseLandmarkIds(rankedIds: readonly string[], view: View, history: RotationHistory): string[] {
  const viewHistory = history.filter(image => image.view === view);
  const getLeadAge = (id: string, images: RotationHistory) => getAge(images, image => image.landmarkIds[0] === id);
  if (LANDMARK_COUNTS[view] === 1) {
    const singleLandmarkHistory = history.filter(image => image.landmarkIds.length === 1);
    const byOverallAge = sortByDescendingScore(rankedIds, id => getLeadAge(id, singleLandmarkHistory));
    return sortByDescendingScore(byOverallAge, id => getLeadAge(id, viewHistory)).slice(0, 1);
  }
  // The first two identify the place, so they always show. They alternate as the lead, and the others share the last slot.
  const leadingIds = sortByDescendingScore(rankedIds.slice(0, 2), id => getLeadAge(id, viewHistory));
  const otherIds = sortByDescendingScore(rankedIds.slice(2), id => getAge(history, image => image.landmarkIds.includes(id)));
  return [...leadingIds, ...otherIds].slice(0, LANDMARK_COUNTS[view]);
}
