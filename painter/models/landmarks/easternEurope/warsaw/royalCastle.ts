import {type Builder, createRectangle, insetPolygon, type Landmark, listPoints, type Surface} from '@veduta/painter/models/kit';
import {
  addBand,
  addBaroqueHelm,
  addBlock,
  addColumn,
  addDrum,
  addFigure,
  addFinial,
  addPedestal,
  addPodium,
  addPortal,
  addRange,
  addUplights,
  addWindowGrid,
  BRONZE,
  DARK_IRON,
  GOLD,
  GRANITE,
  GREEN_COPPER,
  LIT_GLASS,
  MARBLE,
  PALE_STONE,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const CORAL_PLASTER: Surface = {color: 0xe08462, material: 'plaster'};
const RED_TILES: Surface = {color: 0xb84c38, material: 'tile'};
const WINDOWS: WindowGridStyle = {spacing: 1.9, storeyHeight: 3, fill: [0.42, 0.54], frame: PALE_STONE, hasBars: true};
const WALLS = {depth: 7, height: 10, roofHeight: 4.4, roof: RED_TILES, cornice: PALE_STONE, windows: WINDOWS, isHipped: true};

const FRONT_WIDTH = 34;
const SIDE_WING = {width: 12, x: 13.4, z: -4.5};
const CLOCK_TOWER = {width: 6, height: 21, z: 1.2};
const COLUMN = {pedestalHeight: 4.4, shaftHeight: 15, x: -5.5, z: 11.5};

function addClockTower(builder: Builder): void {
  const {width, height} = CLOCK_TOWER;
  const plan = createRectangle(width, width);
  addBlock(builder, CORAL_PLASTER, {plan, height, cornice: PALE_STONE});
  builder.repeatAt(insetPolygon(plan, 0.25), () => builder.addBox(PALE_STONE, {width: 0.7, height: height - 0.2, depth: 0.7}));
  addBand(builder, PALE_STONE, {plan, y: height - 5.6});
  builder.forEachFacade(plan, () => {
    addWindowGrid(builder, {...WINDOWS, width: 4, height: 9.6, y: 5.4});
    builder.addClock({radius: 1.7, dial: DARK_IRON, rim: GOLD, hands: GOLD, y: height - 2.9});
  });
  addPortal(builder, PALE_STONE, {width: 3.6, height: 4.8, z: width / 2});
  builder.addLoft(GREEN_COPPER, {plan, rings: listPoints([height, -0.45], [height + 0.9, 0.8])});
  builder.repeatAt(plan, () => addFinial(builder, GOLD, {height: 1.8, y: height}));
  addBaroqueHelm(builder, GREEN_COPPER, {radius: 3.2, y: height + 0.6});
}

function addCornerTurret(builder: Builder): void {
  addDrum(builder, CORAL_PLASTER, {radius: 1.4, height: 4.4, sides: 8, glass: LIT_GLASS, y: WALLS.height - 1.4});
  addBaroqueHelm(builder, GREEN_COPPER, {radius: 1.5, y: WALLS.height + 3});
}

/** King Sigismund holds a tall cross and a sabre. */
function addSigismundsColumn(builder: Builder): void {
  const {pedestalHeight, shaftHeight} = COLUMN;
  const addCross = (): void => {
    builder.addBeam(BRONZE, {from: [0, -7.5, 0], to: [0, 7.5, 0], thickness: 0.55});
    builder.addBeam(BRONZE, {from: [-2, 5, 0], to: [2, 5, 0], thickness: 0.55});
  };
  const addSabre = (): void => builder.addWire(GOLD, {path: listPoints([0, 0, 0], [1.2, 2, 0], [1.4, 4.2, 0]), thickness: 0.4});
  addPodium(builder, GRANITE, {plan: createRectangle(3, 3), height: 1});
  addPedestal(builder, PALE_STONE, {width: 2, height: pedestalHeight});
  addColumn(builder, MARBLE, {height: shaftHeight, columnRadius: 0.66, y: pedestalHeight});
  addFigure(builder, BRONZE, {
    height: 4.4,
    hasCloak: true,
    leftArm: 'staff',
    rightArm: 'staff',
    addToLeftHand: addCross,
    addToRightHand: addSabre,
    y: pedestalHeight + shaftHeight,
  });
}

export const royalCastle: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xffd8a8,
  maxHiddenFraction: 0.12,
  yaws: [0],
  build(builder) {
    addRange(builder, CORAL_PLASTER, {...WALLS, width: FRONT_WIDTH, dormerRowCount: 1});
    builder.mirrorX(() => {
      addRange(builder, CORAL_PLASTER, {...WALLS, ...SIDE_WING, yaw: 90});
      builder.addAtPose({x: FRONT_WIDTH / 2 - 0.7, z: WALLS.depth / 2 - 0.7}, () => addCornerTurret(builder));
    });
    builder.addAtPose({z: CLOCK_TOWER.z}, () => addClockTower(builder));
    builder.addAtPose({x: COLUMN.x, z: COLUMN.z}, () => addSigismundsColumn(builder));
    addUplights(builder, {plan: createRectangle(FRONT_WIDTH, WALLS.depth)});
  },
};
