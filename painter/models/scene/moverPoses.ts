import {clamp, getCosine, getLength, getSine, interpolatePoints, type Point3, sampleRange, smoothStep, subtractVectors, toDegrees} from '@veduta/painter/models/kit';
import type {Mover, PathMotion, RockMotion, SpinMotion, SwayMotion} from '@veduta/painter/models/scene/layout';

/** A copy grows from nothing over this distance at the start of an open path, and shrinks away at its end. */
export const PATH_FADE_DISTANCE = 3.5;

/** The heading is taken between points this far before and after the position, which rounds a path's corners. */
const HEADING_DISTANCE = 0.6;
const STEPS_PER_LOOP = 12;
const WING_BEATS_PER_LOOP = 10;

export interface MoverPose {
  x: number;
  y: number;
  z: number;
  yaw: number;
  pitch: number;
  roll: number;
  scale: Point3;
}

/** Returns the pose of each copy of a mover at a `phase` of the loop, from 0 to 1. */
export type PoseSampler = (phase: number) => MoverPose[];

/** Returns the distance along `points` to each of them. */
export function measurePathDistances(points: readonly Point3[]): number[] {
  const distances = [0];
  for (let index = 1; index < points.length; index++) distances.push(distances[index - 1] + getLength(subtractVectors(points[index], points[index - 1])));
  return distances;
}

/** `progress` rises by 1 per loop, so every whole number of cycles repeats seamlessly. */
function applyGait(pose: MoverPose, gait: PathMotion['gait'], progress: number): MoverPose {
  switch (gait) {
    case 'roll':
      return pose;
    case 'walk': {
      const stride = getSine(180 * STEPS_PER_LOOP * progress);
      return {...pose, y: pose.y + 0.025 * Math.abs(stride), pitch: 1.5 * stride, roll: 0};
    }
    case 'sail':
      return {...pose, pitch: 2 * getSine(720 * progress)};
    case 'drift':
      return {...pose, roll: 6 * getSine(360 * progress)};
    case 'fly':
      return {...pose, scale: [pose.scale[0], pose.scale[1] * (1 + 0.7 * getSine(360 * WING_BEATS_PER_LOOP * progress)), pose.scale[2]]};
  }
}

function createPathSampler({points, isClosed, copyCount, offset, gait}: PathMotion, scale: number): PoseSampler {
  const path = isClosed ? [...points, points[0]] : points;
  const distances = measurePathDistances(path);
  const length = distances[distances.length - 1];

  function getPoint(distance: number): Point3 {
    const target = isClosed ? (distance + length) % length : clamp(distance, 0, length);
    let end = 1;
    while (end < path.length - 1 && distances[end] < target) end++;
    return interpolatePoints(path[end - 1], path[end], (target - distances[end - 1]) / (distances[end] - distances[end - 1] || 1));
  }

  function getPose(progress: number): MoverPose {
    const distance = ((progress % copyCount) / copyCount) * length;
    const [x, y, z] = getPoint(distance);
    const [aheadX, aheadY, aheadZ] = subtractVectors(getPoint(distance + HEADING_DISTANCE), getPoint(distance - HEADING_DISTANCE));
    const size = scale * (isClosed ? 1 : smoothStep(0, PATH_FADE_DISTANCE, Math.min(distance, length - distance)));
    const climb = toDegrees(Math.atan2(aheadY, Math.sqrt(aheadX * aheadX + aheadZ * aheadZ)));
    return applyGait({x, y, z, yaw: toDegrees(Math.atan2(-aheadZ, aheadX)), pitch: 0, roll: climb, scale: [size, size, size]}, gait, progress);
  }

  return phase => sampleRange(copyCount, (_fraction, copyIndex) => getPose(copyIndex + offset + phase));
}

function createSwaySampler({position, yaw, drift, tilt, offset}: SwayMotion, scale: number): PoseSampler {
  return phase => {
    const angle = 360 * (phase + offset);
    const x = position[0] + drift[0] * getSine(angle);
    const y = position[1] + drift[1] * getCosine(angle);
    const z = position[2] + drift[2] * getSine(angle);
    return [{x, y, z, yaw, pitch: tilt * getSine(2 * angle), roll: tilt * 0.4 * getCosine(angle), scale: [scale, scale, scale]}];
  };
}

function createSpinSampler({position: [x, y, z], yaw, angle}: SpinMotion, scale: number): PoseSampler {
  return phase => [{x, y, z, yaw, pitch: 0, roll: angle * phase, scale: [scale, scale, scale]}];
}

function createRockSampler({position: [x, y, z], yaw, lean, swing, drift, cycleCount, offset}: RockMotion, scale: number): PoseSampler {
  return phase => {
    const angle = 360 * (phase * cycleCount + offset);
    return [{x: x + drift[0] * getSine(angle), y: y + drift[1] * getCosine(angle), z, yaw, pitch: 0, roll: lean + swing * getCosine(angle), scale: [scale, scale, scale]}];
  };
}

export function createPoseSampler({motion, scale}: Pick<Mover, 'motion' | 'scale'>): PoseSampler {
  switch (motion.type) {
    case 'path':
      return createPathSampler(motion, scale);
    case 'sway':
      return createSwaySampler(motion, scale);
    case 'spin':
      return createSpinSampler(motion, scale);
    case 'rock':
      return createRockSampler(motion, scale);
  }
}
