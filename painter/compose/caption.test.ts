import {describe, expect, it} from 'vitest';

import {formatCoordinates} from '@veduta/painter/compose/caption';

describe('formatCoordinates', () => {
  it.each([
    [48.85, 2.35, '48°51’N  ·  2°21’E'],
    [-22.9, -43.1, '22°54’S  ·  43°06’W'],
    [59.999, 0, '60°00’N  ·  0°00’E'],
  ])('formats %d, %d', (lat, lon, expected) => {
    expect(formatCoordinates({lat, lon})).toBe(expected);
  });
});
