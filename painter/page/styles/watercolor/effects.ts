import {listSideFireflies, listSideLeaves} from '@veduta/painter/page/effects/drawnAir';
import {createEffect, type EffectLayer, type EffectRenderer, type EffectRenderers} from '@veduta/painter/page/effects/effectRenderers';
import {listFlockSegments} from '@veduta/painter/page/effects/flock';
import {getDeckOrigin, getFlash, listBoltSegments} from '@veduta/painter/page/effects/lightning';
import {getFadeOpacity, listParticles} from '@veduta/painter/page/effects/particles';
import {listRainStreaks, listSnowflakes} from '@veduta/painter/page/effects/precipitation';
import {listSmokePuffs} from '@veduta/painter/page/effects/smoke';
import {listStars} from '@veduta/painter/page/effects/stars';
import {paintSprites} from '@veduta/painter/page/effects/strokes';
import type {Layer, Sprite} from '@veduta/painter/page/gpu/layer';
import {fadeAtStripEdges} from '@veduta/painter/page/landscape/animatedStrip';
import {createStrip, getHorizonHeight} from '@veduta/painter/page/landscape/landscape';
import type {Stage} from '@veduta/painter/page/stage/stage';
import bloomShader from '@veduta/painter/page/styles/watercolor/marks/bloom.glsl';
import {scaleSprite, setSpritePigment, ZERO_DENSITY} from '@veduta/painter/page/styles/watercolor/marks/brush';
import dabShader from '@veduta/painter/page/styles/watercolor/marks/dab.glsl';
import lineShader from '@veduta/painter/page/styles/watercolor/marks/line.glsl';
import mistShader from '@veduta/painter/page/styles/watercolor/marks/mist.glsl';
import strokeShader from '@veduta/painter/page/styles/watercolor/marks/stroke.glsl';
import sweepShader from '@veduta/painter/page/styles/watercolor/marks/sweep.glsl';
import {createPigment} from '@veduta/painter/page/styles/watercolor/pigments';

/** Rain and snow end at this view y, which keeps them off the town's name. */
export const PRECIPITATION_BOTTOM = -38;

const RAIN_PIGMENT = createPigment(0x6c90d8);
const SNOW_PIGMENT = createPigment(0xf4f8ff);
const SMOKE_PIGMENT = createPigment(0xe8e8f4);
const BOLT_PIGMENT = createPigment(0xfffce4);
const BOLT_GLOW_PIGMENT = createPigment(0xe8d8ff);
const BIRD_PIGMENT = createPigment(0x38406c);
const FIREFLY_PIGMENT = createPigment(0xf8f8a0);
const DROP_PIGMENT = createPigment(0x7c94c4);
const LEAF_PIGMENTS = [0xe8a030, 0x78a840, 0xd86038].map(createPigment);

/** The view heights of the wind's sweeps. A breeze has the first two. */
const SWEEP_HEIGHTS = [101, 82, 93];
/** Thinner forks of a bolt have no glow. */
const MIN_GLOWING_THICKNESS = 0.65;
/** In view units. A shorter stroke of drizzle would look like a speck. */
const MIN_RAIN_LENGTH = 3.5;
const FOG_AREA = createStrip(-36, 100);
/** Mist reaches this far above and below the horizon, in view units. */
const MIST_REACH = 15;
/** Lighter mist shows only as a cooler distance. */
const MIN_VISIBLE_MIST = 0.5;
/** A fainter mark is not worth its pixels. */
const MIN_OPACITY = 0.06;
const MAX_PALE_SKY_DARKNESS = 0.45;

interface PaintingStage extends Stage {
  /** The pigment densities that the marks are added to. */
  painting: Layer;
}

function listBlooms({seed, lighting}: Stage, phase: number): Sprite[] {
  return listParticles({name: 'blooms', seed, count: 3, cyclesPerLoop: 1}, phase, (random, age) => {
    const size = random.nextBetween(28, 40);
    return {
      x: random.nextBetween(-32, 32),
      y: random.nextBetween(62, 94),
      width: size * 1.5,
      height: size,
      opacity: getFadeOpacity(age, 0.35) * (1.2 - 0.8 * lighting.darkness),
      parameters: [age],
    };
  });
}

/** Drops land at the foot of the painting, spread, and sink into the paper. */
function listLandingDrops({seed}: Stage, phase: number): Sprite[] {
  return listParticles({name: 'drops', seed, count: 6, cyclesPerLoop: 2}, phase, (random, age) => {
    const size = random.nextBetween(1.2, 3.2) * age ** 0.25;
    const drop = {x: random.pickItem([-1, 1]) * random.nextBetween(46, 64), y: random.nextBetween(-36, -27), width: size, height: size, opacity: 0.9 * (1 - age ** 2)};
    return setSpritePigment(drop, {pigment: random.pickItem([DROP_PIGMENT, ...LEAF_PIGMENTS])});
  });
}

/** Some strokes are lifted and some are dark, so that rain shows against both the clouds and the paper. */
function listRainStrokes(stage: Stage, phase: number): Sprite[] {
  return listRainStreaks(stage, phase, 0.35).map((streak, index) => {
    const stroke = {
      ...streak,
      width: streak.width * (1.85 + 0.3 * stage.weather.rainfall),
      height: MIN_RAIN_LENGTH + 1.1 * streak.height,
      opacity: Math.min(1, 2.2 * (streak.opacity ?? 1)),
    };
    const isDark = index % 3 === 0 && stage.lighting.darkness < MAX_PALE_SKY_DARKNESS;
    const load = isDark ? {pigment: RAIN_PIGMENT, lift: 0.85} : {pigment: ZERO_DENSITY, lift: 1 - 0.3 * stage.lighting.darkness};
    return setSpritePigment(fadeAtStripEdges(stroke, PRECIPITATION_BOTTOM), {...load, texture: 0.35, isWeather: true});
  });
}

function drawLightning(stage: PaintingStage, phase: number): void {
  const flash = getFlash(stage, phase);
  if (flash === 0) return;
  const [x, y] = getDeckOrigin(stage.layout);
  const segments = listBoltSegments(stage, [x, y]);
  const glows = segments.filter(({height}) => height > MIN_GLOWING_THICKNESS).map(segment => ({...segment, width: 16, height: 16, opacity: 0.2 * flash}));
  const cloudGlow = {x, y: y - 4, width: 52, height: 17, opacity: 0.85 * flash};
  const glowDabs = [cloudGlow, ...glows].map(glow => setSpritePigment(glow, {pigment: BOLT_GLOW_PIGMENT, lift: 1, texture: 1}));
  const lines = segments.map(segment => ({...segment, width: segment.width + segment.height, height: 1.25 * segment.height, color: BOLT_PIGMENT, opacity: flash}));
  stage.passes.drawSprites(stage.painting, dabShader, glowDabs);
  stage.passes.drawSprites(stage.painting, lineShader, lines);
}

function listStarDabs(stage: Stage, phase: number): Sprite[] {
  // Stars would show in front of a cloud deck, which is painted into the sky.
  return listStars(stage, phase, stage.weather.overcast > 0 ? 0 : 0.7).map(star => setSpritePigment(scaleSprite(star, 2.1), {pigment: ZERO_DENSITY, lift: 1}));
}

/** Wind is lifted out of the sky's wash with a dry brush. */
function listWindSweeps({weather, lighting, windSign, seed}: Stage, phase: number): Sprite[] {
  return SWEEP_HEIGHTS.slice(0, Math.round(SWEEP_HEIGHTS.length * weather.wind)).flatMap((y, index) =>
    listParticles({name: `sweep${index}`, seed, count: 1, cyclesPerLoop: weather.gale ? 2 : 1}, phase, (random, age) => ({
      x: (-1) ** index * random.nextBetween(14, 34) + (age - 0.5) * 40 * windSign,
      y,
      width: random.nextBetween(80, 110),
      height: 14,
      angle: 0.08 * windSign,
      opacity: getFadeOpacity(age, 0.3) * (0.3 + 0.3 * weather.wind) * (1 - 0.5 * Math.max(lighting.darkness, weather.overcast)),
      parameters: [random.nextFloat()],
    })),
  );
}

function listSmokeDabs(stage: Stage, phase: number): Sprite[] {
  return listSmokePuffs(stage, phase).map(puff => setSpritePigment(puff, {pigment: SMOKE_PIGMENT, lift: 1 - 0.55 * stage.lighting.darkness, texture: 0.5, isWeather: true}));
}

function listMistWashes({weather, layout}: Stage): Sprite[] {
  const horizon = getHorizonHeight(layout);
  if (weather.fog + weather.haze > 0) return [{...FOG_AREA, opacity: 0.92 - 0.45 * weather.haze}];
  return weather.mist > MIN_VISIBLE_MIST ? [{...createStrip(horizon - MIST_REACH, horizon + MIST_REACH), opacity: weather.mist}] : [];
}

function listFireflyDabs(stage: Stage, phase: number): Sprite[] {
  return listSideFireflies(stage, phase).map(firefly => setSpritePigment(scaleSprite(firefly, 0.45), {pigment: FIREFLY_PIGMENT, lift: 1, texture: 0.4}));
}

function listLeafStrokes(stage: Stage, phase: number): Sprite[] {
  return listSideLeaves(stage, phase).map((leaf, index) =>
    setSpritePigment(scaleSprite(leaf, 1.7), {pigment: LEAF_PIGMENTS[index % LEAF_PIGMENTS.length], lift: 0.8, isWeather: true}),
  );
}

function listSnowDabs(stage: Stage, phase: number): Sprite[] {
  return listSnowflakes(stage, phase, 0.8).map(flake =>
    setSpritePigment(fadeAtStripEdges(scaleSprite(flake, 1.5 - 0.5 * stage.weather.wind), PRECIPITATION_BOTTOM), {
      pigment: SNOW_PIGMENT,
      lift: 1,
      texture: flake.parameters?.[0],
      isWeather: true,
    }),
  );
}

function isVisible({opacity = 1}: Sprite): boolean {
  return opacity > MIN_OPACITY;
}

function createMarkEffect(layer: EffectLayer, shader: string, listMarks: (stage: Stage, phase: number) => Sprite[]): EffectRenderer<PaintingStage> {
  return createEffect(layer, (stage, phase) => stage.passes.drawSprites(stage.painting, shader, listMarks(stage, phase).filter(isVisible)));
}

/** Draws the blooms and drops of wet paint, which belong to the medium and so appear in every weather. */
export function drawWetPaint(stage: Stage, painting: Layer, phase: number): void {
  stage.passes.drawSprites(painting, bloomShader, listBlooms(stage, phase));
  stage.passes.drawSprites(painting, dabShader, listLandingDrops(stage, phase));
}

export const WATERCOLOR_EFFECTS: EffectRenderers<PaintingStage> = {
  stars: createMarkEffect('backdrop', dabShader, listStarDabs),
  rainbow: 'skyPass',
  lightning: createEffect('sky', drawLightning),
  smoke: createMarkEffect('air', dabShader, listSmokeDabs),
  vapor: createMarkEffect('air', mistShader, listMistWashes),
  birds: createMarkEffect('air', lineShader, (stage, phase) => paintSprites(listFlockSegments(stage, phase), BIRD_PIGMENT)),
  fireflies: createMarkEffect('air', dabShader, listFireflyDabs),
  gusts: createMarkEffect('backdrop', sweepShader, listWindSweeps),
  leaves: createMarkEffect('air', strokeShader, listLeafStrokes),
  rain: createMarkEffect('air', strokeShader, listRainStrokes),
  snow: createMarkEffect('air', dabShader, listSnowDabs),
  // These are too small or too sharp for a wash.
  splashes: null,
  beacons: null,
  butterflies: null,
  frost: null,
  motes: null,
};
