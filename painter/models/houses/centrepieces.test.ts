import {describe, expect, it} from 'vitest';

import {HOUSE_KIT_IDS} from '@veduta/atlas/listedCity';
import {DESTINATION_CENTREPIECES} from '@veduta/painter/models/houses/destinations';
import {getHouseKit} from '@veduta/painter/models/houses/registry';
import {createLandmarkModel, hashSeed, measureModel, sampleRange} from '@veduta/painter/models/kit';
import {testLandmarkContract} from '@veduta/painter/models/testing/landmarkContract';

const TOWN_COUNT = 8;
const MIN_DISTINCT_SIZE_COUNT = 5;

describe.each(HOUSE_KIT_IDS)('the %s kit', kitId => {
  const {centrepieces} = getHouseKit(kitId);

  it('has at least three centrepieces', () => {
    expect(Object.keys(centrepieces).length).toBeGreaterThanOrEqual(3);
  });

  it('has two secular centrepieces, for a town of any faith', () => {
    expect(Object.values(centrepieces).filter(({faith}) => !faith).length).toBeGreaterThanOrEqual(2);
  });

  describe.each(Object.entries(centrepieces))('%s', (id, centrepiece) => {
    testLandmarkContract(centrepiece, hashSeed(kitId, id));

    it('varies in size from town to town', () => {
      const sizes = sampleRange(TOWN_COUNT, (_fraction, town) => {
        const {width, depth, height} = measureModel(createLandmarkModel(centrepiece), hashSeed(town, id));
        return [width, depth, height].map(Math.round).join();
      });
      expect(new Set(sizes).size).toBeGreaterThanOrEqual(MIN_DISTINCT_SIZE_COUNT);
    });

    it('declares a faith exactly when it is a place of worship', () => {
      expect(centrepiece.faith !== undefined).toBe(/church|mosque|temple|shrine|mission|stupa|dagoba|dzong|^wat$/i.test(id));
    });
  });
});

describe.each(Object.entries(DESTINATION_CENTREPIECES))('the destination centrepiece %s', (id, centrepiece) => {
  testLandmarkContract(centrepiece, hashSeed(id));
});
