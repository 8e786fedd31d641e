import {describe, expect, it} from 'vitest';

import {IMAGE_SIZES, VIDEO_SIZE} from '@veduta/domain/framing';
import {QUALITIES} from '@veduta/domain/sceneOptions';
import {QUALITY_PROFILES} from '@veduta/painter/compose/qualityProfile';

describe("Pixel's grid", () => {
  it.each(QUALITIES)('divides every output width of a %s scene', quality => {
    const {pixelColumnCount} = QUALITY_PROFILES[quality].drawing;

    expect([IMAGE_SIZES[quality].width % pixelColumnCount, VIDEO_SIZE.width % pixelColumnCount]).toEqual([0, 0]);
  });
});
