import {type Builder, createArc, createRectangle, type Landmark, listPoints, type Point2, type Surface} from '@veduta/painter/models/kit';
import {
  addBallparkStand,
  addBaseballField,
  addBlock,
  addFlagpole,
  addHipRoof,
  addLightTower,
  CONCOURSE_ARCHES,
  CONCRETE,
  createStandPlan,
  type FoulLineLengths,
  LIT_GLASS,
  PALE_STONE,
  RED_BRICK,
  RED_SEATS,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const BLACK_STEEL: Surface = {color: 0x3c4448, material: 'plaster'};
const CANOPY: Surface = {color: 0xc8ccd0, material: 'roof'};

/** Home plate is in the far corner, so that the bowl opens towards the camera. */
const HOME_PLATE = {x: -6, z: -6, yaw: -90};
const STAND_LENGTHS: FoulLineLengths = [17, 17];
const OUTER_OFFSET = 9.4;
const CANOPY_HEIGHT = 12;
const OUTFIELD_CENTER: Point2 = [5, -5];

function createOutfieldEdge(radius: number): Point2[] {
  return createArc({radius, startAngle: 30, endAngle: -120, center: OUTFIELD_CENTER, pointCount: 9});
}

function createOutfieldStrip(innerRadius: number, outerRadius: number): Point2[] {
  return [...createOutfieldEdge(innerRadius), ...createOutfieldEdge(outerRadius).reverse()];
}

function addGrandstand(builder: Builder): void {
  const suites: WindowGridStyle = {spacing: 1.2, fill: [0.8, 0.9], glass: LIT_GLASS};
  addBallparkStand(builder, RED_SEATS, {offsets: [2, 6], lengths: STAND_LENGTHS, height: 3});
  addBlock(builder, CONCRETE, {plan: createStandPlan([5.8, 8.6], STAND_LENGTHS), height: 2.2, windows: suites, y: 3});
  addBallparkStand(builder, RED_SEATS, {offsets: [5.2, 8.8], lengths: STAND_LENGTHS, height: 4, y: 5.2});
  addBlock(builder, RED_BRICK, {plan: createStandPlan([8.8, OUTER_OFFSET], STAND_LENGTHS), height: 9.6});
  builder.forEachEdge(createStandPlan([9, 9.2], STAND_LENGTHS), ({width}) =>
    builder.repeatAlong({length: width, spacing: 2.4}, () => builder.addBox(BLACK_STEEL, {width: 0.25, height: CANOPY_HEIGHT, depth: 0.25})),
  );
  builder.addPrism(CANOPY, {plan: createStandPlan([7.2, OUTER_OFFSET + 0.2], STAND_LENGTHS), height: 0.35, y: CANOPY_HEIGHT});
  for (const distance of [3, 12]) {
    addLightTower(builder, BLACK_STEEL, {height: 3, x: -9, y: CANOPY_HEIGHT, z: -distance, yaw: 90});
    addLightTower(builder, BLACK_STEEL, {height: 3, x: distance, y: CANOPY_HEIGHT, z: 9, yaw: 180});
  }
}

function addGateTower(builder: Builder): void {
  addBlock(builder, RED_BRICK, {plan: createRectangle(5.4, 5.4), height: 10, cornice: PALE_STONE, windows: CONCOURSE_ARCHES});
  addHipRoof(builder, BLACK_STEEL, {width: 4.6, depth: 4.6, height: 1.2, y: 10});
  addFlagpole(builder, {height: 4, pattern: [[RED_SEATS.color]], y: 11});
}

function addBleachers(builder: Builder): void {
  for (const row of [0, 1, 2]) builder.addPrism(RED_SEATS, {plan: createOutfieldStrip(13.8 + row * 0.8, 16.2), height: 0.7, y: row * 0.7});
  addBlock(builder, RED_BRICK, {plan: createOutfieldStrip(16.2, 16.7), height: 3.4, cornice: PALE_STONE, windows: CONCOURSE_ARCHES});
}

export const buschStadium: Landmark = {
  site: 'ground',
  floodlight: 0xd8d0c8,
  yaws: [0],
  maxHiddenFraction: 0.1,
  build(builder) {
    builder.addAtPose(HOME_PLATE, () => {
      addBaseballField(builder, {plan: [[-2, 2], ...createOutfieldEdge(13.9)], lengths: STAND_LENGTHS});
      addGrandstand(builder);
      builder.repeatAt(listPoints([-7, -19], [19, 7]), () => addGateTower(builder));
      addBleachers(builder);
    });
  },
};
