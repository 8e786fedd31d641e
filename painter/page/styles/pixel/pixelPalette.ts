import {DataTexture, LinearFilter, RGFormat} from 'three';

import {type Point3, splitColor} from '@veduta/painter/models/kit';
import type {Uniforms} from '@veduta/painter/page/gpu/layer';
import type {SceneContext} from '@veduta/painter/page/stage/stage';

/** Each ramp runs from a cool shadow to a warm highlight. Their order is that of the RAMP constants in include/palette.glsl. */
export const RAMPS = {
  water: [0x101c44, 0x143868, 0x185c8c, 0x1c88ac, 0x30b4c4, 0x70dcd8, 0xd8fcf4],
  snow: [0x28305c, 0x485890, 0x7084c0, 0x98acdc, 0xbccdf0, 0xdfe8fc, 0xffffff],
  gold: [0x402028, 0x784030, 0xb06c28, 0xe09c28, 0xf8c838, 0xffe070, 0xfff8c0],
  slate: [0x141834, 0x222c54, 0x344474, 0x4c6094, 0x6c88b8, 0x98b4d8, 0xc8e0f4],
  pine: [0x0c1c28, 0x10343c, 0x185448, 0x28785c, 0x48a078, 0x88c8a8, 0xc8ecdc],
  brown: [0x2c1830, 0x50283c, 0x7c4440, 0xa86844, 0xd09454, 0xecbc74, 0xfce0a4],
  stone: [0x2a2040, 0x54405c, 0x8c7078, 0xbc9c90, 0xdfc0a0, 0xf6e2bc, 0xfff8e0],
  grey: [0x1c1c38, 0x383858, 0x585c7c, 0x7c809c, 0xa8acc4, 0xd4d8e8, 0xfcfcfc],
  taupe: [0x241c34, 0x484058, 0x706478, 0x988c94, 0xbcacac, 0xd8ccc0, 0xf8f0e8],
  pink: [0x341440, 0x642460, 0x9c3c7c, 0xd06898, 0xf098b4, 0xfcc4d0, 0xfff0f0],
  clay: [0x341828, 0x642c34, 0x9c4434, 0xc8643c, 0xe88c5c, 0xf4bc98, 0xffe0c4],
  red: [0x300c30, 0x641838, 0xa02438, 0xd83c3c, 0xf46c50, 0xfc9c7c, 0xffccb0],
  grass: [0x14282c, 0x1c4840, 0x2c7048, 0x54984c, 0x84b854, 0xb8d868, 0xe8f4a0],
  olive: [0x242428, 0x40482c, 0x647438, 0x90a04c, 0xb8bc68, 0xdcd890, 0xf8f0c0],
  blue: [0x141450, 0x1c2c80, 0x2850b0, 0x3880d8, 0x60acf0, 0x98d4fc, 0xd8f0ff],
  violet: [0x1c1440, 0x38286c, 0x584098, 0x8064c4, 0xa88ce0, 0xccb8f4, 0xece4ff],
  brick: [0x2c1430, 0x54243c, 0x843c48, 0xb05858, 0xd48074, 0xf0b09c, 0xffdcc8],
  teal: [0x101c30, 0x1c3c50, 0x2c6468, 0x488c84, 0x70b8a4, 0xa4dcc4, 0xdcf8e0],
  orange: [0x3c1828, 0x782c28, 0xb84c24, 0xe87424, 0xfca040, 0xffc878, 0xffe8b8],
  sand: [0x302034, 0x60404c, 0x946c5c, 0xc09870, 0xe4c08c, 0xf8e0ac, 0xfff8d4],
} as const;

/** Levels per channel of the lookup table. Equal to LOOKUP_SIZE in include/palette.glsl. */
const LOOKUP_SIZE = 32;
/** A wrong hue shows more than a wrong brightness. */
const CHROMA_WEIGHT = 1.6;

export interface PaletteEntry {
  ramp: number;
  shade: number;
}

/** Returns brightness and two opponent colour axes. */
function toOpponentSpace([red, green, blue]: Point3): Point3 {
  return [0.3 * red + 0.55 * green + 0.15 * blue, CHROMA_WEIGHT * 0.7 * (red - green), CHROMA_WEIGHT * 0.5 * ((red + green) / 2 - blue)];
}

/** Only these ramps start at white. On any other, a white wall would take a strong hue in the shade. */
const WHITE_RAMPS: readonly string[] = ['snow', 'stone', 'grey', 'taupe'];

/** The darkest shade is kept for outlines. */
const SURFACE_ENTRIES = Object.entries(RAMPS).flatMap(([name, colors], ramp) =>
  colors.map((color, shade) => ({ramp, shade, point: toOpponentSpace(splitColor(color))})).slice(1, WHITE_RAMPS.includes(name) ? undefined : -1),
);

export function findNearestEntry(channels: Point3): PaletteEntry {
  const target = toOpponentSpace(channels);
  let nearest = SURFACE_ENTRIES[0];
  let minDistance = Infinity;
  for (const entry of SURFACE_ENTRIES) {
    const brightnessDistance = (entry.point[0] - target[0]) ** 2;
    if (brightnessDistance >= minDistance) continue;
    const distance = brightnessDistance + (entry.point[1] - target[1]) ** 2 + (entry.point[2] - target[2]) ** 2;
    if (distance >= minDistance) continue;
    nearest = entry;
    minDistance = distance;
  }
  return nearest;
}

/** Maps each colour to its ramp and shade. Red and green run along a row, and blue selects the row. */
function createLookupTexture(): DataTexture {
  const entries = new Uint8Array(LOOKUP_SIZE ** 3 * 2);
  const toChannel = (index: number, stride: number): number => (Math.floor(index / stride) % LOOKUP_SIZE) / (LOOKUP_SIZE - 1);
  for (let index = 0; index < LOOKUP_SIZE ** 3; index++) {
    const {ramp, shade} = findNearestEntry([toChannel(index, 1), toChannel(index, LOOKUP_SIZE), toChannel(index, LOOKUP_SIZE ** 2)]);
    entries[index * 2] = ramp;
    entries[index * 2 + 1] = shade;
  }
  return new DataTexture(entries, LOOKUP_SIZE ** 2, LOOKUP_SIZE, RGFormat);
}

function createRampTexture(): DataTexture {
  const ramps = Object.values(RAMPS);
  const bytes = ramps.flat().flatMap(color => [...splitColor(color), 1].map(channel => Math.round(channel * 255)));
  return Object.assign(new DataTexture(Uint8Array.from(bytes), ramps[0].length, ramps.length), {minFilter: LinearFilter, magFilter: LinearFilter});
}

/** Returns the uniforms of include/palette.glsl. */
export function createPaletteUniforms({passes}: SceneContext): Uniforms {
  const [uRamps, uRampLookup] = [createRampTexture(), createLookupTexture()].map(texture => passes.trackResource(Object.assign(texture, {needsUpdate: true})));
  return {uRamps, uRampLookup};
}
