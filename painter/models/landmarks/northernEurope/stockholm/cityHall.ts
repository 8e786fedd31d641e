import {
  type Builder,
  createCircle,
  createRectangle,
  insetPolygon,
  type Landmark,
  listPoints,
  mirrorPolygon,
  shadeSurface,
  type Surface,
  toDegrees,
} from '@veduta/painter/models/kit';
import {
  addArcade,
  addColonnade,
  addCupola,
  addDome,
  addDrum,
  addFinial,
  addPeristyle,
  addRange,
  addUplights,
  addWindow,
  DARK_OPENING,
  GOLD,
  GRANITE,
  GREEN_COPPER,
  LIMESTONE,
  LIT_GLASS,
} from '@veduta/painter/models/parts';

const MONK_BRICK: Surface = {color: 0xa8543e, material: 'brick'};
const SLIT_WINDOWS = {spacing: 2, storeyHeight: 3.2, fill: [0.32, 0.5], shape: 'round'} as const;

const HALL = {width: 26, depth: 18, height: 11};
const RANGE_DEPTH = 5.4;
const TOWER = {plan: createRectangle(7.8, 7.8), height: 38, taper: 0.55};
/** The right half of one of the three crowns. */
const CROWN_OUTLINE = mirrorPolygon(listPoints([0.6, 0], [0.95, 1.15], [0.36, 0.65], [0, 1.35]));

function addLantern(builder: Builder): void {
  addDrum(builder, MONK_BRICK, {radius: 2.8, height: 2.6, glass: DARK_OPENING});
  builder.addCylinder(GREEN_COPPER, {radius: 3.2, height: 0.5, y: 2.6});
  addPeristyle(builder, GREEN_COPPER, {plan: createCircle(2.3, 10), height: 5, columnRadius: 0.27, y: 3});
  addDome(builder, GOLD, {radius: 1.2, shape: 'bell', y: 4.4});
  addDome(builder, GREEN_COPPER, {radius: 2.7, height: 3, shape: 'bell', y: 8});
  builder.repeatAt(createCircle(2.6, 10), () => builder.addSphere(GOLD, {radius: 0.24, y: 8.3}));
  builder.addSphere(GOLD, {radius: 0.7, y: 11.3});
  builder.addCylinder(GOLD, {radius: 0.17, height: 4, y: 11});
  builder.addLight({radius: 9, y: 4});
  for (const [x, y] of listPoints([0, 13.6], [-1.4, 15.7], [1.4, 15.7])) {
    builder.addBeam(GOLD, {from: [0, 14.6, 0], to: [x, y, 0], thickness: 0.16});
    builder.addExtrusion(GOLD, {outline: CROWN_OUTLINE, depth: 0.5, x, y, scale: 1.2});
  }
}

/** The hand-chipped bricks vary in tone, which keeps the sheer walls from looking flat. */
function addBrickPatches(builder: Builder, height: number): void {
  const {random} = builder;
  for (let y = 0.5; y < height; y += 0.4) {
    builder.addPanel(shadeSurface(MONK_BRICK, random.nextBetween(0.84, 1.18)), {width: 0.9, height: 0.34, x: random.nextBetween(-2.8, 2.8), y, layer: 0.5});
  }
}

function addTower(builder: Builder): void {
  const {plan, height, taper} = TOWER;
  const topPlan = insetPolygon(plan, taper);
  builder.addLoft(MONK_BRICK, {plan, rings: listPoints([0, 0], [height, taper])});
  builder.forEachFacade(plan, () =>
    builder.addAtPose({pitch: -toDegrees(taper / height)}, () => {
      builder.addFeature(() => builder.mirrorX(() => builder.addPanel(shadeSurface(MONK_BRICK, 0.84), {width: 0.35, height: height - 6, x: 2.2, y: 1})));
      builder.addTrim(() => addBrickPatches(builder, height - 5));
      for (const y of [8, 15, 22, 28]) addWindow(builder, {width: 0.55, height: 1.5, shape: 'round', y});
      builder.repeatAlong({length: 4.8, count: 3}, () => addWindow(builder, {width: 0.8, height: 2.4, shape: 'round', glass: DARK_OPENING, y: height - 3.8}));
    }),
  );
  builder.addLoft(GREEN_COPPER, {plan: topPlan, rings: listPoints([0, -0.4], [0.4, -0.4], [1.1, 0.8]), y: height});
  builder.repeatAt(topPlan, () => addFinial(builder, GOLD, {height: 1.8, y: height + 0.4}));
  builder.addAtPose({y: height + 1}, () => addLantern(builder));
}

function decorateLakeFacade(builder: Builder): void {
  builder.addFeature(() => builder.addPanel(LIT_GLASS, {width: 19, height: 3.2}));
  addArcade(builder, MONK_BRICK, {length: 20, height: 3.8, depth: 0.5, count: 9, fill: [0.76, 0.84], z: 0.3});
  builder.addFeature(() => addColonnade(builder, GRANITE, {length: 20, count: 10, height: 2.3, columnRadius: 0.28, z: 0.5}));
  builder.repeatAlong({length: 20, count: 9}, () => {
    addWindow(builder, {width: 0.9, height: 3.6, frame: LIMESTONE, hasBars: true, glass: LIT_GLASS, y: 4.8});
    builder.addFeature(() => builder.addSphere(GOLD, {radius: 0.28, y: 9.6}));
  });
}

function addCourtyardRanges(builder: Builder): void {
  const plan = createRectangle(HALL.width, HALL.depth);
  builder.forEachEdge(plan, ({index, width}) => {
    const windows = index === 0 ? undefined : SLIT_WINDOWS;
    addRange(builder, MONK_BRICK, {width: width - 0.1, depth: RANGE_DEPTH, height: HALL.height, roof: GREEN_COPPER, roofHeight: 3, isHipped: true, windows, z: -RANGE_DEPTH / 2});
    if (index === 0) decorateLakeFacade(builder);
  });
  builder.repeatAt(insetPolygon(plan, 1), () => addCupola(builder, MONK_BRICK, {radius: 1.3, height: 4.6, roof: GREEN_COPPER, shape: 'onion', finial: 'star', y: HALL.height}));
  addUplights(builder, {plan});
}

export const cityHall: Landmark = {
  site: 'waterfront',
  floodlight: 0xffc898,
  maxHiddenFraction: 0.08,
  build(builder) {
    builder.addAtPose({x: -2.6}, () => addCourtyardRanges(builder));
    builder.addAtPose({x: 12, z: 6}, () => addTower(builder));
    builder.addLight({radius: 20, x: 17, y: 14, z: 15});
  },
};
