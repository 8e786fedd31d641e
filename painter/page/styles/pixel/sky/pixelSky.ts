import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';
import type {Color} from '@veduta/painter/models/kit';
import {getFlash, listBoltSegments} from '@veduta/painter/page/effects/lightning';
import {listStars} from '@veduta/painter/page/effects/stars';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import {tintSky} from '@veduta/painter/page/light/backdropTint';
import {toDisplayColor} from '@veduta/painter/page/light/displayColor';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {BITMAPS, createStamp, createStroke, drawStamps} from '@veduta/painter/page/styles/pixel/air/stamps';
import {CELL_SIZE, snapToGrid} from '@veduta/painter/page/styles/pixel/pixelGrid';
import cloudBankShader from '@veduta/painter/page/styles/pixel/sky/cloudBank.glsl';
import ditherSkyShader from '@veduta/painter/page/styles/pixel/sky/ditherSky.glsl';
import {listCumulusPuffs, listFarBanks, listNearBanks} from '@veduta/painter/page/styles/pixel/sky/pixelClouds';
import puffShader from '@veduta/painter/page/styles/pixel/sky/puff.glsl';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

const DAY_SUN_COLORS: Record<WeatherPhrase['warmth'], Color> = {freezing: 0xffffff, cold: 0xfff4c4, mild: 0xffd848, warm: 0xffc028, hot: 0xff9018};
const LOW_SUN_COLORS = {dawn: 0xfff0c8, golden: 0xffec90};
const HAZY_SUN_COLOR: Color = 0xf06030;
/** In view units. */
const DISC_RADII: Record<WeatherPhrase['time'], number> = {day: 6.9, dawn: 8.5, golden: 10, night: 8.1};

function chooseSunColor({weather, brief: {phrase}}: Stage): Color {
  if (weather.haze > 0) return HAZY_SUN_COLOR;
  return phrase.time === 'dawn' || phrase.time === 'golden' ? LOW_SUN_COLORS[phrase.time] : DAY_SUN_COLORS[phrase.warmth];
}

function listStarStamps(stage: Stage, phase: number): Sprite[] {
  return listStars(stage, phase, stage.brief.quality === 'pro' ? 0.8 : 0.4)
    .filter(({opacity = 1}) => opacity > 0.28)
    .map(({x, y, opacity = 1, parameters = [0]}) => {
      const bitmap = [BITMAPS.dot, BITMAPS.cross, BITMAPS.sparkle][Math.min(2, Math.floor(parameters[0] * opacity * 3.2))];
      return createStamp(bitmap, x, y, opacity > 0.55 ? 0xfff8e0 : 0x8898d8);
    });
}

function listBoltStrokes(stage: Stage): Sprite[] {
  const segments = listBoltSegments(stage);
  const createStrokes = (color: Color, extraWidth: number): Sprite[] =>
    segments.map(segment => createStroke({...segment, width: segment.width + CELL_SIZE, height: Math.max(CELL_SIZE, segment.height * 1.4) + extraWidth}, color));
  return [...createStrokes(0xf8c838, 2 * CELL_SIZE), ...createStrokes(0xffffff, 0)];
}

export function preparePixelSky(stage: Stage): {drawSky: FrameDrawer; drawNearClouds: FrameDrawer} {
  const {passes, frame, layout, weather} = stage;
  const {time} = stage.brief.phrase;
  const {x, y} = snapToGrid(layout.sky.disc.x, layout.sky.disc.y);
  const disc = {
    uDiscCenter: [x, y],
    uDiscRadius: DISC_RADII[time] * (time === 'day' ? 1 + 0.5 * weather.heat : 1),
    uDiscColor: toDisplayColor(chooseSunColor(stage)),
  };
  const {skyRamp, cloudShadeColor} = tintSky(stage);
  passes.shareUniforms({uSkyRamp: skyRamp, uCloudShadeColor: cloudShadeColor});
  return {
    drawSky(phase) {
      const flash = getFlash(stage, phase);
      passes.fillLayer(frame, ditherSkyShader, {uniforms: {...disc, uFlash: flash}});
      drawStamps(stage, listStarStamps(stage, phase));
      passes.drawSprites(frame, cloudBankShader, listFarBanks(stage, phase));
      if (flash > 0.3) drawStamps(stage, listBoltStrokes(stage));
      passes.drawSprites(frame, puffShader, listCumulusPuffs(stage, phase));
    },
    drawNearClouds: phase => passes.drawSprites(frame, cloudBankShader, listNearBanks(stage, phase)),
  };
}
