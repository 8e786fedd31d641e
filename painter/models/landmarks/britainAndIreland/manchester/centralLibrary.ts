import {type Builder, createCircle, createRectangle, createTriangle, type Landmark, listPoints, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addBand, addBlock, addDome, addDrum, addPeristyle, addPodium, addPortico, addUplights, addWindow, LIT_GLASS, MARBLE} from '@veduta/painter/models/parts';

const PORTLAND_STONE: Surface = {color: 0xf2ead8, material: 'stone'};
const LEAD: Surface = {color: 0x8c9aa6, material: 'roof'};
const SKYLIGHT: Surface = {color: 0x9cc8d8, material: 'curtainWall', emission: 0.9};

const RADIUS = 12;
const BAY_COUNT = 32;
const BASE_HEIGHT = 7;
const COLONNADE_HEIGHT = 6.2;
const ATTIC_Y = BASE_HEIGHT + COLONNADE_HEIGHT;

function addRotunda(builder: Builder): void {
  const plan = createCircle(RADIUS, BAY_COUNT);
  addBlock(builder, PORTLAND_STONE, {plan, height: BASE_HEIGHT, cornice: MARBLE, windows: {storeyHeight: 3, fill: [0.5, 0.55]}});
  for (const y of [0, 3.3]) addBand(builder, shadeSurface(PORTLAND_STONE, 0.9), {plan, y});
  addDrum(builder, shadeSurface(PORTLAND_STONE, 0.82), {radius: RADIUS - 1.7, height: COLONNADE_HEIGHT, sides: BAY_COUNT, glass: LIT_GLASS, y: BASE_HEIGHT});
  addPeristyle(builder, PORTLAND_STONE, {plan: createCircle(RADIUS - 0.6, BAY_COUNT), height: COLONNADE_HEIGHT, columnRadius: 0.42, y: BASE_HEIGHT});
}

/** A ring of lead around the reading room's low, glazed dome. */
function addRoof(builder: Builder): void {
  const attic = createCircle(RADIUS - 1.4, BAY_COUNT);
  addBlock(builder, PORTLAND_STONE, {plan: attic, height: 2.2, cornice: MARBLE, windows: {fill: [0.4, 0.5]}});
  const profile = listPoints([RADIUS - 1.4, 2.25], [7.4, 4.2], [6.8, 4.2], [6.8, 2.6]);
  builder.addLathe((_row, column) => shadeSurface(LEAD, column % 2 === 0 ? 1 : 0.93), {profile, sides: BAY_COUNT * 2});
  addDome(builder, shadeSurface(LEAD, 1.25), {radius: 6.4, height: 3, ribs: MARBLE, ribCount: 16, y: 2.6});
  addDome(builder, SKYLIGHT, {radius: 2.4, height: 1, ribs: MARBLE, y: 5.35});
}

function addEntrancePortico(builder: Builder): void {
  builder.addBox(PORTLAND_STONE, {width: 12.6, height: 9.4, depth: 3.4, z: -1.3});
  addPodium(builder, PORTLAND_STONE, {plan: createRectangle(13, 4.6), height: 0.8, z: 2.2});
  addPortico(builder, MARBLE, {width: 12.6, depth: 4.4, height: 7.4, count: 6, roof: LEAD, y: 0.8});
  builder.addExtrusion(LEAD, {outline: createTriangle(13, 2.6), depth: 3.4, y: 9.38, z: -1.7});
  builder.repeatAlong({length: 11, count: 5, y: 0.8, z: 0.4}, () => addWindow(builder, {width: 1.2, height: 3.6, shape: 'round', glass: LIT_GLASS}));
  builder.addLight({radius: 9, y: 4, z: 2});
}

export const centralLibrary: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xffe8cc,
  build(builder) {
    addRotunda(builder);
    builder.addAtPose({y: ATTIC_Y}, () => addRoof(builder));
    builder.addAtPose({z: RADIUS}, () => addEntrancePortico(builder));
    addUplights(builder, {plan: createCircle(RADIUS, 8)});
  },
};
