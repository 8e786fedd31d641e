import {type Builder, createArc, createCircle, createEllipse, type Landmark, liftOutline, listPoints, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addBasin, addFigure, addPedestal, addWaterJet, LAWN, LIMESTONE, PALE_STONE, type WaterJet} from '@veduta/painter/models/parts';

const PATINA: Surface = {color: 0x6c8c8c, material: 'metal'};
const BLUE_AGAVE: Surface = {color: 0x78b0b0, material: 'foliage'};
const SPRAY: Surface = {color: 0xe4f6ff, material: 'neon', emission: 0.6};

const LAWN_RADIUS = 12.5;
const BASIN_RADIUS = 9.4;
const PEDESTAL_HEIGHT = 7;
const STATUE_HEIGHT = 19;

function addSpear(builder: Builder): void {
  builder.addCylinder(PATINA, {radius: 0.12, height: 11.4, y: -7.8});
  builder.addLathe(PATINA, {profile: listPoints([0.1, 0], [0.34, 0.4], [0, 1.5]), y: 3.5});
}

function addShield(builder: Builder): void {
  builder.addAtPose({x: 0.3, y: -1.5, z: 0.7, yaw: 20}, () => {
    builder.addSphere(PATINA, {radius: 1, scale: [1.25, 2, 0.3]});
    builder.addWire(shadeSurface(PATINA, 1.3), {path: liftOutline(createEllipse(2.5, 4, 16)), thickness: 0.2, isClosed: true});
    builder.addSphere(shadeSurface(PATINA, 1.3), {radius: 0.42, z: 0.2});
  });
}

function addHelmet(builder: Builder): void {
  builder.addSphere(PATINA, {radius: 0.72, y: 0.46, z: -0.2, pitch: -20, scale: [0.95, 0.7, 1.05]});
  builder.addExtrusion(shadeSurface(PATINA, 1.2), {outline: createArc({radius: 1.3, startAngle: -30, endAngle: 140}), depth: 0.3, y: 0.5, yaw: 90});
}

function addAgave(builder: Builder): void {
  builder.repeatAround({count: 7}, index => builder.addCylinder(BLUE_AGAVE, {radius: 0.26, topRadius: 0, height: 2, sides: 3, pitch: index % 2 === 0 ? 48 : 18}));
}

function addRoundabout(builder: Builder): void {
  const rim = createCircle(BASIN_RADIUS + 0.6, 32);
  const jet: WaterJet = {from: [0, 0.7, 8.8], to: [0, 0.7, 5], rise: 3.4, thickness: 0.28};
  builder.addPrism(LAWN, {plan: createCircle(LAWN_RADIUS, 32), holes: [rim], height: 0.4});
  addBasin(builder, PALE_STONE, {plan: rim, height: 1, rimWidth: 0.6});
  builder.addFeature(() => {
    builder.repeatAround({count: 18, radius: 11.2, y: 0.4}, () => addAgave(builder));
    builder.repeatAround({count: 18}, () => addWaterJet(builder, SPRAY, jet));
  });
  builder.repeatAround({count: 5, radius: 6.5}, () => builder.addLight({radius: 9, color: 0x80c8ff, y: 2.5}));
}

export const minerva: Landmark = {
  site: 'ground',
  apron: 'round',
  floodlight: 0xfff4e0,
  maxHiddenFraction: 0.08,
  yaws: [0],
  build(builder) {
    addRoundabout(builder);
    addPedestal(builder, LIMESTONE, {width: 13, depth: 2.6, height: 3.8});
    addPedestal(builder, LIMESTONE, {width: 4.8, height: PEDESTAL_HEIGHT});
    addFigure(builder, PATINA, {
      height: STATUE_HEIGHT,
      isRobed: true,
      rightArm: 'staff',
      addToRightHand: () => addSpear(builder),
      addToLeftHand: () => addShield(builder),
      addToHead: () => addHelmet(builder),
      y: PEDESTAL_HEIGHT,
      yaw: 15,
    });
  },
};
