import {describe, expect, it} from 'vitest';

import {composeAppearance} from '@veduta/painter/compose/composeAppearance';
import {DESIGN_OPTIONS} from '@veduta/painter/compose/design/designOptions';
import {RELEASE_1_DESIGN_OPTIONS} from '@veduta/painter/compose/design/release1Options';
import {FAIR_DAY_PALETTES, WATERCOLOR_PALETTES} from '@veduta/painter/compose/design/watercolorPalettes';
import {createBrief} from '@veduta/painter/compose/testing/briefs';
import {getDesign} from '@veduta/painter/models/scene/design';

const RAIN = {sky: 'overcast', precipitation: 'rain'} as const;

function getPalette(changes: Parameters<typeof createBrief>[0], options = DESIGN_OPTIONS) {
  return getDesign(composeAppearance(createBrief({style: 'watercolor', ...changes}), {options}), 'watercolor').palette;
}

describe('designWatercolor', () => {
  it('chooses a palette of the hour and the weather', () => {
    expect(WATERCOLOR_PALETTES.golden.rain).toContain(getPalette({phrase: {...RAIN, time: 'golden'}}));
  });

  it('chooses another palette for the next seed', () => {
    expect(getPalette({phrase: RAIN, seed: 1})).not.toEqual(getPalette({phrase: RAIN, seed: 2}));
  });

  it('chooses the palette of a fair day by its warmth', () => {
    expect(FAIR_DAY_PALETTES.hot).toContain(getPalette({phrase: {warmth: 'hot'}}));
  });

  it('gives a scene of release 1.0 no palette', () => {
    expect(getPalette({phrase: RAIN}, RELEASE_1_DESIGN_OPTIONS)).toBeUndefined();
  });
});
