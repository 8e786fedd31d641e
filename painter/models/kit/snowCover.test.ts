import {describe, expect, it} from 'vitest';

import {DETAIL_LEVELS} from '@veduta/painter/models/kit/detail';
import {DEFAULT_ENVIRONMENT} from '@veduta/painter/models/kit/environment';
import {measureMesh} from '@veduta/painter/models/kit/measure';
import {buildMesh, getMisshadedFraction} from '@veduta/painter/models/testing/meshChecks';

const WALL = {color: 0x808080, material: 'plaster'};
const SNOWY = {environment: {...DEFAULT_ENVIRONMENT, snowDepth: 0.5}};

function measureSnowDepth(build, options = SNOWY) {
  return measureMesh(buildMesh(build, options)).height - measureMesh(buildMesh(build)).height;
}

function createBlock(surface, depth = 6) {
  return builder => builder.addBox(surface, {width: 6, height: 3, depth});
}

describe('snow', () => {
  it('lies as a slab on a flat roof', () => {
    expect(measureSnowDepth(createBlock(WALL))).toBeCloseTo(0.4);
  });

  it('is thinner on a narrow ledge', () => {
    expect(measureSnowDepth(createBlock(WALL, 0.2))).toBeCloseTo(0.14, 1);
  });

  it('does not lie on water', () => {
    expect(measureSnowDepth(createBlock({...WALL, material: 'pool'}))).toBe(0);
  });

  it('slides off a spire', () => {
    expect(measureSnowDepth(builder => builder.addCylinder(WALL, {radius: 2, topRadius: 0, height: 10, sides: 4}))).toBe(0);
  });

  it('adds no geometry where it would be too thin to see', () => {
    expect(measureSnowDepth(createBlock(WALL), {...SNOWY, detail: {...DETAIL_LEVELS.low, magnification: 0.2}})).toBe(0);
  });

  it('faces outwards in a mirrored frame', () => {
    const mesh = buildMesh(builder => builder.addAtPose({scale: [-1, 1, 1]}, () => createBlock(WALL)(builder)), SNOWY);
    expect(getMisshadedFraction(mesh)).toBe(0);
  });
});
