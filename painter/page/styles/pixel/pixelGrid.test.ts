import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {createProjection} from '@veduta/painter/compose/geometry/projection';
import {Builder, DETAIL_LEVELS, sampleRange} from '@veduta/painter/models/kit';
import {CAMERAS, VIEW} from '@veduta/painter/models/scene/camera';
import {createPixelGrid, snapSceneToGrid} from '@veduta/painter/page/styles/pixel/pixelGrid';

const {getViewX, getViewY} = createProjection(CAMERAS.isometric);
const anyCoordinate = fc.double({min: -40, max: 40, noNaN: true});

const profile = {pixelColumnCount: 360};
const CELL_SIZE = createPixelGrid({profile}).cellSize;

function snapScene(build, movers = []) {
  const builder = new Builder({detail: DETAIL_LEVELS.low});
  builder.addModel({build}, {kind: 'house', seed: 0});
  const scene = {layout: {profile, camera: CAMERAS.isometric}, staticMesh: builder.toMesh(), movers};
  snapSceneToGrid(scene);
  return scene;
}

function measurePanelColumns(material, x) {
  const {positions} = snapScene(builder => builder.addPanel({color: 0, material}, {x, width: 0.9, height: 1.3})).staticMesh;
  const columns = sampleRange(4, (_fraction, vertex) => getViewX(positions[vertex * 3], positions[vertex * 3 + 2]) / CELL_SIZE);
  return {left: Math.min(...columns), width: Math.max(...columns) - Math.min(...columns)};
}

describe('snapSceneToGrid', () => {
  it('gives a window the same whole columns wherever it is', () => {
    fc.assert(
      fc.property(anyCoordinate, x => {
        const {left, width} = measurePanelColumns('window', x);

        expect(left).toBeCloseTo(Math.round(left));
        expect(width).toBeCloseTo(2);
      }),
    );
  });

  it('leaves a wall as it is', () => {
    expect(measurePanelColumns('plaster', 0).width).toBeCloseTo(getViewX(0.9, 0) / CELL_SIZE);
  });

  it('puts a mover on a corner of the grid', () => {
    fc.assert(
      fc.property(anyCoordinate, anyCoordinate, (x, z) => {
        const [pose] = snapScene(() => {}, [{getPoses: () => [{x, y: 0, z}]}]).movers[0].getPoses(0);
        const column = getViewX(pose.x, pose.z) / CELL_SIZE;
        const row = (getViewY(pose.x, pose.y, pose.z) - VIEW.bottom) / CELL_SIZE;

        expect(column).toBeCloseTo(Math.round(column));
        expect(row).toBeCloseTo(Math.round(row));
      }),
    );
  });
});
