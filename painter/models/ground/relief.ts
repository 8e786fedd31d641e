import {getEdgeDistance, LAND} from '@veduta/painter/models/ground/dimensions';
import type {Relief} from '@veduta/painter/models/ground/groundSchema';
import {addHeightSurface} from '@veduta/painter/models/ground/heightSurface';
import {sampleLandGrid} from '@veduta/painter/models/ground/landGrid';
import {
  addDistantTree,
  type Builder,
  type Color,
  getGroundColor,
  getRockFraction,
  mixColors,
  type Point3,
  sampleNoise,
  sampleRidgeNoise,
  scaleColor,
  smoothStep,
  type Surface,
  toDegrees,
} from '@veduta/painter/models/kit';

const CELL_SIZES = {rough: 0.65, smooth: 1.1};
/** Ridges per scene unit. */
const RIDGE_FREQUENCY = 0.15;
/** The height of ridges over gullies, per unit of `roughness`. */
const RIDGE_HEIGHT = 5.5;
const GULLY_SNOW_REACH = 12;
const GULLY_SHADE = 0.25;
/** Vines follow the contours at this difference in height. */
const VINE_ROW_RISE = 1.3;
const VINEYARD_SOIL = 0xbc9c68;

/** From -0.5 in a gully to 0.5 on a ridge. Ridges run down the slope that faces the town. */
function getRidgeOffset(x: number, z: number): number {
  return sampleRidgeNoise(x * RIDGE_FREQUENCY, z * RIDGE_FREQUENCY * 0.75) - 0.5;
}

/** Snow reaches further down the gullies, whose rock is darker. */
function getSlopeColor(relief: Relief, [x, y, z]: Point3, normal: Point3): Color {
  const offset = relief.roughness * getRidgeOffset(x, z);
  const color = getGroundColor(relief, [x, y - GULLY_SNOW_REACH * offset * smoothStep(3, 22, y), z], toDegrees(Math.acos(normal[1])));
  return scaleColor(color, Math.min(1.04, 1 + GULLY_SHADE * offset));
}

function getReliefHeight({heights, roughness}: Relief, x: number, z: number): number {
  const height = sampleLandGrid(heights, x, z);
  const crag = RIDGE_HEIGHT * getRidgeOffset(x, z);
  return height + crag * roughness * smoothStep(3, 22, height);
}

function getSlopeAngle(relief: Relief, x: number, z: number): number {
  const riseX = getReliefHeight(relief, x + 0.5, z) - getReliefHeight(relief, x - 0.5, z);
  const riseZ = getReliefHeight(relief, x, z + 0.5) - getReliefHeight(relief, x, z - 0.5);
  return toDegrees(Math.atan(Math.hypot(riseX, riseZ)));
}

/** Distant trees, much smaller and simpler than the town's, which makes the slopes read as large. */
function addForest(builder: Builder, relief: Relief): void {
  const {random} = builder;
  for (let attempt = 0; attempt < (LAND.size ** 2 * relief.treeDensity) / 100; attempt++) {
    const x = random.nextBetween(-0.5, 0.5) * LAND.size;
    const z = random.nextBetween(-0.5, 0.5) * LAND.size;
    if (getEdgeDistance(x, z) < 1.2 || sampleLandGrid(relief.heights, x, z) < 0.8 || sampleNoise(x * 0.11 + 31, z * 0.11) < 0.28) continue;
    const y = getReliefHeight(relief, x, z);
    if (getRockFraction(relief, [x, y, z], getSlopeAngle(relief, x, z)) > 0.4) continue;
    addDistantTree(builder, {radius: random.nextBetween(0.55, 0.95), vegetation: random.pickItem(relief.vegetation), isConifer: relief.treeShape === 'conical', x, y, z});
  }
}

function getVineyardFraction({vineyard}: Relief, [x, y, z]: Point3): number {
  return vineyard ? smoothStep(1.5, 0.3, Math.hypot(x - vineyard.x, z - vineyard.z) - vineyard.radius) * smoothStep(0.2, 0.9, y) : 0;
}

function addVineyard(builder: Builder, relief: Relief, {x: centerX, z: centerZ, radius, color}: NonNullable<Relief['vineyard']>): void {
  const step = 0.6;
  const getRow = (x: number, z: number): number => Math.floor(getReliefHeight(relief, x, z) / VINE_ROW_RISE);
  for (let x = centerX - radius; x < centerX + radius; x += step) {
    for (let z = centerZ - radius; z < centerZ + radius; z += step) {
      const row = getRow(x, z);
      const isOnContour = row > 0 && (row !== getRow(x + step, z) || row !== getRow(x, z + step));
      if (!isOnContour || Math.hypot(x - centerX, z - centerZ) > radius || getEdgeDistance(x, z) < 1) continue;
      const foliage: Surface = {color: scaleColor(color, builder.random.nextBetween(0.9, 1.12)), material: 'foliage'};
      builder.addSphere(foliage, {radius: 0.5, subdivision: 0, normalBias: [0, 0.6, 0], x, y: getReliefHeight(relief, x, z) + 0.25, z});
    }
  }
}

/** Adds hills, mountains or dunes. Where `heights` is negative, the relief lies under the land. */
export function addRelief(builder: Builder, relief: Relief): void {
  addHeightSurface(builder, {
    surface: {color: relief.rock, material: 'rock'},
    cutSurface: {color: scaleColor(relief.rock, 0.9), material: 'rock'},
    bottom: -1,
    cellSize: CELL_SIZES[relief.roughness > 0 ? 'rough' : 'smooth'],
    isCovered: (x, z) => sampleLandGrid(relief.heights, x, z) > -0.7,
    getHeight: (x, z) => getReliefHeight(relief, x, z),
    getColor: (position, normal) => mixColors(getSlopeColor(relief, position, normal), VINEYARD_SOIL, getVineyardFraction(relief, position)),
  });
  builder.addFeature(() => {
    addForest(builder, relief);
    if (relief.vineyard) addVineyard(builder, relief, relief.vineyard);
  });
}
