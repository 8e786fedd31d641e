import {listSurfaces} from '@veduta/painter/models/houses/parts/finishes';
import type {Surface} from '@veduta/painter/models/kit';

export const LIMEWASHES = listSurfaces('plaster', 0xfcf8ee, 0xf8f1e2);
export const PASTEL_RENDERS = listSurfaces('plaster', 0xf6d488, 0xf2b4a0, 0xb8d8b0, 0xa8cce0, 0xfaecd0, 0xf0b870);
export const OCHRE_RENDERS = listSurfaces('plaster', 0xf2d29c, 0xeeb860, 0xf6e4c4, 0xe8987c, 0xf8ead0, 0xe08c58, 0xf2c0a4);
export const TROPICAL_PAINTS = listSurfaces('plaster', 0x54c4bc, 0xf8cc50, 0xf490a0, 0xf89c5c, 0x7cb8ec, 0xfaf3e2, 0xb0d878);
export const DESERT_RENDERS = listSurfaces('plaster', 0xf2d8a4, 0xe8bc80, 0xfaecd0, 0xdca870, 0xecbc98);
export const RED_BRICKS = listSurfaces('brick', 0xc8684c, 0xbc5a44, 0xd47c56, 0xb4644c);
export const WARM_STONES = listSurfaces('stone', 0xe6cc98, 0xd8c0a0, 0xeedab4);
export const DARK_WOODS = listSurfaces('wood', 0x6a4430, 0x7c4c30, 0x583c30);

export const CLAY_TILES = listSurfaces('tile', 0xd06c44, 0xc05c40, 0xdc8450, 0xc8744c);
export const GREY_TILES = listSurfaces('tile', 0x68748c, 0x7c8694, 0x5c6880);
export const SLATES = listSurfaces('roof', 0x5c6880, 0x6a7488, 0x505c78);
export const TIN_ROOFS = listSurfaces('roof', 0xcc5040, 0x3c9490, 0xd0784c, 0xb4c0c8, 0x4880b8);
export const COPPER_ROOFS = listSurfaces('roof', 0x58ac94, 0x3c8c7c, 0x566a8a);
export const THATCHES = listSurfaces('fabric', 0xd0a860, 0xbc9458);
export const FELT_DECKS = listSurfaces('concrete', 0x74788c, 0x8c8c9c, 0xb09884);
export const TERRACE_DECKS = listSurfaces('concrete', 0xd89870, 0xdcd0bc, 0xc8bcac, 0xcc8064);

export const DOOR_PAINTS = listSurfaces('wood', 0xc83c34, 0x2b7a62, 0x2c5890, 0xe8b030, 0x30384c);
export const SHUTTER_PAINTS = listSurfaces('wood', 0x3c7c58, 0x7a4c34, 0x4c8c9c, 0x2f6c58);
export const BLUE_PAINTS = listSurfaces('wood', 0x2468c0, 0x2c88d0, 0x1c9898);
export const BRIGHT_CLOTHS = listSurfaces('fabric', 0xe04840, 0xf4b830, 0x3888d0, 0x30a880, 0xec7098, 0xf08038);

export const FOOTING_STONE: Surface = {color: 0xb4aca0, material: 'stone'};
