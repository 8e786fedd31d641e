import {type Builder, createCircle, createRectangle, insetPolygon, type Landmark, listPoints, type Surface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBand,
  addBlock,
  addCornice,
  addCrenellations,
  addDome,
  addDrum,
  addFigure,
  addFinial,
  addGableRoof,
  addPediment,
  addRailing,
  addRange,
  addRelief,
  addSpire,
  addStairs,
  addTurret,
  addUplights,
  addWindow,
  addWindowGrid,
  DARK_OPENING,
  GOLD,
  GREEN_COPPER,
  LIMESTONE,
  LIT_GLASS,
  MARBLE,
  TERRACOTTA,
} from '@veduta/painter/models/parts';

const WHITE_STONE: Surface = {color: 0xf0e8d8, material: 'stone'};
const GREY_SLATE: Surface = {color: 0x74848e, material: 'roof'};
const LANCET = {shape: 'pointed', glass: LIT_GLASS, frame: MARBLE} as const;

const NAVE = {width: 9, depth: 15, height: 13};
const NAVE_PLAN = createRectangle(NAVE.width, NAVE.depth);
const TOWER = {radius: 1.9, height: 20.5};

/** The four stout towers are why Lyon calls it the upturned elephant. */
function addOctagonalTower(builder: Builder): void {
  const {radius, height} = TOWER;
  const plan = createCircle(radius, 8);
  builder.addPrism(WHITE_STONE, {plan, height: height - 5.6});
  for (const y of [6.6, NAVE.height - 0.4, height - 5.8]) addBand(builder, MARBLE, {plan, height: 0.4, y});
  addDrum(builder, WHITE_STONE, {radius, height: 5, sides: 8, glass: DARK_OPENING, y: height - 5.6});
  addCornice(builder, MARBLE, {plan, height: 1.1, projection: 0.45, y: height - 1.1});
  addCrenellations(builder, MARBLE, {plan: insetPolygon(plan, -0.45), spacing: 0.8, y: height});
  addSpire(builder, WHITE_STONE, {radius: 1.7, height: 3, y: height});
  addFinial(builder, GOLD, {height: 2.2, shape: 'cross', y: height + 2.7});
}

function addWestFront(builder: Builder): void {
  builder.addFeature(() => builder.addPanel(DARK_OPENING, {width: 5.6, height: 6, y: 0.8}));
  addArcade(builder, MARBLE, {length: 6.2, height: 6, depth: 2, count: 3, shape: 'pointed', fill: [0.74, 0.88], y: 0.8, z: 1.1});
  addStairs(builder, WHITE_STONE, {width: 6.4, height: 0.9, depth: 3.6});
  builder.addBox(WHITE_STONE, {width: 6, height: 6.2, depth: 1.2, y: 6.8, z: 0.6});
  addWindowGrid(builder, {...LANCET, width: 5.6, height: 4.4, spacing: 0.9, storeyHeight: 4.4, fill: [0.55, 0.7], y: 7.2, z: 1.2});
  addRelief(builder, MARBLE, {width: 5.6, height: 1.3, y: 11.5, z: 1.2});
  addPediment(builder, MARBLE, {width: 6.8, depth: 1.6, height: 3, y: NAVE.height, z: 0.7});
}

function addBasilica(builder: Builder): void {
  addBlock(builder, WHITE_STONE, {plan: NAVE_PLAN, height: NAVE.height, cornice: MARBLE});
  addGableRoof(builder, GREY_SLATE, {...NAVE, height: 3, overhang: 0, y: NAVE.height});
  addRailing(builder, GREEN_COPPER, {length: NAVE.depth, thickness: 0.16, y: NAVE.height + 3.1, yaw: 90});
  builder.repeatAt(NAVE_PLAN, () => addOctagonalTower(builder));
  builder.addAtPose({z: NAVE.depth / 2}, () => addWestFront(builder));
  builder.repeatAround({count: 2, radius: NAVE.width / 2, yaw: 90}, () => {
    builder.repeatAlong({length: 11, count: 3}, () => builder.mirrorX(() => addWindow(builder, {...LANCET, width: 0.85, height: 5.6, x: 0.6, y: 5.6})));
    builder.mirrorX(() => addTurret(builder, MARBLE, {radius: 0.7, height: NAVE.height + 0.6, capHeight: 1.4, sides: 4, x: 1.83, z: 0.3}));
  });
  builder.addAtPose({z: -NAVE.depth / 2 - 1}, () => {
    addDrum(builder, WHITE_STONE, {radius: 3.4, height: NAVE.height, glass: LIT_GLASS});
    addSpire(builder, GREY_SLATE, {radius: 3.6, height: 5.4, y: NAVE.height});
    addFigure(builder, GREEN_COPPER, {height: 2.8, hasWings: true, rightArm: 'raised', y: NAVE.height + 5});
  });
  addUplights(builder, {plan: NAVE_PLAN});
}

function addGoldenVirginChapel(builder: Builder): void {
  addRange(builder, LIMESTONE, {width: 7, depth: 3.6, height: 4.6, roof: TERRACOTTA, roofHeight: 1.3, windows: {shape: 'round', storeyHeight: 4}, z: -4, yaw: 90});
  addBlock(builder, LIMESTONE, {plan: createRectangle(3.2, 3.2), height: 8, cornice: MARBLE, windows: {shape: 'round', spacing: 1.2, storeyHeight: 3.6}});
  addDrum(builder, LIMESTONE, {radius: 1.6, height: 2.8, sides: 8, glass: DARK_OPENING, y: 8});
  addDome(builder, WHITE_STONE, {radius: 1.5, shape: 'pointed', y: 10.8});
  addFigure(builder, {...GOLD, floodlight: 0xffe090}, {height: 5, isRobed: true, hasCloak: true, y: 12.5});
}

export const fourviere: Landmark = {
  site: 'hilltop',
  isSacred: true,
  hill: {height: 9, radius: 19, summitRadius: 12, cover: 'forest'},
  floodlight: 0xffe8c0,
  build(builder) {
    builder.addLoft(LIMESTONE, {plan: createCircle(12.6, 16), rings: listPoints([-2, 0], [0.1, 0])});
    builder.addAtPose({x: -1.5}, () => addBasilica(builder));
    builder.addAtPose({x: 9.4, z: 3.4}, () => addGoldenVirginChapel(builder));
  },
};
