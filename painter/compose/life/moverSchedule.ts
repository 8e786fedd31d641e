import {getCosine, getSine, sampleRange} from '@veduta/painter/models/kit';
import {LOOP_DURATION_SECONDS, type Mover, type PathMotion} from '@veduta/painter/models/scene/layout';
import {createPoseSampler, measurePathDistances, PATH_FADE_DISTANCE} from '@veduta/painter/models/scene/moverPoses';

/** The size of a mover in plan, at scale 1. */
export interface Hull {
  length: number;
  breadth: number;
}

interface Disc {
  x: number;
  z: number;
  radius: number;
}

/** At this many samples per loop, the fastest mover advances less than its own breadth between two. */
const PHASE_COUNT = 32;
const SAFETY_MARGIN = 0.2;

/** Returns the number of copies at which a mover travels along `points` at no more than `maxSpeed` units per second. */
export function countCopies({points}: Pick<PathMotion, 'points'>, maxSpeed: number): number {
  return Math.ceil((measurePathDistances(points).at(-1) ?? 0) / (maxSpeed * LOOP_DURATION_SECONDS));
}

/** Tells whether a still would catch a copy half grown at an end of its path. */
export function isFadingInStill({points, isClosed, copyCount, offset}: PathMotion): boolean {
  const spacing = (measurePathDistances(points).at(-1) ?? 0) / copyCount;
  return !isClosed && offset > 0 && Math.min(offset, 1 - offset) * spacing < PATH_FADE_DISTANCE;
}

function areTouching(discs: readonly Disc[], others: readonly Disc[]): boolean {
  return discs.some(disc => others.some(other => (disc.x - other.x) ** 2 + (disc.z - other.z) ** 2 < (disc.radius + other.radius) ** 2));
}

/** Knows where its movers are throughout the loop, so that no two ever meet. */
export class MoverSchedule {
  private readonly discsByPhase: Disc[][] = sampleRange(PHASE_COUNT, () => []);

  /** Books the room that a mover needs, unless it would collide. Returns whether it did. */
  tryReserve(mover: Pick<Mover, 'motion' | 'scale'>, {length, breadth}: Hull): boolean {
    const getPoses = createPoseSampler(mover);
    const offsets = sampleRange(Math.ceil(length / breadth) + 1, fraction => (fraction - 0.5) * Math.max(0, length - breadth * 0.6) * mover.scale);
    const radius = (breadth / 2) * mover.scale + SAFETY_MARGIN;
    const reserved: Disc[][] = [];
    for (const others of this.discsByPhase) {
      const discs: Disc[] = [];
      for (const {x, z, yaw} of getPoses(reserved.length / PHASE_COUNT)) {
        const copy = offsets.map(offset => ({x: x + offset * getCosine(yaw), z: z - offset * getSine(yaw), radius}));
        const bounds = [{x, z, radius: radius + (length * mover.scale) / 2}];
        // A path may cross itself, so a mover's own copies can meet too.
        if ([others, discs].some(obstacles => areTouching(bounds, obstacles) && areTouching(copy, obstacles))) return false;
        discs.push(...copy);
      }
      reserved.push(discs);
    }
    reserved.forEach((discs, phaseIndex) => this.discsByPhase[phaseIndex].push(...discs));
    return true;
  }
}
