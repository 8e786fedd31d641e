import {clamp, type Color, interpolate, mixColors, scaleColor, smoothStep} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import {listButterflies} from '@veduta/painter/page/effects/butterflies';
import {listSideFireflies, listSideLeaves} from '@veduta/painter/page/effects/drawnAir';
import {createEffect, createSpriteEffect, type EffectLayer, type EffectRenderer, type EffectRenderers} from '@veduta/painter/page/effects/effectRenderers';
import {listFrostSparkles, MAX_SPARKLE_SIZE} from '@veduta/painter/page/effects/frost';
import {getDeckOrigin, getFlash, listBoltSegments} from '@veduta/painter/page/effects/lightning';
import {listParticles} from '@veduta/painter/page/effects/particles';
import {listRainStreaks, listSnowflakes} from '@veduta/painter/page/effects/precipitation';
import {listStars} from '@veduta/painter/page/effects/stars';
import {listGusts} from '@veduta/painter/page/effects/wind';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {Stage} from '@veduta/painter/page/stage/stage';
import ditherFogShader from '@veduta/painter/page/styles/pixel/air/ditherFog.glsl';
import rainShader from '@veduta/painter/page/styles/pixel/air/rain.glsl';
import {BITMAPS, createStamp, createStroke, drawStamps, drawStrokes, type Stamp} from '@veduta/painter/page/styles/pixel/air/stamps';
import {createPixelGrid} from '@veduta/painter/page/styles/pixel/pixelGrid';
import type {PixelStage} from '@veduta/painter/page/styles/pixel/pixelStage';
import flashShader from '@veduta/painter/page/styles/pixel/sky/flash.glsl';

/** Columns per row of a raindrop in calm, breezy and gale winds. Only such ratios give even steps. */
const RAIN_SLOPES = [0.125, 0.25, 0.5];
const LEAF_COLORS = [0x84b854, 0xe09c28, 0xc8643c];
const MIN_BOLT_FLASH = 0.3;
const MIN_DITHERED_VAPOR = 0.5;
/** From the glow to the core. */
const BOLT_LAYERS = [
  {color: 0xb898ff, opacity: 0.2, extraRowCount: 7},
  {color: 0xd8c8ff, opacity: 0.6, extraRowCount: 2},
  {color: 0xffffff, opacity: 1, extraRowCount: 0},
];
/** `offset` and `length` are fractions of a gust's width. */
const GUST_DASHES = [
  {offset: 0, length: 0.3, rowOffset: 0},
  {offset: -0.21, length: 0.07, rowOffset: 0},
  {offset: -0.08, length: 0.16, rowOffset: -3},
];
const MAX_GUST_COUNT = 10;
/** In view units. */
const BOLT_FADE_LENGTH = 9;
const FLASH_SIZE = {width: 130, height: 60};
const GUST_LIFT = 24;
const MIN_RAIN_LENGTH = 3.2;
/** In scene units from the island's center. */
const ISLAND_SPLASH_REACH = 44;

function listStarStamps(stage: Stage, phase: number): Stamp[] {
  return listStars(stage, phase, 0.4)
    .filter(({opacity = 1}) => opacity > 0.28)
    .map(({x, y, opacity = 1, parameters = [0]}) => {
      const bitmap = [BITMAPS.dot, BITMAPS.cross, BITMAPS.sparkle][Math.min(2, Math.floor(parameters[0] * opacity * 3.2))];
      return createStamp(bitmap, x, y, opacity > 0.55 ? 0xfff8e0 : 0x8898d8);
    });
}

function listBoltStrokes(stage: Stage, phase: number): Sprite[] {
  if (getFlash(stage, phase) <= MIN_BOLT_FLASH) return [];
  const {cellSize} = createPixelGrid(stage.layout);
  const [originX, originY] = getDeckOrigin(stage.layout);
  const segments = listBoltSegments(stage, [originX, originY]);
  return BOLT_LAYERS.flatMap(({color, opacity, extraRowCount}) =>
    segments.map(segment =>
      createStroke(
        {
          ...segment,
          opacity: opacity * smoothStep(originY + 1, originY - BOLT_FADE_LENGTH, segment.y),
          width: segment.width + cellSize,
          height: Math.max(cellSize, segment.height) + extraRowCount * cellSize,
        },
        color,
      ),
    ),
  );
}

function drawLightning(stage: Stage, phase: number): void {
  const [x, y] = getDeckOrigin(stage.layout);
  const opacity = getFlash(stage, phase);
  if (opacity > 0) stage.passes.drawSprites(stage.frame, flashShader, [{x, y: y - BOLT_FADE_LENGTH / 2, ...FLASH_SIZE, opacity}]);
  drawStrokes(stage, listBoltStrokes(stage, phase));
}

function getRainColor({colorway}: PixelStage): Color {
  return mixColors(colorway.air, 0xf0f8ff, 0.7);
}

function listRainStrokes(stage: PixelStage, phase: number): Sprite[] {
  const {weather, windSign} = stage;
  const {cellSize, snapPoint} = createPixelGrid(stage.layout);
  const angle = windSign * Math.atan(RAIN_SLOPES[Math.round(weather.wind * (RAIN_SLOPES.length - 1))]);
  const color = getRainColor(stage);
  return listRainStreaks(stage, phase, 0.44)
    .filter(({opacity = 1}) => opacity > 0.1)
    .map(({x, y, height, opacity = 1}) => {
      const center = snapPoint(x, y);
      const size = {width: cellSize * Math.cos(angle), height: Math.max(MIN_RAIN_LENGTH, height * 0.9)};
      return createStroke({...size, x: center.x + cellSize * 0.1, y: center.y, angle, opacity: opacity > 0.44 ? 0.72 : 0.42}, color);
    });
}

function listSplashes(stage: PixelStage, phase: number): Stamp[] {
  const {layout, horizonLevel, toView} = stage;
  return listParticles({name: 'splashes', seed: stage.seed, count: 70 * stage.weather.rainfall, cyclesPerLoop: 10}, phase, (random, age) => {
    const [across, along] = [random.nextBetween(-1, 1), random.nextBetween(-1, 1)];
    const {x, y} = layout.camera.lens
      ? {x: (across * VIEW.width) / 2, y: interpolate(VIEW.bottom, horizonLevel, 0.3 * (along + 1))}
      : toView([across * ISLAND_SPLASH_REACH, 0, along * ISLAND_SPLASH_REACH]);
    return createStamp(age < 0.5 ? BITMAPS.dot : BITMAPS.splash, x, y, mixColors(getRainColor(stage), stage.colorway.air, 0.4));
  });
}

function listFlakeStamps(stage: Stage, phase: number): Stamp[] {
  const bitmaps = [BITMAPS.dot, BITMAPS.block, BITMAPS.cross, BITMAPS.ball, BITMAPS.ball, BITMAPS.crystal];
  return listSnowflakes(stage, phase, 0.62)
    .filter(({opacity = 1}) => opacity > 0.2)
    .map(({x, y, width, opacity = 1}) => createStamp(bitmaps[clamp(Math.floor((width * opacity - 0.3) * 3), 0, bitmaps.length - 1)], x, y, 0xffffff));
}

/** A gust is a level dash with a shorter one behind it. */
function listGustStrokes(stage: PixelStage, phase: number): Sprite[] {
  const {cellSize, snapPoint} = createPixelGrid(stage.layout);
  const color = stage.colorway.clouds[stage.colorway.clouds.length - 1];
  // Leaves, flags and the slant of the rain show a breeze.
  const gusts = stage.weather.gale ? listGusts(stage, phase).slice(0, MAX_GUST_COUNT) : [];
  return gusts.flatMap(({x, y, width, opacity = 1}) =>
    GUST_DASHES.map(({offset, length, rowOffset}) => {
      const center = snapPoint(x + stage.windSign * offset * width, y + GUST_LIFT);
      return createStroke({x: center.x, y: center.y + (rowOffset + 0.5) * cellSize, width: length * width, height: cellSize, opacity: 0.3 * opacity}, color);
    }),
  );
}

function listLeafStamps(stage: Stage, phase: number): Stamp[] {
  return listSideLeaves(stage, phase)
    .filter(({opacity = 1}) => opacity > 0.5)
    .map(({x, y, angle = 0, parameters: [hue] = [0]}) => {
      const color = scaleColor(LEAF_COLORS[Math.floor(hue * LEAF_COLORS.length)], 1 - stage.lighting.darkness * 0.4);
      return createStamp(Math.sin(angle * 2) > 0 ? BITMAPS.risingLeaf : BITMAPS.fallingLeaf, x, y, color);
    });
}

function listButterflyStamps(stage: Stage, phase: number): Stamp[] {
  return listButterflies(stage, phase).map(({x, y, color, hasOpenWings}) => createStamp(hasOpenWings ? BITMAPS.openButterfly : BITMAPS.foldedButterfly, x, y, color));
}

function listFireflyStamps(stage: Stage, phase: number): Stamp[] {
  return listSideFireflies(stage, phase)
    .filter(({opacity = 1}) => opacity > 0.3)
    .map(({x, y, opacity = 1}) => createStamp(opacity > 0.8 ? BITMAPS.cross : BITMAPS.dot, x, y, 0xe8f4a0));
}

function listFrostStamps(stage: Stage, phase: number): Stamp[] {
  const bitmaps = [BITMAPS.dot, BITMAPS.cross, BITMAPS.sparkle];
  return listFrostSparkles(stage, phase).map(({x, y, width}) => createStamp(bitmaps[Math.floor((width / MAX_SPARKLE_SIZE) * bitmaps.length)], x, y, 0xffffff));
}

function drawVapor({passes, frame, townArea, weather}: Stage): void {
  if (Math.max(weather.fog, weather.haze, weather.mist) > MIN_DITHERED_VAPOR) passes.drawSprites(frame, ditherFogShader, [townArea]);
}

function createStampEffect(layer: EffectLayer, listStamps: (stage: PixelStage, phase: number) => Stamp[]): EffectRenderer<PixelStage> {
  return createEffect(layer, (stage, phase) => drawStamps(stage, listStamps(stage, phase)));
}

export const PIXEL_EFFECTS: EffectRenderers<PixelStage> = {
  stars: createStampEffect('backdrop', listStarStamps),
  rainbow: 'skyPass',
  lightning: createEffect('sky', drawLightning),
  splashes: createStampEffect('air', listSplashes),
  vapor: createEffect('air', drawVapor),
  butterflies: createStampEffect('air', listButterflyStamps),
  fireflies: createStampEffect('air', listFireflyStamps),
  gusts: createEffect('sky', (stage, phase) => drawStrokes(stage, listGustStrokes(stage, phase))),
  leaves: createStampEffect('air', listLeafStamps),
  rain: createSpriteEffect('air', rainShader, listRainStrokes),
  snow: createStampEffect('air', listFlakeStamps),
  frost: createStampEffect('sky', listFrostStamps),
  // Smoke is a mesh and birds are movers. Soft glows have no place in a fixed palette.
  smoke: null,
  birds: null,
  beacons: null,
  motes: null,
};
