import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {getListedCity} from '@veduta/atlas/listedCities';
import {NEIGHBORHOOD_CHARACTERS} from '@veduta/domain/brief';
import {composeLayout} from '@veduta/painter/compose/composeLayout';
import {anyTownBrief, createBrief, createCityBrief} from '@veduta/painter/compose/testing/briefs';
import {measureLandmarkVisibility} from '@veduta/painter/compose/testing/landmarkVisibility';
import {sampleRange} from '@veduta/painter/models/kit';
import {layoutSchema} from '@veduta/painter/models/scene/layout';

const VIEWS = ['street', 'skyline', 'closeUp', 'aerial'];
const MAX_DEPTH = 800;

function composeView(brief, view) {
  const landmarkIds = ['street', 'closeUp'].includes(view) ? brief.landmarkIds.slice(0, 1) : brief.landmarkIds;
  const terrain = {...brief.place.terrain, river: brief.place.terrain.river || view === 'skyline'};
  return composeLayout({...brief, style: 'papercut', view, landmarkIds, place: {...brief.place, terrain}});
}

function listModels({objects, movers}) {
  return [...objects, ...movers].map(({model}) => model);
}

function hasWater(layout) {
  return listModels(layout).some(model => model.material === 'water');
}

describe.each(VIEWS)('the %s view in rows', view => {
  const layouts = fc.sample(anyTownBrief, {numRuns: 5, seed: 14}).map(brief => composeView(brief, view));

  it('can be stored', () => {
    expect(layouts.map(layout => layoutSchema.parse(layout))).toEqual(layouts);
  });

  it('fits in the depth that the camera sees', () => {
    expect(Math.max(...layouts.map(layout => layout.rows.frontDepth))).toBeLessThan(MAX_DEPTH);
  });

  // A tower, a bridge, an island and a mountain.
  it.each(['paris', 'duluth', 'bled', 'zermatt'])('shows every landmark of %s', id => {
    const brief = createCityBrief(getListedCity(id));
    const shown = measureLandmarkVisibility(composeView(brief, view)).filter(({area, visibleFraction}) => area > 150 && visibleFraction > 0.55);

    expect(shown).toHaveLength(['street', 'closeUp'].includes(view) ? 1 : brief.landmarkIds.length);
  });
});

describe('the street view in rows', () => {
  const composeStreet = (character, changes = {}) => composeView(createBrief({terrain: {river: true}, neighborhood: {name: 'Centre', character}, ...changes}), 'street');
  const models = NEIGHBORHOOD_CHARACTERS.map(character => listModels(composeStreet(character)));

  it.each([
    ['oldTown', 'inn signs', model => model.id === 'innSign'],
    ['towers', 'shops in high-rises', model => model.kit === 'highRise' && model.hasShop],
    ['waterfront', 'water', model => model.material === 'water'],
    ['leafy', 'large trees', model => model.radius > 14],
    ['nightlife', 'neon signs', model => model.id === 'bladeSign'],
  ])('gives only the character %s its %s', (character, _description, isMarker) => {
    expect(NEIGHBORHOOD_CHARACTERS.filter((_character, index) => models[index].some(isMarker))).toEqual([character]);
  });

  it('leads to a bridge along water', () => {
    const layouts = sampleRange(4, (_fraction, seed) => composeView(createCityBrief(getListedCity('duluth'), {seed}), 'street'));

    expect(new Set(layouts.flatMap(listModels).flatMap(model => (model.type === 'strip' ? [model.material] : [])))).toEqual(new Set(['water']));
  });

  it('has Christmas lights in December', () => {
    expect(listModels(composeStreet('oldTown', {localTime: '2027-12-18T18:00:00+01:00'})).map(model => model.id)).toContain('starLights');
  });
});

describe('a dry town in rows', () => {
  it.each(['street', 'closeUp', 'aerial'])('has no water in its %s view', view => {
    expect(sampleRange(6, (_fraction, seed) => composeView(createBrief({seed}), view)).filter(hasWater)).toEqual([]);
  });
});

describe('the skyline view in rows', () => {
  it('mirrors a bridge about its own waterline', () => {
    const [shore, bridge] = composeView(createCityBrief(getListedCity('duluth')), 'skyline').rows.mirrors;

    expect(bridge.level).toBeLessThan(shore.level - 10);
  });
});

describe('the closeUp view in rows', () => {
  it('shows the landmark more than twice as large as the town view', () => {
    const [townArea, closeUpArea] = ['town', 'closeUp'].map(view => measureLandmarkVisibility(composeView(createBrief({place: {population: 900}}), view))[0].area);

    expect(closeUpArea).toBeGreaterThan(2 * townArea);
  });
});

describe('the aerial view in rows', () => {
  it('keeps the sea of a coastal town in every plan', () => {
    expect(sampleRange(4, (_fraction, seed) => hasWater(composeView(createBrief({seed, terrain: {coast: true}}), 'aerial')))).not.toContain(false);
  });
});
