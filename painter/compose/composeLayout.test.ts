import fc from 'fast-check';
import {beforeAll, describe, expect, it} from 'vitest';

import {composeLayout} from '@veduta/painter/compose/composeLayout';
import {anyTownBrief} from '@veduta/painter/compose/testing/briefs';
import {listCollidingMovers, listOverlappingObjects, listStrayMovers, listUngroundedObjects} from '@veduta/painter/compose/testing/groundFaults';
import {measureLandmarkVisibility} from '@veduta/painter/compose/testing/landmarkVisibility';
import {type Layout, layoutSchema} from '@veduta/painter/models/scene/layout';

describe('the layout of any town', () => {
  // The properties share one sample, because composing costs more than checking.
  const briefs = fc.sample(anyTownBrief, 30);
  let layouts: Layout[];

  beforeAll(() => {
    layouts = briefs.map(composeLayout);
  });

  function expectNoFaults(listFaults: (layout: Layout) => unknown[], layoutCount = layouts.length) {
    layouts.slice(0, layoutCount).forEach((layout, index) => expect(listFaults(layout), JSON.stringify(briefs[index])).toEqual([]));
  }

  it('stands every object on dry ground, off the road', () => {
    expectNoFaults(listUngroundedObjects);
  });

  it('has no overlapping objects', () => {
    expectNoFaults(listOverlappingObjects);
  });

  it('has no movers that collide during the loop', () => {
    expectNoFaults(listCollidingMovers);
  });

  it('keeps boats on the water and everything else out of it', () => {
    expectNoFaults(listStrayMovers);
  });

  it('shows each centrepiece unhidden, inside the safe region', () => {
    expectNoFaults(layout => measureLandmarkVisibility(layout).filter(instance => instance.visibleFraction < 0.7 || !instance.isInSafeRegion), 15);
  });

  it('survives JSON and its schema unchanged', () => {
    for (const layout of layouts.slice(0, 10)) expect(layoutSchema.parse(JSON.parse(JSON.stringify(layout)))).toStrictEqual(layout);
  });

  it('stays under 150 kB of JSON', () => {
    expect(Math.max(...layouts.map(layout => JSON.stringify(layout).length))).toBeLessThan(150_000);
  });

  it('is the same for the same brief', () => {
    expect(briefs.slice(0, 5).map(composeLayout)).toEqual(layouts.slice(0, 5));
  });
});
