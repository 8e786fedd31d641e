import {
  type Builder,
  createCircle,
  createRectangle,
  insetPolygon,
  interpolateTable,
  type Landmark,
  liftPlan,
  listPoints,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {addBalustrade, addBlock, addDrum, addGlassTower, addLatticeTower, addNeonSign, GOLD, LAWN, LIT_GLASS} from '@veduta/painter/models/parts';

const SILVER_STEEL: Surface = {color: 0xdce0e4, material: 'metal', floodlight: 0xff70b8};
const CLADDING: Surface = {color: 0xf0f0ec, material: 'plaster', floodlight: 0x90c8ff};
const DECK_GLASS: Surface = {color: 0x3c7c9c, material: 'curtainWall'};
/** The two lamps on the roof, whose colours give tomorrow's forecast. */
const FORECAST_LAMPS: Surface[] = [0xffa040, 0xffffff].map(color => ({color, material: 'neon', emission: 1}));

const PLATFORM = {width: 12.5, y: 10, height: 3.4};
const SHAFT_LEVELS = [13.4, 18, 22.4, 26.6, 30.6, 34.4, 38];
const OBSERVATORY = {width: 10, y: 41, height: 4.6};

function getShaftHalfWidth(y: number): number {
  return interpolateTable(listPoints([13.4, 4.3], [22.4, 3.1], [38, 2.5]), y);
}

/** Four splayed legs, which straddle a street, under a two-storey platform. */
function addBase(builder: Builder): void {
  const plan = createRectangle(PLATFORM.width, PLATFORM.width, 1);
  addLatticeTower(builder, SILVER_STEEL, {levels: [0, 3.6, 7, PLATFORM.y], getHalfWidth: y => 7.6 - y * 0.2, getLegWidth: y => 1.6 + y * y * 0.026, thickness: 0.55});
  addBlock(builder, CLADDING, {plan, height: PLATFORM.height, cornice: CLADDING, windows: {spacing: 1.2, storeyHeight: 3, fill: [0.8, 0.45], glass: LIT_GLASS}, y: PLATFORM.y});
  builder.addPrism(LAWN, {plan: insetPolygon(plan, 0.6), height: 0.2, y: PLATFORM.y + PLATFORM.height});
  addBalustrade(builder, SILVER_STEEL, {plan, y: PLATFORM.y + PLATFORM.height});
}

/** An upright signboard on each face, under a clock. */
function addShaft(builder: Builder): void {
  addLatticeTower(builder, SILVER_STEEL, {levels: SHAFT_LEVELS, getHalfWidth: getShaftHalfWidth, thickness: 0.55});
  builder.addCylinder(shadeSurface(CLADDING, 0.7), {radius: 1.5, height: 26, y: SHAFT_LEVELS[0]});
  builder.repeatAround({count: 4}, () => {
    builder.addAtPose({y: 18, z: 3.8, pitch: -3.4}, () => {
      builder.addBox(CLADDING, {width: 3.2, height: 15, depth: 0.4});
      addNeonSign(builder, {width: 2.3, height: 14, color: 0x3478d8, y: 0.5, z: 0.1});
    });
    builder.addClock({radius: 1.7, y: 35.2, z: 3.1});
  });
}

function addObservatory(builder: Builder): void {
  const plan = createRectangle(OBSERVATORY.width, OBSERVATORY.width, 1.8);
  builder.addLoft(CLADDING, {plan, rings: listPoints([-3.2, 2.3], [-0.8, 0.3], [0, 0.3])});
  addGlassTower(builder, DECK_GLASS, {
    plan,
    height: OBSERVATORY.height,
    taper: listPoints([0, 0.94], [1, 1.06]),
    storeyHeight: 2.3,
    spandrels: CLADDING,
    spandrelFraction: 0.42,
    mullions: CLADDING,
    litFraction: 1,
  });
  builder.addAtPose({y: OBSERVATORY.height}, () => {
    builder.addWire(GOLD, {path: liftPlan(insetPolygon(plan, -0.3), 0), thickness: 0.4, isClosed: true});
    addDrum(builder, CLADDING, {radius: 3.7, height: 2.4, sides: 8, glass: LIT_GLASS});
    addBalustrade(builder, SILVER_STEEL, {plan: createCircle(3.8, 8), y: 2.4});
    FORECAST_LAMPS.forEach((lamp, index) => builder.addCylinder(lamp, {radius: 2, height: 1.4, y: 2.4 + index * 1.4}));
    builder.addLathe(SILVER_STEEL, {profile: listPoints([2.2, 5.2], [0.4, 6], [0.12, 11])});
    builder.addBeacon({y: 11});
  });
}

export const tsutenkaku: Landmark = {
  site: 'ground',
  apron: 'plaza',
  build(builder) {
    addBase(builder);
    addShaft(builder);
    builder.addAtPose({y: OBSERVATORY.y}, () => addObservatory(builder));
    builder.addLight({radius: 16, color: 0xff80c0, y: 4});
  },
};
