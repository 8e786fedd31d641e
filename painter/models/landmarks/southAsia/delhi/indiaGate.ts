import {
  type Builder,
  createArch,
  createCircle,
  createRectangle,
  type Facade,
  insetPolygon,
  type Landmark,
  liftOutline,
  listPoints,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {addArcade, addCornice, addFlagpole, addPortal, addSetbacks, INDIAN_FLAG} from '@veduta/painter/models/parts';

const BUFF_SANDSTONE: Surface = {color: 0xf4cc94, material: 'stone'};
const RED_SANDSTONE: Surface = {color: 0xcc8460, material: 'stone'};
const CARVING = shadeSurface(BUFF_SANDSTONE, 0.8);
/** After dark it is lit in the national colours: saffron above, white between and green below. */
const ATTIC_STONE: Surface = {...BUFF_SANDSTONE, floodlight: 0xff8020};
const BASE_STONE: Surface = {...BUFF_SANDSTONE, color: 0xe0ac7c, floodlight: 0x20e070};

const GATE = {width: 17, depth: 8, height: 20};
const ARCH = {width: 6.8, height: 16.4};
const PLAN = createRectangle(GATE.width, GATE.depth);
const PIER_WIDTH = (GATE.width - ARCH.width) / 2;

function addPierMouldings(builder: Builder): void {
  const plan = createRectangle(PIER_WIDTH, GATE.depth);
  builder.addLoft(RED_SANDSTONE, {plan, rings: listPoints([0, -0.6], [1.8, -0.6], [2.3, -0.2])});
  builder.addPrism(BASE_STONE, {plan: insetPolygon(plan, -0.15), height: 7.6});
  addCornice(builder, BUFF_SANDSTONE, {plan, y: 12.5});
}

function decorateFacade(builder: Builder, {width}: Facade): void {
  const addRoundel = (x: number): void => builder.addWire(CARVING, {path: liftOutline(createCircle(1.1, 12)), thickness: 0.36, isClosed: true, x, y: 16.2});
  builder.repeatAlong({length: width, spacing: 0.9, y: 18.9}, () => builder.addBox(CARVING, {width: 0.45, height: 0.6, depth: 0.7}));
  if (width < GATE.width) {
    addPortal(builder, BASE_STONE, {width: 3.6, height: 7, z: 0.6});
    addRoundel(0);
    return;
  }
  builder.addWire(shadeSurface(BUFF_SANDSTONE, 1.08), {path: liftOutline(createArch(ARCH)), thickness: 0.7, depth: 0.5});
  builder.mirrorX(() => {
    addRoundel(5.8);
    builder.addPanel(CARVING, {width: 2.6, height: 3.6, x: 6, y: 8.3});
  });
}

function addAttic(builder: Builder): void {
  addCornice(builder, ATTIC_STONE, {plan: PLAN, height: 1, projection: 1.1, y: -0.3});
  builder.addLoft(ATTIC_STONE, {plan: PLAN, rings: listPoints([0, 0.6], [4, 0.6], [4, 0.35], [4.4, 0.35])});
  builder.addFeature(() => builder.addPanel(shadeSurface(ATTIC_STONE, 0.8), {width: 8, height: 1.6, y: 1.8, z: GATE.depth / 2 - 0.6}));
  const tiers = [13, 10, 7].map(width => ({width, depth: width * 0.2 + 3.6, height: 0.9}));
  const stepsHeight = addSetbacks(builder, ATTIC_STONE, {tiers, y: 4.4});
  builder.addLathe(ATTIC_STONE, {profile: listPoints([1.8, 0], [1.8, 0.4], [2.5, 1], [2.1, 1.2], [0, 1.7]), y: 4.4 + stepsHeight});
}

export const indiaGate: Landmark = {
  site: 'ground',
  apron: 'round',
  floodlight: 0xe8f4ff,
  maxHiddenFraction: 0.12,
  yaws: [0],
  build(builder) {
    addArcade(builder, BUFF_SANDSTONE, {...GATE, length: GATE.width, count: 1, fill: [ARCH.width / GATE.width, ARCH.height / GATE.height]});
    builder.mirrorX(() => builder.addAtPose({x: (GATE.width - PIER_WIDTH) / 2}, () => addPierMouldings(builder)));
    builder.addFeature(() => builder.forEachFacade(PLAN, facade => decorateFacade(builder, facade)));
    builder.addAtPose({y: GATE.height}, () => addAttic(builder));
    builder.mirrorX(() => addFlagpole(builder, {height: 8, pattern: INDIAN_FLAG, x: 10, z: 6}));
    builder.addLight({radius: 12, y: 10});
  },
};
