import type {Centrepiece, Faith} from '@veduta/painter/models/houses/houseKit';
import type {Cladding} from '@veduta/painter/models/houses/parts/cladding';
import {type Finishes, type Palette, pickFinishes} from '@veduta/painter/models/houses/parts/finishes';
import type {GableShape} from '@veduta/painter/models/houses/parts/gables';
import type {Mass} from '@veduta/painter/models/houses/parts/mass';
import type {TowerCrown} from '@veduta/painter/models/houses/parts/towerCrowns';
import {type ArchShape, type Builder, Random} from '@veduta/painter/models/kit';
import type {DomeShape} from '@veduta/painter/models/parts';

export type Porch = 'portico' | 'arcade' | 'frontispiece' | 'iwan';

/** A region's vocabulary for public buildings. Each town picks one entry of every list. */
export interface CivicStyle {
  palette: Palette;
  arch: ArchShape;
  /** A roof's rise over half its span. 0 gives flat roofs. */
  roofPitch: number;
  crowns: readonly TowerCrown[];
  porches: readonly Porch[];
  /** Without them, gables are plain. */
  gables?: readonly GableShape[];
  dome?: DomeShape;
  cladding?: Cladding;
  /** Keeps roofs straight under a `tiered` crown, which otherwise gives a civic building curved ones. */
  hasStraightEaves?: boolean;
}

/** One town's choices from a `CivicStyle`. */
export interface CivicDesign extends Finishes, Pick<CivicStyle, 'arch' | 'roofPitch' | 'dome' | 'cladding' | 'hasStraightEaves'> {
  crown: TowerCrown;
  porch: Porch;
  gable?: GableShape;
}

export type CivicMass = CivicDesign & Mass;

function pickDesign(random: Random, {palette, crowns, porches, gables, ...shared}: CivicStyle): CivicDesign {
  return {...shared, ...pickFinishes(random, palette), crown: random.pickItem(crowns), porch: random.pickItem(porches), gable: gables && random.pickItem(gables)};
}

/** Returns a centrepiece on a square, which runs `build` with a design picked from `style`. */
export function createCentrepiece(style: CivicStyle, build: (builder: Builder, design: CivicDesign) => void, faith?: Faith): Centrepiece {
  return {site: 'ground', apron: 'plaza', faith, build: builder => build(builder, pickDesign(builder.random, style))};
}

/** Returns a centrepiece in a garden, which runs `build` with finishes picked from `palette`. */
export function createGardenCentrepiece(palette: Palette, build: (builder: Builder, finishes: Finishes) => void, faith?: Faith): Centrepiece {
  return {site: 'ground', apron: 'garden', faith, build: builder => build(builder, pickFinishes(builder.random, palette))};
}
