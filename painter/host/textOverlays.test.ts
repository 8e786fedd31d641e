import fc from 'fast-check';
import {Color, SRGBColorSpace} from 'three';
import {describe, expect, it} from 'vitest';

import {TEXT_OVERLAY_COLORS} from '@veduta/domain/framing';
import {measureBackdrop, measureTextOverlay} from '@veduta/painter/host/textOverlays';

const WHOLE_IMAGE = [{left: 0, top: 0, width: 1, height: 1}];
const byte = fc.integer({min: 0, max: 255});
const colors = fc.array(fc.tuple(byte, byte, byte), {minLength: 1, maxLength: 4});

function createImage(pixelColors) {
  return {width: pixelColors.length, height: 1, pixels: Uint8Array.from(pixelColors.flat())};
}

/** Uses three's colour conversion, as a reference that is independent of the code under test. */
function getLowestContrast(pixelColors, {color, scrimOpacity}) {
  const getLuminance = ({r, g, b}) => 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
  const scrim = new Color(TEXT_OVERLAY_COLORS[color].scrim).convertLinearToSRGB().toArray();
  const ratios = pixelColors.map(pixel => {
    const blended = pixel.map((value, channel) => (value / 255) * (1 - scrimOpacity) + scrim[channel] * scrimOpacity);
    const ratio = getLuminance(new Color().setRGB(...blended, SRGBColorSpace)) / getLuminance(new Color(TEXT_OVERLAY_COLORS[color].text));
    return Math.max(ratio, 1 / ratio);
  });
  return Math.min(...ratios);
}

describe('measureTextOverlay', () => {
  it('reaches a contrast of 4.8 over any colours', () => {
    fc.assert(fc.property(colors, pixelColors => getLowestContrast(pixelColors, measureTextOverlay(createImage(pixelColors), WHOLE_IMAGE)) > 4.799));
  });

  it('uses the lowest opacity that does', () => {
    fc.assert(
      fc.property(colors, pixelColors => {
        const {color, scrimOpacity} = measureTextOverlay(createImage(pixelColors), WHOLE_IMAGE);
        return scrimOpacity === 0 || getLowestContrast(pixelColors, {color, scrimOpacity: scrimOpacity - 0.05}) < 4.801;
      }),
    );
  });

  it('is white exactly when a scrim of 40% suffices', () => {
    fc.assert(
      fc.property(colors, pixelColors => {
        const expected = getLowestContrast(pixelColors, {color: 'white', scrimOpacity: 0.4}) >= 4.8 ? 'white' : 'navy';
        return measureTextOverlay(createImage(pixelColors), WHOLE_IMAGE).color === expected;
      }),
    );
  });

  it.each([
    [4, 'white'],
    [6, 'navy'],
  ])('with %i stars in 1,000 dark pixels is %s', (starCount, expected) => {
    const pixelColors = Array.from({length: 1000}, (_, index) => (index < starCount ? [255, 255, 255] : [10, 16, 48]));

    expect(measureTextOverlay(createImage(pixelColors), WHOLE_IMAGE).color).toBe(expected);
  });

  it('ignores pixels outside its regions', () => {
    const image = createImage([
      [255, 255, 255],
      [0, 0, 0],
    ]);

    expect(measureTextOverlay(image, [{left: 0.5, top: 0, width: 0.5, height: 1}])).toEqual({color: 'white', scrimOpacity: 0});
  });
});

describe('measureBackdrop', () => {
  const createBands = bandColors => ({width: 50, height: 8 * bandColors.length, pixels: Uint8Array.from(bandColors.flatMap(color => Array(50 * 8).fill(color)).flat())});

  it('keeps its text readable beside any colors', () => {
    fc.assert(
      fc.property(colors, bandColors => {
        const backdrop = measureBackdrop(createBands(bandColors), WHOLE_IMAGE[0]);
        const pixelColors = backdrop.colors.map(color => [...Buffer.from(color.slice(1), 'hex')]);
        return getLowestContrast(pixelColors, {color: backdrop.textColor, scrimOpacity: 0}) > 4.5;
      }),
      {numRuns: 20},
    );
  });

  it('keeps the color of a sky that text is readable on', () => {
    expect(measureBackdrop(createBands([[0x95, 0xca, 0xf5]]), WHOLE_IMAGE[0])).toEqual({textColor: 'navy', colors: Array(12).fill('#95caf5')});
  });
});
