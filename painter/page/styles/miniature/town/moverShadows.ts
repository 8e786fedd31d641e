import {Color, Vector3} from 'three';

import type {Mesh, MeshObject} from '@veduta/painter/models/kit';
import {createViewProjection} from '@veduta/painter/models/scene/viewProjection';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {Stage} from '@veduta/painter/page/stage/stage';

/** An even spread over a length L has a standard deviation of L / √12. Model vertices crowd the ends, which lowers the factor. */
const HALF_LENGTH_PER_DEVIATION = 1.45;
/** Anything wider is a set of flags, not one mover. */
const MAX_RADIUS = 3.5;
const MAX_HALF_LENGTH = 10;
/** A sprite is this much higher than level ground needs, as a fraction of its width. */
const SLOPE_MARGIN = 0.2;

interface Footprint {
  center: Vector3;
  bottom: number;
  /** Radians from +x towards +z. */
  heading: number;
  halfLength: number;
  radius: number;
}

/** Returns the sprites of moverShadow.glsl. */
export function listMoverShadows({layout, lighting: {sunDirection, darkness}}: Stage, mesh: Mesh): Sprite[] {
  const projection = createViewProjection(layout.camera);
  return mesh.objects
    .filter(({indexCount}) => indexCount > 0)
    .map(object => measureFootprint(mesh, object))
    .filter(({radius, halfLength}) => radius < MAX_RADIUS && halfLength < MAX_HALF_LENGTH)
    .map(({center, bottom, heading, halfLength, radius}) => {
      const shadowLength = (Math.min(center.y - bottom, radius) * 0.8) / sunDirection.y;
      const [x, z] = [center.x - sunDirection.x * shadowLength, center.z - sunDirection.z * shadowLength];
      const [axisX, axisZ] = [Math.cos(heading) * (halfLength - radius), Math.sin(heading) * (halfLength - radius)];
      const view = projection.projectPoint([x, bottom, z]);
      const size = (2 * halfLength + radius) * view.scale;
      const foreshortening = Math.min(1, projection.getCameraDirection([x, bottom, z])[1] + SLOPE_MARGIN);
      return {
        x: view.x,
        y: view.y,
        width: size,
        height: size * foreshortening,
        depth: bottom,
        color: new Color(radius, 0, 0),
        opacity: 0.36 - 0.1 * darkness,
        parameters: [x - axisX, z - axisZ, x + axisX, z + axisZ],
      };
    });
}

/** Fits a capsule to an object's ground plan, along the principal axis of its vertices. */
function measureFootprint({positions, indices}: Mesh, {firstIndex, indexCount}: MeshObject): Footprint {
  const center = new Vector3();
  const point = new Vector3();
  let [bottom, sumXX, sumXZ, sumZZ] = [Infinity, 0, 0, 0];
  for (const vertex of indices.subarray(firstIndex, firstIndex + indexCount)) {
    center.add(point.fromArray(positions, vertex * 3));
    bottom = Math.min(bottom, point.y);
    sumXX += point.x * point.x;
    sumXZ += point.x * point.z;
    sumZZ += point.z * point.z;
  }
  center.divideScalar(indexCount);
  const varianceX = sumXX / indexCount - center.x ** 2;
  const varianceZ = sumZZ / indexCount - center.z ** 2;
  const covariance = sumXZ / indexCount - center.x * center.z;
  const meanVariance = (varianceX + varianceZ) / 2;
  const elongation = Math.hypot((varianceX - varianceZ) / 2, covariance);
  return {
    center,
    bottom,
    heading: Math.atan2(2 * covariance, varianceX - varianceZ) / 2,
    halfLength: Math.sqrt(meanVariance + elongation) * HALF_LENGTH_PER_DEVIATION,
    radius: Math.sqrt(Math.max(meanVariance - elongation, 1e-4)) * HALF_LENGTH_PER_DEVIATION,
  };
}
