import {beforeAll, describe, expect, it} from 'vitest';

import {LISTED_CITIES} from '@veduta/atlas/listedCities';
import {composeLayout} from '@veduta/painter/compose/composeLayout';
import {createCityBrief} from '@veduta/painter/compose/testing/briefs';
import {listOverlappingObjects, listUngroundedObjects} from '@veduta/painter/compose/testing/groundFaults';
import {measureLandmarkVisibility} from '@veduta/painter/compose/testing/landmarkVisibility';
import {hashSeed} from '@veduta/painter/models/kit';
import {getLandmark} from '@veduta/painter/models/landmarks/registry';
import {testLandmarkContract} from '@veduta/painter/models/testing/landmarkContract';

const SHARD_COUNT = 4;
const LANDMARKS_PER_SCENE = 3;
const MIN_VISIBLE_FRACTION = 0.6;

/** Keeps figures only, so that hundreds of layouts do not stay in memory. */
function inspectTown(city, landmarkIds) {
  const layout = composeLayout(createCityBrief(city, {landmarkIds, seed: hashSeed(city.id)}));
  const views = measureLandmarkVisibility(layout);
  return {views, ungroundedObjects: listUngroundedObjects(layout), overlappingObjects: listOverlappingObjects(layout)};
}

function testTown(city, landmarkIds) {
  let report;
  beforeAll(() => {
    report = inspectTown(city, landmarkIds);
  });

  it('holds each landmark', () => {
    expect(report.views.map(({id}) => id).sort()).toEqual(landmarkIds.toSorted());
  });

  it('shows most of each landmark', () => {
    expect(report.views.filter(view => view.visibleFraction < MIN_VISIBLE_FRACTION)).toEqual([]);
  });

  it('keeps each landmark in the safe region', () => {
    expect(report.views.filter(view => !view.isInSafeRegion)).toEqual([]);
  });

  it('stands every object on the ground', () => {
    expect(report.ungroundedObjects).toEqual([]);
  });

  it('has no overlapping objects', () => {
    expect(report.overlappingObjects).toEqual([]);
  });
}

/** Declares the tests of one of `SHARD_COUNT` parts of the listed cities. Each part is a file, so that they run in parallel. */
export function testCityShard(shardIndex) {
  const cities = LISTED_CITIES.filter((_city, index) => index % SHARD_COUNT === shardIndex);
  describe.each(cities.map(city => [`${city.regionId}/${city.id}`, city]))('%s', (_path, city) => {
    const ids = city.landmarks.map(landmark => landmark.id);
    describe.each(ids)('%s', id => testLandmarkContract(getLandmark(id)));
    for (let start = 0; start < ids.length; start += LANDMARKS_PER_SCENE) {
      describe(`the town with ${ids[start]}`, () => testTown(city, ids.slice(start, start + LANDMARKS_PER_SCENE)));
    }
  });
}
