import {beforeAll, expect, it} from 'vitest';

import {createLandmarkModel, DETAIL_LEVELS, getRampLength, isBridge, measureMesh, measureModel, PIER_BOTTOM} from '@veduta/painter/models/kit';
import {buildMesh, countTriangles, getLowestY, hashMesh, listMeshDefects} from '@veduta/painter/models/testing/meshChecks';

const MAX_TRIANGLE_COUNT = 40_000;
const MAX_LIGHT_COUNT = 60;
const MAX_HEIGHT = 86;
/** The longer and the shorter side of the largest footprint that layouts have room for. */
const MAX_FOOTPRINTS = {ground: [46, 36], waterfront: [46, 36], island: [51, 51], hilltop: [51, 51], span: [100, 20], gorge: [100, 30], backdrop: [90, 48]};
const MAX_CENTER_OFFSET = 4;
const MIN_SILHOUETTE_FRACTION = 0.8;
const DECK_HEIGHT_RANGES = {span: [0, 4], gorge: [8, 16]};
const MAX_ABUTMENT_LENGTH = 6;

/** Keeps figures only, so that hundreds of meshes do not stay in memory. */
function inspectLandmark(landmark, seed) {
  const model = createLandmarkModel(landmark);
  const mesh = buildMesh(model, {seed});
  const buildCoarseMesh = () => buildMesh(model, {seed, detail: DETAIL_LEVELS.low, viewDirection: [0, 0, 1]});
  const coarseMesh = buildCoarseMesh();
  return {
    defects: [...listMeshDefects(mesh), ...listMeshDefects(coarseMesh)],
    triangleCount: countTriangles(mesh),
    lightCount: mesh.lights.length,
    lowestY: getLowestY(mesh),
    hashes: [hashMesh(coarseMesh), hashMesh(buildCoarseMesh())],
    size: measureMesh(mesh),
    silhouette: measureModel(model, seed),
  };
}

function testBridgeContract({site, deck, length: lengthRange, build}) {
  it('has a deck that its site can reach', () => {
    expect(deck.height).toBeGreaterThanOrEqual(DECK_HEIGHT_RANGES[site][0]);
    expect(deck.height).toBeLessThanOrEqual(DECK_HEIGHT_RANGES[site][1]);
  });

  it.each(lengthRange)('fits banks that are %d apart', length => {
    const {width} = measureModel({build: builder => build(builder, {length, deck})});
    expect(width).toBeGreaterThanOrEqual(length - 0.01);
    expect(width).toBeLessThanOrEqual(length + 2 * (getRampLength(deck.height) + MAX_ABUTMENT_LENGTH));
  });
}

/** Declares the tests that every landmark and centrepiece must pass. */
export function testLandmarkContract(landmark, seed = 1) {
  let report;
  beforeAll(() => {
    report = inspectLandmark(landmark, seed);
  });

  it('has no mesh defects', () => {
    expect(report.defects).toEqual([]);
  });

  it('keeps to the triangle budget', () => {
    expect(report.triangleCount).toBeLessThanOrEqual(MAX_TRIANGLE_COUNT);
  });

  it('keeps to the light budget', () => {
    expect(report.lightCount).toBeLessThanOrEqual(MAX_LIGHT_COUNT);
  });

  it('builds the same mesh every time', () => {
    expect(report.hashes[0]).toBe(report.hashes[1]);
  });

  it('stands on the ground', () => {
    expect(report.lowestY).toBeLessThanOrEqual(0.05);
    expect(report.lowestY).toBeGreaterThanOrEqual(PIER_BOTTOM - 0.5);
  });

  it('is centred on its footprint', () => {
    const {minX, maxX, minZ, maxZ} = report.size;
    expect(Math.hypot(minX + maxX, minZ + maxZ) / 2).toBeLessThanOrEqual(MAX_CENTER_OFFSET);
  });

  it('fits its site', () => {
    const {width, depth, height} = report.size;
    expect(Math.max(width, depth)).toBeLessThanOrEqual(MAX_FOOTPRINTS[landmark.site][0]);
    expect(Math.min(width, depth)).toBeLessThanOrEqual(MAX_FOOTPRINTS[landmark.site][1]);
    expect(height).toBeLessThanOrEqual(MAX_HEIGHT);
  });

  it('keeps its size at the lowest detail', () => {
    const shrunkenDimensions = ['width', 'depth', 'height'].filter(dimension => report.silhouette[dimension] < report.size[dimension] * MIN_SILHOUETTE_FRACTION);
    expect(shrunkenDimensions).toEqual([]);
  });

  it('has no gap in its height at the lowest detail', () => {
    expect(report.silhouette.profile.filter(slice => slice.minX === slice.maxX)).toEqual([]);
  });

  if (isBridge(landmark)) testBridgeContract(landmark);
}
