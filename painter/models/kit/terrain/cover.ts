import {type Color, mixColors, scaleColor} from '@veduta/painter/models/kit/color';
import {smoothStep} from '@veduta/painter/models/kit/math';
import {sampleFractalNoise, sampleNoise} from '@veduta/painter/models/kit/noise';
import type {Point3} from '@veduta/painter/models/kit/vector';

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
  forest: {vegetation: [0x3d7a48, 0x62994a], rock: 0x9c9088, cliffAngle: 68, treeDensity: 22},
  grass: {vegetation: [0x7aa552, 0x9bb85c], rock: 0xa39a8e, cliffAngle: 58, treeDensity: 2.5},
  rock: {vegetation: [0x6f9a50, 0x93ab5c], rock: 0x8f8880, cliffAngle: 46, treeDensity: 4},
  dry: {vegetation: [0x9aa05c, 0xc4b57c], rock: 0xcbb392, cliffAngle: 48, treeDensity: 5, isStratified: true},
} as const satisfies Record<string, GroundCover>;

/** Returns how bare the ground is, from 0 (vegetation) to 1 (rock). `slopeAngle` is in degrees. */
export function getRockFraction({cliffAngle, treeLine = Infinity}: GroundCover, [x, y, z]: Point3, slopeAngle: number): number {
  const jitter = sampleFractalNoise(x * 0.25 + y * 0.1, z * 0.25) - 0.5;
  return Math.max(smoothStep(-4, 4, slopeAngle + jitter * 16 - cliffAngle), smoothStep(-2.5, 2.5, y + jitter * 6 - treeLine));
}

export function getGroundColor(cover: GroundCover, point: Point3, slopeAngle: number): Color {
  const {vegetation, rock, snowLine = Infinity, isStratified = false} = cover;
  const [x, y, z] = point;
  const grain = isStratified ? sampleFractalNoise((x + z) * 0.04, y * 0.75) : sampleFractalNoise(x * 0.55 + y * 0.03, z * 0.55);
  const plantColor = mixColors(vegetation[0], vegetation[1], smoothStep(0.3, 0.7, sampleFractalNoise(x * 0.16 + 9, z * 0.16)));
  const groundColor = mixColors(plantColor, scaleColor(rock, 0.74 + grain * 0.52), getRockFraction(cover, point, slopeAngle));
  // Snow reaches down the gullies, which radiate from the summit.
  const tongue = sampleNoise(Math.atan2(x, z) * 7, y * 0.05) - 0.5;
  return mixColors(groundColor, 0xf8faff, smoothStep(-0.4, 0.4, y * (1 + tongue * 0.36) - snowLine));
}
