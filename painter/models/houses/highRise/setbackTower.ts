import {addLobby, LOBBY_HEIGHT} from '@veduta/painter/models/houses/highRise/towerParts';
import {addTimberTank, COPPER_ROOFS, type HouseType, listSurfaces} from '@veduta/painter/models/houses/parts';
import {shadeSurface} from '@veduta/painter/models/kit';
import {addHipRoof, addSetbacks, GOLD, PALE_STONE} from '@veduta/painter/models/parts';

/** A masonry tower with vertical piers, which steps back twice to a copper pyramid or a water tank. */
export const setbackTower: HouseType = {
  palette: {wall: listSurfaces('stone', 0xeee0c4, 0xc87454, 0xe4c498, 0xb0604c), roof: COPPER_ROOFS, trim: [PALE_STONE], accent: [GOLD]},
  build(builder, house) {
    const {wall, roof, trim, width, depth, height} = house;
    const shaftHeight = height - LOBBY_HEIGHT;
    const tiers = [0.58, 0.26, 0.16].map((fraction, index) => ({width: width - 0.4 - index * 1.5, depth: depth - 0.4 - index * 1.5, height: shaftHeight * fraction}));
    addLobby(builder, house);
    addSetbacks(builder, wall, {tiers, cornice: trim, piers: shadeSurface(wall, 1.06), windows: {spacing: 1.5, fill: [0.56, 0.62]}, y: LOBBY_HEIGHT});
    if (builder.random.nextBoolean()) addHipRoof(builder, roof, {...tiers[2], height: 2.8, overhang: 0, y: height});
    else builder.addAtPose({y: height}, () => addTimberTank(builder));
  },
};
