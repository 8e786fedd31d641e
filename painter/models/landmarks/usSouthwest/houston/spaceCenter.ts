import {
  type Builder,
  createCircle,
  createRectangle,
  insetPolygon,
  type Landmark,
  listPoints,
  type Point3,
  scalePolygon,
  type Surface,
  type SurfacePattern,
} from '@veduta/painter/models/kit';
import {addPedestal, addUplights, CONCRETE, LIT_GLASS} from '@veduta/painter/models/parts';

const AIRCRAFT_WHITE: Surface = {color: 0xfafafa, material: 'gloss'};
const WING_GREY: Surface = {color: 0xb8c2cc, material: 'metal'};
const STRIPE_BLUE: Surface = {color: 0x2c60c0, material: 'gloss'};
const HEAT_TILES: Surface = {color: 0x2c303c, material: 'plaster'};

const HULL_SIDES = 16;
/** `[x, y of the axis, radius]` from tail to nose. The carrier swells into its upper deck behind the cockpit. */
const CARRIER_HULL = listPoints([-19, 1.3, 0.3], [-14, 0.6, 1.5], [-8, 0, 2.2], [7, 0, 2.2], [13, 0, 2.2], [16, -0.1, 1.8], [18, -0.3, 1.1], [19, -0.4, 0.2]);
const UPPER_DECK = listPoints([5, 0.9, 1], [9, 1.4, 1.55], [14, 1.4, 1.55], [15.2, 1.1, 1.35], [16.8, 0.4, 0.9]);
const ORBITER_HULL = listPoints([-9, 0, 2], [4.6, 0, 2], [6.2, 0, 1.95], [7.1, -0.35, 1.55], [9.2, -0.7, 0.95], [10.3, -0.85, 0.2]);
const CARRIER_WING = listPoints([6, 1], [-6, 15], [-8.2, 15], [-3, 6], [-2.6, 1]);
const ORBITER_WING = listPoints([6, 0], [5, 1.8], [-2, 3.2], [-6.2, 7.4], [-8, 7.4], [-8.8, 0]);
const FIN = listPoints([0, 0], [-5.4, 6.4], [-7.4, 6.4], [-5.6, 0]);
const ENGINE_POSITIONS = listPoints([0.8, 6], [-3, 10.5]);
const CARRIER_HEIGHT = 4.6;
const ORBITER_HEIGHT = 11.2;

function addHull(builder: Builder, pattern: SurfacePattern, stations: readonly Point3[]): void {
  builder.addSkin(pattern, {sections: stations.map(([x, axisY, radius]) => createCircle(radius, HULL_SIDES).map(([z, y]): Point3 => [x, axisY + y, z]))});
}

/** Counts a hull's sides from its top: 4 is level with the axis and 8 is the keel. */
function countSidesFromTop(column: number): number {
  return Math.min(column, HULL_SIDES - column);
}

function addCarrier(builder: Builder): void {
  addHull(builder, (_row, column) => (countSidesFromTop(column) === 4 ? STRIPE_BLUE : AIRCRAFT_WHITE), CARRIER_HULL);
  addHull(builder, (row, column) => (row === 2 && countSidesFromTop(column) < 3 ? LIT_GLASS : AIRCRAFT_WHITE), UPPER_DECK);
  builder.addExtrusion(AIRCRAFT_WHITE, {outline: FIN, depth: 0.5, x: -12.4, y: 1.5});
  builder.mirrorZ(() => {
    builder.addPrism(WING_GREY, {plan: CARRIER_WING, height: 0.4, y: -1.4, pitch: -5});
    builder.addExtrusion(WING_GREY, {outline: scalePolygon(FIN, 0.8, 1), depth: 0.3, x: -13.4, y: 1, pitch: 90});
    builder.addBox(AIRCRAFT_WHITE, {width: 2, height: 3.2, depth: 0.25, x: -18.5, y: -0.5, z: 6.4});
    builder.repeatAt(ENGINE_POSITIONS, () => {
      builder.addCylinder(AIRCRAFT_WHITE, {radius: 0.55, topRadius: 0.9, height: 3.2, y: -1.6, roll: -90});
      builder.addCylinder(HEAT_TILES, {radius: 0.7, height: 0.1, x: 3.2, y: -1.6, roll: -90});
    });
  });
}

function addOrbiter(builder: Builder): void {
  const getTiles: SurfacePattern = (row, column) => {
    const isWindscreen = row === 2 && countSidesFromTop(column) < 3;
    const isNoseCap = row === ORBITER_HULL.length - 2;
    return isWindscreen || isNoseCap || countSidesFromTop(column) > 4 ? HEAT_TILES : AIRCRAFT_WHITE;
  };
  addHull(builder, getTiles, ORBITER_HULL);
  builder.addExtrusion(AIRCRAFT_WHITE, {outline: scalePolygon(FIN, 0.75, 0.95), depth: 0.45, x: -4.8, y: 1.8});
  builder.addBeam(HEAT_TILES, {from: [-4.8, 1.8, 0], to: [-8.85, 7.9, 0], thickness: 0.25, depth: 0.5});
  builder.mirrorZ(() => {
    builder.addPrism(HEAT_TILES, {plan: ORBITER_WING, height: 0.4, y: -1.7});
    builder.addPrism(AIRCRAFT_WHITE, {plan: insetPolygon(ORBITER_WING, 0.45), height: 0.2, y: -1.3});
    builder.addSphere(AIRCRAFT_WHITE, {radius: 1, x: -7.4, y: 1.5, z: 1.3, scale: [2, 1, 1]});
    builder.addCylinder(HEAT_TILES, {radius: 0.4, topRadius: 0.9, height: 1.8, x: -9, z: 0.95, roll: 90});
    for (const x of [-6, 6]) builder.addBeam(WING_GREY, {from: [x, -1.6, 0.6], to: [x, CARRIER_HEIGHT - ORBITER_HEIGHT + 1.4, 1.5], thickness: 0.35});
  });
}

/** Independence Plaza: a shuttle orbiter on the back of its carrier aircraft. */
export const spaceCenter: Landmark = {
  site: 'ground',
  apron: 'garden',
  yaws: [0],
  maxHiddenFraction: 0.1,
  floodlight: 0xfff4e8,
  build(builder) {
    builder.repeatAt(listPoints([13, 0], [-1, 1.6], [-1, -1.6]), () => addPedestal(builder, CONCRETE, {width: 1.4, height: CARRIER_HEIGHT - 1.4}));
    builder.addAtPose({y: CARRIER_HEIGHT}, () => addCarrier(builder));
    builder.addAtPose({x: -0.5, y: ORBITER_HEIGHT, roll: 3}, () => addOrbiter(builder));
    addUplights(builder, {plan: createRectangle(34, 8), color: 0xb0c8ff});
  },
};
