import {
  addVectors,
  type Builder,
  createArch,
  createParabola,
  createRectangle,
  type Deck,
  type Landmark,
  listPoints,
  type Point3,
  sampleRange,
  type Span,
  type Surface,
} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBand,
  addDeck,
  addFinial,
  addGabledDormer,
  addHipRoof,
  addHungCurves,
  addPier,
  addTruss,
  addTurret,
  addWindow,
  addWindowGrid,
  GOLD,
  GRANITE,
  PALE_STONE,
  SLATE,
  WHITE_PAINT,
} from '@veduta/painter/models/parts';

const CORNISH_GRANITE: Surface = {color: 0xcfc5b2, material: 'stone'};
const BLUE_STEEL: Surface = {color: 0x48a8dc, material: 'gloss', floodlight: 0xb8dcff};
const WHITE_STEEL: Surface = {...WHITE_PAINT, floodlight: 0xdcecff};

const TOWER = {width: 5.4, depth: 7.4, archTop: 10, height: 26};
const TOWER_PLAN = createRectangle(TOWER.width, TOWER.depth);
const WALKWAY = {bottom: 21.4, height: 2.3};
/** The towers' distance from the middle, as a fraction of the length. */
const TOWER_POSITION = 0.235;

function addTower(builder: Builder, deck: Deck): void {
  addPier(builder, GRANITE, {width: 7, depth: 8, top: deck.height - 0.2});
  addArcade(builder, CORNISH_GRANITE, {length: TOWER.depth, height: TOWER.archTop, depth: TOWER.width, count: 1, shape: 'pointed', fill: [0.62, 0.88], yaw: 90});
  builder.addPrism(CORNISH_GRANITE, {plan: TOWER_PLAN, height: TOWER.height - TOWER.archTop, y: TOWER.archTop});
  for (const y of [10, 15.2, 20.4, 25.6]) addBand(builder, PALE_STONE, {plan: TOWER_PLAN, height: 0.55, projection: 0.3, y});
  builder.forEachFacade(TOWER_PLAN, ({width}) => {
    addWindowGrid(builder, {width: width - 2.2, height: 15.6, spacing: 1.2, storeyHeight: 5.2, fill: [0.6, 0.55], shape: 'pointed', frame: PALE_STONE, y: 10.3});
    addGabledDormer(builder, PALE_STONE, {width: 2.4, height: 2.2, roof: SLATE, y: TOWER.height, z: 0.1});
    builder.addLight({radius: 13, color: 0xfff0dc, intensity: 1.4, y: 8, z: 4});
  });
  builder.mirrorZ(() => addWindow(builder, {width: 1.8, height: 4.4, shape: 'pointed', frame: PALE_STONE, hasBars: true, y: 4, z: TOWER.depth / 2}));
  builder.repeatAt(TOWER_PLAN, () => addTurret(builder, PALE_STONE, {radius: 0.92, height: TOWER.height + 2.4, capHeight: 4, finial: 'cross'}));
  builder.addLoft(SLATE, {plan: TOWER_PLAN, rings: listPoints([0, 0.4], [8, 2.2]), y: TOWER.height});
  builder.addBox(GOLD, {width: 1.2, height: 0.6, depth: 2.5, y: TOWER.height + 8});
  addFinial(builder, GOLD, {height: 3, y: TOWER.height + 8.4});
}

function addWalkway(builder: Builder, length: number): void {
  builder.addBox(BLUE_STEEL, {width: length, height: WALKWAY.height, depth: 1.3});
  const createChord = (y: number): Point3[] => sampleRange(9, fraction => [(fraction - 0.5) * length, y, 0.7]);
  builder.mirrorZ(() => addTruss(builder, WHITE_STEEL, {lowerChord: createChord(0), upperChord: createChord(WALKWAY.height), thickness: 0.42}));
  builder.addFeature(() => builder.addExtrusion(GOLD, {outline: createArch({width: 1.4, height: 3.1, shape: 'pointed'}), depth: 1.9}));
}

/** Each side span hangs from a crescent-shaped truss. */
function addChain(builder: Builder, {length, deck}: Span): void {
  const z = deck.width / 2 + 0.3;
  const ends = {from: [length * TOWER_POSITION + TOWER.width / 2, WALKWAY.bottom, z], to: [length / 2 - 2.2, deck.height + 1.4, z], pointCount: 8} as const;
  const lowerChord = createParabola({...ends, rise: -4.8});
  const upperChord = createParabola({...ends, rise: -1.8}).map(point => addVectors(point, [0, 0.3, 0]));
  addTruss(builder, WHITE_STEEL, {lowerChord, upperChord, thickness: 0.3});
  for (const path of [lowerChord, upperChord]) builder.addWire(BLUE_STEEL, {path, thickness: 0.5});
  builder.addBeam(BLUE_STEEL, {from: ends.to, to: [length / 2 + 1, 8, z], thickness: 0.6});
  builder.addFeature(() => lowerChord.slice(1).forEach(from => builder.addBeam(WHITE_STEEL, {from, to: [from[0], deck.height, z], thickness: 0.15})));
}

function addAbutmentGate(builder: Builder): void {
  addArcade(builder, CORNISH_GRANITE, {length: 7.4, height: 8.6, depth: 2.6, count: 1, shape: 'segmental', fill: [0.66, 0.82], yaw: 90});
  addHipRoof(builder, SLATE, {width: 2.4, depth: 6.4, height: 2.4, overhang: 0, y: 8.6});
  builder.repeatAt(createRectangle(2.6, 7.4), () => addTurret(builder, PALE_STONE, {radius: 0.42, height: 9.4, capHeight: 1.3}));
}

export const towerBridge: Landmark = {
  site: 'span',
  length: [46, 60],
  deck: {height: 2.4, width: 4.6},
  floodlight: 0xfff0dc,
  build(builder, span) {
    const {length, deck} = span;
    const towerX = length * TOWER_POSITION;
    const halfOpening = towerX - TOWER.width / 2;
    addDeck(builder, BLUE_STEEL, span);
    addHungCurves(builder, BLUE_STEEL, {from: [-halfOpening, -1], to: [halfOpening, -1], rise: deck.height + 0.6, deck, thickness: 0.7});
    builder.mirrorZ(() => builder.addAtPose({y: WALKWAY.bottom, z: 2}, () => addWalkway(builder, halfOpening * 2)));
    builder.mirrorX(() => {
      builder.addAtPose({x: towerX}, () => addTower(builder, deck));
      builder.mirrorZ(() => addChain(builder, span));
      builder.addAtPose({x: length / 2 + 2}, () => addAbutmentGate(builder));
    });
  },
};
