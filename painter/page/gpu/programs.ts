import {GLSL3, RawShaderMaterial} from 'three';

import {MATERIAL_IDS, OBJECT_KIND_IDS} from '@veduta/painter/models/kit';
import mathSource from '@veduta/painter/page/shaders/prelude/math.glsl';
import noiseSource from '@veduta/painter/page/shaders/prelude/noise.glsl';
import sceneSource from '@veduta/painter/page/shaders/prelude/scene.glsl';
import viewSource from '@veduta/painter/page/shaders/prelude/view.glsl';

export interface ProgramSource {
  vertex: string;
  /** Declares what `vertex` passes on. It precedes `fragment`. */
  fragmentInputs: string;
  fragment: string;
}

/** Declares `curtainWall` as `MATERIAL_CURTAIN_WALL`, for example. */
function declareConstants(prefix: string, ids: Record<string, number>): string[] {
  return Object.entries(ids).map(([name, id]) => `const int ${prefix}_${name.replace(/[A-Z]/g, '_$&').toUpperCase()} = ${id};`);
}

const PRELUDE = [
  ...['float', 'int', 'sampler2D'].map(type => `precision highp ${type};`),
  ...declareConstants('MATERIAL', {none: 0, ...MATERIAL_IDS}),
  ...declareConstants('KIND', OBJECT_KIND_IDS),
  mathSource,
  noiseSource,
  viewSource,
  sceneSource,
].join('\n');

/** Compiles each fragment shader once for the life of the page. */
export class ProgramCache {
  private readonly materials = new Map<string, RawShaderMaterial>();

  getMaterial({vertex, fragmentInputs, fragment}: ProgramSource): RawShaderMaterial {
    const material =
      this.materials.get(fragment) ??
      new RawShaderMaterial({glslVersion: GLSL3, vertexShader: `${PRELUDE}\n${vertex}`, fragmentShader: `${PRELUDE}\n${fragmentInputs}\n${fragment}`});
    this.materials.set(fragment, material);
    return material;
  }
}

/** Three only logs a compile error and then draws nothing, which would give a wrong picture. */
export function throwShaderError(context: WebGLRenderingContext, program: WebGLProgram, ...shaders: WebGLShader[]): never {
  const messages = shaders.map(shader => {
    const sourceLines = context.getShaderSource(shader)?.split('\n') ?? [];
    return context.getShaderInfoLog(shader)?.replace(/^ERROR: \d+:(\d+).*$/gm, (message, lineNumber: string) => `${message}\n    ${sourceLines[Number(lineNumber) - 1]}`);
  });
  throw new Error(`A shader failed to compile. ${context.getProgramInfoLog(program)}\n${messages.join('')}`);
}
