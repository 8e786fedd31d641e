import {
  AlwaysDepth,
  BackSide,
  type BufferGeometry,
  Camera,
  CustomBlending,
  DoubleSide,
  LessEqualDepth,
  Mesh,
  NoBlending,
  OneFactor,
  OneMinusSrcAlphaFactor,
  WebGLRenderer,
} from 'three';

import {type Layer, toAreaUniform, type Uniforms} from '@veduta/painter/page/gpu/layer';
import {listActiveUniforms, ProgramCache, type ProgramSource, throwShaderError} from '@veduta/painter/page/gpu/programs';
import {assertUniformsSet} from '@veduta/painter/page/gpu/shaderSource';
import {TargetPool} from '@veduta/painter/page/gpu/targetPool';
import {createBillowTexture, createNoiseTexture} from '@veduta/painter/page/gpu/textures';

/** Layers are stored top row first, which reverses the winding of every triangle. */
const SIDES = {front: BackSide, both: DoubleSide};

export interface DrawCall {
  layer: Layer;
  geometry: BufferGeometry;
  program: ProgramSource;
  uniforms: Uniforms;
  /** Blends premultiplied colour over the layer. */
  isBlended: boolean;
  /** The side of each triangle that is drawn. */
  side: keyof typeof SIDES;
  /** Replaces nearer pixels too. */
  ignoresDepth?: boolean;
}

/** The page's WebGL context, and what it keeps from job to job. */
export class Gpu {
  readonly targets = new TargetPool();
  private readonly programs = new ProgramCache();
  private readonly noiseUniforms = {uNoise: createNoiseTexture(), uBillows: createBillowTexture()};
  private readonly renderer = new WebGLRenderer({canvas: new OffscreenCanvas(1, 1), depth: false});
  /** Three requires a camera, but the shaders project for themselves. */
  private readonly camera = new Camera();

  constructor() {
    this.renderer.autoClear = false;
    this.renderer.sortObjects = false;
    this.renderer.setClearColor(0, 0);
    this.renderer.debug.onShaderError = throwShaderError;
  }

  /** Draws and reads one white pixel, because WebGL reports a lost context only some time after the GPU process dies. */
  canDraw(): boolean {
    const context = this.renderer.getContext() as WebGL2RenderingContext;
    const pixel = new Uint8Array(4);
    this.renderer.setRenderTarget(null);
    context.clearBufferfv(context.COLOR, 0, [1, 1, 1, 1]);
    context.readPixels(0, 0, 1, 1, context.RGBA, context.UNSIGNED_BYTE, pixel);
    return pixel.every(value => value === 255);
  }

  /** WebGL reports a failed call, such as one that ran out of memory, only when asked. */
  assertNoError(): void {
    const context = this.renderer.getContext();
    const errorCode = context.getError();
    if (errorCode !== context.NO_ERROR) throw new Error(`WebGL reported error 0x${errorCode.toString(16)}.`);
  }

  /** Starts the queued commands, which a software renderer otherwise leaves until their result is needed. */
  flushCommands(): void {
    this.renderer.getContext().flush();
  }

  clearLayer(layer: Layer): void {
    this.renderer.setRenderTarget(layer.target);
    this.renderer.clear();
  }

  /** Copies a layer of the same size and format, many times faster than a pass would. */
  copyLayer(layer: Layer, source: Layer): void {
    this.renderer.initRenderTarget(layer.target);
    this.renderer.copyTextureToTexture(source.target.texture, layer.target.texture);
  }

  drawGeometry({layer, geometry, program: source, uniforms, isBlended, side, ignoresDepth = false}: DrawCall): void {
    const program = this.programs.getProgram(source);
    const {material} = program;
    const allUniforms: Uniforms = {...this.noiseUniforms, uTargetArea: toAreaUniform(layer.area), uPixelSize: layer.area.width / layer.target.width, ...uniforms};
    for (const [name, value] of Object.entries(allUniforms)) {
      material.uniforms[name] = {value: typeof value === 'object' && 'target' in value ? value.target.texture : value};
    }
    material.blending = isBlended ? CustomBlending : NoBlending;
    material.blendSrc = OneFactor;
    material.blendDst = OneMinusSrcAlphaFactor;
    material.side = SIDES[side];
    material.depthFunc = ignoresDepth ? AlwaysDepth : LessEqualDepth;
    const mesh = new Mesh(geometry, material);
    mesh.frustumCulled = false;
    this.renderer.setRenderTarget(layer.target);
    this.renderer.render(mesh, this.camera);
    program.uniformNames ??= listActiveUniforms(this.renderer.getContext());
    assertUniformsSet(program.uniformNames, allUniforms);
  }

  /** Waits for all drawing, then copies an `rgba8` layer into `image`. */
  readLayer({target}: Layer, image = new ImageData(target.width, target.height)): ImageData {
    this.renderer.readRenderTargetPixels(target, 0, 0, target.width, target.height, image.data);
    return image;
  }
}
