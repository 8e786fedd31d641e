import type {CivicStyle} from '@veduta/painter/models/houses/parts/civicDesign';
import {listSurfaces} from '@veduta/painter/models/houses/parts/finishes';
import {COPPER_ROOFS, LIMEWASHES, RED_BRICKS, SLATES, TIN_ROOFS, WARM_STONES} from '@veduta/painter/models/houses/parts/swatches';
import {GOLD, LIMESTONE, PALE_STONE, WHITE_PAINT} from '@veduta/painter/models/parts';

/** Brick and limestone public buildings with white porticoes, shared by the North American kits. */
export const FEDERAL_CIVIC: CivicStyle = {
  palette: {wall: [...RED_BRICKS, LIMESTONE, PALE_STONE], roof: [...SLATES, ...COPPER_ROOFS.slice(1, 2)], trim: LIMEWASHES, accent: [...COPPER_ROOFS, GOLD]},
  arch: 'round',
  roofPitch: 0.6,
  crowns: ['domed', 'staged', 'pyramid', 'turreted'],
  porches: ['portico', 'portico', 'frontispiece'],
  cladding: 'masonry',
};

/** Brick and sandstone churches. */
export const GOTHIC_REVIVAL: CivicStyle = {
  ...FEDERAL_CIVIC,
  palette: {wall: [...RED_BRICKS, ...WARM_STONES], roof: SLATES, trim: [PALE_STONE], accent: COPPER_ROOFS},
  arch: 'pointed',
  roofPitch: 1.1,
  crowns: ['stoneSpire', 'needle', 'battlements', 'staged'],
};

/** White boarded churches and hotels. */
export const CARPENTER_GOTHIC: CivicStyle = {
  palette: {wall: listSurfaces('wood', 0xfaf5ea, 0xfaf5ea, 0xf8e8b8), roof: [...SLATES, ...TIN_ROOFS.slice(0, 2)], trim: LIMEWASHES, accent: [...COPPER_ROOFS, WHITE_PAINT]},
  arch: 'pointed',
  roofPitch: 0.95,
  crowns: ['staged', 'needle'],
  porches: ['portico'],
  cladding: 'clapboards',
};
