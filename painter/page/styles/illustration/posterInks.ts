import type {Color} from 'three';

import {interpolate} from '@veduta/painter/models/kit';
import type {Light} from '@veduta/painter/models/scene/appearance';
import {toDisplayColor} from '@veduta/painter/page/light/displayColor';
import type {SceneContext, Stage} from '@veduta/painter/page/stage/stage';
import type {Colorway, PosterDesign, PosterPalette} from '@veduta/painter/models/scene/design';

/** The inks that follow the hour and the weather, in display space. Every pass has each as a uniform, such as `uKeyInk`. */
export interface PosterInks {
  /** From the horizon or the sun outwards. */
  skyInks: Color[];
  /** The darkest ink, for outlines. */
  keyInk: Color;
  paperInk: Color;
  bandInk: Color;
  /** For rules and small lettering: gold for Pro, and coral for Standard. */
  accentInk: Color;
  sunInk: Color;
  sunShadeInk: Color;
  cloudInk: Color;
  cloudShadeInk: Color;
  /** What distance fades things to. */
  distanceInk: Color;
  /** Of the banks of fog, mist and haze. */
  vaporInk: Color;
  /** Transparent inks that are overprinted on the town's lit and shaded sides. */
  lightInk: Color;
  shadeInk: Color;
}

export interface PosterStage extends Stage {
  inks: PosterInks;
}

const PAPER = 0xfdf2d8;
const KEY = 0x151c3c;
const ACCENT_INKS = {coral: 0xec8458, gold: 0xe4ac3c};
/** The turn of hue from each sky ink to the next, which keeps haze from darkening to brown. */
const HAZE_REDDENING = 0.012;
/** At night, haze glows with the town's lamps. */
const NIGHT_HAZE_INKS = [0xf8bc88, 0xe89878, 0xc87478, 0xa05878, 0x7c4474, 0x5c3868, 0x402c5c, 0x2c244c];

/** Under a deck, clouds take this much of its ink, because white ones would read as fair weather. */
const DECK_SHARE = 0.6;
const SUN_INKS: Record<Light['time'], [face: number, shade: number]> = {
  dawn: [0xfffbe4, 0xffb8b0],
  day: [0xffe6a0, 0xffb070],
  golden: [0xffdc6c, 0xf8683c],
  night: [0xfff4d0, 0xf8dc9c],
};
const HOT_SUN_INKS = [0xffc030, 0xf4582c];
/** In fog and frost. */
const PALE_SUN_INKS = [0xfffef4, 0xf8dcd8];

/** Outside the day a colorway is weaker, so that dawn and dusk keep their own hues. */
const COLORWAY_STRENGTHS: Record<Light['time'], number> = {day: 1, dawn: 0.35, golden: 0.35, night: 0.5};

const PALETTE_HUE_SHIFT_FACTOR = 0.25;
const MIN_NIGHT_DARKNESS = 0.8;

function listSkyInks({layout, lighting, weather}: SceneContext, {hueShift, horizonTint}: Colorway): Color[] {
  const strength = COLORWAY_STRENGTHS[layout.light.time] * (1 - 0.7 * Math.max(weather.haze, weather.frost, weather.heat));
  // Rain turns the sky towards green, so its colorways lean the other way.
  const shift = interpolate(hueShift, 0.02 + hueShift / 2, weather.wetness) * strength;
  const tintFraction = 0.7 * strength * (1 - lighting.darkness) ** 2 * (1 - 0.4 * weather.overcast);
  return lighting.skyRamp.map((color, index) => {
    const ink = toDisplayColor(color).offsetHSL(
      shift * Math.min(1, index / 3) - HAZE_REDDENING * weather.haze * index,
      0.05 * weather.overcast + 0.14 * weather.haze - 0.01,
      -0.009 * index * (1 - lighting.darkness),
    );
    return ink.lerp(toDisplayColor(horizonTint), tintFraction * Math.max(0, 1 - Math.abs(index - 1.4) / 2.2));
  });
}

/** Returns the inks that a palette replaces. */
function mixPaletteInks({lighting}: SceneContext, {sky, light, shade}: PosterPalette): Pick<PosterInks, 'cloudInk' | 'cloudShadeInk' | 'lightInk' | 'shadeInk'> {
  const isDark = lighting.darkness > MIN_NIGHT_DARKNESS;
  return {
    cloudInk: isDark ? toDisplayColor(sky[1]).lerp(toDisplayColor(sky[2]), 0.6) : toDisplayColor(sky[0]).lerp(toDisplayColor(sky[1]), 0.2),
    cloudShadeInk: toDisplayColor(sky[3]),
    lightInk: toDisplayColor(light),
    shadeInk: toDisplayColor(shade),
  };
}

export function mixPosterInks(context: SceneContext, {colorway, palette}: PosterDesign): PosterInks {
  const {layout, lighting, weather} = context;
  const clearInks = palette ? palette.sky.map(ink => toDisplayColor(ink).offsetHSL(PALETTE_HUE_SHIFT_FACTOR * colorway.hueShift, 0, 0)) : listSkyInks(context, colorway);
  const nightHaze = layout.light.time === 'night' ? weather.haze : 0;
  const skyInks = clearInks.map((ink, index) => ink.lerp(toDisplayColor(NIGHT_HAZE_INKS[index]), 0.85 * nightHaze));
  const [sunInk, sunShadeInk] = SUN_INKS[layout.light.time].map((ink, index) =>
    toDisplayColor(ink)
      .lerp(toDisplayColor(HOT_SUN_INKS[index]), weather.sunVisibility > 0 ? Math.max(0.9 * weather.heat, 0.7 * weather.haze) : 0.3 * weather.haze)
      .lerp(toDisplayColor(PALE_SUN_INKS[index]), Math.max(weather.fog, layout.light.time === 'day' ? weather.frost * (1 - weather.haze) : 0)),
  );
  const cloudInk = toDisplayColor(lighting.cloudLitColor)
    .lerp(toDisplayColor(PAPER), 0.25 * weather.sunVisibility)
    .lerp(skyInks[0], layout.light.time === 'night' ? 0.6 : 0)
    .lerp(skyInks[2], DECK_SHARE * weather.overcast);
  return {
    skyInks,
    keyInk: toDisplayColor(KEY)
      .lerp(skyInks[7], 0.2)
      .multiplyScalar(1 - 0.3 * lighting.darkness),
    paperInk: toDisplayColor(PAPER),
    accentInk: toDisplayColor(layout.profile.hasOrnaments ? ACCENT_INKS.gold : ACCENT_INKS.coral),
    bandInk: toDisplayColor(colorway.bandInk).lerp(toDisplayColor(KEY), 0.75 * lighting.darkness),
    sunInk,
    sunShadeInk,
    cloudInk,
    cloudShadeInk: toDisplayColor(lighting.cloudShadeColor).lerp(skyInks[3], 0.25 + 0.4 * lighting.darkness),
    distanceInk: skyInks[3].clone().lerp(cloudInk, 0.3 * weather.fog),
    vaporInk: skyInks[1].clone().lerp(skyInks[0], 0.6 * (1 - lighting.darkness)),
    lightInk: toDisplayColor(lighting.litTint),
    shadeInk: toDisplayColor(lighting.shadeTint),
    ...(palette && mixPaletteInks(context, palette)),
  };
}
