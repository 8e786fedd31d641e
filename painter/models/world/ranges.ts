import {WATER_LEVEL} from '@veduta/painter/models/ground/dimensions';
import {type Builder, getGroundColor, type Point3, sampleFractalNoise, sampleRange, sampleRidgeNoise, scaleVector, smoothStep, toDegrees} from '@veduta/painter/models/kit';
import {createGridSurface} from '@veduta/painter/models/world/gridSurface';
import type {DistantRange} from '@veduta/painter/models/world/worldSchema';

const FOOT_LEVEL = WATER_LEVEL - 1;
/** Ground covers are tuned for a mountain of this height. */
const COVER_HEIGHT = 40;

interface RangeForm {
  columnCount: number;
  rowCount: number;
  cliffAngle: number;
  /** The width of one summit, in heights of the range. */
  summitWidth: number;
  /** Returns a fraction of the height. `envelope` falls from 1 at the center to 0 at the foot. */
  getHeight: (envelope: number, noiseX: number, noiseZ: number) => number;
}

const RANGE_FORMS: Record<DistantRange['form'], RangeForm> = {
  hills: {
    columnCount: 96,
    rowCount: 28,
    cliffAngle: 60,
    summitWidth: 2.6,
    getHeight: (envelope, x, z) => smoothStep(0, 1, envelope) * (0.3 + 0.5 * sampleFractalNoise(x, z) + 0.3 * sampleRidgeNoise(x, z)),
  },
  peaks: {
    columnCount: 150,
    rowCount: 56,
    cliffAngle: 61,
    summitWidth: 1.45,
    getHeight: (envelope, x, z) => Math.min(1, 1.5 * (1 - Math.sqrt(1 - envelope))) * (0.42 + 0.62 * sampleRidgeNoise(x, z)),
  },
  mesas: {
    columnCount: 120,
    rowCount: 36,
    cliffAngle: 28,
    summitWidth: 2.6,
    getHeight: (envelope, x, z) => {
      const mass = Math.sqrt(envelope) * sampleFractalNoise(x, z);
      return 0.55 * smoothStep(0.05, 0.46, mass) + 0.45 * smoothStep(0.43, 0.48, mass);
    },
  },
};

export function addDistantRange(builder: Builder, {form, x, z, width, depth, height, seed, cover, treeLine = Infinity, snowLine = Infinity}: DistantRange): void {
  const {columnCount, rowCount, cliffAngle, summitWidth, getHeight} = RANGE_FORMS[form];

  function getPosition(across: number, along: number): Point3 {
    const [localX, localZ] = [(across * width) / 2, (along * depth) / 2];
    const envelope = Math.max(0, 1 - across * across - along * along);
    return [localX, height * getHeight(envelope, localX / (height * summitWidth) + seed, localZ / (height * summitWidth)), localZ];
  }

  const positions = sampleRange(rowCount, along => sampleRange(columnCount, across => getPosition(2 * across - 1, 1 - 2 * along))).flat();
  const surface = createGridSurface(positions, columnCount, corners => corners.some(index => positions[index][1] > 0));
  const groundCover = {...cover, cliffAngle, treeDensity: 0, treeLine: treeLine * COVER_HEIGHT, snowLine: snowLine * COVER_HEIGHT, isStratified: form === 'mesas'};
  const colors = positions.map((position, index) => getGroundColor(groundCover, scaleVector(position, COVER_HEIGHT / height), toDegrees(Math.acos(surface.normals[index][1]))));
  builder.addTriangles({color: cover.rock, material: form === 'hills' ? cover.material : 'rock'}, {...surface, colors, x, y: FOOT_LEVEL, z});
}
