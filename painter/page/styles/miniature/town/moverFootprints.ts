import {Vector3} from 'three';

import type {Mesh} from '@veduta/painter/models/kit';
import {getObjectPositions} from '@veduta/painter/page/stage/objectPositions';

/** An even spread over a length L has a standard deviation of L / √12. Model vertices crowd the ends, which lowers the factor. */
const HALF_LENGTH_PER_DEVIATION = 1.45;
/** Anything larger is a set of flags, not one mover. */
const MAX_RADIUS = 3.5;
const MAX_HALF_LENGTH = 12;

/** A capsule that is fitted to a mover's ground plan. */
export interface MoverFootprint {
  /** The packed x, y, z of the mover's vertices. */
  positions: Float32Array;
  center: Vector3;
  bottom: number;
  /** Radians from +x towards +z. */
  heading: number;
  halfLength: number;
  radius: number;
}

/** The capsule lies along the principal axis of the vertices. */
function measureFootprint(positions: Float32Array): MoverFootprint {
  const vertexCount = positions.length / 3;
  const center = new Vector3();
  const point = new Vector3();
  let [bottom, sumXX, sumXZ, sumZZ] = [Infinity, 0, 0, 0];
  for (let offset = 0; offset < positions.length; offset += 3) {
    center.add(point.fromArray(positions, offset));
    bottom = Math.min(bottom, point.y);
    sumXX += point.x * point.x;
    sumXZ += point.x * point.z;
    sumZZ += point.z * point.z;
  }
  center.divideScalar(vertexCount);
  const varianceX = sumXX / vertexCount - center.x ** 2;
  const varianceZ = sumZZ / vertexCount - center.z ** 2;
  const covariance = sumXZ / vertexCount - center.x * center.z;
  const meanVariance = (varianceX + varianceZ) / 2;
  const elongation = Math.hypot((varianceX - varianceZ) / 2, covariance);
  return {
    positions,
    center,
    bottom,
    heading: Math.atan2(2 * covariance, varianceX - varianceZ) / 2,
    halfLength: Math.sqrt(meanVariance + elongation) * HALF_LENGTH_PER_DEVIATION,
    radius: Math.sqrt(Math.max(meanVariance - elongation, 1e-4)) * HALF_LENGTH_PER_DEVIATION,
  };
}

export function listMoverFootprints(mesh: Mesh): MoverFootprint[] {
  return mesh.objects
    .filter(({indexCount}) => indexCount > 0)
    .map(object => measureFootprint(getObjectPositions(mesh, object)))
    .filter(({radius, halfLength}) => radius < MAX_RADIUS && halfLength < MAX_HALF_LENGTH);
}
