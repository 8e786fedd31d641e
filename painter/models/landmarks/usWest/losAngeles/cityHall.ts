import {type Builder, createRectangle, insetPolygon, type Landmark, listPoints, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBlock,
  addHipRoof,
  addPeristyle,
  addPodium,
  addRange,
  addStairs,
  addUplights,
  DARK_OPENING,
  GRANITE,
  LIT_GLASS,
  TERRACOTTA,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const WHITE_TERRACOTTA: Surface = {color: 0xf4eee0, material: 'stone'};
const CROWN_STONE: Surface = {...WHITE_TERRACOTTA, floodlight: 0xfff4e0};
const WINDOWS: WindowGridStyle = {spacing: 1.3, storeyHeight: 1.8, fill: [0.46, 0.6]};

const BASE = {width: 26, depth: 14, height: 5};
const WING = {width: 7, depth: 7.6, height: 9.5, x: 8};
const SHAFT = {width: 8.6, height: 38};
const TEMPLE = {width: 6.6, height: 5.6};
const PYRAMID = {height: 5.6, stepCount: 8};

/** Windows run up between solid corner buttresses, which step in below the crown. */
function addShaft(builder: Builder): void {
  const plan = createRectangle(SHAFT.width, SHAFT.width);
  addBlock(builder, WHITE_TERRACOTTA, {plan: insetPolygon(plan, -1), height: 16.5, cornice: WHITE_TERRACOTTA, windows: WINDOWS});
  addBlock(builder, WHITE_TERRACOTTA, {plan, height: SHAFT.height, piers: WHITE_TERRACOTTA, windows: WINDOWS});
  const rings = listPoints([0, 0], [SHAFT.height - 3, 0], [SHAFT.height - 3, 0.25], [SHAFT.height + 0.8, 0.3]);
  builder.repeatAt(insetPolygon(plan, 0.5), () => builder.addLoft(WHITE_TERRACOTTA, {plan: createRectangle(2, 2), rings}));
}

/** A colonnade under a stepped pyramid, after the Mausoleum at Halicarnassus, and the Lindbergh Beacon. */
function addCrown(builder: Builder): void {
  const plan = createRectangle(TEMPLE.width, TEMPLE.width);
  const pyramidBase = TEMPLE.height + 3;
  builder.addPrism(CROWN_STONE, {plan: insetPolygon(plan, -0.5), height: 1.4});
  builder.addPrism(LIT_GLASS, {plan: insetPolygon(plan, 0.6), height: TEMPLE.height, y: 1});
  addPeristyle(builder, CROWN_STONE, {plan, height: TEMPLE.height, columnRadius: 0.3, y: 1.4});
  builder.repeatAt(insetPolygon(plan, 0.2), () => builder.addBox(CROWN_STONE, {width: 1.2, height: TEMPLE.height + 1, depth: 1.2}));
  builder.addPrism(CROWN_STONE, {plan, height: 1.6, y: pyramidBase - 1.6});
  addPodium(builder, shadeSurface(CROWN_STONE, 0.9), {...PYRAMID, plan: createRectangle(0.9, 0.9), treadDepth: 0.35, y: pyramidBase});
  builder.addBeacon({color: 0xfff2cc, radius: 0.4, hasBeam: true, y: pyramidBase + PYRAMID.height + 0.3});
}

function addForecourt(builder: Builder): void {
  builder.addPanel(DARK_OPENING, {width: 10, height: 5.4, z: 0.3});
  addArcade(builder, WHITE_TERRACOTTA, {length: 11, height: 5, depth: 1, count: 5, y: 1.2, z: 0.8});
  addHipRoof(builder, TERRACOTTA, {width: 11, depth: 2, height: 0.9, y: 6.2, z: 0.3});
  addStairs(builder, GRANITE, {width: 11, height: 1.6, depth: 3.4});
}

export const cityHall: Landmark = {
  site: 'ground',
  apron: 'garden',
  floodlight: 0xc0b8d8,
  build(builder) {
    const plan = createRectangle(BASE.width, BASE.depth);
    addBlock(builder, WHITE_TERRACOTTA, {plan, height: BASE.height, cornice: WHITE_TERRACOTTA, windows: WINDOWS});
    builder.addPrism(GRANITE, {plan: insetPolygon(plan, 0.5), height: 0.2, y: BASE.height});
    builder.mirrorX(() =>
      addRange(builder, WHITE_TERRACOTTA, {...WING, roof: TERRACOTTA, roofHeight: 1.8, isHipped: true, cornice: WHITE_TERRACOTTA, windows: WINDOWS, y: BASE.height}),
    );
    addShaft(builder);
    builder.addAtPose({y: SHAFT.height}, () => addCrown(builder));
    builder.addAtPose({z: BASE.depth / 2}, () => addForecourt(builder));
    addUplights(builder, {plan});
  },
};
