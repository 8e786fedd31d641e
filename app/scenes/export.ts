import {ImageManipulator, type ImageManipulatorContext, SaveFormat} from 'expo-image-manipulator';

import {getWallpaperCrop} from '@veduta/app/scenes/rules/wallpaper';
import type {MediaType} from '@veduta/app/services/mediaExporter';
import {type Region, type Size, VIDEO_SIZE} from '@veduta/domain/framing';
import type {Scene} from '@veduta/domain/scene';

export const STORY_CARD_SIZE = VIDEO_SIZE;

const JPEG_QUALITY = 0.95;

async function saveJpeg(context: ImageManipulatorContext): Promise<string> {
  const image = await context.renderAsync();
  const {uri} = await image.saveAsync({format: SaveFormat.JPEG, compress: JPEG_QUALITY});
  return uri;
}

/** Resolves to the URI of a temporary JPEG with the proportions of `screenSize`, centered on `column`. */
export async function createWallpaper(originalUri: string, screenSize: Size, column: Region): Promise<string> {
  const original = await ImageManipulator.manipulate(originalUri).renderAsync();
  return saveJpeg(ImageManipulator.manipulate(original).crop(getWallpaperCrop(original, screenSize, column)));
}

/** A capture's size is rounded to the screen's pixel grid, so it is resized to be exact. */
export function createStoryCardFile(captureUri: string): Promise<string> {
  return saveJpeg(ImageManipulator.manipulate(captureUri).resize(STORY_CARD_SIZE));
}

export function getMediaType({kind}: Pick<Scene, 'kind'>): MediaType {
  return kind === 'image' ? 'image/jpeg' : 'video/mp4';
}
