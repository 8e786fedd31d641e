import {describe, expect, it} from 'vitest';

import {getListedCity} from '@veduta/atlas/listedCities';
import {MAX_LANDMARKS_PER_SCENE} from '@veduta/domain/sceneRotation';
import {LANDMARK_PITCHES} from '@veduta/painter/compose/rows/frontalLandmark';
import {chooseRowPlan} from '@veduta/painter/compose/rows/rowPlans';
import {getLandmarkExtent, getOverlapFraction} from '@veduta/painter/compose/rows/stagedLandmark';
import {stageLandmarks} from '@veduta/painter/compose/rows/stageLandmarks';
import {createCityBrief} from '@veduta/painter/compose/testing/briefs';
import {describeTown} from '@veduta/painter/compose/town/town';
import {Random} from '@veduta/painter/models/kit';
import {listLandmarkIds} from '@veduta/painter/models/landmarks/registry';
import {SAFE_VIEW} from '@veduta/painter/models/scene/camera';

const SAMPLE_CITIES = ['newYork', 'paris', 'tokyo', 'sanFrancisco', 'rioDeJaneiro', 'dubai'].map(getListedCity);

function stageCity(city, seed) {
  const town = describeTown(createCityBrief(city, {style: 'papercut', seed}));
  const random = new Random(seed);
  return stageLandmarks(town, chooseRowPlan(town, seed, random), seed, random);
}

function getBounds(instance) {
  const [left, right] = getLandmarkExtent(instance);
  return {id: instance.reference.id, left, right, bottom: instance.y, top: instance.y + instance.silhouette.top * instance.scaleY};
}

function listOverlaps(landmarks) {
  return landmarks.flatMap((first, index) =>
    landmarks.slice(index + 1).map(second => ({ids: [first.reference.id, second.reference.id], fraction: getOverlapFraction(first, second)})),
  );
}

describe('the landmarks of a listed city', () => {
  const stagings = SAMPLE_CITIES.map(stageCity);
  const bounds = stagings.flat().map(getBounds);

  it('are staged up to the limit of a scene', () => {
    expect(stagings.map(landmarks => landmarks.length)).toEqual(SAMPLE_CITIES.map(city => Math.min(city.landmarks.length, MAX_LANDMARKS_PER_SCENE)));
  });

  it('are inside the safe region', () => {
    expect(bounds.filter(({left, right, bottom, top}) => left < SAFE_VIEW.left || right > SAFE_VIEW.right || bottom < SAFE_VIEW.bottom || top > SAFE_VIEW.top)).toEqual([]);
  });

  it('are larger than a house', () => {
    expect(bounds.filter(({left, right, bottom, top}) => Math.max(right - left, top - bottom) < 24)).toEqual([]);
  });

  it('barely overlap, except in front of a backdrop', () => {
    const overlaps = stagings.flatMap(landmarks => listOverlaps(landmarks.filter(instance => instance.landmark.site !== 'backdrop')));

    expect(overlaps.filter(({fraction}) => fraction > 0.15)).toEqual([]);
  });
});

describe('LANDMARK_PITCHES', () => {
  it('names only landmarks that exist', () => {
    expect(listLandmarkIds()).toEqual(expect.arrayContaining(Object.keys(LANDMARK_PITCHES)));
  });
});
