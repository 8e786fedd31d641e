import {clamp, DETAIL_LEVELS, type LevelOfDetail, type ObjectKind, PART_CLASSES, type Range} from '@veduta/painter/models/kit';
import {type Camera, VIEW} from '@veduta/painter/models/scene/camera';
import type {Mover} from '@veduta/painter/models/scene/layout';
import {createPoseSampler} from '@veduta/painter/models/scene/moverPoses';
import {createViewProjection} from '@veduta/painter/models/scene/viewProjection';

/** The least magnification at which each level is used, from the finest. */
const LEVEL_THRESHOLDS = [
  {level: DETAIL_LEVELS.near, minMagnification: 3},
  {level: DETAIL_LEVELS.full, minMagnification: 1.1},
  {level: DETAIL_LEVELS.medium, minMagnification: 0.55},
];
/** From this magnification, even a coarse style shows every part. */
const MIN_UNCAPPED_MAGNIFICATION = 2.2;
const MAGNIFICATION_STEPS: Range = [0.2, 12.8];

/** Rounds a magnification to a power of two times the smallest step, so that objects at similar distances share a mesh. */
export function quantizeMagnification(magnification: number): number {
  const [min, max] = MAGNIFICATION_STEPS;
  return min * 2 ** Math.round(Math.log2(clamp(magnification, min, max) / min));
}

/** Returns the level of detail of an object that appears at `magnification`, in a style that draws `styleDetail` at a magnification of 1. */
export function getObjectDetail(styleDetail: LevelOfDetail, magnification: number, kind: ObjectKind): LevelOfDetail {
  const coarsestLevel = kind === 'landmark' || kind === 'backdrop' ? DETAIL_LEVELS.full : undefined;
  const sizeLevel = LEVEL_THRESHOLDS.find(({level, minMagnification}) => magnification >= minMagnification || level === coarsestLevel)?.level ?? DETAIL_LEVELS.low;
  const isCapped = magnification < MIN_UNCAPPED_MAGNIFICATION && PART_CLASSES.indexOf(styleDetail.finestPart) < PART_CLASSES.indexOf(sizeLevel.finestPart);
  return {
    finestPart: isCapped ? styleDetail.finestPart : sizeLevel.finestPart,
    minThickness: Math.max(sizeLevel.minThickness, styleDetail.minThickness / magnification),
    minSpacing: Math.max(sizeLevel.minSpacing, styleDetail.minSpacing / magnification),
    hasSolidLattices: styleDetail.hasSolidLattices || sizeLevel.hasSolidLattices,
    magnification,
  };
}

/** Returns the level of detail of a mover where it comes nearest to the camera within the frame. */
export function getWorldMoverDetail(styleDetail: LevelOfDetail, camera: Camera, mover: Mover): LevelOfDetail {
  const projection = createViewProjection(camera);
  const views = [0, 0.25, 0.5, 0.75].flatMap(createPoseSampler(mover)).map(({x, y, z}) => projection.projectPoint([x, y, z]));
  const magnifications = views.filter(({x, y}) => Math.abs(x) < VIEW.width / 2 && y > VIEW.bottom).map(({scale}) => scale);
  return getObjectDetail(styleDetail, quantizeMagnification(Math.max(0, ...magnifications)), 'prop');
}
