import {describe, expect, it} from 'vitest';

import {composeLayout} from '@veduta/painter/compose/composeLayout';
import {type BriefChanges, createBrief} from '@veduta/painter/compose/testing/briefs';
import {findSurface, getModelName} from '@veduta/painter/compose/testing/groundFaults';
import {createLandGrid} from '@veduta/painter/models/ground/landGrid';
import {createRoundedRectangle} from '@veduta/painter/models/kit';
import type {Layout} from '@veduta/painter/models/scene/layout';

const CITY = {population: 400_000};
const COASTAL_VILLAGE = {place: {population: 900}, terrain: {coast: true}};
const RIVER_VILLAGE = {place: {population: 900}, terrain: {river: true}};
const KANSAS_VILLAGE = {place: {population: 900, country: 'US', regionCode: 'KS'}};

const layoutsByBrief = new Map<string, Layout>();

/** Tests share equal layouts, because composing costs more than checking. */
function composeTown(changes: BriefChanges) {
  const brief = createBrief(changes);
  const layout = layoutsByBrief.get(JSON.stringify(brief)) ?? composeLayout(brief);
  layoutsByBrief.set(JSON.stringify(brief), layout);
  return layout;
}

function composeSeeds(changes: BriefChanges, seedCount: number) {
  return Array.from({length: seedCount}, (_value, seed) => composeTown({...changes, seed}));
}

function countModels({objects, movers}: Layout, pattern: RegExp) {
  return [...objects, ...movers].filter(item => pattern.test(getModelName(item))).length;
}

function countTowers({objects}: Layout) {
  return objects.filter(({model}) => model.type === 'house' && model.kit === 'highRise').length;
}

function hasWaterAtEdge({ground}: Layout) {
  return createRoundedRectangle(98, 98, 15).some(point => findSurface(ground, point).material === 'water');
}

describe('place facts', () => {
  it('give a coastal village the sea', () => {
    expect(composeSeeds(COASTAL_VILLAGE, 12).every(hasWaterAtEdge)).toBe(true);
  });

  it('give an inland village no sea', () => {
    expect(composeSeeds(KANSAS_VILLAGE, 12).some(hasWaterAtEdge)).toBe(false);
  });

  it('give a flat town neither hills nor terraces', () => {
    const grounds = composeSeeds({place: {country: 'NL'}}, 7).map(layout => layout.ground);

    expect(grounds.filter(({relief, slabs}) => relief !== null || slabs.some(slab => slab.top > 1))).toEqual([]);
  });

  it('give an inland mountain town its mountains', () => {
    const {relief} = composeTown({place: {country: 'CH'}, terrain: {relief: 'mountains'}}).ground;

    expect(Math.max(...(relief?.heights ?? []))).toBeGreaterThan(25);
  });

  it('give a desert city no lawns', () => {
    const {slabs} = composeTown({place: {...CITY, country: 'US', climate: 'BWh', lat: 36}}).ground;
    expect(slabs.map(({surface}) => surface.material)).not.toContain('grass');
  });

  it('give a city at least 30 houses', () => {
    expect(countModels(composeTown({place: CITY}), /^house$/)).toBeGreaterThanOrEqual(30);
  });

  it('give a city with one landmark no invented monument', () => {
    const layouts = composeSeeds({place: CITY, landmarkIds: ['paris/eiffelTower']}, 4);
    expect(layouts.flatMap(({objects}) => objects).filter(({model}) => model.type === 'centrepiece' || model.id === 'monument')).toEqual([]);
  });

  it('give towers only to a metropolis', () => {
    expect([900, 3_000_000].map(population => countTowers(composeTown({place: {population}})) > 0)).toEqual([false, true]);
  });
});

describe('the weather', () => {
  it.each([
    ['personWithUmbrella', {precipitation: 'rain'}],
    ['snowman', {precipitation: 'snow', warmth: 'freezing'}],
    ['personInCoat', {warmth: 'cold'}],
    ['parasol', {warmth: 'hot'}],
    ['flagpole', {wind: 'gale'}],
  ] as const)('places a %s in %o', (id, phrase) => {
    expect(countModels(composeTown({phrase}), new RegExp(id))).toBeGreaterThan(0);
  });

  it('freezes a lake in winter, with skaters and no boats', () => {
    const layout = composeTown({terrain: {lake: true}, phrase: {warmth: 'freezing'}, localTime: '2027-01-14T12:00:00+01:00'});

    expect([countModels(layout, /skater/) > 0, countModels(layout, /boat/i) > 0]).toEqual([true, false]);
  });

  it.each([{time: 'night'}, {precipitation: 'thunderstorm'}] as const)('places fewer people in %o', phrase => {
    expect(countModels(composeTown({phrase}), /person/)).toBeLessThan(countModels(composeTown({}), /person/) * 0.7);
  });
});

describe('a neighborhood', () => {
  it('of towers has towers where the rest of its city has none', () => {
    const layouts = [null, {name: 'A', character: 'towers'} as const].map(neighborhood => composeTown({place: CITY, neighborhood}));

    expect(layouts.map(layout => countTowers(layout) > 0)).toEqual([false, true]);
  });

  it('that is leafy has more trees than an old town', () => {
    const [leafy, oldTown] = (['leafy', 'oldTown'] as const).map(character => countModels(composeTown({place: CITY, neighborhood: {name: 'A', character}}), /^tree$/));

    expect(leafy).toBeGreaterThan(oldTown * 1.2);
  });

  it('for nightlife has neon signs', () => {
    expect(countModels(composeTown({place: CITY, neighborhood: {name: 'A', character: 'nightlife'}}), /neonSign/)).toBeGreaterThan(0);
  });

  it('without a character shapes the ground by its name', () => {
    const [north, south] = ['North', 'South'].map(name => composeTown({place: CITY, neighborhood: {name, character: null}}).ground.slabs);

    expect(north).not.toEqual(south);
  });
});

describe('variety', () => {
  it.each([KANSAS_VILLAGE, RIVER_VILLAGE, COASTAL_VILLAGE])('moves most of the roads and water between any two of 12 seeds, in the village %o', village => {
    const maps = composeSeeds(village, 12).map(({ground}) => createLandGrid((x, z) => ['road', 'water'].indexOf(findSurface(ground, [x, z]).material)));

    const overlaps = maps.flatMap((map, index) =>
      maps.slice(0, index).map(other => map.filter((kind, cell) => kind >= 0 && kind === other[cell]).length / map.filter((kind, cell) => kind >= 0 || other[cell] >= 0).length),
    );

    expect(Math.max(...overlaps)).toBeLessThan(0.65);
  });

  it('gives a city far more houses in Pro', () => {
    expect(countModels(composeTown({place: CITY, quality: 'pro'}), /^house$/)).toBeGreaterThan(countModels(composeTown({place: CITY}), /^house$/) * 1.5);
  });

  it('is richer in Pro', () => {
    expect(countModels(composeTown({quality: 'pro'}), /./)).toBeGreaterThan(countModels(composeTown({}), /./) * 1.2);
  });

  it('gives a village at least 12 movers on a calm day', () => {
    expect(composeTown({place: {population: 900}}).movers.length).toBeGreaterThanOrEqual(12);
  });
});
