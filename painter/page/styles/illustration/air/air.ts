import {getSine} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import {listFlockSegments} from '@veduta/painter/page/effects/flock';
import {getFadeOpacity, listParticles} from '@veduta/painter/page/effects/particles';
import {listRainRipples, listRainStreaks, listSnowflakes} from '@veduta/painter/page/effects/precipitation';
import {listWindCurls, paintSprites} from '@veduta/painter/page/effects/strokes';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import {fadeAtStripEdges} from '@veduta/painter/page/landscape/animatedStrip';
import type {Stage} from '@veduta/painter/page/stage/stage';
import beamShader from '@veduta/painter/page/styles/illustration/air/beam.glsl';
import fogRibbonShader from '@veduta/painter/page/styles/illustration/air/fogRibbon.glsl';
import {listFogRibbons} from '@veduta/painter/page/styles/illustration/air/fogRibbons';
import splashShader from '@veduta/painter/page/styles/illustration/air/splash.glsl';
import type {PosterInks} from '@veduta/painter/page/styles/illustration/posterInks';
import barShader from '@veduta/painter/page/styles/illustration/shapes/bar.glsl';
import crystalShader from '@veduta/painter/page/styles/illustration/shapes/crystal.glsl';
import sparkleShader from '@veduta/painter/page/styles/illustration/shapes/sparkle.glsl';
import {listBeaconSprites} from '@veduta/painter/page/effects/beacons';

/** A print has few, bold marks. */
const RAIN = {density: 0.26, widthFactor: 1.55};
const SNOW = {density: 0.5, sizeFactor: 1.35, maxSize: 2};

/** Ink is opaque, so a particle shrinks where it would fade. */
function shrinkByOpacity({opacity = 1, ...sprite}: Sprite, factor: number): Sprite {
  return {...sprite, width: sprite.width * factor * opacity, height: sprite.height * factor * opacity};
}

function listRainDashes(stage: Stage, phase: number): Sprite[] {
  return listRainStreaks(stage, phase, RAIN.density).map(({opacity = 1, ...streak}) =>
    fadeAtStripEdges({...streak, width: streak.width * RAIN.widthFactor, opacity: Math.min(0.9, 2.6 * opacity)}, VIEW.bottom),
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

/** Frost glitters in the air when nothing falls through it. Without a sun it stays low, where it cannot be taken for stars. */
function listFrostSparkles({weather, brief, seed}: Stage, phase: number): Sprite[] {
  const count = weather.frost === 1 && brief.phrase.precipitation === 'none' ? 46 : 0;
  return listParticles({name: 'frost', seed, count, cyclesPerLoop: 3}, phase, (random, age) => {
    const size = random.nextBetween(2, 5.5) * getSine(180 * age);
    return {x: random.nextBetween(-66, 66), y: random.nextBetween(-20, weather.sunVisibility > 0 ? 88 : 26), width: size, height: size};
  });
}

/** Draws fog, beams, wind and precipitation in front of the town. */
export function drawAir(stage: Stage, inks: PosterInks, phase: number): void {
  const {passes, frame, lighting} = stage;
  const color = inks.paperInk.clone().lerp(inks.skyInks[0], 0.2 + 0.45 * lighting.darkness);
  const curls = paintSprites(listWindCurls(stage, phase, 0.7 + 0.5 * stage.weather.wind), color);
  // The curls are printed twice, out of register, so that they show on both pale and dark inks.
  const curlShadows = curls.map(segment => ({...segment, y: segment.y - 0.55, color: inks.skyInks[7]}));
  passes.drawSprites(frame, splashShader, listRainRipples(stage, phase, {count: 420, diameter: 3.4}));
  passes.drawSprites(frame, fogRibbonShader, listFogRibbons(stage, inks, phase));
  passes.drawSprites(frame, beamShader, listBeaconSprites(stage, phase).beams);
  passes.drawSprites(frame, barShader, [
    ...paintSprites(listFlockSegments(stage, phase), inks.paperInk),
    ...curlShadows,
    ...curls,
    ...paintSprites(listRainDashes(stage, phase), color),
    ...listSnowDots(stage, phase),
  ]);
  passes.drawSprites(frame, crystalShader, listSnowCrystals(stage, phase));
  passes.drawSprites(frame, sparkleShader, listFrostSparkles(stage, phase));
}
