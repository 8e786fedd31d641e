import {addShapedGable, type GableShape} from '@veduta/painter/models/houses/parts/gables';
import {type Builder, type Color, createArch, createParabola, createRectangle, type Landmark, type Point2, type Polygon, type Surface} from '@veduta/painter/models/kit';
import {getProp} from '@veduta/painter/models/life/registry';
import {
  addBasin,
  addBlock,
  addGableRoof,
  addStreetLamp,
  addWindow,
  DARK_IRON,
  FLAGSTONES,
  LAMP_GLASS,
  POOL_WATER,
  TERRACOTTA,
  WHITE_PAINT,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

interface CanalHouse {
  color: Color;
  storeyCount: number;
  gable: GableShape;
  /** The houses lean sideways on their sinking piles. */
  roll: number;
}

const CANAL_WATER: Surface = {...POOL_WATER, color: 0x48a0b0};
const QUAY_BRICK: Surface = {color: 0x9c5c48, material: 'brick'};
const HOUSES: readonly CanalHouse[] = [
  {color: 0xb85840, storeyCount: 5, gable: 'stepped', roll: -1},
  {color: 0x484c5c, storeyCount: 7, gable: 'neck', roll: 1.5},
  {color: 0xd8a060, storeyCount: 6, gable: 'bell', roll: -1.5},
  {color: 0x7c4838, storeyCount: 7, gable: 'stepped', roll: 1},
  {color: 0x3c5450, storeyCount: 6, gable: 'bell', roll: -2},
  {color: 0xa84838, storeyCount: 6, gable: 'neck', roll: 0},
];

const HOUSE = {width: 5.2, depth: 7, storeyHeight: 2.6};
const GABLE_HEIGHT = 5.2;
const ROW_LENGTH = HOUSE.width * HOUSES.length;
const QUAY = {width: ROW_LENGTH + 1, height: 1.1, depth: 9.6, z: -4.8};
const CANAL = {width: 9.6, z: 4.8, waterHeight: 0.4};
const BRIDGE = {width: 3.4, rise: 2.4, x: 11.5};

function addCanalHouse(builder: Builder, {color, storeyCount, gable, roll}: CanalHouse): void {
  const {width, depth, storeyHeight} = HOUSE;
  const wall: Surface = {color, material: 'brick'};
  const height = storeyCount * storeyHeight;
  const windows: WindowGridStyle = {spacing: 1.55, storeyHeight, fill: [0.56, 0.64], frame: WHITE_PAINT, hasBars: true};
  builder.addAtPose({roll}, () => {
    addBlock(builder, wall, {plan: createRectangle(width, depth), height, windows});
    addGableRoof(builder, TERRACOTTA, {width, depth: depth - 0.6, height: GABLE_HEIGHT * 0.66, overhang: 0.05, wall, y: height});
    builder.addAtPose({y: height, z: depth / 2}, () => {
      addShapedGable(builder, {wall: WHITE_PAINT, trim: WHITE_PAINT}, {shape: gable, width, height: GABLE_HEIGHT});
      addShapedGable(builder, {wall, trim: wall}, {shape: gable, width: width - 1.1, height: GABLE_HEIGHT - 0.6, z: 0.1});
      addWindow(builder, {...windows, width: 1, height: 1.8, shape: 'round', y: 0.6, z: 0.1});
      builder.addFeature(() => builder.addBox(WHITE_PAINT, {width: 0.26, height: 0.26, depth: 1.2, y: 3.3, z: 0.6}));
    });
  });
}

/** A humped brick bridge along x, whose arch is outlined with bulbs. */
function addBridge(builder: Builder): void {
  const halfSpan = CANAL.width / 2;
  const roadway = createParabola({from: [halfSpan, QUAY.height, 0], to: [-halfSpan, QUAY.height, 0], rise: BRIDGE.rise});
  const arch = createArch({width: 5.4, height: 2.7});
  const outline: Polygon = [[-halfSpan, 0], ...arch, [halfSpan, 0], ...roadway.map(([x, y]): Point2 => [x, y])];
  builder.addExtrusion(QUAY_BRICK, {outline, depth: BRIDGE.width});
  builder.addWire(FLAGSTONES, {path: roadway, thickness: 0.25, depth: BRIDGE.width + 0.2});
  builder.addLight({radius: 9, y: 1.5, z: 3});
  builder.addFeature(() =>
    builder.repeatAround({count: 2, radius: BRIDGE.width / 2}, () => {
      builder.addWire(DARK_IRON, {path: roadway, thickness: 0.12, y: 1});
      for (const [x, y] of roadway) builder.addBox(DARK_IRON, {width: 0.1, height: 1, depth: 0.1, x, y});
      for (const [x, y] of arch) builder.addSphere(LAMP_GLASS, {radius: 0.22, x, y: y + 0.2});
    }),
  );
}

function addCanal(builder: Builder): void {
  addBasin(builder, QUAY_BRICK, {plan: createRectangle(QUAY.width, CANAL.width), height: CANAL.waterHeight + 0.2, water: CANAL_WATER});
  builder.addAtPose({x: -5, y: CANAL.waterHeight}, () => getProp('tourBoat').build(builder));
  builder.addAtPose({x: BRIDGE.x, yaw: 90}, () => addBridge(builder));
}

export const canalRing: Landmark = {
  site: 'ground',
  floodlight: 0xe0b080,
  maxHiddenFraction: 0.04,
  yaws: [0],
  build(builder) {
    builder.addBox(FLAGSTONES, QUAY);
    builder.repeatAlong({length: ROW_LENGTH, count: HOUSES.length, y: QUAY.height - 0.1, z: -5.9}, ({index}) => addCanalHouse(builder, HOUSES[index]));
    builder.repeatAlong({length: ROW_LENGTH, count: 3, x: -2.6, y: QUAY.height, z: -0.5}, () => addStreetLamp(builder));
    builder.addAtPose({z: CANAL.z}, () => addCanal(builder));
  },
};
