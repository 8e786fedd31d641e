import {describe, expect, it} from 'vitest';

import {getViewHeight} from '@veduta/painter/models/scene/camera';
import {listSideLeaves, listWindPaths} from '@veduta/painter/page/effects/drawnAir';

function createContext({discX = -36, gale = 0} = {}) {
  return {weather: {wind: 0.5 + gale / 2, gale}, layout: {sky: {disc: {x: discX, y: 90}}}, windSign: 1, seed: 7};
}

describe('listWindPaths', () => {
  it.each([-36, 36])('keeps a breeze clear of a sun at x = %i', discX => {
    const distances = listWindPaths(createContext({discX}), 0).flatMap(points => points.map(([x]) => Math.abs(x - discX)));

    expect(Math.min(...distances)).toBeGreaterThan(20);
  });

  it('keeps a breeze below the top quarter', () => {
    const heights = listWindPaths(createContext(), 0).flatMap(points => points.map(([, y]) => y));

    expect(Math.max(...heights)).toBeLessThan(getViewHeight(0.75));
  });

  it('has twice the ribbons in a gale', () => {
    expect(listWindPaths(createContext({gale: 1}), 0)).toHaveLength(2 * listWindPaths(createContext(), 0).length);
  });
});

describe('listSideLeaves', () => {
  it('shows leaves only beside the subject', () => {
    const visibleLeaves = listSideLeaves(createContext({gale: 1}), 0).filter(({opacity}) => opacity > 0);

    expect(visibleLeaves).not.toHaveLength(0);
    expect(visibleLeaves.filter(({x}) => Math.abs(x) < 20)).toEqual([]);
  });
});
