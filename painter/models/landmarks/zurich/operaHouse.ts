import {type Builder, createCircle, createRectangle, type Landmark, listPoints, type Surface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBalustrade,
  addBand,
  addBlock,
  addColonnade,
  addCornice,
  addFigure,
  addFinial,
  addMansardRoof,
  addPedestal,
  addRailing,
  addRange,
  addUplights,
  addWindow,
  DARK_OPENING,
  GOLD,
  LIT_GLASS,
  MARBLE,
} from '@veduta/painter/models/parts';

const CREAM_STUCCO: Surface = {color: 0xf2e8d2, material: 'stone'};
const ZINC: Surface = {color: 0x7c8c9c, material: 'roof'};
const BAROQUE_STYLE = {cornice: MARBLE, piers: MARBLE, windows: {spacing: 2.4, storeyHeight: 5, fill: [0.46, 0.6], shape: 'round', frame: MARBLE}} as const;

const HOUSE = {width: 22, depth: 19, height: 10.6};
const FOYER = {plan: createRectangle(11, 5), height: 13};
const BALCONY_Y = 4.4;

function addWingedGroup(builder: Builder, height: number): void {
  addPedestal(builder, MARBLE, {width: 2.8, depth: 1.6, height: 1});
  addFigure(builder, MARBLE, {height, isRobed: true, hasWings: true, rightArm: 'raised', y: 1});
  builder.mirrorX(() => addFigure(builder, MARBLE, {height: height * 0.62, stance: 'seated', x: 1, y: 1, yaw: 40}));
}

/** Three tall windows and three busts of composers, between paired columns. */
function addFoyer(builder: Builder): void {
  addBlock(builder, CREAM_STUCCO, {...FOYER, cornice: MARBLE});
  addMansardRoof(builder, ZINC, {width: 10, depth: 4, height: 2.4, y: FOYER.height, z: -0.6});
  builder.place({z: 2.5}, () => {
    builder.addFeature(() => builder.addPanel(LIT_GLASS, {width: 10, height: 3.6}));
    addArcade(builder, CREAM_STUCCO, {length: 11, height: BALCONY_Y, depth: 2.6, count: 3, z: 1.4});
    addBalustrade(builder, MARBLE, {plan: createRectangle(11, 2.6), y: BALCONY_Y, z: 1.4});
    builder.repeatAlong({length: 9.9, count: 3, y: BALCONY_Y}, () => {
      addWindow(builder, {width: 1.7, height: 4.2, shape: 'round', glass: LIT_GLASS, frame: MARBLE, hasBars: true, y: 0.3});
      builder.addFeature(() => builder.addShape(DARK_OPENING, {outline: createCircle(0.7, 12), y: 5.7}));
      builder.addTrim(() => builder.addSphere(MARBLE, {radius: 0.38, y: 5.6, z: 0.2}));
    });
    builder.repeatAlong({length: 9.9, count: 3, includesEnds: true, y: BALCONY_Y, z: 0.5}, () =>
      addColonnade(builder, MARBLE, {length: 0.7, count: 2, height: 7.2, columnRadius: 0.28}),
    );
    addCornice(builder, MARBLE, {plan: createRectangle(11, 1), height: 1.5, y: BALCONY_Y + 7.2, z: 0.4});
    addRailing(builder, MARBLE, {length: 11, thickness: 0.17, y: FOYER.height, z: 1});
    builder.place({y: FOYER.height, z: 0.4}, () => addWingedGroup(builder, 2.8));
  });
}

function addStairTower(builder: Builder): void {
  const plan = createRectangle(3.8, 4.6);
  addBlock(builder, CREAM_STUCCO, {...BAROQUE_STYLE, plan, height: 14.6});
  for (const y of [BALCONY_Y, HOUSE.height - 0.6]) addBand(builder, MARBLE, {plan, projection: 0.3, y});
  builder.place({y: 14.6}, () => addWingedGroup(builder, 4.4));
}

function addAuditorium(builder: Builder): void {
  const plan = createRectangle(HOUSE.width, HOUSE.depth, 2.4);
  addBlock(builder, CREAM_STUCCO, {...BAROQUE_STYLE, plan, height: HOUSE.height});
  addBand(builder, MARBLE, {plan, projection: 0.3, y: BALCONY_Y + 0.4});
  builder.place({y: HOUSE.height}, () => {
    addBalustrade(builder, MARBLE, {plan});
    builder.repeatAt(plan, () => addFigure(builder, MARBLE, {height: 2.4, isRobed: true, y: 0.4}));
    builder.addLoft(ZINC, {plan, rings: listPoints([0, 0.5], [1.4, 3.4])});
    addMansardRoof(builder, ZINC, {width: 13, depth: 11, height: 4.6, chamfer: 2, dormers: MARBLE, y: 1, z: 2});
    addRange(builder, CREAM_STUCCO, {...BAROQUE_STYLE, width: 7, depth: 13, height: 6.4, roof: ZINC, roofHeight: 2.8, z: -5.4, yaw: 90});
    addFinial(builder, GOLD, {height: 2.4, y: 9.2, z: -2});
  });
  addUplights(builder, {plan: createRectangle(HOUSE.width, HOUSE.depth + 6)});
}

export const operaHouse: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xffe0c0,
  maxHiddenFraction: 0.1,
  build(builder) {
    builder.place({z: -3}, () => addAuditorium(builder));
    builder.place({z: 7}, () => addFoyer(builder));
    builder.mirrorX(() => builder.place({x: 7.3, z: 6.8}, () => addStairTower(builder)));
  },
};
