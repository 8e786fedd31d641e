import {describe, expect, it} from 'vitest';

import {createLevelShot} from '@veduta/painter/compose/views/shot';
import {cullHiddenInstances} from '@veduta/painter/compose/views/world/culling';

const {projection} = createLevelShot('miniature', {eyeHeight: 5, focalLength: 250, shift: 0, focusDistance: 200});
const WALL = {model: {type: 'prop', id: 'bench'}, variant: 0, point: [0, -100], y: 0, yaw: 0, scale: 1, radius: 10, height: 12, opaqueHeight: 12};

function isKept(changes) {
  const instance = {...WALL, point: [0, -200], ...changes};
  return cullHiddenInstances([instance, WALL], projection).includes(instance);
}

describe('cullHiddenInstances', () => {
  it('drops an instance behind a nearer one', () => {
    expect(isKept({})).toBe(false);
  });

  it('keeps an instance that rises above a nearer one', () => {
    expect(isKept({height: 30})).toBe(true);
  });

  it('keeps an instance that reaches past the side of a nearer one', () => {
    expect(isKept({point: [20, -200]})).toBe(true);
  });
});
