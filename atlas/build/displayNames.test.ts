import {describe, expect, it} from 'vitest';

import {cleanDistrictName, cleanTownName, repairName} from '@veduta/atlas/build/displayNames';

describe('cleanTownName', () => {
  it.each([
    ['Ghāziābād', 'IN', 'Ghaziabad'],
    ['Bucheon-si', 'KR', 'Bucheon'],
    ['Dolores (La Borrega)', 'MX', 'Dolores'],
    ['Halle (Saale)', 'DE', 'Halle (Saale)'],
    ['Łódź', 'PL', 'Łódź'],
  ])('shows %s in %s as %s', (name, country, expected) => {
    expect(cleanTownName({name, country})).toBe(expected);
  });
});

describe('cleanDistrictName', () => {
  it.each([
    ['Paris 15 Vaugirard', 'Paris', 'Vaugirard'],
    ['Zürich (Kreis 11) / Oerlikon', 'Zürich', 'Oerlikon'],
  ])('removes the city prefix from %s', (name, cityName, expected) => {
    expect(cleanDistrictName({name}, {name: cityName})).toBe(expected);
  });

  it.each([
    ['Lyon 03', 'Lyon'],
    ['Ct 0008', 'Montréal'],
    ['Budapest XXI. kerület', 'Budapest'],
    ['City of Port Phillip', 'Melbourne'],
    ['Urayasu', 'Urayasu'],
  ])('rejects %s as a district of %s', (name, cityName) => {
    expect(cleanDistrictName({name}, {name: cityName})).toBeNull();
  });
});

it.each([
  ['Mar?S?', 'Mar S'],
  ['Lebur Bit ? I', 'Lebur Bit I'],
  ['Kalimpong, Крукети', 'Kalimpong'],
  ['shokhaibٍ', 'Shokhaib'],
  ['Sidi Senoussi سيدي سنوسي', 'Sidi Senoussi'],
  ['Петровец', 'Petrovets'],
  ['’s-Hertogenbosch', '’s-Hertogenbosch'],
])('repairs the name %s', (name, expected) => {
  expect(repairName(name)).toBe(expected);
});
