import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {type Builder, createRectangle, type Surface} from '@veduta/painter/models/kit';
import {
  addBand,
  addBlock,
  addDrum,
  addFlyingButtress,
  addGableRoof,
  addPortal,
  addRoseWindow,
  addSpire,
  addUplights,
  addWindow,
  DARK_OPENING,
  GREEN_COPPER,
  LIMESTONE,
  LIT_GLASS,
  PALE_STONE,
  SLATE,
  TERRACOTTA,
} from '@veduta/painter/models/parts';

const WALLS: readonly Surface[] = [LIMESTONE, {color: 0xdcd2c0, material: 'stone'}, {color: 0xe2b8a0, material: 'stone'}];
const LANCET = {shape: 'pointed', frame: PALE_STONE} as const;
const NAVE_WIDTH = 9;
const NAVE_HEIGHT = 9;
const TOWER_WIDTH = 4.8;

function addNave(builder: Builder, wall: Surface, roof: Surface, length: number): void {
  const plan = createRectangle(NAVE_WIDTH, length);
  builder.addPrism(wall, {plan, height: NAVE_HEIGHT});
  addGableRoof(builder, roof, {width: NAVE_WIDTH, depth: length, height: 5.6, wall, y: NAVE_HEIGHT});
  addDrum(builder, wall, {radius: 4, height: 8, sides: 8, z: -length / 2});
  builder.addCylinder(roof, {radius: 4.4, topRadius: 0, height: 4.4, sides: 8, y: 8, z: -length / 2});
  builder.repeatAround({count: 2, radius: NAVE_WIDTH / 2, yaw: 90}, () => {
    const bays = {length: length - 1, count: Math.round(length / 3.6)};
    builder.repeatAlong(bays, () => addWindow(builder, {...LANCET, width: 1.5, height: 5, glass: LIT_GLASS, hasBars: true, y: 2.4}));
    builder.repeatAlong({...bays, includesEnds: true}, () => addFlyingButtress(builder, wall, {reach: 1.3, height: 8.6}));
  });
  addUplights(builder, {plan});
}

function addTower(builder: Builder, wall: Surface, spire: Surface, height: number): void {
  const plan = createRectangle(TOWER_WIDTH, TOWER_WIDTH);
  addBlock(builder, wall, {plan, height, cornice: PALE_STONE});
  for (const y of [6.4, height - 6]) addBand(builder, PALE_STONE, {plan, y});
  builder.repeatAt(plan, () => builder.addBox(wall, {width: 0.9, height: height - 6, depth: 0.9}));
  builder.forEachFacade(plan, ({index}) => {
    builder.mirrorX(() => addWindow(builder, {...LANCET, width: 1, height: 4, glass: DARK_OPENING, x: 0.9, y: height - 5.1}));
    builder.addClock({radius: 1.1, y: height - 8});
    if (index === 0) addPortal(builder, PALE_STONE, {width: 3, height: 5, shape: 'pointed'});
  });
  addSpire(builder, spire, {radius: 2.5, height: height * 0.55, ribs: spire, pinnacles: PALE_STONE, finial: 'cross', y: height});
}

/** A parish church with one central tower, one at a corner, or a pair. */
export const gothicChurch: Centrepiece = {
  site: 'ground',
  faith: 'christian',
  apron: 'plaza',
  build(builder) {
    const {random} = builder;
    const wall = random.pickItem(WALLS);
    const roof = random.pickItem([SLATE, SLATE, TERRACOTTA, GREEN_COPPER]);
    const spire = random.pickItem([SLATE, wall]);
    const length = random.nextBetween(15, 20);
    const towerHeight = random.nextBetween(17, 22);
    const towerPositions = random.pickItem([[0], [-5], [-5, 5]]);
    addNave(builder, wall, roof, length);
    addRoseWindow(builder, PALE_STONE, {radius: 1.7, y: 8.6, z: length / 2});
    addPortal(builder, PALE_STONE, {width: 3.4, height: 5.4, shape: 'pointed', z: length / 2});
    for (const x of towerPositions) builder.addAtPose({x, z: length / 2 + (x === 0 ? 1.4 : -1.6)}, () => addTower(builder, wall, spire, towerHeight));
  },
};
