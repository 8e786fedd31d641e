import {describe, expect, it} from 'vitest';

import {getListedCity} from '@veduta/atlas/listedCities';
import {NEIGHBORHOOD_CHARACTERS} from '@veduta/domain/brief';
import {composeLayout} from '@veduta/painter/compose/composeLayout';
import {sumBy} from '@veduta/painter/compose/geometry/ranking';
import {type BriefChanges, createBrief, createCityBrief} from '@veduta/painter/compose/testing/briefs';
import {listSlabsAt} from '@veduta/painter/compose/testing/groundFaults';
import {describeTown} from '@veduta/painter/compose/town/town';
import {AERIAL_PLANS} from '@veduta/painter/compose/views/aerial/composeAerial';
import {CLOSE_UP_PLANS} from '@veduta/painter/compose/views/closeUp/closeUpPlans';
import {SKYLINE_PLANS} from '@veduta/painter/compose/views/skyline/skylinePlans';
import {STREET_PLANS} from '@veduta/painter/compose/views/street/streetPlans';
import {sampleRange} from '@veduta/painter/models/kit';
import type {Layout} from '@veduta/painter/models/scene/layout';
import type {ModelReference} from '@veduta/painter/models/scene/modelReference';
import {createHeightSampler} from '@veduta/painter/models/world/terrain';

const CITY = {population: 500_000};

function composeSeeds(seedCount: number, changes: BriefChanges) {
  return sampleRange(seedCount, (_fraction, seed) => composeLayout(createBrief({...changes, seed})));
}

function listGroundMaterials({ground, world}: Layout) {
  return [...ground.slabs, ...world.strips].map(({surface}) => surface.material);
}

function countCopies({world}: Layout, isCounted: (model: ModelReference) => boolean) {
  return sumBy(world.batches, ({model, poses}) => (isCounted(model) ? poses.length : 0));
}

describe('the plans of the outdoor views', () => {
  it.each([
    ['street', STREET_PLANS, {}],
    ['closeUp', CLOSE_UP_PLANS, {}],
    ['aerial', AERIAL_PLANS, {}],
    ['aerial', AERIAL_PLANS, {coast: true}],
    ['skyline', SKYLINE_PLANS, {river: true}],
    ['skyline', SKYLINE_PLANS, {lake: true}],
  ])('number at least five for the %s of a flat town', (_view, plans, terrain) => {
    const town = describeTown(createBrief({terrain}));
    expect(plans.filter(plan => plan.isSuitable?.(town) ?? true).length).toBeGreaterThanOrEqual(5);
  });

  it.each(['street', 'closeUp', 'aerial'])('give a dry desert city neither water nor grass in its %s', view => {
    const materials = composeSeeds(5, {view, place: {...CITY, country: 'SA', lat: 25, climate: 'BWh'}}).flatMap(listGroundMaterials);
    expect(materials.filter(material => material === 'water' || material === 'grass')).toEqual([]);
  });

  it('include a coast wherever they suit an aerial of a lakeside city', () => {
    const town = describeTown(createCityBrief(getListedCity('chicago')));
    expect(AERIAL_PLANS.filter(plan => plan.isSuitable(town) && !plan.coast)).toEqual([]);
  });

  it('end a small town in fields', () => {
    const [{ground}] = composeSeeds(1, {view: 'aerial'});
    expect(listSlabsAt(ground.slabs, [0, -900]).map(({surface}) => surface.material)).toEqual(['grass']);
  });

  it('leave the horizon of a flat town flat', () => {
    expect(composeSeeds(1, {view: 'closeUp'})[0].world.ranges).toEqual([]);
  });

  it('raise peaks behind a mountain town', () => {
    expect(composeSeeds(1, {view: 'closeUp', terrain: {relief: 'mountains'}})[0].world.ranges.map(({form}) => form)).toContain('peaks');
  });
});

describe('a hilltop landmark', () => {
  it('has ground that rises around its hill in the aerial of a flat town', () => {
    const {objects, world} = composeLayout(createBrief({view: 'aerial', landmarkIds: ['torreon/cristoDeLasNoas']}));
    const [{x, y, z}] = objects;
    expect(createHeightSampler(world.terrain)(x, z)).toBeGreaterThan(y + 5);
  });
});

describe('a foreground', () => {
  const STORM = {time: 'night', sky: 'overcast', precipitation: 'thunderstorm', wind: 'gale'};
  const hasNearPeople = ({world}: Layout) => world.batches.some(({model, poses}) => model.id === 'personWithUmbrella' && poses.some(([, , z]) => z > -23));

  it('has people near the camera in every street, even in a storm', () => {
    const emptyLayouts = composeSeeds(6, {view: 'street', phrase: STORM}).filter(layout => !hasNearPeople(layout));
    expect(emptyLayouts.map(({world}) => world.plan)).toEqual([]);
  });

  it('has people near the camera in every close-up of a dry town but the one over its rooftops', () => {
    const emptyLayouts = composeSeeds(6, {view: 'closeUp', phrase: STORM}).filter(layout => !hasNearPeople(layout));
    expect(emptyLayouts.map(({world}) => world.plan).filter(plan => plan !== 'rooftops')).toEqual([]);
  });
});

describe('a street', () => {
  it('leads to a bridge along water', () => {
    const layouts = composeSeeds(4, {view: 'street', landmarkIds: ['prague/charlesBridge'], terrain: {river: true}});
    expect(new Set(layouts.map(({world}) => world.plan))).toEqual(new Set(['canal', 'promenade']));
  });

  const isNear = ([, , z]) => z > -50;
  const TRAITS = {
    oldTown: layout => layout.objects.some(({model}) => model.id === 'pennantGarland'),
    towers: ({world}) => world.batches.some(({model, poses}) => model.kit === 'highRise' && poses.some(isNear)),
    waterfront: layout => listGroundMaterials(layout).includes('water'),
    leafy: layout => countCopies(layout, model => model.id === 'hedge') > 0,
    nightlife: layout => layout.objects.some(({model}) => model.id === 'bladeSign'),
  };

  it.each(NEIGHBORHOOD_CHARACTERS)('has the trait of the character %s alone', character => {
    const layouts = composeSeeds(5, {view: 'street', place: CITY, neighborhood: {name: 'Quarter', character}});
    expect(NEIGHBORHOOD_CHARACTERS.filter(other => layouts.some(TRAITS[other]))).toEqual([character]);
  });

  it('has walkers in every plan', () => {
    const stillPlans = composeSeeds(6, {view: 'street'}).filter(({movers}) => !movers.some(({motion}) => motion.gait === 'walk'));
    expect(stillPlans.map(({world}) => world.plan)).toEqual([]);
  });
});
