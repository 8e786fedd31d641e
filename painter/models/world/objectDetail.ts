import {clamp, DETAIL_LEVELS, type LevelOfDetail, type ObjectKind, PART_CLASSES, type Range} from '@veduta/painter/models/kit';
import {type Camera, VIEW} from '@veduta/painter/models/scene/camera';
import type {Mover} from '@veduta/painter/models/scene/layout';
import {createPoseSampler} from '@veduta/painter/models/scene/moverPoses';
import {createViewProjection} from '@veduta/painter/models/scene/viewProjection';

/** The least magnifications at which the near, the full and the medium level are used. */
const LEVEL_THRESHOLDS: Partial<Record<ObjectKind, readonly number[]>> = {landmark: [4, 0], backdrop: [4, 0], house: [5, 1.2, 0.6], plant: [3, 0.6, 0.3]};
const DEFAULT_THRESHOLDS = [3, 1.2, 0.6];
const LEVELS = [DETAIL_LEVELS.near, DETAIL_LEVELS.full, DETAIL_LEVELS.medium, DETAIL_LEVELS.low];
/** From this many view units per unit of its model, a landmark gets the close level in place of the full one. */
const MIN_MOLDED_VIEW_SCALE = 1.7;
/** Leaves and curves are tessellated no finer than for this magnification. A street's houses are seen at a grazing angle. */
const MAX_TESSELLATIONS: Partial<Record<ObjectKind, number>> = {house: 3.2, plant: 5, prop: 5, ground: 4};
/** Every copy of a mover shares one mesh, and a video draws them all in every frame. */
const MAX_MOVER_MAGNIFICATION = 3.2;
/** From this magnification, even a coarse style shows every part. */
const MIN_UNCAPPED_MAGNIFICATION = 2.2;
export const MAGNIFICATION_RANGE: Range = [0.2, 12.8];

/** Rounds a magnification to a power of two times the smallest step, so that objects at similar distances share a mesh. */
export function quantizeMagnification(magnification: number): number {
  const [min, max] = MAGNIFICATION_RANGE;
  return min * 2 ** Math.round(Math.log2(clamp(magnification, min, max) / min));
}

function isCoarser(level: LevelOfDetail, other: LevelOfDetail): boolean {
  return PART_CLASSES.indexOf(level.finestPart) < PART_CLASSES.indexOf(other.finestPart);
}

function getSizeLevel(magnification: number, kind: ObjectKind, scale: number): LevelOfDetail {
  const level = LEVELS[(LEVEL_THRESHOLDS[kind] ?? DEFAULT_THRESHOLDS).filter(threshold => magnification < threshold).length];
  return kind === 'landmark' && level === DETAIL_LEVELS.full && magnification * scale >= MIN_MOLDED_VIEW_SCALE ? DETAIL_LEVELS.close : level;
}

/** Returns the level of detail of an object of `scale` that appears at `magnification`, in a style that draws `styleDetail` at a magnification of 1. */
export function getObjectDetail(styleDetail: LevelOfDetail, magnification: number, kind: ObjectKind, scale = 1): LevelOfDetail {
  const sizeLevel = getSizeLevel(magnification, kind, scale);
  const isCapped = magnification < MIN_UNCAPPED_MAGNIFICATION && isCoarser(styleDetail, DETAIL_LEVELS.full) && isCoarser(styleDetail, sizeLevel);
  return {
    finestPart: isCapped ? styleDetail.finestPart : sizeLevel.finestPart,
    minThickness: Math.max(sizeLevel.minThickness, styleDetail.minThickness / magnification),
    minSpacing: Math.max(sizeLevel.minSpacing, styleDetail.minSpacing / magnification),
    hasSolidLattices: styleDetail.hasSolidLattices || sizeLevel.hasSolidLattices,
    hasUndersides: magnification >= MIN_UNCAPPED_MAGNIFICATION,
    magnification: Math.min(magnification, MAX_TESSELLATIONS[kind] ?? Infinity),
  };
}

/** Returns the level of detail of a mover where it comes nearest to the camera within the frame. */
export function getWorldMoverDetail(styleDetail: LevelOfDetail, camera: Camera, mover: Mover): LevelOfDetail {
  const projection = createViewProjection(camera);
  const views = [0, 0.25, 0.5, 0.75].flatMap(createPoseSampler(mover)).map(({x, y, z}) => projection.projectPoint([x, y, z]));
  const magnifications = views.filter(({x, y}) => Math.abs(x) < VIEW.width / 2 && y > VIEW.bottom).map(({scale}) => scale);
  return getObjectDetail(styleDetail, quantizeMagnification(Math.min(MAX_MOVER_MAGNIFICATION, Math.max(0, ...magnifications))), 'prop');
}
