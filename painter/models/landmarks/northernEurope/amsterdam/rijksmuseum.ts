import {
  type Builder,
  createRectangle,
  createRoundedRectangle,
  createTriangle,
  insetPolygon,
  type Landmark,
  liftOutline,
  listPoints,
  type Polygon,
  type Surface,
} from '@veduta/painter/models/kit';
import {addFlowerBed} from '@veduta/painter/models/nature/planting';
import {
  addArcade,
  addBand,
  addBlock,
  addFigure,
  addFinial,
  addGabledDormer,
  addPinnacle,
  addRailing,
  addRange,
  addRelief,
  addTurret,
  addUplights,
  addWindow,
  addWindowGrid,
  DARK_OPENING,
  GOLD,
  LIMESTONE,
  LIT_GLASS,
  POOL_WATER,
  SLATE,
} from '@veduta/painter/models/parts';

const DUTCH_BRICK: Surface = {color: 0xb8583e, material: 'brick'};
const SKYLIGHT: Surface = {color: 0xa8ccdc, material: 'curtainWall', emission: 0.8};
const CUYPERS_STYLE = {cornice: LIMESTONE, windows: {spacing: 2.2, storeyHeight: 4.2, fill: [0.52, 0.58], shape: 'segmental', frame: LIMESTONE, hasBars: true}} as const;

const WING = {width: 36, depth: 9, height: 9.4};
const TOWER = {plan: createRectangle(4.4, 4.4), height: 21};
const GATE = {width: 9, height: 12.6};

function addStoneBands(builder: Builder, plan: Polygon, height: number): void {
  for (let y = 0.2; y < height - 1; y += 4.15) addBand(builder, LIMESTONE, {plan, height: 0.4, projection: 0.1, y});
}

function addTower(builder: Builder): void {
  const {plan, height} = TOWER;
  addBlock(builder, DUTCH_BRICK, {...TOWER, cornice: LIMESTONE});
  addStoneBands(builder, plan, height);
  builder.forEachFacade(plan, () => {
    addWindowGrid(builder, {...CUYPERS_STYLE.windows, width: 3, height: 16.6, spacing: 1.4, y: 0.4});
    builder.addClock({radius: 1.15, rim: GOLD, y: 18.9});
    addGabledDormer(builder, LIMESTONE, {width: 1.7, height: 1.2, roof: SLATE, y: height});
  });
  builder.repeatAt(plan, () => addPinnacle(builder, SLATE, {height: 2.6, y: height}));
  builder.addLoft(SLATE, {plan, rings: listPoints([0, 0], [5.6, 1.5]), y: height});
  addTurret(builder, SLATE, {radius: 0.75, height: 1.8, capHeight: 3, finial: 'spike', y: height + 5.6});
}

/** Cyclists ride through the museum under these arches. */
function addGate(builder: Builder): void {
  const {width, height} = GATE;
  addRange(builder, DUTCH_BRICK, {width: 12, depth: width, height, roof: SLATE, roofHeight: 6.4, cornice: LIMESTONE, yaw: 90});
  builder.addAtPose({z: 6}, () => {
    builder.addFeature(() => builder.addPanel(DARK_OPENING, {width: width - 0.4, height: 4}));
    addArcade(builder, LIMESTONE, {length: width, height: 4.4, depth: 0.6, count: 4, fill: [0.74, 0.84], z: 0.35});
    addRelief(builder, LIMESTONE, {width, height: 1.4, y: 4.6});
    builder.repeatAlong({length: width - 0.6, count: 3}, () =>
      addWindow(builder, {width: 2, height: 5, shape: 'round', glass: LIT_GLASS, frame: LIMESTONE, hasBars: true, y: 6.6}),
    );
    addRelief(builder, LIMESTONE, {width: 3.6, height: 2.2, y: height + 0.7});
    builder.addFeature(() => builder.addWire(LIMESTONE, {path: liftOutline(createTriangle(width, 6.6), 0.1), thickness: 0.5, y: height}));
    addFigure(builder, GOLD, {height: 2.2, isRobed: true, hasWings: true, y: height + 6.7});
  });
}

function addCornerPavilion(builder: Builder): void {
  const plan = createRectangle(6.4, 11.6);
  addRange(builder, DUTCH_BRICK, {...CUYPERS_STYLE, width: 6.4, depth: 11.6, height: 13, roof: SLATE, roofHeight: 6, isHipped: true});
  addStoneBands(builder, plan, 13);
  builder.forEachFacade(plan, () => addGabledDormer(builder, DUTCH_BRICK, {width: 2.2, height: 1.6, roof: SLATE, y: 13}));
  addRailing(builder, GOLD, {length: 5.2, thickness: 0.12, y: 18.9, yaw: 90});
  builder.mirrorZ(() => addFinial(builder, GOLD, {height: 2, y: 18.8, z: 2.6}));
}

function addPond(builder: Builder): void {
  const plan = createRoundedRectangle(14, 4.6, 2.2);
  builder.addPrism(LIMESTONE, {plan, height: 0.3});
  builder.addPrism(POOL_WATER, {plan: insetPolygon(plan, 0.4), height: 0.36});
  builder.mirrorX(() => builder.addAtPose({x: 12}, () => addFlowerBed(builder, {length: 7})));
}

export const rijksmuseum: Landmark = {
  site: 'ground',
  floodlight: 0xffc890,
  yaws: [0],
  build(builder) {
    addRange(builder, DUTCH_BRICK, {...WING, ...CUYPERS_STYLE, roof: SLATE, roofHeight: 5});
    addStoneBands(builder, createRectangle(WING.width, WING.depth), WING.height);
    addGate(builder);
    builder.mirrorX(() => {
      builder.addAtPose({x: 6.6, z: 4.6}, () => addTower(builder));
      builder.addAtPose({x: 17.6}, () => addCornerPavilion(builder));
      builder.addFeature(() => builder.addBox(SKYLIGHT, {width: 4.4, height: 2.6, depth: 0.3, x: 11.6, y: 12, z: 2.6, pitch: -42}));
    });
    builder.addAtPose({z: 10.6}, () => addPond(builder));
    addUplights(builder, {plan: createRectangle(40, 12)});
  },
};
