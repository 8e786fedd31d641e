import type {Color} from 'three';

import {VIEW} from '@veduta/painter/models/scene/camera';
import {listSideFireflies, listSideLeaves, listWindRibbons} from '@veduta/painter/page/effects/drawnAir';
import {createEffect, createSpriteEffect, type EffectRenderers} from '@veduta/painter/page/effects/effectRenderers';
import {listFlockSegments} from '@veduta/painter/page/effects/flock';
import {listFrostSparkles} from '@veduta/painter/page/effects/frost';
import {getFadeOpacity, listParticles} from '@veduta/painter/page/effects/particles';
import {listRainRipples, listRainStreaks, listSnowflakes} from '@veduta/painter/page/effects/precipitation';
import {listStars} from '@veduta/painter/page/effects/stars';
import {paintSprites} from '@veduta/painter/page/effects/strokes';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import {fadeAtStripEdges} from '@veduta/painter/page/landscape/animatedStrip';
import {toDisplayColor} from '@veduta/painter/page/light/displayColor';
import type {Stage} from '@veduta/painter/page/stage/stage';
import beamShader from '@veduta/painter/page/styles/illustration/air/beam.glsl';
import rainDashShader from '@veduta/painter/page/styles/illustration/air/rainDash.glsl';
import splashShader from '@veduta/painter/page/styles/illustration/air/splash.glsl';
import {mixLeafInks} from '@veduta/painter/page/styles/illustration/foreground/foliage';
import leafShader from '@veduta/painter/page/styles/illustration/foreground/leaf.glsl';
import type {PosterStage} from '@veduta/painter/page/styles/illustration/posterInks';
import barShader from '@veduta/painter/page/styles/illustration/shapes/bar.glsl';
import crystalShader from '@veduta/painter/page/styles/illustration/shapes/crystal.glsl';
import sparkleShader from '@veduta/painter/page/styles/illustration/shapes/sparkle.glsl';
import {listBeaconSprites} from '@veduta/painter/page/effects/beacons';
import {drawLightning} from '@veduta/painter/page/styles/illustration/sky/lightning';

/** A print has few, bold marks. */
const RAIN = {density: 0.26, widthFactor: 1.1, lengthFactor: 1.4};
const SNOW = {density: 0.5, sizeFactor: 1.35, maxSize: 2};
const LEAF_SIZE_FACTOR = 2;
const WIND_RIBBON_THICKNESS = 1.7;
const FIREFLY_SIZE_FACTOR = 0.6;

const FIREFLY_INK = toDisplayColor(0xf4f8a0);

function listStarSparkles(stage: PosterStage, phase: number): Sprite[] {
  return listStars(stage, phase, 0.4).map(star => {
    const [magnitude] = star.parameters ?? [];
    const size = (1.3 + 4.5 * magnitude * Number(star.y < 105)) * (star.opacity ?? 1);
    return {...star, width: size, height: size, color: stage.inks.paperInk, opacity: 1};
  });
}

/** The ink of rain. */
function getAirInk({inks, lighting}: PosterStage): Color {
  return inks.paperInk.clone().lerp(inks.skyInks[0], 0.2 + 0.6 * lighting.darkness);
}

/** Ink is opaque, so a particle shrinks where it would fade. */
function shrinkByOpacity({opacity = 1, ...sprite}: Sprite, factor: number): Sprite {
  return {...sprite, width: sprite.width * factor * opacity, height: sprite.height * factor * opacity};
}

function listRainDashes(stage: Stage, phase: number): Sprite[] {
  return listRainStreaks(stage, phase, RAIN.density).map(({opacity = 1, ...streak}) =>
    fadeAtStripEdges({...streak, width: streak.width * RAIN.widthFactor, height: streak.height * RAIN.lengthFactor, opacity: Math.min(0.8, 2.2 * opacity)}, VIEW.bottom),
  );
}

function listSnowDots(stage: Stage, phase: number): Sprite[] {
  return listSnowflakes(stage, phase, SNOW.density).map(flake => shrinkByOpacity(fadeAtStripEdges(flake, VIEW.bottom), Math.min(SNOW.sizeFactor, SNOW.maxSize / flake.width)));
}

function listSnowCrystals({weather, seed, windSign}: Stage, phase: number): Sprite[] {
  return listParticles({name: 'crystals', seed, count: 16 * weather.snowfall, cyclesPerLoop: 1}, phase, (random, age) => {
    const size = random.nextBetween(4.5, 8.5) * getFadeOpacity(age, 0.12);
    const x = random.nextBetween(-64, 64) + (age - 0.5) * windSign * (4 + 50 * weather.wind);
    return {x, y: random.nextBetween(44, 104) - 24 * age, width: size, height: size, angle: age * random.nextBetween(-3, 3)};
  });
}

function listPrintedRibbons(stage: PosterStage, phase: number): Sprite[] {
  // They would cross the bolt, and the slant of the rain already shows the wind.
  if (stage.weather.lightning > 0) return [];
  return paintSprites(listWindRibbons(stage, phase, WIND_RIBBON_THICKNESS), stage.inks.skyInks[stage.weather.gale && stage.lighting.darkness < 1 ? 2 : 3]);
}

function listPrintedLeaves(stage: PosterStage, phase: number): Sprite[] {
  const leafInks = mixLeafInks(stage, stage.inks);
  const leaves = listSideLeaves(stage, phase);
  return leaves.map((leaf, index) => ({...shrinkByOpacity(leaf, LEAF_SIZE_FACTOR), color: leafInks[1 + (index % 2)]}));
}

function listFireflySparkles(stage: Stage, phase: number): Sprite[] {
  return listSideFireflies(stage, phase).map(firefly => ({...shrinkByOpacity(firefly, FIREFLY_SIZE_FACTOR), color: FIREFLY_INK}));
}

function drawSnow(stage: Stage, phase: number): void {
  stage.passes.drawSprites(stage.frame, barShader, listSnowDots(stage, phase));
  stage.passes.drawSprites(stage.frame, crystalShader, listSnowCrystals(stage, phase));
}

export const ILLUSTRATION_EFFECTS: EffectRenderers<PosterStage> = {
  stars: createSpriteEffect('backdrop', sparkleShader, listStarSparkles),
  rainbow: 'skyPass',
  lightning: createEffect('sky', drawLightning),
  splashes: createSpriteEffect('air', splashShader, (stage, phase) => listRainRipples(stage, phase, {count: 150, diameter: 3.4})),
  // Drawn with the scenery, which a video redraws only in every second frame.
  vapor: 'skyPass',
  beacons: createSpriteEffect('air', beamShader, (stage, phase) => listBeaconSprites(stage, phase).beams),
  birds: createSpriteEffect('air', barShader, (stage, phase) => paintSprites(listFlockSegments(stage, phase), stage.inks.paperInk)),
  fireflies: createSpriteEffect('air', sparkleShader, listFireflySparkles),
  gusts: createSpriteEffect('backdrop', barShader, listPrintedRibbons),
  leaves: createSpriteEffect('air', leafShader, listPrintedLeaves),
  rain: createSpriteEffect('air', rainDashShader, (stage, phase) => paintSprites(listRainDashes(stage, phase), getAirInk(stage))),
  snow: createEffect('air', drawSnow),
  frost: createSpriteEffect('backdrop', sparkleShader, listFrostSparkles),
  // Smoke is a mesh. The other two are too fine for a screen print.
  smoke: null,
  butterflies: null,
  motes: null,
};
