import {getEdgeDistance, LAND} from '@veduta/painter/models/ground/dimensions';
import type {Relief} from '@veduta/painter/models/ground/groundSchema';
import {addHeightSurface} from '@veduta/painter/models/ground/heightSurface';
import {sampleLandGrid} from '@veduta/painter/models/ground/landGrid';
import {type Builder, getGroundColor, getRockFraction, mixColors, type Point3, sampleNoise, scaleColor, smoothStep, type Surface, toDegrees} from '@veduta/painter/models/kit';

const CELL_SIZE = 1.1;
/** Vines follow the contours at this difference in height. */
const VINE_ROW_RISE = 1.3;
const VINEYARD_SOIL = 0xbc9c68;
const TREE_COLORS = {round: 0x3f8048, conical: 0x2a6650};

function getReliefHeight({heights, roughness}: Relief, x: number, z: number): number {
  const height = sampleLandGrid(heights, x, z);
  const crag = 0.5 - Math.abs(2 * sampleNoise(x * 0.3 + z * 0.14, z * 0.3 - x * 0.14) - 1);
  return height + crag * roughness * smoothStep(3, 14, height);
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
    const radius = random.nextBetween(0.85, 1.45);
    const color = scaleColor(
      mixColors(random.pickItem(relief.vegetation), TREE_COLORS[relief.treeShape], relief.treeShape === 'round' ? 0.25 : 0.85),
      random.nextBetween(0.86, 1.2),
    );
    const foliage: Surface = {color, material: 'foliage'};
    if (relief.treeShape === 'round') builder.addSphere(foliage, {radius, subdivision: 0, normalBias: [0, 0.4, 0], x, y: y + radius * 0.35, z, yaw: attempt * 50});
    else builder.addCylinder(foliage, {radius: radius * 0.85, topRadius: 0, height: radius * 3, sides: 6, x, y: y - 0.3, z, yaw: attempt * 50});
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
    cellSize: CELL_SIZE,
    isFaceted: relief.roughness > 0,
    isCovered: (x, z) => sampleLandGrid(relief.heights, x, z) > -0.7,
    getHeight: (x, z) => getReliefHeight(relief, x, z),
    getColor: (position, normal) => mixColors(getGroundColor(relief, position, toDegrees(Math.acos(normal[1]))), VINEYARD_SOIL, getVineyardFraction(relief, position)),
  });
  builder.addFeature(() => {
    addForest(builder, relief);
    if (relief.vineyard) addVineyard(builder, relief, relief.vineyard);
  });
}
