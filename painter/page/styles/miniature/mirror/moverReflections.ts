import type {Camera} from '@veduta/painter/models/scene/camera';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import {getProjectionMatrix, measureProjectedBounds} from '@veduta/painter/page/stage/projection';
import type {MoverFootprint} from '@veduta/painter/page/styles/miniature/town/moverFootprints';

/** Returns the sprites of mirroredMover.glsl, from far to near. */
export function listMoverReflections(camera: Camera, footprints: MoverFootprint[]): Sprite[] {
  const projection = getProjectionMatrix(camera);
  return footprints
    .map(({positions}) => {
      const {min, max} = measureProjectedBounds(projection, positions);
      const height = max.y - min.y;
      return {x: (min.x + max.x) / 2, y: min.y - height / 2, width: max.x - min.x, height, parameters: [min.y]};
    })
    .sort((first, second) => second.parameters[0] - first.parameters[0]);
}
