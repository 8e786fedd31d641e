import {GLSL3, RawShaderMaterial} from 'three';

import {MATERIAL_IDS, OBJECT_KIND_IDS} from '@veduta/painter/models/kit';
import {declareIds} from '@veduta/painter/page/gpu/shaderSource';
import mathSource from '@veduta/painter/page/shaders/prelude/math.glsl';
import noiseSource from '@veduta/painter/page/shaders/prelude/noise.glsl';
import sceneSource from '@veduta/painter/page/shaders/prelude/scene.glsl';
import viewSource from '@veduta/painter/page/shaders/prelude/view.glsl';

/** The G-buffer packs a material id and an object kind id into one byte. */
const MATERIAL_ID_LIMIT = 32;
const KIND_ID_LIMIT = 8;

export interface ProgramSource {
  vertex: string;
  /** Declares what `vertex` passes on. It precedes `fragment`. */
  fragmentInputs?: string;
  fragment: string;
}

export interface Program {
  material: RawShaderMaterial;
  /** The uniforms that the compiled program reads. Unknown until its first draw. */
  uniformNames?: string[];
}

const PRELUDE = [
  ...['float', 'int', 'sampler2D'].map(type => `precision highp ${type};`),
  declareIds('MATERIAL', {none: 0, ...MATERIAL_IDS}, MATERIAL_ID_LIMIT),
  declareIds('KIND', OBJECT_KIND_IDS, KIND_ID_LIMIT),
  mathSource,
  noiseSource,
  viewSource,
  sceneSource,
].join('\n');

/** Compiles each pair of shaders once for the life of the page. */
export class ProgramCache {
  private readonly programsByVertex = new Map<string, Map<string, Program>>();

  getProgram({vertex, fragmentInputs = '', fragment}: ProgramSource): Program {
    const programs = this.programsByVertex.get(vertex) ?? new Map<string, Program>();
    const program = programs.get(fragment) ?? {
      material: new RawShaderMaterial({glslVersion: GLSL3, vertexShader: `${PRELUDE}\n${vertex}`, fragmentShader: `${PRELUDE}\n${fragmentInputs}\n${fragment}`}),
    };
    this.programsByVertex.set(vertex, programs.set(fragment, program));
    return program;
  }
}

/** Returns the names of the uniforms that the current program reads. */
export function listActiveUniforms(context: WebGLRenderingContext): string[] {
  const program = context.getParameter(context.CURRENT_PROGRAM) as WebGLProgram;
  const length = context.getProgramParameter(program, context.ACTIVE_UNIFORMS) as number;
  return Array.from({length}, (_, index) => context.getActiveUniform(program, index)!.name.replace('[0]', ''));
}

/** Three only logs a compile error and then draws nothing, which would give a wrong picture. */
export function throwShaderError(context: WebGLRenderingContext, program: WebGLProgram, ...shaders: WebGLShader[]): never {
  const messages = shaders.map(shader => {
    const sourceLines = context.getShaderSource(shader)?.split('\n') ?? [];
    return context.getShaderInfoLog(shader)?.replace(/^ERROR: \d+:(\d+).*$/gm, (message, lineNumber: string) => `${message}\n    ${sourceLines[Number(lineNumber) - 1]}`);
  });
  throw new Error(`A shader failed to compile. ${context.getProgramInfoLog(program)}\n${messages.join('')}`);
}
