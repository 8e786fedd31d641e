import {describe, expect, it} from 'vitest';

import {HOUSE_KIT_IDS} from '@veduta/atlas/listedCity';
import {loadAtlas} from '@veduta/atlas/loadAtlas';
import {type BriefChanges, createBrief} from '@veduta/painter/compose/testing/briefs';
import {findCountryKit} from '@veduta/painter/compose/town/houseKits';
import {chooseCentrepieces} from '@veduta/painter/compose/town/landmarkInstances';
import {describeTown} from '@veduta/painter/compose/town/town';
import {measureModel, sampleRange} from '@veduta/painter/models/kit';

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
  ])('in %s include places of worship only of the faith %s', (country, faith) => {
    expect(new Set(listCentrepieces(country).map(({landmark}) => landmark.faith))).toEqual(new Set([undefined, faith]));
  });

  it.each(HOUSE_KIT_IDS.filter(kit => kit !== 'highRise'))('of the %s kit are led by a civic building at any population', kit => {
    const leads = [0, 10_000, 100_000, 5_000_000].map(population => chooseCentrepieces(createBrief({place: {population, country: 'IS'}}).place, kit)[0]);
    expect(leads.filter(({landmark}) => landmark.faith !== undefined)).toEqual([]);
  });

  it.each(['US', 'JP', 'CN', 'KR'])('of a metropolis in %s include no supertall', country => {
    const instances = sampleRange(6, (_fraction, id) => createTown({place: {country, id: String(id), population: 6_000_000}}).landmarks).flat();
    expect(Math.max(...instances.map(({landmark, seed}) => measureModel(landmark, seed).height))).toBeLessThan(42);
  });

  it('of a village are never led by its water tower or cinema', () => {
    const leadIds = sampleRange(30, (_fraction, id) => createTown({place: {country: 'US', id: String(id), population: 5_000}}).landmarks[0].reference.id);
    expect(leadIds.filter(id => ['waterTower', 'cinema'].includes(id))).toEqual([]);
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

describe('towers', () => {
  it('differ by region', () => {
    const styles = ['US', 'KR', 'CN', 'BR', 'RU', 'SA'].map(country => createTown({place: {country}}).environment.towerStyle);
    expect(new Set(styles).size).toBe(6);
  });

  it('grow with the population', () => {
    expect([200_000, 1_000_000, 8_000_000].map(population => createTown({place: {country: 'US', population}}).maxTowerStoreys)).toEqual([8, 13, 18]);
  });
});

describe('mountains', () => {
  const PLACES = {Busan: {lat: 35.1, elevation: 15}, Sapporo: {lat: 43.1, elevation: 30}, Heidelberg: {lat: 49.4, elevation: 114}, Innsbruck: {lat: 47.3, elevation: 574}};

  it.each([
    ['Busan', '01', false],
    ['Busan', '05', false],
    ['Sapporo', '01', true],
    ['Sapporo', '07', false],
    ['Heidelberg', '07', false],
    ['Innsbruck', '07', true],
  ])('at %s in month %s have snow: %s', (name, month, expected) => {
    expect(createTown({place: PLACES[name], localTime: `2027-${month}-15T12:00:00+00:00`}).mountainSnowLine !== null).toBe(expected);
  });
});

describe('snow', () => {
  it('keeps its thickness after it has stopped falling', () => {
    expect(createTown({phrase: {warmth: 'freezing', hasLyingSnow: true}}).environment.snowDepth).toBeGreaterThan(0.3);
  });

  it('is absent in a dry frost', () => {
    expect(createTown({phrase: {warmth: 'freezing'}}).environment.snowDepth).toBe(0);
  });
});

describe('neon signs', () => {
  it.each([
    ['JP', 'kana'],
    ['KR', 'hangul'],
    ['FR', undefined],
  ])('in %s resemble the script %s', (country, expected) => {
    expect(createTown({place: {country}}).environment.signScript).toBe(expected);
  });
});
