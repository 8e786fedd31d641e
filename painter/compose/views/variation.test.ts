import {describe, expect, it} from 'vitest';

import {createBrief} from '@veduta/painter/compose/testing/briefs';
import {describeTown} from '@veduta/painter/compose/town/town';
import {chooseVariation, type ViewPlan} from '@veduta/painter/compose/views/variation';
import {sampleRange} from '@veduta/painter/models/kit';

const TOWN = describeTown(createBrief());
const PLANS = ['a', 'b', 'c', 'd', 'e'].map(id => ({id}));
const FRAMINGS = [0, 1, 2];

function listVariations(count: number, plans: ViewPlan[] = PLANS) {
  return sampleRange(count, (_fraction, index) => chooseVariation({town: TOWN, brief: createBrief({seed: 17 + index})}, plans, FRAMINGS));
}

describe('chooseVariation', () => {
  it('gives twelve consecutive seeds twelve variations', () => {
    expect(new Set(listVariations(12).map(variation => JSON.stringify(variation))).size).toBe(12);
  });

  it('changes the plan from each seed to the next', () => {
    const ids = listVariations(40).map(({plan}) => plan.id);
    expect(ids.filter((id, index) => id === ids[index - 1])).toEqual([]);
  });

  it('follows viewIndex when the seeds are a whole cycle apart', () => {
    const briefs = PLANS.map((_plan, viewIndex) => createBrief({seed: viewIndex * PLANS.length, viewIndex}));
    expect(new Set(briefs.map(brief => chooseVariation({town: TOWN, brief}, PLANS, FRAMINGS).plan)).size).toBe(PLANS.length);
  });

  it('skips a plan that does not suit the town', () => {
    const ids = listVariations(12, [...PLANS, {id: 'unsuitable', isSuitable: () => false}]).map(({plan}) => plan.id);
    expect(ids).not.toContain('unsuitable');
  });
});
