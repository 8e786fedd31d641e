import type {Terrain} from '@veduta/domain/brief';
import {fitLandmark, type LandmarkBox} from '@veduta/painter/compose/rows/fitLandmark';
import {createRow, hasSite, type RowPlan} from '@veduta/painter/compose/rows/rowPlans';
import type {RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import {addStagedLandmark, type StagedLandmark, standsInWater} from '@veduta/painter/compose/rows/stagedLandmark';
import {addTownRows} from '@veduta/painter/compose/rows/townRows';
import {addHillside} from '@veduta/painter/compose/rows/views/hillside';
import {addCalmWater, addQuayWall} from '@veduta/painter/compose/rows/water';
import type {Town} from '@veduta/painter/compose/town/town';
import {smoothStep} from '@veduta/painter/models/kit';

/** The town shows this far above the landmark's base, on each of its rows. */
const BACKGROUND_ROWS = [
  {rise: 15, scale: 0.8},
  {rise: 7, scale: 1},
  {rise: 0, scale: 1.2},
];
const ELEVATED_ROWS = [
  {rise: 44, scale: 0.5},
  {rise: 36, scale: 0.58},
  {rise: 26, scale: 0.68},
];
const SLOPE_RISES: Record<Terrain['relief'], number> = {flat: 0, hills: 14, mountains: 20};
/** A mountain starts behind the roofs of the background rows. */
const BACKDROP_RISE = 12;
const BACKDROP_WIDTH = 150;

/** Returns low rows of small houses, which climb to one `side` where the town has relief. An elevated viewer sees more rows. */
export function planBackground(town: Town, level: number, side: number, isElevated = false): RowPlan {
  const hasBackdrop = hasSite(town, 'backdrop');
  const slopeRise = hasBackdrop || isElevated ? 0 : SLOPE_RISES[town.terrain.relief];
  const rows = (hasBackdrop ? BACKGROUND_ROWS.slice(1) : [...(isElevated ? ELEVATED_ROWS : []), ...BACKGROUND_ROWS]).map(({rise, scale}) =>
    createRow(x => level + rise * (1 + (slopeRise / BACKGROUND_ROWS[0].rise) * smoothStep(-20, 70, x * side)), scale, town.size === 'village' ? 0.8 : 1.1),
  );
  return {rows, promenadeLevel: level, lead: {rowIndex: rows.length, x: 0}, distanceScale: isElevated ? 0.5 : 1};
}

/** Stages the town's leading landmark in front of `plan`, or behind it if it is a mountain. */
export function stageSoleLandmark({town, random}: RowsBuilder, plan: RowPlan, box: LandmarkBox): StagedLandmark {
  const [instance] = town.landmarks;
  if (instance.landmark.site !== 'backdrop') return fitLandmark(instance, box, plan.rows.length, random);
  const y = plan.promenadeLevel + BACKDROP_RISE;
  return fitLandmark(instance, {x: 0, y, width: BACKDROP_WIDTH, height: box.y + box.height - y}, -1, random);
}

/** Adds the rows of `plan`, and then the landmark, on land or in water as its site requires. */
export function addBackgroundAndLandmark(builder: RowsBuilder, plan: RowPlan, instance: StagedLandmark): void {
  const {promenadeLevel} = plan;
  const isBackdrop = instance.landmark.site === 'backdrop';
  addTownRows(builder, plan, isBackdrop ? [instance] : []);
  if (standsInWater(instance)) {
    addQuayWall(builder, promenadeLevel);
    builder.addMirror(promenadeLevel - 2);
    addCalmWater(builder, {top: promenadeLevel - 2, bottom: instance.y - 8, landmarks: [instance]});
    return;
  }
  builder.addSheet({...builder.getLandPaper(2), getHeight: () => promenadeLevel, bottom: Math.min(promenadeLevel, instance.y) - 30});
  if (!isBackdrop) addStagedLandmark(builder, instance);
  addHillside(builder, instance);
}
