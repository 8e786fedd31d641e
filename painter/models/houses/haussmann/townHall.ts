import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {type Builder, createRectangle, insetPolygon, type Surface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBlock,
  addCupola,
  addMansardRoof,
  addPortico,
  addSpire,
  addUplights,
  GREEN_COPPER,
  LIMESTONE,
  PALE_STONE,
  SLATE,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const WALLS: readonly Surface[] = [LIMESTONE, {color: 0xf3d6a4, material: 'stone'}, {color: 0xd08468, material: 'brick'}];
const WINDOWS: WindowGridStyle = {spacing: 2.1, storeyHeight: 3.4, fill: [0.48, 0.66], shape: 'round', frame: PALE_STONE, hasBars: true};
const DEPTH = 9;

function addPavilion(builder: Builder, wall: Surface, {width, depth, height, x}: {width: number; depth: number; height: number; x: number}): void {
  const plan = createRectangle(width, depth);
  builder.addAtPose({x}, () => {
    addBlock(builder, wall, {plan, height, cornice: PALE_STONE, windows: WINDOWS});
    builder.addFeature(() => builder.repeatAt(insetPolygon(plan, 0.2), () => builder.addBox(PALE_STONE, {width: 0.65, height: height - 0.2, depth: 0.65})));
    addMansardRoof(builder, SLATE, {width, depth, height: 3.8, dormers: PALE_STONE, y: height});
  });
}

function addBelfry(builder: Builder, y: number): void {
  const {random} = builder;
  const height = random.nextBetween(7.5, 11);
  addBlock(builder, PALE_STONE, {plan: createRectangle(3.8, 3.8), height, cornice: PALE_STONE, decorateFacade: () => builder.addClock({radius: 1.2, y: height - 2.2}), y});
  if (random.nextBoolean()) addCupola(builder, PALE_STONE, {radius: 1.6, height: 2.8, roof: random.pickItem([SLATE, GREEN_COPPER]), shape: 'bell', y: y + height});
  else addSpire(builder, SLATE, {radius: 2.1, height: 6.5, pinnacles: PALE_STONE, finial: 'spike', y: y + height});
}

/** A hôtel de ville with a clock belfry, and on larger ones a pavilion at each end. */
export const townHall: Centrepiece = {
  site: 'ground',
  apron: 'plaza',
  build(builder) {
    const {random} = builder;
    const wall = random.pickItem(WALLS);
    const width = random.nextBetween(18, 25);
    const height = random.pickItem([7.5, 10.6]);
    addPavilion(builder, wall, {width, depth: DEPTH, height, x: 0});
    if (width > 20.5) builder.mirrorX(() => addPavilion(builder, wall, {width: 5.4, depth: DEPTH + 1.8, height: height + 1.2, x: width / 2 - 2.4}));
    builder.addAtPose({z: 2}, () => addBelfry(builder, height));
    builder.addAtPose({z: DEPTH / 2}, () => {
      addArcade(builder, PALE_STONE, {length: 7.4, height: 3.6, depth: 1.8, count: 3, z: 0.9});
      addPortico(builder, PALE_STONE, {width: 7.2, depth: 1.7, height: height - 4.2, count: 4, roof: SLATE, y: 3.6});
    });
    addUplights(builder, {plan: createRectangle(width, DEPTH)});
  },
};
