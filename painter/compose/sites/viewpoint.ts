import type {Brief} from '@veduta/domain/brief';
import type {LandmarkInstance} from '@veduta/painter/compose/town/landmarkInstances';
import {pickVariant} from '@veduta/painter/compose/variant';
import {clamp, DEFAULT_YAWS, isBridge} from '@veduta/painter/models/kit';
import type {Camera} from '@veduta/painter/models/scene/camera';

/** The choices that tell two pictures of one town apart at thumbnail size. */
export interface Viewpoint {
  /** In degrees, from the style's own camera. */
  cameraOffset: Camera;
  /** Turns a landmark bridge broadside to this camera, and leaves land on the backdrop's side. */
  isMirrored: boolean;
  /** The yaw at which a front faces the light. */
  sunlitYaw: 0 | 90;
  /** Positive on the right. Without it, the light keeps the direction of the time of day. */
  lightAzimuth?: number;
  backdropViewX: number;
  backdropScale: number;
  /** Where the leading landmark stands in a town with a backdrop. */
  leadViewX: number;
}

type Framing = Omit<Viewpoint, 'sunlitYaw' | 'lightAzimuth'>;

/** A higher camera would push the plinth out of the thumbnail, and a larger azimuth would foreshorten the name on it. */
const FRAMINGS: readonly Framing[] = [
  {cameraOffset: {azimuth: 0, elevation: 1}, isMirrored: false, backdropViewX: 22, backdropScale: 0.82, leadViewX: -14},
  {cameraOffset: {azimuth: 16, elevation: -7}, isMirrored: true, backdropViewX: -18, backdropScale: 0.92, leadViewX: 33},
  {cameraOffset: {azimuth: -19, elevation: 4}, isMirrored: false, backdropViewX: 14, backdropScale: 1, leadViewX: -34},
  {cameraOffset: {azimuth: 9, elevation: -3}, isMirrored: true, backdropViewX: 0, backdropScale: 1, leadViewX: 32},
  {cameraOffset: {azimuth: -21, elevation: -7}, isMirrored: false, backdropViewX: -20, backdropScale: 0.78, leadViewX: 16},
  {cameraOffset: {azimuth: 17, elevation: 1}, isMirrored: true, backdropViewX: 6, backdropScale: 1, leadViewX: -32},
  {cameraOffset: {azimuth: -10, elevation: -8}, isMirrored: false, backdropViewX: 16, backdropScale: 0.95, leadViewX: -30},
  {cameraOffset: {azimuth: 13, elevation: -1}, isMirrored: true, backdropViewX: -24, backdropScale: 0.78, leadViewX: 10},
];

/** Of the daytime sun, unless a viewpoint turns it. */
export const USUAL_LIGHT_AZIMUTH = -49;
/** The mirror image of the usual light. It leaves a front at yaw 0 in the shade. */
const MIRRORED_LIGHT = {sunlitYaw: 90, lightAzimuth: 132} as const;
/** The usual light, turned to follow a camera that would otherwise see mostly shade. */
const FRONT_LEFT_LIGHT = {sunlitYaw: 0, lightAzimuth: -22} as const;
/** It reaches a front at yaw 0, and comes from the right for a camera whose offset is at most `MAX_FRONTAL_OFFSET`. */
const FRONT_RIGHT_LIGHT = {sunlitYaw: 0, lightAzimuth: 62} as const;
const MAX_FRONTAL_OFFSET = -10;
const MAX_FIXED_FRONT_OFFSET = 10;

export function hasFixedFront({landmark}: LandmarkInstance): boolean {
  return !isBridge(landmark) && landmark.site !== 'backdrop' && !(landmark.yaws ?? DEFAULT_YAWS).includes(90);
}

function chooseLight({isMirrored, cameraOffset}: Framing, landmarks: readonly LandmarkInstance[], {time}: Brief['phrase']): Pick<Viewpoint, 'sunlitYaw' | 'lightAzimuth'> {
  const leftLight = isMirrored ? FRONT_LEFT_LIGHT : ({sunlitYaw: 0} as const);
  // The sun always rises on the right and sets on the left.
  if (time === 'dawn') return {sunlitYaw: isMirrored ? 90 : 0};
  if (time === 'golden') return leftLight;
  if (landmarks.some(hasFixedFront)) return cameraOffset.azimuth <= MAX_FRONTAL_OFFSET ? FRONT_RIGHT_LIGHT : leftLight;
  return isMirrored ? MIRRORED_LIGHT : leftLight;
}

/** Keeps the camera from seeing the best-known front, or one of two bridges that are square to each other, nearly edge-on. */
function limitAzimuthOffset(offset: number, landmarks: readonly LandmarkInstance[]): number {
  const spanCount = landmarks.filter(({landmark}) => isBridge(landmark)).length;
  return clamp(offset, spanCount > 1 ? 0 : -Infinity, hasFixedFront(landmarks[0]) ? MAX_FIXED_FRONT_OFFSET : Infinity);
}

/** Consecutive seeds take the viewpoints in turn. `landmarks` starts with the best known. */
export function chooseViewpoint({seed, phrase}: Pick<Brief, 'seed' | 'phrase'>, landmarks: readonly LandmarkInstance[]): Viewpoint {
  const framing = pickVariant(seed, FRAMINGS);
  const cameraOffset = {...framing.cameraOffset, azimuth: limitAzimuthOffset(framing.cameraOffset.azimuth, landmarks)};
  return {...framing, cameraOffset, ...chooseLight(framing, landmarks, phrase)};
}
