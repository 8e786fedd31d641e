import {expect, it} from 'vitest';

import {Builder, DETAIL_LEVELS, MATERIAL_IDS, OBJECT_KIND_IDS} from '@veduta/painter/models/kit';
import {buildMesh, listPositions} from '@veduta/painter/models/testing/meshChecks';

function createPanelModel(surface, floodlight) {
  return {floodlight, build: builder => builder.addPanel(surface, {width: 1, height: 1})};
}

it('stores colour and emission as bytes', () => {
  const {colors} = buildMesh(createPanelModel({color: 0x102030, material: 'neon', emission: 1}));
  expect([...colors.slice(0, 4)]).toEqual([0x10, 0x20, 0x30, 255]);
});

it('tags vertices with material, kind and an object id beyond one byte', () => {
  const builder = new Builder({detail: DETAIL_LEVELS.full});
  for (let seed = 0; seed < 300; seed++) builder.addModel(createPanelModel({color: 0, material: 'brick'}), {kind: 'house', seed});
  const {tags} = builder.toMesh();
  expect([...tags.slice(0, 4)]).toEqual([MATERIAL_IDS.brick, OBJECT_KIND_IDS.house, 1, 0]);
  expect([...tags.slice(-4)]).toEqual([MATERIAL_IDS.brick, OBJECT_KIND_IDS.house, 300 - 256, 1]);
});

it.each([
  {surface: {material: 'stone'}, expected: [1, 2, 3]},
  {surface: {material: 'foliage'}, expected: [0, 0, 0]},
  {surface: {material: 'stone', floodlight: 0x040506}, expected: [4, 5, 6]},
])('gives $surface the floodlight $expected', ({surface, expected}) => {
  const {floodlights} = buildMesh(createPanelModel({color: 0, ...surface}, 0x010203));
  expect([...floodlights.slice(0, 3)]).toEqual(expected);
});

it.each([
  {clockHour: 3, hourTip: [5.5, 0], minuteTip: [0, 8.5]},
  {clockHour: 22.5, hourTip: [-3.9, 3.9], minuteTip: [0, -8.5]},
])('points the hands of a clock at $clockHour', ({clockHour, hourTip, minuteTip}) => {
  const positions = listPositions(buildMesh(builder => builder.addClock({radius: 10}), {clockHour, detail: DETAIL_LEVELS.medium}));
  const hasVertexNear = ([tipX, tipY]) => positions.some(([x, y]) => Math.hypot(x - tipX, y - tipY) < 0.8);
  expect([hourTip, minuteTip].map(hasVertexNear)).toEqual([true, true]);
});

it('records a flag in scene coordinates and units', () => {
  const {flags} = buildMesh(builder => builder.addAtPose({x: 10, scale: 2}, () => builder.addFlag({width: 3, height: 2, pattern: [[0]], y: 4})));
  expect(flags).toEqual([{position: [10, 8, 0], width: 6, height: 4, pattern: [[0]]}]);
});
