import {expect, it} from 'vitest';

import {measureMesh} from '@veduta/painter/models/kit';
import {addTree, FOLIAGE_STATES, getTreeHeight, TREE_SPECIES} from '@veduta/painter/models/nature/trees';
import {buildMesh, hashMesh} from '@veduta/painter/models/testing/meshChecks';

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
