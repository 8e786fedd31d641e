import type {BufferGeometry} from 'three';

import type {Size} from '@veduta/domain/framing';
import {createSpriteGeometry} from '@veduta/painter/page/gpu/geometry';
import type {DrawCall, Gpu} from '@veduta/painter/page/gpu/gpu';
import {type Layer, type Region, type Sprite, toAreaUniform, type Uniforms, type ViewRect} from '@veduta/painter/page/gpu/layer';
import type {ProgramSource} from '@veduta/painter/page/gpu/programs';
import type {TargetOptions} from '@veduta/painter/page/gpu/targetPool';
import blurShader from '@veduta/painter/page/shaders/passes/blur.glsl';
import clearShader from '@veduta/painter/page/shaders/passes/clear.glsl';
import copyShader from '@veduta/painter/page/shaders/passes/copy.glsl';
import depthFragmentShader from '@veduta/painter/page/shaders/programs/depth.fragment.glsl';
import depthVertexShader from '@veduta/painter/page/shaders/programs/depth.vertex.glsl';
import meshInputs from '@veduta/painter/page/shaders/programs/mesh.inputs.glsl';
import meshVertexShader from '@veduta/painter/page/shaders/programs/mesh.vertex.glsl';
import spriteInputs from '@veduta/painter/page/shaders/programs/sprite.inputs.glsl';
import spriteVertexShader from '@veduta/painter/page/shaders/programs/sprite.vertex.glsl';

export interface LayerOptions extends TargetOptions {
  area: ViewRect;
  /** A multiple of the frame's resolution, or a size in pixels. */
  resolution?: number | Size;
}

export interface PassOptions {
  uniforms?: Uniforms;
  /** Defaults to the whole layer. */
  region?: Region;
}

/** A fragment shader that reads mesh.inputs.glsl, or a program with a vertex shader of its own. */
export type MeshShader = string | ProgramSource;

/** Draws the passes of one job, and owns their resources. */
export class PassRenderer {
  private readonly sharedUniforms: Uniforms = {};
  private readonly resources: {dispose(): void}[] = [];

  constructor(
    readonly gpu: Gpu,
    /** The frame's pixels per view unit. */
    readonly pixelsPerUnit: number,
    /** Keeping the render targets for the next job saves time, and freeing them saves memory. */
    private readonly targetPolicy: 'keep' | 'free',
  ) {
    if (targetPolicy === 'free') gpu.targets.disposeFreeTargets();
  }

  /** Sets uniforms for all later passes. */
  shareUniforms(uniforms: Uniforms): void {
    Object.assign(this.sharedUniforms, uniforms);
  }

  /** Disposes of a texture or geometry when the job ends. */
  trackResource<Resource extends {dispose(): void}>(resource: Resource): Resource {
    this.resources.push(resource);
    return resource;
  }

  /** Returns a transparent layer. */
  createLayer({area, resolution = 1, ...targetOptions}: LayerOptions): Layer {
    const size = typeof resolution === 'number' ? this.getPixelSize(area, resolution) : resolution;
    const layer = {area, target: this.gpu.targets.acquireTarget(size, targetOptions)};
    this.gpu.clearLayer(layer);
    return layer;
  }

  /** Returns a tiny transparent layer, for a sampler whose effect is absent. Mesa would recompile for a size that is a power of two. */
  createEmptyLayer(options: TargetOptions = {}): Layer {
    return this.createLayer({...options, area: {x: 0, y: 0, width: 1, height: 1}, resolution: {width: 3, height: 3}});
  }

  /** Returns the `resolution` of a layer that has at most `maxPixelsPerUnit`, and no more than the frame. */
  limitResolution(maxPixelsPerUnit: number): number {
    return Math.min(1, maxPixelsPerUnit / this.pixelsPerUnit);
  }

  /** Returns a new layer that holds the output of `shader`. */
  renderLayer(shader: string, {uniforms, region, ...layerOptions}: LayerOptions & PassOptions): Layer {
    const layer = this.createLayer(layerOptions);
    this.fillLayer(layer, shader, {uniforms, region});
    return layer;
  }

  /** Ends the use of a large intermediate layer, which can lower the job's peak memory. */
  disposeLayer(layer: Layer): void {
    if (this.targetPolicy === 'free') this.gpu.targets.disposeTarget(layer.target);
  }

  /** Replaces pixels of `layer` with the output of `shader`. */
  fillLayer(layer: Layer, shader: string, {uniforms = {}, region = [layer.area]}: PassOptions = {}): void {
    this.drawQuads(layer, shader, region, uniforms, {isBlended: false});
  }

  /** Makes part of `layer` transparent, and resets its depth. */
  clearRegion(layer: Layer, region: Region): void {
    this.drawQuads(layer, clearShader, region, {}, {isBlended: false, ignoresDepth: true});
  }

  /** Blends the premultiplied output of `shader` over `layer`, inside each sprite. An alpha of 0 adds light. */
  drawSprites(layer: Layer, shader: string, sprites: readonly Sprite[], uniforms: Uniforms = {}): void {
    this.drawQuads(layer, shader, sprites, uniforms, {isBlended: true});
  }

  /** Blends the premultiplied `source` over `layer`. */
  drawLayer(layer: Layer, source: Layer, region: Region = [source.area]): void {
    this.drawSprites(layer, copyShader, region, {uSource: source, uSourceArea: toAreaUniform(source.area)});
  }

  /** Returns a Gaussian blur of `source` that reaches `radius` view units, at the lowest resolution that holds it. */
  blurLayer(source: Layer, radius: number): Layer {
    const tapSpacing = radius / 6;
    const options = {area: source.area, resolution: Math.min(1, 1 / (tapSpacing * this.pixelsPerUnit)), format: 'rgba16f'} as const;
    const horizontalBlur = this.renderLayer(blurShader, {...options, uniforms: {uSource: source, uStep: [tapSpacing / source.area.width, 0]}});
    return this.renderLayer(blurShader, {...options, uniforms: {uSource: horizontalBlur, uStep: [0, tapSpacing / source.area.height]}});
  }

  /** Draws a mesh through the scene's camera into a layer that has depth. */
  drawMesh(layer: Layer, shader: MeshShader, geometry: BufferGeometry, uniforms: Uniforms = {}): void {
    const program = typeof shader === 'string' ? {vertex: meshVertexShader, fragmentInputs: meshInputs, fragment: shader} : shader;
    this.gpu.drawGeometry({layer, geometry, program, uniforms: {...this.sharedUniforms, ...uniforms}, isBlended: false, side: 'front'});
  }

  /** Draws only the depth of a mesh, through the camera in `uniforms.uProjectionBasis`. */
  drawMeshDepth(layer: Layer, geometry: BufferGeometry, uniforms: Uniforms, {isDoubleSided}: {isDoubleSided: boolean}): void {
    const program = {vertex: depthVertexShader, fragmentInputs: '', fragment: depthFragmentShader};
    this.gpu.drawGeometry({layer, geometry, program, uniforms, isBlended: false, side: isDoubleSided ? 'both' : 'front'});
  }

  dispose(): void {
    for (const resource of this.resources) resource.dispose();
    this.gpu.targets.releaseTargets();
    if (this.targetPolicy === 'free') this.gpu.targets.disposeFreeTargets();
    this.gpu.flushCommands();
  }

  private getPixelSize({width, height}: Size, resolution: number): Size {
    const toPixels = (length: number): number => Math.max(1, Math.round(length * this.pixelsPerUnit * resolution));
    return {width: toPixels(width), height: toPixels(height)};
  }

  private drawQuads(layer: Layer, shader: string, sprites: readonly Sprite[], uniforms: Uniforms, options: Pick<DrawCall, 'isBlended' | 'ignoresDepth'>): void {
    if (sprites.length === 0) return;
    const geometry = createSpriteGeometry(sprites);
    const program = {vertex: spriteVertexShader, fragmentInputs: spriteInputs, fragment: shader};
    this.gpu.drawGeometry({layer, geometry, program, uniforms: {...this.sharedUniforms, ...uniforms}, side: 'both', ...options});
    geometry.dispose();
  }
}
