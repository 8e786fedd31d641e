import {addDoor, type House, type HouseType, LIMEWASHES, listSurfaces, THATCHES} from '@veduta/painter/models/houses/parts';
import {type Builder, listPoints, scalePolygon} from '@veduta/painter/models/kit';
import {addWindow} from '@veduta/painter/models/parts';

const WALL_HEIGHT = 2.3;

function addThatchedDrum(builder: Builder, house: House, radius: number): void {
  const {wall, roof, accent} = house;
  const eaves = radius + 0.5;
  const thatch = listPoints([1, 0], [1, 0.06], [0.64, 0.4], [0.68, 0.41], [0.32, 0.72], [0.36, 0.73], [0.06, 0.97], [0, 1.12]);
  builder.addCylinder(wall, {radius, height: WALL_HEIGHT});
  builder.addFeature(() => builder.addCylinder(accent, {radius: radius + 0.02, height: 0.55}));
  builder.addLathe(roof, {profile: scalePolygon(thatch, eaves, eaves * 0.95), y: WALL_HEIGHT - 0.1});
  builder.addSmoke({size: 0.7, y: WALL_HEIGHT + eaves});
}

/** A round, thatched dwelling with a painted dado, and its granary. */
export const roundhouse: HouseType = {
  palette: {wall: listSurfaces('plaster', 0xdc9860, 0xf4e4c4, 0xcc8050), roof: THATCHES, trim: LIMEWASHES, accent: listSurfaces('plaster', 0x8c4030, 0x2c8c8c, 0x584038)},
  build(builder, house) {
    const radius = Math.min(house.width, house.depth) * 0.38;
    builder.addAtPose({x: -0.5, z: -0.2}, () => {
      addThatchedDrum(builder, house, radius);
      addDoor(builder, house, {z: radius});
      builder.repeatAround({count: 2, sweep: 130, radius}, () => addWindow(builder, {width: 0.55, height: 0.6, frame: house.trim, y: 1}));
    });
    builder.addAtPose({scale: 0.55, x: house.width / 2 - 0.8, z: house.depth / 2 - 0.9}, () => addThatchedDrum(builder, house, 1.5));
  },
};
