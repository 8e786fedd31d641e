import {describe, expect, it} from 'vitest';

import {LISTED_CITIES} from '@veduta/atlas/listedCities';
import {getRampLength, measureModel} from '@veduta/painter/models/kit';
import {getLandmark, listLandmarkIds} from '@veduta/painter/models/landmarks/registry';
import {testLandmarkContract} from '@veduta/painter/models/testing/landmarkContract';

const MAX_DECK_HEIGHT = 4;
const MAX_ABUTMENT_LENGTH = 6;

it('has a model for each landmark of a listed city', () => {
  const listedIds = LISTED_CITIES.flatMap(city => city.landmarks.map(landmark => landmark.id));
  expect(listLandmarkIds()).toEqual(expect.arrayContaining(listedIds));
});

it('names an unknown id in its error', () => {
  expect(() => getLandmark('paris/constructor')).toThrow('"paris/constructor"');
});

describe.each(listLandmarkIds())('%s', id => {
  const landmark = getLandmark(id);
  testLandmarkContract(landmark);
  if (landmark.site !== 'span') return;

  it('has a deck that ramps can reach', () => {
    expect(landmark.deck.height).toBeLessThanOrEqual(MAX_DECK_HEIGHT);
  });

  it.each(landmark.length)('fits banks that are %d apart', length => {
    const {width} = measureModel({build: builder => landmark.build(builder, {length, deck: landmark.deck})});
    expect(width).toBeGreaterThanOrEqual(length - 0.01);
    expect(width).toBeLessThanOrEqual(length + 2 * (getRampLength(landmark.deck.height) + MAX_ABUTMENT_LENGTH));
  });
});
