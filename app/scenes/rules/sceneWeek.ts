import {daysInWeek, millisecondsInWeek} from 'date-fns/constants';

import type {SavedScene} from '@veduta/app/scenes/schemas';

/** Fewer scenes would leave most of the row empty. */
const MIN_SCENE_COUNT = 3;

/** Lists the latest images of a place from the past week, or none if they are too few to show. `scenes` is newest first. */
export function listWeekScenes(scenes: SavedScene[], placeId: string, now: Date): SavedScene[] {
  const weekScenes = scenes.filter(({kind, place, createdAt}) => kind === 'image' && place.id === placeId && now.getTime() - Date.parse(createdAt) < millisecondsInWeek);
  return weekScenes.length < MIN_SCENE_COUNT ? [] : weekScenes.slice(0, daysInWeek);
}
