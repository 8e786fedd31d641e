import {describe, expect, it} from 'vitest';

import {composeLayout} from '@veduta/painter/compose/composeLayout';
import {findFestival} from '@veduta/painter/compose/decorations/festivals';
import {createBrief} from '@veduta/painter/compose/testing/briefs';
import {getModelName} from '@veduta/painter/compose/testing/groundFaults';
import {describeTown} from '@veduta/painter/compose/town/town';
import {sampleRange} from '@veduta/painter/models/kit';

function createDatedBrief(country, date, changes = {}) {
  return createBrief({...changes, place: {country, ...changes.place}, localTime: `${date}T21:00:00+09:00`});
}

function listModelNames(decorations) {
  return [...new Set(decorations.map(getModelName))];
}

function describeSeeds(changes) {
  return sampleRange(52, (_fraction, seed) => describeTown(createBrief({...changes, seed})));
}

describe('findFestival', () => {
  it.each([
    ['DE', '2027-12-10', 'christmas'],
    ['DE', '2028-01-03', 'christmas'],
    ['DE', '2028-01-20', undefined],
    ['SA', '2027-12-10', undefined],
    ['JP', '2027-12-10', 'winterLights'],
    ['JP', '2027-04-02', 'blossom'],
    ['US', '2027-10-20', 'harvest'],
    ['CN', '2027-02-06', 'lunarNewYear'],
    ['CN', '2028-01-26', 'lunarNewYear'],
    ['CN', '2027-09-15', 'midAutumn'],
    ['EG', '2027-02-20', 'ramadan'],
    ['IN', '2027-10-29', 'diwali'],
    ['IN', '2028-10-17', 'diwali'],
    ['MX', '2027-11-01', 'dayOfTheDead'],
  ])('in %s on %s is %s', (country, date, expected) => {
    expect(findFestival(createDatedBrief(country, date))).toBe(expected);
  });

  it('has blossom in October in the southern hemisphere', () => {
    expect(findFestival(createDatedBrief('NZ', '2027-10-10', {place: {lat: -43}}))).toBe('blossom');
  });
});

describe('decorations', () => {
  it('include a market in a northern December', () => {
    expect(listModelNames(describeTown(createDatedBrief('DE', '2027-12-10')).decorations.ground)).toEqual(['christmasTree', 'winterStall']);
  });

  it('include no winter market in a southern December', () => {
    expect(listModelNames(describeTown(createDatedBrief('AU', '2027-12-10', {place: {lat: -34}})).decorations.ground)).toEqual(['christmasTree']);
  });

  it.each([
    [{time: 'night'}, ['firework']],
    [{time: 'night', precipitation: 'rain'}, []],
    [{time: 'day', sky: 'overcast'}, []],
  ])("on New Year's Eve in %o fill the sky with %o", (phrase, expected) => {
    expect(listModelNames(describeTown(createDatedBrief('FR', '2027-12-31', {phrase})).decorations.sky)).toEqual(expected);
  });

  it('stand in the town view', () => {
    expect(listModelNames(composeLayout(createDatedBrief('DE', '2027-12-10')).objects)).toEqual(expect.arrayContaining(['christmasTree', 'winterStall', 'starLights']));
  });
});

describe('balloons', () => {
  it('are in one fair-weather picture in thirteen', () => {
    expect(describeSeeds({landmarkIds: ['paris/eiffelTower']}).filter(({decorations}) => decorations.sky.length > 0)).toHaveLength(4);
  });
});

describe.each([
  ['a sacred landmark', {landmarkIds: ['rome/stPetersBasilica']}],
  ['Mecca', {place: {id: '104515', country: 'SA', population: 1_500_000}}],
])('a picture of %s', (_name, changes) => {
  it('has no balloons', () => {
    expect(describeSeeds(changes).flatMap(({decorations}) => decorations.sky)).toEqual([]);
  });

  it('has no fairground', () => {
    expect(describeSeeds(changes).map(({activity}) => activity.event)).not.toContain('fair');
  });
});
