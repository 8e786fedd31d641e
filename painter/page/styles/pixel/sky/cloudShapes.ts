import {interpolate, type Random, sampleRange} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';

/** An ellipse of cloud, in view units. Tones run from 0 in the deepest shade to 5 on a lit edge. */
export interface Lobe {
  x: number;
  y: number;
  width: number;
  height: number;
  tone: number;
  /** The tones that its lit side adds. */
  contrast: number;
}

/** The lobes of one cloud, from the back to the front. */
export interface CloudMass {
  lobes: Lobe[];
  /** The view y of its flat base. */
  base: number;
  /** From 0 to 1: how far it fades into the sky. */
  fade: number;
  isLitFromBelow: boolean;
}

/** `y` is a cloud's base. */
export interface CloudBounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** In view units. */
const MAX_LOBE_HEIGHT = 25;
const MIN_STRAND_HEIGHT = 1.6;
const ROW_OVERHANG = 16;

/** Returns tiers of lobes that narrow towards a leaning summit. The lower tiers stand in front, in more shade. */
export function createCumulus({x, y, width, height}: CloudBounds, lightSide: number, fade: number, random: Random): CloudMass {
  const lobeHeight = Math.min(MAX_LOBE_HEIGHT, height * 0.72, width * 0.36);
  const tierCount = Math.max(2, Math.round(height / (lobeHeight * 0.42)));
  const lean = random.nextBetween(-0.2, 0.2) * width;
  const lobes = sampleRange(tierCount, descent => {
    const tierWidth = width * interpolate(0.08, 0.9, descent ** 1.1) * random.nextBetween(0.85, 1.15);
    const tier = sampleRange(2 + Math.floor(tierWidth / (lobeHeight * 0.75)), (across): Lobe => {
      const size = lobeHeight * random.nextBetween(0.65, 1.1) * (1 - 0.7 * descent * Math.abs(across - 0.5));
      return {
        x: x + lean * (1 - descent) + (across - 0.5) * tierWidth + random.nextBetween(-0.2, 0.2) * size,
        y: y + (height - lobeHeight / 2) * (1 - descent) + random.nextBetween(-0.1, 0.2) * size,
        width: size * interpolate(1.1, 1.9, descent ** 2),
        height: size,
        tone: 2.4 - 1.5 * descent + 1.5 * (across - 0.5) * lightSide * Math.sqrt(descent) + random.nextBetween(-0.3, 0.3),
        contrast: 2.9,
      };
    });
    return random.shuffleItems(tier);
  }).flat();
  return {lobes, base: y, fade, isLitFromBelow: false};
}

/** Returns a few long, thin strands that overlap like steps. */
export function createStreak({x, y, width, height}: CloudBounds, fade: number, random: Random): CloudMass {
  const slant = random.pickItem([-1, 1]);
  const lobes = sampleRange(5, (along): Lobe => {
    const taper = 1.2 - Math.abs(along - 0.5) * 1.3;
    return {
      x: x + (along - 0.5) * width * 0.7,
      y: y + (slant * (along - 0.5) + random.nextBetween(-0.3, 0.3)) * height,
      width: width * random.nextBetween(0.3, 0.5),
      height: Math.max(MIN_STRAND_HEIGHT, height * taper * random.nextBetween(0.5, 0.9)),
      tone: 3.2,
      contrast: 2.2,
    };
  });
  return {lobes, base: VIEW.bottom, fade, isLitFromBelow: true};
}

interface CloudRow extends Pick<Lobe, 'y' | 'height' | 'tone' | 'contrast'>, Pick<CloudMass, 'fade' | 'isLitFromBelow'> {
  aspectRatio: number;
  /** How much higher its right end is than its middle, and how much higher both ends are. */
  tilt: number;
  curl: number;
  /** The tones that it gains towards the right. */
  sideLight: number;
}

/** Returns lobes across the whole picture. */
export function createCloudRow({y, height, tone, contrast, aspectRatio, tilt, curl, sideLight, fade, isLitFromBelow}: CloudRow, random: Random): CloudMass {
  const span = VIEW.width + 2 * ROW_OVERHANG;
  const lobes = sampleRange(2 + Math.ceil(span / (height * aspectRatio * 0.55)), (across): Lobe => {
    const side = 2 * across - 1;
    const size = height * random.nextBetween(0.7, 1.25);
    return {
      x: (side * span) / 2 + random.nextBetween(-0.3, 0.3) * size,
      y: y + tilt * side + curl * side ** 2 + random.nextBetween(-0.2, 0.2) * height,
      width: size * aspectRatio,
      height: size,
      tone: tone + sideLight * side,
      contrast,
    };
  });
  return {lobes: random.shuffleItems(lobes), base: 2 * VIEW.bottom, fade, isLitFromBelow};
}
