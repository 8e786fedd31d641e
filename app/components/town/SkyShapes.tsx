import {type ReactElement, useId} from 'react';
import {Circle, Defs, Ellipse, G, LinearGradient, Path, RadialGradient, Stop} from 'react-native-svg';

import {scatterPoints} from '@veduta/app/components/town/scatterPoints';
import {isSkyCovered, type SkyTheme} from '@veduta/app/theme/skyThemes';
import {PREVIEW_SIZE} from '@veduta/domain/preview';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

/** All coordinates are pixels of a town's model. */
export const SKY_VIEW_BOX = `0 0 ${PREVIEW_SIZE.width} ${PREVIEW_SIZE.height}`;

const MOON_PATH = 'M3-34A34 34 0 1 0 33 10 27 27 0 0 1 3-34Z';
const STAR_PATH = 'M0-4Q.6-.6 4 0 .6 .6 0 4-.6 .6-4 0-.6-.6 0-4Z';
const LIGHTNING_PATH = 'M474 420l-16 44 12 8-22 52 10 8-14 58M458 464l-26 30M62 470l12 40-10 10 16 46-6 34M64 520l-20 28';
const LIGHTNING_STROKES = [
  {stroke: '#A9A4FF', strokeWidth: 16, opacity: 0.14},
  {stroke: '#C4C0FF', strokeWidth: 8, opacity: 0.3},
  {stroke: '#FFFFFF', strokeWidth: 2.5, opacity: 1},
];

const SUN_TRANSFORMS = {day: 'translate(140 410)', dawn: 'translate(124 470)', golden: 'translate(140 470) scale(1.15)', night: 'translate(124 390)'};
const STAR_FIELD = {top: 290, points: scatterPoints(26, {width: PREVIEW_SIZE.width, height: 300})};
const STAR_SCALES = [0.5, 0.8, 0.5, 1.3, 0.6];

/** The spheres of one cloud, from back to front. */
const CLOUD_PUFFS = [
  {cx: -8, cy: -17, r: 22},
  {cx: 19, cy: -11, r: 18},
  {cx: -31, cy: -5, r: 16},
  {cx: 39, cy: -1, r: 13},
  {cx: -49, cy: 5, r: 10},
  {cx: 53, cy: 6, r: 8},
  {cx: -30, cy: 6, r: 12},
  {cx: 28, cy: 6, r: 12},
  {cx: -11, cy: 4, r: 15},
  {cx: 9, cy: 5, r: 14},
];

const CLOUD_TRANSFORMS = {
  clear: {far: [], near: ['translate(432 404) scale(0.7)']},
  partlyCloudy: {
    far: ['translate(330 362) scale(-0.7 0.7)', 'translate(462 392) scale(0.8)'],
    near: ['translate(168 386) scale(0.9)', 'translate(70 468) scale(-0.85 0.85)', 'translate(428 486) scale(1.15)'],
  },
  covered: {
    far: ['translate(140 356) scale(1.7)', 'translate(400 346) scale(-1.8 1.6)', 'translate(270 384) scale(1.5)'],
    near: ['translate(96 456) scale(-1.4 1.4)', 'translate(440 414) scale(1.45)', 'translate(380 500) scale(-1 1)'],
  },
};

const MIST_BANKS = [
  {cx: 210, cy: 440, rx: 200, ry: 44},
  {cx: 340, cy: 530, rx: 190, ry: 48},
  {cx: 190, cy: 620, rx: 180, ry: 52},
  {cx: 330, cy: 700, rx: 200, ry: 54},
];

interface SkyShapeProps {
  phrase: WeatherPhrase;
  theme: SkyTheme;
}

function RadialFade({id, color, opacity}: {id: string; color: string; opacity: number}): ReactElement {
  return (
    <Defs>
      <RadialGradient id={id}>
        <Stop offset={0} stopColor={color} stopOpacity={opacity} />
        <Stop offset={0.6} stopColor={color} stopOpacity={opacity * 0.25} />
        <Stop offset={1} stopColor={color} stopOpacity={0} />
      </RadialGradient>
    </Defs>
  );
}

export function Sun({phrase, theme}: SkyShapeProps): ReactElement {
  const glowId = useId();
  return (
    <G transform={SUN_TRANSFORMS[phrase.time]}>
      <RadialFade id={glowId} color={theme.sun} opacity={0.85} />
      <Circle r={110} fill={`url(#${glowId})`} />
      <Circle r={30} fill={theme.sun} />
    </G>
  );
}

export function MoonAndStars({theme}: Pick<SkyShapeProps, 'theme'>): ReactElement {
  const glowId = useId();
  return (
    <G fill={theme.sun}>
      <RadialFade id={glowId} color="#AEBBFF" opacity={0.4} />
      <G transform={SUN_TRANSFORMS.night}>
        <Circle r={96} fill={`url(#${glowId})`} />
        <Path d={MOON_PATH} />
      </G>
      {STAR_FIELD.points.map(({x, y}, index) => (
        <Path key={index} d={STAR_PATH} transform={`translate(${x} ${STAR_FIELD.top + y}) scale(${STAR_SCALES[index % STAR_SCALES.length]})`} />
      ))}
    </G>
  );
}

function getCloudTransforms(phrase: WeatherPhrase): Record<'far' | 'near', string[]> {
  if (isSkyCovered(phrase)) return CLOUD_TRANSFORMS.covered;
  return phrase.sky === 'partlyCloudy' ? CLOUD_TRANSFORMS.partlyCloudy : CLOUD_TRANSFORMS.clear;
}

/** One gradient shades the whole cloud, and a highlight rounds each of its puffs. */
function CloudGroup({transforms, colors, opacity}: {transforms: string[]; colors: SkyTheme['clouds']; opacity: number}): ReactElement {
  const shadeId = useId();
  const highlightId = useId();
  return (
    <G opacity={opacity}>
      <Defs>
        <LinearGradient id={shadeId} gradientUnits="userSpaceOnUse" x1={0} y1={-36} x2={0} y2={16}>
          <Stop offset={0} stopColor={colors.lit} />
          <Stop offset={1} stopColor={colors.shaded} />
        </LinearGradient>
        <RadialGradient id={highlightId} cx="40%" cy="25%" fx="40%" fy="25%" r="62%">
          <Stop offset={0.25} stopColor={colors.lit} stopOpacity={0.85} />
          <Stop offset={1} stopColor={colors.lit} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {transforms.map(transform => (
        <G key={transform} transform={transform}>
          {[shadeId, highlightId].flatMap(fillId => CLOUD_PUFFS.map(puff => <Circle key={`${fillId}${puff.cx}`} {...puff} fill={`url(#${fillId})`} />))}
        </G>
      ))}
    </G>
  );
}

export function Clouds({phrase, theme}: SkyShapeProps): ReactElement {
  const {far, near} = getCloudTransforms(phrase);
  return (
    <G>
      <CloudGroup transforms={far} colors={theme.clouds} opacity={0.7} />
      {phrase.precipitation === 'thunderstorm' &&
        LIGHTNING_STROKES.map(stroke => <Path key={stroke.stroke} d={LIGHTNING_PATH} {...stroke} fill="none" strokeLinecap="round" strokeLinejoin="round" />)}
      <CloudGroup transforms={near} colors={theme.clouds} opacity={1} />
    </G>
  );
}

export function Mist({phrase, theme}: SkyShapeProps): ReactElement {
  const fadeId = useId();
  return (
    <G>
      <RadialFade id={fadeId} color={theme.clouds.lit} opacity={phrase.sky === 'fog' ? 0.9 : 0.55} />
      {MIST_BANKS.map(bank => (
        <Ellipse key={bank.cy} {...bank} fill={`url(#${fadeId})`} />
      ))}
    </G>
  );
}
