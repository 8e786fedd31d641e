import {getEdgeDistance, ROAD, WATER_LEVEL} from '@veduta/painter/models/ground/dimensions';
import type {Ground, Slab} from '@veduta/painter/models/ground/groundSchema';
import {getOuterHeight, SURROUNDINGS_DROP} from '@veduta/painter/models/ground/surroundings/outerTerrain';
import {type Surroundings, SURROUNDINGS_EXTENT} from '@veduta/painter/models/ground/surroundings/surroundingsSchema';
import {
  type Builder,
  type Color,
  getEdgeNormal,
  getGroundColor,
  liftPlan,
  listPoints,
  normalizeVector,
  type Point2,
  type Point3,
  rotatePlan,
  sampleRange,
  type Surface,
  toDegrees,
} from '@veduta/painter/models/kit';

const {halfWidth, horizon, front} = SURROUNDINGS_EXTENT;
const CELL_SIZE = 1.5;
const COLUMN_COUNT = (2 * halfWidth) / CELL_SIZE + 1;
const ROW_COUNT = (front - horizon) / CELL_SIZE + 1;
/** Ground that differs from the land's level by more than this is a hillside or a bank. */
const LEVEL_TOLERANCE = 0.3;

export function findRoadSlab({slabs}: Ground): Slab | undefined {
  return slabs.find(slab => slab.top === ROAD.top);
}

function getTerrainColor({relief, shore}: Ground, meadow: Color, position: Point3, normal: Point3): Color {
  if (relief && position[1] > LEVEL_TOLERANCE) return getGroundColor(relief, position, toDegrees(Math.acos(normal[1])));
  return shore && position[1] < -LEVEL_TOLERANCE ? shore.surface.color : meadow;
}

/** Returns two triangles for each cell of the grid that the land does not cover. */
function listTerrainIndices(points: readonly Point2[]): number[] {
  return points.flatMap((point, index) => {
    const isCellCorner = index % COLUMN_COUNT < COLUMN_COUNT - 1 && index + COLUMN_COUNT < points.length;
    const frontIndex = index + COLUMN_COUNT;
    return isCellCorner && getEdgeDistance(...point) < 2 * CELL_SIZE ? [index, frontIndex, frontIndex + 1, index, frontIndex + 1, index + 1] : [];
  });
}

function addTerrain(builder: Builder, ground: Ground, surroundings: Surroundings, azimuth: number): void {
  const {surface} = surroundings;
  const grid = sampleRange(COLUMN_COUNT * ROW_COUNT, (_fraction, index): Point2 => [
    (index % COLUMN_COUNT) * CELL_SIZE - halfWidth,
    Math.floor(index / COLUMN_COUNT) * CELL_SIZE + horizon,
  ]);
  const points = rotatePlan(grid, azimuth);
  const getHeight = (x: number, z: number): number => getOuterHeight(ground, surroundings, [x, z]) - SURROUNDINGS_DROP;
  const positions = points.map(([x, z]): Point3 => [x, getHeight(x, z), z]);
  const normals = positions.map(([x, y, z]) => normalizeVector([y - getHeight(x + 0.5, z), 0.5, y - getHeight(x, z + 0.5)]));
  const colors = positions.map((position, index) => getTerrainColor(ground, surface.color, position, normals[index]));
  builder.addTriangles(surface, {positions, normals, colors, indices: listTerrainIndices(points)});
}

function addRoad(builder: Builder, surface: Surface, line: readonly Point2[]): void {
  const [normalX, normalZ] = getEdgeNormal(line[0], line[1]);
  const [left, right] = [-ROAD.width / 2, ROAD.width / 2].map(offset => line.map(([x, z]): Point2 => [x + normalX * offset, z + normalZ * offset]));
  builder.addPrism(surface, {plan: [...left, ...right.reverse()], y: -SURROUNDINGS_DROP, height: ROAD.top});
}

/** Adds the ground, water and roads around the land, out to a horizon that faces a camera at `azimuth`. */
export function addSurroundings(builder: Builder, ground: Ground, surroundings: Surroundings, azimuth: number): void {
  const water = ground.slabs.find(slab => slab.top === WATER_LEVEL);
  const road = findRoadSlab(ground);
  const outline = rotatePlan(listPoints([-halfWidth, horizon], [-halfWidth, front], [halfWidth, front], [halfWidth, horizon]), azimuth);

  function build(): void {
    addTerrain(builder, ground, surroundings, azimuth);
    if (water) builder.addFace(water.surface, liftPlan(outline, WATER_LEVEL - SURROUNDINGS_DROP));
    if (road) for (const line of surroundings.roads) addRoad(builder, road.surface, line);
  }

  builder.addModel({build}, {kind: 'ground', seed: 0});
}
