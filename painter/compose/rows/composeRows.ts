import type {StagedScene, StagingInput} from '@veduta/painter/compose/composeDiorama';
import {addDistance} from '@veduta/painter/compose/rows/distance';
import {addForeground} from '@veduta/painter/compose/rows/foreground';
import {addBorderPlants, addGarland, addGrove, addSeasonalBough, FRAMINGS, getBoughCenter} from '@veduta/painter/compose/rows/framing';
import {chooseLandPapers} from '@veduta/painter/compose/rows/paperColors';
import {chooseRowPlan} from '@veduta/painter/compose/rows/rowPlans';
import {RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import {addPaperFlyers, composeRowsSky, measureRowsSkyline} from '@veduta/painter/compose/rows/rowsSky';
import {stageLandmarks} from '@veduta/painter/compose/rows/stageLandmarks';
import {populatePromenade} from '@veduta/painter/compose/rows/streetLife';
import {addTownRows, getMaxRoofLevel} from '@veduta/painter/compose/rows/townRows';
import {getVariantIndex} from '@veduta/painter/compose/rows/variant';
import {addBay} from '@veduta/painter/compose/rows/water';
import type {Ground} from '@veduta/painter/models/ground/groundSchema';
import {VIEW} from '@veduta/painter/models/scene/camera';

/** Houses and trees rise about this far above the back row. */
const ROOF_ALLOWANCE = 13;

/** Composes a town as frontal rows of flat scenery. The landmarks are fixed first; then the rows are added from the back to the front. */
export function composeRows({brief, town, wind, random}: StagingInput): StagedScene {
  const builder = new RowsBuilder(town, brief.phrase, wind, random);
  const plan = chooseRowPlan(town, getVariantIndex(brief), random);
  const landmarks = stageLandmarks(town, plan, brief.seed, random);
  const getLandPaper = chooseLandPapers(town, random);
  const framing = FRAMINGS[getVariantIndex(brief) % FRAMINGS.length];

  const flyerDepth = builder.claimDepth(10);
  const getHorizon = addDistance(builder, plan, landmarks, getLandPaper);
  const towerLevel = town.houseKits.includes('highRise') ? getMaxRoofLevel(landmarks) : VIEW.bottom;
  const skyline = measureRowsSkyline(landmarks, x => Math.max(getHorizon(x), towerLevel, plan.rows[0].getHeight(x) + ROOF_ALLOWANCE));
  const sky = composeRowsSky(builder, landmarks, skyline);
  const boughSide = sky.disc.x > 0 ? -1 : 1;
  addPaperFlyers(builder, framing === 'bough' ? [sky.disc, getBoughCenter(boughSide)] : [sky.disc], skyline, flyerDepth);
  builder.endDistance();

  if (framing === 'bough') addSeasonalBough(builder, boughSide, skyline);
  if (framing === 'garland' && !town.activity.isStormy) addGarland(builder, skyline);
  if (plan.hasBay) addBay(builder, plan);
  addTownRows(builder, plan, landmarks, getLandPaper);
  populatePromenade(builder, plan, landmarks);
  addForeground(builder, plan, landmarks, getLandPaper);
  if (framing === 'grove') addGrove(builder, getLandPaper(3));
  addBorderPlants(builder);

  const ground: Ground = {plinthColor: town.palette.plinth, slabs: [], markings: [], shoreDistances: null, shore: null, relief: null};
  return {ground, objects: builder.objects, movers: builder.movers, sky};
}
