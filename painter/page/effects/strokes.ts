import type {Color} from 'three';

import {getSine, type Point2, sampleRange} from '@veduta/painter/models/kit';
import type {Sprite} from '@veduta/painter/page/gpu/layer';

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
