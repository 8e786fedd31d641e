import {describe, expect, it} from 'vitest';

import {adaptGrass, DEFAULT_ENVIRONMENT} from '@veduta/painter/models/kit/environment';
import {addHill} from '@veduta/painter/models/kit/terrain/hill';
import {LAWN} from '@veduta/painter/models/parts';
import {buildMesh} from '@veduta/painter/models/testing/meshChecks';

const HILL = {height: 20, radius: 18, summitRadius: 4, cover: 'forest'};

function measureGreenFraction(changes) {
  const {colors} = buildMesh(builder => addHill(builder, HILL), {environment: {...DEFAULT_ENVIRONMENT, ...changes}});
  const greenCount = colors.filter((green, offset) => offset % 4 === 1 && green > colors[offset - 1] * 1.15).length;
  return greenCount / (colors.length / 4);
}

describe("a landmark's wooded hill", () => {
  it('is green in summer', () => {
    expect(measureGreenFraction({foliage: 'summer'})).toBeGreaterThan(0.7);
  });

  it.each(['autumn', 'bare'])('is mostly not green when the foliage is %s', foliage => {
    expect(measureGreenFraction({foliage})).toBeLessThan(0.45);
  });
});

describe('in a desert', () => {
  const environment = {...DEFAULT_ENVIRONMENT, isArid: true};

  it("a building's lawn is sand", () => {
    expect(adaptGrass(LAWN, environment).material).toBe('sand');
  });

  it('a floodlit pitch stays grass', () => {
    expect(adaptGrass({...LAWN, floodlight: 0xffffff}, environment).material).toBe('grass');
  });
});
