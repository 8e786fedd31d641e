import type {Color} from 'three';

import type {Point2} from '@veduta/painter/models/kit';
import type {Sprite} from '@veduta/painter/page/gpu/layer';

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
