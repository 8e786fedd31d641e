import {Box3, Frustum, Matrix4, Sphere, Vector3} from 'three';

import {getLength, type Mesh} from '@veduta/painter/models/kit';
import type {SceneMover} from '@veduta/painter/models/scene/buildScene';
import {VIEW} from '@veduta/painter/models/scene/camera';
import {poseModelMesh} from '@veduta/painter/models/scene/mergeMeshes';

/** A mover's moving parts, flags and shadow stay within this multiple of its own radius. */
const REACH_PER_RADIUS = 3;
/** In view units. Depth culls nothing. */
const MAX_DEPTH = 1e9;

/** Returns the distance from its origin within which a model can change the picture. */
function measureReach(mesh: Mesh): number {
  if (mesh.smokeSources.length > 0) return Infinity;
  const {center, radius} = new Box3().setFromArray(poseModelMesh(mesh, 0).positions).getBoundingSphere(new Sphere());
  return Math.max((center.length() + radius) * REACH_PER_RADIUS, ...mesh.lights.map(light => getLength(light.position) + light.radius));
}

/** Returns `movers` without the poses at which they cannot affect the frame. */
export function cullMovers(movers: readonly SceneMover[], projection: Matrix4): SceneMover[] {
  const viewToClip = new Matrix4().makeOrthographic(VIEW.left, VIEW.left + VIEW.width, VIEW.bottom + VIEW.height, VIEW.bottom, -MAX_DEPTH, MAX_DEPTH);
  const frustum = new Frustum().setFromProjectionMatrix(viewToClip.multiply(projection));
  return movers.map(({mesh, getPoses}) => {
    const reach = measureReach(mesh);
    return {mesh, getPoses: phase => getPoses(phase).filter(({x, y, z, scale}) => frustum.intersectsSphere(new Sphere(new Vector3(x, y, z), reach * Math.max(...scale))))};
  });
}
