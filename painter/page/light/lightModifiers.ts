import type {Light, Weather} from '@veduta/painter/models/scene/appearance';
import type {LightColorName} from '@veduta/painter/page/light/lightKeys';

/** Moves a colour `amount` of the way to `hue` at equal luminance, then scales it by `gain`. One shift thus suits every time of day. */
export interface ColorShift {
  hue: number;
  amount: number;
  gain: number;
}

/** How one kind of weather changes the light at full strength. */
export interface LightModifier {
  /** The shift of `horizonColor` also applies to the sky ramp. */
  shifts: Partial<Record<LightColorName, ColorShift>>;
  /** Takes over from `shifts.horizonColor` along the sky ramp, whose deep blues a warm shift would turn grey. */
  outerRampShift?: ColorShift;
  /** How strongly the shifts of the horizon and the zenith apply to the sky gradient. */
  openSkyStrengths?: {horizon: number; zenith: number};
  minLampLevel?: number;
  minDarkness?: number;
  minShadowSoftness?: number;
}

/** Each band has a backdrop of its own: ice white, steel blue, sky blue, turquoise over sand, or orange. */
export const WARMTH_MODIFIERS: Record<Light['warmth'], LightModifier> = {
  freezing: {
    shifts: {
      ambientColor: {hue: 0xb0ccff, amount: 0.5, gain: 1},
      horizonColor: {hue: 0xd4e2ff, amount: 0.6, gain: 1.08},
      floorColor: {hue: 0xd8e6fc, amount: 0.8, gain: 1.2},
    },
    outerRampShift: {hue: 0x88b0ec, amount: 0.4, gain: 1.15},
  },
  cold: {
    shifts: {
      sunColor: {hue: 0xf4f0ff, amount: 0.7, gain: 0.95},
      ambientColor: {hue: 0xacc0ff, amount: 0.55, gain: 1},
      zenithColor: {hue: 0x4c74b8, amount: 0.75, gain: 0.95},
      horizonColor: {hue: 0xb0c6ec, amount: 0.85, gain: 0.9},
      floorColor: {hue: 0x88a4d8, amount: 0.9, gain: 0.7},
      glowColor: {hue: 0xf0f0ff, amount: 0.7, gain: 0.9},
      litTint: {hue: 0xdce8ff, amount: 0.7, gain: 0.95},
    },
    outerRampShift: {hue: 0x6c90cc, amount: 0.8, gain: 0.9},
  },
  mild: {shifts: {}},
  warm: {
    shifts: {
      sunColor: {hue: 0xffe0a8, amount: 0.4, gain: 1.06},
      ambientColor: {hue: 0xffe8d0, amount: 0.18, gain: 1},
      zenithColor: {hue: 0x10a0d8, amount: 0.55, gain: 1.1},
      horizonColor: {hue: 0xe0f8dc, amount: 0.7, gain: 1.14},
      floorColor: {hue: 0xffe0b0, amount: 1, gain: 1.26},
      glowColor: {hue: 0xffd890, amount: 0.6, gain: 1.1},
      litTint: {hue: 0xffeec8, amount: 0.4, gain: 1},
    },
    outerRampShift: {hue: 0x28b4cc, amount: 0.55, gain: 1.08},
  },
  hot: {
    shifts: {
      sunColor: {hue: 0xffe0a8, amount: 0.5, gain: 1.1},
      ambientColor: {hue: 0xffe0c8, amount: 0.25, gain: 1},
      horizonColor: {hue: 0xffe0ac, amount: 0.9, gain: 1.14},
      floorColor: {hue: 0xffc484, amount: 1, gain: 1},
      glowColor: {hue: 0xffd070, amount: 0.6, gain: 1.2},
      litTint: {hue: 0xffe8c0, amount: 0.5, gain: 1},
    },
    outerRampShift: {hue: 0x40b0d0, amount: 0.3, gain: 1.05},
  },
};

/** Applied in order after the warmth, each at the strength of its `cause`. */
export const LIGHT_MODIFIERS: (LightModifier & {cause: keyof Weather})[] = [
  {
    cause: 'rainfall',
    openSkyStrengths: {horizon: 0.25, zenith: 0.9},
    shifts: {
      sunColor: {hue: 0xd8e8ff, amount: 0.6, gain: 0.62},
      ambientColor: {hue: 0xa0c4ec, amount: 0.7, gain: 0.52},
      zenithColor: {hue: 0x3c6480, amount: 0.8, gain: 0.4},
      horizonColor: {hue: 0x5c94ac, amount: 0.9, gain: 0.32},
      floorColor: {hue: 0x48809c, amount: 0.9, gain: 0.26},
      glowColor: {hue: 0xb8e4f0, amount: 0.85, gain: 0.45},
      cloudLitColor: {hue: 0xb8d4e8, amount: 0.7, gain: 0.52},
      cloudShadeColor: {hue: 0x507494, amount: 0.7, gain: 0.34},
      litTint: {hue: 0xc8e0f0, amount: 0.5, gain: 0.8},
      shadeTint: {hue: 0x7c9cc0, amount: 0.5, gain: 0.8},
    },
    minLampLevel: 0.75,
    minDarkness: 0.34,
  },
  {
    cause: 'lightning',
    openSkyStrengths: {horizon: 0.5, zenith: 1},
    shifts: {
      sunColor: {hue: 0xe0dcff, amount: 0.6, gain: 0.95},
      ambientColor: {hue: 0xa8a8f0, amount: 0.6, gain: 0.72},
      zenithColor: {hue: 0x343c68, amount: 0.9, gain: 0.45},
      horizonColor: {hue: 0x585e90, amount: 0.9, gain: 0.45},
      floorColor: {hue: 0x404878, amount: 0.9, gain: 0.5},
      cloudLitColor: {hue: 0xacb0d8, amount: 0.8, gain: 0.62},
      cloudShadeColor: {hue: 0x40466c, amount: 0.9, gain: 0.5},
      litTint: {hue: 0xc8c4f0, amount: 0.6, gain: 0.8},
    },
    minLampLevel: 0.8,
    minDarkness: 0.5,
  },
  {
    cause: 'snowCover',
    shifts: {
      sunColor: {hue: 0xffe0c0, amount: 0.4, gain: 0.92},
      ambientColor: {hue: 0xb0ccff, amount: 0.7, gain: 0.92},
      bounceColor: {hue: 0xe0e4ff, amount: 0.9, gain: 1.15},
      floorColor: {hue: 0xa8c4f0, amount: 0.8, gain: 0.96},
    },
  },
  {
    cause: 'snowfall',
    openSkyStrengths: {horizon: 0.3, zenith: 0.3},
    shifts: {
      zenithColor: {hue: 0x5580c4, amount: 0.7, gain: 1.05},
      horizonColor: {hue: 0x8cb0e8, amount: 0.85, gain: 0.72},
      glowColor: {hue: 0xffdcd8, amount: 0.8, gain: 0.45},
      cloudShadeColor: {hue: 0xaab4de, amount: 0.7, gain: 1.1},
    },
    minLampLevel: 0.45,
  },
  {
    cause: 'fog',
    shifts: {
      sunColor: {hue: 0xffe4c8, amount: 0.4, gain: 0.65},
      ambientColor: {hue: 0xb8d4f0, amount: 0.5, gain: 0.92},
      zenithColor: {hue: 0x6c8cac, amount: 0.6, gain: 1.05},
      horizonColor: {hue: 0xb0c8e0, amount: 0.6, gain: 1},
      floorColor: {hue: 0x7c9cbc, amount: 0.6, gain: 0.75},
      glowColor: {hue: 0xffd0a4, amount: 0.6, gain: 0.7},
    },
    minLampLevel: 0.6,
    minDarkness: 0.14,
    minShadowSoftness: 0.25,
  },
  {
    cause: 'haze',
    openSkyStrengths: {horizon: 1, zenith: 0.85},
    shifts: {
      sunColor: {hue: 0xffcc90, amount: 0.7, gain: 0.88},
      ambientColor: {hue: 0xecd4c0, amount: 0.5, gain: 0.92},
      zenithColor: {hue: 0x9c8c94, amount: 0.85, gain: 1.25},
      horizonColor: {hue: 0xecc490, amount: 1, gain: 0.9},
      floorColor: {hue: 0xb89484, amount: 1, gain: 0.52},
      glowColor: {hue: 0xffc070, amount: 0.9, gain: 0.9},
      sunGlowColor: {hue: 0xffa848, amount: 1, gain: 1.8},
      cloudLitColor: {hue: 0xffe0b8, amount: 0.9, gain: 0.8},
      cloudShadeColor: {hue: 0xc8a890, amount: 0.9, gain: 0.9},
      litTint: {hue: 0xffe0b4, amount: 0.7, gain: 0.92},
      shadeTint: {hue: 0xc0a4a0, amount: 0.7, gain: 1.1},
    },
    minShadowSoftness: 0.14,
  },
];
