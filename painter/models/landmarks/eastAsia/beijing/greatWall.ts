import {
  addTerrain,
  addVectors,
  type Builder,
  clamp,
  createRectangle,
  getCosine,
  GROUND_COVERS,
  type GroundCover,
  insetPolygon,
  interpolateTable,
  type Landmark,
  listPoints,
  type Point3,
  sampleFractalNoise,
  sampleRange,
  shadeSurface,
  smoothCurve,
  smoothStep,
  type Surface,
} from '@veduta/painter/models/kit';
import {addBlock, addCrenellations, addCurvedRoof, LIT_GLASS, RED_BRICK, SLATE} from '@veduta/painter/models/parts';

const WALL_BRICK: Surface = {color: 0xecd8b0, material: 'stone'};
const WALKWAY = shadeSurface(WALL_BRICK, 0.82);
const COVER: GroundCover = {...GROUND_COVERS.forest, cliffAngle: 74, treeDensity: 24, vegetation: [0x58984c, 0x88b058]};

const RANGE = {width: 86, depth: 32};
const SKYLINE = smoothCurve(listPoints([-43, 0], [-35, 8], [-24, 15], [-11, 13.5], [1, 17], [14, 23], [25, 18], [35, 10], [43, 0]));
const WALL = {length: 80, width: 3.2, height: 1.8, sectionCount: 65};
const WATCHTOWER_XS = [-25, -7, 14, 29];

/** The ridge winds from side to side, and straightens towards the range's ends. */
function getRidgeZ(x: number): number {
  return 6.5 * getCosine((x + 8) * 10) * (1 - ((2 * x) / RANGE.width) ** 2);
}

function getRangeHeight(x: number, z: number): number {
  const halfDepth = (RANGE.depth / 2) * Math.sqrt(Math.max(0.001, 1 - ((2 * x) / RANGE.width) ** 2));
  const offset = z - getRidgeZ(x);
  const descent = clamp(Math.abs(offset) / (halfDepth - Math.sign(offset) * getRidgeZ(x)), 0, 1);
  const gully = sampleFractalNoise(x * 0.2, z * 0.08) - 0.5;
  return interpolateTable(SKYLINE, x) * smoothStep(1, 0.05, descent + gully * descent * (1 - descent));
}

/** A point on top of the wall, `offset` before its centre line. */
function getWallPoint(x: number, offset: number): Point3 {
  return [x, interpolateTable(SKYLINE, x) + WALL.height, getRidgeZ(x) + offset];
}

function addWall(builder: Builder): void {
  const positions = sampleRange(WALL.sectionCount, fraction => (fraction - 0.5) * WALL.length);
  const footing: Point3 = [0, -WALL.height - 3, 0];
  const edges = positions.map(x => [getWallPoint(x, WALL.width / 2), getWallPoint(x, -WALL.width / 2)]);
  const sections = edges.map(([front, back]) => [front, back, addVectors(back, footing), addVectors(front, footing)]);
  builder.addSkin((_row, column) => (column === 0 ? WALKWAY : WALL_BRICK), {sections});
  builder.addFeature(() => edges.flat().forEach(([x, y, z]) => builder.addBox(WALL_BRICK, {width: 0.8, height: 1.4, depth: 0.5, x, y: y - 0.5, z})));
}

function addWatchtower(builder: Builder, hasRoof: boolean): void {
  const plan = createRectangle(5, 5);
  const height = 3.2;
  builder.addLoft(WALL_BRICK, {plan, rings: listPoints([-8, -0.7], [0, 0])});
  addBlock(builder, WALL_BRICK, {plan, height, cornice: WALKWAY, windows: {spacing: 1.4, storeyHeight: 3, shape: 'round', fill: [0.52, 0.55], glass: LIT_GLASS}});
  addCrenellations(builder, WALL_BRICK, {plan: insetPolygon(plan, -0.3), height: 0.9, y: height});
  builder.addLight({radius: 12, y: 1, z: 5});
  if (!hasRoof) return;
  builder.addBox(RED_BRICK, {width: 3, height: 2.2, depth: 2.4, y: height});
  addCurvedRoof(builder, SLATE, {width: 5, depth: 4.2, height: 1.6, topWidth: 2, y: height + 2.2});
}

export const greatWall: Landmark = {
  site: 'backdrop',
  floodlight: 0xffc060,
  maxHiddenFraction: 0.35,
  build(builder) {
    addTerrain(builder, {...RANGE, getHeight: getRangeHeight, cover: COVER});
    addWall(builder);
    WATCHTOWER_XS.map(x => getWallPoint(x, 0)).forEach(([x, y, z], index) => builder.addAtPose({x, y, z}, () => addWatchtower(builder, index === 2)));
  },
};
