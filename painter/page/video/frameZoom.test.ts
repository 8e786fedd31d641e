import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {getViewHeight, VIEW} from '@veduta/painter/models/scene/camera';
import {zoomFrame} from '@veduta/painter/page/video/frameZoom';

const SIZE = {width: 3, height: 3};
const TOP_LEFT_ZOOM = {x: VIEW.left, y: getViewHeight(1), maxScale: 2};

function zoomPixels(pixels, zoom, phase) {
  const target = new Int32Array(pixels.length);
  zoomFrame(target, Int32Array.from(pixels), SIZE, zoom, phase);
  return [...target];
}

describe('zoomFrame', () => {
  it('changes no pixel at phase 0', () => {
    fc.assert(fc.property(fc.array(fc.integer(), {minLength: 9, maxLength: 9}), pixels => void expect(zoomPixels(pixels, {x: 7, y: 31, maxScale: 1.05}, 0)).toEqual(pixels)));
  });

  it('enlarges about the fixed point halfway through the loop', () => {
    expect(zoomPixels([0, 40, 80, 100, 140, 180, 200, 200, 200], TOP_LEFT_ZOOM, 0.5)).toEqual([0, 20, 40, 50, 70, 90, 100, 120, 140]);
  });

  it('keeps a plain color in every channel', () => {
    fc.assert(fc.property(fc.integer(), color => zoomPixels(Array(9).fill(color), TOP_LEFT_ZOOM, 0.3).every(pixel => pixel === color)));
  });
});
