import {Color} from 'three';

import type {Point2} from '@veduta/painter/models/kit';
import {createViewProjection} from '@veduta/painter/models/scene/viewProjection';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {Stage} from '@veduta/painter/page/stage/stage';
import type {MoverFootprint} from '@veduta/painter/page/styles/miniature/town/moverFootprints';

const MAX_UPRIGHT_HALF_LENGTH = 0.6;
/** The height that casts the middle of a shadow, as a fraction of the vertices' mean height. */
const CAST_FRACTION = 0.7;
/** A sprite is this much higher than level ground needs, as a fraction of its width. */
const SLOPE_MARGIN = 0.2;

/** Returns the plan vector from the middle of a shadow to one end, and that middle. An upright figure's shadow points away from the sun. */
function getShadowAxis({center, bottom, heading, halfLength, radius}: MoverFootprint, {lighting: {sunDirection}, weather}: Stage): {middle: Point2; halfAxis: Point2} {
  const isUpright = halfLength < MAX_UPRIGHT_HALF_LENGTH;
  const height = isUpright ? (center.y - bottom) * weather.sunVisibility : Math.min(center.y - bottom, radius);
  const [castX, castZ] = [sunDirection.x, sunDirection.z].map(value => (-value * height * CAST_FRACTION) / sunDirection.y);
  const halfAxis: Point2 = isUpright ? [castX, castZ] : [Math.cos(heading) * (halfLength - radius), Math.sin(heading) * (halfLength - radius)];
  return {middle: [center.x + castX, center.z + castZ], halfAxis};
}

/** Returns the sprites of moverShadow.glsl. */
export function listMoverShadows(stage: Stage, footprints: MoverFootprint[]): Sprite[] {
  const {projectPoint, getCameraDirection} = createViewProjection(stage.layout.camera);
  return footprints.map(footprint => {
    const {bottom, radius} = footprint;
    const {middle, halfAxis} = getShadowAxis(footprint, stage);
    const position = [middle[0], bottom, middle[1]] as const;
    const {x, y, scale} = projectPoint(position);
    const width = (2 * Math.hypot(...halfAxis) + 3 * radius) * scale;
    const height = width * Math.min(1, getCameraDirection(position)[1] + SLOPE_MARGIN);
    return {x, y, width, height, depth: bottom, color: new Color(radius, 0, 0), opacity: 0.42 - 0.14 * stage.lighting.darkness, parameters: [...middle, ...halfAxis]};
  });
}
