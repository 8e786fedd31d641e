import type {HouseType} from '@veduta/painter/models/houses/parts/houseType';
import type {Color, Environment, Landmark, Range} from '@veduta/painter/models/kit';

export const TOWN_SIZES = ['village', 'town', 'city'] as const;
export type TownSize = (typeof TOWN_SIZES)[number];

/** The house that a layout asks for. It is centred on its plot, with the street at +z. */
export interface HousePlot {
  width: number;
  depth: number;
  /** Including the ground floor. A layout may ask for as few as 1, to keep a landmark in view. */
  storeys: number;
  /** It ends a row or stands alone. */
  isCorner: boolean;
  hasShop: boolean;
  /** Keeps cottages out of cities. */
  townSize: TownSize;
}

/** The colours of the ground that a kit's houses stand on. */
export interface GroundPalette {
  paving: Color;
  /** Quays and terrace walls. */
  wall: Color;
  plinth: Color;
}

export type Faith = 'christian' | 'orthodox' | 'muslim' | 'hindu' | 'buddhist';

/** A place of worship suits only some countries. A centrepiece without a `faith` is civic, and every kit has one. */
export type Centrepiece = Landmark & {
  faith?: Faith;
  /** The design that version 1 layouts show, where it has since been replaced. */
  release1?: Landmark;
};

/** A region's architecture. */
export interface HouseKit {
  /** The types that suit a plot. A repeated type is picked more often. */
  listHouseTypes: (plot: HousePlot, environment: Environment) => readonly HouseType[];
  width: Range;
  depth: Range;
  storeys: Range;
  /** A house is about `storeys * storeyHeight + roofHeight` high. */
  storeyHeight: number;
  roofHeight: number;
  /** Between neighbours in a row: 0 for terraces. */
  gap: number;
  /** Enlarges small houses, so that a village does not become a scatter of roofs. */
  scale: number;
  maxHouseCount: number;
  palette: GroundPalette;
  /** Public buildings for towns without landmarks. Each varies with `builder.random`, which the place id seeds. */
  centrepieces: Record<string, Centrepiece>;
}
