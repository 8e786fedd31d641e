import {getCosine, getSine, type Mesh} from '@veduta/painter/models/kit';
import type {Layout} from '@veduta/painter/models/scene/layout';
import {getObjectPositions} from '@veduta/painter/page/stage/objectPositions';

/** How far the top of a plant moves in a gale, as a fraction of its height. */
const GALE_BEND = 0.34;

/** Bends every plant of `mesh` downwind, in place, so that a still shows the wind. */
export function bendPlants(mesh: Mesh, {yaw, strength}: Layout['wind']): void {
  const bendX = GALE_BEND * strength ** 2 * getCosine(yaw);
  const bendZ = -GALE_BEND * strength ** 2 * getSine(yaw);
  for (const plant of mesh.objects.filter(({kind}) => kind === 'plant')) {
    const positions = getObjectPositions(mesh, plant);
    let [bottom, top] = [Infinity, -Infinity];
    for (let offset = 0; offset < positions.length; offset += 3) {
      bottom = Math.min(bottom, positions[offset + 1]);
      top = Math.max(top, positions[offset + 1]);
    }
    for (let offset = 0; offset < positions.length; offset += 3) {
      const displacement = (positions[offset + 1] - bottom) ** 2 / Math.max(top - bottom, 1);
      positions[offset] += bendX * displacement;
      positions[offset + 2] += bendZ * displacement;
    }
  }
}
