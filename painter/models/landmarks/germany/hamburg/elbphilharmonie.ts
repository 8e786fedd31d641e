import {
  type Builder,
  type Facade,
  getSine,
  insetPolygon,
  interpolate,
  interpolateTable,
  type Landmark,
  listPoints,
  type Point2,
  type Point3,
  Random,
  sampleRange,
  type Surface,
  type SurfacePattern,
} from '@veduta/painter/models/kit';
import {addBlock, addParametricSurface, addUplights, addWindow, DARK_OPENING, type GlassOptions, LIT_GLASS, pickGlass, STEEL} from '@veduta/painter/models/parts';

const WAREHOUSE_BRICK: Surface = {color: 0xac5640, material: 'brick', floodlight: 0xc08858};
const ROOF_SEQUINS: Surface = {color: 0xf2f4f4, material: 'gloss'};
const FRITTED_GLASS: Surface = {color: 0xb4d0e8, material: 'curtainWall'};
const CLEAR_GLASS: GlassOptions = {color: 0x80acd4, material: 'curtainWall', litFraction: 0.34};

/** The plan is a wedge whose narrow tip, at -x, carries the highest crest. */
const WEDGE = {length: 38, tipDepth: 8, rearDepth: 18};
const WAREHOUSE_HEIGHT = 12;
const PLAZA_HEIGHT = 1.4;
/** `[fraction of the length, y]` of the roof's crests. */
const CRESTS = listPoints([0, 39], [0.25, 34.5], [0.5, 34], [0.75, 30], [1, 31]);
const TROUGH_DEPTH = 3.8;
const PANE_COUNTS = {along: 32, across: 12, up: 13};
const PLAN = listPoints([0, 0], [0, 1], [1, 1], [1, 0]).map(([along, across]) => getPlanPoint(along, across));

function getPlanPoint(along: number, across: number): Point2 {
  return [(along - 0.5) * WEDGE.length, (across - 0.5) * interpolate(WEDGE.tipDepth, WEDGE.rearDepth, along)];
}

function getRoofPoint(along: number, across: number): Point3 {
  const [x, z] = getPlanPoint(along, across);
  const lengthwiseSag = Math.abs(getSine(along * 180 * (CRESTS.length - 1)));
  const crosswiseSag = Math.abs(getSine(across * 360)) * interpolate(0.25, 0.7, along);
  return [x, interpolateTable(CRESTS, along) - TROUGH_DEPTH * Math.hypot(lengthwiseSag, crosswiseSag), z];
}

function addWarehouse(builder: Builder): void {
  addBlock(builder, WAREHOUSE_BRICK, {plan: PLAN, height: WAREHOUSE_HEIGHT, windows: {spacing: 2, storeyHeight: 1.9, fill: [0.2, 0.24]}});
  builder.forEachFacade(PLAN, ({width}) =>
    builder.repeatAlong({length: width, spacing: 9.5}, () => addWindow(builder, {width: 0.9, height: 9.6, glass: DARK_OPENING, y: 1, z: 0.05})),
  );
  builder.addPrism(LIT_GLASS, {plan: insetPolygon(PLAN, 0.9), height: PLAZA_HEIGHT + 0.2, y: WAREHOUSE_HEIGHT});
}

/** The vault over the plaza, and a scatter of balconies shaped like tuning forks. */
function decorateGlassFacade(builder: Builder, {width}: Facade): void {
  addWindow(builder, {width: width * 0.24, height: 3, shape: 'parabolic', glass: LIT_GLASS, frame: ROOF_SEQUINS, x: -width * 0.1});
  for (const y of [4.8, 8, 11]) {
    builder.repeatAlong({length: width - 4, spacing: 5.5, y}, () => {
      const position = {x: builder.random.nextBetween(-2, 2), y: builder.random.nextBetween(0, 1.2)};
      addWindow(builder, {...position, width: 1.4, height: 0.85, shape: 'round', glass: LIT_GLASS, frame: ROOF_SEQUINS, roll: 180});
    });
  }
}

function addGlassHall(builder: Builder): void {
  const bottom = WAREHOUSE_HEIGHT + PLAZA_HEIGHT;
  const eaves = [
    ...sampleRange(PANE_COUNTS.along + 1, fraction => getRoofPoint(fraction, 1)),
    ...sampleRange(PANE_COUNTS.across + 1, fraction => getRoofPoint(1, 1 - fraction)).slice(1),
    ...sampleRange(PANE_COUNTS.along + 1, fraction => getRoofPoint(1 - fraction, 0)).slice(1),
    ...sampleRange(PANE_COUNTS.across + 1, fraction => getRoofPoint(0, fraction)).slice(1),
  ];
  const sections = sampleRange(PANE_COUNTS.up + 1, fraction => eaves.map(([x, y, z]): Point3 => [x, interpolate(bottom, y, fraction), z]));
  const paneRandom = new Random(builder.random.nextSeed());
  const pickPane: SurfacePattern = row => (paneRandom.nextBoolean((row / PANE_COUNTS.up) * 0.5) ? FRITTED_GLASS : pickGlass(paneRandom, CLEAR_GLASS));
  builder.addSkin(pickPane, {sections, isOpen: true, creaseAngle: 20});
  builder.addAtPose({y: bottom}, () => builder.forEachFacade(PLAN, facade => decorateGlassFacade(builder, facade)));
  addParametricSurface(builder, ROOF_SEQUINS, {getPoint: getRoofPoint, rowCount: PANE_COUNTS.along, columnCount: PANE_COUNTS.across, edge: ROOF_SEQUINS});
}

function addQuayCrane(builder: Builder): void {
  builder.mirrorX(() => builder.addBeam(STEEL, {from: [1, 0, 0], to: [0.4, 3.4, 0], thickness: 0.3}));
  builder.addBox(STEEL, {width: 1.6, height: 1.4, depth: 1.3, y: 3.3});
  builder.addWire(STEEL, {path: listPoints([-0.5, 4, 0], [-2.6, 9.4, 0.4], [0.5, 6, 0], [0.5, 4.5, 0]), thickness: 0.22});
}

export const elbphilharmonie: Landmark = {
  site: 'waterfront',
  floodlight: 0x7890d0,
  yaws: [0],
  build(builder) {
    addWarehouse(builder);
    addGlassHall(builder);
    const cranePositions = [0.2, 0.42, 0.64].map(along => getPlanPoint(along, 1.12));
    builder.repeatAt(cranePositions, () => addQuayCrane(builder));
    addUplights(builder, {plan: PLAN});
  },
};
