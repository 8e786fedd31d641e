import {describe, expect, it} from 'vitest';

import {LAND, PLINTH} from '@veduta/painter/models/ground/dimensions';
import {FIXTURES} from '@veduta/painter/models/ground/fixtures/registry';
import {STRUCTURES} from '@veduta/painter/models/ground/structures/registry';
import {DETAIL_LEVELS, type Mesh} from '@veduta/painter/models/kit';
import {buildMovingMesh, buildScene} from '@veduta/painter/models/scene/buildScene';
import {RELEASE_1_SCENES} from '@veduta/painter/models/scene/testing/release1Scenes';
import {buildMesh, countTriangles, getLowestY, listMeshDefects} from '@veduta/painter/models/testing/meshChecks';

/** Sorted, because in one loop each copy of a mover takes the position of the next. */
function listCoordinates({positions}: Mesh) {
  return positions.toSorted();
}

function measureLargestShift(first: Mesh, second: Mesh) {
  const secondCoordinates = listCoordinates(second);
  return listCoordinates(first).reduce((shift, coordinate, index) => Math.max(shift, Math.abs(coordinate - (secondCoordinates[index] ?? Infinity))), 0);
}

describe('buildScene', () => {
  const layout = RELEASE_1_SCENES.miniature.layout;
  const scene = buildScene(layout, DETAIL_LEVELS.medium);

  it('builds a mesh without defects', () => {
    expect(listMeshDefects(scene.staticMesh)).toEqual([]);
  });

  it('builds its three landmarks', () => {
    expect(scene.staticMesh.objects.filter(object => object.kind === 'landmark' && object.indexCount > 0)).toHaveLength(3);
  });

  it.each([
    ['plinth', PLINTH.bottom],
    ['none', LAND.bottom],
  ] as const)('with the base %s reaches down to %f', (base, bottom) => {
    expect(getLowestY(buildScene({...layout, base, objects: [], movers: []}, DETAIL_LEVELS.low).staticMesh)).toBeCloseTo(bottom);
  });

  it('moves during the loop', () => {
    expect(measureLargestShift(buildMovingMesh(scene, 0), buildMovingMesh(scene, 0.5))).toBeGreaterThan(1);
  });

  it('ends the loop as it began', () => {
    expect(measureLargestShift(buildMovingMesh(scene, 0), buildMovingMesh(scene, 1))).toBeLessThan(0.001);
  });

  it("gives movers object ids after the static mesh's", () => {
    const {tags} = buildMovingMesh(scene, 0);

    expect(tags[2] + tags[3] * 256).toBeGreaterThan(scene.staticMesh.objects.length);
  });
});

describe('ground models', () => {
  const structures = Object.entries(STRUCTURES).map(([id, build]) => [id, builder => build(builder, {width: 18, height: 4.6, depth: 7, color: 0xc8b08c})]);

  it.each([...Object.entries(FIXTURES), ...structures])('%s builds a small mesh without defects', (_id, build) => {
    const mesh = buildMesh(build);

    expect(listMeshDefects(mesh)).toEqual([]);
    expect(countTriangles(mesh)).toBeLessThan(4000);
  });
});
