import {
  type Builder,
  type Color,
  createRectangle,
  createRoundedRectangle,
  insetPolygon,
  liftPlan,
  listPoints,
  movePolygon,
  type Point2,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {addBodyShell, addVehicleEnds, BLACK_TRIM, CHROME} from '@veduta/painter/models/life/near/coachwork';
import {CREAM, createPaint} from '@veduta/painter/models/life/palette';
import {CAR_GLASS, type CarOptions, TAXI_SIGN} from '@veduta/painter/models/life/vehicleParts';
import {addLettering} from '@veduta/painter/models/parts';

const WIDTH = 1.32;
const BELT_HEIGHT = 0.72;
const TOP_LINE = listPoints([0, 0.58], [0.025, 0.68], [0.12, BELT_HEIGHT], [0.72, BELT_HEIGHT], [0.95, 0.65], [1, 0.56]);
/** How far the roof's edges lie inside the belt line. */
const WINDSHIELD_RAKE = 0.32;
const TUMBLEHOME = 0.12;

interface Cabin {
  rear: number;
  front: number;
  height: number;
  rearRake: number;
}

/** Returns the cabin's plan at a `fraction` of its height. */
function createCabinPlan({rear, front, rearRake}: Cabin, fraction: number): Point2[] {
  const [start, end] = [rear + rearRake * fraction, front - WINDSHIELD_RAKE * fraction];
  return movePolygon(createRoundedRectangle(end - start, WIDTH - 0.14 - 2 * TUMBLEHOME * fraction, 0.14, 3), (start + end) / 2, 0);
}

function addCabin(builder: Builder, paint: Surface, cabin: Cabin): void {
  const {rear, front, height} = cabin;
  const [belt, eaves] = [liftPlan(createCabinPlan(cabin, 0), 0), liftPlan(createCabinPlan(cabin, 1), height)];
  const roof = listPoints([-0.02, -0.015], [0.035, 0.01], [0.07, 0.08], [0.085, 0.13]).map(([rise, inset]) =>
    liftPlan(insetPolygon(createCabinPlan(cabin, 1), inset), height + rise),
  );
  const pillarX = (rear + front) / 2 - 0.08;
  builder.addSkin(CAR_GLASS, {sections: [belt, eaves], creaseAngle: 50});
  builder.addSkin(paint, {sections: roof, creaseAngle: 60});
  builder.addWire(CHROME, {path: belt, thickness: 0.03, isClosed: true, y: 0.02});
  // The middle point of each rounded corner carries a pillar.
  for (let index = 1; index < belt.length; index += 3) builder.addTube(paint, {path: [belt[index], eaves[index]], radius: belt[index][0] < pillarX ? 0.065 : 0.038});
  builder.mirrorZ(() => builder.addBeam(paint, {from: [pillarX, 0, WIDTH / 2 - 0.07], to: [pillarX, height, WIDTH / 2 - 0.07 - TUMBLEHOME], thickness: 0.07, depth: 0.03}));
}

function addDoors(builder: Builder, paint: Surface, {rear, front}: Cabin): void {
  const seamX = (rear + front) / 2 - 0.08;
  builder.mirrorZ(() => {
    for (const x of [seamX, Math.min(front - 0.12, 0.48)]) builder.addPanel(shadeSurface(paint, 0.55), {width: 0.015, height: 0.4, x, y: 0.2, z: WIDTH / 2, layer: 0.3});
    builder.addBox(CHROME, {width: 0.12, height: 0.03, depth: 0.05, x: seamX + 0.13, y: 0.55, z: WIDTH / 2});
    builder.addSphere(paint, {radius: 0.075, x: front - 0.2, y: BELT_HEIGHT + 0.07, z: WIDTH / 2 + 0.02, scale: [0.55, 0.75, 1.1]});
  });
}

function addCarShell(builder: Builder, paint: Surface, length: number): void {
  addBodyShell(builder, {paint, length, width: WIDTH, topLine: TOP_LINE, axleOffset: length * 0.3, wheelRadius: 0.24, shoulderRadius: 0.11});
  addVehicleEnds(builder, {length, width: WIDTH, lampHeight: 0.47, bumper: builder.random.pickItem([CHROME, BLACK_TRIM])});
}

/** A sedan, or with a long cabin a hatchback. */
export function addNearCar(builder: Builder, {color, roofColor, length, cabinLength, cabinHeight, isTaxi}: Required<CarOptions>): void {
  const front = length * 0.25;
  const cabin = {front, rear: Math.max(0.08 - length / 2, front - cabinLength - 0.05), height: cabinHeight - 0.05, rearRake: 0.22};
  addCarShell(builder, createPaint(color), length);
  addDoors(builder, createPaint(color), cabin);
  builder.addAtPose({y: BELT_HEIGHT - 0.02}, () => {
    addCabin(builder, createPaint(roofColor), cabin);
    if (isTaxi) builder.addLoft(TAXI_SIGN, {plan: createRectangle(0.16, 0.42), rings: listPoints([0, 0], [0.13, 0.04]), y: cabin.height + 0.08});
  });
}

export function addNearVan(builder: Builder, {color, length}: {color: Color; length: number}): void {
  const paint = createPaint(color);
  const cabin = {front: length * 0.36, rear: 0.1, height: 0.5, rearRake: 0};
  const cargoLength = length * 0.58;
  addCarShell(builder, paint, length);
  addDoors(builder, paint, cabin);
  builder.addAtPose({y: BELT_HEIGHT - 0.02}, () => addCabin(builder, paint, cabin));
  builder.addAtPose({x: (cargoLength - length) / 2, y: 0.6}, () => {
    const plan = createRoundedRectangle(cargoLength, WIDTH + 0.02, 0.1, 4);
    builder.addLoft(createPaint(CREAM), {plan, rings: listPoints([0, 0], [0.86, 0], [0.93, 0.03], [0.96, 0.09])});
    builder.mirrorZ(() =>
      addLettering(builder, paint, {text: builder.random.pickItem(['EXPRESS', 'FLORA', 'PIZZA']), height: 0.26, maxWidth: cargoLength - 0.4, y: 0.36, z: WIDTH / 2}),
    );
    builder.addAtPose({x: -cargoLength / 2, yaw: -90}, () => {
      builder.addPanel(BLACK_TRIM, {width: 0.02, height: 0.84});
      builder.mirrorX(() => builder.addShape(CAR_GLASS, {outline: createRoundedRectangle(0.38, 0.28, 0.05, 3), x: 0.28, y: 0.6}));
    });
  });
}
