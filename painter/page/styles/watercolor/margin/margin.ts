import {Random, sampleRange} from '@veduta/painter/models/kit';
import {NAME_FONT_FAMILY, SCRIPT_FONT_FAMILY} from '@veduta/painter/page/fonts';
import type {Layer, Sprite} from '@veduta/painter/page/gpu/layer';
import type {Stage} from '@veduta/painter/page/stage/stage';
import letteringShader from '@veduta/painter/page/styles/watercolor/margin/lettering.glsl';
import {setSpritePigment} from '@veduta/painter/page/styles/watercolor/marks/brush';
import dabShader from '@veduta/painter/page/styles/watercolor/marks/dab.glsl';
import strokeShader from '@veduta/painter/page/styles/watercolor/marks/stroke.glsl';
import {createPigment, type Pigments} from '@veduta/painter/page/styles/watercolor/pigments';
import {createViewTexture, fillFittedText, type FittedText} from '@veduta/painter/page/viewCanvas';

/** In view units, like every length here. */
const NAME: FittedText = {x: 0, y: -40.6, width: 76, height: 11, fontFamily: `${SCRIPT_FONT_FAMILY}, ${NAME_FONT_FAMILY}`, fontSize: 12};
const NAME_AREA = {...NAME, width: NAME.width + 4, height: NAME.height + 4};
const SWATCH = {y: -55, size: 5.2, spacing: 6.4};
const TOWN_PIGMENTS = [0x88b858, 0xf8c850, 0xe88060].map(createPigment);
const GRAPHITE = createPigment(0xc0bcc0);
const GUIDE_LINE_COUNT = 6;
const SPATTER_COUNTS = {plain: 4, ornate: 8};

/** Each flick of the brush leaves a trail of drops of one pigment near the lower edge of the painting. */
function listSpatter(random: Random, palette: Pigments['skyPigments'], flickCount: number): Sprite[] {
  return sampleRange(flickCount, (_fraction, index) => {
    const centerX = (-1) ** index * random.nextBetween(52, 62);
    const centerY = random.nextBetween(-40, -26);
    return sampleRange(9, () => {
      const size = 0.5 + 2.2 * random.nextFloat() ** 5;
      const along = random.nextBetween(-9, 9);
      const drop = {x: centerX + along, y: centerY + (along * centerX) / 80 + random.nextBetween(-5, 5), width: size, height: size, opacity: 0.6};
      return setSpritePigment(drop, {pigment: palette[index % palette.length]});
    });
  }).flat();
}

/** The pencil lines that laid out the ground overshoot the paint on both sides. */
function listGuideLines(random: Random, {toView}: Stage): Sprite[] {
  const axes = [toView([1, 0, 0]), toView([0, 0, -1])];
  return sampleRange(GUIDE_LINE_COUNT, (_fraction, index) => {
    const axis = random.pickItem(axes);
    const line = {x: (-1) ** index * random.nextBetween(44, 58), y: random.nextBetween(-25, -12), width: random.nextBetween(26, 46), height: 0.3};
    return setSpritePigment({...line, angle: Math.atan2(axis.y, axis.x) + random.nextBetween(-0.04, 0.04)}, {pigment: GRAPHITE, texture: 0.5});
  });
}

/** Rain makes the lowest wash run down the sheet. */
function listDrips(random: Random, {weather}: Stage, {airPigment}: Pigments): {runs: Sprite[]; beads: Sprite[]} {
  const runs = sampleRange(Math.round(5 * weather.rainfall), () => {
    const x = random.pickItem([-1, 1]) * random.nextBetween(42, 60);
    const height = random.nextBetween(14, 30);
    return setSpritePigment({x, y: -30 + 6 * Math.abs(x / 58) ** 3, width: random.nextBetween(0.8, 1.4), height, opacity: 0.45}, {pigment: airPigment});
  });
  return {runs, beads: runs.map(run => ({...run, y: run.y - run.height * 0.45, width: 1.5, height: 2.2, opacity: 0.5}))};
}

/** Adds what surrounds the painting on its sheet: guide lines, spatter, drips, the town's name and, for Pro, the palette's swatches. */
export function paintMargin(stage: Stage, sheet: Layer, pigments: Pigments): void {
  const {passes, layout, seed} = stage;
  const {hasOrnaments} = layout.profile;
  const random = new Random(seed);
  const palette = [pigments.skyPigments[5], pigments.skyPigments[3], ...TOWN_PIGMENTS, pigments.accentPigment];
  const swatches = palette.map((pigment, index) =>
    setSpritePigment({x: (index - (palette.length - 1) / 2) * SWATCH.spacing, y: SWATCH.y, width: SWATCH.size, height: SWATCH.size * 0.8}, {pigment}),
  );
  const {runs, beads} = listDrips(random, stage, pigments);
  passes.drawSprites(sheet, strokeShader, [...runs, ...listGuideLines(random, stage)]);
  passes.drawSprites(sheet, dabShader, [...beads, ...listSpatter(random, palette, SPATTER_COUNTS[hasOrnaments ? 'ornate' : 'plain']), ...(hasOrnaments ? swatches : [])]);
  passes.drawSprites(sheet, letteringShader, [NAME_AREA], {uLetters: createViewTexture(passes, NAME_AREA, context => fillFittedText(context, layout.caption.name, NAME))});
}
