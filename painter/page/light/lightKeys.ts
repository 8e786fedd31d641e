import type {Light} from '@veduta/painter/models/scene/appearance';

/** An sRGB colour, with a linear gain where it is a light source. */
export type KeyColor = number | [color: number, gain: number];

export const LIGHT_COLOR_NAMES = [
  'sunColor',
  'ambientColor',
  'bounceColor',
  'zenithColor',
  'horizonColor',
  'floorColor',
  'glowColor',
  'sunGlowColor',
  'cloudLitColor',
  'cloudShadeColor',
  'litTint',
  'shadeTint',
] as const;
export type LightColorName = (typeof LIGHT_COLOR_NAMES)[number];

/** The light of one time of day under one sky. */
export interface LightKey extends Record<LightColorName, KeyColor> {
  sunDirection: [number, number, number];
  shadowSoftness: number;
  lampLevel: number;
  darkness: number;
  /** The eight sky colours of the drawn styles, from the sun outwards. */
  skyRamp: number[];
  /** The four colors of Miniature's open sky, from the horizon up. `sunGlowColor` is added on the sun's side. */
  skyGradient: number[];
}

const CLEAR_DAY: LightKey = {
  sunDirection: [-0.6, 0.66, 0.52],
  sunColor: [0xffe8c6, 1.62],
  ambientColor: [0xbcd4ff, 0.62],
  bounceColor: [0xf0dcc8, 0.45],
  zenithColor: 0x3488dc,
  horizonColor: 0xa8dcf6,
  floorColor: 0xa6d8f0,
  glowColor: [0xfff6dc, 0.26],
  cloudLitColor: 0xffffff,
  cloudShadeColor: 0xa9c3ea,
  litTint: 0xfffaf0,
  shadeTint: 0x9fa6d8,
  shadowSoftness: 0.045,
  lampLevel: 0,
  darkness: 0,
  skyRamp: [0xffdc84, 0xfff4d8, 0xd4f0ec, 0xa4e0ec, 0x78c8e8, 0x54ace0, 0x3c8ed0, 0x2c70b8],
  skyGradient: [0xd0e6f8, 0xa6d4f4, 0x5ea8ea, 0x2870c8],
  sunGlowColor: [0xfff0d0, 0.12],
};

const OVERCAST_DAY: LightKey = {
  sunDirection: [-0.55, 0.74, 0.55],
  sunColor: [0xffe6c4, 0.86],
  ambientColor: [0xccdcf8, 0.66],
  bounceColor: [0xdcd6d0, 0.42],
  zenithColor: 0x56708f,
  horizonColor: 0xaab9c8,
  floorColor: 0x9db1c3,
  glowColor: [0xffd084, 0.5],
  cloudLitColor: 0xf2f0ee,
  cloudShadeColor: 0x8595b0,
  litTint: 0xf4f2f0,
  shadeTint: 0xa0acc8,
  shadowSoftness: 0.26,
  lampLevel: 0.4,
  darkness: 0.04,
  skyRamp: [0xfff2d8, 0xeeeae2, 0xd6dce2, 0xbec9d6, 0xa8b6c8, 0x94a4bc, 0x8292ae, 0x7080a0],
  skyGradient: [0xf4e4cc, 0xc0c2c8, 0x8c96a6, 0x5a667c],
  sunGlowColor: [0xffcc88, 0.3],
};

const CLEAR_GOLDEN_HOUR: LightKey = {
  sunDirection: [-0.6, 0.38, 0.7],
  sunColor: [0xffc67c, 2.5],
  ambientColor: [0xaaa8ec, 0.54],
  bounceColor: [0xffb090, 0.36],
  zenithColor: 0x3f4a9e,
  horizonColor: 0xf7a070,
  floorColor: 0xa8688a,
  glowColor: [0xffc050, 0.55],
  cloudLitColor: 0xffd8a0,
  cloudShadeColor: 0xb0709a,
  litTint: 0xffe0b0,
  shadeTint: 0xa080bc,
  shadowSoftness: 0.045,
  lampLevel: 0.32,
  darkness: 0.14,
  skyRamp: [0xfff2c0, 0xffd484, 0xffb070, 0xf88c74, 0xe0708c, 0xb05c9c, 0x7c50a0, 0x504490],
  skyGradient: [0xffd8a8, 0xfcb490, 0x9c90c0, 0x34549c],
  sunGlowColor: [0xffa840, 0.8],
};

const OVERCAST_GOLDEN_HOUR: LightKey = {
  ...CLEAR_GOLDEN_HOUR,
  sunColor: [0xffc898, 1.1],
  ambientColor: [0xb4b4e0, 0.6],
  zenithColor: 0x45446f,
  horizonColor: 0xc8948e,
  floorColor: 0x7e6a8c,
  glowColor: [0xffac48, 0.6],
  cloudLitColor: 0xf4c0a0,
  cloudShadeColor: 0x7a6890,
  litTint: 0xf4d4b8,
  shadowSoftness: 0.24,
  lampLevel: 0.55,
  darkness: 0.3,
  skyRamp: [0xffdca0, 0xf4bc90, 0xdca090, 0xbc8c94, 0x9c7c98, 0x806c90, 0x665c84, 0x4e4c74],
  skyGradient: [0xfcc898, 0xbc9894, 0x7c7690, 0x484c68],
  sunGlowColor: [0xffa860, 0.4],
};

/** Dawn is lit from the right, in rose and aqua, so that it never resembles the golden hour. */
const CLEAR_DAWN: LightKey = {
  sunDirection: [0.84, 0.38, 0.26],
  sunColor: [0xffc8b4, 1.55],
  ambientColor: [0xa4bcfa, 0.58],
  bounceColor: [0xf4c8d4, 0.38],
  zenithColor: 0x3a82b4,
  horizonColor: 0xf8bcc0,
  floorColor: 0x9db2dc,
  glowColor: [0xffdc98, 0.36],
  cloudLitColor: 0xffe2dc,
  cloudShadeColor: 0xa4a4d8,
  litTint: 0xffe6e0,
  shadeTint: 0x94a0d8,
  shadowSoftness: 0.06,
  lampLevel: 0.26,
  darkness: 0.1,
  skyRamp: [0xfff8dc, 0xffe4c8, 0xfcccc8, 0xe8bcd4, 0xbcbce0, 0x8cb4d8, 0x60a0c8, 0x4084b0],
  skyGradient: [0xffdcc0, 0xf6bcc0, 0x9cacdc, 0x3872b0],
  sunGlowColor: [0xffc890, 0.55],
};

const OVERCAST_DAWN: LightKey = {
  ...CLEAR_DAWN,
  sunColor: [0xffd0b4, 1.05],
  ambientColor: [0xb0c6f0, 0.58],
  zenithColor: 0x46608c,
  horizonColor: 0xb8b4d0,
  floorColor: 0x8496bc,
  glowColor: [0xffb8b0, 0.5],
  cloudLitColor: 0xf0d8e0,
  cloudShadeColor: 0x7c88b4,
  litTint: 0xece0e8,
  shadowSoftness: 0.24,
  lampLevel: 0.45,
  darkness: 0.22,
  skyRamp: [0xffe4dc, 0xecd0d8, 0xd0c0d8, 0xb4b0d0, 0x98a0c4, 0x8090b8, 0x6880a8, 0x546c98],
  skyGradient: [0xf8d4c4, 0xbcb0bc, 0x848ca4, 0x505e7c],
  sunGlowColor: [0xffc0a8, 0.25],
};

const CLEAR_NIGHT: LightKey = {
  sunDirection: [-0.55, 0.72, 0.3],
  sunColor: [0xa4c2ff, 0.46],
  ambientColor: [0x6890e8, 0.33],
  bounceColor: [0x7a64b0, 0.13],
  zenithColor: 0x070f30,
  horizonColor: 0x213c80,
  floorColor: 0x131f4c,
  glowColor: [0x6c7cd0, 0.18],
  cloudLitColor: 0x8c9cd4,
  cloudShadeColor: 0x28346c,
  litTint: 0x7080c4,
  shadeTint: 0x3a4080,
  shadowSoftness: 0.06,
  lampLevel: 1,
  darkness: 1,
  skyRamp: [0x94a0e0, 0x6c7ccc, 0x5060b4, 0x3c4c9c, 0x2c3a80, 0x202c68, 0x182250, 0x10183c],
  skyGradient: [0x6c5c94, 0x34448c, 0x18286c, 0x0a1238],
  sunGlowColor: [0xff9060, 0.04],
};

const OVERCAST_NIGHT: LightKey = {
  ...CLEAR_NIGHT,
  sunColor: [0x94b0ff, 0.3],
  ambientColor: [0x7894e4, 0.42],
  zenithColor: 0x0e1640,
  horizonColor: 0x2a3c80,
  floorColor: 0x192456,
  glowColor: [0x8c68b8, 0.22],
  cloudLitColor: 0x7484c4,
  cloudShadeColor: 0x263068,
  litTint: 0x6674b8,
  shadowSoftness: 0.2,
  skyRamp: [0x9c94d4, 0x7874c0, 0x5c5ca8, 0x464c94, 0x343c7c, 0x283064, 0x1e254e, 0x161c3c],
  skyGradient: [0x8c649c, 0x504c98, 0x283478, 0x141e50],
  sunGlowColor: [0xff9060, 0.03],
};

const CLEAR_BLUE_HOUR: LightKey = {
  ...CLEAR_NIGHT,
  sunDirection: [-0.7, 0.5, 0.4],
  sunColor: [0xd0c0f0, 0.42],
  ambientColor: [0x7c9cf0, 0.52],
  bounceColor: [0x9c7cb8, 0.2],
  zenithColor: 0x142870,
  horizonColor: 0x7078c4,
  floorColor: 0x2c3c84,
  glowColor: [0xf0a0a0, 0.2],
  cloudLitColor: 0xd0b4dc,
  cloudShadeColor: 0x4c589c,
  shadowSoftness: 0.2,
  darkness: 0.85,
  skyRamp: [0xffd0b4, 0xf4b0b8, 0xc49cd8, 0x7c84e0, 0x5068d4, 0x3850b8, 0x283c98, 0x1c2c78],
  skyGradient: [0xf0c0b0, 0xa898cc, 0x4c64b4, 0x1c3078],
  sunGlowColor: [0xff9060, 0.22],
};

const OVERCAST_BLUE_HOUR: LightKey = {
  ...CLEAR_BLUE_HOUR,
  sunColor: [0xa8b8ff, 0.3],
  ambientColor: [0x7c98e8, 0.62],
  horizonColor: 0x5c68b0,
  cloudLitColor: 0xb0acdc,
  cloudShadeColor: 0x505ca0,
  skyGradient: [0xc8a8b8, 0x8c88c4, 0x485ca8, 0x1c2c70],
  sunGlowColor: [0xff9060, 0.08],
  skyRamp: [0xc4b8e4, 0x9ca0dc, 0x7c8cd4, 0x6074c4, 0x4c60b0, 0x3c4c98, 0x2e3c80, 0x243068],
};

export const BLUE_HOUR_KEYS = {clear: CLEAR_BLUE_HOUR, overcast: OVERCAST_BLUE_HOUR};

export const LIGHT_KEYS: Record<Light['time'], {clear: LightKey; overcast: LightKey}> = {
  day: {clear: CLEAR_DAY, overcast: OVERCAST_DAY},
  golden: {clear: CLEAR_GOLDEN_HOUR, overcast: OVERCAST_GOLDEN_HOUR},
  dawn: {clear: CLEAR_DAWN, overcast: OVERCAST_DAWN},
  night: {clear: CLEAR_NIGHT, overcast: OVERCAST_NIGHT},
};
