import {CanvasTexture, NearestFilter, RepeatWrapping, type Texture} from 'three';

import {FULL_TURN_DEGREES, getCosine, getSine, Random} from '@veduta/painter/models/kit';
import {createCanvasContext} from '@veduta/painter/page/canvas';
import type {SceneContext} from '@veduta/painter/page/stage/stage';

/** In view units. Equal to FIBER_TILE_SIZE in include/paper.glsl. */
const FIBER_TILE_SIZE = 46;

/** Broad mottling, then the felt of short fibers, then a few long ones. Lengths are in view units. */
const FIBER_KINDS = [
  {count: 900, length: 1.2, thickness: 0.7, opacity: 0.035},
  {count: 7000, length: 0.6, thickness: 0.13, opacity: 0.11},
  {count: 420, length: 2.4, thickness: 0.08, opacity: 0.24},
];

/** Returns a repeating grey texture of handmade paper, in which 0.5 is neutral. */
export function createFiberTexture({passes}: SceneContext): Texture {
  const size = Math.round(FIBER_TILE_SIZE * passes.pixelsPerUnit);
  const context = createCanvasContext({width: size, height: size}, {isOpaque: true});
  const random = new Random(1);
  context.fillStyle = '#808080';
  context.fillRect(0, 0, size, size);
  context.scale(passes.pixelsPerUnit, passes.pixelsPerUnit);
  for (const {count, length, thickness, opacity} of FIBER_KINDS) {
    Object.assign(context, {lineWidth: thickness, globalAlpha: opacity});
    for (const strokeStyle of ['#000', '#fff']) {
      context.strokeStyle = strokeStyle;
      for (let index = 0; index < count / 2; index++) {
        const x = random.nextBetween(0, FIBER_TILE_SIZE);
        const y = random.nextBetween(0, FIBER_TILE_SIZE);
        const angle = random.nextBetween(0, FULL_TURN_DEGREES);
        context.beginPath();
        context.moveTo(x - (getCosine(angle) * length) / 2, y - (getSine(angle) * length) / 2);
        context.lineTo(x + (getCosine(angle) * length) / 2, y + (getSine(angle) * length) / 2);
        context.stroke();
      }
    }
  }
  const sampling = {wrapS: RepeatWrapping, wrapT: RepeatWrapping, minFilter: NearestFilter, magFilter: NearestFilter, generateMipmaps: false};
  return passes.trackResource(Object.assign(new CanvasTexture(context.canvas), sampling));
}
