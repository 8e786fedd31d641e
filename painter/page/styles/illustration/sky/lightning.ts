import {getDeckOrigin, getFlash, listBoltSegments} from '@veduta/painter/page/effects/lightning';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import {createStrip} from '@veduta/painter/page/landscape/landscape';
import {toDisplayColor} from '@veduta/painter/page/light/displayColor';
import type {PosterStage} from '@veduta/painter/page/styles/illustration/posterInks';
import barShader from '@veduta/painter/page/styles/illustration/shapes/bar.glsl';
import cloudBankShader from '@veduta/painter/page/styles/illustration/sky/cloudBank.glsl';
import {FRAME_TOP} from '@veduta/painter/page/styles/illustration/sky/clouds';
import flashShader from '@veduta/painter/page/styles/illustration/sky/flash.glsl';

/** A bolt is printed twice: a wide yellow stroke, and a white core. */
const BOLT_STROKES = [
  {color: toDisplayColor(0xffd850), widthFactor: 1.7},
  {color: toDisplayColor(0xffffff), widthFactor: 0.9},
];
/** The hanging bank that hides the start of the bolt. `slope` lowers it on the bolt's side. Lengths are in view units. */
const THUNDERCLOUD = {bottom: 94, inkLevel: 7, billowWidth: 27, slope: 0.16};
/** It ends at ANIMATED_TOP. */
const GLOW = {y: 88, width: 100, height: 52, opacity: 0.45};

function listBoltStrokes(stage: PosterStage, opacity: number): Sprite[] {
  const segments = listBoltSegments(stage, getDeckOrigin(stage.layout));
  return BOLT_STROKES.flatMap(({color, widthFactor}) =>
    segments.map(({width, height, ...segment}) => ({...segment, width: width + height * widthFactor, height: height * widthFactor, color, opacity})),
  );
}

/** Draws a thundercloud, and during a flash its bolt and their glow on the side that the landmarks leave open. */
export function drawLightning(stage: PosterStage, phase: number): void {
  const {passes, frame, layout, inks, seed} = stage;
  const [x] = getDeckOrigin(layout);
  const flash = getFlash(stage, phase);
  const {bottom, inkLevel, billowWidth, slope} = THUNDERCLOUD;
  const cloud = {...createStrip(bottom, FRAME_TOP), angle: Math.PI, color: inks.skyInks[5], parameters: [inkLevel, billowWidth, seed % 1000, Math.sign(x) * slope]};
  if (flash > 0) passes.drawSprites(frame, barShader, listBoltStrokes(stage, flash));
  passes.drawSprites(frame, cloudBankShader, [cloud]);
  if (flash > 0) passes.drawSprites(frame, flashShader, [{...GLOW, x, color: inks.skyInks[2], opacity: GLOW.opacity * flash}]);
}
