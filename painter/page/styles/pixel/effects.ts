import {clamp, type Color, mixColors, scaleColor} from '@veduta/painter/models/kit';
import {listButterflies} from '@veduta/painter/page/effects/butterflies';
import {listSideFireflies, listSideLeaves, listWindPaths} from '@veduta/painter/page/effects/drawnAir';
import {createEffect, type EffectLayer, type EffectRenderer, type EffectRenderers} from '@veduta/painter/page/effects/effectRenderers';
import {listFrostSparkles, MAX_SPARKLE_SIZE} from '@veduta/painter/page/effects/frost';
import {getFlash, listBoltSegments} from '@veduta/painter/page/effects/lightning';
import {listParticles} from '@veduta/painter/page/effects/particles';
import {listRainStreaks, listSnowflakes} from '@veduta/painter/page/effects/precipitation';
import {listStars} from '@veduta/painter/page/effects/stars';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {Stage} from '@veduta/painter/page/stage/stage';
import ditherFogShader from '@veduta/painter/page/styles/pixel/air/ditherFog.glsl';
import {BITMAPS, createStamp, createStroke, drawStamps, drawStrokes, type Stamp} from '@veduta/painter/page/styles/pixel/air/stamps';
import {createPixelGrid} from '@veduta/painter/page/styles/pixel/pixelGrid';

/** Columns per row of a raindrop in calm, breezy and gale winds. Only such ratios give even steps. */
const RAIN_SLOPES = [0.25, 0.5, 1];
const LEAF_COLORS = [0x84b854, 0xe09c28, 0xc8643c];
const MIN_BOLT_FLASH = 0.3;
const MIN_DITHERED_VAPOR = 0.5;
/** Enough for an unbroken line on the finer grid. */
const GUST_POINT_COUNT = 260;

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
  const segments = listBoltSegments(stage);
  const createStrokes = (color: Color, extraWidth: number): Sprite[] =>
    segments.map(segment => createStroke({...segment, width: segment.width + cellSize, height: Math.max(cellSize, segment.height * 1.4) + extraWidth}, color));
  return [...createStrokes(0xf8c838, 2 * cellSize), ...createStrokes(0xffffff, 0)];
}

function listRainStrokes(stage: Stage, phase: number): Sprite[] {
  const {weather, lighting, windSign} = stage;
  const {cellSize, snapPoint} = createPixelGrid(stage.layout);
  const angle = windSign * Math.atan(RAIN_SLOPES[Math.round(weather.wind * (RAIN_SLOPES.length - 1))]);
  const isPaleSky = weather.rainfall < 0.3 && lighting.darkness < 0.5;
  const nearColor = isPaleSky ? 0x4878c0 : mixColors(lighting.cloudLitColor.getHex(), 0xd8f0ff, 0.6);
  const farColor = mixColors(nearColor, lighting.skyRamp[3].getHex(), 0.45);
  return listRainStreaks(stage, phase, 0.26)
    .filter(({opacity = 1}) => opacity > 0.1)
    .map(({x, y, height, opacity = 1}) => {
      const center = snapPoint(x, y);
      const streak = {x: center.x + cellSize * 0.1, y: center.y, width: cellSize * Math.cos(angle), height: height * 0.68, angle};
      return createStroke(streak, opacity > 0.37 ? nearColor : farColor);
    });
}

function listSplashes(stage: Stage, phase: number): Stamp[] {
  return listParticles({name: 'splashes', seed: stage.seed, count: 70 * stage.weather.rainfall, cyclesPerLoop: 10}, phase, (random, age) => {
    const {x, y} = stage.toView([random.nextBetween(-44, 44), 0, random.nextBetween(-44, 44)]);
    return createStamp(age < 0.5 ? BITMAPS.dot : BITMAPS.splash, x, y, mixColors(stage.lighting.cloudLitColor.getHex(), 0xd8f0ff, 0.5));
  });
}

function listFlakeStamps(stage: Stage, phase: number): Stamp[] {
  const bitmaps = [BITMAPS.dot, BITMAPS.block, BITMAPS.cross, BITMAPS.ball, BITMAPS.ball, BITMAPS.crystal];
  return listSnowflakes(stage, phase, 0.62)
    .filter(({opacity = 1}) => opacity > 0.2)
    .map(({x, y, width, opacity = 1}) => createStamp(bitmaps[clamp(Math.floor((width * opacity - 0.3) * 3), 0, bitmaps.length - 1)], x, y, 0xffffff));
}

function listGustStamps(stage: Stage, phase: number): Stamp[] {
  const {cloudLitColor, skyRamp} = stage.lighting;
  const color = mixColors(skyRamp[3].getHex(), cloudLitColor.getHex(), stage.weather.wind);
  return listWindPaths(stage, phase, GUST_POINT_COUNT).flatMap(points =>
    points.map(([x, y], index) => createStamp(Math.abs(index / points.length - 0.5) < 0.2 ? BITMAPS.block : BITMAPS.dot, x, y, color)),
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

/** A bird's model would cover two pixels, so a bitmap flies along its path. */
export function listBirdStamps({layout, scene, lighting, toView}: Stage, phase: number): Stamp[] {
  const flocks = scene.movers.filter((_mover, index) => {
    const {motion} = layout.movers[index];
    return motion.type === 'path' && motion.gait === 'fly';
  });
  return flocks
    .flatMap(flock => flock.getPoses(phase))
    .map(pose => {
      const {x, y} = toView([pose.x, pose.y, pose.z]);
      return createStamp(pose.scale[1] > pose.scale[0] ? BITMAPS.birdUpstroke : BITMAPS.birdDownstroke, x, y, mixColors(lighting.litTint.getHex(), 0xffffff, 0.5));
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

function drawVapor({passes, frame, weather, layout}: Stage): void {
  if (Math.max(weather.fog, weather.haze, weather.mist) > MIN_DITHERED_VAPOR)
    passes.drawSprites(frame, ditherFogShader, [frame.area], {uIsIsland: Number(layout.base === 'island')});
}

function createStampEffect(layer: EffectLayer, listStamps: (stage: Stage, phase: number) => Stamp[]): EffectRenderer {
  return createEffect(layer, (stage, phase) => drawStamps(stage, listStamps(stage, phase)));
}

export const PIXEL_EFFECTS: EffectRenderers = {
  stars: createStampEffect('backdrop', listStarStamps),
  rainbow: 'skyPass',
  lightning: createEffect('sky', (stage, phase) => drawStrokes(stage, listBoltStrokes(stage, phase))),
  splashes: createStampEffect('air', listSplashes),
  vapor: createEffect('air', drawVapor),
  butterflies: createStampEffect('air', listButterflyStamps),
  fireflies: createStampEffect('air', listFireflyStamps),
  gusts: createStampEffect('sky', listGustStamps),
  leaves: createStampEffect('air', listLeafStamps),
  rain: createEffect('air', (stage, phase) => drawStrokes(stage, listRainStrokes(stage, phase))),
  snow: createStampEffect('air', listFlakeStamps),
  frost: createStampEffect('sky', listFrostStamps),
  // Smoke is a mesh and birds are movers. Soft glows have no place in a fixed palette.
  smoke: null,
  birds: null,
  beacons: null,
  motes: null,
};
