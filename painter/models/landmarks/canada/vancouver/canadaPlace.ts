import {
  type Bay,
  type Builder,
  type Color,
  createRectangle,
  insetPolygon,
  interpolate,
  type Landmark,
  liftPlan,
  listPoints,
  movePolygon,
  type Point3,
  sampleRange,
  scalePolygon,
  type Surface,
} from '@veduta/painter/models/kit';
import {addBalustrade, addDome, addFlagpole, addGlassTower, CANADIAN_FLAG, GRANITE, STEEL, WHITE_PAINT} from '@veduta/painter/models/parts';

const SAIL_LIGHTS: readonly Color[] = [0x70a0ff, 0xb080ff, 0xff80b8, 0xb080ff, 0x70a0ff];
const SEA_GREEN_GLASS: Surface = {color: 0x5c98a8, material: 'curtainWall'};

/** The pier is shaped like a liner, with its bow at +x. */
const HULL_PLAN = listPoints([-20, 6.5], [13, 6.5], [18, 3.6], [21, 0], [18, -3.6], [13, -6.5], [-20, -6.5]);
const DECK_HEIGHT = 5;
const SAILS = {length: 26, count: 5, x: 2.4};
const SAIL = {height: 12, halfWidth: 5, lean: 2.2};
const HOTEL = {width: 7.6, depth: 10, height: 12, x: -15.6};

/** A peak of tensioned fabric, hollow on every side, that hangs from a raked mast. */
function addSail(builder: Builder, {index, width}: Bay): void {
  const fabric: Surface = {color: 0xffffff, material: 'fabric', floodlight: SAIL_LIGHTS[index]};
  const foot = createRectangle(width + 0.6, SAIL.halfWidth * 2);
  const sections = sampleRange(9, rise => {
    const plan = scalePolygon(foot, interpolate(0.03, 1, (1 - rise) ** 1.25), interpolate(0.02, 1, (1 - rise) ** 1.9));
    return liftPlan(movePolygon(plan, SAIL.lean * rise, 0), SAIL.height * rise);
  });
  const masthead: Point3 = [SAIL.lean + 0.3, SAIL.height + 1.8, 0];
  builder.addSkin(fabric, {sections});
  builder.addBeam(WHITE_PAINT, {from: [0, 0, 0], to: masthead, thickness: 0.26});
  builder.addTrim(() => builder.mirrorZ(() => builder.addBeam(STEEL, {from: masthead, to: [width / 2, 0, SAIL.halfWidth + 0.6], thickness: 0.08})));
  builder.addLight({radius: 10, color: SAIL_LIGHTS[index], x: 2, y: 4, z: SAIL.halfWidth + 1});
}

function addPromenadeDecks(builder: Builder): void {
  addGlassTower(builder, SEA_GREEN_GLASS, {
    plan: insetPolygon(HULL_PLAN, 0.7),
    height: DECK_HEIGHT,
    storeyHeight: 2.4,
    spandrels: GRANITE,
    mullions: WHITE_PAINT,
    litFraction: 0.8,
  });
  for (const y of [0, 2, DECK_HEIGHT - 0.8]) builder.addPrism(WHITE_PAINT, {plan: HULL_PLAN, height: 0.65, y});
  addBalustrade(builder, WHITE_PAINT, {plan: HULL_PLAN, thickness: 0.1, y: DECK_HEIGHT - 0.2});
  addFlagpole(builder, {height: 7, pattern: CANADIAN_FLAG, x: 19, y: DECK_HEIGHT});
}

export const canadaPlace: Landmark = {
  site: 'waterfront',
  yaws: [0],
  floodlight: 0xb0b8d8,
  build(builder) {
    const {width, depth, height, x} = HOTEL;
    addPromenadeDecks(builder);
    builder.repeatAlong({...SAILS, y: DECK_HEIGHT}, bay => addSail(builder, bay));
    addGlassTower(builder, SEA_GREEN_GLASS, {plan: createRectangle(width, depth, 1.8), height, spandrels: WHITE_PAINT, spandrelFraction: 0.42, x, y: DECK_HEIGHT});
    addDome(builder, SEA_GREEN_GLASS, {radius: 2.6, ribs: WHITE_PAINT, x, y: DECK_HEIGHT + height});
  },
};
