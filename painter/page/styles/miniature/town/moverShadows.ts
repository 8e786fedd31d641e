import {Color, Vector3} from 'three';

import type {Mesh, MeshObject, Point2} from '@veduta/painter/models/kit';
import {createViewProjection} from '@veduta/painter/models/scene/viewProjection';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {Stage} from '@veduta/painter/page/stage/stage';

/** An even spread over a length L has a standard deviation of L / √12. Model vertices crowd the ends, which lowers the factor. */
const HALF_LENGTH_PER_DEVIATION = 1.45;
/** Anything wider is a set of flags, not one mover. */
const MAX_RADIUS = 3.5;
const MAX_HALF_LENGTH = 10;
const MAX_UPRIGHT_HALF_LENGTH = 0.6;
/** The height that casts the middle of a shadow, as a fraction of the vertices' mean height. */
const CAST_FRACTION = 0.7;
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

/** Returns the plan vector from the middle of a shadow to one end, and that middle. An upright figure's shadow points away from the sun. */
function getShadowAxis({center, bottom, heading, halfLength, radius}: Footprint, {lighting: {sunDirection}, weather}: Stage): {middle: Point2; halfAxis: Point2} {
  const isUpright = halfLength < MAX_UPRIGHT_HALF_LENGTH;
  const height = isUpright ? (center.y - bottom) * weather.sunVisibility : Math.min(center.y - bottom, radius);
  const [castX, castZ] = [sunDirection.x, sunDirection.z].map(value => (-value * height * CAST_FRACTION) / sunDirection.y);
  const halfAxis: Point2 = isUpright ? [castX, castZ] : [Math.cos(heading) * (halfLength - radius), Math.sin(heading) * (halfLength - radius)];
  return {middle: [center.x + castX, center.z + castZ], halfAxis};
}

/** Returns the sprites of moverShadow.glsl. */
export function listMoverShadows(stage: Stage, mesh: Mesh): Sprite[] {
  const {projectPoint, getCameraDirection} = createViewProjection(stage.layout.camera);
  return mesh.objects
    .filter(({indexCount}) => indexCount > 0)
    .map(object => measureFootprint(mesh, object))
    .filter(({radius, halfLength}) => radius < MAX_RADIUS && halfLength < MAX_HALF_LENGTH)
    .map(footprint => {
      const {bottom, radius} = footprint;
      const {middle, halfAxis} = getShadowAxis(footprint, stage);
      const position = [middle[0], bottom, middle[1]] as const;
      const {x, y, scale} = projectPoint(position);
      const width = (2 * Math.hypot(...halfAxis) + 3 * radius) * scale;
      const height = width * Math.min(1, getCameraDirection(position)[1] + SLOPE_MARGIN);
      return {x, y, width, height, depth: bottom, color: new Color(radius, 0, 0), opacity: 0.42 - 0.14 * stage.lighting.darkness, parameters: [...middle, ...halfAxis]};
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
