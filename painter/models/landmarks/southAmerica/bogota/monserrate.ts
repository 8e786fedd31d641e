import {
  addMountain,
  addTerrain,
  type Builder,
  createCircle,
  createRectangle,
  GROUND_COVERS,
  type GroundCover,
  insetPolygon,
  interpolateTable,
  type Landmark,
  listPoints,
  mirrorPolygon,
  type Point3,
} from '@veduta/painter/models/kit';
import {
  addBellStage,
  addBlock,
  addCableway,
  addCupola,
  addGableRoof,
  addPedestal,
  addPinnacle,
  addPortal,
  addRange,
  addStatuette,
  addUplights,
  FLAGSTONES,
  LIMESTONE,
  LIT_GLASS,
  TERRACOTTA,
  WHITE_PAINT,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const WINDOWS: WindowGridStyle = {spacing: 2.2, storeyHeight: 4, fill: [0.4, 0.6], shape: 'round', glass: LIT_GLASS};

const CLOUD_FOREST: GroundCover = {...GROUND_COVERS.forest, cliffAngle: 86, treeDensity: 14};

const SUMMIT = {x: -8, y: 23, z: 0};
const PEAK_SIZE = {width: 48, depth: 36};
const PEAK_PROFILE = listPoints([0, SUMMIT.y], [10, SUMMIT.y], [14, 16], [19, 6], [24, 0]);
/** `[x, height]` of the Eastern Hills, with Guadalupe at the right. */
const RIDGE_SKYLINE = listPoints([-39, 0], [-29, 12], [-10, 20], [10, 12], [21, 22], [26, 22], [33, 11], [39, 0]);
const GUADALUPE_SUMMIT = {x: 23.5, y: 21, z: -3};
const TERRACE_RADIUS = 8.2;
const NAVE = {width: 6.4, depth: 11, height: 7};
const UPPER_STATION: Point3 = [9, 1.4, 3.4];
const LOWER_STATION: Point3 = [18, -17.4, 13];

function getPeakHeight(x: number, z: number): number {
  return interpolateTable(PEAK_PROFILE, Math.hypot(x, (z * PEAK_SIZE.width) / PEAK_SIZE.depth));
}

function addBasilica(builder: Builder): void {
  addBlock(builder, WHITE_PAINT, {plan: createRectangle(NAVE.width, NAVE.depth), height: NAVE.height, windows: WINDOWS, z: -1});
  addGableRoof(builder, TERRACOTTA, {...NAVE, height: 2.4, wall: WHITE_PAINT, y: NAVE.height, z: -1});
  addRange(builder, WHITE_PAINT, {width: 12, depth: 9, height: 4.2, roof: TERRACOTTA, roofHeight: 2.4, isHipped: true, windows: WINDOWS, z: -0.6});
}

function addTowerFront(builder: Builder): void {
  const gable = mirrorPolygon(listPoints([6.2, 0], [6.2, 5], [4.6, 5.4], [3.6, 7.4], [2.4, 8], [1.8, 9.6]));
  builder.addExtrusion(WHITE_PAINT, {outline: gable, depth: 0.8});
  builder.addBox(WHITE_PAINT, {width: 3.6, height: 11, depth: 3});
  addBellStage(builder, WHITE_PAINT, {width: 3.2, height: 4, trim: WHITE_PAINT, y: 11});
  addCupola(builder, WHITE_PAINT, {radius: 1.4, height: 1.8, shape: 'pointed', finial: 'cross', y: 15});
  addPortal(builder, LIMESTONE, {width: 2.6, height: 4.2, z: 1.5});
  builder.addClock({radius: 0.85, y: 8.4, z: 1.5});
  builder.mirrorX(() => {
    addPortal(builder, LIMESTONE, {width: 1.9, height: 3.2, x: 3.9, z: 0.4});
    addPinnacle(builder, WHITE_PAINT, {height: 2, x: 5.8, y: 5});
  });
}

function addStations(builder: Builder): void {
  for (const [x, y, z] of [UPPER_STATION, LOWER_STATION]) {
    addRange(builder, WHITE_PAINT, {width: 3, depth: 2.6, height: 6, roof: TERRACOTTA, roofHeight: 1, windows: WINDOWS, x, y: y - 5.6, z});
  }
}

function addSanctuary(builder: Builder): void {
  const terrace = createCircle(TERRACE_RADIUS, 12);
  builder.addPrism(FLAGSTONES, {plan: terrace, height: 3.2, y: -3});
  builder.addPrism(WHITE_PAINT, {plan: terrace, holes: [insetPolygon(terrace, 0.3)], height: 0.7, y: 0.2});
  addBasilica(builder);
  builder.addAtPose({z: 4.4}, () => addTowerFront(builder));
  addStations(builder);
  addCableway(builder, {from: LOWER_STATION, to: UPPER_STATION, z: 1.3});
  addUplights(builder, {plan: createRectangle(12, 11), color: 0xf4f4ff});
}

function addGuadalupeStatue(builder: Builder): void {
  addPedestal(builder, WHITE_PAINT, {width: 2.2, height: 3.4});
  addStatuette(builder, WHITE_PAINT, {height: 4.4, y: 3.4});
}

export const monserrate: Landmark = {
  site: 'backdrop',
  isSacred: true,
  floodlight: 0xf4f4ff,
  maxHiddenFraction: 0.35,
  build(builder) {
    addMountain(builder, {skyline: RIDGE_SKYLINE, depth: 24, crossSection: 'rounded', cover: CLOUD_FOREST, z: GUADALUPE_SUMMIT.z});
    addTerrain(builder, {...PEAK_SIZE, getHeight: getPeakHeight, cover: CLOUD_FOREST, clearingRadius: TERRACE_RADIUS + 1, x: SUMMIT.x});
    builder.addAtPose(SUMMIT, () => addSanctuary(builder));
    builder.addAtPose(GUADALUPE_SUMMIT, () => addGuadalupeStatue(builder));
  },
};
