import fc from 'fast-check';
import {beforeAll, describe, expect, it} from 'vitest';

import {composeLayout} from '@veduta/painter/compose/composeLayout';
import {createProjection} from '@veduta/painter/compose/geometry/projection';
import {anyTownBrief, createBrief} from '@veduta/painter/compose/testing/briefs';
import {measureLandmarkVisibility} from '@veduta/painter/compose/testing/landmarkVisibility';
import {getEdgeDistance} from '@veduta/painter/models/ground/dimensions';
import {getOuterHeight} from '@veduta/painter/models/ground/surroundings/outerTerrain';
import {SURROUNDINGS_EXTENT} from '@veduta/painter/models/ground/surroundings/surroundingsSchema';
import {layoutSchema} from '@veduta/painter/models/scene/layout';

describe('the landscape of any town', () => {
  let layouts;

  beforeAll(() => {
    layouts = fc.sample(anyTownBrief, 12).map((brief, index) => composeLayout({...brief, style: index % 2 === 0 ? 'illustration' : 'watercolor'}));
  });

  function measureUnevenness({ground, surroundings}, point) {
    return Math.abs(getOuterHeight(ground, surroundings, point));
  }

  it('stands its outskirts on level, dry ground', () => {
    const heights = layouts.flatMap(layout => layout.objects.filter(({x, z}) => getEdgeDistance(x, z) < -1).map(({x, z}) => measureUnevenness(layout, [x, z])));

    expect(heights.length).toBeGreaterThan(0);
    expect(Math.max(...heights)).toBeLessThan(0.3);
  });

  it('keeps its roads on level, dry ground', () => {
    const heights = layouts.flatMap(layout => layout.surroundings.roads.flat().map(point => measureUnevenness(layout, point)));

    expect(heights.length).toBeGreaterThan(0);
    expect(Math.max(...heights)).toBeLessThan(0.05);
  });

  it('ends its roads before the horizon', () => {
    const groundDepths = layouts.flatMap(({surroundings, camera}) => surroundings.roads.flat().map(([x, z]) => createProjection(camera).getGroundDepth(x, z)));

    expect(Math.min(...groundDepths)).toBeGreaterThan(SURROUNDINGS_EXTENT.horizon);
  });

  it('shows each centrepiece from its low camera, inside the safe region', () => {
    const landmarks = layouts.slice(0, 6).flatMap(layout => measureLandmarkVisibility(layout));

    expect(landmarks.filter(instance => instance.visibleFraction < 0.7 || !instance.isInSafeRegion)).toEqual([]);
  });

  it('survives JSON and its schema unchanged', () => {
    for (const layout of layouts) expect(layoutSchema.parse(JSON.parse(JSON.stringify(layout)))).toStrictEqual(layout);
  });
});

describe('the horizon', () => {
  it.each([
    ['a village on a plain', {place: {population: 900}, terrain: {relief: 'flat'}}, ['plain', 'forest', 'forest']],
    ['an alpine village', {place: {population: 900, elevation: 900}, terrain: {relief: 'mountains'}}, ['snowyPeaks', 'peaks', 'hills']],
    ['a tropical mountain village', {place: {population: 900, climate: 'Af', lat: 5}, terrain: {relief: 'mountains'}}, ['peaks', 'peaks', 'hills']],
    ['a desert village', {place: {population: 900, climate: 'BWh'}, terrain: {relief: 'flat'}}, ['dunes', 'dunes', 'plain']],
  ])('suits %s', (_name, changes, expected) => {
    expect(composeLayout(createBrief({...changes, style: 'illustration'})).surroundings.ridges).toEqual(expected);
  });
});
