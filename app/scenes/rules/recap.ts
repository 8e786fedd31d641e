import {z} from 'zod';

import {type GalleryScene, listOnThisDay} from '@veduta/app/scenes/rules/gallery';
import {addToDate, type DateRange, getMonthStart, getYearStart, isInRange} from '@veduta/app/utils/calendar';
import {type Scene, summarizeRecap} from '@veduta/domain/scene';
import {MAX_RECAP_FRAMES, MIN_RECAP_FRAMES} from '@veduta/domain/sceneRequest';
import {getLocalDate, type LocalDate} from '@veduta/domain/time';

export const RECAP_PRESETS = ['lastSevenDays', 'thisMonth', 'thisYear', 'onThisDay'] as const;
export type RecapPreset = (typeof RECAP_PRESETS)[number];

/** `preset` is null for a range picked in the calendar. Both dates are included. `sceneIds` narrows it to the scenes selected in the Gallery. */
const recapSelectionSchema = z.object({preset: z.enum(RECAP_PRESETS).nullable(), from: z.string(), to: z.string(), sceneIds: z.array(z.string()).optional()});
export type RecapSelection = z.infer<typeof recapSelectionSchema>;

/** What the user chose on the Recap screen. */
export const recapFormSchema = z.object({placeId: z.string().optional(), selection: recapSelectionSchema});
export type RecapForm = z.infer<typeof recapFormSchema>;

/** Returns the range that covers `today` and every scene. A scene of a city further east can be dated tomorrow. */
export function getSelectableRange(scenes: GalleryScene[], today: LocalDate): DateRange {
  const dates = scenes.map(scene => getLocalDate(scene.createdAt));
  return {from: dates.reduce((earliest, date) => (date < earliest ? date : earliest), today), to: dates.reduce((latest, date) => (date > latest ? date : latest), today)};
}

export function getPresetSelection(preset: RecapPreset, scenes: GalleryScene[], today: LocalDate): RecapSelection {
  const {to} = getSelectableRange(scenes, today);
  switch (preset) {
    case 'lastSevenDays':
      return {preset, from: addToDate(today, {days: -6}), to};
    case 'thisMonth':
      return {preset, from: getMonthStart(today), to};
    case 'thisYear':
      return {preset, from: getYearStart(today), to};
    case 'onThisDay':
      return {preset, ...getSelectableRange(listOnThisDay(scenes, today), today)};
  }
}

export function getManualSelection(scenes: GalleryScene[]): RecapSelection {
  const {from, to} = summarizeRecap(scenes);
  return {preset: null, from, to, sceneIds: scenes.map(scene => scene.id)};
}

/** Lists the images in `selection`, oldest first. */
export function listRecapScenes<Item extends GalleryScene>(scenes: Item[], selection: RecapSelection): Item[] {
  const candidates = selection.preset === 'onThisDay' ? listOnThisDay(scenes, selection.to) : scenes;
  const isSelected = (scene: Item) => selection.sceneIds?.includes(scene.id) ?? true;
  return candidates.filter(scene => scene.kind === 'image' && isSelected(scene) && isInRange(getLocalDate(scene.createdAt), selection)).reverse();
}

/** Returns the first preset with enough scenes for a recap, or else the range of all scenes. */
export function getDefaultSelection(scenes: GalleryScene[], today: LocalDate): RecapSelection {
  const presetSelections = RECAP_PRESETS.map(preset => getPresetSelection(preset, scenes, today));
  return presetSelections.find(selection => listRecapScenes(scenes, selection).length >= MIN_RECAP_FRAMES) ?? {preset: null, ...getSelectableRange(scenes, today)};
}

/** Reduces `scenes` to the most that a recap takes, spread evenly and keeping the first and the last. */
export function limitRecapScenes<Item>(scenes: Item[]): Item[] {
  const step = (scenes.length - 1) / (MAX_RECAP_FRAMES - 1);
  const selectedIndexes = new Set(Array.from({length: MAX_RECAP_FRAMES}, (_, frameIndex) => Math.round(frameIndex * step)));
  return scenes.filter((_scene, index) => selectedIndexes.has(index));
}

type RecapContent = Pick<Scene, 'recap' | 'frameCount'>;

/** True if both are recaps of the same scenes, with the same title. */
export function isSameRecap(first: RecapContent, second: RecapContent): boolean {
  const getKey = ({recap, frameCount}: RecapContent) => recap && [recap.title, recap.checksum, frameCount].join('\n');
  return first.recap !== null && getKey(first) === getKey(second);
}
