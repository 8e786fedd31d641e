import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {getCutNameHeight, sceneCropsSchema, TOWN_NAME_REGIONS} from '@veduta/domain/framing';
import {createCrops, toRegion} from '@veduta/painter/compose/crops';

const anyCoordinate = fc.integer({min: -200, max: 200});
const anyBounds = fc
  .tuple(anyCoordinate, anyCoordinate, fc.nat(300), fc.nat(300))
  .map(([left, bottom, width, height]) => ({left, bottom, right: left + width, top: bottom + height}));

describe('createCrops', () => {
  it('keeps every crop inside the picture', () => {
    fc.assert(
      fc.property(anyBounds, bounds => {
        const crops = sceneCropsSchema.parse(createCrops(bounds, TOWN_NAME_REGIONS.pixel));
        return Object.values(crops).every(({left, top, width, height}) => left + width <= 1 && top + height <= 1);
      }),
    );
  });

  it("keeps the subject's top in the thumbnail", () => {
    fc.assert(fc.property(anyBounds, bounds => createCrops(bounds, null).thumbnail.top <= toRegion(bounds).top));
  });

  it('never cuts the name in the thumbnail', () => {
    const name = TOWN_NAME_REGIONS.illustration;
    fc.assert(fc.property(anyBounds, bounds => getCutNameHeight(createCrops(bounds, name).thumbnail, name) < 1e-9));
  });

  it('gives the medium widget a square when its text would cover the subject', () => {
    const {mediumWidget, thumbnail} = createCrops({left: -66, right: -30, bottom: 0, top: 80}, null);

    expect(mediumWidget).toEqual(thumbnail);
  });

  it('moves the wallpaper towards a subject at the edge', () => {
    expect(createCrops({left: -66, right: -30, bottom: 0, top: 80}, null).wallpaper.left).toBe(0);
  });

  it.each(Object.entries(TOWN_NAME_REGIONS))('keeps the Story badge off the name in %s', (_style, name) => {
    const {storyBadge} = createCrops({left: -50, right: 50, bottom: 0, top: 80}, name);

    expect(Math.max(storyBadge.top, name.top)).toBeGreaterThan(Math.min(storyBadge.top + storyBadge.height, name.top + name.height));
  });
});
