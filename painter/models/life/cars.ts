import {type Builder, type Color, createCircle, createRectangle, liftOutline, listPoints} from '@veduta/painter/models/kit';
import {addNearCar, addNearVan} from '@veduta/painter/models/life/near/cars';
import {CREAM, createFabric, createPaint, TOY_COLORS, TUK_TUK_COLORS, TUK_TUK_HOOD} from '@veduta/painter/models/life/palette';
import {addRider} from '@veduta/painter/models/life/people';
import {addHeadlamp, addRunningGear, addWheel, CAR_GLASS, type CarOptions, TAXI_SIGN} from '@veduta/painter/models/life/vehicleParts';
import {DARK_IRON, STEEL, TIMBER} from '@veduta/painter/models/parts';

const CAR_WIDTH = 1.35;
const WAIST_HEIGHT = 0.8;

function addCarBody(builder: Builder, color: Color, length: number): void {
  builder.addLoft(createPaint(color), {plan: createRectangle(length, CAR_WIDTH, 0.2), rings: listPoints([0.2, 0.04], [0.64, 0], [WAIST_HEIGHT, 0.12])});
  addRunningGear(builder, {length, width: CAR_WIDTH});
}

function addSimpleCar(builder: Builder, {color, roofColor, length, cabinLength, cabinHeight, isTaxi}: Required<CarOptions>): void {
  const plan = createRectangle(cabinLength, CAR_WIDTH - 0.18, 0.2);
  addCarBody(builder, color, length);
  builder.addAtPose({x: -0.18, y: WAIST_HEIGHT - 0.02}, () => {
    builder.addLoft(CAR_GLASS, {plan, rings: listPoints([0, 0], [cabinHeight, 0.14])});
    builder.addLoft(createPaint(roofColor), {plan, rings: listPoints([cabinHeight, 0.1], [cabinHeight + 0.12, 0.24])});
    builder.addTrim(() => builder.addBox(createPaint(roofColor), {width: 0.12, height: cabinHeight, depth: CAR_WIDTH - 0.24}));
    if (isTaxi) builder.addBox(TAXI_SIGN, {width: 0.22, height: 0.2, depth: 0.5, y: cabinHeight + 0.1});
  });
}

export function addSaloon(builder: Builder, options: CarOptions): void {
  const car = {roofColor: options.color, length: 2.7, cabinLength: 1.6, cabinHeight: 0.44, isTaxi: false, ...options};
  builder.addByDetail('fine', {detailed: () => addNearCar(builder, car), simple: () => addSimpleCar(builder, car)});
}

export function addCar(builder: Builder): void {
  const {random} = builder;
  const length = random.nextBetween(2.4, 2.9);
  addSaloon(builder, {color: random.pickItem([...TOY_COLORS, CREAM]), length, cabinLength: length * random.nextBetween(0.56, 0.7)});
}

/** A two-tone 1950s cruiser with tail fins. */
export function addClassicCar(builder: Builder): void {
  const color = builder.random.pickItem([0xf27ba0, 0x48c4c0, 0xe5483c, 0x78b4e8, 0x9cd080]);
  addSaloon(builder, {color, roofColor: CREAM, length: 3.3});
  builder.mirrorZ(() => builder.addExtrusion(createPaint(color), {outline: listPoints([-0.6, 0.7], [-1.6, 0.6], [-1.72, 1.08]), depth: 0.14, z: 0.56}));
  builder.addFeature(() => builder.addBox(STEEL, {width: 3.5, height: 0.13, depth: 1.2, y: 0.25}));
}

function addSimpleVan(builder: Builder, {color, length}: {color: Color; length: number}): void {
  addSaloon(builder, {color, length, cabinLength: 2.6, cabinHeight: 0.55});
  builder.addBox(createPaint(CREAM), {width: 1.95, height: 1.1, depth: CAR_WIDTH + 0.04, x: -0.62, y: 0.68});
  builder.addTrim(() => builder.addBox(createPaint(color), {width: 1.5, height: 0.26, depth: CAR_WIDTH + 0.08, x: -0.62, y: 1.1}));
}

export function addVan(builder: Builder): void {
  const van = {color: builder.random.pickItem(TOY_COLORS), length: 3.2};
  builder.addByDetail('fine', {detailed: () => addNearVan(builder, van), simple: () => addSimpleVan(builder, van)});
}

export function addTractor(builder: Builder): void {
  const paint = createPaint(builder.random.pickItem([0xd8402e, 0x3c8c48, 0x3f76bf]));
  builder.addBox(paint, {width: 2.2, height: 0.65, depth: 0.85, x: 0.1, y: 0.5});
  builder.addBox(CAR_GLASS, {width: 0.9, height: 0.75, depth: 0.85, x: -0.5, y: 1.15});
  builder.addBox(createPaint(CREAM), {width: 1.15, height: 0.13, depth: 1.05, x: -0.5, y: 1.9});
  builder.addCylinder(DARK_IRON, {radius: 0.07, height: 0.8, x: 0.7, y: 1.1});
  addHeadlamp(builder, {x: 1.2, y: 0.8});
  builder.mirrorZ(() => {
    addWheel(builder, {x: -0.55, z: 0.6, radius: 0.64});
    addWheel(builder, {x: 0.85, z: 0.55, radius: 0.36});
  });
}

export function addTukTuk(builder: Builder): void {
  const paint = createPaint(builder.random.pickItem(TUK_TUK_COLORS));
  const hood = createFabric(TUK_TUK_HOOD);
  builder.addPrism(paint, {plan: listPoints([-0.95, 0.58], [0.4, 0.58], [1, 0.28], [1, -0.28], [0.4, -0.58], [-0.95, -0.58]), height: 0.58, y: 0.22});
  builder.addBox(hood, {width: 0.4, height: 0.7, depth: 1.14, x: -0.75, y: 0.8});
  builder.addBox(CAR_GLASS, {width: 0.08, height: 0.72, depth: 0.75, x: 0.8, y: 0.8, roll: 10});
  builder.addLoft(hood, {plan: createRectangle(1.8, 1.2, 0.18), rings: listPoints([1.48, 0], [1.7, 0.16]), x: -0.08});
  builder.addFeature(() => addRider(builder, {x: 0.1, y: 0.65, scale: 0.75}));
  addWheel(builder, {x: 0.85, radius: 0.25});
  builder.mirrorZ(() => addWheel(builder, {x: -0.55, z: 0.54, radius: 0.25}));
  addHeadlamp(builder, {x: 1, y: 0.58});
}

export function addScooter(builder: Builder): void {
  const body = listPoints([-0.8, 0.25], [0.5, 0.2], [0.72, 0.5], [0.52, 1.1], [0.4, 1.1], [0.4, 0.38], [0, 0.38], [-0.05, 0.72], [-0.65, 0.72]);
  builder.addExtrusion(createPaint(builder.random.pickItem([...TOY_COLORS, 0x9cd8c8])), {outline: body, depth: 0.42});
  builder.mirrorX(() => addWheel(builder, {x: 0.58, radius: 0.22}));
  addHeadlamp(builder, {x: 0.6, y: 0.92});
  addRider(builder, {x: -0.2, y: 0.78});
}

export function addBicycle(builder: Builder): void {
  const frame = listPoints([0.58, 0.36, 0], [0.38, 1.1, 0], [0.42, 0.88, 0], [-0.05, 0.36, 0], [-0.58, 0.36, 0], [-0.22, 0.88, 0], [0.42, 0.88, 0]);
  builder.mirrorX(() => builder.addWire(DARK_IRON, {path: liftOutline(createCircle(0.34, 8)), thickness: 0.07, isClosed: true, x: 0.58, y: 0.36}));
  builder.addWire(createPaint(builder.random.pickItem(TOY_COLORS)), {path: frame, thickness: 0.08});
  builder.addTrim(() => builder.addBox(TIMBER, {width: 0.3, height: 0.24, depth: 0.38, x: 0.62, y: 0.82}));
  addRider(builder, {x: -0.22, y: 0.92, roll: -12});
}
