import {expect, it} from 'vitest';

import {Builder, DETAIL_LEVELS} from '@veduta/painter/models/kit';
import {listMoverReflections} from '@veduta/painter/page/styles/miniature/mirror/moverReflections';
import {listMoverFootprints} from '@veduta/painter/page/styles/miniature/town/moverFootprints';

const CAMERA = {elevation: 0, azimuth: 0, lens: {eye: [0, 5, 0], focalLength: 200, shift: 0, focusDistance: 100}};

function measureBoxes(...boxes) {
  const builder = new Builder({detail: DETAIL_LEVELS.full});
  for (const box of boxes) builder.addModel({build: model => model.addBox({color: 0, material: 'gloss'}, {width: 4, depth: 1, height: 2, ...box})}, {kind: 'prop', seed: 0});
  return listMoverFootprints(builder.toMesh());
}

it('finds the center of each mover', () => {
  expect(measureBoxes({x: 3}, {x: -20}).map(({center}) => center.x)).toEqual([3, -20]);
});

it('lays the capsule along the longer side', () => {
  expect(Math.abs(measureBoxes({yaw: 90})[0].heading)).toBeCloseTo(Math.PI / 2);
});

it('leaves out an object that is too large to be one mover', () => {
  expect(measureBoxes({width: 60, depth: 60})).toEqual([]);
});

it('hangs a reflection from the nearest point of its mover', () => {
  const [{y, height}] = listMoverReflections(CAMERA, measureBoxes({z: -50.5}));

  expect(y + height / 2).toBeCloseTo(-20);
});
