import sharp from 'sharp';

import {THUMBNAIL_REGION} from '@veduta/domain/framing';
import {cropImage} from '@veduta/painter/host/sceneFiles';

const LABEL_HEIGHT = 22;
const GAP = 4;
const BACKGROUND = '#ffffff';

export interface SheetTile {
  jpeg: Uint8Array;
  label: string;
}

/** Joins labelled tiles into one JPEG. A tile shows the thumbnail's square unless `isFullFrame` is set. */
export async function joinTiles(tiles: SheetTile[], {columnCount, isFullFrame}: {columnCount: number; isFullFrame: boolean}): Promise<Buffer> {
  const images = await Promise.all(tiles.map(tile => renderTile(tile, isFullFrame)));
  const sheet = images.length === 1 ? sharp(images[0]) : sharp(images, {join: {across: Math.min(columnCount, images.length), shim: GAP, background: BACKGROUND}});
  return sheet.jpeg({quality: 92}).toBuffer();
}

async function renderTile({jpeg, label}: SheetTile, isFullFrame: boolean): Promise<Buffer> {
  const image = sharp(jpeg);
  const size = await image.metadata();
  // The label is Pango markup.
  const text = label.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`);
  const labelImage = await sharp({text: {text, dpi: 84, rgba: true}})
    .resize(size.width, LABEL_HEIGHT, {fit: 'contain', withoutEnlargement: true, background: BACKGROUND})
    .png()
    .toBuffer();
  return (isFullFrame ? image : cropImage(image, size, THUMBNAIL_REGION))
    .extend({bottom: LABEL_HEIGHT, background: BACKGROUND})
    .composite([{input: labelImage, gravity: 'south'}])
    .png({compressionLevel: 0})
    .toBuffer();
}
