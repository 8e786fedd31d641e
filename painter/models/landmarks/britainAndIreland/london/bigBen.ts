import {type Builder, createRectangle, type Landmark, listPoints, type Surface} from '@veduta/painter/models/kit';
import {
  addBalustrade,
  addBand,
  addBlock,
  addFinial,
  addFlagpole,
  addGabledDormer,
  addPinnacle,
  addRange,
  addTurret,
  addUplights,
  GOLD,
  LIT_GLASS,
  UNITED_KINGDOM_FLAG,
} from '@veduta/painter/models/parts';

const HONEY_STONE: Surface = {color: 0xdfbf84, material: 'stone'};
const TRACERY: Surface = {color: 0xf0d7a2, material: 'stone'};
const IRON_ROOF: Surface = {color: 0x566478, material: 'roof'};
const PRUSSIAN_BLUE: Surface = {color: 0x1f3866, material: 'plaster', floodlight: 0};
/** The belfry is lit green after dark. */
const BELFRY_OPENING: Surface = {color: 0x2f6a50, material: 'neon', emission: 0.9};
const PANELLING = {cornice: TRACERY, piers: TRACERY};

const SHAFT = {plan: createRectangle(8, 8), height: 34};
const CLOCK_STAGE = {plan: createRectangle(9.6, 9.6), height: 9.6};
const BELFRY_HEIGHT = 3.8;
const PALACE = {width: 20, depth: 9, height: 10};

function addShaft(builder: Builder): void {
  addBlock(builder, HONEY_STONE, {...SHAFT, ...PANELLING, windows: {spacing: 1.3, storeyHeight: 5.6, fill: [0.3, 0.66], shape: 'pointed'}});
  for (let y = 0; y < SHAFT.height - 1; y += 5.6) addBand(builder, TRACERY, {plan: SHAFT.plan, height: 0.5, projection: 0.26, y});
  builder.repeatAt(SHAFT.plan, () => builder.addCylinder(TRACERY, {radius: 0.7, height: SHAFT.height, sides: 8}));
  builder.addLoft(TRACERY, {plan: CLOCK_STAGE.plan, rings: listPoints([-1.8, 0.8], [-0.4, -0.3], [0.2, -0.3]), y: SHAFT.height});
  addUplights(builder, {plan: SHAFT.plan});
}

function addClockStage(builder: Builder): void {
  addBlock(builder, HONEY_STONE, {...CLOCK_STAGE, cornice: TRACERY});
  builder.forEachFacade(CLOCK_STAGE.plan, () => {
    builder.addFeature(() => builder.addPanel(GOLD, {width: 8.1, height: 8.1, y: 0.6}));
    builder.addClock({radius: 3.35, rim: PRUSSIAN_BLUE, hands: PRUSSIAN_BLUE, y: 4.65});
  });
  builder.repeatAt(CLOCK_STAGE.plan, () => addTurret(builder, TRACERY, {radius: 0.55, height: CLOCK_STAGE.height + 1.6, capHeight: 2.6, finial: 'spike'}));
  addBalustrade(builder, GOLD, {plan: CLOCK_STAGE.plan, y: CLOCK_STAGE.height});
}

function addBelfryAndSpire(builder: Builder): void {
  const belfryPlan = createRectangle(8, 8);
  const lanternPlan = createRectangle(4, 4);
  const arcade = {spacing: 1.05, storeyHeight: 4, fill: [0.6, 0.84], shape: 'pointed'} as const;
  addBlock(builder, TRACERY, {plan: belfryPlan, height: BELFRY_HEIGHT, cornice: GOLD, windows: {...arcade, glass: BELFRY_OPENING}});
  builder.addLoft(IRON_ROOF, {plan: belfryPlan, rings: listPoints([0, -0.2], [2.4, 1.1], [6, 2.1]), y: BELFRY_HEIGHT});
  builder.forEachFacade(belfryPlan, () => {
    builder.repeatAlong({length: 5.6, count: 4, y: 4.4}, () => addGabledDormer(builder, GOLD, {width: 0.65, height: 0.8, roof: IRON_ROOF}));
    builder.repeatAlong({length: 3.9, count: 3, y: 6.9, z: -1.15}, () => addGabledDormer(builder, GOLD, {width: 0.55, height: 0.7, roof: IRON_ROOF}));
  });
  addBlock(builder, GOLD, {plan: lanternPlan, height: 3.4, cornice: GOLD, windows: {...arcade, spacing: 0.8, glass: LIT_GLASS}, y: 9.8});
  builder.addLoft(IRON_ROOF, {plan: lanternPlan, rings: listPoints([0, -0.3], [2, 0.7], [9, 1.9]), y: 13.2});
  builder.addFeature(() =>
    builder.repeatAround({count: 4, yaw: 45, y: 13.2}, () => builder.addWire(GOLD, {path: listPoints([0, 0, 3.2], [0, 2, 1.85], [0, 9, 0.1]), thickness: 0.2})),
  );
  addFinial(builder, GOLD, {height: 3.6, shape: 'cross', y: 21.8});
}

function addPalaceWing(builder: Builder): void {
  const plan = createRectangle(PALACE.width, PALACE.depth);
  addRange(builder, HONEY_STONE, {
    ...PALACE,
    ...PANELLING,
    roof: IRON_ROOF,
    roofHeight: 3.4,
    isHipped: true,
    windows: {spacing: 1.9, storeyHeight: 3, fill: [0.5, 0.7], shape: 'pointed'},
  });
  for (const y of [3.2, 6.3]) addBand(builder, TRACERY, {plan, y});
  builder.forEachEdge(plan, ({width}) =>
    builder.repeatAlong({length: width - 0.6, spacing: 1.9, includesEnds: true, y: PALACE.height}, () => addPinnacle(builder, TRACERY, {height: 2.4, radius: 0.3})),
  );
  builder.mirrorZ(() => addTurret(builder, TRACERY, {radius: 1, height: 13.5, capHeight: 3.4, finial: 'spike', x: -PALACE.width / 2, z: PALACE.depth / 2}));
  addFlagpole(builder, {height: 6, pattern: UNITED_KINGDOM_FLAG, flagWidth: 3.6, x: -5, y: 13});
  addUplights(builder, {plan});
}

export const bigBen: Landmark = {
  site: 'waterfront',
  floodlight: 0xffc470,
  build(builder) {
    builder.addAtPose({x: 10, z: 1}, () => {
      addShaft(builder);
      builder.addAtPose({y: SHAFT.height}, () => addClockStage(builder));
      builder.addAtPose({y: SHAFT.height + CLOCK_STAGE.height}, () => addBelfryAndSpire(builder));
    });
    builder.addAtPose({x: -4, z: -1}, () => addPalaceWing(builder));
  },
};
