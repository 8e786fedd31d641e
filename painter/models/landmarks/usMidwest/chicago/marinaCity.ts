import {
  type Builder,
  type Color,
  createArc,
  createCircle,
  createRectangle,
  FULL_TURN_DEGREES,
  type Landmark,
  listPoints,
  rotatePlan,
  sampleRange,
  type Surface,
} from '@veduta/painter/models/kit';
import {addGlassTower, CONCRETE, DARK_OPENING, GRANITE} from '@veduta/painter/models/parts';

const WHITE_CONCRETE: Surface = {color: 0xf2ebdc, material: 'concrete'};
const APARTMENT_GLASS: Surface = {color: 0x46586c, material: 'curtainWall'};
const CAR_COLORS: readonly Color[] = [0xd84440, 0xf4f4f0, 0x3c74c0, 0xf0c040, 0x9aa4b0];

const TOWER_CENTERS = listPoints([-7.4, 1.6], [7.4, -1.6]);
const RADIUS = 4.7;
const PETAL_COUNT = 16;
const PODIUM = {width: 28, depth: 16, height: 2.6};
const GARAGE = {height: 12.6, levelCount: 8};
const APARTMENTS = {bottom: 15.4, height: 27, storeyHeight: 1.7};

/** Sixteen semicircular balconies, which make each tower look like a corncob. */
const PETAL_PLAN = sampleRange(PETAL_COUNT, (_fraction, index) =>
  rotatePlan(createArc({radius: 0.95, startAngle: 160, endAngle: 20, center: [0, RADIUS], pointCount: 5}), ((index + 0.5) * FULL_TURN_DEGREES) / PETAL_COUNT),
).flat();

function addParkedCar(builder: Builder): void {
  if (builder.random.nextBoolean(0.7)) builder.addBox({color: builder.random.pickItem(CAR_COLORS), material: 'gloss'}, {width: 0.95, height: 0.6, depth: 1.4});
}

function addGarage(builder: Builder): void {
  builder.addCylinder(DARK_OPENING, {radius: RADIUS - 1.1, height: GARAGE.height});
  for (const y of sampleRange(GARAGE.levelCount + 1, fraction => fraction * GARAGE.height)) {
    builder.addCylinder(WHITE_CONCRETE, {radius: RADIUS + 0.6, height: 0.3, y});
    if (y < GARAGE.height)
      builder.addTrim(() => builder.repeatAround({count: PETAL_COUNT, radius: RADIUS - 0.15, y: y + 0.3, yaw: 180 / PETAL_COUNT}, () => addParkedCar(builder)));
  }
}

function addApartments(builder: Builder): void {
  const {height, storeyHeight} = APARTMENTS;
  addGlassTower(builder, APARTMENT_GLASS, {plan: createCircle(RADIUS, PETAL_COUNT), height, storeyHeight, spacing: 2, litFraction: 0.6});
  for (const y of sampleRange(builder.countBays(height, storeyHeight) + 1, fraction => fraction * height)) builder.addPrism(WHITE_CONCRETE, {plan: PETAL_PLAN, height: 0.45, y});
  builder.addCylinder(GRANITE, {radius: RADIUS - 0.4, height: 0.55, y: height});
}

function addTower(builder: Builder): void {
  const roofHeight = APARTMENTS.bottom + APARTMENTS.height;
  builder.addCylinder({...WHITE_CONCRETE, floodlight: 0xffe8c0}, {radius: 1.8, height: roofHeight + 4.4});
  builder.repeatAround({count: PETAL_COUNT, radius: RADIUS + 0.3}, () => builder.addBox(WHITE_CONCRETE, {width: 0.24, height: roofHeight, depth: 0.4}));
  addGarage(builder);
  builder.addAtPose({y: APARTMENTS.bottom}, () => addApartments(builder));
  builder.addLight({radius: 14, y: 5, z: RADIUS + 3});
}

export const marinaCity: Landmark = {
  site: 'waterfront',
  floodlight: 0x786450,
  yaws: [0],
  build(builder) {
    addGlassTower(builder, APARTMENT_GLASS, {plan: createRectangle(PODIUM.width, PODIUM.depth), height: PODIUM.height, spandrels: CONCRETE, mullions: CONCRETE, litFraction: 1});
    builder.addAtPose({y: PODIUM.height}, () => builder.repeatAt(TOWER_CENTERS, () => addTower(builder)));
  },
};
