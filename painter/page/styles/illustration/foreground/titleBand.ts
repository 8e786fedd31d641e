import {type Color, LinearSRGBColorSpace} from 'three';

import {Random, sampleRange} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import {CAPTION_FONT_FAMILY, POSTER_FONT_FAMILY} from '@veduta/painter/page/fonts';
import {toAreaUniform} from '@veduta/painter/page/gpu/layer';
import {createStrip} from '@veduta/painter/page/landscape/landscape';
import copyShader from '@veduta/painter/page/shaders/passes/copy.glsl';
import type {Stage} from '@veduta/painter/page/stage/stage';
import type {PosterDesign} from '@veduta/painter/models/scene/design';
import type {PosterInks} from '@veduta/painter/page/styles/illustration/posterInks';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';
import {createViewTexture, fillFittedText, type FittedText} from '@veduta/painter/page/viewCanvas';

/** In view units, like every length here. */
export const TITLE_BAND_TOP = -29;

/** Its height is a third of the frame's width, and so a whole number of pixels at every size. */
const AREA = createStrip(VIEW.bottom, VIEW.bottom + VIEW.width / 3);
const FONT_FAMILY = `${POSTER_FONT_FAMILY}, ${CAPTION_FONT_FAMILY}`;
/** The name fits inside both the thumbnail and the wallpaper crop. */
const NAME: FittedText = {x: 0, y: -39.2, width: 104, height: 12, fontFamily: FONT_FAMILY, fontSize: 14.5, letterSpacing: '0.16em'};
const SUBTITLE: FittedText = {x: 0, y: -50.4, width: 70, height: 4, fontFamily: FONT_FAMILY, fontSize: 3.3, letterSpacing: '0.25em'};
const STRIPE_HEIGHT = 2.2;
const SNOW_STYLE = '#f8fbff';

/** Inks already hold display values, so no conversion is needed. */
function toFillStyle(ink: Color): string {
  return `#${ink.getHexString(LinearSRGBColorSpace)}`;
}

function drawIcicles(context: CanvasRenderingContext2D, random: Random): void {
  context.fillRect(VIEW.left, TITLE_BAND_TOP - 1, VIEW.width, 1.2);
  for (let x = VIEW.left; x < -VIEW.left; x += random.nextBetween(1.2, 3)) {
    const length = random.nextBetween(1.5, Math.abs(x) > NAME.width / 2 ? 11 : 3.2);
    context.fill(new Path2D(`M ${x - 0.9} ${TITLE_BAND_TOP} l 0.9 ${-length} l 0.9 ${length} Z`));
  }
}

function drawSnowdrift(context: CanvasRenderingContext2D, random: Random): void {
  for (let x = VIEW.left; x < -VIEW.left + 6; x += 6) {
    context.beginPath();
    context.ellipse(x, TITLE_BAND_TOP, random.nextBetween(5, 8), random.nextBetween(1.2, 2.4), 0, 0, 2 * Math.PI);
    context.fill();
  }
}

function drawLettering(context: CanvasRenderingContext2D, {layout: {caption, profile}}: Stage, nameInk: Color): void {
  const subtitleWidth = fillFittedText(context, caption.coordinates, SUBTITLE);
  for (const side of [-1, 1]) context.fillRect(side * (subtitleWidth / 2 + 4), SUBTITLE.y - 0.15, side * (NAME.width / 2 - subtitleWidth / 2 - 4), 0.3);
  // Pro letters have a solid block shadow in the accent ink.
  const shadowOffsets = profile.hasOrnaments ? sampleRange(8, fraction => fraction * 0.7) : [];
  for (const offset of shadowOffsets) fillFittedText(context, caption.capitalName, {...NAME, x: offset, y: NAME.y - offset});
  context.fillStyle = toFillStyle(nameInk);
  fillFittedText(context, caption.capitalName, NAME);
}

/** Returns what draws the band at the foot of the poster, with the town's name and coordinates. */
export function prepareTitleBand(stage: Stage, {hasDarkTitleBand}: PosterDesign, {keyInk, paperInk, bandInk, accentInk, skyInks}: PosterInks): FrameDrawer {
  const {passes, frame, layout, weather, seed} = stage;
  const [backgroundInk, nameInk] = hasDarkTitleBand ? [bandInk, paperInk] : [paperInk, keyInk];

  const texture = createViewTexture(passes, AREA, context => {
    function fillStripe(ink: Color, top: number, height: number): void {
      context.fillStyle = toFillStyle(ink);
      context.fillRect(VIEW.left - 1, top - height, VIEW.width + 2, height);
    }

    fillStripe(backgroundInk, TITLE_BAND_TOP, AREA.height);
    [0, 2, 4, 6].forEach((level, index) => fillStripe(skyInks[level], VIEW.bottom + (4 - index) * STRIPE_HEIGHT, AREA.height));
    fillStripe(paperInk, TITLE_BAND_TOP, 0.7);
    fillStripe(accentInk, TITLE_BAND_TOP - 1.1, 0.35);
    context.fillStyle = toFillStyle(hasDarkTitleBand ? accentInk : accentInk.clone().multiply(accentInk).multiplyScalar(0.85));
    if (layout.caption.name !== '') drawLettering(context, stage, nameInk);
    context.fillStyle = SNOW_STYLE;
    if (weather.ice > 0) drawIcicles(context, new Random(seed));
    if (weather.snowCover === 1) drawSnowdrift(context, new Random(seed));
  });
  return () => passes.drawSprites(frame, copyShader, [AREA], {uSource: texture, uSourceArea: toAreaUniform(AREA)});
}
