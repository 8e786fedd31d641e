import {Color, Vector3} from 'three';

import type {Mesh, MeshObject} from '@veduta/painter/models/kit';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {Stage} from '@veduta/painter/page/stage/stage';

/** An even spread over a length L has a standard deviation of L / √12. Model vertices crowd the ends, which lowers the factor. */
const HALF_LENGTH_PER_DEVIATION = 1.45;
/** Anything wider is a set of flags, not one mover. */
const MAX_RADIUS = 3.5;
const MAX_HALF_LENGTH = 10;

interface Footprint {
  centre: Vector3;
  bottom: number;
  /** Radians from +x towards +z. */
  heading: number;
  halfLength: number;
  radius: number;
}

/** Returns the sprites of moverShadow.glsl. */
export function listMoverShadows({lighting: {sunDirection, darkness}, toView}: Stage, mesh: Mesh): Sprite[] {
  return mesh.objects
    .filter(({indexCount}) => indexCount > 0)
    .map(object => measureFootprint(mesh, object))
    .filter(({radius, halfLength}) => radius < MAX_RADIUS && halfLength < MAX_HALF_LENGTH)
    .map(({centre, bottom, heading, halfLength, radius}) => {
      const shadowLength = (Math.min(centre.y - bottom, radius) * 0.8) / sunDirection.y;
      const [x, z] = [centre.x - sunDirection.x * shadowLength, centre.z - sunDirection.z * shadowLength];
      const [axisX, axisZ] = [Math.cos(heading) * (halfLength - radius), Math.sin(heading) * (halfLength - radius)];
      const view = toView([x, bottom, z]);
      const size = 2 * halfLength + radius;
      return {
        x: view.x,
        y: view.y,
        width: size,
        height: size,
        depth: bottom,
        color: new Color(radius, 0, 0),
        opacity: 0.36 - 0.1 * darkness,
        parameters: [x - axisX, z - axisZ, x + axisX, z + axisZ],
      };
    });
}

/** Fits a capsule to an object's ground plan, along the principal axis of its vertices. */
function measureFootprint({positions, indices}: Mesh, {firstIndex, indexCount}: MeshObject): Footprint {
  const centre = new Vector3();
  const point = new Vector3();
  let [bottom, sumXX, sumXZ, sumZZ] = [Infinity, 0, 0, 0];
  for (const vertex of indices.subarray(firstIndex, firstIndex + indexCount)) {
    centre.add(point.fromArray(positions, vertex * 3));
    bottom = Math.min(bottom, point.y);
    sumXX += point.x * point.x;
    sumXZ += point.x * point.z;
    sumZZ += point.z * point.z;
  }
  centre.divideScalar(indexCount);
  const varianceX = sumXX / indexCount - centre.x ** 2;
  const varianceZ = sumZZ / indexCount - centre.z ** 2;
  const covariance = sumXZ / indexCount - centre.x * centre.z;
  const meanVariance = (varianceX + varianceZ) / 2;
  const elongation = Math.hypot((varianceX - varianceZ) / 2, covariance);
  return {
    centre,
    bottom,
    heading: Math.atan2(2 * covariance, varianceX - varianceZ) / 2,
    halfLength: Math.sqrt(meanVariance + elongation) * HALF_LENGTH_PER_DEVIATION,
    radius: Math.sqrt(Math.max(meanVariance - elongation, 1e-4)) * HALF_LENGTH_PER_DEVIATION,
  };
}
