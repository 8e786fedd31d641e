import {getCosine, getSine, type Mesh} from '@veduta/painter/models/kit';
import type {Layout} from '@veduta/painter/models/scene/layout';

/** How far the top of a plant moves in a gale, as a fraction of its height. */
const GALE_BEND = 0.34;

/** Bends every plant of `mesh` downwind, in place, so that a still shows the wind. */
export function bendPlants({positions, indices, objects}: Mesh, {yaw, strength}: Layout['wind']): void {
  const bendX = GALE_BEND * strength ** 2 * getCosine(yaw);
  const bendZ = -GALE_BEND * strength ** 2 * getSine(yaw);
  for (const {firstIndex, indexCount} of objects.filter(({kind}) => kind === 'plant')) {
    // An object's vertices are consecutive.
    let [firstVertex, lastVertex, bottom, top] = [Infinity, -Infinity, Infinity, -Infinity];
    for (const vertex of indices.subarray(firstIndex, firstIndex + indexCount)) {
      firstVertex = Math.min(firstVertex, vertex);
      lastVertex = Math.max(lastVertex, vertex);
      bottom = Math.min(bottom, positions[vertex * 3 + 1]);
      top = Math.max(top, positions[vertex * 3 + 1]);
    }
    for (let vertex = firstVertex; vertex <= lastVertex; vertex++) {
      const displacement = (positions[vertex * 3 + 1] - bottom) ** 2 / Math.max(top - bottom, 1);
      positions[vertex * 3] += bendX * displacement;
      positions[vertex * 3 + 2] += bendZ * displacement;
    }
  }
}
