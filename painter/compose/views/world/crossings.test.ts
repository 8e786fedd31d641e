import {describe, expect, it} from 'vitest';

import {findCrossing} from '@veduta/painter/compose/views/world/crossings';

const getRiverDistance = (x: number) => Math.abs(x - 5) - 15;

describe('findCrossing', () => {
  it('spans a river from bank to bank', () => {
    const {point, length} = findCrossing(getRiverDistance, [0, 0], 0);
    expect([point[0] - length / 2, point[0] + length / 2]).toEqual([expect.closeTo(-10, 0), expect.closeTo(20, 0)]);
  });

  it('finds none along the river', () => {
    expect(findCrossing(getRiverDistance, [0, 0], 90)).toBeUndefined();
  });

  it('finds none from a point on land', () => {
    expect(findCrossing(getRiverDistance, [40, 0], 0)).toBeUndefined();
  });
});
