import {type Color, createArc, createCircle, FULL_TURN_DEGREES, getCosine, getSine, listPoints, mixColors, movePolygon, scaleColor, scalePolygon} from '@veduta/painter/models/kit';
import {createRadialOutline, getScallop} from '@veduta/painter/models/paper/pieces';
import type {Light} from '@veduta/painter/models/scene/appearance';
import {getDesign, type RayShape} from '@veduta/painter/models/scene/design';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {createCutout, getSwingAngle} from '@veduta/painter/page/styles/papercut/cutouts/cutouts';
import {drawThreads} from '@veduta/painter/page/styles/papercut/cutouts/threads';
import type {PaperPalette} from '@veduta/painter/page/styles/papercut/paperPalette';
import {getDiscRadius} from '@veduta/painter/page/styles/papercut/sky/motifs';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

const MOON_RADIUS = 10;
/** A thinner crescent would leave a blank disc. */
const MAX_TERMINATOR = 0.6;
const MOON_PAPER: Color = 0xfff4c8;
/** `[x, y, radius]`, as fractions of the moon's radius. */
const CRATERS = listPoints([-0.42, 0.3, 0.2], [0.3, -0.42, 0.15], [0.52, 0.28, 0.12], [-0.25, -0.35, 0.09], [0.05, 0.6, 0.08]);

/** The outer rays, inner rays, disc and centre. */
const SUN_PAPERS = {
  freezing: [0xe8f0ff, 0xfff8e4, 0xfff4c8, 0xfffce8],
  cold: [0xf8e0a0, 0xfff0c0, 0xffeca0, 0xfff6cc],
  mild: [0xffbc40, 0xffd458, 0xffdc64, 0xffec98],
  warm: [0xff8c30, 0xffb440, 0xffcc48, 0xffe070],
  hot: [0xe84424, 0xff7c28, 0xffa428, 0xffc848],
  dawn: [0xffa8a0, 0xffc8a8, 0xffe4b0, 0xfff4d4],
  golden: [0xf05838, 0xff8038, 0xff9c38, 0xffbc50],
} as const;

const GLOWING_SUN_PAPERS = [0xfff4b8, 0xfff4b8, 0xffe070, 0xfff8d0];
const GLOWING_SUN_SCALE = 0.8;
/** `scales` are multiples of the disc's radius, from the largest. */
const AUREOLE = {scales: [2.1, 1.7, 1.33], opacity: 0.28};

/** Each maps the position across one ray, from 0 to 1, to its length. */
const RAY_PROFILES: Record<Exclude<RayShape, 'rings'>, (across: number) => number> = {
  points: across => Math.abs(2 * across - 1),
  petals: across => 0.3 + 0.55 * getScallop(across),
  flames: across => 1.15 - getScallop(across),
};

function chooseSunPapers({time, warmth}: Light, haze: number): readonly Color[] {
  if (haze > 0) return SUN_PAPERS.golden;
  return SUN_PAPERS[time === 'dawn' || time === 'golden' ? time : warmth];
}

/** Returns a function that draws translucent discs of `color` around the sun or moon. */
function prepareAureole(stage: Stage, radius: number, color: Color): () => void {
  const drawDiscs = createCutout(stage, [{outlines: [createCircle(radius * AUREOLE.scales[0], 72)], color, lift: 0}]);
  return () => drawDiscs(AUREOLE.scales.map(scale => ({...stage.layout.sky.disc, scale: scale / AUREOLE.scales[0], opacity: AUREOLE.opacity})));
}

/** Two wheels of rays, which turn to and fro against each other. */
function prepareRays(stage: Stage, radius: number, colors: readonly Color[], getRayProfile: (across: number) => number): FrameDrawer {
  const {weather, layout} = stage;
  const {rayCount} = getDesign(layout, 'papercut');
  const rayLength = radius * (0.5 + 0.45 * weather.heat - 0.15 * weather.frost);
  const wheels = colors.map((color, index) => {
    const getRadius = (angle: number): number => radius * 0.92 + rayLength * (1.1 - index * 0.38) * getRayProfile(((angle * rayCount) / FULL_TURN_DEGREES) % 1);
    return createCutout(stage, [{outlines: [createRadialOutline(rayCount * 12, getRadius)], color, lift: 0.8}]);
  });
  return phase =>
    wheels.forEach((drawWheel, index) => drawWheel([{...layout.sky.disc, angle: ((index + (1 - 2 * index) * getSine(FULL_TURN_DEGREES * phase)) * Math.PI) / rayCount}]));
}

/** A disc in an aureole, or on rays. Through fog or haze it has no rays. */
export function prepareSun(stage: Stage, {vellum, sky}: PaperPalette): FrameDrawer | null {
  const {weather, layout} = stage;
  if (weather.sunVisibility === 0) return null;
  const {disc} = layout.sky;
  const {rayShape} = getDesign(layout, 'papercut');
  const papers = rayShape === 'rings' ? GLOWING_SUN_PAPERS : chooseSunPapers(layout.light, weather.haze);
  const [outerRays, innerRays, rim, center] = papers.map(color => mixColors(color, vellum, weather.fog * 0.6));
  const radius = getDiscRadius(disc) * (rayShape === 'rings' ? GLOWING_SUN_SCALE : 1);
  const drawRays =
    rayShape === 'rings'
      ? prepareAureole(stage, radius, mixColors(sky[0], 0xffffff, 0.25))
      : prepareRays(stage, radius, weather.sunVisibility < 1 ? [] : [outerRays, innerRays], RAY_PROFILES[rayShape]);
  const drawDisc = createCutout(stage, [
    {outlines: [createCircle(radius, 72)], color: rim, lift: 0.4},
    {outlines: [createCircle(radius * 0.78, 72)], color: center, lift: 0.2},
  ]);
  return phase => {
    drawRays(phase);
    drawDisc([disc]);
  };
}

/** Returns the x of the terminator and of the bright limb on the equator of a moon of radius 1. */
function getLitInterval(moonPhase: number): {terminator: number; limb: number} {
  const limb = moonPhase < 0.5 ? 1 : -1;
  return {terminator: limb * Math.min(MAX_TERMINATOR, getCosine(moonPhase * FULL_TURN_DEGREES)), limb};
}

/** The lit part of the moon, glued onto a dark disc that hangs on a thread. */
export function prepareMoon(stage: Stage, {sky}: PaperPalette): FrameDrawer | null {
  const {moonPhase, moonVisibility} = stage.weather;
  if (moonVisibility === 0) return null;
  const {terminator, limb} = getLitInterval(moonPhase);
  const halfCircle = createArc({radius: MOON_RADIUS, startAngle: -90, endAngle: 90, pointCount: 37});
  const isLit = (x: number, y: number): boolean => limb * (x / Math.sqrt(1 - y * y) - terminator) > 0.25;
  const craters = CRATERS.filter(([x, y]) => isLit(x, y)).map(([x, y, radius]) => scalePolygon(movePolygon(createCircle(radius), x, y), MOON_RADIUS));
  const paper = mixColors(0xffffff, MOON_PAPER, moonVisibility);
  const drawMoon = createCutout(stage, [
    {outlines: [createCircle(MOON_RADIUS, 72)], color: sky[1], lift: 0},
    {outlines: [[...scalePolygon(halfCircle, limb, 1), ...scalePolygon(halfCircle, terminator, 1).reverse()]], color: paper, lift: 0.5},
    {outlines: craters, color: scaleColor(paper, 0.9), lift: 0},
  ]);
  const {disc} = stage.layout.sky;
  const drawAureole = prepareAureole(stage, MOON_RADIUS, sky[0]);
  return phase => {
    drawAureole();
    drawThreads(stage, [disc]);
    drawMoon([{...disc, angle: getSwingAngle(phase, 0, 5)}]);
  };
}
