import {type Color, type Material, Random, type Surface} from '@veduta/painter/models/kit';

/** The four surfaces of one building. */
export interface Finishes {
  wall: Surface;
  roof: Surface;
  /** Window frames, cornices and posts. */
  trim: Surface;
  /** A house's doors and shutters, or a centrepiece's domes and spires. */
  accent: Surface;
}

/** The surfaces that a building picks its finishes from. A repeated entry is picked more often. */
export type Palette = Record<keyof Finishes, readonly Surface[]>;

export function listSurfaces(material: Material, ...colors: Color[]): Surface[] {
  return colors.map(color => ({color, material}));
}

export function pickFinishes(random: Random, {wall, roof, trim, accent}: Palette): Finishes {
  return {wall: random.pickItem(wall), roof: random.pickItem(roof), trim: random.pickItem(trim), accent: random.pickItem(accent)};
}
