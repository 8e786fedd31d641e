import type {Region, Size} from '@veduta/domain/framing';

export interface PixelCrop extends Size {
  originX: number;
  originY: number;
}

/** Returns the largest crop of `image` with the proportions of `screen`, centered on `column` as far as the image allows. */
export function getWallpaperCrop(image: Size, screen: Size, column: Region): PixelCrop {
  const scale = Math.min(image.width / screen.width, image.height / screen.height);
  const width = Math.round(screen.width * scale);
  const height = Math.round(screen.height * scale);
  const centeredX = Math.floor((column.left + column.width / 2) * image.width - width / 2);
  return {originX: Math.min(Math.max(centeredX, 0), image.width - width), originY: Math.floor((image.height - height) / 2), width, height};
}
