import {addForeground, chooseForeground, hasPath} from '@veduta/painter/compose/rows/foreground';
import {chooseRowPlan, type Row, type RowPlan} from '@veduta/painter/compose/rows/rowPlans';
import {type StagedLandmark, standsInWater} from '@veduta/painter/compose/rows/stagedLandmark';
import {stageLandmarks} from '@veduta/painter/compose/rows/stageLandmarks';
import {populatePromenade} from '@veduta/painter/compose/rows/streetLife';
import {addTownRows} from '@veduta/painter/compose/rows/townRows';
import type {PlanRowsView} from '@veduta/painter/compose/rows/views/rowsView';
import {addBay} from '@veduta/painter/compose/rows/water';
import {pickVariant} from '@veduta/painter/compose/variant';
import {clamp} from '@veduta/painter/models/kit';

const FRAME_HEIGHTS = [44, 32, 38];

/** A town whose landmarks end below the view y `top` is raised by `fraction` of the difference, so that the picture is not mostly sky. */
const LIFT = {top: 70, fraction: 0.5, max: 16};

function liftLowTown(plan: RowPlan, landmarks: StagedLandmark[]): {plan: RowPlan; landmarks: StagedLandmark[]} {
  const top = Math.max(...landmarks.map(({y, scaleY, silhouette}) => y + silhouette.top * scaleY));
  const lift = landmarks.some(standsInWater) ? 0 : clamp((LIFT.top - top) * LIFT.fraction, 0, LIFT.max);
  const rows = plan.rows.map((row): Row => ({...row, getHeight: x => row.getHeight(x) + lift}));
  return {plan: {...plan, rows, promenadeLevel: plan.promenadeLevel + lift}, landmarks: landmarks.map(instance => ({...instance, y: instance.y + lift}))};
}

/** The whole town on a few rows, behind a foreground of water, gardens or fields. */
export const planTownView: PlanRowsView = (builder, variantIndex) => {
  const {town, random} = builder;
  const rowPlan = chooseRowPlan(town, variantIndex, random);
  const foreground = chooseForeground(builder);
  const lowPlan = hasPath(foreground) && !rowPlan.hasBay ? {...rowPlan, hasLane: true} : rowPlan;
  const {plan, landmarks} = liftLowTown(lowPlan, stageLandmarks(town, lowPlan, variantIndex, random));

  function addRows(): void {
    if (plan.hasBay) addBay(builder, plan);
    addTownRows(builder, plan, landmarks);
    builder.endTown();
    populatePromenade(builder, plan, landmarks);
    addForeground(builder, foreground, plan, landmarks);
  }
  return {plan, landmarks, skyRise: 0, frame: {height: pickVariant(variantIndex, FRAME_HEIGHTS), side: plan.lead.x > 0 ? -1 : 1}, addRows};
};
