import {addShapedGable, type GableShape} from '@veduta/painter/models/houses/parts/gables';
import {type Builder, createCircle, createRectangle, type Landmark, listPoints, type Surface} from '@veduta/painter/models/kit';
import {
  addBlock,
  addChimney,
  addCupola,
  addDome,
  addPedestal,
  addPodium,
  addPortal,
  addRange,
  addWindow,
  addWindowGrid,
  DARK_IRON,
  GOLD,
  GRANITE,
  GREEN_COPPER,
  LIT_GLASS,
  PALE_STONE,
  WHITE_PAINT,
} from '@veduta/painter/models/parts';

const OXBLOOD: Surface = {color: 0xc4402f, material: 'plaster'};
const OCHRE: Surface = {color: 0xf0a840, material: 'plaster'};
const SAGE: Surface = {color: 0x9cb088, material: 'plaster'};
const CATHEDRAL_PINK: Surface = {color: 0xe8b088, material: 'plaster'};
const BLACK_SHEET: Surface = {color: 0x4a5260, material: 'roof'};

const HOUSE_DEPTH = 8;
const STOREY_HEIGHT = 3.2;
const GABLE_HEIGHT = 7;
const WINDOW = {width: 1.05, height: 1.7, frame: WHITE_PAINT, hasBars: true};

interface GabledHouse {
  wall: Surface;
  gable: GableShape;
  width: number;
  storeyCount: number;
  x: number;
}

const HOUSES: readonly GabledHouse[] = [
  {wall: SAGE, gable: 'spout', width: 6.6, storeyCount: 4, x: -7},
  {wall: OXBLOOD, gable: 'stepped', width: 7.4, storeyCount: 5, x: 0},
  {wall: OCHRE, gable: 'scroll', width: 6.6, storeyCount: 5, x: 7},
];

/** The white stones around the red house's windows. */
function addWindowStones(builder: Builder): void {
  for (const [x, y] of listPoints([0.88, 0], [0.88, 0.7], [0.88, 1.4], [0.45, 2.05])) builder.mirrorX(() => builder.addPanel(WHITE_PAINT, {width: 0.3, height: 0.32, x, y}));
}

function addGabledHouse(builder: Builder, {wall, gable, width, storeyCount}: GabledHouse): void {
  const height = storeyCount * STOREY_HEIGHT;
  addRange(builder, wall, {width: HOUSE_DEPTH, depth: width, height, roof: BLACK_SHEET, roofHeight: GABLE_HEIGHT * 0.7, yaw: 90});
  builder.repeatAround({count: 2, radius: width / 2, yaw: 90}, () =>
    addWindowGrid(builder, {...WINDOW, width: HOUSE_DEPTH - 1, height, spacing: 2.3, storeyHeight: STOREY_HEIGHT, fill: [0.42, 0.52]}),
  );
  addChimney(builder, BLACK_SHEET, {height: 2.4, y: height + 4, z: -2});
  builder.addAtPose({z: HOUSE_DEPTH / 2}, () => {
    addShapedGable(builder, {wall, trim: PALE_STONE}, {shape: gable, width, height: GABLE_HEIGHT, y: height, z: 0.15});
    for (const [x, y] of listPoints([-1, 0.5], [1, 0.5], [0, 3.2])) addWindow(builder, {...WINDOW, x, y: height + y, z: 0.15, scale: 0.85});
    for (let storey = 1; storey < storeyCount; storey++) {
      builder.repeatAlong({length: width - 0.5, count: 3, y: storey * STOREY_HEIGHT + 0.6}, () => {
        addWindow(builder, WINDOW);
        if (wall === OXBLOOD) builder.addFeature(() => addWindowStones(builder));
      });
    }
    addPortal(builder, PALE_STONE, {width: 2.2, height: 3});
    builder.mirrorX(() => addWindow(builder, {...WINDOW, glass: LIT_GLASS, x: 2.2, y: 0.7}));
    builder.addLight({radius: 10, y: 2.4, z: 3});
  });
}

/** Storkyrkan's tower, which looks over the square. */
function addCathedralTower(builder: Builder): void {
  const plan = createRectangle(5.6, 5.6);
  addBlock(builder, CATHEDRAL_PINK, {plan, height: 27, cornice: PALE_STONE, piers: PALE_STONE, windows: {spacing: 5, storeyHeight: 6.6, fill: [0.32, 0.6], shape: 'round'}});
  builder.addLoft(GREEN_COPPER, {plan, rings: listPoints([0, -0.4], [1.2, 0.8], [4.6, 0.8], [4.8, 0.4], [6, 1.6]), y: 27});
  builder.repeatAround({count: 4, radius: 2, y: 29.9}, () => builder.addClock({radius: 1.3, dial: DARK_IRON, rim: GOLD, hands: GOLD}));
  addCupola(builder, GREEN_COPPER, {radius: 1.35, height: 2.8, shape: 'bell', finial: 'cross', y: 33});
}

function addWell(builder: Builder): void {
  addPodium(builder, GRANITE, {plan: createCircle(1.9, 8), height: 0.6});
  addPedestal(builder, GRANITE, {width: 1.9, height: 3, y: 0.6});
  addDome(builder, GRANITE, {radius: 1.1, shape: 'bell', finial: 'spike', y: 3.6});
}

export const stortorget: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xe8b880,
  maxHiddenFraction: 0.08,
  yaws: [0],
  build(builder) {
    for (const house of HOUSES) builder.addAtPose({x: house.x}, () => addGabledHouse(builder, house));
    builder.addAtPose({x: 4, z: -7}, () => addCathedralTower(builder));
    builder.addAtPose({x: -3, z: 8.6}, () => addWell(builder));
  },
};
