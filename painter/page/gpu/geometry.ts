import {BufferAttribute, BufferGeometry, InstancedBufferGeometry, InstancedInterleavedBuffer, InterleavedBufferAttribute} from 'three';

import type {Mesh} from '@veduta/painter/models/kit';
import type {Sprite} from '@veduta/painter/page/gpu/layer';

const SPRITE_ATTRIBUTE_NAMES = ['rect', 'color', 'pose', 'parameters'];
const SPRITE_STRIDE = SPRITE_ATTRIBUTE_NAMES.length * 4;
const QUAD_CORNERS = [-1, -1, 1, -1, 1, 1, -1, -1, 1, 1, -1, 1];

export function createMeshGeometry(mesh: Mesh): BufferGeometry {
  return new BufferGeometry()
    .setAttribute('position', new BufferAttribute(mesh.positions, 3))
    .setAttribute('normal', new BufferAttribute(mesh.normals, 4, true))
    .setAttribute('color', new BufferAttribute(mesh.colors, 4, true))
    .setAttribute('floodlight', new BufferAttribute(mesh.floodlights, 4, true))
    .setAttribute('tags', new BufferAttribute(mesh.tags, 4))
    .setIndex(new BufferAttribute(mesh.indices, 1));
}

export function createSpriteGeometry(sprites: readonly Sprite[]): BufferGeometry {
  const values = new Float32Array(sprites.length * SPRITE_STRIDE);
  sprites.forEach(({x, y, width, height, color = {r: 1, g: 1, b: 1}, opacity = 1, angle = 0, depth = 0, parameters = []}, index) => {
    values.set([x, y, width, height, color.r, color.g, color.b, opacity, Math.cos(angle), Math.sin(angle), depth, 0, ...parameters], index * SPRITE_STRIDE);
  });
  const buffer = new InstancedInterleavedBuffer(values, SPRITE_STRIDE);
  const geometry = new InstancedBufferGeometry().setAttribute('position', new BufferAttribute(new Float32Array(QUAD_CORNERS), 2));
  SPRITE_ATTRIBUTE_NAMES.forEach((name, index) => geometry.setAttribute(name, new InterleavedBufferAttribute(buffer, 4, index * 4)));
  geometry.instanceCount = sprites.length;
  return geometry;
}
