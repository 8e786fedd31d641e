import type {Layer, Uniforms} from '@veduta/painter/page/gpu/layer';
import {defineFlags} from '@veduta/painter/page/gpu/shaderSource';
import type {RegionQuery} from '@veduta/painter/page/stage/gBuffer';
import type {Stage} from '@veduta/painter/page/stage/stage';

/** Returns what blends `shader` over the tiles of `query`. Its `HAS_SWAY` flag is set only in those with foliage, so that the others need no filtering. */
export function prepareSwayingTown({passes, findRegion}: Stage, target: Layer, shader: string, query: RegionQuery): (uniforms: Uniforms) => void {
  const parts = [
    {variant: defineFlags(shader, {HAS_SWAY: false}), region: findRegion({...query, excludedMaterials: ['foliage']})},
    {variant: defineFlags(shader, {HAS_SWAY: true}), region: findRegion({materials: ['foliage']})},
  ];
  return uniforms => parts.forEach(({variant, region}) => passes.drawSprites(target, variant, region, uniforms));
}
