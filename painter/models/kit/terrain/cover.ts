import {type Color, mixColors, scaleColor} from '@veduta/painter/models/kit/color';
import type {Surface} from '@veduta/painter/models/kit/materials';
import {smoothStep} from '@veduta/painter/models/kit/math';
import {sampleFractalNoise, sampleNoise} from '@veduta/painter/models/kit/noise';
import {SNOW} from '@veduta/painter/models/kit/snowCover';
import type {Point3} from '@veduta/painter/models/kit/vector';

/** Mountains are modelled steeper than real ones, so snow holds up to this many degrees. */
const MAX_SNOW_ANGLE = 71;
/** How much less steep a ledge is than the face around it. */
const LEDGE_ANGLE = 16;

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
  /** Lights the rock and snow after dark, so that a famous mountain still shows. */
  floodlight?: Color;
}

export const GROUND_COVERS = {
  forest: {vegetation: [0x3d7a48, 0x62994a], rock: 0xa89c94, cliffAngle: 68, treeDensity: 44},
  grass: {vegetation: [0x7aa552, 0x9bb85c], rock: 0xa39a8e, cliffAngle: 58, treeDensity: 2.5},
  rock: {vegetation: [0x6f9a50, 0x93ab5c], rock: 0x8f8880, cliffAngle: 46, treeDensity: 4},
  dry: {vegetation: [0x9aa05c, 0xc4b57c], rock: 0xcbb392, cliffAngle: 48, treeDensity: 5, isStratified: true},
} as const satisfies Record<string, GroundCover>;

/** Noise from -0.5 to 0.5 that frays the vegetation's edge and varies its colour. */
function samplePatches([x, y, z]: Point3): number {
  return sampleFractalNoise(x * 0.2 + y * 0.13, z * 0.2 - y * 0.11) - 0.5;
}

/** Returns how bare the ground is, from 0 (vegetation) to 1 (rock). `slopeAngle` is in degrees from the horizontal. */
export function getRockFraction({cliffAngle, treeLine = Infinity}: GroundCover, point: Point3, slopeAngle: number): number {
  const patch = samplePatches(point);
  return Math.max(smoothStep(-4, 4, slopeAngle + patch * 26 - cliffAngle), smoothStep(-2, 2, point[1] + patch * 9 - treeLine));
}

/** Snow reaches down the gullies, which radiate from the origin, and slides off the steepest faces. */
function getSnowFraction({snowLine = Infinity}: GroundCover, [x, y, z]: Point3, slopeAngle: number): number {
  const ledge = smoothStep(0.4, 0.6, sampleFractalNoise((x + z) * 0.2, y * 0.3 + x * 0.15));
  const gully = sampleNoise(Math.atan2(x, z) * 6, y * 0.05) - 0.5;
  return smoothStep(-0.4, 0.4, y * (1 + gully * 0.36) - snowLine) * smoothStep(MAX_SNOW_ANGLE + 3, MAX_SNOW_ANGLE - 3, slopeAngle - ledge * LEDGE_ANGLE);
}

function getTurfColor({vegetation}: GroundCover, point: Point3): Color {
  return mixColors(vegetation[0], vegetation[1], smoothStep(-0.25, 0.25, samplePatches(point)));
}

function getRockColor({rock, isStratified = false}: GroundCover, [x, y, z]: Point3): Color {
  const grain = isStratified ? sampleNoise((x + z) * 0.04, y * 0.55) : sampleNoise(x * 0.45 + y * 0.05, z * 0.45);
  return scaleColor(rock, 0.82 + grain * 0.36);
}

/** Blends turf, rock and snow, for a vertex of a smooth mesh. */
export function getGroundColor(cover: GroundCover, point: Point3, slopeAngle: number): Color {
  const groundColor = mixColors(getTurfColor(cover, point), getRockColor(cover, point), getRockFraction(cover, point, slopeAngle));
  return mixColors(groundColor, SNOW.color, getSnowFraction(cover, point, slopeAngle));
}

/** Chooses turf, rock or snow, for a whole facet. */
export function getGroundSurface(cover: GroundCover, point: Point3, slopeAngle: number): Surface {
  const {floodlight} = cover;
  if (getSnowFraction(cover, point, slopeAngle) > 0.5) return {...SNOW, floodlight};
  if (getRockFraction(cover, point, slopeAngle) > 0.5) return {color: getRockColor(cover, point), material: 'rock', floodlight};
  return {color: getTurfColor(cover, point), material: 'grass'};
}
