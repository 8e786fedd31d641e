import type {GalleryScene} from '@veduta/app/scenes/rules/gallery';
import {getMonthStart} from '@veduta/app/utils/calendar';
import {splitIntoChunks} from '@veduta/app/utils/splitIntoChunks';
import type {LocalDate} from '@veduta/domain/time';

export const COLUMN_COUNT = 3;

export interface GalleryRow<Item> {
  /** A `heading` has all scenes of its month. A `featured` row shows its first scene large, beside up to two others. */
  type: 'heading' | 'featured' | 'tiles';
  key: string;
  scenes: Item[];
}

/** Scenes of two time zones can alternate between two months, so consecutive runs would repeat a month. */
function groupByMonth<Item extends GalleryScene>(scenes: Item[]): [LocalDate, Item[]][] {
  const scenesByMonth = new Map<LocalDate, Item[]>();
  for (const scene of scenes) {
    const month = getMonthStart(scene.createdAt);
    const monthScenes = scenesByMonth.get(month) ?? [];
    monthScenes.push(scene);
    scenesByMonth.set(month, monthScenes);
  }
  return [...scenesByMonth].sort(([firstMonth], [secondMonth]) => (firstMonth < secondMonth ? 1 : -1));
}

/** Lists the rows of the Gallery's grid, newest month first. */
export function listGalleryRows<Item extends GalleryScene>(scenes: Item[], {hasFeaturedRows}: {hasFeaturedRows: boolean}): GalleryRow<Item>[] {
  return groupByMonth(scenes).flatMap(([month, monthScenes]): GalleryRow<Item>[] => {
    const tileRows = splitIntoChunks(monthScenes, COLUMN_COUNT).map((rowScenes, index): GalleryRow<Item> => ({
      type: hasFeaturedRows && index === 0 ? 'featured' : 'tiles',
      key: `${month}/${index}`,
      scenes: rowScenes,
    }));
    return [{type: 'heading', key: month, scenes: monthScenes}, ...tileRows];
  });
}
