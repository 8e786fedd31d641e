import type {StagedScene, StagingInput} from '@veduta/painter/compose/composeDiorama';
import {addDistance} from '@veduta/painter/compose/rows/distance';
import {addForeground} from '@veduta/painter/compose/rows/foreground';
import {addBorderPlants, addGarland, addGrove, addSeasonalBough, FRAMINGS, getBoughCenter} from '@veduta/painter/compose/rows/framing';
import {chooseLandPapers} from '@veduta/painter/compose/rows/paperColors';
import {chooseRowPlan} from '@veduta/painter/compose/rows/rowPlans';
import {RowsDraft} from '@veduta/painter/compose/rows/rowsDraft';
import {addPaperFlyers, composeRowsSky, measureRowsSkyline} from '@veduta/painter/compose/rows/rowsSky';
import {stageSights} from '@veduta/painter/compose/rows/stageSights';
import {populatePromenade} from '@veduta/painter/compose/rows/streetLife';
import {addTownRows, getMaxRoofLevel} from '@veduta/painter/compose/rows/townRows';
import {getVariantIndex} from '@veduta/painter/compose/rows/variant';
import {addBay} from '@veduta/painter/compose/rows/water';
import type {Ground} from '@veduta/painter/models/ground/groundSchema';
import {VIEW} from '@veduta/painter/models/scene/camera';

/** Houses and trees rise about this far above the back row. */
const ROOF_ALLOWANCE = 13;

/** Composes a town as frontal rows of flat scenery. The sights are fixed first; then the rows are added from the back to the front. */
export function composeRows({brief, town, wind, random}: StagingInput): StagedScene {
  const draft = new RowsDraft(town, brief.phrase, wind, random);
  const plan = chooseRowPlan(town, getVariantIndex(brief), random);
  const sights = stageSights(town, plan, brief.seed, random);
  const getLandPaper = chooseLandPapers(town, random);
  const framing = FRAMINGS[getVariantIndex(brief) % FRAMINGS.length];

  const flyerDepth = draft.claimDepth(10);
  const getHorizon = addDistance(draft, plan, sights, getLandPaper);
  const towerLevel = town.houseKits.includes('highRise') ? getMaxRoofLevel(sights) : VIEW.bottom;
  const skyline = measureRowsSkyline(sights, x => Math.max(getHorizon(x), towerLevel, plan.rows[0].getHeight(x) + ROOF_ALLOWANCE));
  const sky = composeRowsSky(draft, sights, skyline);
  const boughSide = sky.disc.x > 0 ? -1 : 1;
  addPaperFlyers(draft, framing === 'bough' ? [sky.disc, getBoughCenter(boughSide)] : [sky.disc], skyline, flyerDepth);
  draft.endDistance();

  if (framing === 'bough') addSeasonalBough(draft, boughSide, skyline);
  if (framing === 'garland' && !town.activity.isStormy) addGarland(draft, skyline);
  if (plan.hasBay) addBay(draft, plan);
  addTownRows(draft, plan, sights, getLandPaper);
  populatePromenade(draft, plan, sights);
  addForeground(draft, plan, sights, getLandPaper);
  if (framing === 'grove') addGrove(draft, getLandPaper(3));
  addBorderPlants(draft);

  const ground: Ground = {plinthColor: town.palette.plinth, slabs: [], markings: [], shoreDistances: null, shore: null, relief: null};
  return {ground, objects: draft.objects, movers: draft.movers, sky};
}
