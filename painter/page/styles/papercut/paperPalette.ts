import {type Color, mixColors} from '@veduta/painter/models/kit';
import type {Uniforms} from '@veduta/painter/page/gpu/layer';
import {toDisplayColor} from '@veduta/painter/page/light/displayColor';
import type {SceneContext} from '@veduta/painter/page/stage/stage';

/** The sRGB colours of the papers that depend on the light. */
export interface PaperPalette {
  /** Eight colours, from the innermost sheet of the sky outwards. */
  sky: Color[];
  cloud: Color;
  cloudShade: Color;
  /** Translucent paper, for fog, mist and haze. */
  vellum: Color;
  /** The light between the sheets after dark. */
  backlight: Color;
}

/** Each seed takes slightly different papers. In turns of the hue circle. */
const SKY_HUE_SHIFTS = [0, -0.035, 0.022, -0.018, 0.04];
const BACKLIGHTS = [0xffa850, 0xff9068, 0xffc070];

export function createPaperPalette({lighting, weather, brief}: SceneContext): PaperPalette {
  const hueShift = SKY_HUE_SHIFTS[brief.seed % SKY_HUE_SHIFTS.length] * (brief.phrase.time === 'day' && weather.haze === 0 ? 1 : 0.4);
  const ramp = lighting.skyRamp.map((color, index) =>
    color
      .clone()
      .offsetHSL(hueShift * Math.min(1, index / 3), 0, 0)
      .getHex(),
  );
  const cloud = lighting.cloudLitColor.getHex();
  const isSunnyDay = brief.phrase.time === 'day' && weather.overcast < 0.5;
  return {
    // The ramp of a fair day starts with the sun's own colour, which only the sun may have.
    sky: isSunnyDay ? [ramp[1], mixColors(ramp[1], ramp[2], 0.65), mixColors(ramp[2], ramp[3], 0.4), ...ramp.slice(3)] : ramp,
    cloud,
    cloudShade: lighting.cloudShadeColor.getHex(),
    vellum: mixColors(mixColors(cloud, ramp[1], 0.5), 0xffffff, 0.15),
    backlight: BACKLIGHTS[brief.seed % BACKLIGHTS.length],
  };
}

/** Returns the uniforms of include/paper.glsl. */
export function toPaletteUniforms({sky, vellum, backlight}: PaperPalette): Uniforms {
  return {uSkyPapers: sky.map(toDisplayColor), uVellum: toDisplayColor(vellum), uBacklight: toDisplayColor(backlight)};
}
