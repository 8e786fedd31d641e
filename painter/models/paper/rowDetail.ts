import type {LevelOfDetail, ObjectKind, Point3} from '@veduta/painter/models/kit';

/** From this scale up, a model in rows shows its fine parts. */
const MIN_FINE_SCALE = 3;

/** Returns the level of detail of a model that a picture in rows enlarges by `scale`. */
export function getRowDetail(styleDetail: LevelOfDetail, scale: number | Point3, kind?: ObjectKind): LevelOfDetail {
  const heightScale = typeof scale === 'number' ? scale : scale[1];
  if (heightScale >= MIN_FINE_SCALE) return {...styleDetail, finestPart: 'fine'};
  return kind === 'landmark' && heightScale >= MIN_FINE_SCALE / 2 ? {...styleDetail, finestPart: 'molding'} : styleDetail;
}

/** A mover is built at scale 1 and enlarged afterwards, so its minimum sizes shrink accordingly. */
export function getRowMoverDetail(styleDetail: LevelOfDetail, scale: number): LevelOfDetail {
  return {...getRowDetail(styleDetail, scale), minThickness: styleDetail.minThickness / scale, minSpacing: styleDetail.minSpacing / scale, magnification: scale};
}
