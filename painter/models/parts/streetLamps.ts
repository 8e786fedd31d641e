import type {NeighborhoodCharacter} from '@veduta/domain/brief';
import {type Builder, createStar, listPoints, type Pose, type Surface} from '@veduta/painter/models/kit';
import {addShrub, FLOWER_COLORS} from '@veduta/painter/models/nature/planting';
import {addIronLantern} from '@veduta/painter/models/parts/lanterns';
import {addLifebuoy} from '@veduta/painter/models/parts/shopfronts/frontStyles';
import {addBanner, pickNeon} from '@veduta/painter/models/parts/shopfronts/signs';
import {DARK_IRON, LAMP_GLASS, STEEL, TIMBER, WHITE_PAINT} from '@veduta/painter/models/parts/surfaces';

const LIGHT_HEIGHT = 2.7;
const CAST_IRON_POST = listPoints([0.17, 0], [0.17, 0.14], [0.11, 0.2], [0.1, 0.62], [0.13, 0.68], [0.06, 0.78], [0.04, 2.3], [0.08, 2.36], [0.035, 2.45]);

function addGasLamp(builder: Builder): void {
  builder.addLathe(DARK_IRON, {profile: CAST_IRON_POST});
  builder.addBeam(DARK_IRON, {from: [-0.28, 2.25, 0], to: [0.28, 2.25, 0], thickness: 0.035});
  addIronLantern(builder, {y: 2.45, scale: 1.1});
}

function addBasketLamp(builder: Builder): void {
  const flowerColor = builder.random.pickItem(FLOWER_COLORS);
  addGasLamp(builder);
  builder.addCylinder(TIMBER, {radius: 0.12, topRadius: 0.28, height: 0.18, y: 1.62});
  addShrub(builder, {radius: 0.36, flowerColor, y: 1.88, scale: [1, 0.7, 1]});
}

function addSteelLamp(builder: Builder): void {
  builder.addCylinder(STEEL, {radius: 0.07, topRadius: 0.04, height: 3.6});
  builder.addCylinder(LAMP_GLASS, {radius: 0.1, topRadius: 0.3, height: 0.14, y: 3.5});
  builder.addCylinder(STEEL, {radius: 0.4, topRadius: 0.1, height: 0.07, y: 3.64});
  builder.repeatAround({count: 2, yaw: 45, y: 3.2, scale: 0.7}, () => addBanner(builder, {color: 0x2068c8, emblem: createStar(1, 0.45, 4)}));
}

function addGlobeLamp(builder: Builder, post: Surface, pickGlobe: () => Surface): void {
  builder.addLathe(post, {profile: CAST_IRON_POST});
  builder.addCylinder(post, {radius: 0.035, height: 0.45, y: 2.4});
  builder.addSphere(LAMP_GLASS, {radius: 0.18, y: 3});
  builder.repeatAround({count: 3}, () => {
    builder.addTube(post, {path: listPoints([0, 2.3, 0], [0, 2.22, 0.25], [0, 2.3, 0.42], [0, 2.45, 0.44]), radius: 0.028});
    builder.addSphere(pickGlobe(), {radius: 0.15, y: 2.58, z: 0.44});
  });
}

function addPromenadeLamp(builder: Builder): void {
  addGlobeLamp(builder, WHITE_PAINT, () => LAMP_GLASS);
  addLifebuoy(builder, {y: 1.3, z: 0.1, yaw: 30, scale: 0.7});
}

const NEAR_LAMPS: Record<NeighborhoodCharacter, (builder: Builder) => void> = {
  oldTown: addGasLamp,
  leafy: addBasketLamp,
  towers: addSteelLamp,
  waterfront: addPromenadeLamp,
  nightlife: builder => addGlobeLamp(builder, DARK_IRON, () => pickNeon(builder)),
};

function addSimpleLamp(builder: Builder): void {
  builder.addTube(DARK_IRON, {path: listPoints([0, 0, 0], [0, 0.6, 0], [0, 2.6, 0]), radii: [0.19, 0.08, 0.06]});
  builder.addSphere(LAMP_GLASS, {radius: 0.29, y: 2.8});
  builder.addCylinder(DARK_IRON, {radius: 0.24, topRadius: 0, height: 0.3, y: 3});
}

/** Near the camera, its design follows the scene's neighborhood. */
export function addStreetLamp(builder: Builder, pose: Pose = {}): void {
  builder.addAtPose(pose, () => {
    builder.addByDetail('fine', {detailed: () => NEAR_LAMPS[builder.environment.character ?? 'oldTown'](builder), simple: () => addSimpleLamp(builder)});
    builder.addLight({radius: 7.5, intensity: 2.4, y: LIGHT_HEIGHT});
  });
}
