import {expect, it} from 'vitest';

import {createRectangle, DETAIL_LEVELS} from '@veduta/painter/models/kit';
import {buildMesh} from '@veduta/painter/models/testing/meshChecks';

/** Returns the values that `build` records. */
function recordValues(build, options) {
  const values = [];
  buildMesh(builder => build(builder, value => values.push(value)), options);
  return values;
}

function expectLightAt(build, position) {
  expect(buildMesh(build).lights.at(-1).position).toEqual(position.map(coordinate => expect.closeTo(coordinate)));
}

it.each([
  {pose: {yaw: 90}, local: {z: 1}, expected: [1, 0, 0]},
  {pose: {pitch: 90}, local: {y: 1}, expected: [0, 0, 1]},
  {pose: {roll: 90}, local: {x: 1}, expected: [0, 1, 0]},
  {pose: {x: 5, yaw: 90, pitch: 90, scale: 2}, local: {y: 1}, expected: [7, 0, 0]},
])('maps $local through $pose', ({pose, local, expected}) => {
  expectLightAt(builder => builder.addAtPose(pose, () => builder.addLight({...local, radius: 1})), expected);
});

it.each([
  {level: 'full', expected: ['feature', 'trim']},
  {level: 'medium', expected: ['feature']},
  {level: 'silhouette', expected: []},
])('builds $expected at $level detail', ({level, expected}) => {
  function addParts(builder, recordValue) {
    builder.addFeature(() => recordValue('feature'));
    builder.addTrim(() => recordValue('trim'));
  }
  expect(recordValues(addParts, {detail: DETAIL_LEVELS[level]})).toEqual(expected);
});

it('draws the same random numbers whether or not earlier parts were dropped', () => {
  function drawAfterTrim(builder, recordValue) {
    builder.addTrim(() => builder.random.nextFloat());
    builder.repeatAlong({length: 10, spacing: 1}, () => builder.random.nextFloat());
    recordValue(builder.random.nextFloat());
  }
  expect(recordValues(drawAfterTrim, {detail: DETAIL_LEVELS.low})).toEqual(recordValues(drawAfterTrim));
});

it('skips the facades that face away from the camera', () => {
  const listFacades = (builder, recordValue) => builder.forEachFacade(createRectangle(6, 4), recordValue);
  expect(recordValues(listFacades, {viewDirection: [0.6, 0, 0.8]})).toEqual([
    {index: 0, width: 6},
    {index: 1, width: 4},
  ]);
});

it('points z out of each facade', () => {
  expectLightAt(builder => builder.forEachFacade(createRectangle(6, 4), () => builder.addLight({radius: 1, z: 1})), [-4, 0, 0]);
});

it.each([
  {layout: {count: 2}, level: 'full', expected: [-1, 1]},
  {layout: {count: 2, includesEnds: true}, level: 'full', expected: [-2, 0, 2]},
  {layout: {spacing: 1}, level: 'full', expected: [-1.5, -0.5, 0.5, 1.5]},
  {layout: {spacing: 1}, level: 'low', expected: [-1, 1]},
])('divides a length of 4 by $layout at $level detail', ({layout, level, expected}) => {
  const listBays = (builder, recordValue) => builder.repeatAlong({length: 4, ...layout}, bay => recordValue(bay.x));
  expect(recordValues(listBays, {detail: DETAIL_LEVELS[level]})).toEqual(expected);
});
