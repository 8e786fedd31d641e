import type {Builder} from '@veduta/painter/models/kit/builder';
import type {Surface} from '@veduta/painter/models/kit/materials';
import {getCosine, getSine, interpolate, sampleRange, smoothStep} from '@veduta/painter/models/kit/math';
import type {FlagAnchor, SmokeSource} from '@veduta/painter/models/kit/mesh';
import {sampleNoise} from '@veduta/painter/models/kit/noise';
import type {Point3} from '@veduta/painter/models/kit/vector';

const MIN_CLOTH_COLUMN_COUNT = 9;
const PUFF_COUNT = 6;
const SMOKE: Surface = {color: 0xf4f2f0, material: 'cloud'};

export interface Wind {
  /** At 0 the wind blows towards +x. */
  yaw: number;
  /** From 0 in a calm to 1 in a gale. */
  strength: number;
  /** The position in a seamless loop, from 0 to 1. */
  phase: number;
}

/** Keeps neighbouring flags and chimneys out of step. */
function getPhaseOffset([x, y, z]: Point3): number {
  return sampleNoise(x * 3 + y, z * 3) * 2;
}

/** Adds a flag's cloth, which droops in a calm and streams in a gale. */
export function addFlagCloth(builder: Builder, {position, width, height, pattern}: FlagAnchor, {yaw, strength, phase}: Wind): void {
  const cellCount = Math.max(...pattern.map(row => row.length));
  const columnCount = cellCount * Math.ceil(MIN_CLOTH_COLUMN_COUNT / cellCount);
  const droopAngle = interpolate(42, 0, smoothStep(0, 0.8, strength));
  const wavePhase = phase * Math.round(interpolate(2, 9, strength)) + getPhaseOffset(position);
  const sections = sampleRange(pattern.length + 1, down =>
    sampleRange(columnCount + 1, (along): Point3 => {
      const ripple = getSine(360 * (along * 1.4 + down * 0.2 - wavePhase)) * Math.sqrt(along) * width * 0.09;
      return [along * width * getCosine(droopAngle), ripple * 0.35 - down * height - along * width * getSine(droopAngle), ripple];
    }),
  );
  const getCloth = (row: number, column: number): Surface => ({color: pattern[row][Math.floor((column * pattern[row].length) / columnCount)], material: 'fabric'});
  const [x, y, z] = position;
  builder.addSkin(getCloth, {sections, isOpen: true, creaseAngle: 90, x, y, z, yaw});
}

/** Adds puffs that swell, lean with the wind and shrink away. */
export function addSmokePlume(builder: Builder, {position, size}: SmokeSource, {yaw, strength, phase}: Wind): void {
  const [x, y, z] = position;
  const drift = interpolate(1, 6, strength);
  const rise = interpolate(4.2, 1.4, strength);
  builder.addAtPose({x, y, z, yaw, scale: size}, () => {
    for (let puff = 0; puff < PUFF_COUNT; puff++) {
      const age = (puff / PUFF_COUNT + phase * Math.round(1 + 2 * strength) + getPhaseOffset(position)) % 1;
      const radius = interpolate(0.22, 0.85, age) * smoothStep(1, 0.72, age) * smoothStep(-0.04, 0.06, age);
      builder.addSphere(SMOKE, {radius, subdivision: 1, x: drift * age ** 1.5, y: rise * age, z: 0.3 * age * getSine(puff * 140)});
    }
  });
}
