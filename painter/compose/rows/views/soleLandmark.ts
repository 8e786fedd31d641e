import type {Terrain} from '@veduta/domain/brief';
import {fitLandmark, type LandmarkBox} from '@veduta/painter/compose/rows/fitLandmark';
import {createRow, hasSite, type RowPlan} from '@veduta/painter/compose/rows/rowPlans';
import type {RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import {addStagedLandmark, type StagedLandmark, standsInWater} from '@veduta/painter/compose/rows/stagedLandmark';
import {addTownRows} from '@veduta/painter/compose/rows/townRows';
import {addHillside} from '@veduta/painter/compose/rows/views/hillside';
import {addCalmWater, addQuayWall} from '@veduta/painter/compose/rows/water';
import type {Town} from '@veduta/painter/compose/town/town';
import {clamp, smoothStep} from '@veduta/painter/models/kit';

/** The town shows this far above the landmark's base, on each of its rows. */
const BACKGROUND_ROWS = [
  {rise: 9, scale: 1.35},
  {rise: 0, scale: 1.65},
];
/** A centerpiece has the storeys of a house, so small houses would make it a giant. */
const CENTERPIECE_HOUSE_FACTOR = 1.4;
const SLOPE_RISES: Record<Terrain['relief'], number> = {flat: 0, hills: 14, mountains: 20};
/** A mountain starts behind the roofs of the background rows. */
const BACKDROP_RISE = 18;
const BACKDROP_WIDTH = 150;

/** A landmark whose top is lower than this view y is raised by `fraction` of the difference, so that the picture is not mostly sky. */
const LIFT = {top: 100, fraction: 0.42, max: 24};

/** Returns low rows of houses, which climb to one `side` where the town has relief. */
export function planBackground(town: Town, level: number, side: number): RowPlan {
  const slopeRise = hasSite(town, 'backdrop') ? 0 : SLOPE_RISES[town.terrain.relief];
  const rows = BACKGROUND_ROWS.map(({rise, scale}) =>
    createRow(
      x => level + rise * (1 + (slopeRise / BACKGROUND_ROWS[0].rise) * smoothStep(-20, 70, x * side)),
      scale * (town.isListed ? 1 : CENTERPIECE_HOUSE_FACTOR),
      town.size === 'village' ? 0.8 : 1,
    ),
  );
  return {rows, promenadeLevel: level, lead: {rowIndex: rows.length, x: 0}};
}

/** Stages the town's leading landmark in front of the background, or behind it if it is a mountain. `level` is the view y of the ground before it. */
export function stageSoleLandmark({town, random}: RowsBuilder, box: LandmarkBox, liftFactor: number): {instance: StagedLandmark; level: number} {
  const [landmark] = town.landmarks;
  const backdropBox = {x: 0, y: box.y + BACKDROP_RISE, width: BACKDROP_WIDTH, height: box.height - BACKDROP_RISE};
  const fitted = landmark.landmark.site === 'backdrop' ? fitLandmark(landmark, backdropBox, -1, random) : fitLandmark(landmark, box, BACKGROUND_ROWS.length, random);
  const lift = liftFactor * clamp((LIFT.top - fitted.y - fitted.silhouette.top * fitted.scaleY) * LIFT.fraction, 0, LIFT.max);
  return {instance: {...fitted, y: fitted.y + lift}, level: box.y + lift};
}

/** Adds the rows of `plan`, and then the landmark, on land or in water as its site requires. */
export function addBackgroundAndLandmark(builder: RowsBuilder, plan: RowPlan, instance: StagedLandmark): void {
  const {promenadeLevel} = plan;
  const isBackdrop = instance.landmark.site === 'backdrop';
  addTownRows(builder, plan, [instance]);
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
