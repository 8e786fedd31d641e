import type {Builder} from '@veduta/painter/models/kit/builder';
import {smoothCurve} from '@veduta/painter/models/kit/curves';
import {interpolateTable, smoothStep} from '@veduta/painter/models/kit/math';
import {sampleRidgeNoise} from '@veduta/painter/models/kit/noise';
import {listPoints} from '@veduta/painter/models/kit/polygons';
import type {GroundCover} from '@veduta/painter/models/kit/terrain/cover';
import {addTerrain} from '@veduta/painter/models/kit/terrain/terrain';
import type {Pose} from '@veduta/painter/models/kit/transform';
import type {Point2} from '@veduta/painter/models/kit/vector';

/** Fractions of the skyline's height, by the fraction of the way from the crest to the foot. */
const CROSS_SECTIONS = {
  ridge: smoothCurve(listPoints([0, 1], [0.25, 0.7], [0.6, 0.29], [1, 0])),
  rounded: smoothCurve(listPoints([0, 1], [0.25, 0.9], [0.6, 0.42], [0.85, 0.1], [1, 0])),
  mesa: listPoints([0, 1], [0.34, 1], [0.44, 0.54], [0.7, 0.24], [1, 0]),
};
const MEAN_RIDGE_NOISE = 0.46;

interface Landform extends Pose {
  cover: GroundCover;
  /** How deeply gullies cut the slopes: 0 is smooth and the default is 1. */
  roughness?: number;
}

export interface MountainOptions extends Landform {
  /** The `[x, height]` outline seen from the town, from left to right. It is centred on x = 0 and both ends have height 0. */
  skyline: readonly Point2[];
  depth: number;
  crossSection?: keyof typeof CROSS_SECTIONS;
}

/** A range or a table mountain, from its skyline. */
export function addMountain(builder: Builder, options: MountainOptions): void {
  const {skyline, depth, crossSection = 'ridge', roughness = 1} = options;
  const width = skyline[skyline.length - 1][0] - skyline[0][0];
  function getHeight(x: number, z: number): number {
    const halfDepth = (depth / 2) * Math.sqrt(Math.max(0.001, 1 - ((2 * x) / width) ** 2));
    const descent = Math.min(1, Math.abs(z) / halfDepth);
    const gully = (MEAN_RIDGE_NOISE - sampleRidgeNoise(x * 0.12 + 40, z * 0.05 + 7)) * roughness;
    // The lower slopes follow a blurred skyline, so that a notch in the crest does not run down to the foot.
    const blur = descent * width * 0.07;
    const crest = (interpolateTable(skyline, x - blur) + interpolateTable(skyline, x) + interpolateTable(skyline, x + blur)) / 3;
    return crest * interpolateTable(CROSS_SECTIONS[crossSection], descent + gully * 1.2 * descent * (1 - descent));
  }
  addTerrain(builder, {...options, width, getHeight});
}

export interface PeakOptions extends Landform {
  /** `[radius, height]` points from the axis out to the foot, where the height is 0. */
  profile: readonly Point2[];
  /** Squeezes the round foot into an ellipse of this depth. */
  depth?: number;
  /** Moves the summit this far along x, which steepens that side. */
  lean?: number;
}

/** A volcano or a monolith, from its profile. */
export function addPeak(builder: Builder, options: PeakOptions): void {
  const {profile, roughness = 1, lean = 0} = options;
  const footRadius = profile[profile.length - 1][0];
  const {depth = footRadius * 2} = options;
  function getHeight(x: number, z: number): number {
    const roundZ = (z * footRadius * 2) / depth;
    const leanedX = x - lean * smoothStep(footRadius, footRadius * 0.3, Math.hypot(x, roundZ));
    const radius = Math.hypot(leanedX, roundZ) || 0.001;
    const gully = (MEAN_RIDGE_NOISE - sampleRidgeNoise((leanedX / radius) * 2.2 + 20, (roundZ / radius) * 2.2 + radius * 0.035)) * roughness;
    return interpolateTable(profile, radius * (1 + gully * 0.35 * (1 - radius / footRadius)));
  }
  addTerrain(builder, {...options, width: footRadius * 2, depth, getHeight});
}
