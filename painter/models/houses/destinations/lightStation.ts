import {createGardenCentrepiece, listSurfaces, type Palette} from '@veduta/painter/models/houses/parts';
import {createRoundedRectangle} from '@veduta/painter/models/kit';
import {addLighthouse} from '@veduta/painter/models/life/attractions';
import {addGableRoof, addUplights, addWindowGrid} from '@veduta/painter/models/parts';

const COTTAGE_PALETTE: Palette = {
  wall: listSurfaces('plaster', 0xfaf5ea),
  roof: listSurfaces('roof', 0xc84838, 0x40608c),
  trim: listSurfaces('wood', 0x3878a8, 0x388868),
  accent: listSurfaces('masonry', 0xa8a098),
};
const COTTAGE = {depth: 5, height: 3};

/** A lighthouse with its keeper's cottage. */
export const lightStation = createGardenCentrepiece(COTTAGE_PALETTE, (builder, {wall, roof, trim, accent}) => {
  const width = builder.random.nextBetween(6.5, 10.5);
  const {depth, height} = COTTAGE;
  const plan = createRoundedRectangle(width + 9, 9, 3);
  builder.addPrism(accent, {plan, height: 0.6});
  builder.addAtPose({x: width / 2, y: 0.6, scale: builder.random.nextBetween(1, 1.25)}, () => addLighthouse(builder));
  builder.addAtPose({x: -2.6, y: 0.6}, () => {
    builder.addBox(wall, {width, height, depth});
    addGableRoof(builder, roof, {width: depth, depth: width, height: 2.2, wall, y: height, yaw: 90});
    addWindowGrid(builder, {width: width - 1, height, spacing: 2.1, storeyHeight: height, frame: trim, hasBars: true, z: depth / 2});
    builder.addBox(wall, {width: 0.8, height: 6.2, depth: 0.8, x: 1 - width / 2});
  });
  addUplights(builder, {plan});
});
