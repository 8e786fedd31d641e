import {expect, it} from 'vitest';

import {createLandmarkModel, createRectangle, getRampLength, listPoints, measureModel} from '@veduta/painter/models/kit';

const STONE = {color: 0x808080, material: 'stone'};
const addCube = builder => builder.addBox(STONE, {width: 2, height: 2, depth: 2});

it('measures the footprint and the height above the ground', () => {
  const model = {build: builder => builder.addBox(STONE, {width: 4, height: 10, depth: 6, x: 1, y: -2})};
  expect(measureModel(model)).toMatchObject({minX: -1, maxX: 3, width: 4, depth: 6, height: 8});
});

it('measures a taper in slices that hold no vertex', () => {
  const pyramid = {build: builder => builder.addLoft(STONE, {plan: createRectangle(24, 24), rings: listPoints([0, 0], [12, 12])})};
  expect(measureModel(pyramid).profile.map(slice => Math.round(slice.maxX))).toEqual([12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1]);
});

it('measures a hilltop landmark together with its hill', () => {
  const model = createLandmarkModel({site: 'hilltop', hill: {height: 10, radius: 15, summitRadius: 3, cover: 'grass'}, build: addCube});
  expect(measureModel(model)).toMatchObject({height: 12, width: expect.closeTo(30, -1)});
});

it('measures a span together with its ramps', () => {
  const model = createLandmarkModel({site: 'span', length: [20, 40], deck: {height: 2, width: 5}, build: addCube}, {spanLength: 24});
  expect(measureModel(model).width).toBeCloseTo(24 + 2 * getRampLength(2));
});
