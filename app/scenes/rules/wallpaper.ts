import type {Size} from '@veduta/domain/framing';

export interface PixelCrop extends Size {
  originX: number;
  originY: number;
}

/** Returns the largest centred crop of `image` with the proportions of `screen`. */
export function getWallpaperCrop(image: Size, screen: Size): PixelCrop {
  const scale = Math.min(image.width / screen.width, image.height / screen.height);
  const width = Math.round(screen.width * scale);
  const height = Math.round(screen.height * scale);
  return {originX: Math.floor((image.width - width) / 2), originY: Math.floor((image.height - height) / 2), width, height};
}
