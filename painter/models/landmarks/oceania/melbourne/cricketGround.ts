import {type Builder, type Color, createEllipse, type Landmark, listPoints, mirrorPolygon, scalePolygon, type Surface} from '@veduta/painter/models/kit';
import {addStadium, addWindowGrid, CONCRETE, STEEL, WHITE_PAINT} from '@veduta/painter/models/parts';

const SEATS: Surface = {color: 0x6c88a8, material: 'plaster'};
const CANOPY: Surface = {color: 0xeef0f0, material: 'roof'};
const PITCH: Surface = {color: 0xe4d098, material: 'sand'};
const TURF_COLORS: readonly Color[] = [0x5cac48, 0x78c058];
const LAMP_BANK: Surface = {color: 0xf4f8ff, material: 'neon', emission: 0.9};

const BOWL = {width: 30, depth: 26, height: 6, standDepth: 5.4};
const LIGHT_TOWER_HEIGHT = 14;

/** The oval is mown in rings, with the cricket pitch in the middle and four football posts at each end. */
function addOval(builder: Builder): void {
  const boundary = createEllipse(BOWL.width - BOWL.standDepth * 2, BOWL.depth - BOWL.standDepth * 2);
  [1, 0.8, 0.6, 0.4].forEach((scale, index) => {
    const turf: Surface = {color: TURF_COLORS[index % 2], material: 'grass', floodlight: 0x606060};
    builder.addPrism(turf, {plan: scalePolygon(boundary, scale), height: 0.6 + index * 0.1});
  });
  builder.addBox(PITCH, {width: 1.5, height: 1.05, depth: 4.4});
  builder.addFeature(() =>
    builder.mirrorX(() => builder.repeatAlong({length: 3.6, count: 4, x: 8.4, yaw: 90}, ({x}) => builder.addCylinder(WHITE_PAINT, {radius: 0.1, height: 4.4 - Math.abs(x)}))),
  );
}

/** The masts and stays that the canopy hangs from. */
function addCanopyMast(builder: Builder): void {
  builder.addWire(STEEL, {path: listPoints([0, 0, 0.3], [0, BOWL.height + 2, 0.7], [0, BOWL.height + 0.4, -2.6]), thickness: 0.18});
}

/** A tubular mast whose bank of lamps leans over the ground, towards -z. */
function addLeaningLightTower(builder: Builder): void {
  builder.addCylinder(WHITE_PAINT, {radius: 0.65, topRadius: 0.38, height: LIGHT_TOWER_HEIGHT + 0.4});
  builder.addAtPose({y: LIGHT_TOWER_HEIGHT, pitch: -16}, () => {
    builder.addExtrusion(STEEL, {outline: mirrorPolygon(listPoints([0.4, -0.4], [2.1, 0.8], [2.1, 3.2], [1.4, 3.8])), depth: 0.4});
    for (const y of [0.9, 1.7, 2.5]) builder.repeatAlong({length: 3.7, count: 4, y}, () => builder.addBox(LAMP_BANK, {width: 0.7, height: 0.6, depth: 0.6}));
  });
}

export const cricketGround: Landmark = {
  site: 'ground',
  apron: 'garden',
  floodlight: 0xb0c0e0,
  build(builder) {
    const plan = createEllipse(BOWL.width, BOWL.depth);
    addStadium(builder, CONCRETE, {plan, height: BOWL.height, standDepth: BOWL.standDepth, seats: SEATS, roof: CANOPY});
    builder.forEachFacade(plan, ({width}) => addWindowGrid(builder, {width, height: BOWL.height - 0.4, storeyHeight: 1.9, spacing: 1.3, fill: [0.9, 0.64]}));
    builder.addFeature(() => builder.forEachEdge(plan, () => addCanopyMast(builder)));
    addOval(builder);
    builder.forEachEdge(createEllipse(BOWL.width + 7.4, BOWL.depth + 7, 6), () => addLeaningLightTower(builder));
  },
};
