import type {Brief} from '@veduta/domain/brief';
import {type Festival, findFestival, isFireworkDay} from '@veduta/painter/compose/decorations/festivals';
import type {Activity} from '@veduta/painter/compose/town/activity';
import {getBiome, getFoliageState} from '@veduta/painter/compose/town/climate';
import {FIREWORK_RADIUS, RISING_LANTERNS} from '@veduta/painter/models/ground/fixtures/nightSky';
import type {StructureId} from '@veduta/painter/models/ground/structures/registry';
import {type Color, hashSeed, sampleRange} from '@veduta/painter/models/kit';
import {getTreeHeight} from '@veduta/painter/models/nature/trees';
import type {ModelReference} from '@veduta/painter/models/scene/modelReference';

/** A structure to string across streets, at any width and height. */
export interface Garland {
  id: StructureId;
  color: Color;
}

/** A model that stands on its pose, within this radius and height at scale 1. */
export interface Decoration {
  model: ModelReference;
  radius: number;
  height: number;
}

/** What a composer places for the season, the most important first. Whatever finds no room is left out. */
export interface Decorations {
  garland: Garland | null;
  /** For squares and pavements. */
  ground: readonly Decoration[];
  /** For the open sky. Each is a mover that stays about in place. */
  sky: readonly Decoration[];
}

/** One picture in this many has balloons, if the weather allows. It shares no factor with the cycles of viewpoints and plans. */
const BALLOON_PERIOD = 13;

function listCopies(count: number, model: ModelReference, radius: number, height: number): Decoration[] {
  return sampleRange(count, () => ({model, radius, height}));
}

const CHRISTMAS_TREES = listCopies(1, {type: 'fixture', id: 'christmasTree'}, 2.4, 10);
const WINTER_STALLS = listCopies(5, {type: 'fixture', id: 'winterStall'}, 1.7, 3);
const HARVEST_DISPLAYS = listCopies(5, {type: 'fixture', id: 'harvestDisplay'}, 1.1, 1.6);
const FIREWORKS = listCopies(4, {type: 'fixture', id: 'firework'}, FIREWORK_RADIUS, 2 * FIREWORK_RADIUS);
const SKY_LANTERNS = listCopies(3, {type: 'fixture', id: 'risingLanterns'}, RISING_LANTERNS.radius, RISING_LANTERNS.height);
const BALLOONS = listCopies(3, {type: 'prop', id: 'balloon'}, 4, 11);

const STAR_LIGHTS: Garland = {id: 'starLights', color: 0xffd27a};
const RED_LANTERNS: Garland = {id: 'paperLanterns', color: 0xf04430};

const GARLANDS: Record<Festival, Garland | null> = {
  christmas: STAR_LIGHTS,
  winterLights: {...STAR_LIGHTS, color: 0x9cd0ff},
  lunarNewYear: RED_LANTERNS,
  midAutumn: {...RED_LANTERNS, color: 0xf89030},
  lotusLanterns: {...RED_LANTERNS, color: 0xf878b0},
  yiPeng: {...RED_LANTERNS, color: 0xffc850},
  ramadan: {id: 'glassLanterns', color: 0xffc060},
  diwali: {id: 'stringLights', color: 0xffb040},
  dayOfTheDead: {id: 'bunting', color: 0xf89030},
  harvest: null,
  blossom: null,
};

function listGroundDecorations(brief: Brief, festival: Festival | undefined): Decoration[] {
  const foliage = getFoliageState(brief);
  if (festival === 'christmas') return foliage === 'bare' ? [...CHRISTMAS_TREES, ...WINTER_STALLS] : CHRISTMAS_TREES;
  if (festival === 'harvest') return HARVEST_DISPLAYS;
  if (festival !== 'blossom' || foliage !== 'spring') return [];
  const species = getBiome(brief.place) === 'subtropical' ? 'jacaranda' : 'cherry';
  const radius = 2.4;
  return listCopies(7, {type: 'tree', species, foliage, radius}, radius / 2, getTreeHeight(species, radius));
}

function listSkyDecorations(brief: Brief, festival: Festival | undefined, activity: Activity): Decoration[] {
  if (activity.isClearNight && isFireworkDay(brief)) return FIREWORKS;
  if (activity.isClearNight && (festival === 'yiPeng' || festival === 'midAutumn')) return SKY_LANTERNS;
  const isBalloonWeather = activity.isFlyingWeather && brief.phrase.wind === 'calm' && brief.phrase.sky !== 'overcast';
  const isBalloonSeed = (brief.seed + hashSeed(brief.place.id)) % BALLOON_PERIOD === 0;
  return isBalloonWeather && isBalloonSeed && !activity.isSolemn ? BALLOONS : [];
}

export function chooseDecorations(brief: Brief, activity: Activity): Decorations {
  const festival = findFestival(brief);
  return {garland: festival ? GARLANDS[festival] : null, ground: listGroundDecorations(brief, festival), sky: listSkyDecorations(brief, festival, activity)};
}
