import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {createBoxField, EMPTY_FIELD} from '@veduta/painter/compose/geometry/fields';
import {HALF_ROAD_WIDTH} from '@veduta/painter/compose/streets/clipStreet';
import {getEdgeDistance} from '@veduta/painter/models/ground/dimensions';

/** Lengths along the line of sight. */
export interface HiddenGround {
  /** Or railway track, which matters as much. */
  water: number;
  street: number;
  plot: number;
}

const STEP = 1.5;

/** Measures what something of this `height` and `radius` hides behind it. */
export function measureHiddenGround({projection, topography, streets, plots, site}: LayoutBuilder, x: number, z: number, height: number, radius: number): HiddenGround {
  const [towardsX, towardsZ] = [projection.getGroundDepth(1, 0), projection.getGroundDepth(0, 1)];
  const reach = radius - projection.getViewY(0, height * 0.85, 0) / projection.getViewY(towardsX, 0, towardsZ);
  const getTrackDistance = site.plan.railway ? createBoxField(site.plan.railway) : EMPTY_FIELD;
  const hidden = {water: 0, street: 0, plot: 0};
  for (let distance = radius; distance < reach; distance += STEP) {
    const [groundX, groundZ] = [x - towardsX * distance, z - towardsZ * distance];
    if (getEdgeDistance(groundX, groundZ) < 0) break;
    // The near bank already hides the first few units of water.
    if (topography.water(groundX, groundZ) < -2 || getTrackDistance(groundX, groundZ) < 2) hidden.water += STEP;
    else if (streets.getDistance(groundX, groundZ) < HALF_ROAD_WIDTH) hidden.street += STEP;
    else if (plots.sample(groundX, groundZ) < -1) hidden.plot += STEP;
  }
  return hidden;
}
