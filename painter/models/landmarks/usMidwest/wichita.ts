import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';
import {type Builder, type Pose, sampleRange, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addFigure, type Limb} from '@veduta/painter/models/parts';

const FEATHER = listPoints([0, 0], [0.26, 0.9], [0.24, 1.9], [0, 2.5], [-0.24, 1.9], [-0.26, 0.9]);
/** Both hands are lifted to the sky. */
const OFFERING_ARM: Limb = {joint: [0.95, 2.7, 1.7], end: [0.4, 4.5, 2.6]};

/** Builds at the head: a fan of feathers over the crown, and a trail of them down the back. */
function addWarBonnet(builder: Builder, steel: Surface): void {
  const addFeather = (index: number, pose: Pose): void => builder.addExtrusion(shadeSurface(steel, index % 2 === 0 ? 1.12 : 0.9), {...pose, outline: FEATHER, depth: 0.14});
  builder.addAtPose({yaw: 90}, () => {
    sampleRange(8, (fraction, index) => addFeather(index, {roll: 4 - fraction * 96, x: 0.2, y: 0.3, z: (index % 2) * 0.1, scale: 1.15}));
    sampleRange(10, (fraction, index) => addFeather(index, {x: 0.5, y: -0.5 - fraction * 4.6, z: (index % 2) * 0.1, roll: -98 - fraction * 36, scale: 1.15 - fraction * 0.3}));
  });
}

function addKeeper(builder: Builder, steel: Surface): void {
  builder.addCylinder(steel, {radius: 2.3, topRadius: 1.7, height: 10.6, sides: 10, scale: [1, 1, 0.8]});
  addFigure(builder, steel, {height: 20, leftArm: OFFERING_ARM, rightArm: OFFERING_ARM, addToHead: () => addWarBonnet(builder, steel)});
}

export const keeperOfThePlains = createBuilding({
  site: 'waterfront',
  floodlight: 0xffa860,
  yaws: [0],
  palette: {wall: 0xc8b494, accent: 0xb06038, material: 'concrete'},
  volumes: {
    promontory: [
      {size: [19, 15], sides: 7, height: 3.4, taper: 0.7, facade: 'cliff'},
      {size: [10, 9], height: 7, taper: 0.62, facade: 'cliff'},
      {yaw: 70, build: (builder, {accent}) => addKeeper(builder, accent)},
    ],
    fireDrums: [
      {z: 10.6, repeat: 5, size: 2, plan: 'round', height: 1.4, taper: 1.3, color: 'dark'},
      {profile: listPoints([0.7, 0], [0.8, 0.6], [0.3, 1.4], [0, 2.4]), color: 0xffa838},
    ],
  },
});

export const centuryTwo = createBuilding({
  apron: 'round',
  palette: {wall: 0xdcc4a0, roof: 0x78bce4, material: 'concrete'},
  volumes: {
    hall: [
      {size: 32, sides: 24, height: 6, facade: 'loggia'},
      {size: 35, height: 0.8, roof: {type: 'dome', height: 4.6}},
      {size: 5, height: 0.8, roof: {type: 'dome', height: 0.8}},
    ],
  },
});
