import {Matrix4} from 'three';
import {expect, it} from 'vitest';

import {createEmptyLists} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import {cullMovers} from '@veduta/painter/page/stage/cullMovers';

function isKept(distanceFromFrame, lights = []) {
  const mesh = {...createEmptyLists(), positions: Float32Array.of(-1, 0, -1, 1, 1, 1), lights};
  const [mover] = cullMovers([{mesh, getPoses: () => [{x: VIEW.left - distanceFromFrame, y: 0, z: 0, scale: [1, 1, 1]}]}], new Matrix4());
  return mover.getPoses(0).length > 0;
}

it('keeps a mover whose shadow can reach the frame', () => {
  expect(isKept(3)).toBe(true);
});

it('drops a mover far from the frame', () => {
  expect(isKept(20)).toBe(false);
});

it('keeps a distant mover whose lamp reaches the frame', () => {
  expect(isKept(20, [{position: [2, 0, 0], radius: 19}])).toBe(true);
});
