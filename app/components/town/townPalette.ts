import type {Side} from '@veduta/app/components/town/townGeometry';

/** The left side is lit and the right side is in shade. */
type SideColors = Record<Side, string>;

export interface TownPalette {
  plinth: string;
  ground: string;
  road: string;
  water: string;
  wall: SideColors;
  window: SideColors;
  roof: SideColors;
  flatRoof: string;
  foliage: SideColors;
  /** The colour of lit windows and street lamps. They are off when it is absent. */
  lampLight?: string;
}
