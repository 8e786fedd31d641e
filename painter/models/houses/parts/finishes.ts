import {type Color, type Material, Random, sampleRange, type Surface} from '@veduta/painter/models/kit';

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

/** How many houses take a town's usual finish for each one that picks freely. */
const USUAL_FINISH_WEIGHTS = {wall: 1, roof: 3};

/** Returns `palette` with one wall and one roof made more common, as a town's own stone and tiles would be. */
export function weightPalette(palette: Palette, paletteSeed: number | undefined): Palette {
  if (paletteSeed === undefined) return palette;
  const random = new Random(paletteSeed);
  function addWeight(surfaces: readonly Surface[], weight: number): Surface[] {
    const usual = random.pickItem(surfaces);
    return [...surfaces, ...sampleRange(surfaces.length * weight, () => usual)];
  }
  return {...palette, wall: addWeight(palette.wall, USUAL_FINISH_WEIGHTS.wall), roof: addWeight(palette.roof, USUAL_FINISH_WEIGHTS.roof)};
}
