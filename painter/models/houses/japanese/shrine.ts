import {addTimberHall, createGardenCentrepiece, createMass, DARK_WOODS, GREY_TILES, LIMEWASHES, listSurfaces, type Palette} from '@veduta/painter/models/houses/parts';
import {listPoints} from '@veduta/painter/models/kit';
import {addStairs, addStoneLantern, addTorii, GRANITE, PALE_STONE, SHRINE_VERMILION} from '@veduta/painter/models/parts';

export const SHRINE_PALETTE: Palette = {
  wall: LIMEWASHES,
  roof: [...GREY_TILES, ...listSurfaces('roof', 0x58a08c)],
  trim: [SHRINE_VERMILION, SHRINE_VERMILION, ...DARK_WOODS.slice(1, 2)],
  accent: listSurfaces('wood', 0xf8ecd0, 0xf0bd45),
};

/** A town's shrine: a hall on a stone platform, behind a torii and a pair of lanterns. */
export const shrine = createGardenCentrepiece(SHRINE_PALETTE, (builder, finishes) => {
  const {random} = builder;
  const hall = createMass(finishes, {width: random.nextBetween(12, 16), depth: 8, height: 4.8});
  const platformHeight = random.nextBetween(1.4, 3);
  builder.addAtPose({z: -4}, () => {
    builder.addLoft(GRANITE, {plan: hall.plan, rings: listPoints([0, -2.4], [platformHeight, -2])});
    addStairs(builder, PALE_STONE, {width: 4.4, height: platformHeight, depth: 3, z: hall.depth / 2 + 2});
    builder.addAtPose({y: platformHeight}, () => addTimberHall(builder, hall, random.nextInteger(1, 2)));
  });
  addTorii(builder, {height: random.nextBetween(7, 9), z: 9});
  builder.repeatAt(listPoints([-5.6, 6], [5.6, 6]), () => addStoneLantern(builder));
});
