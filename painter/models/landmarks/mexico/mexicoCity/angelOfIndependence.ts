import {type Builder, createCircle, createRectangle, type Landmark, liftOutline, listPoints, type Pose, type Surface} from '@veduta/painter/models/kit';
import {addAnimal, addBalustrade, addCupola, addFigure, addPedestal, addPodium, addStreetLamp, BRONZE, GOLD, MARBLE, PALE_STONE} from '@veduta/painter/models/parts';

const CHILUCA_STONE: Surface = {color: 0xe0d6c2, material: 'stone'};
const GILDING: Surface = {...GOLD, floodlight: 0xffe6a8};
const MARIGOLDS: Surface = {color: 0xf59a23, material: 'foliage'};

const TERRACE_HEIGHT = 2;
const BASE_TOP = 6;
const SHAFT = {bottom: 11, top: 37, radius: 1.65};
const ANGEL_HEIGHT = 11;

function addWreath(builder: Builder, radius: number, pose: Pose): void {
  builder.addWire(GILDING, {...pose, path: liftOutline(createCircle(radius, 10)), thickness: 0.3, isClosed: true});
}

function addTerrace(builder: Builder): void {
  builder.addCylinder(MARIGOLDS, {radius: 11, topRadius: 10.4, height: 0.5});
  addPodium(builder, CHILUCA_STONE, {plan: createCircle(7.4), height: TERRACE_HEIGHT});
  builder.repeatAround({count: 4, radius: 7, yaw: 45, y: TERRACE_HEIGHT}, () => addStreetLamp(builder));
}

function addBase(builder: Builder): void {
  addPedestal(builder, CHILUCA_STONE, {width: 6.6, height: BASE_TOP - TERRACE_HEIGHT, y: TERRACE_HEIGHT});
  addPedestal(builder, CHILUCA_STONE, {width: 3.9, height: SHAFT.bottom - BASE_TOP, y: BASE_TOP});
  builder.repeatAround({count: 4, radius: 5, yaw: 45, y: TERRACE_HEIGHT}, () => {
    addPedestal(builder, CHILUCA_STONE, {width: 2, height: 2.2});
    addFigure(builder, BRONZE, {height: 3.8, stance: 'seated', isRobed: true, y: 2.2, z: -0.2});
  });
  builder.repeatAround({count: 4, radius: 3.6, yaw: 45, y: BASE_TOP}, () => addFigure(builder, MARBLE, {height: 3.6, hasCloak: true}));
  addFigure(builder, MARBLE, {height: 4.6, isRobed: true, leftArm: 'raised', y: BASE_TOP, z: 2.8});
  addAnimal(builder, BRONZE, {species: 'lion', height: 1.7, y: TERRACE_HEIGHT, z: 5.2});
}

function addShaft(builder: Builder): void {
  builder.addCylinder(CHILUCA_STONE, {radius: SHAFT.radius, topRadius: 1.35, height: SHAFT.top - SHAFT.bottom, y: SHAFT.bottom});
  for (const y of [SHAFT.bottom, 16]) builder.addCylinder(PALE_STONE, {radius: 2, topRadius: 1.75, height: 0.8, y});
  for (const y of [22, 29]) builder.addCylinder(GILDING, {radius: 1.65, height: 0.7, y});
  builder.addFeature(() => builder.repeatAround({count: 6, radius: SHAFT.radius}, () => addWreath(builder, 0.65, {y: 14})));
  builder.addAtPose({y: SHAFT.top}, () => {
    builder.addLathe(CHILUCA_STONE, {profile: listPoints([1.6, 0], [1.4, 0.4], [1.7, 1.8], [2.3, 2.8])});
    builder.repeatAround({count: 4, radius: 2.1, yaw: 45}, () => builder.addSphere(PALE_STONE, {radius: 0.65, y: 1.9, scale: [1, 1.5, 1]}));
    builder.addBox(CHILUCA_STONE, {width: 4.4, height: 0.5, depth: 4.4, y: 2.8});
    addBalustrade(builder, BRONZE, {plan: createRectangle(4.1, 4.1), thickness: 0.1, y: 3.3});
    addCupola(builder, CHILUCA_STONE, {radius: 1.15, height: 1.7, y: 3.3});
  });
}

export const angelOfIndependence: Landmark = {
  site: 'ground',
  apron: 'round',
  floodlight: 0xd8a8f0,
  yaws: [0],
  build(builder) {
    addTerrace(builder);
    addBase(builder);
    addShaft(builder);
    const addToRightHand = (): void => addWreath(builder, 0.85, {y: 0.9});
    addFigure(builder, GILDING, {height: ANGEL_HEIGHT, isRobed: true, hasWings: true, rightArm: 'raised', addToRightHand, y: SHAFT.top + 6, yaw: 20});
    builder.addLight({radius: 14, intensity: 2.6, y: SHAFT.top + 9, z: 5});
  },
};
