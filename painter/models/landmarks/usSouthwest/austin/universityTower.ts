import {type Builder, type Color, createRectangle, insetPolygon, type Landmark, type Surface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBalustrade,
  addBand,
  addBlock,
  addFinial,
  addPeristyle,
  addPodium,
  addRange,
  addUplights,
  addWindow,
  addWindowGrid,
  DARK_OPENING,
  GOLD,
  LIMESTONE,
  LIT_GLASS,
  PALE_STONE,
  TERRACOTTA,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const BURNT_ORANGE: Color = 0xf07c08;
const SHAFT_STONE: Surface = {...LIMESTONE, floodlight: BURNT_ORANGE};
const BRONZE_SPANDRELS: Surface = {color: 0x9c7850, material: 'plaster', floodlight: BURNT_ORANGE};
const WINDOWS: WindowGridStyle = {spacing: 1.9, storeyHeight: 3.2, frame: PALE_STONE, hasBars: true};
const TILED_ROOF = {roof: TERRACOTTA, roofHeight: 2, isHipped: true, cornice: PALE_STONE, windows: WINDOWS};

const MAIN_BUILDING = {width: 16, depth: 7, height: 9, z: 3.5};
const SIDE_WING = {width: 5, depth: 16, height: 7, x: 10};
const SHAFT = {width: 7.6, height: 38, z: -3.4};
const CLOCK_STAGE = {width: 6, height: 6};
const BELFRY = {width: 3.8, height: 6};

/** Three strips of windows with bronze spandrels run up each face, below the observation deck. */
function addShaft(builder: Builder): void {
  const plan = createRectangle(SHAFT.width, SHAFT.width);
  const stripHeight = SHAFT.height - 6;
  const addStrip = (): void => {
    builder.addFeature(() => builder.addPanel(BRONZE_SPANDRELS, {width: 0.95, height: stripHeight}));
    addWindowGrid(builder, {width: 1, height: stripHeight, spacing: 1, storeyHeight: 1.7, fill: [0.8, 0.58]});
    addWindow(builder, {width: 0.95, height: 3, frame: PALE_STONE, y: stripHeight + 1.6});
  };
  addBlock(builder, SHAFT_STONE, {plan, height: SHAFT.height, cornice: SHAFT_STONE, decorateFacade: () => builder.repeatAlong({length: 5.4, count: 3}, addStrip)});
  addBand(builder, SHAFT_STONE, {plan, height: 0.4, y: stripHeight + 0.6});
  addBalustrade(builder, PALE_STONE, {plan, y: SHAFT.height});
  for (const y of [12, 24]) addUplights(builder, {plan, color: BURNT_ORANGE, y});
}

/** Four gilded clocks, under a belfry in the form of a Doric temple. */
function addCrown(builder: Builder): void {
  const clockPlan = createRectangle(CLOCK_STAGE.width, CLOCK_STAGE.width);
  const belfryPlan = createRectangle(BELFRY.width, BELFRY.width);
  addBlock(builder, PALE_STONE, {plan: clockPlan, height: CLOCK_STAGE.height, cornice: PALE_STONE, decorateFacade: () => builder.addClock({radius: 1.8, rim: GOLD, y: 3.1})});
  builder.addAtPose({y: CLOCK_STAGE.height}, () => {
    builder.repeatAt(insetPolygon(clockPlan, 0.2), () => addFinial(builder, PALE_STONE, {height: 1.8}));
    builder.addPrism(LIT_GLASS, {plan: insetPolygon(belfryPlan, 0.7), height: BELFRY.height - 0.5});
    addPeristyle(builder, PALE_STONE, {plan: belfryPlan, height: BELFRY.height, columnRadius: 0.28});
    addPodium(builder, PALE_STONE, {plan: insetPolygon(belfryPlan, 0.4), height: 1.4, stepCount: 2, y: BELFRY.height});
    builder.addBeacon({y: BELFRY.height + 1.6});
  });
}

export const universityTower: Landmark = {
  site: 'ground',
  apron: 'garden',
  build(builder) {
    const frontZ = MAIN_BUILDING.z + MAIN_BUILDING.depth / 2;
    addRange(builder, LIMESTONE, {...MAIN_BUILDING, ...TILED_ROOF});
    builder.mirrorX(() => addRange(builder, LIMESTONE, {...SIDE_WING, ...TILED_ROOF}));
    builder.addPanel(DARK_OPENING, {width: 14, height: 3.8, z: frontZ + 0.1});
    addArcade(builder, PALE_STONE, {length: 15, height: 4.2, depth: 0.9, count: 7, z: frontZ + 0.55});
    builder.addAtPose({z: SHAFT.z}, () => {
      addShaft(builder);
      builder.addAtPose({y: SHAFT.height}, () => addCrown(builder));
    });
    addUplights(builder, {plan: createRectangle(25, SIDE_WING.depth)});
  },
};
