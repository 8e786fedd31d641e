import {type Builder, createArc, createRectangle, type Landmark, liftOutline, movePolygon, type Polygon, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBalustrade,
  addBand,
  addBlock,
  addCupola,
  addDome,
  addDormer,
  addDrum,
  addPediment,
  addPinnacle,
  addRange,
  addStairs,
  addUplights,
  addWindow,
  addWindowGrid,
  DARK_OPENING,
  GRANITE,
  GREEN_COPPER,
  LIT_GLASS,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const OCHRE_RENDER: Surface = {color: 0xf0c468, material: 'plaster'};
const CREAM_RENDER: Surface = {color: 0xf8dc98, material: 'plaster'};
const BANDED_BRICK: Surface = {color: 0xb85038, material: 'brick'};
const GREY_ROOF: Surface = {color: 0x8c949c, material: 'roof'};
const WINDOWS: WindowGridStyle = {spacing: 2, storeyHeight: 2.9, shape: 'round', frame: CREAM_RENDER, fill: [0.44, 0.62]};

const ENTRANCE = {width: 13, depth: 12, height: 10.5, x: -11.5};
const WING = {width: 24, depth: 8, height: 9.4, x: 6};
const CLOCK_TOWER = {width: 4.2, shaftHeight: 18, x: 12, z: 2.6};

/** Ochre walls striped with red brick. */
function addBandedBlock(builder: Builder, plan: Polygon, height: number): void {
  addBlock(builder, OCHRE_RENDER, {plan, height, cornice: CREAM_RENDER});
  for (let y = 3; y < height - 1.4; y += 1.5) addBand(builder, BANDED_BRICK, {plan, height: 0.75, projection: 0.02, y});
}

/** The great arch, with the row of departure clocks under its fanlight. */
function addEntranceFront(builder: Builder): void {
  addArcade(builder, OCHRE_RENDER, {length: 9, height: 11, depth: 1.4, count: 1, fill: [0.76, 0.78], z: 0.5});
  addWindow(builder, {width: 6.8, height: 3.9, shape: 'round', glass: LIT_GLASS, frame: CREAM_RENDER, hasBars: true, y: 4.7, z: 0.7});
  builder.addPanel(DARK_OPENING, {width: 6.9, height: 4.7, z: 0.7});
  builder.repeatAlong({length: 6.5, count: 5}, () => builder.addClock({radius: 0.52, y: 3.9, z: 0.9}));
  builder.addFeature(() => builder.addWire(BANDED_BRICK, {path: liftOutline(createArc({radius: 3.9, startAngle: 0, endAngle: 180, center: [0, 5.2]}), 1.1), thickness: 0.5}));
  addPediment(builder, CREAM_RENDER, {width: 9.8, depth: 2, height: 3, roof: GREEN_COPPER, y: 11, z: 0.3});
  builder.addClock({radius: 1, rim: BANDED_BRICK, y: 11.5, z: 1.6});
  addStairs(builder, GRANITE, {width: 8, height: 1, depth: 2, z: 0.8});
  builder.mirrorX(() =>
    builder.addAtPose({x: 5.7}, () => {
      addBandedBlock(builder, createRectangle(2.6, 2.6), 11);
      addCupola(builder, OCHRE_RENDER, {radius: 1.4, height: 1.9, roof: GREEN_COPPER, y: 11});
    }),
  );
}

function addCopperDome(builder: Builder): void {
  addDrum(builder, OCHRE_RENDER, {radius: 5.2, height: 4, sides: 16, glass: LIT_GLASS});
  addDome(builder, GREEN_COPPER, {radius: 5.1, height: 5.8, sides: 8, ribs: shadeSurface(GREEN_COPPER, 1.2), y: 4});
  builder.repeatAround({count: 8, radius: 4.7}, () => addDormer(builder, CREAM_RENDER, {y: 4.8, scale: 1.3}));
  addCupola(builder, GREEN_COPPER, {radius: 1, height: 1.7, y: 9.5});
}

function addOfficeWing(builder: Builder): void {
  addRange(builder, BANDED_BRICK, {...WING, roof: GREY_ROOF, roofHeight: 1.8, isHipped: true, cornice: OCHRE_RENDER, piers: OCHRE_RENDER, windows: WINDOWS});
  const plan = movePolygon(createRectangle(WING.width, WING.depth), WING.x, 0);
  for (const y of [2.8, 5.7, 8.4]) addBand(builder, OCHRE_RENDER, {plan, height: 0.7, y});
  addBalustrade(builder, CREAM_RENDER, {plan, y: WING.height});
  builder.addBox(GREEN_COPPER, {width: WING.width, height: 0.25, depth: 2.4, x: WING.x, y: 2.6, z: WING.depth / 2 + 1});
  builder.addAtPose({x: 2.4, z: 2.4}, () => {
    addBlock(builder, OCHRE_RENDER, {plan: createRectangle(4.8, 4.8), height: 10.6, cornice: CREAM_RENDER, windows: WINDOWS});
    addDome(builder, GREEN_COPPER, {radius: 2.3, sides: 8, finial: 'spike', y: 10.6});
  });
}

function addClockTower(builder: Builder): void {
  const {width, shaftHeight} = CLOCK_TOWER;
  const plan = createRectangle(width, width);
  addBandedBlock(builder, plan, shaftHeight);
  builder.forEachFacade(plan, () => addWindowGrid(builder, {...WINDOWS, width: 2, height: shaftHeight - 1, storeyHeight: 4.2}));
  builder.addAtPose({y: shaftHeight}, () => {
    addBlock(builder, OCHRE_RENDER, {plan, height: 4.4, cornice: CREAM_RENDER, decorateFacade: () => builder.addClock({radius: 1.4, y: 2})});
    builder.repeatAt(plan, () => addPinnacle(builder, CREAM_RENDER, {height: 2.6, y: 4.4}));
    addCupola(builder, OCHRE_RENDER, {radius: 1.6, height: 2.4, shape: 'bell', y: 4.4});
  });
}

export const flindersStreetStation: Landmark = {
  site: 'ground',
  apron: 'plaza',
  yaws: [0],
  maxHiddenFraction: 0.1,
  build(builder) {
    builder.addAtPose({x: ENTRANCE.x, z: -1}, () => {
      addBandedBlock(builder, createRectangle(ENTRANCE.width, ENTRANCE.depth), ENTRANCE.height);
      builder.addAtPose({z: ENTRANCE.depth / 2}, () => addEntranceFront(builder));
      builder.addAtPose({y: ENTRANCE.height}, () => addCopperDome(builder));
    });
    addOfficeWing(builder);
    builder.addAtPose(CLOCK_TOWER, () => addClockTower(builder));
    addUplights(builder, {plan: createRectangle(36, ENTRANCE.depth)});
  },
};
