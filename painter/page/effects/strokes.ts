import type {Color} from 'three';

import {getCosine, getSine, interpolate, type Point2, sampleRange, smoothStep} from '@veduta/painter/models/kit';
import {listGusts} from '@veduta/painter/page/effects/wind';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {SceneContext} from '@veduta/painter/page/stage/stage';

const CURL_POINT_COUNT = 48;
/** The part of its path that a curl covers at one time. */
const CURL_LENGTH_FRACTION = 0.9;

export function paintSprites(sprites: readonly Sprite[], color: Color): Sprite[] {
  return sprites.map(sprite => ({...sprite, color}));
}

/** Returns a line through `points` as sprites whose round ends overlap. `getThickness` takes the fraction along the line. */
export function listStrokeSegments(points: readonly Point2[], getThickness: (fraction: number) => number): Sprite[] {
  return points.slice(1).map(([endX, endY], index) => {
    const [startX, startY] = points[index];
    const thickness = getThickness((index + 0.5) / (points.length - 1));
    const length = Math.hypot(endX - startX, endY - startY);
    return {x: (startX + endX) / 2, y: (startY + endY) / 2, width: length + thickness, height: thickness, angle: Math.atan2(endY - startY, endX - startX)};
  });
}

/** Returns the segments of lines that run downwind and loop once, as an artist draws wind. */
export function listWindCurls(context: SceneContext, phase: number, thickness: number): Sprite[] {
  const gusts = listGusts(context, phase).slice(0, 9);
  return gusts.flatMap(({x, y, width, opacity = 1, parameters: [age, variation] = []}) => {
    const loopRadius = interpolate(1.8, 3.6, variation);
    const head = age * (1 + CURL_LENGTH_FRACTION);
    const points = sampleRange(CURL_POINT_COUNT, (fraction): Point2 => {
      const along = interpolate(Math.max(0, head - CURL_LENGTH_FRACTION), Math.min(1, head), fraction);
      const loopProgress = smoothStep(0.4, 0.85, along);
      const offsetX = (along - 0.35 - 0.3 * loopProgress) * width + loopRadius * getSine(360 * loopProgress);
      const offsetY = loopRadius * (1 - getCosine(360 * loopProgress)) + 1.2 * getSine(400 * along);
      return [x + offsetX * context.windSign, interpolate(y, 84, 0.3) + offsetY];
    });
    return listStrokeSegments(points, fraction => thickness * opacity * Math.sqrt(getSine(180 * fraction)));
  });
}
