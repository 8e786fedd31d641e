import {type ReactElement, useId} from 'react';
import {Circle, Defs, Ellipse, G, Path, RadialGradient, Stop} from 'react-native-svg';

import {isSkyCovered, type SkyTheme} from '@veduta/app/theme/skyThemes';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

// All coordinates are in the town's view box.

const CLOUD_PATH = 'M-28 14a13 13 0 0 1 0-26h3a21 21 0 0 1 40-5 15 15 0 0 1 16 9 11.2 11.2 0 0 1-1 22Z';
const MOON_PATH = 'M2-24A24 24 0 1 0 23 7 19 19 0 0 1 2-24Z';
const STAR_PATH = 'M0-4Q.6-.6 4 0 .6 .6 0 4-.6 .6-4 0-.6-.6 0-4Z';
const LIGHTNING_PATH = 'M112-128l-13 27h10l-7 24 23-32h-11l9-19Z';

const SUN_TRANSFORMS = {day: 'translate(-62 -128)', dawn: 'translate(-72 -116)', golden: 'translate(-74 -112) scale(1.15)', night: 'translate(-84 -152)'};

const STAR_TRANSFORMS = [
  'translate(-150 -176) scale(0.7)',
  'translate(-156 -62) scale(0.5)',
  'translate(-34 -192) scale(0.6)',
  'translate(44 -184) scale(1.2)',
  'translate(56 -148) scale(0.5)',
  'translate(104 -196) scale(0.6)',
  'translate(150 -168) scale(0.9)',
  'translate(146 -88) scale(0.7)',
];

const CLOUD_TRANSFORMS = {
  clear: {far: [], near: ['translate(-118 -100) scale(0.9)', 'translate(100 -136) scale(0.8)']},
  partlyCloudy: {far: ['translate(58 -166) scale(0.75)', 'translate(130 -96) scale(0.65)'], near: ['translate(-108 -104) scale(1.2)', 'translate(102 -136) scale(1.1)']},
  covered: {
    far: ['translate(-66 -156) scale(1.45)', 'translate(62 -164) scale(-1.25 1.25)', 'translate(-128 -88) scale(0.8)'],
    near: ['translate(-104 -126) scale(1.35)', 'translate(106 -136) scale(1.3)'],
  },
};

const MIST_BANKS = [
  {cx: -40, cy: -128, rx: 120, ry: 26},
  {cx: 50, cy: -72, rx: 118, ry: 28},
  {cx: -56, cy: -14, rx: 112, ry: 32},
  {cx: 44, cy: 42, rx: 124, ry: 34},
  {cx: -24, cy: 98, rx: 140, ry: 36},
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
        <Stop offset={0.6} stopColor={color} stopOpacity={opacity * 0.35} />
        <Stop offset={1} stopColor={color} stopOpacity={0} />
      </RadialGradient>
    </Defs>
  );
}

export function Sun({phrase, theme}: SkyShapeProps): ReactElement {
  return (
    <G transform={SUN_TRANSFORMS[phrase.time]} fill={theme.sun}>
      <Circle r={62} opacity={0.18} />
      <Circle r={47} opacity={0.3} />
      <Circle r={34} />
    </G>
  );
}

export function MoonAndStars({theme}: Pick<SkyShapeProps, 'theme'>): ReactElement {
  const glowId = useId();
  return (
    <G fill={theme.sun}>
      <RadialFade id={glowId} color="#AEBBFF" opacity={0.36} />
      <G transform={SUN_TRANSFORMS.night}>
        <Circle r={56} fill={`url(#${glowId})`} />
        <Path d={MOON_PATH} />
      </G>
      {STAR_TRANSFORMS.map(transform => (
        <Path key={transform} d={STAR_PATH} transform={transform} />
      ))}
    </G>
  );
}

function getCloudTransforms(phrase: WeatherPhrase): Record<'far' | 'near', string[]> {
  if (isSkyCovered(phrase)) return CLOUD_TRANSFORMS.covered;
  return phrase.sky === 'partlyCloudy' ? CLOUD_TRANSFORMS.partlyCloudy : CLOUD_TRANSFORMS.clear;
}

export function Clouds({phrase, theme}: SkyShapeProps): ReactElement {
  const {far, near} = getCloudTransforms(phrase);
  return (
    <G>
      {far.map(transform => (
        <Path key={transform} d={CLOUD_PATH} transform={transform} fill={theme.clouds.far} />
      ))}
      {phrase.precipitation === 'thunderstorm' && <Path d={LIGHTNING_PATH} fill={theme.town.lampLight} />}
      {near.map(transform => (
        <Path key={transform} d={CLOUD_PATH} transform={transform} fill={theme.clouds.near} />
      ))}
    </G>
  );
}

export function Mist({phrase, theme}: SkyShapeProps): ReactElement {
  const fadeId = useId();
  return (
    <G>
      <RadialFade id={fadeId} color={phrase.time === 'night' ? theme.town.flatRoof : theme.clouds.near} opacity={phrase.sky === 'fog' ? 0.9 : 0.55} />
      {MIST_BANKS.map(bank => (
        <Ellipse key={bank.cy} {...bank} fill={`url(#${fadeId})`} />
      ))}
    </G>
  );
}
