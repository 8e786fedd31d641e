import {type Builder, createCircle, createRectangle, type Deck, insetPolygon, type Landmark, liftOutline, PIER_BOTTOM, type Span, type Surface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBand,
  addBlock,
  addCrenellations,
  addFigure,
  addFinial,
  addHipRoof,
  addMasonryArches,
  addPedestal,
  addStatuetteRow,
  addStreetLamp,
  addTraceryGable,
  addTurret,
  addUplights,
  addWindow,
  addWindowGrid,
  FLAGSTONES,
  GOLD,
} from '@veduta/painter/models/parts';

const SANDSTONE: Surface = {color: 0xd8c09a, material: 'stone'};
const TOWER_STONE: Surface = {color: 0xac987c, material: 'stone'};
const BLACKENED_STONE: Surface = {color: 0x54504c, material: 'stone'};
const DARK_SLATE: Surface = {color: 0x4c5668, material: 'roof'};

const ARCH_COUNT = 6;
const PARAPET_HEIGHT = 0.8;
const SAINT_HEIGHT = 4.1;
const TOWER = {width: 7.4, gateHeight: 7.5, roofHeight: 9};
/** Above the deck. */
const OLD_TOWN_TOWER_HEIGHT = 19;
const LESSER_TOWN_TOWER_HEIGHT = 12.2;

function addSaint(builder: Builder, index: number): void {
  const addHalo = (): void => builder.addWire(GOLD, {path: liftOutline(createCircle(1.3, 8)), thickness: 0.36, isClosed: true, y: 0.3});
  const addCross = (): void => addFinial(builder, GOLD, {shape: 'cross', height: 6, y: -1});
  const attribute = index % 2 === 0 ? {addToHead: addHalo} : {addToRightHand: addCross};
  addPedestal(builder, TOWER_STONE, {width: 1.3, height: 4.2, y: -2.4});
  addFigure(builder, BLACKENED_STONE, {...attribute, height: SAINT_HEIGHT, isRobed: true, leftArm: 'bent', rightArm: 'staff', y: 1.8});
}

function addWalkway(builder: Builder, {length, deck}: Span): void {
  const bayWidth = length / ARCH_COUNT;
  builder.addBox(FLAGSTONES, {width: length, height: 0.2, depth: deck.width, y: -0.2});
  builder.mirrorZ(() =>
    builder.addAtPose({z: -deck.width / 2}, () => {
      builder.addBox(SANDSTONE, {width: length, height: PARAPET_HEIGHT + 0.3, depth: 0.45, y: -0.3});
      builder.repeatAlong({length: length - bayWidth, count: ARCH_COUNT - 1, z: -0.4}, ({index}) => addSaint(builder, index));
      builder.addFeature(() => builder.repeatAlong({length: length - bayWidth * 2, count: ARCH_COUNT - 2}, () => addStreetLamp(builder, {y: PARAPET_HEIGHT, scale: 0.7})));
    }),
  );
}

/** A Gothic gate tower under a steep wedge roof and four corner turrets. Its arch opens along z. */
function addBridgeTower(builder: Builder, height: number, deck: Deck): void {
  const {width, gateHeight, roofHeight} = TOWER;
  const plan = createRectangle(width, width - 1.6);
  builder.mirrorX(() => builder.addBox(TOWER_STONE, {width: 1.6, height: deck.height - PIER_BOTTOM, depth: width - 1.4, x: width / 2 - 0.7, y: PIER_BOTTOM - deck.height}));
  addArcade(builder, TOWER_STONE, {length: width, height: gateHeight, depth: width - 1.6, count: 1, shape: 'pointed', fill: [0.6, 0.86]});
  addBlock(builder, TOWER_STONE, {plan, height: height - gateHeight, cornice: SANDSTONE, y: gateHeight});
  for (const y of [gateHeight, height - 4.4]) addBand(builder, SANDSTONE, {plan, y});
  builder.forEachFacade(plan, facade => {
    addWindowGrid(builder, {width: facade.width - 1.6, height: 3.6, spacing: 1.2, storeyHeight: 3.6, shape: 'pointed', frame: SANDSTONE, y: height - 4.2});
    if (facade.index % 2 === 1) addWindow(builder, {width: 1.3, height: 3.4, shape: 'pointed', frame: SANDSTONE, hasBars: true, y: 2.6});
    if (height < OLD_TOWN_TOWER_HEIGHT) return;
    addTraceryGable(builder, SANDSTONE, {width: 4.4, height: 5.6, y: gateHeight + 1});
    addStatuetteRow(builder, GOLD, {length: 2, count: 3, height: 1.7, y: gateHeight + 1.2, z: 0.55});
  });
  builder.repeatAt(plan, () => builder.addBox(SANDSTONE, {width: 0.7, height: height + deck.height - 2, depth: 0.7, y: -deck.height}));
  addCrenellations(builder, SANDSTONE, {plan, y: height});
  builder.repeatAt(insetPolygon(plan, 0.2), () => addTurret(builder, TOWER_STONE, {radius: 0.65, height: 3.6, capHeight: 4, roof: DARK_SLATE, finial: 'spike', y: height - 1.8}));
  addHipRoof(builder, DARK_SLATE, {width: width - 0.8, depth: width - 3.6, height: roofHeight, overhang: 0, y: height});
  builder.mirrorX(() => addFinial(builder, GOLD, {height: 2.2, x: 1.4, y: height + roofHeight - 0.2}));
  addUplights(builder, {plan, y: 3});
}

export const charlesBridge: Landmark = {
  site: 'span',
  isFootbridge: true,
  length: [38, 48],
  deck: {height: 2.8, width: 5},
  floodlight: 0xffbc68,
  build(builder, span) {
    const {length, deck} = span;
    addMasonryArches(builder, SANDSTONE, {...span, count: ARCH_COUNT});
    builder.addAtPose({y: deck.height}, () => {
      addWalkway(builder, span);
      builder.addAtPose({x: -length / 2 - 1.5, yaw: 90}, () => addBridgeTower(builder, OLD_TOWN_TOWER_HEIGHT, deck));
      builder.addAtPose({x: length / 2 + 1.5, yaw: 90}, () => addBridgeTower(builder, LESSER_TOWN_TOWER_HEIGHT, deck));
    });
  },
};
