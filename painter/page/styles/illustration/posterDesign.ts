import {Random} from '@veduta/painter/models/kit';
import {getHorizonHeight} from '@veduta/painter/page/landscape/landscape';
import {pickInRotation} from '@veduta/painter/page/landscape/rotation';
import type {Weather} from '@veduta/painter/page/light/weather';
import type {SceneContext} from '@veduta/painter/page/stage/stage';

const FAIR_MOTIFS = ['rings', 'rays', 'lines', 'arches', 'waves'] as const;
const OVERCAST_MOTIFS = ['billows', 'scallops', 'strata'] as const;
/** These suggest no sun. */
const VEILED_MOTIFS = ['lines', 'waves', 'strata'] as const;
export type SkyMotif = (typeof FAIR_MOTIFS)[number] | (typeof OVERCAST_MOTIFS)[number];

/** Turns the sky's hues, in fractions of the colour wheel, tints its horizon, and has a matching ink for a dark title band. */
export interface Colorway {
  hueShift: number;
  horizonTint: number;
  bandInk: number;
}

/** Their number shares no factor with the numbers of motifs, so twelve pictures in a row never repeat a pair. */
const COLORWAYS: readonly Colorway[] = [
  {hueShift: 0, horizonTint: 0xfff4d8, bandInk: 0x9c2c2c},
  {hueShift: -0.048, horizonTint: 0xffe8a0, bandInk: 0x124c4c},
  {hueShift: 0.035, horizonTint: 0xffd0c0, bandInk: 0x40285c},
  {hueShift: -0.025, horizonTint: 0xffc898, bandInk: 0x1a2c54},
];

export interface Disc {
  x: number;
  y: number;
  radius: number;
}

/** The graphic choices of one poster. */
export interface PosterDesign {
  motif: SkyMotif;
  colorway: Colorway;
  cloudShape: 'cumulus' | 'streamlined';
  /** The sun or moon, in view units. */
  disc: Disc;
  hasDarkTitleBand: boolean;
}

type DesignInput = Pick<SceneContext, 'brief' | 'layout' | 'weather' | 'seed'>;

function listMotifs({fog, overcast, sunVisibility, moonVisibility}: Weather): readonly SkyMotif[] {
  if (fog > 0) return VEILED_MOTIFS;
  if (overcast > 0.5) return OVERCAST_MOTIFS;
  return sunVisibility + moonVisibility > 0 ? FAIR_MOTIFS : VEILED_MOTIFS;
}

/** The sun rises on the right and sets on the left, as the light on the town does. */
function placeDisc({brief, layout}: DesignInput, motif: SkyMotif, random: Random): Disc {
  const {x, y} = layout.sky.disc;
  const horizon = getHorizonHeight(layout);
  const {time} = brief.phrase;
  if (time === 'night') return {x, y, radius: random.nextBetween(10, 13)};
  if (motif === 'rings' || motif === 'arches') return {x: 0, y: horizon + (time === 'day' ? 18 : 8), radius: motif === 'rings' ? 43 : 32};
  if (time === 'dawn') return {x: Math.abs(x), y: horizon + 19, radius: random.nextBetween(17, 22)};
  return time === 'golden' ? {x: x * 0.8, y: y - 2, radius: random.nextBetween(22, 29)} : {x, y: y - 3, radius: random.nextBetween(12, 17)};
}

export function designPoster(input: DesignInput): PosterDesign {
  const {brief, weather, seed} = input;
  const random = new Random(seed);
  const motif = pickInRotation(brief, listMotifs(weather));
  const isDry = brief.phrase.precipitation === 'none';
  return {
    motif,
    colorway: pickInRotation(brief, COLORWAYS),
    cloudShape: isDry && ['lines', 'arches', 'strata'].includes(motif) ? 'streamlined' : 'cumulus',
    disc: placeDisc(input, motif, random),
    hasDarkTitleBand: random.nextBoolean(0.6) || brief.phrase.time === 'night' || weather.frost === 1 || weather.snowCover > 0,
  };
}
