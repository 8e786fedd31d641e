import {z} from 'zod';

import type {Quality} from '@veduta/domain/sceneOptions';

export interface Size {
  width: number;
  height: number;
}

/** A region of a 9:16 scene, in fractions of the scene's width and height. */
export interface Region extends Size {
  left: number;
  top: number;
}

export const IMAGE_SIZES: Record<Quality, Size> = {standard: {width: 1440, height: 2560}, pro: {width: 2160, height: 3840}};
export const VIDEO_SIZE: Size = {width: 1080, height: 1920};
export const SCENE_ASPECT_RATIO = 9 / 16;

export const THUMBNAIL_REGION: Region = {left: 0, top: 1010 / 2880, width: 1, height: SCENE_ASPECT_RATIO};
export const SMALL_WIDGET_REGION: Region = {left: 0, top: 650 / 2880, width: 1, height: SCENE_ASPECT_RATIO};

/** Landmarks stay inside this region, so that the wallpaper and thumbnail crops keep them whole. */
export const LANDMARK_SAFE_REGION: Region = {left: 190 / 1620, top: 1040 / 2880, width: 1240 / 1620, height: 1360 / 2880};

/** The text colour and scrim opacity that keep text readable over one part of a scene. */
export const textOverlayStyleSchema = z.object({color: z.enum(['white', 'navy']), scrimOpacity: z.number().min(0).max(1)});
export type TextOverlayStyle = z.infer<typeof textOverlayStyleSchema>;

export const TEXT_OVERLAY_COLORS: Record<TextOverlayStyle['color'], {text: string; scrim: string}> = {
  white: {text: '#FFFFFF', scrim: '#141878'},
  navy: {text: '#0C1B38', scrim: '#FFFFFF'},
};

export const sceneTextOverlaysSchema = z.object({
  weather: textOverlayStyleSchema,
  story: textOverlayStyleSchema,
  onThisDay: textOverlayStyleSchema,
  smallWidget: textOverlayStyleSchema,
});
export type SceneTextOverlays = z.infer<typeof sceneTextOverlaysSchema>;
