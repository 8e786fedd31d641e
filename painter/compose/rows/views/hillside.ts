import {fillRow, getLowRiseKit} from '@veduta/painter/compose/rows/fillRow';
import {createRow} from '@veduta/painter/compose/rows/rowPlans';
import type {Crest, RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import {getLandmarkExtent, type StagedLandmark} from '@veduta/painter/compose/rows/stagedLandmark';
import {smoothStep} from '@veduta/painter/models/kit';

/** From the back. `height` and `offset` are fractions of the hill's height and half width. */
const SLOPES = [
  {height: 0.8, offset: 0.12, scale: 1.2, density: 0},
  {height: 0.52, offset: -0.4, scale: 1.4, density: 0.12},
  {height: 0.26, offset: 0.5, scale: 1.7, density: 0.25},
];
/** In view units. Trees may rise this far above the summit. */
const SUMMIT_OVERLAP = 3;

/** Covers the bare hill of a large hilltop landmark with slopes of trees and houses. */
export function addHillside(builder: RowsBuilder, instance: StagedLandmark): void {
  const {landmark, x: centerX, y, scaleY} = instance;
  if (landmark.site !== 'hilltop') return;
  const [left, right] = getLandmarkExtent(instance);
  const halfWidth = (right - left) / 2;
  const hillHeight = landmark.hill.height * scaleY;
  SLOPES.forEach(({height, offset, scale, density}, index) => {
    const getHeight: Crest = x => y - 1 + hillHeight * height * smoothStep(1.6, 0.2, Math.abs((x - centerX) / halfWidth - offset));
    fillRow(builder, {
      ...createRow(getHeight, scale, density),
      kit: getLowRiseKit(builder.town),
      getCeiling: () => y + hillHeight + SUMMIT_OVERLAP,
      canHoldHouse: () => true,
      canHoldTree: () => true,
      isPromenade: false,
      isCompact: true,
    });
    builder.addSheet({...builder.getLandPaper(index + 1), pattern: 'plain', getHeight, bottom: y - 6});
  });
}
