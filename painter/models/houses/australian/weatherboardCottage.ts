import {laceTerrace} from '@veduta/painter/models/houses/australian/laceTerrace';
import {verandaHouse} from '@veduta/painter/models/houses/common/verandaHouse';
import {addWing, type HouseType, listSurfaces} from '@veduta/painter/models/houses/parts';
import {listPoints} from '@veduta/painter/models/kit';
import {STEEL} from '@veduta/painter/models/parts';

const TANK_RADIUS = 0.65;

/** A weatherboard house under corrugated iron, with a veranda and a rainwater tank. */
export const weatherboardCottage: HouseType = {
  palette: {...laceTerrace.palette, wall: listSurfaces('wood', 0xfaf0d4, 0xf4dc98, 0xb8d8d0, 0xa8c8e0)},
  maxStoreys: 2,
  build(builder, house) {
    addWing(builder, house, {width: house.width - TANK_RADIUS * 2, x: -TANK_RADIUS}, body => verandaHouse.build(builder, body));
    const tank = listPoints([TANK_RADIUS, 0], [TANK_RADIUS, 1.7], [0, 1.95]);
    builder.addFeature(() => builder.addLathe(STEEL, {profile: tank, x: house.width / 2 - TANK_RADIUS + 0.1, z: -house.depth * 0.25}));
  },
};
