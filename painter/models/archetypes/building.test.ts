import {describe, expect, it} from 'vitest';

import {createBuilding} from '@veduta/painter/models/archetypes';
import {DETAIL_LEVELS, MATERIAL_IDS, measureModel} from '@veduta/painter/models/kit';
import {buildMesh, listPositions} from '@veduta/painter/models/testing/meshChecks';

/** Concrete has no cornices, so its volumes measure exactly their `size`. */
const palette = {wall: 0xcccccc, material: 'concrete'};
const CUBE = {size: 10, height: 10};

function measureVolumes(volumes, options) {
  const {width, depth, height} = measureModel(createBuilding({palette, volumes, ...options}));
  return [width, depth, height].map(dimension => Math.round(dimension * 10) / 10);
}

describe('a volume', () => {
  it.each([
    ['stacks its stages', {tower: [CUBE, {size: 4, height: 5}]}, [10, 10, 15]],
    [
      'continues above a roof',
      {
        tower: [
          {...CUBE, roof: {type: 'dome', height: 3}},
          {size: 2, height: 2},
        ],
      },
      [10, 10, 15],
    ],
    ['repeats a stage in tiers', {tower: [{size: 4, height: 2, tiers: 3, shrink: 2}]}, [16, 16, 6]],
    [
      'carries a shift over to the next stage',
      {
        tower: [
          {...CUBE, shift: [4, 0]},
          {height: 2, x: 1},
        ],
      },
      [15, 10, 12],
    ],
    ['carries a shift over to its roof', {tower: [{...CUBE, taper: 0.4, shift: [8, 0], roof: {type: 'slab', height: 1}}]}, [16, 10, 11]],
    ['stands on another', {hall: [CUBE], tower: [{on: 'hall', size: 2, height: 4}]}, [10, 10, 14]],
    ['stands against the front of another', {hall: [CUBE], porch: [{against: 'hall', size: [2, 3], height: 4}]}, [10, 13, 10]],
    ['stands against both sides of another', {hall: [CUBE], wings: [{against: 'hall', side: 'right', repeat: 'x', size: [6, 2], height: 4}]}, [22, 10, 10]],
    ['repeats in a row', {posts: [{size: 1, height: 4, row: {count: 3, step: [5, 0, 0]}}]}, [11, 1, 4]],
  ])('%s', (_title, volumes, expected) => {
    expect(measureVolumes(volumes)).toEqual(expected);
  });

  it.each(['court', undefined])('has windows only outside a thin wall on the plan %s', plan => {
    const mesh = buildMesh(createBuilding({palette, volumes: {wall: [{...CUBE, plan, thickness: 1, facade: 'windows'}]}}), {viewDirection: [1, 0, 0]});
    const glassPositions = listPositions(mesh).filter((_position, vertex) => mesh.tags[vertex * 4] === MATERIAL_IDS.window);
    expect([...new Set(glassPositions.map(([x]) => Math.round(x)))]).toEqual([5]);
  });

  it('refuses a reference to a later volume', () => {
    expect(() => measureVolumes({tower: [{...CUBE, on: 'hall'}], hall: [CUBE]})).toThrow('"tower" must come after "hall"');
  });

  it('refuses a first stage without a size', () => {
    expect(() => measureVolumes({tower: [{height: 4}]})).toThrow('needs a size');
  });
});

describe('a building', () => {
  it('is centered on its footprint', () => {
    expect(measureModel(createBuilding({palette, volumes: {hall: [{...CUBE, x: 20, z: -7}]}}))).toMatchObject({minX: -5, maxX: 5, minZ: -5, maxZ: 5});
  });

  it('is scaled down to the largest footprint', () => {
    expect(measureVolumes({hall: [{size: [88, 20], height: 10}]})).toEqual([44, 10, 5]);
  });

  it('is scaled down to the summit of its hill', () => {
    expect(measureVolumes({hall: [{size: [32, 24], height: 10}]}, {hill: {height: 8, cover: 'rock', summitRadius: 10}})).toEqual([16, 12, 5]);
  });
});

describe('the glass of a front window', () => {
  function getGlassOffset(detail) {
    const mesh = buildMesh(createBuilding({palette, volumes: {hall: [{...CUBE, facade: 'windows'}]}}), {detail, viewDirection: [0, 0, 1]});
    const [, , z] = listPositions(mesh).find((_position, vertex) => mesh.tags[vertex * 4] === MATERIAL_IDS.window);
    return z - CUBE.size / 2;
  }

  it('lies on the wall in the town view', () => {
    expect(getGlassOffset(DETAIL_LEVELS.full)).toBeCloseTo(0.05);
  });

  it('is recessed into the wall up close', () => {
    expect(getGlassOffset(DETAIL_LEVELS.near)).toBeCloseTo(-0.25);
  });
});

describe('an offshore building', () => {
  it('is an island without an islet', () => {
    const pier = createBuilding({site: 'offshore', palette: {wall: 0xe2c8a0}, volumes: {deck: [{size: 12, height: 4, facade: 'stilts'}]}});
    expect(pier).toMatchObject({site: 'island', isOffshore: true});
  });
});
