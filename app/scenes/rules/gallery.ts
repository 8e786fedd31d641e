import {isLeapYear} from 'date-fns/isLeapYear';
import {parseISO} from 'date-fns/parseISO';

import {getYear} from '@veduta/app/utils/calendar';
import type {Place} from '@veduta/domain/place';
import type {Scene} from '@veduta/domain/scene';
import type {Style} from '@veduta/domain/sceneOptions';
import {getLocalDate, type LocalDate} from '@veduta/domain/time';

/** The fields that the Gallery's rules read. Every list of scenes here is newest first. */
export type GalleryScene = Pick<Scene, 'id' | 'kind' | 'place' | 'createdAt'>;

/** Compares instants, because the text of times with different UTC offsets does not sort. */
export function sortNewestFirst<Item extends GalleryScene>(scenes: Item[]): Item[] {
  return scenes
    .map(scene => ({scene, timeMs: Date.parse(scene.createdAt)}))
    .sort((first, second) => second.timeMs - first.timeMs)
    .map(({scene}) => scene);
}

/** An absent field matches every scene. */
export interface GalleryFilter {
  placeId?: string;
  style?: Style;
  isFavorite?: true;
}

export function isFilterActive({placeId, style, isFavorite}: GalleryFilter): boolean {
  return Boolean(placeId ?? style ?? isFavorite);
}

/** A recap belongs to every place that it shows, and to no style. */
export function matchesFilter(item: Pick<Scene, 'kind' | 'place' | 'recap' | 'style'> & {isFavorite?: boolean}, {placeId, style, isFavorite}: GalleryFilter): boolean {
  const matchesPlace = !placeId || item.place.id === placeId || item.recap?.placeIds.includes(placeId);
  const matchesStyle = !style || (item.style === style && item.kind !== 'recap');
  const matchesFavorite = !isFavorite || item.isFavorite;
  return Boolean(matchesPlace && matchesStyle && matchesFavorite);
}

/** A city's latest scene is its newest image. */
export function findLatestScene<Item extends GalleryScene>(scenes: Item[], placeId: string): Item | null {
  return scenes.find(scene => scene.kind === 'image' && scene.place.id === placeId) ?? null;
}

function listFirstPerPlace<Item extends Pick<Scene, 'place'>>(items: Item[]): Item[] {
  const itemByPlaceId = new Map<string, Item>();
  for (const item of items) {
    if (!itemByPlaceId.has(item.place.id)) {
      itemByPlaceId.set(item.place.id, item);
    }
  }
  return [...itemByPlaceId.values()];
}

export function listLatestScenes<Item extends GalleryScene>(scenes: Item[]): Item[] {
  return listFirstPerPlace(scenes.filter(scene => scene.kind === 'image'));
}

/** Lists each place once, the most recently drawn first. */
export function listScenePlaces(scenes: Pick<Scene, 'place'>[]): Place[] {
  return listFirstPerPlace(scenes).map(scene => scene.place);
}

const getMonthDay = (date: LocalDate) => date.slice('YYYY-'.length);

export function getYearsAgo(scene: GalleryScene, today: LocalDate): number {
  return getYear(today) - getYear(scene.createdAt);
}

/** Lists the images made on today's date in earlier years. In a common year, 28 February also shows the 29th. */
export function listOnThisDay<Item extends GalleryScene>(scenes: Item[], today: LocalDate): Item[] {
  const includesLeapDay = getMonthDay(today) === '02-28' && !isLeapYear(parseISO(today));
  const monthDays = includesLeapDay ? ['02-28', '02-29'] : [getMonthDay(today)];
  return scenes.filter(scene => scene.kind === 'image' && monthDays.includes(getMonthDay(getLocalDate(scene.createdAt))) && getYearsAgo(scene, today) > 0);
}
