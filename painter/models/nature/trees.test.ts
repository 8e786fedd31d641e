import {expect, it} from 'vitest';

import {DETAIL_LEVELS, measureMesh} from '@veduta/painter/models/kit';
import {addTree, FOLIAGE_STATES, getTreeHeight, TREE_SPECIES} from '@veduta/painter/models/nature/trees';
import {buildMesh, countTriangles, hashMesh} from '@veduta/painter/models/testing/meshChecks';

function buildTree(species, foliage) {
  return buildMesh(builder => addTree(builder, {species, foliage, radius: 3}));
}

function countSeasonalLooks(species) {
  return new Set(FOLIAGE_STATES.map(foliage => hashMesh(buildTree(species, foliage)))).size;
}

it.each(TREE_SPECIES)('estimates the height of %s to within 15%', species => {
  const {height} = measureMesh(buildTree(species, 'summer'));
  expect(Math.abs(getTreeHeight(species, 3) / height - 1)).toBeLessThan(0.15);
});

it('changes a deciduous tree with every season', () => {
  expect(countSeasonalLooks('broadleaf')).toBe(4);
});

it('keeps an evergreen the same all year', () => {
  expect(countSeasonalLooks('conifer')).toBe(1);
});

it('gives a nearer tree more leaves', () => {
  const [far, near] = [1, 4].map(magnification => buildMesh(builder => addTree(builder, {species: 'broadleaf', radius: 3}), {detail: {...DETAIL_LEVELS.full, magnification}}));
  expect(countTriangles(near)).toBeGreaterThan(4 * countTriangles(far));
});
