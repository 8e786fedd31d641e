import {z} from 'zod';

import type {Quality, SceneKind, Style} from '@veduta/domain/sceneOptions';

export interface Size {
  width: number;
  height: number;
}

const fractionSchema = z.number().min(0).max(1);

/** A region of a 9:16 scene, in fractions of the scene's width and height. */
const regionSchema = z.object({left: fractionSchema, top: fractionSchema, width: fractionSchema, height: fractionSchema});
export type Region = z.infer<typeof regionSchema>;

export const IMAGE_SIZES: Record<Quality, Size> = {standard: {width: 1440, height: 2560}, pro: {width: 2160, height: 3840}};
export const VIDEO_SIZE: Size = {width: 1080, height: 1920};
export const SCENE_ASPECT_RATIO = 9 / 16;

export const THUMBNAIL_REGION: Region = {left: 0, top: 1010 / 2880, width: 1, height: SCENE_ASPECT_RATIO};
export const SMALL_WIDGET_REGION: Region = {left: 0, top: 650 / 2880, width: 1, height: SCENE_ASPECT_RATIO};

/** The height of a full-width band in the medium widget's shape, 358 × 170. */
export const WIDE_CROP_HEIGHT = (SCENE_ASPECT_RATIO * 170) / 358;

/** Landmarks stay inside this region, so that the wallpaper and thumbnail crops keep them whole. */
export const LANDMARK_SAFE_REGION: Region = {left: 190 / 1620, top: 1040 / 2880, width: 1240 / 1620, height: 1360 / 2880};

/** The parts of one scene that each placement shows or keeps clear. */
export const sceneCropsSchema = z.object({
  /** This and the small widget's crop are squares of the scene's full width. */
  thumbnail: regionSchema,
  smallWidget: regionSchema,
  /** A square that stands beside the widget's text, or a band of `WIDE_CROP_HEIGHT` that fills the widget. */
  mediumWidget: regionSchema,
  /** The full-height column that the narrowest phone shows. A wallpaper of any shape is centered on it, as far as the scene allows. */
  wallpaper: regionSchema,
  /** A Story card shows the whole scene, with its badge centered in this region. */
  storyBadge: regionSchema,
  /** The lettering of the town's name, which nothing may cover. Null where a scene has none. */
  name: regionSchema.nullable(),
});
export type SceneCrops = z.infer<typeof sceneCropsSchema>;

const STORY_BADGE_SIZE = {left: 0.14, width: 0.72, height: 0.05};
const FOOTER_BADGE_REGION: Region = {...STORY_BADGE_SIZE, top: 0.915};
const ABOVE_CAPTION_BADGE_REGION: Region = {...STORY_BADGE_SIZE, top: 0.04};

/** Returns the badge's region at the foot of a Story card, or above the card's caption where it would cover `name`. */
export function getStoryBadgeRegion(name: Region | null): Region {
  const {top, height} = FOOTER_BADGE_REGION;
  const coversName = name !== null && name.top < top + height && name.top + name.height > top;
  return coversName ? ABOVE_CAPTION_BADGE_REGION : FOOTER_BADGE_REGION;
}

/** For a scene whose subject lies in LANDMARK_SAFE_REGION and that letters no name, such as a recap. */
export const DEFAULT_CROPS: SceneCrops = {
  thumbnail: THUMBNAIL_REGION,
  smallWidget: SMALL_WIDGET_REGION,
  mediumWidget: THUMBNAIL_REGION,
  wallpaper: {...LANDMARK_SAFE_REGION, top: 0, height: 1},
  storyBadge: FOOTER_BADGE_REGION,
  name: null,
};

/** Where each style letters the name in the `town` view. */
export const TOWN_NAME_REGIONS: Record<Style, Region> = {
  miniature: {left: 0.02, top: 0.72, width: 0.56, height: 0.18},
  illustration: {left: 0.12, top: 0.855, width: 0.76, height: 0.085},
  watercolor: {left: 0.22, top: 0.863, width: 0.56, height: 0.05},
  pixel: {left: 0.16, top: 0.948, width: 0.68, height: 0.04},
  papercut: {left: 0.15, top: 0.945, width: 0.7, height: 0.043},
};

/** A taller region only bounds a name that lies somewhere along a plinth. Avoiding it would lose the subject. */
const MAX_AVOIDED_NAME_HEIGHT = 0.1;

/** Returns how much of `name` the bottom edge of `crop` leaves in the crop, as a fraction of the scene's height. It is 0 unless that edge cuts the name. */
export function getCutNameHeight(crop: Region, name: Region | null): number {
  if (name === null || name.height > MAX_AVOIDED_NAME_HEIGHT) return 0;
  const bottom = crop.top + crop.height;
  return bottom > name.top && bottom < name.top + name.height ? bottom - name.top : 0;
}

/** Raises a crop whose bottom edge cuts `name` until it ends above it. */
export function raiseAboveCutName(crop: Region, name: Region | null): Region {
  return {...crop, top: Math.max(0, crop.top - getCutNameHeight(crop, name))};
}

/** Returns the crops of the `town` view. */
export function getTownCrops(style: Style): SceneCrops {
  const name = TOWN_NAME_REGIONS[style];
  const thumbnail = raiseAboveCutName(THUMBNAIL_REGION, name);
  return {...DEFAULT_CROPS, thumbnail, mediumWidget: thumbnail, storyBadge: getStoryBadgeRegion(name), name};
}

/** Scenes of release 1.0 store no crops, and all their thumbnails were cut at `THUMBNAIL_REGION`. */
export function getRelease1Crops({kind, style}: {kind: SceneKind; style: Style}): SceneCrops {
  return kind === 'recap' ? DEFAULT_CROPS : {...getTownCrops(style), thumbnail: THUMBNAIL_REGION};
}

/** The text colour and scrim opacity that keep text readable over one part of a scene. */
export const textOverlayStyleSchema = z.object({color: z.enum(['white', 'navy']), scrimOpacity: z.number().min(0).max(1)});
export type TextOverlayStyle = z.infer<typeof textOverlayStyleSchema>;

export const TEXT_OVERLAY_COLORS: Record<TextOverlayStyle['color'], {text: string; scrim: string}> = {
  white: {text: '#FFFFFF', scrim: '#141878'},
  navy: {text: '#0C1B38', scrim: '#FFFFFF'},
};

/** The large widget, 358 × 376, shows a little more than its square. */
const LARGE_WIDGET_HEIGHT = (SCENE_ASPECT_RATIO * 376) / 358;

/** The large widget has text above and below the subject, so its square lies between the small widget's and the thumbnail. It never cuts the name. */
export function getLargeWidgetCrop({smallWidget, thumbnail, name}: SceneCrops): Region {
  const top = (smallWidget.top + thumbnail.top) / 2;
  return {...smallWidget, top: raiseAboveCutName({...smallWidget, top, height: LARGE_WIDGET_HEIGHT}, name).top};
}

/** A gradient that continues the left edge of the medium widget's crop, from the top down. Text of `textColor` is readable on all of it. */
const widgetBackdropSchema = z.object({textColor: textOverlayStyleSchema.shape.color, colors: z.array(z.string().regex(/^#[\da-f]{6}$/)).min(2)});
export type WidgetBackdrop = z.infer<typeof widgetBackdropSchema>;

export const sceneTextOverlaysSchema = z.object({
  weather: textOverlayStyleSchema,
  story: textOverlayStyleSchema,
  onThisDay: textOverlayStyleSchema,
  smallWidget: textOverlayStyleSchema,
  /** Scenes of release 1.0 lack these two. */
  mediumWidget: widgetBackdropSchema.optional(),
  largeWidget: textOverlayStyleSchema.optional(),
  /** For the medium widget's text on the left half of a wide crop. A scene whose crop is a square lacks it. */
  wideWidget: textOverlayStyleSchema.optional(),
});
export type SceneTextOverlays = z.infer<typeof sceneTextOverlaysSchema>;
