import {createGardenCentrepiece, type Finishes, listSurfaces, type Palette} from '@veduta/painter/models/houses/parts';
import {type Builder, createRectangle, createRoundedRectangle, sampleRange} from '@veduta/painter/models/kit';
import {addHipRoof, addUplights, addWindowGrid, FLAGSTONES, POOL_WATER} from '@veduta/painter/models/parts';

const HOTEL_PALETTE: Palette = {
  wall: listSurfaces('plaster', 0xf8f0e0, 0xf8d8c0, 0xf4e4b8),
  roof: listSurfaces('tile', 0xd06c44, 0x48989c),
  trim: listSurfaces('plaster', 0xffffff),
  accent: listSurfaces('fabric', 0x30a0c8, 0xf08050, 0xf0c040),
};
const FLOOR_HEIGHT = 2.4;
const HOTEL_DEPTH = 7;
/** Each floor is this much narrower than the one below it. */
const FLOOR_SETBACK = 3;

function addPoolDeck(builder: Builder, {trim, accent}: Finishes, width: number): void {
  builder.addPrism(FLAGSTONES, {plan: createRoundedRectangle(width, 10, 2), height: 0.4});
  builder.addPrism(POOL_WATER, {plan: createRoundedRectangle(width * 0.62, 5, 2.4), height: 0.46, z: 1.4});
  builder.repeatAlong({length: width - 2, spacing: 4, y: 0.4, z: -2.6}, () => {
    builder.addCylinder(accent, {radius: 1.2, topRadius: 0, height: 0.6, sides: 8, y: 1.8});
    builder.addFeature(() => {
      builder.addCylinder(trim, {radius: 0.06, height: 1.9, sides: 4});
      builder.addBox(trim, {width: 0.7, height: 0.3, depth: 1.7, x: 1, z: 0.4});
    });
  });
}

/** Stepped floors of balconies above a pool. */
export const resortHotel = createGardenCentrepiece(HOTEL_PALETTE, (builder, finishes) => {
  const {wall, roof, trim} = finishes;
  const [baseWidth, floorCount] = [builder.random.nextBetween(24, 30), builder.random.nextInteger(4, 6)];
  const floorWidths = sampleRange(floorCount, (_fraction, floor) => baseWidth - floor * FLOOR_SETBACK);
  const windows = {height: FLOOR_HEIGHT, spacing: 2.3, storeyHeight: FLOOR_HEIGHT};
  builder.addAtPose({z: -5}, () => {
    floorWidths.forEach((width, floor) =>
      builder.addAtPose({y: floor * FLOOR_HEIGHT}, () => {
        builder.addBox(wall, {width, height: FLOOR_HEIGHT, depth: HOTEL_DEPTH});
        builder.addPrism(trim, {plan: createRoundedRectangle(width + FLOOR_SETBACK + 0.6, HOTEL_DEPTH + 2, 1.2), height: 0.55});
        addWindowGrid(builder, {...windows, width: width - 1, fill: [0.7, 0.66], z: HOTEL_DEPTH / 2});
        builder.mirrorX(() => addWindowGrid(builder, {...windows, width: HOTEL_DEPTH - 1, x: width / 2, yaw: 90}));
      }),
    );
    addHipRoof(builder, roof, {width: floorWidths[floorCount - 1], depth: HOTEL_DEPTH, height: 2.4, overhang: 1, y: floorCount * FLOOR_HEIGHT});
    addUplights(builder, {plan: createRectangle(baseWidth, HOTEL_DEPTH + 2)});
  });
  builder.addAtPose({z: 4.5}, () => addPoolDeck(builder, finishes, baseWidth));
});
