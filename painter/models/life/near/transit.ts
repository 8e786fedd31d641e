import {type Builder, type Color, createArch, createCircle, createRectangle, createRoundedRectangle, listPoints, type Point2, type Surface} from '@veduta/painter/models/kit';
import {addBodyShell, addVehicleEnds, BLACK_TRIM} from '@veduta/painter/models/life/near/coachwork';
import {SKIN_COLORS} from '@veduta/painter/models/life/near/wardrobe';
import {CREAM, createPaint} from '@veduta/painter/models/life/palette';
import {addLettering, CONCRETE, DARK_IRON, LIT_GLASS} from '@veduta/painter/models/parts';

const WIDTH = 1.5;
const WAIST_HEIGHT = 0.92;
const CORNER_RADIUS = 0.2;
const CABIN_GLASS: Surface = {...LIT_GLASS, emission: 0.7};
const PASSENGER_SHADOW: Surface = {color: 0x343c54, material: 'fabric'};
const DISPLAY_AMBER: Surface = {color: 0xffc040, material: 'neon', emission: 0.9};
const PASSENGER_SHOULDERS = createArch({width: 0.3, height: 0.19});

interface Saloon {
  length: number;
  paint: Surface;
  windowHeight: number;
  /** Of the panel above the windows. */
  friezeHeight: number;
}

function createBodyPlan(length: number): Point2[] {
  return createRoundedRectangle(length, WIDTH, CORNER_RADIUS, 4);
}

function addPane(builder: Builder, width: number, height: number): void {
  builder.addShape(BLACK_TRIM, {outline: createRoundedRectangle(width + 0.05, height + 0.05, 0.08, 3), y: height / 2, layer: 0.4});
  builder.addShape(CABIN_GLASS, {outline: createRoundedRectangle(width, height, 0.06, 3), y: height / 2, layer: 0.8});
}

function addPassenger(builder: Builder, x: number): void {
  builder.addShape(PASSENGER_SHADOW, {outline: PASSENGER_SHOULDERS, x, layer: 1.2});
  builder.addShape({color: builder.random.pickItem(SKIN_COLORS), material: 'plaster'}, {outline: createCircle(0.075, 10), x, y: 0.26, layer: 1.2});
}

/** One deck of framed windows with passengers behind them. */
function addSaloonDeck(builder: Builder, {length, paint, windowHeight, friezeHeight}: Saloon): void {
  const {random} = builder;
  builder.addPrism(paint, {plan: createBodyPlan(length), height: windowHeight + friezeHeight + 0.06, y: -0.06});
  builder.mirrorZ(() =>
    builder.repeatAlong({length: length - 2 * CORNER_RADIUS, spacing: 0.75, z: WIDTH / 2}, ({width}) => {
      addPane(builder, width - 0.13, windowHeight);
      if (random.nextBoolean(0.6)) addPassenger(builder, random.nextBetween(-0.1, 0.1));
    }),
  );
  builder.repeatAround({count: 2, radius: length / 2, yaw: 90}, () => {
    addPane(builder, WIDTH - 2 * CORNER_RADIUS, windowHeight);
    addPassenger(builder, 0.28);
    builder.addPanel(BLACK_TRIM, {width: 0.035, height: windowHeight, layer: 1.4});
  });
}

function addRoof(builder: Builder, paint: Surface, length: number, y: number): void {
  builder.addLoft(paint, {plan: createBodyPlan(length), rings: listPoints([0, -0.02], [0.04, -0.02], [0.11, 0.04], [0.16, 0.18]), y});
}

function addRouteDisplay(builder: Builder, length: number, y: number): void {
  const text = String(builder.random.nextInteger(2, 48));
  builder.repeatAround({count: 2, radius: length / 2, yaw: 90, y}, () => {
    builder.addBox(BLACK_TRIM, {width: 0.95, height: 0.19, depth: 0.05});
    addLettering(builder, DISPLAY_AMBER, {text, height: 0.12, maxWidth: 0.24, x: -0.3, y: 0.035, z: 0.02});
    builder.addPanel(DISPLAY_AMBER, {width: 0.5, height: 0.05, x: 0.14, y: 0.07, z: 0.02});
  });
}

export function addChassis(builder: Builder, paint: Surface, length: number, wheelRadius: number): void {
  addBodyShell(builder, {paint, length, width: WIDTH, topLine: listPoints([0, WAIST_HEIGHT], [1, WAIST_HEIGHT]), axleOffset: length * 0.29, wheelRadius, shoulderRadius: 0.02});
  addVehicleEnds(builder, {length, width: WIDTH, lampHeight: 0.52, bumper: BLACK_TRIM});
  builder.addLoft(createPaint(CREAM), {plan: createBodyPlan(length), rings: listPoints([-0.14, -0.015], [-0.07, -0.015]), y: WAIST_HEIGHT});
  builder.mirrorZ(() => {
    builder.addWire(BLACK_TRIM, {path: listPoints([-0.2, 1.5, 0], [0, 1.5, 0.14], [0, 1.4, 0.14]), thickness: 0.025, x: length / 2, z: WIDTH / 2});
    builder.addBox(BLACK_TRIM, {width: 0.04, height: 0.22, depth: 0.11, x: length / 2, y: 1.2, z: WIDTH / 2 + 0.14});
    builder.repeatAlong({length: 0.66, count: 2, y: 0.3, z: WIDTH / 2 + 0.03}, ({width}) => addPane(builder, width - 0.05, 1.22));
  });
}

export function addNearBus(builder: Builder, color: Color, length: number): void {
  const paint = createPaint(color);
  addChassis(builder, paint, length, 0.3);
  builder.addAtPose({y: WAIST_HEIGHT}, () => addSaloonDeck(builder, {length, paint, windowHeight: 0.6, friezeHeight: 0.26}));
  addRouteDisplay(builder, length, 1.57);
  addRoof(builder, createPaint(CREAM), length, 1.78);
}

export function addNearDoubleDecker(builder: Builder, color: Color, length: number): void {
  const paint = createPaint(color);
  addChassis(builder, paint, length, 0.3);
  builder.addAtPose({y: WAIST_HEIGHT}, () => addSaloonDeck(builder, {length, paint, windowHeight: 0.6, friezeHeight: 0.55}));
  builder.addAtPose({y: 2.12}, () => addSaloonDeck(builder, {length, paint, windowHeight: 0.5, friezeHeight: 0.1}));
  builder.mirrorZ(() => {
    builder.addPanel(createPaint(CREAM), {width: length * 0.62, height: 0.32, y: 1.66, z: WIDTH / 2, layer: 0.5});
    addLettering(builder, BLACK_TRIM, {text: 'MUSICAL', height: 0.2, maxWidth: length * 0.5, y: 1.72, z: WIDTH / 2});
  });
  addRouteDisplay(builder, length, 1.72);
  addRoof(builder, paint, length, 2.72);
}

export function addNearTram(builder: Builder, color: Color, length: number): void {
  const pantograph = listPoints([0, 2.15, 0.22], [0.55, 2.55, 0.14], [0, 3, 0.22], [-0.55, 2.55, 0.14]);
  addChassis(builder, createPaint(color), length, 0.17);
  builder.addAtPose({y: WAIST_HEIGHT}, () => addSaloonDeck(builder, {length, paint: createPaint(CREAM), windowHeight: 0.68, friezeHeight: 0.27}));
  addRouteDisplay(builder, length, 1.66);
  addRoof(builder, CONCRETE, length, 1.87);
  builder.addLoft(createPaint(color), {plan: createRectangle(length * 0.7, 0.8, 0.15), rings: listPoints([2, 0], [2.12, 0], [2.18, 0.1])});
  builder.mirrorZ(() => builder.addWire(DARK_IRON, {path: pantograph, thickness: 0.035, isClosed: true}));
  builder.addBox(DARK_IRON, {width: 0.08, height: 0.04, depth: 0.9, y: 3});
}
