import {describe, expect, it} from 'vitest';

import {getListedCity} from '@veduta/atlas/listedCities';
import {composeLayout} from '@veduta/painter/compose/composeLayout';
import {growFootprint, sampleFootprint, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {resamplePolyline} from '@veduta/painter/compose/geometry/polylines';
import {createProjection} from '@veduta/painter/compose/geometry/projection';
import {drawIsland} from '@veduta/painter/compose/plans/riverPlans';
import {placeSubjects} from '@veduta/painter/compose/sites/placeSubjects';
import {createSubjects} from '@veduta/painter/compose/sites/subjects';
import {createStreetNetwork} from '@veduta/painter/compose/streets/streetNetwork';
import {createTopography} from '@veduta/painter/compose/terrain/topography';
import {createCityBrief} from '@veduta/painter/compose/testing/briefs';
import {findSurface, getModelName} from '@veduta/painter/compose/testing/groundFaults';
import {describeTown} from '@veduta/painter/compose/town/town';
import {createCircle, measureModel, Random, sampleRange} from '@veduta/painter/models/kit';
import {getLandmark} from '@veduta/painter/models/landmarks/registry';
import {CAMERAS} from '@veduta/painter/models/scene/camera';
import {resolveModel} from '@veduta/painter/models/scene/resolveModel';

const SEEDS = [1, 2, 3];

function composeLandmark(landmarkId, seed) {
  const city = getListedCity(landmarkId.split('/')[0]);
  const landmarkIds = [...new Set([...city.landmarks.slice(0, 2).map(({id}) => id), landmarkId])];
  const {ground, objects} = composeLayout(createCityBrief(city, {landmarkIds, seed}));
  const object = objects.find(candidate => getModelName(candidate) === landmarkId);
  const {width, depth} = measureModel(resolveModel(object.model).model);
  return {ground, object, footprint: {...object, width: width * object.scale[0], depth: depth * object.scale[2]}};
}

function isWater(ground, point) {
  return findSurface(ground, point).material === 'water';
}

describe.each(SEEDS)('with seed %i', seed => {
  it.each(['newYork/statueOfLiberty', 'dubai/burjAlArab'])('water surrounds %s', landmarkId => {
    const {ground, footprint} = composeLandmark(landmarkId, seed);
    const rays = createCircle(footprint.width / 2 + 7, 12).map(([x, z]) => sampleRange(30, along => [footprint.x + x * along, footprint.z + z * along]));
    expect(rays.filter(ray => !ray.some(point => isWater(ground, point)))).toEqual([]);
  });

  it('a waterfront landmark stands at the water', () => {
    const {ground, footprint} = composeLandmark('london/londonEye', seed);
    expect(sampleFootprint(growFootprint(footprint, 7), 1.5).some(point => isWater(ground, point))).toBe(true);
  });

  it('a gorge bridge has a road at the height of its deck on both banks', () => {
    const {id} = getListedCity('bristol').landmarks.find(landmark => getLandmark(landmark.id).site === 'gorge');
    const {ground, object} = composeLandmark(id, seed);
    const reach = (object.model.spanLength * object.scale[0]) / 2 + 4;
    const expected = {material: 'road', y: expect.closeTo(getLandmark(id).deck.height * object.scale[1], 0)};
    expect([-reach, reach].map(distance => findSurface(ground, toPlanPoint(object, distance, 0)))).toEqual([expected, expected]);
  });

  it('a bridge leads to a river island', () => {
    const town = describeTown(createCityBrief(getListedCity('paris'), {seed}));
    const [projection, random] = [createProjection(CAMERAS.diorama), new Random(seed)];
    const subjects = createSubjects(town, seed, CAMERAS.diorama);
    const plan = drawIsland({town, subjects, random});
    const site = {plan, landform: null, ...placeSubjects(subjects, {plan, projection, streetPoints: [], getReliefHeight: () => 0, viewpoint: town.viewpoint}, random)};
    const islandCenter = plan.lots[1];

    const {bridges} = createStreetNetwork(site, createTopography(site, town), town, projection, random);

    const ends = bridges.flatMap(bridge => [-0.5, 0.5].map(along => toPlanPoint(bridge, along * bridge.width, 0)));
    expect(ends.some(end => resamplePolyline([islandCenter, end], 1).every(point => plan.water(...point) > 0))).toBe(true);
  });
});
