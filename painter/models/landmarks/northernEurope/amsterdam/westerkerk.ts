import {addShapedGable} from '@veduta/painter/models/houses/parts/gables';
import {type Builder, createRectangle, insetPolygon, type Landmark, type Surface} from '@veduta/painter/models/kit';
import {
  addBalustrade,
  addBand,
  addBlock,
  addDome,
  addFinial,
  addPeristyle,
  addPortal,
  addRange,
  addTurret,
  addUplights,
  addWindow,
  addWindowGrid,
  DARK_OPENING,
  GOLD,
  LIT_GLASS,
  SLATE,
} from '@veduta/painter/models/parts';

const BROWN_BRICK: Surface = {color: 0xa45c44, material: 'brick'};
const SANDSTONE: Surface = {color: 0xdcd0b8, material: 'stone'};
const PAINTED_LEAD: Surface = {color: 0xb4b8b8, material: 'roof'};
const CROWN_BLUE: Surface = {color: 0x2870dc, material: 'neon', emission: 0.5};
const DIAL_RED: Surface = {color: 0xc8342c, material: 'neon', emission: 0.3};
const TALL_WINDOW = {shape: 'round', glass: LIT_GLASS, frame: SANDSTONE, hasBars: true} as const;

const SHAFT = {plan: createRectangle(6.8, 6.8), height: 25};
const NAVE = {width: 8, depth: 19, height: 12};
const STAGES = [
  {surface: SANDSTONE, width: 5.2, height: 8, y: 25},
  {surface: PAINTED_LEAD, width: 4.1, height: 7, y: 33},
  {surface: PAINTED_LEAD, width: 2.9, height: 5, y: 40},
];
const CROWN_Y = 45;

function addStage(builder: Builder, surface: Surface, width: number, height: number): void {
  const plan = createRectangle(width, width);
  const outerPlan = insetPolygon(plan, -0.75);
  builder.addPrism(surface, {plan, height});
  addPeristyle(builder, surface, {plan: insetPolygon(plan, -0.1), height, columnRadius: width * 0.075, spacing: width});
  builder.forEachFacade(plan, () => addWindow(builder, {width: width * 0.36, height: height * 0.6, shape: 'round', glass: DARK_OPENING, frame: surface, y: 1}));
  addBalustrade(builder, SANDSTONE, {plan: outerPlan});
  builder.repeatAt(outerPlan, () => addFinial(builder, CROWN_BLUE, {height: 2.4, y: 0.4}));
}

/** The imperial crown of Maximilian. */
function addCrown(builder: Builder): void {
  builder.addCylinder(GOLD, {radius: 1.3, topRadius: 1.75, height: 1.3});
  addDome(builder, CROWN_BLUE, {radius: 2, height: 2.8, shape: 'bulbous', ribs: GOLD, ribCount: 8, y: 1.3});
  builder.addSphere(DIAL_RED, {radius: 0.55, y: 4.5});
  addFinial(builder, GOLD, {height: 3.4, shape: 'cross', y: 4.7});
}

function addTower(builder: Builder): void {
  addBlock(builder, BROWN_BRICK, {...SHAFT, cornice: SANDSTONE});
  for (const y of [6.4, 12.4, 18.4]) addBand(builder, SANDSTONE, {plan: SHAFT.plan, height: 0.45, y});
  builder.forEachFacade(SHAFT.plan, () => addWindowGrid(builder, {...TALL_WINDOW, glass: DARK_OPENING, width: 4.4, height: 18, spacing: 2.2, storeyHeight: 6, y: 6.6}));
  builder.addTrim(() => {
    for (let y = 0; y < SHAFT.height; y += 1.5) builder.repeatAt(insetPolygon(SHAFT.plan, 0.3), () => builder.addBox(SANDSTONE, {width: 0.8, height: 0.6, depth: 0.8, y}));
  });
  addPortal(builder, SANDSTONE, {width: 3.2, height: 5, z: 3.4});
  for (const {surface, width, height, y} of STAGES) builder.addAtPose({y}, () => addStage(builder, surface, width, height));
  builder.repeatAround({count: 4, radius: 2.6, y: 38}, () => builder.addClock({radius: 1.35, dial: DIAL_RED, rim: GOLD, hands: GOLD}));
  builder.addAtPose({y: CROWN_Y}, () => addCrown(builder));
}

/** The nave and both transepts end in the same scrolled gable. */
function addGabledHall(builder: Builder, length: number, width: number): void {
  addRange(builder, BROWN_BRICK, {width: length, depth: width, height: NAVE.height, roof: SLATE, roofHeight: 4.4, cornice: SANDSTONE});
  builder.repeatAround({count: 2, radius: length / 2, yaw: 90}, () => {
    addShapedGable(builder, {wall: BROWN_BRICK, trim: SANDSTONE}, {shape: 'neck', width, height: 6.2, y: NAVE.height, z: 0.2});
    addWindowGrid(builder, {...TALL_WINDOW, width: 4.6, height: 11.6, spacing: 4.6, storeyHeight: 5.8, fill: [0.5, 0.76]});
    addWindow(builder, {...TALL_WINDOW, width: 1.1, height: 2.4, y: 13.2, z: 0.2});
    builder.mirrorX(() => addTurret(builder, SANDSTONE, {radius: 0.42, height: NAVE.height + 1, capHeight: 1.8, sides: 4, x: width / 2 - 0.2}));
  });
}

export const westerkerk: Landmark = {
  site: 'waterfront',
  isSacred: true,
  floodlight: 0xffdca8,
  build(builder) {
    builder.addAtPose({z: 9}, () => addTower(builder));
    builder.addAtPose({z: -3, yaw: 90}, () => addGabledHall(builder, NAVE.depth, NAVE.width));
    for (const z of [1.6, -7.6]) builder.addAtPose({z}, () => addGabledHall(builder, 14.4, 5.4));
    addRange(builder, BROWN_BRICK, {
      width: NAVE.depth - 0.4,
      depth: 13.6,
      height: 6.4,
      roof: SLATE,
      roofHeight: 4,
      windows: {...TALL_WINDOW, spacing: 3.6, storeyHeight: 6},
      z: -3,
      yaw: 90,
    });
    addUplights(builder, {plan: createRectangle(14, 25)});
  },
};
