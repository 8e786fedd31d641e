import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {
  addCivicDoor,
  addCivicWalls,
  addDomedDrum,
  addNave,
  addShapedGable,
  addTower,
  type CivicDesign,
  type CivicStyle,
  createCentrepiece,
  createMass,
} from '@veduta/painter/models/houses/parts';
import {type Builder, listPoints} from '@veduta/painter/models/kit';
import {addColonnade, addFinial, addRoseWindow, addUplights, addWindow, DARK_OPENING, GOLD} from '@veduta/painter/models/parts';

const NAVE_WIDTH = 9.5;
const TOWER_WIDTH = 4;

/** A southern church: a gabled screen front, with twin towers, one tower or a campanile, and often a dome. */
export function createBaroqueChurch(style: CivicStyle): Centrepiece {
  return createCentrepiece(style, buildBaroqueChurch, 'christian');
}

function addScreenFront(builder: Builder, design: CivicDesign, height: number): void {
  const {trim} = design;
  const width = NAVE_WIDTH + 0.6;
  const gableHeight = builder.random.nextBetween(3.8, 5.2);
  addCivicWalls(builder, createMass(design, {width, depth: 1.6, height}));
  builder.addAtPose({z: 0.8}, () => {
    addShapedGable(builder, design, {shape: builder.random.pickItem(['scroll', 'bell', 'neck']), width, height: gableHeight, y: height});
    addFinial(builder, GOLD, {shape: 'cross', height: 2, y: height + gableHeight, z: -0.2});
    addWindow(builder, {width: 1.2, height: 2.4, shape: 'round', glass: DARK_OPENING, frame: trim, y: height + 0.6});
    addRoseWindow(builder, trim, {radius: 1.15, y: height - 2.6});
    addCivicDoor(builder, design, {scale: 1.15});
    builder.addFeature(() => builder.mirrorX(() => addColonnade(builder, trim, {length: 1.1, count: 2, height: height - 0.5, columnRadius: 0.3, x: 2.8, z: 0.15})));
  });
}

function buildBaroqueChurch(builder: Builder, design: CivicDesign): void {
  const {random} = builder;
  const nave = createMass({...design, gable: undefined}, {width: NAVE_WIDTH, depth: random.nextBetween(15, 19), height: random.nextBetween(7.5, 9.5)});
  const front = nave.depth / 2;
  const towerX = (NAVE_WIDTH + TOWER_WIDTH) / 2 - 0.4;
  const towerSites = random.pickItem([listPoints([-towerX, front - 0.8], [towerX, front - 0.8]), listPoints([-towerX, front - 0.8]), listPoints([-towerX - 0.6, 1])]);
  const towerHeight = nave.height + random.nextBetween(6, 9) + (towerSites.length === 1 ? 4 : 0);

  addNave(builder, nave);
  builder.addAtPose({z: front}, () => addScreenFront(builder, design, nave.height + 1));
  builder.repeatAt(towerSites, () => addTower(builder, design, {width: TOWER_WIDTH, height: towerHeight, topStage: 'belfry', finial: 'cross'}));
  addUplights(builder, {plan: nave.plan});
  if (random.nextBoolean(0.3)) return;
  builder.addAtPose({z: 4.2 - front}, () => {
    builder.addAtPose({yaw: 90}, () => addNave(builder, createMass(nave, {width: 7.4, depth: NAVE_WIDTH + 5, height: nave.height - 0.1})));
    addDomedDrum(builder, design, {radius: random.nextBetween(3.2, 3.9), height: 5, finial: 'cross', ribs: design.trim, y: nave.height});
  });
}
