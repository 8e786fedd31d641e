import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {CAMERAS} from '@veduta/painter/models/scene/camera';
import {createViewProjection} from '@veduta/painter/models/scene/viewProjection';

const LEVEL_CAMERA = {elevation: 0, azimuth: 0, lens: {eye: [0, 10, 0], focalLength: 200, shift: 30, focusDistance: 100}};
const PITCHED_CAMERA = {elevation: 12, azimuth: 20, lens: {eye: [100, 86, 276], focalLength: 438, shift: 47, focusDistance: 292}};
const ZOOMED_CAMERA = {...CAMERAS.diorama, viewport: {x: 5, y: -8, zoom: 2}};

describe('a level perspective camera', () => {
  const {projectPoint, findPlanePoint} = createViewProjection(LEVEL_CAMERA);

  it('puts eye level at the lens shift', () => {
    expect(projectPoint([25, 10, -700]).y).toBe(30);
  });

  it('keeps verticals upright', () => {
    expect(projectPoint([25, 90, -100]).x).toBe(projectPoint([25, 0, -100]).x);
  });

  it('halves the scale at twice the distance', () => {
    expect([-100, -200].map(z => projectPoint([0, 0, z]).scale)).toEqual([2, 1]);
  });

  it('has depth 0 at the focus distance', () => {
    expect(projectPoint([7, 3, -100]).z).toBe(0);
  });

  it('finds no ground above the horizon', () => {
    expect(findPlanePoint([0, 31], 0)).toBeNull();
  });
});

it('scales an orthographic view by the zoom of its viewport', () => {
  const {projectPoint} = createViewProjection({...CAMERAS.frontal, viewport: {x: 5, y: 0, zoom: 2}});

  expect(projectPoint([8, 4, 0])).toMatchObject({x: 6, y: 8, scale: 2});
});

it.each([
  ['orthographic', CAMERAS.diorama],
  ['zoomed', ZOOMED_CAMERA],
  ['level', LEVEL_CAMERA],
  ['pitched', PITCHED_CAMERA],
])('projects the ground under a view position back onto it with the %s camera', (_name, camera) => {
  const {projectPoint, findPlanePoint} = createViewProjection(camera);

  fc.assert(
    fc.property(fc.integer({min: -69, max: 69}), fc.integer({min: -68, max: 25}), (viewX, viewY) => {
      const {x, y} = projectPoint(findPlanePoint([viewX, viewY], 0));
      return Math.hypot(x - viewX, y - viewY) < 1e-6;
    }),
  );
});
