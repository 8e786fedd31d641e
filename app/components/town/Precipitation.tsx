import type {ReactElement} from 'react';
import {Animated} from 'react-native';
import {Path, Svg} from 'react-native-svg';

import {scatterPoints} from '@veduta/app/components/town/scatterPoints';
import {useLoopProgress} from '@veduta/app/hooks/useLoopProgress';
import type {Size} from '@veduta/domain/framing';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

/** A layer is one tile of particles, repeated along the direction of fall. Moving it by one tile loops seamlessly. */
const TILE_HEIGHT = 240;
/** Horizontal movement per point of fall. */
const SLANT = -0.16;

interface Particles {
  countPerTile: number;
  /** A length near 0 draws a round flake. */
  length: number;
  thickness: number;
  opacity: number;
  tileDurationMs: number;
}

const FINE_RAIN: Particles = {countPerTile: 34, length: 8, thickness: 1, opacity: 0.26, tileDurationMs: 1100};
const RAIN: Particles = {countPerTile: 16, length: 15, thickness: 1.5, opacity: 0.36, tileDurationMs: 700};
const HEAVY_RAIN: Particles = {countPerTile: 30, length: 24, thickness: 1.5, opacity: 0.34, tileDurationMs: 480};
const FINE_SNOW: Particles = {countPerTile: 28, length: 0.1, thickness: 3, opacity: 0.6, tileDurationMs: 11_000};
const SNOW: Particles = {countPerTile: 12, length: 0.1, thickness: 5.5, opacity: 0.85, tileDurationMs: 6500};

const PARTICLE_LAYERS: Record<WeatherPhrase['precipitation'], Particles[]> = {
  none: [],
  drizzle: [FINE_RAIN],
  rain: [FINE_RAIN, RAIN],
  downpour: [FINE_RAIN, HEAVY_RAIN],
  thunderstorm: [FINE_RAIN, HEAVY_RAIN],
  sleet: [FINE_RAIN, FINE_SNOW],
  snow: [FINE_SNOW, SNOW],
};

function getLayerPath({countPerTile, length}: Particles, {width, height}: Size): string {
  const tileCount = Math.ceil(height / TILE_HEIGHT);
  const points = scatterPoints(countPerTile, {width: width - SLANT * height, height: TILE_HEIGHT}, countPerTile ** 2);
  const tileTops = Array.from({length: tileCount + 1}, (_, index) => (index - 1) * TILE_HEIGHT);
  return tileTops.flatMap(top => points.map(({x, y}) => `M${x + SLANT * top} ${y + top}l${SLANT * length} ${length}`)).join('');
}

function ParticleLayer({particles, size}: {particles: Particles; size: Size}): ReactElement {
  const progress = useLoopProgress(particles.tileDurationMs);
  const fallStyle = {transform: [{translateX: Animated.multiply(progress, TILE_HEIGHT * SLANT)}, {translateY: Animated.multiply(progress, TILE_HEIGHT)}]};
  const layerSize = {width: size.width - SLANT * TILE_HEIGHT, height: size.height + TILE_HEIGHT};

  return (
    <Animated.View style={[{position: 'absolute', top: -TILE_HEIGHT, left: 0}, fallStyle]}>
      <Svg {...layerSize}>
        <Path d={getLayerPath(particles, layerSize)} stroke="#FFFFFF" strokeOpacity={particles.opacity} strokeWidth={particles.thickness} strokeLinecap="round" />
      </Svg>
    </Animated.View>
  );
}

interface PrecipitationProps {
  kind: WeatherPhrase['precipitation'];
  size: Size;
}

/** Falling rain or snow. Its parent must clip it to `size`. */
export function Precipitation({kind, size}: PrecipitationProps): ReactElement {
  return (
    <>
      {PARTICLE_LAYERS[kind].map((particles, index) => (
        <ParticleLayer key={index} particles={particles} size={size} />
      ))}
    </>
  );
}
