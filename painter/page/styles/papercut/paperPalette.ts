import {type Color, interpolate, mixColors, scaleColor} from '@veduta/painter/models/kit';
import {getDesign} from '@veduta/painter/models/scene/design';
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

const HOT_SKY_PAPERS = [0xffc860, 0xffdc88, 0xffecb4, 0xf4f4d8];

/** By day the ramp starts so pale that white and cream buildings would vanish against it. */
function chooseSkyPapers({weather, layout}: SceneContext, ramp: Color[]): Color[] {
  const bluePapers = [0, 0.25, 0.5, 0.75].map(fraction => mixColors(ramp[3], ramp[4], fraction));
  // The backlight is the afterglow. Rose sheets under it would hide floodlit walls.
  if (layout.light.isBlueHour) return [...bluePapers, ...ramp.slice(bluePapers.length)];
  if (layout.light.time !== 'day' || weather.haze > 0) return ramp;
  if (weather.overcast >= 0.5) return [scaleColor(ramp[0], 0.94), mixColors(ramp[2], ramp[3], 0.2), mixColors(ramp[2], ramp[3], 0.65), ...ramp.slice(3)];
  const {horizonPaper} = getDesign(layout, 'papercut');
  // A warm paper pales before it meets the blue, because the two would mix to grey.
  const fairPapers = horizonPaper === undefined ? bluePapers : [...[0, 0.1, 0.4].map(fraction => mixColors(horizonPaper, 0xffffff, fraction)), mixColors(ramp[3], 0xffffff, 0.25)];
  const innerPapers = weather.heat === 1 ? HOT_SKY_PAPERS : fairPapers;
  return [...innerPapers, ...ramp.slice(innerPapers.length)];
}

export function createPaperPalette(scene: SceneContext): PaperPalette {
  const {lighting, weather, layout} = scene;
  const {skyHueShift, backlight} = getDesign(layout, 'papercut');
  const hueShift = skyHueShift * (layout.light.time === 'day' && weather.haze === 0 ? 1 : 0.4);
  // Grey days are cut from tinted paper, and a shift towards violet needs muting.
  const saturationShift = interpolate(-3 * Math.max(0, hueShift), 0.03, weather.overcast);
  const ramp = lighting.skyRamp.map((color, index) =>
    color
      .clone()
      .offsetHSL(hueShift * Math.min(1, index / 3), saturationShift, 0)
      .getHex(),
  );
  const cloud = mixColors(lighting.cloudLitColor.getHex(), ramp[3], layout.light.hasPearlDeck ? 0.45 : 0);
  return {
    sky: chooseSkyPapers(scene, ramp),
    cloud,
    cloudShade: lighting.cloudShadeColor.getHex(),
    vellum: mixColors(mixColors(cloud, ramp[1], 0.5), 0xffffff, 0.15),
    backlight,
  };
}

/** Returns the uniforms of include/paper.glsl. */
export function toPaletteUniforms({sky, vellum, backlight}: PaperPalette): Uniforms {
  return {uSkyPapers: sky.map(toDisplayColor), uVellum: toDisplayColor(vellum), uBacklight: toDisplayColor(backlight)};
}
