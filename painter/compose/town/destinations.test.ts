import {describe, expect, it} from 'vitest';

import {type DestinationKind, destinationKindSchema} from '@veduta/domain/place';
import {VIEWS} from '@veduta/domain/sceneOptions';
import {composeLayout} from '@veduta/painter/compose/composeLayout';
import {type BriefChanges, createBrief} from '@veduta/painter/compose/testing/briefs';
import {findSurface, listOverlappingObjects} from '@veduta/painter/compose/testing/groundFaults';
import {applyPlaceKind} from '@veduta/painter/compose/town/destinations';
import {describeTown} from '@veduta/painter/compose/town/town';
import {createRectangle} from '@veduta/painter/models/kit';
import type {Layout} from '@veduta/painter/models/scene/layout';

const VIEW_CASES = [
  ...VIEWS.map(view => ({style: 'miniature', view}) as const),
  ...VIEWS.filter(view => view !== 'globe').map(view => ({style: 'papercut', view}) as const),
  {style: 'illustration', view: 'town'} as const,
];

function composeDestination(kind: DestinationKind, {place, ...changes}: BriefChanges = {}): Layout {
  return composeLayout(createBrief({...changes, place: {country: 'US', population: 2_000_000, ...place, kind}}));
}

function listModelNames({objects, movers, world}: Layout): string[] {
  return [...objects, ...movers, ...(world?.batches ?? [])].map(({model}) => ('id' in model ? model.id : model.type));
}

describe.each(VIEW_CASES)('the $view view in $style', changes => {
  it.each(['park', 'airport'] as const)('has no settlement in a place of the kind %s', kind => {
    const names = listModelNames(composeDestination(kind, {...changes, terrain: {lake: true}}));
    expect(names.filter(name => ['house', 'cityBlock', 'streetLamp', 'marketStall', 'field', 'barn'].includes(name))).toEqual([]);
  });

  it('has no cars in a park', () => {
    expect(listModelNames(composeDestination('park', {...changes, terrain: {river: true}}))).not.toContain('car');
  });

  it.each([
    ['park', 'lodge'],
    ['airport', 'terminal'],
    ['resort', 'resortHotel'],
    ['island', 'lightStation'],
  ] as const)('builds a place of the kind %s around the %s', (kind, expected) => {
    expect(listModelNames(composeDestination(kind, {...changes, terrain: {coast: true}}))).toContain(expected);
  });
});

describe('a town picture of a destination', () => {
  it.each([0, 1, 2, 3])('has sea on every side of an island at seed %i', seed => {
    const {ground} = composeDestination('island', {seed, terrain: {relief: 'hills'}});
    const materials = createRectangle(86, 86).map(corner => findSurface(ground, corner).material);
    expect(materials).toEqual(['water', 'water', 'water', 'water']);
  });

  it.each(destinationKindSchema.options)('keeps objects apart in a place of the kind %s', kind => {
    expect([0, 1, 2].flatMap(seed => listOverlappingObjects(composeDestination(kind, {seed})))).toEqual([]);
  });

  it('gives an airport a runway', () => {
    expect(listModelNames(composeDestination('airport', {terrain: {relief: 'mountains', river: true}}))).toContain('runway');
  });

  it('gives a mountain resort a ski lift', () => {
    expect(listModelNames(composeDestination('resort', {terrain: {relief: 'mountains'}}))).toContain('skiLodge');
  });

  it('shows elephants in an East African park', () => {
    expect(listModelNames(composeDestination('park', {place: {country: 'TZ', lat: -2, climate: 'Aw'}}))).toContain('elephant');
  });

  it('shows a populous region as a village', () => {
    const brief = applyPlaceKind(createBrief({place: {kind: 'region', population: 3_700_000}}));
    expect(describeTown(brief).size).toBe('village');
  });
});
