import {describe, expect, it} from 'vitest';

import {loadAtlas} from '@veduta/atlas/loadAtlas';
import {type BriefChanges, createBrief} from '@veduta/painter/compose/testing/briefs';
import {findCountryKit} from '@veduta/painter/compose/town/houseKits';
import {describeTown} from '@veduta/painter/compose/town/town';

function createTown(changes: BriefChanges) {
  return describeTown(createBrief(changes));
}

describe('house kits', () => {
  it('cover every country in the gazetteer', async () => {
    const atlas = await loadAtlas();

    const countries = new Set(atlas.listPlaceIds(0).map(id => atlas.getPlace(id, 'en')?.country ?? ''));

    expect([...countries].filter(country => !findCountryKit(country))).toEqual([]);
  });

  it.each([
    ['northAmerican', {country: 'US', regionCode: 'KS'}],
    ['caribbean', {country: 'US', regionCode: 'FL', lat: 25}],
    ['haussmann', {country: 'FR'}],
    ['mediterranean', {country: 'FR', lat: 43.5, lon: 5.4}],
  ])('are %s in %o', (kit, place) => {
    expect(createTown({place}).houseKits).toEqual([kit]);
  });
});

describe('centrepieces', () => {
  function listCentrepieces(country: string) {
    return Array.from({length: 30}, (_value, id) => createTown({place: {country, id: String(id)}}).landmarks).flat();
  }

  it.each([
    ['PK', 'muslim'],
    ['IN', 'hindu'],
    ['PH', 'christian'],
    ['TH', 'buddhist'],
    ['GR', 'orthodox'],
    ['IL', undefined],
  ])('in %s are civic or %s', (country, faith) => {
    expect(new Set(listCentrepieces(country).map(({landmark}) => landmark.faith))).toEqual(new Set([undefined, faith]));
  });

  it('differ between neighbouring towns', () => {
    expect(new Set(listCentrepieces('FR').map(({reference}) => reference.id)).size).toBeGreaterThan(2);
  });

  it('stay the same, like the palette, whatever the seed and the weather', () => {
    const {landmarks, palette} = createTown({seed: 1});

    expect(createTown({seed: 2, phrase: {precipitation: 'rain'}})).toMatchObject({landmarks, palette});
  });
});

describe('vegetation', () => {
  it.each([
    [48, '01', 'bare'],
    [48, '04', 'spring'],
    [48, '10', 'autumn'],
    [-43, '01', 'summer'],
    [-43, '04', 'autumn'],
    [-43, '07', 'bare'],
    [5, '01', 'summer'],
  ])('at latitude %i in month %s is in its %s state', (lat, month, foliage) => {
    expect(createTown({place: {lat}, localTime: `2027-${month}-15T12:00:00+00:00`}).vegetation.foliage).toBe(foliage);
  });

  it.each([
    ['Af', 3, 'coconutPalm'],
    ['BWh', 30, 'datePalm'],
    ['Csa', 42, 'cypress'],
    ['Dfc', 66, 'conifer'],
  ])('in climate %s at latitude %i includes the %s', (climate, lat, species) => {
    expect(createTown({place: {climate, lat}}).vegetation.trees).toContain(species);
  });

  it('has no olive trees in a dry-summer climate as far north as Seattle', () => {
    expect(createTown({place: {climate: 'Csb', lat: 47.6}}).vegetation.trees).not.toContain('olive');
  });
});
