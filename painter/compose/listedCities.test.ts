import {describe, expect, it} from 'vitest';

import {getListedCity} from '@veduta/atlas/listedCities';
import {composeLayout} from '@veduta/painter/compose/composeLayout';
import {toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {createCityBrief} from '@veduta/painter/compose/testing/briefs';
import {findSurface, getModelName} from '@veduta/painter/compose/testing/groundFaults';
import {measureLandmarkVisibility} from '@veduta/painter/compose/testing/landmarkVisibility';
import {hashSeed} from '@veduta/painter/models/kit';
import type {Layout} from '@veduta/painter/models/scene/layout';

const SEEDS = [0, 1, 2, 3];
const CITIES_WITH_TYPICAL_TRAFFIC = 'amsterdam bangkok dubai havana hongKong lisbon london melbourne nairobi newOrleans newYork sanFrancisco venice vienna'.split(' ');

function composeCity(id: string, seed: number) {
  return composeLayout(createCityBrief(getListedCity(id), {seed}));
}

function findObject(layout: Layout, id: string) {
  return layout.objects.filter(object => getModelName(object) === id)[0];
}

describe('the layout of a listed city', () => {
  it.each(CITIES_WITH_TYPICAL_TRAFFIC)('shows the typical traffic of %s', id => {
    const {streetLife} = getListedCity(id);

    const views = measureLandmarkVisibility(composeCity(id, hashSeed(id)), {propIds: streetLife});

    const visibleIds = views.filter(view => view.visibleFraction >= 0.6).map(view => view.id);
    expect(streetLife.filter(propId => !visibleIds.includes(propId))).toEqual([]);
  });

  it.each(SEEDS)('spans water with the Golden Gate Bridge and joins it to roads, with seed %i', seed => {
    const layout = composeCity('sanFrancisco', seed);
    const bridge = findObject(layout, 'sanFrancisco/goldenGateBridge');

    const materials = [-34, -20, 0, 20, 34].map(distance => findSurface(layout.ground, toPlanPoint(bridge, distance, 0)).material);

    expect(materials).toEqual(['road', 'water', 'water', 'water', 'road']);
  });

  it.each(SEEDS)('raises Table Mountain behind the other landmarks, with seed %i', seed => {
    const landmarks = composeCity('capeTown', seed).objects.filter(({model}) => model.type === 'landmark');

    const [furthest] = landmarks.sort((first, second) => first.x + first.z - second.x - second.z);

    expect(getModelName(furthest)).toBe('capeTown/tableMountain');
  });
});
