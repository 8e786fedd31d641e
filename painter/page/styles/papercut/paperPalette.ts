import {type Color, interpolate, mixColors, sampleRange, scaleColor} from '@veduta/painter/models/kit';
import {getDesign, type PaperSet} from '@veduta/painter/models/scene/design';
import type {Uniforms} from '@veduta/painter/page/gpu/layer';
import {toDisplayColor} from '@veduta/painter/page/light/displayColor';
import type {SceneContext} from '@veduta/painter/page/stage/stage';

/** A picture's sRGB colors. `sky` has `SKY_PAPER_COUNT` of them. */
export interface PaperPalette extends PaperSet {
  /** Translucent paper, for fog, mist and haze. */
  vellum: Color;
  /** The light between the sheets after dark. */
  backlight: Color;
  shadow: Color;
  /** From 0 to 1: how far the `land` papers replace the models' own colors. */
  toning: number;
}

/** Equal to the length of `uSkyPapers` in include/paper.glsl. */
const SKY_PAPER_COUNT = 8;
const HOT_SKY_PAPERS = [0xffc860, 0xffdc88, 0xffecb4, 0xf4f4d8];
const RELEASE_1_TONING = 0.45;

/** By day the ramp starts so pale that white and cream buildings would vanish against it. */
function chooseRelease1Sky({weather, layout}: SceneContext, ramp: Color[]): Color[] {
  if (layout.light.time !== 'day' || weather.haze > 0) return ramp;
  if (weather.overcast >= 0.5) return [scaleColor(ramp[0], 0.94), mixColors(ramp[2], ramp[3], 0.2), mixColors(ramp[2], ramp[3], 0.65), ...ramp.slice(3)];
  const innerPapers = weather.heat === 1 ? HOT_SKY_PAPERS : [0, 0.25, 0.5, 0.75].map(fraction => mixColors(ramp[3], ramp[4], fraction));
  return [...innerPapers, ...ramp.slice(innerPapers.length)];
}

/** Derives the papers of a version 1 layout from its light. */
function createRelease1Papers(scene: SceneContext): PaperSet {
  const {lighting, weather, layout} = scene;
  const hueShift = getDesign(layout, 'papercut').skyHueShift * (layout.light.time === 'day' && weather.haze === 0 ? 1 : 0.4);
  // Grey days are cut from tinted paper, and a shift towards violet needs muting.
  const saturationShift = interpolate(-3 * Math.max(0, hueShift), 0.03, weather.overcast);
  const ramp = lighting.skyRamp.map((color, index) =>
    color
      .clone()
      .offsetHSL(hueShift * Math.min(1, index / 3), saturationShift, 0)
      .getHex(),
  );
  return {
    sky: chooseRelease1Sky(scene, ramp),
    land: ramp.slice(4),
    cloud: lighting.cloudLitColor.getHex(),
    cloudShade: lighting.cloudShadeColor.getHex(),
    light: mixColors(lighting.litTint.getHex(), 0xffffff, 0.3 * (1 - lighting.darkness)),
  };
}

function resampleColors(colors: readonly Color[], count: number): Color[] {
  return sampleRange(count, fraction => {
    const position = fraction * (colors.length - 1);
    return mixColors(colors[Math.floor(position)], colors[Math.ceil(position)], position % 1);
  });
}

export function createPaperPalette(scene: SceneContext): PaperPalette {
  const {papers: storedPapers, backlight} = getDesign(scene.layout, 'papercut');
  const papers = storedPapers ?? createRelease1Papers(scene);
  const sky = resampleColors(papers.sky, SKY_PAPER_COUNT);
  return {
    ...papers,
    sky,
    vellum: mixColors(papers.cloud, sky[1], 0.35),
    backlight,
    shadow: scaleColor(mixColors(papers.land[2], 0x401870, 0.45), 0.62),
    toning: storedPapers ? 1 : RELEASE_1_TONING,
  };
}

/** Returns the uniforms of include/paper.glsl. */
export function toPaletteUniforms({sky, land, light, vellum, backlight, shadow, toning}: PaperPalette): Uniforms {
  return {
    uSkyPapers: sky.map(toDisplayColor),
    uLandPapers: land.map(toDisplayColor),
    uPaperLight: toDisplayColor(light),
    uVellum: toDisplayColor(vellum),
    uBacklight: toDisplayColor(backlight),
    uPaperShadow: toDisplayColor(shadow),
    uToning: toning,
  };
}
