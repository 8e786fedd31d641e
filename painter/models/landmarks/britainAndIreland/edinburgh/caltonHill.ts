import {type Builder, createCircle, createRectangle, insetPolygon, type Landmark, listPoints, mirrorPolygon, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addBand, addBlock, addColonnade, addCrenellations, addPeristyle, addPodium, addWindow, addWindowGrid, WHITE_PAINT} from '@veduta/painter/models/parts';

const CRAIGLEITH_STONE: Surface = {color: 0xe0ceac, material: 'stone'};
const WEATHERED_STONE = shadeSurface(CRAIGLEITH_STONE, 0.84);

const COLONNADE = {length: 16, height: 7.4, columnRadius: 0.48};
const FRONT_COLUMN_COUNT = 8;
const COLUMN_SPACING = COLONNADE.length / (FRONT_COLUMN_COUNT - 1);
const STYLOBATE_HEIGHT = 1.8;

/** An unfinished Parthenon: twelve columns, with a short return at each end and no roof. */
function addNationalMonument(builder: Builder): void {
  const halfLength = COLONNADE.length / 2;
  const returnLength = COLUMN_SPACING * 2;
  const architrave = mirrorPolygon(listPoints([halfLength + 0.7, 0.7], [halfLength + 0.7, -returnLength - 0.7], [halfLength - 0.7, -returnLength - 0.7], [halfLength - 0.7, -0.7]));
  addPodium(builder, WEATHERED_STONE, {plan: createRectangle(17.8, 6.2), height: STYLOBATE_HEIGHT + 2, stepCount: 6, treadDepth: 0.25, y: -2, z: -returnLength / 2});
  builder.addAtPose({y: STYLOBATE_HEIGHT}, () => {
    addColonnade(builder, CRAIGLEITH_STONE, {...COLONNADE, count: FRONT_COLUMN_COUNT});
    builder.mirrorX(() => addColonnade(builder, CRAIGLEITH_STONE, {...COLONNADE, length: returnLength / 2, count: 2, x: halfLength, z: -returnLength * 0.75, yaw: 90}));
    builder.addPrism(WEATHERED_STONE, {plan: architrave, height: 1.3, y: COLONNADE.height});
  });
}

/** An upturned telescope, with a time ball on its mast. */
function addNelsonMonument(builder: Builder): void {
  const stages = [
    {plan: createCircle(3.4, 5), height: 3.2},
    {plan: createCircle(1.7, 10), height: 16},
    {plan: createCircle(1.1, 8), height: 19.6},
  ];
  for (const {plan, height} of stages) {
    addBlock(builder, CRAIGLEITH_STONE, {plan, height, cornice: WEATHERED_STONE});
    addCrenellations(builder, WEATHERED_STONE, {plan: insetPolygon(plan, -0.35), y: height});
  }
  builder.forEachFacade(stages[0].plan, ({width}) => addWindowGrid(builder, {width, height: 2.6, shape: 'pointed'}));
  for (const y of [4.6, 8.4, 12.2]) {
    addBand(builder, WEATHERED_STONE, {plan: stages[1].plan, y: y + 2.6});
    builder.repeatAround({count: 5, radius: 1.63}, () => addWindow(builder, {width: 0.5, height: 1.5, shape: 'pointed', y}));
  }
  builder.addCylinder(WHITE_PAINT, {radius: 0.14, height: 4.6, y: 19.6});
  for (const yaw of [0, 90]) builder.addBox(WHITE_PAINT, {width: 2, height: 0.18, depth: 0.18, y: 23, yaw});
  builder.addSphere(WHITE_PAINT, {radius: 0.6, y: 21});
}

function addDugaldStewartMonument(builder: Builder): void {
  builder.addLathe(WEATHERED_STONE, {profile: listPoints([3.2, -2], [3.2, 0.5], [2.7, 0.7], [2.7, 2.2], [3, 2.4], [2.5, 2.8])});
  addPeristyle(builder, CRAIGLEITH_STONE, {plan: createCircle(2.1, 9), height: 6, columnRadius: 0.27, y: 2.8});
  builder.addLathe(WEATHERED_STONE, {profile: listPoints([0.6, 0], [0.5, 1.2], [0.2, 1.4], [0.7, 2.3], [0.3, 2.8]), y: 2.8});
  builder.addLathe(WEATHERED_STONE, {profile: listPoints([2.5, 0], [0.4, 0.9], [0.25, 1.5], [0.7, 2.2], [0, 2.3]), y: 8.8});
  builder.addLight({radius: 9, y: 6});
}

export const caltonHill: Landmark = {
  site: 'hilltop',
  hill: {height: 5, radius: 16, summitRadius: 11.5, cover: 'grass'},
  floodlight: 0xffdca8,
  yaws: [0],
  build(builder) {
    builder.addAtPose({x: 1, z: -3}, () => addNationalMonument(builder));
    builder.addAtPose({x: -8.4, z: 4}, () => addNelsonMonument(builder));
    builder.addAtPose({x: 8, z: 7.4, scale: 0.85}, () => addDugaldStewartMonument(builder));
    builder.addLight({radius: 14, y: 2, z: 2});
  },
};
