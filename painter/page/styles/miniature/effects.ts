import {createEffect, createSpriteEffect, type EffectRenderers} from '@veduta/painter/page/effects/effectRenderers';
import {listFireflies} from '@veduta/painter/page/effects/fireflies';
import {getFlash, listBoltSegments} from '@veduta/painter/page/effects/lightning';
import {listRainRipples} from '@veduta/painter/page/effects/precipitation';
import {listSmokePuffs} from '@veduta/painter/page/effects/smoke';
import {listStars} from '@veduta/painter/page/effects/stars';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import {defineFlags} from '@veduta/painter/page/gpu/shaderSource';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {listBeaconSprites} from '@veduta/painter/page/effects/beacons';
import beamShader from '@veduta/painter/page/styles/miniature/air/beam.glsl';
import haloShader from '@veduta/painter/page/styles/miniature/air/halo.glsl';
import moteShader from '@veduta/painter/page/styles/miniature/air/mote.glsl';
import {listMotes} from '@veduta/painter/page/styles/miniature/air/motes';
import {listRainSprites, listSnowSprites} from '@veduta/painter/page/styles/miniature/air/precipitation';
import rainStreakShader from '@veduta/painter/page/styles/miniature/air/rainStreak.glsl';
import rippleShader from '@veduta/painter/page/styles/miniature/air/ripple.glsl';
import snowflakeShader from '@veduta/painter/page/styles/miniature/air/snowflake.glsl';
import {listVaporWisps, measureVaporArea} from '@veduta/painter/page/styles/miniature/air/vapor';
import vaporShader from '@veduta/painter/page/styles/miniature/air/vapor.glsl';
import boltShader from '@veduta/painter/page/styles/miniature/sky/bolt.glsl';
import starShader from '@veduta/painter/page/styles/miniature/sky/star.glsl';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

/** Wisps overlap many times, so they are drawn at a low resolution. */
const VAPOR_PIXELS_PER_UNIT = {still: 5, video: 2.2};
/** Sprites are larger than what they depict, to hold its glow. */
const STAR_SPRITE_SCALE = 4;
const STAR_DENSITY = 0.6;
const BOLT_GLOW_SIZE = 22;
/** A whole city has many beacons. */
const DISTANT_HALO_SCALE = 0.5;
/** In view units. ripple.glsl depends on their ratio. */
const RIPPLE_SPRITE_SIZES = {orthographic: 6, perspective: 3};

function listStarSprites(stage: Stage, phase: number): Sprite[] {
  if (stage.weather.rainfall + stage.weather.snowfall > 0) return [];
  return listStars(stage, phase, STAR_DENSITY).map(star => ({...star, width: star.width * STAR_SPRITE_SCALE, height: star.height * STAR_SPRITE_SCALE}));
}

function listBoltSprites(stage: Stage, phase: number): Sprite[] {
  const flash = getFlash(stage, phase);
  if (flash === 0) return [];
  return listBoltSegments(stage).map(segment => ({
    ...segment,
    width: segment.width + BOLT_GLOW_SIZE,
    height: BOLT_GLOW_SIZE,
    opacity: flash,
    parameters: [segment.width, segment.height],
  }));
}

function listRippleSprites(stage: Stage, phase: number): Sprite[] {
  return listRainRipples(stage, phase, {count: 340, diameter: RIPPLE_SPRITE_SIZES[stage.layout.camera.lens ? 'perspective' : 'orthographic']});
}

function prepareRain(stage: Stage): FrameDrawer {
  const shader = defineFlags(rainStreakShader, {IS_LAMPLIT: stage.layout.profile.hasFineLines});
  return phase => stage.passes.drawSprites(stage.frame, shader, listRainSprites(stage, phase));
}

function prepareVapor(stage: Stage): FrameDrawer | null {
  const {passes, frame} = stage;
  if (listVaporWisps(stage, 0).length === 0) return null;
  const vapor = passes.createLayer({
    area: measureVaporArea(stage),
    resolution: passes.limitResolution(VAPOR_PIXELS_PER_UNIT[stage.isAnimated ? 'video' : 'still']),
  });
  return phase => {
    passes.gpu.clearLayer(vapor);
    passes.drawSprites(vapor, vaporShader, listVaporWisps(stage, phase));
    passes.drawLayer(frame, vapor);
  };
}

function drawBeacons(stage: Stage, phase: number): void {
  const {halos, beams} = listBeaconSprites(stage, phase);
  const scale = stage.layout.world ? DISTANT_HALO_SCALE : 1;
  stage.passes.drawSprites(stage.frame, beamShader, beams);
  stage.passes.drawSprites(
    stage.frame,
    haloShader,
    halos.map(halo => ({...halo, width: halo.width * scale, height: halo.height * scale})),
  );
}

export const MINIATURE_EFFECTS: EffectRenderers = {
  stars: createSpriteEffect('backdrop', starShader, listStarSprites),
  rainbow: 'skyPass',
  lightning: createSpriteEffect('sky', boltShader, listBoltSprites),
  splashes: createSpriteEffect('air', rippleShader, listRippleSprites),
  // The single plume of a mild day would look like a fire.
  smoke: createSpriteEffect('air', vaporShader, (stage, phase) => (stage.weather.frost > 0 ? listSmokePuffs(stage, phase) : [])),
  vapor: {layer: 'air', prepareDrawer: prepareVapor},
  beacons: createEffect('air', drawBeacons),
  fireflies: createSpriteEffect('air', moteShader, listFireflies),
  rain: {layer: 'air', prepareDrawer: prepareRain},
  snow: createSpriteEffect('air', snowflakeShader, listSnowSprites),
  motes: createSpriteEffect('air', moteShader, listMotes),
  // A photographed model has no drawn symbols. Its wind shows in flags, trees and waves, its birds are models, and its frost glints on surfaces.
  gusts: null,
  leaves: null,
  birds: null,
  butterflies: null,
  frost: null,
};
