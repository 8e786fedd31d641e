import type {Layer, Region, Uniforms} from '@veduta/painter/page/gpu/layer';
import {defineFlags} from '@veduta/painter/page/gpu/shaderSource';
import type {Stage} from '@veduta/painter/page/stage/stage';
import blurRadiusShader from '@veduta/painter/page/styles/miniature/lens/blurRadius.glsl';
import defocusShader from '@veduta/painter/page/styles/miniature/lens/defocus.glsl';
import downsampleShader from '@veduta/painter/page/styles/miniature/lens/downsample.glsl';
import glowShader from '@veduta/painter/page/styles/miniature/lens/glow.glsl';
import highlightsShader from '@veduta/painter/page/styles/miniature/lens/highlights.glsl';
import resolveTownShader from '@veduta/painter/page/styles/miniature/lens/resolveTown.glsl';
import sharpenShader from '@veduta/painter/page/styles/miniature/lens/sharpen.glsl';

const DEFOCUS_PIXELS_PER_UNIT = 5.2;
const GLOW_PIXELS_PER_UNIT = DEFOCUS_PIXELS_PER_UNIT / 2;
/** The steps by which the town is reduced to the blur that sharpening subtracts. */
const SHARPENING_PIXELS_PER_UNIT = [7.8, 3.9, 1.95, 1.1];
/** In view units. */
const GLOW_RADII = {near: 2.4, middle: 6, far: 14};
/** A macro lens softens the front and back of the plinth's town. */
const STUDIO_OPTICS = {blur: 7, sharpRange: 0.034};
/** In view units. A lens whose blur at infinity is below this gives a sharp picture. */
const MIN_VISIBLE_BLUR = 0.08;
/** The share of its blur that a landmark keeps. A second landmark in the distance must stay recognizable. */
const LANDMARK_BLUR = 0.35;

export interface LensImage {
  /** Premultiplied display colors. */
  color: Layer;
  /** The tiles that `color` covers. */
  region: Region;
}

function renderGlow({passes, townArea: area}: Stage, light: Layer): Layer {
  const options = {area, resolution: passes.limitResolution(GLOW_PIXELS_PER_UNIT), format: 'rgba16f'} as const;
  const nearGlow = passes.blurLayer(passes.renderLayer(highlightsShader, {...options, uniforms: {uSource: light}}), GLOW_RADII.near);
  const farGlow = passes.blurLayer(passes.blurLayer(nearGlow, GLOW_RADII.middle), GLOW_RADII.far);
  return passes.renderLayer(glowShader, {...options, uniforms: {uNearGlow: nearGlow, uFarGlow: farGlow}});
}

function renderDefocus({passes, layout, townArea: area}: Stage, light: Layer, region: Region): Uniforms {
  const {blur, sharpRange} = layout.world?.optics ?? STUDIO_OPTICS;
  const options = {area, region, resolution: passes.limitResolution(DEFOCUS_PIXELS_PER_UNIT)};
  const uBlurRadius = passes.renderLayer(blurRadiusShader, {...options, format: 'r8', uniforms: {uAperture: [blur, sharpRange], uLandmarkBlur: LANDMARK_BLUR}});
  return {uBlurRadius, uDefocused: passes.renderLayer(defocusShader, {...options, uniforms: {uSource: light, uBlurRadius}})};
}

function sharpenTown({passes, townArea: area}: Stage, color: Layer, region: Region): Layer {
  const blurred = SHARPENING_PIXELS_PER_UNIT.reduce((source, pixelsPerUnit) => {
    const reduced = passes.createLayer({area, resolution: passes.limitResolution(pixelsPerUnit)});
    passes.drawLayer(reduced, source, region);
    return reduced;
  }, color);
  return passes.renderLayer(sharpenShader, {area, region, uniforms: {uTown: color, uBlurred: blurred}});
}

/** Applies depth of field, bloom and tone mapping to the town's supersampled, encoded `radiance`. Later passes get the bloom as `uGlow`. */
export function applyLens(stage: Stage, radiance: Layer): LensImage {
  const {passes, layout, lighting, townArea: area} = stage;
  const {blur, sharpRange} = layout.world?.optics ?? STUDIO_OPTICS;
  const hasDefocus = blur * (1 - sharpRange) > MIN_VISIBLE_BLUR && !layout.world?.enclosure;
  const hasGlow = lighting.lampLevel > 0;
  const region = stage.findRegion({margin: hasDefocus && layout.world ? 1 : 0});
  const light = passes.renderLayer(downsampleShader, {
    area,
    region: hasDefocus || hasGlow ? region : [],
    resolution: passes.limitResolution(DEFOCUS_PIXELS_PER_UNIT),
    format: 'rgba16f',
    uniforms: {uRadiance: radiance},
  });
  passes.shareUniforms({uGlow: hasGlow ? renderGlow(stage, light) : passes.createEmptyLayer({format: 'rgba16f'})});
  const uniforms = {uRadiance: radiance, ...(hasDefocus && renderDefocus(stage, light, region))};
  const color = passes.renderLayer(defineFlags(resolveTownShader, {HAS_DEFOCUS: hasDefocus}), {area, region, uniforms});
  // An aerial has so much fine detail that more contrast would turn it into noise.
  const isSharpened = layout.profile.hasFineLines && layout.view !== 'aerial';
  return {color: isSharpened ? sharpenTown(stage, color, region) : color, region};
}
