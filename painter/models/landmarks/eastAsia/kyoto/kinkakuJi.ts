import {type Builder, createRectangle, createRoundedRectangle, insetPolygon, type Landmark, listPoints, type Polygon, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addTree} from '@veduta/painter/models/nature/trees';
import {
  addBalustrade,
  addBlock,
  addCurvedRoof,
  addDome,
  addGableRoof,
  addUplights,
  addWindowGrid,
  GRANITE,
  POOL_WATER,
  WHITE_PAINT,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const GOLD_LEAF: Surface = {color: 0xffcc38, material: 'gold', floodlight: 0xffe0a0};
const SHINGLES: Surface = {color: 0x6c584c, material: 'wood'};
const DARK_TIMBER: Surface = {color: 0x54392c, material: 'wood'};
const MOSS: Surface = {color: 0x6c9c48, material: 'grass'};
const PAPER_SCREEN: Surface = {color: 0xb88424, material: 'window', emission: 0.8};

const HALL_PLAN = createRectangle(13, 9.6);
const SANCTUM_PLAN = createRectangle(6.8, 6.8);
const SECOND_FLOOR = 5;
const THIRD_FLOOR = 12.2;
const GILDED_STOREY_HEIGHT = 5.2;
const POND_PLAN = createRoundedRectangle(27, 23, 8);
const PINES = listPoints([-11.5, -8.5], [12, -9], [-13, -3.5]);
const ISLETS = listPoints([-8.5, 7], [9.5, 6.5]);

function addGildedStorey(builder: Builder, plan: Polygon, windows: WindowGridStyle): void {
  const balcony = insetPolygon(plan, -1.2);
  addBlock(builder, GOLD_LEAF, {plan, height: GILDED_STOREY_HEIGHT, cornice: GOLD_LEAF, piers: GOLD_LEAF, windows: {...windows, spacing: 2.2, storeyHeight: 5}});
  builder.addPrism(GOLD_LEAF, {plan: balcony, height: 0.4, y: -0.3});
  addBalustrade(builder, GOLD_LEAF, {plan: balcony, height: 1, thickness: 0.14});
}

/** The unpainted ground floor, with its veranda over the pond. */
function addGroundFloor(builder: Builder): void {
  builder.addPrism(GRANITE, {plan: insetPolygon(HALL_PLAN, -0.6), height: 0.9});
  builder.addPrism(DARK_TIMBER, {plan: insetPolygon(HALL_PLAN, -1.4), height: 0.25, y: 0.9});
  addBlock(builder, WHITE_PAINT, {plan: HALL_PLAN, height: SECOND_FLOOR - 1, piers: DARK_TIMBER, y: 1});
  addWindowGrid(builder, {width: 9, height: 2.8, storeyHeight: 3, fill: [1, 1], glass: {...PAPER_SCREEN, color: DARK_TIMBER.color}, x: -1.8, y: 1.1, z: 4.8});
  addBalustrade(builder, DARK_TIMBER, {plan: insetPolygon(HALL_PLAN, -1.3), height: 0.6, thickness: 0.1, y: 1.15});
}

function addFishingDeck(builder: Builder): void {
  const plan = createRectangle(3.6, 3);
  builder.addPrism(DARK_TIMBER, {plan, height: 0.25, y: 0.9});
  builder.repeatAt(plan, () => builder.addBox(DARK_TIMBER, {width: 0.3, height: 3.6, depth: 0.3}));
  addGableRoof(builder, SHINGLES, {width: 3.6, depth: 4, height: 1, y: 3.6, yaw: 90});
}

function addPhoenix(builder: Builder): void {
  builder.addCylinder(GOLD_LEAF, {radius: 0.8, topRadius: 0.1, height: 1.3, sides: 4});
  builder.addTube(GOLD_LEAF, {path: listPoints([0, 1.5, -0.6], [0, 1.5, 0.2], [0, 2.6, 0.5], [0, 2.6, 1.1]), radii: [0.2, 0.42, 0.18, 0.05]});
  builder.mirrorX(() => builder.addExtrusion(GOLD_LEAF, {outline: listPoints([0, 1.4], [1.1, 1.8], [1.7, 3.1], [0.5, 2.3]), depth: 0.2}));
  builder.addExtrusion(GOLD_LEAF, {outline: listPoints([0.4, 1.4], [1.8, 2], [1.5, 3.3]), depth: 0.2, yaw: 90});
}

function addPavilion(builder: Builder): void {
  const eaves = {fascia: GOLD_LEAF, ridges: SHINGLES, y: GILDED_STOREY_HEIGHT + 0.1};
  addGroundFloor(builder);
  builder.addAtPose({x: -9, z: 1.5}, () => addFishingDeck(builder));
  builder.addAtPose({y: SECOND_FLOOR}, () => {
    addGildedStorey(builder, HALL_PLAN, {fill: [0.7, 0.8], glass: shadeSurface(GOLD_LEAF, 0.9)});
    addCurvedRoof(builder, SHINGLES, {...eaves, width: 17.6, depth: 14.2, height: 1.8, topWidth: 7.6, topDepth: 7.6});
  });
  builder.addAtPose({y: THIRD_FLOOR}, () => {
    addGildedStorey(builder, SANCTUM_PLAN, {shape: 'ogee', fill: [0.56, 0.5], glass: PAPER_SCREEN});
    addCurvedRoof(builder, SHINGLES, {...eaves, width: 11.6, height: 3.6});
    builder.addAtPose({y: GILDED_STOREY_HEIGHT + 3.3}, () => addPhoenix(builder));
  });
  addUplights(builder, {plan: HALL_PLAN, y: 4});
}

function addMirrorPond(builder: Builder): void {
  builder.addPrism(MOSS, {plan: insetPolygon(POND_PLAN, -1.4), holes: [POND_PLAN], height: 0.5});
  builder.addPrism({...POOL_WATER, color: 0x48acb0}, {plan: POND_PLAN, height: 0.3});
  builder.repeatAt(POND_PLAN, () => builder.addSphere(GRANITE, {radius: builder.random.nextBetween(0.5, 1), subdivision: 0, y: 0.5}));
  builder.repeatAt(PINES, () => addTree(builder, {species: 'conifer', radius: builder.random.nextBetween(2.4, 3.2)}));
  builder.repeatAt(ISLETS, () => {
    addDome(builder, MOSS, {radius: 2, height: 1});
    builder.addSphere(GRANITE, {radius: 0.8, subdivision: 0, x: 1.6, y: 0.5, z: 1});
    addTree(builder, {species: 'stonePine', radius: 1.7, y: 0.5, roll: 12});
  });
}

export const kinkakuJi: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'garden',
  maxHiddenFraction: 0.05,
  build(builder) {
    addMirrorPond(builder);
    builder.addAtPose({x: 1, z: -3, scale: 1.15}, () => addPavilion(builder));
  },
};
