import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {createEllipse, liftPlan, listPoints} from '@veduta/painter/models/kit';
import type {PathMotion} from '@veduta/painter/models/scene/layout';
import {createPoseSampler} from '@veduta/painter/models/scene/moverPoses';

const ROAD: PathMotion = {type: 'path', points: listPoints([0, 0, 0], [0, 0, 60]), isClosed: false, copyCount: 2, offset: 0, gait: 'roll'};

const anyPathMotion = fc
  .record({isClosed: fc.boolean(), copyCount: fc.integer({min: 1, max: 5}), offset: fc.integer({min: 1, max: 99}), gait: fc.constantFrom('roll', 'walk', 'sail', 'fly')})
  .map((fields): PathMotion => ({...fields, type: 'path', points: liftPlan(createEllipse(40, 20), 0), offset: fields.offset / 100}));

describe('a mover on a path', () => {
  it('ends the loop with each copy in the pose in which the next began it', () => {
    fc.assert(
      fc.property(anyPathMotion, motion => {
        const getPoses = createPoseSampler({motion, scale: 1});
        const [first, ...others] = getPoses(0);

        const expected = [...others, first].flatMap(pose => Object.values(pose).flat());

        expect(getPoses(1).flatMap(pose => Object.values(pose).flat())).toEqual(expected.map(value => expect.closeTo(value, 5)));
      }),
    );
  });

  it('heads along its path', () => {
    expect(createPoseSampler({motion: ROAD, scale: 1})(0.5)[0]).toMatchObject({z: 15, yaw: -90});
  });

  it('has no size at the start of an open path, so that it does not pop in', () => {
    expect(createPoseSampler({motion: ROAD, scale: 1})(0).map(pose => pose.scale[0])).toEqual([0, 1]);
  });
});
