import {listFireflies} from '@veduta/painter/page/effects/fireflies';
import {listRainRipples, listRainStreaks, listSnowflakes} from '@veduta/painter/page/effects/precipitation';
import {listSmokePuffs} from '@veduta/painter/page/effects/smoke';
import {listBlownLeaves, listGusts} from '@veduta/painter/page/effects/wind';
import type {ViewRect} from '@veduta/painter/page/gpu/layer';
import {FRAME_AREA} from '@veduta/painter/page/stage/projection';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {listBeaconSprites} from '@veduta/painter/page/effects/beacons';
import beamShader from '@veduta/painter/page/styles/miniature/air/beam.glsl';
import gustShader from '@veduta/painter/page/styles/miniature/air/gust.glsl';
import haloShader from '@veduta/painter/page/styles/miniature/air/halo.glsl';
import leafShader from '@veduta/painter/page/styles/miniature/air/leaf.glsl';
import moteShader from '@veduta/painter/page/styles/miniature/air/mote.glsl';
import {listMotes} from '@veduta/painter/page/styles/miniature/air/motes';
import rainStreakShader from '@veduta/painter/page/styles/miniature/air/rainStreak.glsl';
import rippleShader from '@veduta/painter/page/styles/miniature/air/ripple.glsl';
import snowflakeShader from '@veduta/painter/page/styles/miniature/air/snowflake.glsl';
import {listVaporWisps} from '@veduta/painter/page/styles/miniature/air/vapor';
import vaporShader from '@veduta/painter/page/styles/miniature/air/vapor.glsl';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

/** Each holds all the wisps of its weather. */
const FOG_AREA: ViewRect = {...FRAME_AREA, y: 6, height: 148};
const MIST_AREA: ViewRect = {...FRAME_AREA, y: 24, height: 60};
/** Wisps overlap many times, so they are drawn at a low resolution. */
const VAPOR_PIXELS_PER_UNIT = {still: 5, video: 2.2};

/** Returns what draws everything in front of the town: smoke, fog, beacons, wind and precipitation. */
export function prepareAir(stage: Stage): FrameDrawer {
  const {passes, frame, weather} = stage;
  const vapor = passes.createLayer({
    area: weather.fog + weather.haze > 0 ? FOG_AREA : MIST_AREA,
    resolution: Math.min(1, VAPOR_PIXELS_PER_UNIT[stage.renderMovers ? 'video' : 'still'] / passes.pixelsPerUnit),
  });

  return phase => {
    passes.drawSprites(frame, rippleShader, listRainRipples(stage, phase, {count: 340, diameter: 6}));
    passes.drawSprites(frame, vaporShader, listSmokePuffs(stage, phase));
    const wisps = listVaporWisps(stage, phase);
    if (wisps.length > 0) {
      passes.gpu.clearLayer(vapor);
      passes.drawSprites(vapor, vaporShader, wisps);
      passes.drawLayer(frame, vapor);
    }

    const {halos, beams} = listBeaconSprites(stage, phase);
    passes.drawSprites(frame, beamShader, beams);
    passes.drawSprites(frame, haloShader, halos);
    passes.drawSprites(frame, gustShader, listGusts(stage, phase));
    if (weather.snowCover === 0 && weather.frost < 1) passes.drawSprites(frame, leafShader, listBlownLeaves(stage, phase));
    passes.drawSprites(frame, rainStreakShader, listRainStreaks(stage, phase));
    passes.drawSprites(frame, snowflakeShader, listSnowflakes(stage, phase));
    passes.drawSprites(frame, moteShader, listFireflies(stage, phase));
    if (stage.brief.quality === 'pro') passes.drawSprites(frame, moteShader, listMotes(stage, phase));
  };
}
