import {Color, DataTexture, LinearFilter} from 'three';

import {clamp, sampleRange, splitColor} from '@veduta/painter/models/kit';
import {getDesign} from '@veduta/painter/models/scene/design';
import type {Uniforms} from '@veduta/painter/page/gpu/layer';
import {tintSky} from '@veduta/painter/page/light/backdropTint';
import type {SceneContext} from '@veduta/painter/page/stage/stage';
import {type Colorway, COLORWAYS} from '@veduta/painter/page/styles/pixel/colorways';

/** The position on the shared sky ramp of each color of a colorway's sky, as release 1.0 drew it on a clear day. */
const RELEASE_1_RAMP_POSITIONS = [0.9, 1.6, 2.4, 3.3, 4.3, 5.4, 6.5, 7.6];
const CLOUD_COLOR_COUNT = 6;

/** A version 1 layout names no colorway, and keeps the colors of the shared light. */
function deriveColorway(context: SceneContext): Colorway {
  const {lighting, weather, layout} = context;
  const {skyRamp, cloudShadeColor} = tintSky(context, getDesign(layout, 'pixel').tint);
  const sky = RELEASE_1_RAMP_POSITIONS.map(clearPosition => {
    const position = clamp(clearPosition + 1.2 * lighting.darkness - 0.7 * weather.overcast, 0, skyRamp.length - 1);
    return new Color().lerpColors(skyRamp[Math.floor(position)], skyRamp[Math.ceil(position)], position % 1).getHex();
  });
  return {
    sky,
    clouds: sampleRange(CLOUD_COLOR_COUNT, fraction => new Color().lerpColors(cloudShadeColor, lighting.cloudLitColor, fraction).getHex()),
    lightTint: lighting.litTint.getHex(),
    shadeTint: new Color().lerpColors(lighting.shadeTint, lighting.litTint, 0.3).getHex(),
    air: sky[1],
  };
}

export function resolveColorway(context: SceneContext): Colorway {
  const {colorway} = getDesign(context.layout, 'pixel');
  if (!colorway) return deriveColorway(context);
  return COLORWAYS[context.layout.light.isBlueHour ? 'blueHour' : colorway];
}

function createGradientTexture({passes}: SceneContext, colors: readonly number[]): DataTexture {
  const bytes = colors.flatMap(color => [...splitColor(color), 1].map(channel => Math.round(channel * 255)));
  const texture = new DataTexture(Uint8Array.from(bytes), colors.length, 1);
  return passes.trackResource(Object.assign(texture, {minFilter: LinearFilter, magFilter: LinearFilter, needsUpdate: true}));
}

/** Returns the uniforms of include/colorway.glsl. */
export function createColorwayUniforms(context: SceneContext, {sky, clouds, lightTint, shadeTint, air}: Colorway): Uniforms {
  return {
    uSkyColors: createGradientTexture(context, sky),
    uCloudColors: createGradientTexture(context, clouds),
    uTownLightTint: splitColor(lightTint),
    uTownShadeTint: splitColor(shadeTint),
    uAirColor: splitColor(air),
  };
}
