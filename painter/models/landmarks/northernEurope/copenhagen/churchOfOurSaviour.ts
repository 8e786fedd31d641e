import {
  type Builder,
  createRectangle,
  FULL_TURN_DEGREES,
  getCosine,
  getSine,
  insetPolygon,
  interpolate,
  type Landmark,
  listPoints,
  type Point3,
  type Polygon,
  sampleRange,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {
  addBalustrade,
  addBand,
  addBlock,
  addDrum,
  addFigure,
  addPortal,
  addRange,
  addUplights,
  addWindow,
  GOLD,
  GREEN_COPPER,
  LIMESTONE,
  LIT_GLASS,
} from '@veduta/painter/models/parts';

const DANISH_BRICK: Surface = {color: 0xb0644a, material: 'brick'};
const BLACK_TILE: Surface = {color: 0x4a505e, material: 'tile'};
const DARK_OAK: Surface = {color: 0x40383a, material: 'wood'};
const BAROQUE_STYLE = {
  cornice: LIMESTONE,
  piers: shadeSurface(DANISH_BRICK, 1.12),
  windows: {spacing: 3, storeyHeight: 11, fill: [0.42, 0.64], shape: 'round', frame: LIMESTONE, hasBars: true, glass: LIT_GLASS},
} as const;

const ARM = {width: 21, depth: 9.6, height: 11.4};
const TOWER = {plan: createRectangle(7, 7), height: 24};
const OCTAGON_HEIGHT = 6;
const SPIRAL = {height: 19, footRadius: 3.5, tipRadius: 0.7, turnCount: 4, stepsPerTurn: 16};
const STAIR_WIDTH = 0.85;
const RAILING_HEIGHT = 1.05;

/** A point on the outer edge of the stair, moved in by `inset` and up by `lift`. */
function getStairPoint(fraction: number, inset: number, lift: number): Point3 {
  const radius = Math.max(0.1, interpolate(SPIRAL.footRadius, SPIRAL.tipRadius, fraction) - inset);
  const yaw = fraction * SPIRAL.turnCount * FULL_TURN_DEGREES;
  return [radius * getSine(yaw), fraction * SPIRAL.height + lift, radius * getCosine(yaw)];
}

/** Sweeps a section of `[inset, lift]` points up the stair. */
function addHelix(builder: Builder, surface: Surface, section: Polygon): void {
  const sections = sampleRange(SPIRAL.turnCount * SPIRAL.stepsPerTurn + 1, fraction => section.map(([inset, lift]) => getStairPoint(fraction, inset, lift)));
  builder.addSkin(surface, {sections});
}

/** The stair winds anticlockwise around the outside, up to Christ on a golden globe. */
function addSpiralSpire(builder: Builder): void {
  builder.addCylinder(DARK_OAK, {radius: SPIRAL.footRadius - STAIR_WIDTH + 0.1, topRadius: 0.35, height: SPIRAL.height + 1.4});
  addHelix(builder, DARK_OAK, listPoints([0.05, 0], [STAIR_WIDTH, 0], [STAIR_WIDTH, -1.6]));
  addHelix(builder, GOLD, listPoints([0, 0], [0, RAILING_HEIGHT], [0.14, RAILING_HEIGHT], [0.14, 0]));
  builder.addSphere(GOLD, {radius: 1.25, y: SPIRAL.height + 2.2});
  addFigure(builder, GOLD, {height: 3.2, isRobed: true, leftArm: 'raised', y: SPIRAL.height + 3.3});
}

function addTower(builder: Builder): void {
  const {plan, height} = TOWER;
  addBlock(builder, DANISH_BRICK, {...TOWER, cornice: LIMESTONE});
  for (const y of [ARM.height - 0.4, 17.6]) addBand(builder, LIMESTONE, {plan, height: 0.55, projection: 0.3, y});
  builder.forEachFacade(plan, () => {
    for (const y of [6, 12.6]) addWindow(builder, {...BAROQUE_STYLE.windows, width: 1.9, height: 4.2, y});
    builder.addClock({radius: 1.7, dial: DARK_OAK, rim: GOLD, hands: GOLD, y: 20.9});
    builder.addFeature(() => builder.mirrorX(() => builder.addBox(BAROQUE_STYLE.piers, {width: 0.9, height: height - 0.5, depth: 0.36, x: 2.9})));
  });
  addPortal(builder, LIMESTONE, {width: 3.2, height: 4.8, z: 3.5});
  addBalustrade(builder, GOLD, {plan, y: height});
  builder.repeatAt(insetPolygon(plan, 0.4), () => addFigure(builder, GREEN_COPPER, {height: 3, isRobed: true, y: height}));
  addDrum(builder, shadeSurface(GREEN_COPPER, 0.75), {radius: 3.2, height: OCTAGON_HEIGHT, sides: 8, glass: GOLD, y: height});
  builder.addAtPose({y: height + OCTAGON_HEIGHT}, () => addSpiralSpire(builder));
}

export const churchOfOurSaviour: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'garden',
  floodlight: 0xffd080,
  build(builder) {
    for (const yaw of [0, 90]) addRange(builder, DANISH_BRICK, {...ARM, ...BAROQUE_STYLE, roof: BLACK_TILE, roofHeight: 5, isHipped: true, z: -1, yaw});
    builder.addAtPose({z: 7}, () => addTower(builder));
    addUplights(builder, {plan: createRectangle(20, 20)});
  },
};
