import {describe, expect, it} from 'vitest';

import {createCaption, formatCoordinates} from '@veduta/painter/compose/caption';

describe('formatCoordinates', () => {
  it.each([
    [48.85, 2.35, '48°51’N  ·  2°21’E'],
    [-22.9, -43.1, '22°54’S  ·  43°06’W'],
    [59.999, 0, '60°00’N  ·  0°00’E'],
  ])('formats %d, %d', (lat, lon, expected) => {
    expect(formatCoordinates({lat, lon})).toBe(expected);
  });
});

it.each([
  ['Frankfurt (Oder)', 'Frankfurt (Oder)'],
  ['San Antonio (San Antonio de las Alazanas)', 'San Antonio'],
  ['United Townships of Dysart, Dudley, Harcourt, Guilford, Harburn, Bruton, Havelock, Eyre and Clyde', 'United Townships of Dysart'],
  ['Saint-Remy-en-Bouzemont-Saint-Genest-et-Isson', 'Saint-Remy-en-Bouzemont-Saint…'],
])('letters %s as %s', (name, expected) => {
  expect(createCaption({name, country: 'FR', lat: 0, lon: 0}).name).toBe(expected);
});

it('capitalizes a Turkish i with its dot', () => {
  expect(createCaption({name: 'Edirne', country: 'TR', lat: 0, lon: 0}).capitalName).toBe('EDİRNE');
});
