import type {StagedLandmark} from '@veduta/painter/compose/rows/stagedLandmark';
import type {StreetDressing, StreetPlan} from '@veduta/painter/compose/rows/views/streetPlans';

/** A street in one-point perspective. A cross section is named by its scale: the view units per scene unit there. */
export interface Street {
  plan: StreetPlan;
  dressing: StreetDressing;
  /** In view units. */
  vanishingPoint: {x: number; y: number};
  /** In scene units. */
  eyeHeight: number;
  halfWidth: number;
  /** The scales between which each pair of houses stands, from the street's end to below the picture. */
  scales: number[];
  instance: StagedLandmark;
  /** The side that has water in place of houses: -1, 1, or 0 for neither. */
  openSide: number;
}

/** In view units: a cross section at this distance has a scale of 1. */
export const FOCAL_LENGTH = 105;

export function listBuiltSides({openSide}: Street): number[] {
  return [-1, 1].filter(side => side !== openSide);
}

/** Returns the view position of the ground at `scale`. `across` runs from -1 at the left facades to 1 at the right. */
export function getGroundPoint({vanishingPoint, eyeHeight, halfWidth}: Street, scale: number, across: number): {x: number; y: number} {
  return {x: vanishingPoint.x + across * halfWidth * scale, y: vanishingPoint.y - eyeHeight * scale};
}
