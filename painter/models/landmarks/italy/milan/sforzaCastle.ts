import {
  type Builder,
  createCircle,
  createRectangle,
  type Facade,
  insetPolygon,
  type Landmark,
  listPoints,
  type Point2,
  type Polygon,
  sampleRange,
  shadeSurface,
  smoothStep,
  type Surface,
} from '@veduta/painter/models/kit';
import {
  addBlock,
  addCupola,
  addPortal,
  addRelief,
  addStatuette,
  addUplights,
  addWindow,
  addWindowGrid,
  DARK_OPENING,
  GOLD,
  LAWN,
  LIMESTONE,
  LIT_GLASS,
  MARBLE,
  PALE_STONE,
  SLATE,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const BRICK: Surface = {color: 0xc87c58, material: 'brick'};
const BROWN_TILES: Surface = {color: 0x94604c, material: 'tile'};
const RUSTICATED_STONE: Surface = {color: 0xb4aca0, material: 'stone'};
const PUTLOG_HOLES: WindowGridStyle = {spacing: 1.3, storeyHeight: 1.5, fill: [0.18, 0.16], glass: shadeSurface(BRICK, 0.5)};

const COURTYARD = {width: 31, depth: 13, z: -2.5};
const WALL = {height: 8, thickness: 2.2};
const GALLERY_HEIGHT = 3;
const ROUND_TOWER = {radius: 3.3, height: 12};
const GATE_TOWER = {width: 9.4, depth: 7, height: 18};
const MIDDLE_STAGE = {width: 5.4, height: 5};
const CLOCK_STAGE = {width: 3.8, height: 5};

/** A roofed fighting gallery that projects on corbels from the top of `plan`. */
function addGallery(builder: Builder, plan: Polygon, y: number, roofRun: number): void {
  const outerPlan = insetPolygon(plan, -0.6);
  builder.addAtPose({y}, () => {
    builder.addLoft(BRICK, {plan, rings: listPoints([-0.8, 0], [0, -0.6], [GALLERY_HEIGHT - 0.6, -0.6])});
    builder.addLoft(BROWN_TILES, {plan, rings: listPoints([GALLERY_HEIGHT - 0.6, -0.9], [GALLERY_HEIGHT - 0.3 + roofRun * 0.4, roofRun])});
    builder.forEachFacade(outerPlan, ({width}) => {
      addWindowGrid(builder, {width, height: 1.5, spacing: 1.3, fill: [0.45, 0.7], glass: LIT_GLASS, y: 0.7});
      builder.addFeature(() => builder.addPanel(PALE_STONE, {width, height: 0.22, y: 0.3}));
      builder.addTrim(() => builder.repeatAlong({length: width, spacing: 0.9}, () => builder.addBeam(LIMESTONE, {from: [0, -1.3, -0.6], to: [0, 0, -0.05], thickness: 0.24})));
    });
  });
}

/** Filarete's gate tower narrows in stages to an octagonal belfry. */
function addGateTower(builder: Builder): void {
  const plan = createRectangle(GATE_TOWER.width, GATE_TOWER.depth);
  const middlePlan = createRectangle(MIDDLE_STAGE.width, MIDDLE_STAGE.width - 0.8);
  const middleTop = GATE_TOWER.height + GALLERY_HEIGHT + MIDDLE_STAGE.height;
  const clockY = middleTop + GALLERY_HEIGHT - 0.4;
  addBlock(builder, BRICK, {plan, height: GATE_TOWER.height, windows: PUTLOG_HOLES});
  addGallery(builder, plan, GATE_TOWER.height, 1.6);
  builder.addPrism(BRICK, {plan: middlePlan, height: middleTop});
  addGallery(builder, middlePlan, middleTop, 1);
  const addDial = (): void => builder.addClock({radius: 1.3, rim: GOLD, y: 2.6});
  addBlock(builder, BRICK, {plan: createRectangle(CLOCK_STAGE.width, CLOCK_STAGE.width), height: CLOCK_STAGE.height, cornice: PALE_STONE, decorateFacade: addDial, y: clockY});
  addCupola(builder, LIMESTONE, {radius: 1.7, height: 3.2, roof: {...SLATE, color: 0x7c9894}, shape: 'pointed', y: clockY + CLOCK_STAGE.height});
  builder.addAtPose({z: GATE_TOWER.depth / 2 + 0.06}, () => {
    addPortal(builder, PALE_STONE, {width: 3.8, height: 5.2});
    addRelief(builder, MARBLE, {width: 3.8, height: 2.4, y: 6.2});
    addWindow(builder, {width: 1.6, height: 3.2, shape: 'round', glass: DARK_OPENING, frame: MARBLE, y: 12});
    addStatuette(builder, MARBLE, {height: 2.6, y: 12, z: 0.2});
    builder.mirrorX(() => [2, 3.5].forEach(x => addWindow(builder, {width: 1, height: 1.5, shape: 'pointed', glass: MARBLE, x, y: 14.2, roll: 180})));
  });
}

function addRoundTower(builder: Builder): void {
  const {radius, height} = ROUND_TOWER;
  const profile = sampleRange(12, (fraction): Point2 => [radius + 0.6 * smoothStep(0.3, 0, fraction), height * fraction]);
  builder.addLathe((row, column) => shadeSurface(RUSTICATED_STONE, (row + column) % 2 === 0 ? 1.06 : 0.98), {profile, sides: 24});
  addGallery(builder, createCircle(radius, 14), height, radius - 0.2);
}

function addCurtainWall(builder: Builder, {width}: Facade): void {
  const plan = createRectangle(width, WALL.thickness);
  addBlock(builder, BRICK, {plan, height: WALL.height - 1, windows: {shape: 'pointed', spacing: 3.4, storeyHeight: WALL.height, fill: [0.34, 0.36], frame: PALE_STONE}});
  addGallery(builder, plan, WALL.height - 1, 1);
}

export const sforzaCastle: Landmark = {
  site: 'ground',
  apron: 'garden',
  floodlight: 0xffc890,
  yaws: [0],
  build(builder) {
    const plan = createRectangle(COURTYARD.width, COURTYARD.depth);
    const frontZ = COURTYARD.z + COURTYARD.depth / 2;
    const rearTowerPlan = createRectangle(4.6, 4.6);
    builder.addAtPose({z: COURTYARD.z}, () => {
      builder.addPrism(LAWN, {plan, height: 0.2});
      builder.forEachEdge(plan, edge => addCurtainWall(builder, edge));
      addUplights(builder, {plan: insetPolygon(plan, -2.5)});
    });
    builder.addAtPose({z: frontZ}, () => addGateTower(builder));
    builder.mirrorX(() => {
      builder.addAtPose({x: COURTYARD.width / 2, z: frontZ}, () => addRoundTower(builder));
      builder.addAtPose({x: COURTYARD.width / 2, z: frontZ - COURTYARD.depth}, () => {
        builder.addPrism(BRICK, {plan: rearTowerPlan, height: ROUND_TOWER.height});
        addGallery(builder, rearTowerPlan, ROUND_TOWER.height, 2.2);
      });
    });
  },
};
