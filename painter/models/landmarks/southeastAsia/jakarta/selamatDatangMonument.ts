import {type Builder, type Color, createCircle, createRectangle, type Landmark, type Surface} from '@veduta/painter/models/kit';
import {addArcade, addCornice, addFigure, addPodium, addWaterJet, addWaterPlume, GOLD, GRANITE, type Limb, MARBLE, POOL_WATER, type WaterJet} from '@veduta/painter/models/parts';

const STATUE_BRONZE: Surface = {color: 0x8c8458, material: 'metal', floodlight: 0xffe8b0};
const RIM_PAVING: Surface = {color: 0xc8785c, material: 'paving'};
const SPRAY: Surface = {color: 0xe0f8ff, material: 'neon', emission: 0.45};
const FOUNTAIN_LIGHTS: Color[] = [0xff60a0, 0x60a0ff, 0xffc060, 0x60ffc0, 0xb070ff];

const POND_RADIUS = 11.5;
const PEDESTAL_HEIGHT = 24;
const FIGURE_HEIGHT = 11.5;
const WAVING_ARM: Limb = {joint: [2, 4.2, 0.2], end: [2.6, 5.9, 0.4]};

/** The round pond of the Hotel Indonesia roundabout, with arching jets and five tall ones. */
function addPond(builder: Builder): void {
  const jet: WaterJet = {from: [0, 0.6, POND_RADIUS - 1.4], to: [0, 0.6, 5.4], rise: 2.8, thickness: 0.26};
  builder.addPrism(RIM_PAVING, {plan: createCircle(POND_RADIUS + 0.8, 36), holes: [createCircle(POND_RADIUS - 0.6, 36)], height: 0.75});
  builder.addCylinder(POOL_WATER, {radius: POND_RADIUS, height: 0.55});
  builder.addFeature(() => builder.repeatAround({count: 25}, () => addWaterJet(builder, SPRAY, jet)));
  builder.repeatAround({count: FOUNTAIN_LIGHTS.length, radius: 4.6}, index => {
    addWaterPlume(builder, SPRAY, {height: 6.4, radius: 0.9, cycleOffset: index / FOUNTAIN_LIGHTS.length, y: 0.5});
    builder.addLight({radius: 10, color: FOUNTAIN_LIGHTS[index], intensity: 3, y: 2.5, z: 2.5});
  });
}

/** Two slender piers, joined at the top like a gate. */
function addPiers(builder: Builder): void {
  addPodium(builder, GRANITE, {plan: createCircle(3, 16), height: 1.4});
  addArcade(builder, MARBLE, {length: 4.4, height: PEDESTAL_HEIGHT, depth: 1.8, count: 1, shape: 'flat', fill: [0.56, 0.92]});
  addCornice(builder, MARBLE, {plan: createRectangle(5.4, 2.2), height: 0.8, projection: 0.7, y: PEDESTAL_HEIGHT - 0.8});
}

/** A young man and a young woman wave to arriving visitors. She holds a bouquet. */
function addCouple(builder: Builder): void {
  const addBouquet = (): void => builder.repeatAround({count: 5, radius: 0.4, y: 0.6}, () => builder.addSphere(GOLD, {radius: 0.38}));
  addFigure(builder, STATUE_BRONZE, {height: FIGURE_HEIGHT, stance: 'striding', rightArm: WAVING_ARM, x: -1.9});
  builder.addAtPose({x: 2.1, scale: 0.92}, () => {
    addFigure(builder, STATUE_BRONZE, {height: FIGURE_HEIGHT, stance: 'striding', rightArm: 'raised', leftArm: 'staff', addToLeftHand: addBouquet});
    builder.addCylinder(STATUE_BRONZE, {radius: 1.6, topRadius: 0.8, height: 3.2, y: 2.7});
  });
}

export const selamatDatangMonument: Landmark = {
  site: 'ground',
  apron: 'round',
  maxHiddenFraction: 0.05,
  yaws: [0],
  build(builder) {
    addPond(builder);
    builder.addAtPose({yaw: 20}, () => {
      addPiers(builder);
      builder.addAtPose({y: PEDESTAL_HEIGHT}, () => addCouple(builder));
      builder.addLight({radius: 14, y: PEDESTAL_HEIGHT + 3, z: 5});
    });
  },
};
