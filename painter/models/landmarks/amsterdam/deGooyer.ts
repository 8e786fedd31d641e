import {
  type Builder,
  createCircle,
  createRectangle,
  interpolate,
  type Landmark,
  listPoints,
  type Point2,
  sampleRange,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {addBalustrade, addBlock, addDome, addPortal, addUplights, addWindow, TIMBER, WHITE_PAINT} from '@veduta/painter/models/parts';

const BROWN_BRICK: Surface = {color: 0x9c5c46, material: 'brick'};
const THATCH: Surface = {color: 0x9c8c74, material: 'wood'};
const TARRED_BOARDS: Surface = {color: 0x44584e, material: 'wood'};
const SAILCLOTH: Surface = {color: 0xf2e2c4, material: 'fabric'};
const WHITE_WINDOWS = {frame: WHITE_PAINT, hasBars: true, shape: 'segmental', spacing: 2.4, storeyHeight: 3.2, fill: [0.4, 0.5]} as const;

const BASE = {plan: createRectangle(10, 10), height: 7};
const STAGE = {radius: 8, y: 14};
const CAP_Y = 28;
const SAIL = {length: 14, width: 3, heel: 2.6};

function addBody(builder: Builder): void {
  addBlock(builder, BROWN_BRICK, {...BASE, cornice: WHITE_PAINT, windows: WHITE_WINDOWS});
  addPortal(builder, WHITE_PAINT, {width: 2.6, height: 3.2, door: TARRED_BOARDS, z: 5});
  const boards = sampleRange(11, (fraction): Point2 => [interpolate(5.3, 4.7, fraction), interpolate(BASE.height, STAGE.y + 1.6, fraction)]);
  builder.addLathe(row => shadeSurface(TARRED_BOARDS, row % 2 === 0 ? 1 : 1.2), {profile: boards, sides: 8});
  builder.addLathe(THATCH, {profile: listPoints([5, STAGE.y + 1.6], [4, 19], [3.3, 23], [2.9, CAP_Y]), sides: 8});
  builder.repeatAround({count: 4}, () => {
    for (const [y, z] of listPoints([9, 4.85], [18.6, 3.85], [23.6, 3.1])) addWindow(builder, {...WHITE_WINDOWS, width: 0.9, height: 1.4, y, z, pitch: -4});
  });
}

/** The gallery from which the miller sets the sails. */
function addStage(builder: Builder): void {
  const plan = createCircle(STAGE.radius, 8);
  builder.addPrism(TIMBER, {plan, height: 0.35, y: STAGE.y});
  addBalustrade(builder, WHITE_PAINT, {plan, height: 1.2, y: STAGE.y + 0.3});
  builder.addFeature(() => builder.repeatAround({count: 16}, () => builder.addBeam(TARRED_BOARDS, {from: [0, 9, 4.7], to: [0, STAGE.y, 7.2], thickness: 0.26})));
}

function addSail(builder: Builder): void {
  const {length, width, heel} = SAIL;
  builder.addBeam(TARRED_BOARDS, {from: [0, 0, 0], to: [0, length, 0], thickness: 0.44});
  builder.addBox(WHITE_PAINT, {width: 0.6, height: length - heel, depth: 0.14, x: -0.5, y: heel});
  builder.addBox(SAILCLOTH, {width: width / 2, height: length - heel, depth: 0.08, x: width / 4, y: heel, z: -0.1});
  for (const x of [width / 2, width]) builder.addBeam(WHITE_PAINT, {from: [x, heel, 0], to: [x, length, 0], thickness: 0.18});
  const barHeights = sampleRange(builder.countBays(length - heel, 1) + 1, fraction => interpolate(heel, length, fraction));
  builder.addFeature(() => barHeights.forEach(y => builder.addBeam(WHITE_PAINT, {from: [0, y, 0], to: [width, y, 0], thickness: 0.16})));
}

function addCap(builder: Builder): void {
  builder.addCylinder(WHITE_PAINT, {radius: 3.2, height: 0.6});
  addDome(builder, THATCH, {radius: 3.2, height: 3.4, shape: 'pointed', y: 0.6, scale: [1, 1, 1.25]});
  builder.addBox(WHITE_PAINT, {width: 12, height: 0.4, depth: 0.4, y: 0.6});
  builder.mirrorX(() => builder.addBeam(WHITE_PAINT, {from: [5.8, 0.8, 0], to: [0, STAGE.y + 1.4 - CAP_Y, -7], thickness: 0.28}));
  builder.place({y: 1.5, pitch: -10}, () => {
    builder.addTube({color: 0xc83a30, material: 'gloss'}, {path: listPoints([0, 0, 2], [0, 0, 5.3]), radius: 0.65});
    for (const roll of [40, 130, 220, 310]) builder.place({z: 4.7, roll}, () => addSail(builder));
  });
}

export const deGooyer: Landmark = {
  site: 'waterfront',
  floodlight: 0xffe4bc,
  build(builder) {
    addBody(builder);
    addStage(builder);
    builder.place({y: CAP_Y}, () => addCap(builder));
    addUplights(builder, {plan: BASE.plan});
    builder.addLight({radius: 16, y: STAGE.y + 3, z: 10});
  },
};
