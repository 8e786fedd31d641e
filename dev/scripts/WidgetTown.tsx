import type {ReactElement} from 'react';
import {renderToStaticMarkup} from 'react-dom/server';
import {Circle, Defs, G, LinearGradient, Path, Rect, Stop, Svg} from 'react-native-svg';

import {scatterPoints} from '@veduta/app/components/town/scatterPoints';
import {Clouds, Mist, MoonAndStars, Sun} from '@veduta/app/components/town/SkyShapes';
import {Town} from '@veduta/app/components/town/Town';
import {FALLBACK_PHRASE, getSkyTheme, isSkyCovered, type SkyThemeName} from '@veduta/app/theme/skyThemes';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

const PICTURE_SIZE = {width: 540, height: 960};
/** Puts the town under the small widget's text, and the whole gradient within the widgets' crops. */
const TOWN_TRANSFORM = 'translate(270 590) scale(1.14)';
const SKY_TRANSFORM = 'translate(270 616) scale(1.2)';
const GRADIENT_RANGE = {y1: 0.26, y2: 0.9};

const PHRASES: Record<SkyThemeName, Partial<WeatherPhrase>> = {
  day: {},
  overcast: {sky: 'overcast'},
  fog: {sky: 'fog'},
  haze: {sky: 'haze'},
  snow: {precipitation: 'snow'},
  dawn: {time: 'dawn'},
  golden: {time: 'golden'},
  rain: {precipitation: 'rain'},
  storm: {precipitation: 'thunderstorm'},
  night: {time: 'night'},
  cloudyNight: {time: 'night', sky: 'overcast'},
};

function StillPrecipitation({isSnow}: {isSnow: boolean}): ReactElement {
  const points = scatterPoints(70, {width: PICTURE_SIZE.width, height: 420});
  return (
    <G transform="translate(0 470)">
      {isSnow ? (
        points.map(({x, y}, index) => <Circle key={index} cx={x} cy={y} r={2.5 + (index % 3)} fill="#FFFFFF" opacity={0.9} />)
      ) : (
        <Path d={points.map(({x, y}) => `M${x} ${y}l-5 20`).join('')} stroke="#FFFFFF" strokeWidth={2.4} strokeLinecap="round" opacity={0.45} />
      )}
    </G>
  );
}

function WidgetTown({phrase}: {phrase: WeatherPhrase}): ReactElement {
  const theme = getSkyTheme(phrase);
  const isMisty = phrase.sky === 'fog' || phrase.sky === 'haze';
  const LightSource = phrase.time === 'night' ? MoonAndStars : Sun;
  return (
    <Svg {...PICTURE_SIZE}>
      <Defs>
        <LinearGradient id="sky" x1={0} x2={0} {...GRADIENT_RANGE}>
          {theme.gradient.map((color, index) => (
            <Stop key={color} offset={index / (theme.gradient.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect {...PICTURE_SIZE} fill="url(#sky)" />
      <G transform={SKY_TRANSFORM}>
        {!isSkyCovered(phrase) && <LightSource phrase={phrase} theme={theme} />}
        {!isMisty && <Clouds phrase={phrase} theme={theme} />}
      </G>
      <G transform={TOWN_TRANSFORM}>
        <Town palette={theme.town} />
        {isMisty && <Mist phrase={phrase} theme={theme} />}
      </G>
      {phrase.precipitation !== 'none' && <StillPrecipitation isSnow={phrase.precipitation === 'snow'} />}
    </Svg>
  );
}

/** Returns the SVG markup of the vector town under each sky, framed like a scene. */
export function renderTownSvgs(): {themeName: string; svg: string}[] {
  return Object.entries(PHRASES).map(([themeName, phrase]) => ({themeName, svg: renderToStaticMarkup(<WidgetTown phrase={{...FALLBACK_PHRASE, ...phrase}} />)}));
}
