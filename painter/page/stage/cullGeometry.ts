import {BufferAttribute, BufferGeometry, type Matrix4} from 'three';

import type {Layer} from '@veduta/painter/page/gpu/layer';
import {cullTriangles} from '@veduta/painter/page/stage/cullTriangles';
import {projectPositions} from '@veduta/painter/page/stage/projection';

/** Returns a geometry that shares the vertices of `geometry`, and has only the triangles that `projection` draws into `layer`. */
export function cullGeometry(geometry: BufferGeometry, projection: Matrix4, {area, target}: Layer, isDoubleSided = false): BufferGeometry {
  const viewPositions = projectPositions(projection, geometry.attributes.position.array as Float32Array);
  const indices = cullTriangles(geometry.index!.array as Uint32Array, viewPositions, area, target, isDoubleSided);
  const culled = new BufferGeometry().setIndex(new BufferAttribute(indices, 1));
  for (const [name, attribute] of Object.entries(geometry.attributes)) culled.setAttribute(name, attribute);
  return culled;
}
