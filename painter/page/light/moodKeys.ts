import type {Light, Mood} from '@veduta/painter/models/scene/appearance';
import type {KeyColor} from '@veduta/painter/page/light/lightKeys';

export const MOOD_COLOR_NAMES = ['sunColor', 'ambientColor', 'bounceColor', 'sunGlowColor', 'cloudLitColor', 'cloudShadeColor'] as const;

/** Miniature's light at one hour in one weather. Each sets a warm light against a blue or violet shade, and none has a neutral gray. */
export interface MoodKey extends Record<(typeof MOOD_COLOR_NAMES)[number], KeyColor> {
  /** From the horizon up. */
  skyGradient: [number, number, number, number];
  /** In degrees. */
  sunElevation: number;
  shadowSoftness: number;
  lampLevel: number;
  darkness: number;
}

type MoodKeys = Record<Mood, MoodKey>;

const FAIR_DAY: MoodKey = {
  skyGradient: [0xd6eaf8, 0xa6d4f4, 0x5ea8ea, 0x2870c8],
  sunGlowColor: [0xffe4b0, 0.18],
  sunColor: [0xffe2b6, 1.85],
  sunElevation: 35,
  ambientColor: [0xb4c4ff, 0.62],
  bounceColor: [0xf8d8bc, 0.45],
  cloudLitColor: [0xfff6e8, 1.15],
  cloudShadeColor: 0x94b0e4,
  shadowSoftness: 0.05,
  lampLevel: 0,
  darkness: 0,
};

/** Under cloud, the light comes in low through a break along the horizon. */
const OVERCAST_DAY: MoodKey = {
  skyGradient: [0xffe4bc, 0xd4d4e8, 0x94a8d0, 0x5c78b0],
  sunGlowColor: [0xffc878, 0.4],
  sunColor: [0xffdeb0, 1.4],
  sunElevation: 30,
  ambientColor: [0xb0c6fc, 0.64],
  bounceColor: [0xe8d4d0, 0.42],
  cloudLitColor: [0xffdcc8, 1.08],
  cloudShadeColor: 0x8c9cd0,
  shadowSoftness: 0.2,
  lampLevel: 0.55,
  darkness: 0.08,
};

const RAINY_DAY: MoodKey = {
  ...OVERCAST_DAY,
  skyGradient: [0xffd8a4, 0xc0c0e4, 0x6c8ccc, 0x3c5ca8],
  sunGlowColor: [0xffbc68, 0.42],
  sunColor: [0xffd094, 1.45],
  sunElevation: 26,
  ambientColor: [0x94b8fc, 0.64],
  bounceColor: [0xd8c4cc, 0.38],
  cloudLitColor: [0xffccb8, 1],
  cloudShadeColor: 0x647cc4,
  lampLevel: 1,
  darkness: 0.38,
};

const DAY: MoodKeys = {
  fair: FAIR_DAY,
  overcast: OVERCAST_DAY,
  rain: RAINY_DAY,
  storm: {
    ...RAINY_DAY,
    skyGradient: [0xffd498, 0x9ca4d4, 0x5468b8, 0x30408c],
    sunColor: [0xffd090, 1.15],
    ambientColor: [0x94a8f8, 0.54],
    cloudLitColor: [0xe8d4dc, 0.75],
    cloudShadeColor: 0x404c94,
    shadowSoftness: 0.12,
    darkness: 0.42,
  },
  snow: {
    ...OVERCAST_DAY,
    skyGradient: [0xffe4d8, 0xccd0f0, 0x88a4e0, 0x486cb8],
    sunGlowColor: [0xffc098, 0.3],
    sunColor: [0xffd8b8, 1.15],
    sunElevation: 24,
    ambientColor: [0xa8c0ff, 0.62],
    bounceColor: [0xe4dcf8, 0.5],
    cloudLitColor: [0xfff0ec, 0.95],
    cloudShadeColor: 0x94a4dc,
    lampLevel: 0.8,
    darkness: 0.2,
  },
  fog: {
    ...OVERCAST_DAY,
    skyGradient: [0xffe6cc, 0xe4d8e4, 0x94b4e0, 0x4878bc],
    sunGlowColor: [0xffd090, 0.3],
    sunColor: [0xffdcb0, 1.5],
    sunElevation: 26,
    shadowSoftness: 0.12,
    lampLevel: 0.7,
    darkness: 0.14,
  },
  haze: {
    ...FAIR_DAY,
    skyGradient: [0xffe4b4, 0xf4d4b4, 0xa4b8d4, 0x4c7cb8],
    sunGlowColor: [0xffc070, 0.45],
    sunColor: [0xffd498, 1.85],
    sunElevation: 30,
    ambientColor: [0xc0c4f4, 0.58],
    cloudLitColor: [0xffe8c8, 1.1],
    cloudShadeColor: 0xd0b8c0,
    shadowSoftness: 0.1,
  },
};

const FAIR_GOLDEN_HOUR: MoodKey = {
  skyGradient: [0xffd09c, 0xf09c9c, 0x8c80c8, 0x34509c],
  sunGlowColor: [0xffa840, 0.6],
  sunColor: [0xffc87c, 2.6],
  sunElevation: 19,
  ambientColor: [0x98a4fc, 0.52],
  bounceColor: [0xf0a898, 0.3],
  cloudLitColor: [0xffbc90, 1.3],
  cloudShadeColor: 0x9c6ca8,
  shadowSoftness: 0.045,
  lampLevel: 0.36,
  darkness: 0.14,
};

const OVERCAST_GOLDEN_HOUR: MoodKey = {
  ...FAIR_GOLDEN_HOUR,
  skyGradient: [0xffcc90, 0xe49ca0, 0x8474b8, 0x3c448c],
  sunGlowColor: [0xffa048, 0.6],
  sunColor: [0xffc080, 1.75],
  ambientColor: [0xa8a4f4, 0.66],
  cloudLitColor: [0xffb890, 1.1],
  cloudShadeColor: 0x7c68ac,
  shadowSoftness: 0.16,
  lampLevel: 0.7,
  darkness: 0.3,
};

const RAINY_GOLDEN_HOUR: MoodKey = {
  ...OVERCAST_GOLDEN_HOUR,
  skyGradient: [0xffc488, 0xd08ca4, 0x6868b4, 0x2c3880],
  sunColor: [0xffc084, 1.5],
  ambientColor: [0x98a0f8, 0.66],
  cloudLitColor: [0xffac90, 0.95],
  cloudShadeColor: 0x605ca4,
  lampLevel: 0.95,
  darkness: 0.45,
};

const GOLDEN_HOUR: MoodKeys = {
  fair: FAIR_GOLDEN_HOUR,
  overcast: OVERCAST_GOLDEN_HOUR,
  rain: RAINY_GOLDEN_HOUR,
  storm: {...RAINY_GOLDEN_HOUR, skyGradient: [0xffb870, 0xc0789c, 0x584c9c, 0x242868], cloudLitColor: [0xf8a088, 0.8], cloudShadeColor: 0x4c4490, darkness: 0.52},
  snow: {...OVERCAST_GOLDEN_HOUR, skyGradient: [0xffd0a8, 0xe8acbc, 0x8488d0, 0x384c9c], sunColor: [0xffb890, 1.4], cloudShadeColor: 0x8880c4, lampLevel: 0.9},
  fog: {...OVERCAST_GOLDEN_HOUR, skyGradient: [0xffdcb0, 0xf8b4a4, 0x988ccc, 0x3854a0], sunColor: [0xffc080, 2], shadowSoftness: 0.1},
  haze: {...FAIR_GOLDEN_HOUR, skyGradient: [0xffcc84, 0xfca880, 0xb888b0, 0x4c509c], sunGlowColor: [0xff9838, 0.9], shadowSoftness: 0.1},
};

const FAIR_DAWN: MoodKey = {
  skyGradient: [0xffdcc0, 0xf8b8c4, 0x94ace4, 0x3470b4],
  sunGlowColor: [0xffc890, 0.55],
  sunColor: [0xffd0a4, 2.1],
  sunElevation: 19,
  ambientColor: [0x98b4ff, 0.55],
  bounceColor: [0xf8c4cc, 0.38],
  cloudLitColor: [0xffd4c4, 1.35],
  cloudShadeColor: 0xa09cd8,
  shadowSoftness: 0.06,
  lampLevel: 0.36,
  darkness: 0.12,
};

const OVERCAST_DAWN: MoodKey = {
  ...FAIR_DAWN,
  skyGradient: [0xffd8b8, 0xe4b0c8, 0x8494d0, 0x3c589c],
  sunGlowColor: [0xffb488, 0.45],
  sunColor: [0xffc4a4, 1.55],
  ambientColor: [0xa0b4fc, 0.66],
  cloudLitColor: [0xffccc4, 1.05],
  cloudShadeColor: 0x7c84c4,
  shadowSoftness: 0.16,
  lampLevel: 0.7,
  darkness: 0.25,
};

const RAINY_DAWN: MoodKey = {
  ...OVERCAST_DAWN,
  skyGradient: [0xffd0b4, 0xcca4cc, 0x6480c4, 0x2c4890],
  sunColor: [0xffc0a0, 1.4],
  ambientColor: [0x90acfc, 0.66],
  cloudLitColor: [0xfcc0c4, 0.9],
  cloudShadeColor: 0x5c6cb4,
  lampLevel: 0.95,
  darkness: 0.42,
};

const DAWN: MoodKeys = {
  fair: FAIR_DAWN,
  overcast: OVERCAST_DAWN,
  rain: RAINY_DAWN,
  storm: {...RAINY_DAWN, skyGradient: [0xffc4a4, 0xb48cc0, 0x505cac, 0x222e70], cloudLitColor: [0xf0b0c0, 0.75], cloudShadeColor: 0x444c9c, darkness: 0.5},
  snow: {...OVERCAST_DAWN, skyGradient: [0xffdcd0, 0xe4bcdc, 0x849ce0, 0x3c5cac], sunColor: [0xffc4b0, 1.25], cloudShadeColor: 0x8c94d4, lampLevel: 0.9},
  fog: {...OVERCAST_DAWN, skyGradient: [0xffdcc4, 0xf8bcc8, 0x94ace0, 0x3870b0], sunColor: [0xffc8a4, 1.8], shadowSoftness: 0.1},
  haze: {...FAIR_DAWN, skyGradient: [0xffd4a8, 0xfcb8ac, 0xb0a4d0, 0x4c6cac], sunGlowColor: [0xffb070, 0.7], shadowSoftness: 0.1},
};

const FAIR_NIGHT: MoodKey = {
  skyGradient: [0xb488c0, 0x585cb8, 0x3044a4, 0x1a286c],
  sunGlowColor: [0xff9878, 0.07],
  sunColor: [0xa8c0ff, 0.55],
  sunElevation: 38,
  ambientColor: [0x7090f8, 0.52],
  bounceColor: [0xa878b8, 0.2],
  cloudLitColor: [0xb0acec, 0.85],
  cloudShadeColor: 0x444c9c,
  shadowSoftness: 0.08,
  lampLevel: 1,
  darkness: 1,
};

/** The town's lights color the clouds from below. */
const OVERCAST_NIGHT: MoodKey = {
  ...FAIR_NIGHT,
  skyGradient: [0xc488b0, 0x6c5cb0, 0x3c449c, 0x222c6c],
  sunColor: [0xa0b4ff, 0.4],
  ambientColor: [0x7c90f4, 0.58],
  cloudLitColor: [0xc09cd4, 0.72],
  cloudShadeColor: 0x404490,
  shadowSoftness: 0.2,
};

const NIGHT: MoodKeys = {
  fair: FAIR_NIGHT,
  overcast: OVERCAST_NIGHT,
  rain: {...OVERCAST_NIGHT, skyGradient: [0xb484ac, 0x585cac, 0x344098, 0x1e2868], cloudLitColor: [0xac94d4, 0.68]},
  storm: {...OVERCAST_NIGHT, skyGradient: [0xa07cb0, 0x5050a4, 0x34388c, 0x1e2260], cloudLitColor: [0x9c98d8, 0.55], cloudShadeColor: 0x343480},
  snow: {
    ...OVERCAST_NIGHT,
    skyGradient: [0xcca0c4, 0x8078c8, 0x3c50ac, 0x1a2a74],
    cloudLitColor: [0xbcb0e4, 0.75],
    cloudShadeColor: 0x545cac,
    ambientColor: [0x7c94ec, 0.46],
    sunColor: [0xa0b4ff, 0.3],
  },
  fog: {...OVERCAST_NIGHT, skyGradient: [0xa894cc, 0x6c70c4, 0x3448a4, 0x1a286c]},
  haze: {...FAIR_NIGHT, skyGradient: [0xdc94a0, 0x8460ac, 0x383c94, 0x181e5c], sunGlowColor: [0xff9060, 0.12], shadowSoftness: 0.14},
};

const FAIR_BLUE_HOUR: MoodKey = {
  ...FAIR_NIGHT,
  skyGradient: [0xfcc0a8, 0xb098d4, 0x5874d0, 0x2c4ca8],
  sunGlowColor: [0xff9060, 0.25],
  sunColor: [0xe0c0ec, 0.55],
  sunElevation: 28,
  ambientColor: [0x7c9cf8, 0.62],
  cloudLitColor: [0xe8b4d4, 0.9],
  cloudShadeColor: 0x5c64b4,
  shadowSoftness: 0.2,
  darkness: 0.85,
};

const OVERCAST_BLUE_HOUR: MoodKey = {...FAIR_BLUE_HOUR, skyGradient: [0xe4acb8, 0x948cd0, 0x506cc4, 0x2c449c], sunGlowColor: [0xff9060, 0.12], cloudLitColor: [0xc8b0e0, 0.8]};

const BLUE_HOUR: MoodKeys = {
  fair: FAIR_BLUE_HOUR,
  overcast: OVERCAST_BLUE_HOUR,
  rain: OVERCAST_BLUE_HOUR,
  storm: OVERCAST_BLUE_HOUR,
  snow: OVERCAST_BLUE_HOUR,
  fog: OVERCAST_BLUE_HOUR,
  haze: FAIR_BLUE_HOUR,
};

export const MOOD_KEYS: Record<Light['time'] | 'blueHour', MoodKeys> = {day: DAY, golden: GOLDEN_HOUR, dawn: DAWN, night: NIGHT, blueHour: BLUE_HOUR};
