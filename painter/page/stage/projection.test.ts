import fc from 'fast-check';
import {Vector3} from 'three';
import {expect, it} from 'vitest';

import {CAMERAS} from '@veduta/painter/models/scene/camera';
import {createViewProjection} from '@veduta/painter/models/scene/viewProjection';
import {getProjectionMatrix, measureProjectedBounds} from '@veduta/painter/page/stage/projection';

const LEVEL_CAMERA = {elevation: 0, azimuth: 0, lens: {eye: [0, 10, 100], focalLength: 200, shift: 30, focusDistance: 100}};

it.each([
  ['orthographic', CAMERAS.diorama],
  ['zoomed', {...CAMERAS.isometric, viewport: {x: 5, y: -8, zoom: 2}}],
  ['level', LEVEL_CAMERA],
  ['pitched', {elevation: 12, azimuth: 20, lens: {eye: [100, 86, 276], focalLength: 438, shift: 47, focusDistance: 292}}],
])('agrees with createViewProjection for the %s camera', (_name, camera) => {
  const coordinate = fc.integer({min: -80, max: 80});

  fc.assert(
    fc.property(fc.tuple(coordinate, coordinate, coordinate), point => {
      const expected = createViewProjection(camera).projectPoint(point);
      return new Vector3(...point).applyMatrix4(getProjectionMatrix(camera)).distanceTo(expected) < 1e-6;
    }),
  );
});

it('leaves points behind the camera out of the bounds', () => {
  const bounds = measureProjectedBounds(getProjectionMatrix(LEVEL_CAMERA), Float32Array.of(5, 10, 0, 40, 0, 150));

  expect([bounds.min.toArray(), bounds.max.toArray()]).toEqual([
    [10, 30],
    [10, 30],
  ]);
});
