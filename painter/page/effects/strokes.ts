import type {Color} from 'three';

import {getCosine, getSine, interpolate, type Point2, sampleRange, smoothStep} from '@veduta/painter/models/kit';
import {listGusts} from '@veduta/painter/page/effects/wind';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {SceneContext} from '@veduta/painter/page/stage/stage';

const MAX_CURL_COUNT = 10;
const CURL_POINT_COUNT = 48;
/** How far a curl's tail follows behind its head, per unit of its path. Above 1, the whole path shows for a while. */
const TAIL_LAG = 2.2;
/** In view units. Each curl has a height of its own, so they do not tangle. */
const CURL_HEIGHTS = {top: 84, bottom: 24};

const HEAT_WAVE_COLUMNS = [-55, -51, -47, 47, 51, 55];
const HEAT_WAVE = {bottom: 32, height: 17, pointCount: 24};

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
  const gusts = listGusts(context, phase).slice(0, MAX_CURL_COUNT);
  return gusts.flatMap(({x, width, opacity = 1, parameters: [age, variation] = []}, index) => {
    const loopRadius = interpolate(1.8, 3.6, variation);
    const head = age * (1 + TAIL_LAG);
    const points = sampleRange(CURL_POINT_COUNT, (fraction): Point2 => {
      const along = interpolate(Math.max(0, head - TAIL_LAG), Math.min(1, head), fraction);
      const loopProgress = smoothStep(0.4, 0.85, along);
      const offsetX = (along - 0.35 - 0.3 * loopProgress) * width + loopRadius * getSine(360 * loopProgress);
      const offsetY = loopRadius * (1 - getCosine(360 * loopProgress)) + 1.2 * getSine(400 * along);
      return [x * 0.8 + offsetX * context.windSign, interpolate(CURL_HEIGHTS.top, CURL_HEIGHTS.bottom, index / gusts.length) + offsetY];
    });
    return listStrokeSegments(points, fraction => thickness * opacity * Math.sqrt(getSine(180 * fraction)));
  });
}

/** Returns the segments of wavy lines that rise in threes beside a hot town. */
export function listHeatWaves(phase: number, thickness: number): Sprite[] {
  return HEAT_WAVE_COLUMNS.flatMap((x, index) => {
    const points = sampleRange(HEAT_WAVE.pointCount, (fraction): Point2 => [
      x + getSine(720 * fraction - 1080 * phase),
      HEAT_WAVE.bottom + 2 * (index % 2) + HEAT_WAVE.height * fraction,
    ]);
    return listStrokeSegments(points, fraction => thickness * Math.sqrt(getSine(180 * fraction)));
  });
}
