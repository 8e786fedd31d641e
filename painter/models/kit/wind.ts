import type {Builder} from '@veduta/painter/models/kit/builder';
import type {Surface} from '@veduta/painter/models/kit/materials';
import {getCosine, getSine, interpolate, sampleRange, smoothStep} from '@veduta/painter/models/kit/math';
import type {FlagAnchor, FlagCharge, SmokeSource} from '@veduta/painter/models/kit/mesh';
import {sampleNoise} from '@veduta/painter/models/kit/noise';
import {clipPolygon} from '@veduta/painter/models/kit/polygons';
import {interpolatePoints, type Point3} from '@veduta/painter/models/kit/vector';

const MIN_CLOTH_COLUMN_COUNT = 14;
const CHARGE_LAYER_DEPTH = 0.008;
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

/** Maps fractions of a flag's width and height to its cloth. */
type ClothSurface = (along: number, down: number) => Point3;

/** Cuts each charge at the cloth's columns, and lays the pieces on both of its sides. */
function addCharges(builder: Builder, charges: readonly FlagCharge[], getPoint: ClothSurface, columnCount: number): void {
  let layer = 0;
  charges.forEach(({color, outline}, index) => {
    if (index === 0 || color !== charges[index - 1].color) layer++;
    for (let column = 0; column < columnCount; column++) {
      const [start, end] = [column / columnCount, (column + 1) / columnCount];
      const piece = clipPolygon(outline, 0, [start, end]).map(([along, down]) => interpolatePoints(getPoint(start, down), getPoint(end, down), (along - start) * columnCount));
      if (piece.length < 3) continue;
      for (const side of [-1, 1]) builder.addAtPose({z: side * layer * CHARGE_LAYER_DEPTH}, () => builder.addFace({color, material: 'fabric'}, piece));
    }
  });
}

/** Adds a flag's cloth, which droops in a calm and streams in a gale. */
export function addFlagCloth(builder: Builder, {position: [x, y, z], width, height, pattern}: FlagAnchor, {yaw, strength, phase}: Wind): void {
  const {field, charges} = 'field' in pattern ? pattern : {field: pattern, charges: []};
  const cellCount = Math.max(...field.map(row => row.length));
  const columnCount = cellCount * Math.ceil(MIN_CLOTH_COLUMN_COUNT / cellCount);
  const droopAngle = interpolate(42, 0, smoothStep(0, 0.8, strength));
  const wavePhase = phase * Math.round(interpolate(2, 9, strength)) + getPhaseOffset([x, y, z]);
  const getPoint: ClothSurface = (along, down) => {
    const ripple = getSine(360 * (along * 1.4 - wavePhase)) * Math.sqrt(along) * width * 0.09;
    return [along * width * getCosine(droopAngle), ripple * 0.35 - down * height - along * width * getSine(droopAngle), ripple];
  };
  const sections = sampleRange(field.length + 1, down => sampleRange(columnCount + 1, along => getPoint(along, down)));
  const getCloth = (row: number, column: number): Surface => ({color: field[row][Math.floor((column * field[row].length) / columnCount)], material: 'fabric'});
  builder.addAtPose({x, y, z, yaw}, () => {
    builder.addSkin(getCloth, {sections, isOpen: true, creaseAngle: 90});
    addCharges(builder, charges, getPoint, columnCount);
  });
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
