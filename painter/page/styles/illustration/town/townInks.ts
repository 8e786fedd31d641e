import {DataTexture} from 'three';

import {type Color, splitColor} from '@veduta/painter/models/kit';

/** Every colour of every model is printed with the nearest of these. */
export const TOWN_INKS: readonly Color[] = [
  ...[0xfffaf0, 0xfcecc8, 0xf4d4a0, 0xd8b088],
  ...[0xf8b0a8, 0xf08c58, 0xe44c34, 0xc86c38, 0x98443c, 0xf8c040],
  ...[0xc0d060, 0x7cb858, 0x3c9464, 0x1e685c],
  ...[0x90d4c0, 0x30b0b8, 0x2080a8, 0x8cb4d4, 0x4c6c9c, 0x28345c],
  ...[0xa8a4c8, 0x9c7cc8],
];

/** Equal to INK_LOOKUP_SIZE in shadeSurface.glsl. */
const LOOKUP_SIZE = 32;
/** A wrong hue is more noticeable than a wrong lightness. */
const CHROMA_WEIGHT = 1.1;

type Channels = readonly [number, number, number];

function toOpponentChannels([red, green, blue]: Channels): Channels {
  return [0.3 * red + 0.55 * green + 0.15 * blue, CHROMA_WEIGHT * (red - green), (CHROMA_WEIGHT * (red + green - 2 * blue)) / 4];
}

const INK_OPPONENTS = TOWN_INKS.map(ink => toOpponentChannels(splitColor(ink)));

export function findNearestInk(color: Channels): Color {
  const [lightness, redness, yellowness] = toOpponentChannels(color);
  let nearest = {index: 0, distance: Infinity};
  INK_OPPONENTS.forEach((ink, index) => {
    const distance = (ink[0] - lightness) ** 2 + (ink[1] - redness) ** 2 + (ink[2] - yellowness) ** 2;
    if (distance < nearest.distance) nearest = {index, distance};
  });
  return TOWN_INKS[nearest.index];
}

/** Returns a table of the nearest ink to each colour. Its rows are blue, and its columns are green and then red. */
export function createInkLookup(): DataTexture {
  const texels = new Uint8Array(4 * LOOKUP_SIZE ** 3);
  const toChannel = (position: number): number => (Math.floor(position) % LOOKUP_SIZE) / (LOOKUP_SIZE - 1);
  for (let index = 0; index < LOOKUP_SIZE ** 3; index++) {
    const ink = findNearestInk([toChannel(index), toChannel(index / LOOKUP_SIZE), toChannel(index / LOOKUP_SIZE ** 2)]);
    texels.set([ink >> 16, (ink >> 8) & 255, ink & 255], 4 * index);
  }
  return Object.assign(new DataTexture(texels, LOOKUP_SIZE ** 2, LOOKUP_SIZE), {needsUpdate: true});
}
