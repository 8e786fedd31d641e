import {describe, expect, it} from 'vitest';

import {DEFAULT_ENVIRONMENT, DETAIL_LEVELS, measureMesh, measureModel, OUTFITS, Random, sampleRange} from '@veduta/painter/models/kit';
import {pickWardrobe} from '@veduta/painter/models/life/near/wardrobe';
import {getProp} from '@veduta/painter/models/life/registry';
import {buildMesh, getLowestY, listMeshDefects} from '@veduta/painter/models/testing/meshChecks';

function buildPerson(outfit, seed = 1) {
  return buildMesh(getProp('person'), {seed, detail: DETAIL_LEVELS.near, environment: {...DEFAULT_ENVIRONMENT, outfit}});
}

function listWardrobes(outfit) {
  return sampleRange(30, (_fraction, seed) => pickWardrobe({random: new Random(seed), environment: {outfit}}));
}

describe('a person near the camera', () => {
  it.each(OUTFITS)('has valid geometry in the %s outfit', outfit => {
    expect([1, 2, 3, 4, 5, 6].flatMap(seed => listMeshDefects(buildPerson(outfit, seed)))).toEqual([]);
  });

  it('is as tall as the distant model', () => {
    expect(measureMesh(buildPerson('rain')).height).toBeCloseTo(measureModel(getProp('person')).height, 1);
  });

  it('stands on the ground', () => {
    expect(getLowestY(buildPerson('mild'))).toBeCloseTo(0, 1);
  });

  it.each(['winter', 'rain', 'robes'])('has no bare limbs in the %s outfit', outfit => {
    expect(listWardrobes(outfit).filter(({hasBareArms, hasBareLegs}) => hasBareArms || hasBareLegs)).toEqual([]);
  });
});
