import {Color} from 'three';

import type {PointLight} from '@veduta/painter/models/kit';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {Stage} from '@veduta/painter/page/stage/stage';

/** A lamp's light is too faint to see beyond this fraction of its radius. */
const VISIBLE_RADIUS_FRACTION = 0.9;

/** Returns the sprites of lampLight.glsl. */
export function listLampSprites({lighting: {lampLevel, darkness}, toView}: Stage, lights: PointLight[]): Sprite[] {
  if (lampLevel === 0) return [];
  return lights.map(({position, radius, color, intensity}) => {
    const {x, y, scale} = toView(position);
    const size = 2 * radius * scale * VISIBLE_RADIUS_FRACTION;
    return {x, y, width: size, height: size, color: new Color(color), opacity: intensity * lampLevel * (0.7 + 0.5 * darkness), parameters: [...position, radius]};
  });
}
