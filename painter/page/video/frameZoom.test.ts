import {describe, expect, it} from 'vitest';

import {getViewHeight, VIEW} from '@veduta/painter/models/scene/camera';
import {getZoomedRect} from '@veduta/painter/page/video/frameZoom';

const SIZE = {width: 90, height: 160};
const ZOOM = {x: VIEW.left + VIEW.width / 3, y: getViewHeight(0.75), maxScale: 2};

describe('getZoomedRect', () => {
  it('is the frame at phase 0', () => {
    expect(getZoomedRect(SIZE, ZOOM, 0)).toEqual({left: 0, top: 0, ...SIZE});
  });

  it('enlarges about the fixed point halfway through the loop', () => {
    expect(getZoomedRect(SIZE, ZOOM, 0.5)).toEqual({left: expect.closeTo(-30), top: expect.closeTo(-40), width: 180, height: 320});
  });
});
