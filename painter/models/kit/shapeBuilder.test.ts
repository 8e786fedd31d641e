import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {createCircle, createRectangle, DETAIL_LEVELS, liftPlan, listPoints, measureMesh} from '@veduta/painter/models/kit';
import {buildMesh, countTriangles, getMisshadedFraction, getSignedVolume} from '@veduta/painter/models/testing/meshChecks';

const STONE = {color: 0x808080, material: 'stone'};
const SQUARE = createRectangle(2, 2);
const L_SHAPE = listPoints([0, 0], [2, 0], [2, 1], [1, 1], [1, 2], [0, 2]);

const SOLIDS = [
  {name: 'box', volume: 24, build: builder => builder.addBox(STONE, {width: 2, height: 3, depth: 4})},
  {name: 'concave prism', volume: 6, build: builder => builder.addPrism(STONE, {plan: L_SHAPE, height: 2})},
  {name: 'reversed prism', volume: 6, build: builder => builder.addPrism(STONE, {plan: L_SHAPE.toReversed(), height: 2})},
  {name: 'round prism', volume: Math.PI, build: builder => builder.addPrism(STONE, {plan: createCircle(1), height: 1})},
  {name: 'pyramid', volume: 4, build: builder => builder.addLoft(STONE, {plan: SQUARE, rings: listPoints([0, 0], [3, 1])})},
  {name: 'pierced extrusion', volume: 6, build: builder => builder.addExtrusion(STONE, {outline: SQUARE, holes: [createRectangle(1, 1)], depth: 2})},
  {name: 'cylinder', volume: 18 * Math.PI, build: builder => builder.addCylinder(STONE, {radius: 3, height: 2})},
  {name: 'cone drawn from the top', volume: 6 * Math.PI, build: builder => builder.addLathe(STONE, {profile: listPoints([0, 2], [3, 0])})},
  {name: 'four-sided lathe', volume: 6, build: builder => builder.addCylinder(STONE, {radius: 1, height: 3, sides: 4})},
  {name: 'sphere', volume: 36 * Math.PI, build: builder => builder.addSphere(STONE, {radius: 3})},
  {name: 'beam', volume: 10, build: builder => builder.addBeam(STONE, {from: [0, 0, 0], to: [3, 4, 0], thickness: 1, depth: 2})},
  {name: 'tube', volume: 45 * Math.PI, build: builder => builder.addTube(STONE, {path: listPoints([0, 0, 0], [0, 0, 5]), radius: 3})},
  {name: 'skin drawn from the top', volume: 12, build: builder => builder.addSkin(STONE, {sections: [liftPlan(SQUARE, 3), liftPlan(SQUARE, 0)]})},
];

const angleArbitrary = fc.integer({min: -180, max: 180});
const poseArbitrary = fc.record({
  x: fc.integer({min: -9, max: 9}),
  yaw: angleArbitrary,
  pitch: angleArbitrary,
  roll: angleArbitrary,
  scale: fc.constantFrom(1, [-1, 1, 1], [2, 0.5, -1]),
});

describe.each(SOLIDS)('$name', ({volume, build}) => {
  const buildPosed = pose => buildMesh(builder => builder.addAtPose(pose, () => build(builder)));

  it('is closed and faces outwards in any pose, mirrored or not', () => {
    fc.assert(
      fc.property(poseArbitrary, pose => Math.abs(getSignedVolume(buildPosed(pose)) / volume - 1) < 0.05),
      {numRuns: 20},
    );
  });

  it('has normals that agree with its faces in any pose', () => {
    fc.assert(
      fc.property(poseArbitrary, pose => getMisshadedFraction(buildPosed(pose)) < 1e-6),
      {numRuns: 20},
    );
  });
});

it('stands an extrusion upright, centred on z', () => {
  const mesh = buildMesh(builder => builder.addExtrusion(STONE, {outline: listPoints([0, 0], [2, 0], [0, 5]), depth: 6}));
  expect(measureMesh(mesh)).toMatchObject({minX: 0, maxX: 2, height: 5, minZ: -3, maxZ: 3});
});

it('thickens a thin member to the minimum in scene units', () => {
  const mesh = buildMesh(builder => builder.addBeam(STONE, {from: [0, 0, 0], to: [0, 5, 0], thickness: 0.1, scale: 0.5}), {detail: DETAIL_LEVELS.low});
  expect(measureMesh(mesh).width).toBeCloseTo(DETAIL_LEVELS.low.minThickness);
});

describe('a face without thickness', () => {
  const addTriangle = builder => builder.addFace(STONE, listPoints([0, 0, 0], [0, 1, 0], [1, 0, 0]));

  it('gets both sides when there is no camera', () => {
    expect(countTriangles(buildMesh(addTriangle))).toBe(2);
  });

  it('gets only the side towards the camera', () => {
    expect([...buildMesh(addTriangle, {viewDirection: [0, 0, 1]}).normals]).toEqual([0, 0, 127, 0, 0, 0, 127, 0, 0, 0, 127, 0]);
  });
});
