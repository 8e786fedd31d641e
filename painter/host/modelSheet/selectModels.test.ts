import {expect, it} from 'vitest';

import {gazetteer} from '@veduta/atlas/testing/atlasFixture';
import {anonymizeModels, selectModels} from '@veduta/painter/host/modelSheet/selectModels';

function listNames(entries) {
  return entries.map(({name}) => name);
}

it.each([
  ['lisbon/belemTower', ['lisbon/belemTower']],
  ['lisbon', ['lisbon/belemTower']],
  ['PT', ['lisbon/belemTower']],
  ['iberia', ['lisbon/belemTower', 'madrid/cibelesPalace']],
  ['lis', []],
])('selects the models of %s', (name, expected) => {
  const selected = listNames(selectModels(name, gazetteer));
  expect(['lisbon/belemTower', 'madrid/cibelesPalace', 'rome/colosseum'].filter(id => selected.includes(id))).toEqual(expected);
});

it('reveals only the country in a naming test', () => {
  expect(anonymizeModels(selectModels('lisbon/belemTower', gazetteer), gazetteer)).toMatchObject([{label: '1 Portugal'}]);
});

it('shuffles the models of a naming test', () => {
  const entries = selectModels('iberia', gazetteer);
  const shuffledNames = listNames(anonymizeModels(entries, gazetteer));
  expect(shuffledNames).not.toEqual(listNames(entries));
  expect(shuffledNames.toSorted()).toEqual(listNames(entries).toSorted());
});
