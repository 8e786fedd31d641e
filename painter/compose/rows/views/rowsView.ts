import type {Frame} from '@veduta/painter/compose/rows/framing';
import type {RowPlan} from '@veduta/painter/compose/rows/rowPlans';
import type {Crest, RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import type {StagedLandmark} from '@veduta/painter/compose/rows/stagedLandmark';

/** One view of a town in rows. Its landmarks are fixed first, so that the distance and the sky can fit around them. */
export interface RowsView {
  /** The rows that the distance lies behind. */
  plan: RowPlan;
  /** The leading one first. */
  landmarks: StagedLandmark[];
  /** How far the sky's motif, clouds and disc stand above those of the `town` view, in view units. */
  skyRise: number;
  /** The outline of whatever `addRows` raises above the plan, such as the near houses of a street. */
  getFrontOutline?: Crest;
  frame: Frame;
  /** Adds everything in front of the distance, from the back to the front. */
  addRows: () => void;
}

/** `variantIndex` counts up with each picture of this view. */
export type PlanRowsView = (builder: RowsBuilder, variantIndex: number) => RowsView;
