import type {StagingInput} from '@veduta/painter/compose/composeDiorama';
import {addVectors, listPoints, scaleVector} from '@veduta/painter/models/kit';
import {DEFAULT_VIEWPORT, getCameraAxes} from '@veduta/painter/models/scene/camera';
import type {Mover} from '@veduta/painter/models/scene/layout';

/** `[view x, view y, radius]`, on the right; each seed mirrors them or not. The low ones hang beside the island's underside. */
const ISLET_SLOTS = listPoints([54, -46, 4.6], [-56, -42, 3.8], [-56, 74, 3.8], [58, 84, 2.8]);
/** Low islets float this far in front of the land's centre, and high ones this far behind, so that none covers the town. */
const ISLET_DISTANCE = 60;

/** Returns the small rocks that bob in the air around a floating island. */
export function listIslets({town, camera, random}: StagingInput): Mover[] {
  const {right, up, towardsCamera} = getCameraAxes(camera);
  const {trees, foliage} = town.vegetation;
  const {x, y, zoom} = camera.viewport ?? DEFAULT_VIEWPORT;
  const side = random.pickItem([-1, 1]);
  return ISLET_SLOTS.slice(0, town.profile.isletCount).map(([viewX, viewY, radius]) => {
    const position = [scaleVector(right, x + (viewX * side) / zoom), scaleVector(up, y + viewY / zoom), scaleVector(towardsCamera, -Math.sign(viewY) * ISLET_DISTANCE)].reduce(
      addVectors,
    );
    return {
      model: {type: 'islet', radius, color: town.palette.meadow, species: random.pickItem(trees), foliage},
      seed: random.nextSeed(),
      scale: 1,
      motion: {type: 'rock', position, yaw: 0, lean: 0, swing: 0, drift: [0, 1], cycleCount: 1, offset: random.nextFloat()},
    };
  });
}
