import {createDisc, type Footprint, getMagnitude} from '@veduta/painter/compose/geometry/fields';
import {divideArea, WHOLE_LAND} from '@veduta/painter/compose/geometry/scatter';
import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {isBehindSight} from '@veduta/painter/compose/sites/sightLines';

const SPOT_SPACING = 1.5;
/** Where the first decoration should stand, from the leading landmark towards the camera. */
const TARGET_OFFSET = {x: 22, z: 26};
const DECORATION_YAW = 20;
/** Keeps houses from standing right before a decoration. */
const CLEARING_MARGIN = 1.5;

/** Gathers the season's decorations on free ground in plain view, before houses take it. */
export function addGroundDecorations(builder: LayoutBuilder): void {
  const {town, site, projection, topography} = builder;
  if (town.decorations.ground.length === 0) return;
  const [lead] = site.placements;
  const getTargetDistance = ({x, z}: Footprint): number => getMagnitude(x - lead.x - TARGET_OFFSET.x, z - lead.z - TARGET_OFFSET.z);
  const spots = divideArea(WHOLE_LAND, SPOT_SPACING, SPOT_SPACING)
    .filter(({x, z}) => builder.getFreeRadius(x, z) > 1 && !isBehindSight(site.placements, projection, x, topography.getLevel(x, z), z))
    .sort((first, second) => getTargetDistance(first) - getTargetDistance(second));

  for (const decoration of town.decorations.ground) {
    const spot = spots.find(({x, z}) => builder.tryAddObject(decoration.model, {x, z, yaw: DECORATION_YAW}, decoration));
    if (spot) builder.plots.addShape(createDisc(spot.x, spot.z, decoration.radius + CLEARING_MARGIN));
  }
}
