import type {Color, Surface, SurfacePattern} from '@veduta/painter/models/kit';

/** The bright colours that cars, clothes and canopies share. */
export const TOY_COLORS: readonly Color[] = [0xe5483c, 0xf6c23e, 0x3f86cf, 0x35a596, 0xf08a4b];

export const CREAM: Color = 0xf7f3ea;
export const TUK_TUK_COLORS: readonly Color[] = [0x2c9458, 0x2c9458, 0x3070c0];
export const TUK_TUK_HOOD: Color = 0xf6c830;

export function createPaint(color: Color): Surface {
  return {color, material: 'gloss'};
}

export function createFabric(color: Color): Surface {
  return {color, material: 'fabric'};
}

/** Alternates `color` with cream from side to side. */
export function createStripes(color: Color): SurfacePattern {
  return (_row, column) => createFabric(column % 2 === 0 ? color : CREAM);
}
