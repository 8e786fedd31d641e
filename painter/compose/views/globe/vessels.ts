import {pickVariant} from '@veduta/painter/compose/variant';
import type {Shot, ViewInput} from '@veduta/painter/compose/views/shot';
import {getCosine, getSine, type Point3} from '@veduta/painter/models/kit';
import {getViewHeight} from '@veduta/painter/models/scene/camera';
import {createViewProjection} from '@veduta/painter/models/scene/viewProjection';
import {type Enclosure, PEDESTAL_FORMS} from '@veduta/painter/models/world/worldSchema';

const CAMERA_DISTANCE = 300;
const CAMERA_PITCH = 12;
const BRASS = 0xd8a848;
const SILVER = 0xc8ccd4;
const COPPER = 0xd08858;

/** The shape of a glass and its pedestal, and how the camera frames it. */
export interface Vessel extends Pick<Enclosure, 'glass' | 'floorY'> {
  /** Of the land. */
  radius: number;
  /** View units per scene unit. */
  magnification: number;
  /** The fraction of the picture's height at which the land's center appears. */
  base: number;
}

export const VESSELS: readonly Vessel[] = [
  {glass: {radius: 43, bottomY: 24, topY: 24}, floorY: -21, radius: 35, magnification: 1.46, base: 0.33},
  {glass: {radius: 33.2, bottomY: -60, topY: 53}, floorY: -14, radius: 32, magnification: 1.56, base: 0.2},
  {glass: {radius: 39, bottomY: -60, topY: 35}, floorY: -15, radius: 37.8, magnification: 1.44, base: 0.27},
];

/** Each is a pedestal's color and metal, with a room that sets it off. */
const FINISHES = [
  {color: 0x641c24, metal: BRASS, roomColors: [0x0c1420, 0x2c3448]},
  {color: 0x40241a, metal: BRASS, roomColors: [0x0c1c1c, 0x2c4844]},
  {color: 0x1c3060, metal: SILVER, roomColors: [0x1c1028, 0x5c3454]},
  {color: 0x174a38, metal: BRASS, roomColors: [0x200c14, 0x542830]},
  {color: 0x1c1c24, metal: COPPER, roomColors: [0x101c34, 0x34548c]},
  {color: 0x14585c, metal: COPPER, roomColors: [0x181024, 0x483460]},
  {color: 0x4a2450, metal: SILVER, roomColors: [0x0c1c28, 0x28566c]},
] as const;

export function createVesselShot({radius, magnification, base, glass}: Vessel): Shot {
  const targetY = (glass.topY + glass.radius) * 0.38;
  const eye: Point3 = [0, targetY + CAMERA_DISTANCE * getSine(CAMERA_PITCH), CAMERA_DISTANCE * getCosine(CAMERA_PITCH)];
  const shift = getViewHeight(base) + targetY * magnification * getCosine(CAMERA_PITCH);
  const camera = {elevation: CAMERA_PITCH, azimuth: 0, lens: {eye, focalLength: CAMERA_DISTANCE * magnification, shift, focusDistance: CAMERA_DISTANCE - 4}};
  const reach = radius + 4;
  return {camera, projection: createViewProjection(camera), area: {nearZ: reach, farZ: -reach, nearHalfWidth: reach, farHalfWidth: reach + 1}};
}

/** The lists have coprime lengths, so consecutive seeds run through all their combinations. */
export function createEnclosure({brief, town}: ViewInput, {glass, floorY, radius}: Vessel): Enclosure {
  const {color, metal, roomColors} = pickVariant(brief.seed, FINISHES);
  const nameRadius = radius + 2.4;
  return {
    glass,
    floorY,
    baseRadius: nameRadius + 4.5,
    pedestal: {form: pickVariant(brief.seed, PEDESTAL_FORMS), radius, color, metal},
    name: {y: floorY * 0.5, radius: nameRadius, height: -floorY * 0.48},
    roomColors,
    hasBokeh: town.activity.isDark || town.activity.isSnowing || brief.seed % 2 === 0,
  };
}

/** Returns the height of the glass above the land at a distance of `radius` from its axis. */
export function getCeiling({glass}: Vessel, radius: number): number {
  return radius < glass.radius ? glass.topY + Math.sqrt(glass.radius ** 2 - radius ** 2) : 0;
}
