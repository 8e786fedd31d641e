import {addForeground, chooseForeground, hasPath} from '@veduta/painter/compose/rows/foreground';
import {chooseRowPlan} from '@veduta/painter/compose/rows/rowPlans';
import {stageLandmarks} from '@veduta/painter/compose/rows/stageLandmarks';
import {populatePromenade} from '@veduta/painter/compose/rows/streetLife';
import {addTownRows} from '@veduta/painter/compose/rows/townRows';
import type {PlanRowsView} from '@veduta/painter/compose/rows/views/rowsView';
import {addBay} from '@veduta/painter/compose/rows/water';
import {pickVariant} from '@veduta/painter/compose/variant';

const FRAMES = [{height: 44}, {height: 34, hasTrees: true}, {height: 38}];

/** The whole town on a few rows, behind a foreground of water, gardens or fields. */
export const planTownView: PlanRowsView = (builder, variantIndex) => {
  const {town, random} = builder;
  const rowPlan = chooseRowPlan(town, variantIndex, random);
  const foreground = chooseForeground(builder);
  const plan = hasPath(foreground) && !rowPlan.hasBay ? {...rowPlan, hasLane: true} : rowPlan;
  const landmarks = stageLandmarks(town, plan, variantIndex, random);

  function addRows(): void {
    if (plan.hasBay) addBay(builder, plan);
    addTownRows(builder, plan, landmarks);
    builder.endTown();
    populatePromenade(builder, plan, landmarks);
    addForeground(builder, foreground, plan, landmarks);
  }
  return {plan, landmarks, skyRise: 0, frame: {...pickVariant(variantIndex, FRAMES), side: plan.lead.x > 0 ? -1 : 1}, addRows};
};
