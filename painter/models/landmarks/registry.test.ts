import {describe, expect, it} from 'vitest';

import {LISTED_CITIES} from '@veduta/atlas/listedCities';
import {getLandmark, listLandmarkIds} from '@veduta/painter/models/landmarks/registry';
import releasedIds from '@veduta/painter/models/scene/testing/releasedIds.json';
import {testLandmarkContract} from '@veduta/painter/models/testing/landmarkContract';

const modelIds = listLandmarkIds();
const listedIds = LISTED_CITIES.flatMap(city => city.landmarks.map(landmark => landmark.id));
const retiredIds = modelIds.filter(id => !listedIds.includes(id));

it('has a model for each landmark of a listed city', () => {
  expect(listedIds.filter(id => !modelIds.includes(id))).toEqual([]);
});

it('keeps an unlisted model only if it was released', () => {
  expect(retiredIds.filter(id => !releasedIds.landmark.includes(id))).toEqual([]);
});

it('names an unknown id in its error', () => {
  expect(() => getLandmark('paris/constructor')).toThrow('"paris/constructor"');
});

// compose/cityShards tests the listed landmarks.
describe.each(retiredIds)('the retired model %s', id => testLandmarkContract(getLandmark(id)));
