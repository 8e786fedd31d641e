import type {StagedLandmark} from '@veduta/painter/compose/rows/stagedLandmark';
import type {StreetDressing, StreetPlan} from '@veduta/painter/compose/rows/views/streetPlans';

/** One cross section of a street. */
export interface Wing {
  /** Of the houses that stand on it. */
  scale: number;
  /** The street's centre and ground. */
  x: number;
  y: number;
  halfWidth: number;
}

export interface Street {
  plan: StreetPlan;
  dressing: StreetDressing;
  /** From the back. The last has no houses. */
  wings: Wing[];
  instance: StagedLandmark;
  /** The side that has water in place of houses: -1, 1, or 0 for neither. */
  openSide: number;
}

export function listBuiltSides({openSide}: Street): number[] {
  return [-1, 1].filter(side => side !== openSide);
}
