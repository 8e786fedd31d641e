import {addTimberHall, createGardenCentrepiece, createMass, DARK_WOODS, GREY_TILES, LIMEWASHES, listSurfaces, type Palette} from '@veduta/painter/models/houses/parts';
import {type Builder, createParabola, listPoints, type Surface} from '@veduta/painter/models/kit';
import {addStairs, DARK_IRON, GRANITE, LAMP_GLASS, PALE_STONE} from '@veduta/painter/models/parts';

const VERMILION: Surface = {color: 0xe04828, material: 'wood'};

export const SHRINE_PALETTE: Palette = {
  wall: LIMEWASHES,
  roof: [...GREY_TILES, ...listSurfaces('roof', 0x58a08c)],
  trim: [VERMILION, VERMILION, ...DARK_WOODS.slice(1, 2)],
  accent: listSurfaces('wood', 0xf8ecd0, 0xf0bd45),
};

function addTorii(builder: Builder, height: number): void {
  const halfSpan = height * 0.36;
  const lintel = createParabola({from: [-halfSpan * 1.6, height + 0.4, 0], to: [halfSpan * 1.6, height + 0.4, 0], rise: -0.45, pointCount: 7});
  builder.mirrorX(() => builder.addCylinder(VERMILION, {radius: 0.42, height, x: halfSpan}));
  builder.addBox(VERMILION, {width: halfSpan * 2.7, height: 0.5, depth: 0.4, y: height * 0.74});
  builder.addWire(VERMILION, {path: lintel, thickness: 0.55, depth: 0.7});
  builder.addWire(DARK_IRON, {path: lintel, thickness: 0.3, depth: 0.95, y: 0.4});
}

function addStoneLantern(builder: Builder): void {
  builder.addCylinder(GRANITE, {radius: 0.55, topRadius: 0.3, height: 1.6, sides: 6});
  builder.addBox(LAMP_GLASS, {width: 0.65, height: 0.6, depth: 0.65, y: 1.6});
  builder.addCylinder(GRANITE, {radius: 0.9, topRadius: 0, height: 0.7, sides: 4, y: 2.2});
  builder.addLight({radius: 6, y: 1.9});
}

/** A town's shrine: a hall on a stone platform, behind a torii and a pair of lanterns. */
export const shrine = createGardenCentrepiece(SHRINE_PALETTE, (builder, finishes) => {
  const {random} = builder;
  const hall = createMass(finishes, {width: random.nextBetween(12, 16), depth: 8, height: 4.8});
  const platformHeight = random.nextBetween(1.4, 3);
  builder.place({z: -4}, () => {
    builder.addLoft(GRANITE, {plan: hall.plan, rings: listPoints([0, -2.4], [platformHeight, -2])});
    addStairs(builder, PALE_STONE, {width: 4.4, height: platformHeight, depth: 3, z: hall.depth / 2 + 2});
    builder.place({y: platformHeight}, () => addTimberHall(builder, hall, random.nextInteger(1, 2)));
  });
  builder.place({z: 9}, () => addTorii(builder, random.nextBetween(7, 9)));
  builder.repeatAt(listPoints([-5.6, 6], [5.6, 6]), () => addStoneLantern(builder));
});
