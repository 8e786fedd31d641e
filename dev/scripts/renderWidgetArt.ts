// Draws the previews of Android's widget picker.
import path from 'node:path';

import sharp, {type OverlayOptions} from 'sharp';

import {SCHEME_COLORS} from '@veduta/app/theme/colors';
import {ASSETS_DIRECTORY} from '@veduta/dev/scripts/assetsDirectory';
import {DEFAULT_CROPS, getLargeWidgetCrop, type Region, SCENE_ASPECT_RATIO, SMALL_WIDGET_REGION, THUMBNAIL_REGION} from '@veduta/domain/framing';

const OUTPUT_DIRECTORY = path.join(ASSETS_DIRECTORY, 'widgets');
/** Lengths are in pixels. */
const PREVIEW_CORNER_RADIUS = 44;
const PREVIEWS = [
  {fileName: 'picker-small.png', width: 340, height: 340, region: SMALL_WIDGET_REGION, text: {left: 28, top: 30, size: 60, color: SCHEME_COLORS.light.onDarkArt}},
  {fileName: 'picker-medium.png', width: 720, height: 340, region: THUMBNAIL_REGION, text: {left: 84, top: 124, size: 128, color: SCHEME_COLORS.light.text}},
  {fileName: 'picker-large.png', width: 540, height: 540, region: getLargeWidgetCrop(DEFAULT_CROPS), text: {left: 32, top: 36, size: 84, color: SCHEME_COLORS.light.onDarkArt}},
];

function cropSample({top}: Region, side: number): Promise<Buffer> {
  const crop = {left: 0, top: Math.round((top * side) / SCENE_ASPECT_RATIO), width: side, height: side};
  return sharp(path.join(ASSETS_DIRECTORY, 'samples/onboarding.jpg')).resize(side).extract(crop).png().toBuffer();
}

/** The previews hold no words, because Android shows the same file in every language. */
async function writePickerPreviews(): Promise<void> {
  for (const {fileName, width, height, region, text} of PREVIEWS) {
    const temperature = {
      text: `<span foreground="${text.color}">18°</span>`,
      font: `Lato Heavy ${text.size}`,
      fontfile: path.join(ASSETS_DIRECTORY, 'fonts/Lato-Black.ttf'),
      rgba: true,
    };
    const layers: OverlayOptions[] = [
      {input: await cropSample(region, height), gravity: 'east'},
      {input: {text: temperature}, left: text.left, top: text.top},
      {input: Buffer.from(`<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${PREVIEW_CORNER_RADIUS}"/></svg>`), blend: 'dest-in'},
    ];
    await sharp({create: {width, height, channels: 4, background: SCHEME_COLORS.light.surface}})
      .composite(layers)
      .png({palette: true})
      .toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

await writePickerPreviews();
