import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {QUALITIES, STYLES, VIEWS} from '@veduta/domain/sceneOptions';
import {chooseLandmarkIds, chooseView, LANDMARK_COUNTS, listViews} from '@veduta/domain/sceneRotation';
import {PRECIPITATION_KINDS, SKY_STATES, TIMES_OF_DAY} from '@veduta/domain/weatherPhrase';

const FAIR_DAY = {warmth: 'mild', sky: 'clear', precipitation: 'none', wind: 'calm', time: 'day'};
const LANDMARK_IDS = ['a', 'b', 'c', 'd', 'e', 'f'];

const anyPhrase = fc.record({sky: fc.constantFrom(...SKY_STATES), precipitation: fc.constantFrom(...PRECIPITATION_KINDS), time: fc.constantFrom(...TIMES_OF_DAY)});
const anyRequests = fc.array(fc.record({style: fc.constantFrom(...STYLES), quality: fc.constantFrom(...QUALITIES), phrase: anyPhrase}), {minLength: 2, maxLength: 30});

/** Returns the images of `requests`, oldest first. */
function runRotation(requests) {
  const history = [];
  for (const {style = 'miniature', quality = 'standard', phrase = FAIR_DAY, view: chosenView} of requests) {
    const view = chosenView ?? chooseView(listViews({style, quality, hasWater: true}), phrase, history);
    history.unshift({view, quality, landmarkIds: chooseLandmarkIds(LANDMARK_IDS, view, history)});
  }
  return history.reverse();
}

const listRotatedViews = requests => runRotation(requests).map(({view}) => view);

it.each([
  [{style: 'pixel', quality: 'standard', hasWater: false}, ['town', 'street', 'closeUp']],
  [{style: 'miniature', quality: 'pro', hasWater: true}, VIEWS],
])('lists the views of %o', (options, expectedViews) => {
  expect(listViews(options)).toEqual(expectedViews);
});

describe('chooseView', () => {
  it.each([
    ['standard', 'town'],
    ['pro', 'aerial'],
  ])('starts %s with %s', (quality, expectedView) => {
    expect(listRotatedViews([{quality}])).toEqual([expectedView]);
  });

  it.each([
    [{precipitation: 'rain'}, 'street'],
    [{time: 'golden'}, 'skyline'],
    [{}, 'closeUp'],
  ])('favors the view that suits %o', (weather, expectedView) => {
    expect(listRotatedViews([{}, {phrase: {...FAIR_DAY, ...weather}}])[1]).toBe(expectedView);
  });

  it('never repeats the previous view', () => {
    fc.assert(fc.property(anyRequests, requests => listRotatedViews(requests).every((view, index, views) => view !== views[index - 1])));
  });

  it('shows all five Standard views within six images of constant weather', () => {
    fc.assert(fc.property(anyPhrase, phrase => new Set(listRotatedViews(Array(6).fill({phrase}))).size === 5));
  });

  it('makes at least every second Pro image aerial', () => {
    const property = fc.property(anyRequests, requests => {
      const proImages = runRotation(requests).filter(({quality}) => quality === 'pro');
      return proImages.every(({view}, index) => view === 'aerial' || proImages[index - 1].view === 'aerial');
    });
    fc.assert(property);
  });
});

describe('chooseLandmarkIds', () => {
  it('starts with the first three', () => {
    expect(chooseLandmarkIds(LANDMARK_IDS, 'town', [])).toEqual(['a', 'b', 'c']);
  });

  it('returns none for a town without landmarks', () => {
    expect(chooseLandmarkIds([], 'street', [])).toEqual([]);
  });

  it('gives consecutive single-landmark views different landmarks', () => {
    const images = runRotation([{view: 'street'}, {view: 'closeUp'}, {view: 'globe'}]);
    expect(images.flatMap(image => image.landmarkIds)).toEqual(['a', 'b', 'c']);
  });

  it.each(VIEWS)('shows every landmark in turn in the %s view', view => {
    const images = runRotation(LANDMARK_IDS.map(() => ({view})));
    expect(new Set(images.flatMap(image => image.landmarkIds))).toEqual(new Set(LANDMARK_IDS));
  });

  it('fills each view with distinct landmarks', () => {
    fc.assert(fc.property(anyRequests, requests => runRotation(requests).every(({view, landmarkIds}) => new Set(landmarkIds).size === LANDMARK_COUNTS[view])));
  });
});
