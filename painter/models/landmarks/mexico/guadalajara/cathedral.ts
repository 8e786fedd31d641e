import {type Builder, createArch, createEllipse, createRectangle, type Landmark, liftOutline, type Surface} from '@veduta/painter/models/kit';
import {
  addBellStage,
  addBlock,
  addCupola,
  addDome,
  addDrum,
  addFinial,
  addFrontispiece,
  addPinnacle,
  addPortal,
  addUplights,
  addVaultedNave,
  DARK_OPENING,
  GOLD,
  LIT_GLASS,
  PALE_STONE,
  TERRACOTTA,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const GOLDEN_STONE: Surface = {color: 0xe6cc9c, material: 'stone'};
const YELLOW_TILE: Surface = {color: 0xf8c828, material: 'gloss', floodlight: 0xffe090};
const BLUE_TILE: Surface = {color: 0x3464b0, material: 'gloss'};

const NAVE = {width: 15, length: 22, height: 8.5};
const TOWER = {width: 5, x: 6, baseHeight: 12.5, belfryHeight: 5.6};
const SPIRE = {radius: 2.5, height: 13};
const FRONT_Z = 10.5;

function addTiledSpire(builder: Builder): void {
  builder.addCylinder(YELLOW_TILE, {...SPIRE, topRadius: 0, sides: 8});
  addFinial(builder, GOLD, {shape: 'cross', height: 2.4, y: SPIRE.height - 0.6});
  builder.addFeature(() => {
    builder.repeatAround({count: 8, yaw: 22.5}, () => builder.addBeam(BLUE_TILE, {from: [0, 0, SPIRE.radius], to: [0, SPIRE.height * 0.8, SPIRE.radius * 0.2], thickness: 0.13}));
    builder.addCylinder(BLUE_TILE, {radius: SPIRE.radius + 0.06, topRadius: SPIRE.radius - 0.04, height: 0.5, sides: 8});
    builder.repeatAround({count: 4, radius: 1.85, y: 2.8}, () => builder.addShape(BLUE_TILE, {outline: createEllipse(0.8, 1.4, 10), pitch: -10}));
  });
}

function addTower(builder: Builder): void {
  const belfryTop = TOWER.baseHeight + TOWER.belfryHeight;
  const windows: WindowGridStyle = {spacing: 4, storeyHeight: 4, fill: [0.22, 0.4], frame: PALE_STONE};
  addBlock(builder, GOLDEN_STONE, {plan: createRectangle(TOWER.width, TOWER.width), height: TOWER.baseHeight, cornice: PALE_STONE, windows});
  addBellStage(builder, GOLDEN_STONE, {width: 4.7, height: TOWER.belfryHeight, trim: PALE_STONE, archCount: 2, y: TOWER.baseHeight});
  addDrum(builder, PALE_STONE, {radius: 2.4, height: 2, sides: 8, glass: DARK_OPENING, y: belfryTop});
  builder.repeatAt(createRectangle(4.2, 4.2), () => addPinnacle(builder, YELLOW_TILE, {height: 3.8, radius: 0.45, y: belfryTop}));
  builder.addAtPose({y: belfryTop + 2}, () => addTiledSpire(builder));
}

function addWestFront(builder: Builder): void {
  const pediment = createArch({width: 7, height: 3.8});
  builder.mirrorX(() => builder.addAtPose({x: TOWER.x}, () => addTower(builder)));
  addBlock(builder, GOLDEN_STONE, {plan: createRectangle(7.2, 4.4), height: 12, cornice: PALE_STONE});
  builder.addExtrusion(GOLDEN_STONE, {outline: pediment, depth: 1, y: 12, z: 1.7});
  builder.addWire(PALE_STONE, {path: liftOutline(pediment, 2.1), thickness: 0.45, y: 12});
  builder.addClock({radius: 1, y: 13.8, z: 2.2});
  addFrontispiece(builder, PALE_STONE, {width: 5.4, height: 11, z: 2.3});
  builder.mirrorX(() => addPortal(builder, PALE_STONE, {width: 2.8, height: 4.6, x: TOWER.x, z: 2.5}));
  addUplights(builder, {plan: createRectangle(17, 5)});
}

export const cathedral: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'plaza',
  build(builder) {
    builder.addAtPose({scale: 1.15}, () => {
      addVaultedNave(builder, GOLDEN_STONE, {...NAVE, trim: PALE_STONE, roof: TERRACOTTA, z: -2.5});
      builder.addAtPose({z: FRONT_Z}, () => addWestFront(builder));
      builder.addAtPose({x: 3, y: NAVE.height, z: -7}, () => {
        addDrum(builder, GOLDEN_STONE, {radius: 4.1, height: 5.6, glass: LIT_GLASS});
        addDome(builder, YELLOW_TILE, {radius: 4, ribs: BLUE_TILE, y: 5.6});
        addCupola(builder, PALE_STONE, {radius: 0.95, height: 2, roof: YELLOW_TILE, finial: 'cross', y: 9.4});
      });
    });
  },
};
