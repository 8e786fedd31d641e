import {type Color, createStar, interpolate, Random, sampleRange} from '@veduta/painter/models/kit';
import {listStars} from '@veduta/painter/page/effects/stars';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {createCutout, foldShape, getSwingAngle} from '@veduta/painter/page/styles/papercut/cutouts/cutouts';
import {drawThreads} from '@veduta/painter/page/styles/papercut/cutouts/threads';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

const STAR_GOLD: Color = 0xffe08c;
const HANGING_STAR_COUNT = 9;
const MOON_CLEARANCE = 15;

/** Pinholes that twinkle, and stars of gold card that hang on threads. */
export function prepareStars(stage: Stage): FrameDrawer {
  const {weather, layout, seed} = stage;
  const random = new Random(seed);
  const drawPinholes = createCutout(stage, [{outlines: [createStar(1, 0.42, 4)], color: 0xfff4d0, lift: 0}]);
  const drawStars = createCutout(stage, foldShape(createStar(2.8, 1.25, 5).slice(0, 6), STAR_GOLD, 0.7));
  const stars = sampleRange(Math.round(HANGING_STAR_COUNT * layout.profile.starDensity * weather.starVisibility * Number(weather.rainfall + weather.snowfall === 0)), across => ({
    x: interpolate(-60, 60, across) + random.nextBetween(-3, 3),
    y: random.nextBetween(48, 102),
    scale: random.nextBetween(0.55, 1),
  })).filter(({x}) => Math.abs(x - layout.sky.disc.x) > MOON_CLEARANCE);

  return phase => {
    drawPinholes(listStars(stage, phase, 0.22).map(star => ({...star, scale: star.width * 1.25})));
    drawThreads(stage, stars);
    drawStars(stars.map((star, index) => ({...star, angle: getSwingAngle(phase, index, 16)})));
  };
}
