import {expect, it} from 'vitest';

import {assertUniformsSet, declareIds, defineFlags} from '@veduta/painter/page/gpu/shaderSource';

it('declares an id under its constant-case name', () => {
  expect(declareIds('MATERIAL', {curtainWall: 31}, 32)).toContain('const int MATERIAL_CURTAIN_WALL = 31;');
});

it('rejects an id that the G-buffer cannot hold', () => {
  expect(() => declareIds('MATERIAL', {stone: 31, marble: 32}, 32)).toThrow('"marble" is 32');
});

it('declares flags before the shader that reads them', () => {
  expect(defineFlags('void main() {}', {HAS_LAMPS: false})).toBe('const bool HAS_LAMPS = false;\nvoid main() {}');
});

it('names each uniform that a draw call leaves out', () => {
  expect(() => assertUniformsSet(['uFlash', 'uPhase', 'uTown'], {uPhase: 0})).toThrow('uFlash, uTown');
});
