import {describe, expect, it} from 'vitest';

import {Builder, DETAIL_LEVELS} from '@veduta/painter/models/kit';
import {foreshortenMesh} from '@veduta/painter/models/paper/foreshorten';

const ORIGIN_Z = 50;
const VANISHING_POINT = {x: 10, y: 20, distance: 100};

function projectVertex(position) {
  const mesh = {...new Builder({detail: DETAIL_LEVELS.full}).toMesh(), positions: new Float32Array(position)};
  return [...foreshortenMesh(mesh, ORIGIN_Z, VANISHING_POINT).positions];
}

describe('foreshortenMesh', () => {
  it("keeps a vertex at the object's own depth", () => {
    expect(projectVertex([30, 60, ORIGIN_Z])).toEqual([30, 60, ORIGIN_Z]);
  });

  it('moves a vertex that is `distance` further back halfway to the vanishing point', () => {
    expect(projectVertex([30, 60, ORIGIN_Z - VANISHING_POINT.distance]).slice(0, 2)).toEqual([20, 40]);
  });
});
