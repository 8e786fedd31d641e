import {describe, expect, it} from 'vitest';

import {listBoltSegments} from '@veduta/painter/page/effects/lightning';

const HORIZON = 30;

function listSegments({wallpaperLeft = 0} = {}) {
  const layout = {view: 'closeUp', camera: {lens: {shift: HORIZON}}, sky: {clouds: []}, crops: {wallpaper: {left: wallpaperLeft, width: 0.8}}};
  return listBoltSegments({layout, seed: 7});
}

describe('listBoltSegments', () => {
  it('ends below the horizon', () => {
    expect(Math.min(...listSegments().map(({y}) => y))).toBeLessThan(HORIZON);
  });

  it('strikes on the right of a landmark that stands on the left', () => {
    expect(Math.min(...listSegments({wallpaperLeft: 0}).map(({x}) => x))).toBeGreaterThan(0);
  });

  it('strikes on the left of a landmark that stands on the right', () => {
    expect(Math.max(...listSegments({wallpaperLeft: 0.2}).map(({x}) => x))).toBeLessThan(0);
  });
});
