import fc from 'fast-check';
import {beforeAll, describe, expect, it} from 'vitest';

import {HOUSE_KIT_IDS} from '@veduta/atlas/listedCity';
import {buildHouse} from '@veduta/painter/models/houses/houseDesign';
import {TOWN_SIZES} from '@veduta/painter/models/houses/houseKit';
import {getHouseKit} from '@veduta/painter/models/houses/registry';
import {DETAIL_LEVELS, MATERIAL_IDS, measureMesh} from '@veduta/painter/models/kit';
import {buildMesh, countTriangles, getLowestY, hashMesh, listMeshDefects} from '@veduta/painter/models/testing/meshChecks';

const PLOTS_PER_KIT = 40;
const VIEW_DIRECTION = [0.51, 0.53, 0.677];
/** How far eaves, awnings and balconies may reach beyond a plot. */
const MAX_OVERHANG = 1.35;
/** How far a turret, a chimney or a mast may rise above the kit's declared height. */
const MAX_ORNAMENT_HEIGHT = 4;
const MAX_TRIANGLE_COUNT = 4500;
const MAX_MEAN_TRIANGLE_COUNT = 2200;
const MIN_SILHOUETTE_FRACTION = 0.5;

function createPlotArbitrary({width, depth, storeys}) {
  const createLength = ([min, max]) => fc.integer({min: Math.round(min * 10), max: Math.round(max * 10)}).map(tenths => tenths / 10);
  return fc.record({
    width: createLength(width),
    depth: createLength(depth),
    storeys: fc.integer({min: 1, max: storeys[1]}),
    isCorner: fc.boolean(),
    hasShop: fc.boolean(),
    townSize: fc.constantFrom(...TOWN_SIZES),
  });
}

function hasLitWindow({tags, colors}) {
  return tags.some((tag, offset) => offset % 4 === 0 && tag === MATERIAL_IDS.window && colors[offset + 3] > 0);
}

function inspectHouse(kit, plot, seed) {
  const buildAt = detail => buildMesh(builder => buildHouse(builder, kit, plot), {seed, detail, viewDirection: VIEW_DIRECTION});
  const mesh = buildAt(DETAIL_LEVELS.full);
  const coarseMesh = buildAt(DETAIL_LEVELS.low);
  const {minX, maxX, minZ, maxZ, height} = measureMesh(mesh);
  return {
    plot,
    seed,
    height,
    defects: [...listMeshDefects(mesh), ...listMeshDefects(coarseMesh)],
    overhang: Math.max(Math.max(-minX, maxX) - plot.width / 2, Math.max(-minZ, maxZ) - plot.depth / 2),
    lowestY: getLowestY(mesh),
    triangleCount: countTriangles(mesh),
    coarseTriangleCount: countTriangles(coarseMesh),
    silhouetteHeight: measureMesh(buildAt(DETAIL_LEVELS.silhouette)).height,
    isLit: hasLitWindow(coarseMesh) || coarseMesh.lights.length > 0,
  };
}

describe.each(HOUSE_KIT_IDS)('a house of the %s kit', kitId => {
  const kit = getHouseKit(kitId);
  let houses;
  beforeAll(() => {
    houses = fc.sample(createPlotArbitrary(kit), PLOTS_PER_KIT).map((plot, seed) => inspectHouse(kit, plot, seed));
  });

  it('has sound geometry', () => {
    expect(houses.filter(({defects}) => defects.length > 0)).toEqual([]);
  });

  it('stays within its plot', () => {
    expect(houses.filter(({overhang}) => overhang > MAX_OVERHANG)).toEqual([]);
  });

  it('stays within its declared height', () => {
    expect(houses.filter(({plot, height}) => height > plot.storeys * kit.storeyHeight + kit.roofHeight + MAX_ORNAMENT_HEIGHT)).toEqual([]);
  });

  it('stands on the ground', () => {
    expect(houses.filter(({lowestY}) => lowestY > 0 || lowestY < -0.5)).toEqual([]);
  });

  it('keeps to the triangle budget', () => {
    expect(houses.filter(({triangleCount}) => triangleCount > MAX_TRIANGLE_COUNT)).toEqual([]);
  });

  it('is cheap enough on average to fill a town', () => {
    expect(houses.reduce((sum, {triangleCount}) => sum + triangleCount, 0) / houses.length).toBeLessThanOrEqual(MAX_MEAN_TRIANGLE_COUNT);
  });

  it('costs no more at low detail', () => {
    expect(houses.filter(({triangleCount, coarseTriangleCount}) => coarseTriangleCount > triangleCount)).toEqual([]);
  });

  it('keeps its walls and roof as a silhouette', () => {
    expect(houses.filter(({height, silhouetteHeight}) => silhouetteHeight < height * MIN_SILHOUETTE_FRACTION)).toEqual([]);
  });

  it('shows a light after dark', () => {
    expect(houses.filter(({isLit}) => !isLit)).toEqual([]);
  });

  it('differs from its neighbours on equal plots', () => {
    const seeds = [1, 2, 3, 4];
    const hashes = seeds.map(seed => hashMesh(buildMesh(builder => buildHouse(builder, kit, houses[0].plot), {seed, detail: DETAIL_LEVELS.silhouette})));
    expect(new Set(hashes).size).toBe(seeds.length);
  });
});
