import {type Color, mixColors, scaleColor} from '@veduta/painter/models/kit/color';
import type {Surface} from '@veduta/painter/models/kit/materials';
import {smoothStep} from '@veduta/painter/models/kit/math';
import {sampleFractalNoise, sampleNoise} from '@veduta/painter/models/kit/noise';
import type {Point3} from '@veduta/painter/models/kit/vector';

const SNOW: Surface = {color: 0xf8faff, material: 'snow'};

/** What grows on a slope, and the rock that shows where it is too steep. */
export interface GroundCover {
  /** Two colours that blend in patches. */
  vegetation: readonly [Color, Color];
  rock: Color;
  /** Degrees from the horizontal above which the rock is bare. */
  cliffAngle: number;
  /** Tree crowns per 100 square units of vegetation. */
  treeDensity: number;
  /** The height above which the rock is bare at any slope. */
  treeLine?: number;
  /** The height above which snow lies all year. */
  snowLine?: number;
  /** Bands the rock horizontally, like sandstone. Otherwise it is streaked vertically, like granite. */
  isStratified?: boolean;
}

export const GROUND_COVERS = {
  forest: {vegetation: [0x3d7a48, 0x62994a], rock: 0xa89c94, cliffAngle: 68, treeDensity: 32},
  grass: {vegetation: [0x7aa552, 0x9bb85c], rock: 0xa39a8e, cliffAngle: 58, treeDensity: 2.5},
  rock: {vegetation: [0x6f9a50, 0x93ab5c], rock: 0x8f8880, cliffAngle: 46, treeDensity: 4},
  dry: {vegetation: [0x9aa05c, 0xc4b57c], rock: 0xcbb392, cliffAngle: 48, treeDensity: 5, isStratified: true},
} as const satisfies Record<string, GroundCover>;

/** Returns the snow, rock or turf at a point. `slopeAngle` is in degrees from the horizontal. */
export function getGroundSurface(cover: GroundCover, [x, y, z]: Point3, slopeAngle: number): Surface {
  const {vegetation, rock, cliffAngle, treeLine = Infinity, snowLine = Infinity, isStratified = false} = cover;
  // Snow reaches down the gullies, which radiate from the summit.
  const gully = sampleNoise(Math.atan2(x, z) * 6, y * 0.05) - 0.5;
  if (y * (1 + gully * 0.36) > snowLine) return SNOW;

  const patch = sampleFractalNoise(x * 0.2 + y * 0.13, z * 0.2 - y * 0.11) - 0.5;
  if (slopeAngle + patch * 26 < cliffAngle && y + patch * 9 < treeLine) {
    return {color: mixColors(vegetation[0], vegetation[1], smoothStep(-0.25, 0.25, patch)), material: 'grass'};
  }
  const grain = isStratified ? sampleNoise((x + z) * 0.04, y * 0.55) : sampleNoise(x * 0.45 + y * 0.05, z * 0.45);
  return {color: scaleColor(rock, 0.86 + grain * 0.3), material: 'rock'};
}
