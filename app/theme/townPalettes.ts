/** The left side is lit and the right side is in shade. */
type SideColors = Record<'left' | 'right', string>;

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

export const RED_ROOF_PALETTE: TownPalette = {
  plinth: '#142952',
  ground: '#F6E9D2',
  road: '#FFF9EE',
  water: '#63C3DD',
  wall: {left: '#FFF1D6', right: '#DDB9A6'},
  window: {left: '#52679C', right: '#3A4673'},
  roof: {left: '#F2775A', right: '#C24A4B'},
  flatRoof: '#FFF8EA',
  foliage: {left: '#78C48A', right: '#3F9670'},
};

export const BLUE_ROOF_PALETTE: TownPalette = {...RED_ROOF_PALETTE, roof: {left: '#4F7FE0', right: '#2A4C9F'}};
