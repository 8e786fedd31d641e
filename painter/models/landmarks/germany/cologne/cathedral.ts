import {type Builder, createCircle, createRectangle, createStar, type Landmark, liftPlan, sampleRange, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {
  addFinial,
  addGableRoof,
  addGothicNave,
  addGothicStage,
  addGothicTower,
  addPinnacledButtress,
  addPortal,
  addTraceryGable,
  addTurret,
  addUplights,
  addWindow,
  DARK_IRON,
  type GothicStyle,
} from '@veduta/painter/models/parts';

const WEATHERED_STONE: Surface = {color: 0x948a7e, material: 'stone'};
const TRACERY: Surface = {color: 0xb4a894, material: 'stone'};
const LEAD: Surface = {color: 0x8496a4, material: 'roof'};
const GOTHIC: GothicStyle = {trim: TRACERY, glass: {color: 0x343c58, material: 'window', emission: 0.5}};

const TOWER = {x: 6.7, z: 13.5};
const OCTAGON_HEIGHT = 11;
const TOWER_STAGES = [
  {plan: createRectangle(8.8, 8.8), height: 12, buttressWidth: 1.9},
  {plan: createRectangle(8.4, 8.4), height: 13, buttressWidth: 1.7},
  {glass: DARK_IRON, plan: createRectangle(7.8, 7.8), height: 12, buttressWidth: 1.5},
  {glass: DARK_IRON, plan: createCircle(3.8, 8), height: OCTAGON_HEIGHT, buttressWidth: 0.8},
];
const SPIRE = {radius: 3.5, height: 22, tierCount: 8};
const NAVE = {width: 8, height: 22, length: 20, aisleWidth: 4.4, bayCount: 6, roofHeight: 7.5};
const TRANSEPT = {width: 7, length: 23, z: -3};

/** Eight crocketed ribs with pierced panels between them, under a cross-shaped finial. */
function addOpenworkSpire(builder: Builder): void {
  const {radius, height, tierCount} = SPIRE;
  const crockets = sampleRange(16, fraction => ({y: height * fraction * 0.94, z: radius * (1 - fraction * 0.92) + 0.3}));
  builder.addCylinder(shadeSurface(WEATHERED_STONE, 0.62), {radius: radius - 0.15, topRadius: 0, height, sides: 8});
  builder.repeatAround({count: 8, yaw: 22.5}, () => {
    builder.addBeam(TRACERY, {from: [0, 0, radius], to: [0, height, 0.1], thickness: 0.42});
    builder.addTrim(() => crockets.forEach(position => builder.addBox(TRACERY, {...position, width: 0.24, height: 0.3, depth: 0.5})));
  });
  for (let tier = 1; tier < tierCount; tier++) {
    const ring = liftPlan(createCircle(radius * (1 - tier / tierCount), 8), (height * tier) / tierCount);
    builder.addFeature(() => builder.addWire(TRACERY, {path: ring, thickness: 0.36, isClosed: true}));
  }
  addFinial(builder, TRACERY, {height: 3.6, y: height - 0.6});
  builder.addPrism(TRACERY, {plan: createStar(1.2, 0.45, 4), height: 0.55, y: height + 0.5});
}

function addTower(builder: Builder): void {
  const top = addGothicTower(builder, WEATHERED_STONE, {...GOTHIC, spacing: 4, hasGables: true, stages: TOWER_STAGES});
  // Free-standing turrets carry the square outline up past the octagon.
  builder.repeatAt(createRectangle(6.3, 6.3), () => addPinnacledButtress(builder, TRACERY, {width: 1.6, height: 8.5, y: top - OCTAGON_HEIGHT}));
  builder.addAtPose({y: top}, () => addOpenworkSpire(builder));
}

/** A gabled portal under a great window, on a wall at z = 0. */
function addEntranceFront(builder: Builder, width: number): void {
  addPortal(builder, TRACERY, {width, height: 7.5, shape: 'pointed', z: 0.3});
  addTraceryGable(builder, TRACERY, {width, height: 5, y: 7, z: 0.2});
  addWindow(builder, {width: width * 0.7, height: 10, shape: 'pointed', glass: GOTHIC.glass, frame: TRACERY, hasBars: true, y: 11.5, z: 0.1});
  addTraceryGable(builder, TRACERY, {width: width + 1.6, height: NAVE.roofHeight + 2, y: NAVE.height});
}

function addTransept(builder: Builder): void {
  const {width, length} = TRANSEPT;
  addGothicStage(builder, WEATHERED_STONE, {...GOTHIC, plan: createRectangle(length, width), height: NAVE.height, spacing: 2.8, buttressWidth: 1.6});
  addGableRoof(builder, LEAD, {width, depth: length, height: NAVE.roofHeight, overhang: 0, wall: WEATHERED_STONE, y: NAVE.height, yaw: 90});
  builder.repeatAround({count: 2, radius: length / 2, yaw: 90}, () => addEntranceFront(builder, 5));
  addTurret(builder, LEAD, {radius: 1.1, height: 6, capHeight: 10, finial: 'star', y: NAVE.height + NAVE.roofHeight - 1.5});
}

export const cathedral: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'plaza',
  floodlight: 0xe4fff0,
  build(builder) {
    builder.mirrorX(() => builder.addAtPose(TOWER, () => addTower(builder)));
    builder.addBox(WEATHERED_STONE, {width: 6, height: NAVE.height, depth: 8, z: TOWER.z});
    addGableRoof(builder, LEAD, {width: 6, depth: 8, height: NAVE.roofHeight, overhang: 0, y: NAVE.height, z: TOWER.z});
    builder.addAtPose({z: TOWER.z + 4}, () => addEntranceFront(builder, 3.6));
    addGothicNave(builder, WEATHERED_STONE, {...GOTHIC, ...NAVE, roof: LEAD, z: -0.5});
    builder.addAtPose({z: TRANSEPT.z}, () => addTransept(builder));
    addUplights(builder, {plan: createRectangle(23, 36), color: 0xe4fff0});
    builder.addLight({radius: 30, color: 0xe4fff0, intensity: 2.4, x: 6, y: 44, z: TOWER.z + 13});
  },
};
