import type {Brief} from '@veduta/domain/brief';
import {getTownCrops, type SceneCrops, TOWN_NAME_REGIONS} from '@veduta/domain/framing';
import type {View} from '@veduta/domain/sceneOptions';
import type {StagedScene, StagingInput} from '@veduta/painter/compose/composeDiorama';
import {createCrops} from '@veduta/painter/compose/crops';
import {addDistance} from '@veduta/painter/compose/rows/distance';
import {addFrame} from '@veduta/painter/compose/rows/framing';
import {RowsBuilder, sampleCrest} from '@veduta/painter/compose/rows/rowsBuilder';
import {addPaperFlyers, listPaperClouds, measureRowsSkyline, placeDisc} from '@veduta/painter/compose/rows/rowsSky';
import {getLandmarkExtent, MAX_LANDMARK_TOP, type StagedLandmark} from '@veduta/painter/compose/rows/stagedLandmark';
import {getMaxRoofLevel} from '@veduta/painter/compose/rows/townRows';
import {planAerialView} from '@veduta/painter/compose/rows/views/aerialView';
import {planCloseUpView} from '@veduta/painter/compose/rows/views/closeUpView';
import type {PlanRowsView} from '@veduta/painter/compose/rows/views/rowsView';
import {planSkylineView} from '@veduta/painter/compose/rows/views/skylineView';
import {planStreetView} from '@veduta/painter/compose/rows/views/streetView';
import {planTownView} from '@veduta/painter/compose/rows/views/townView';
import {getVariantIndex} from '@veduta/painter/compose/variant';
import type {Ground} from '@veduta/painter/models/ground/groundSchema';
import {ROW_GAP} from '@veduta/painter/models/paper/dimensions';
import type {Rows} from '@veduta/painter/models/paper/rowsSchema';
import {SAFE_VIEW, VIEW} from '@veduta/painter/models/scene/camera';
import type {Layout, LayoutObject} from '@veduta/painter/models/scene/layout';

/** Houses and trees rise about this far above the back row. */
const ROOF_ALLOWANCE = 13;

/** In view units. */
const VEIL_SPACING = 11;
const VEIL_RISE = 3;
/** Fog ends this far in front of the promenade. Nearer, its ribbons would read as ground. */
const MAX_VEILED_FOREGROUND = 60;
const MIN_VEIL_LEVEL = -36;

const VIEW_PLANNERS: Partial<Record<View, PlanRowsView>> = {town: planTownView, street: planStreetView, skyline: planSkylineView, closeUp: planCloseUpView, aerial: planAerialView};

/** The crops of a view show this much of the ground below its lowest landmark, in view units. */
const FOREGROUND_HEIGHT = 45;

function getCrops({view, style}: Brief, landmarks: readonly StagedLandmark[]): SceneCrops {
  if (view === 'town') return getTownCrops(style);
  const edges = landmarks.flatMap(getLandmarkExtent);
  const bottom = Math.min(...landmarks.map(({y}) => y)) - FOREGROUND_HEIGHT;
  const top = Math.max(...landmarks.map(({y, scaleY, silhouette}) => y + silhouette.top * scaleY));
  return createCrops({left: Math.min(...edges), right: Math.max(...edges), bottom, top}, TOWN_NAME_REGIONS[style]);
}

/** Returns the positions for fog or haze: just in front of sheets whose crests lie well apart. */
function listVeils(objects: readonly LayoutObject[]): NonNullable<Rows['veils']> {
  const veils: NonNullable<Rows['veils']> = [];
  for (const {model, z} of objects) {
    // On water a ribbon would read as ice.
    if (model.type !== 'sheet' || model.material === 'water' || model.material === 'ice') continue;
    const level = Math.min(...model.crest) + VEIL_RISE;
    if (level > MIN_VEIL_LEVEL && level < (veils.at(-1)?.level ?? Infinity) - VEIL_SPACING) veils.push({level, depth: z + ROW_GAP / 2});
  }
  return veils;
}

function getFocus(instance: StagedLandmark): Rows['focus'] {
  const [left, right] = getLandmarkExtent(instance);
  const height = instance.silhouette.top * instance.scaleY;
  return {x: (left + right) / 2, y: instance.y + height / 2, width: right - left, height, lightness: instance.lightness};
}

/** Composes a view of a town as frontal rows of flat scenery. The landmarks are fixed first; then the rows are added from the back to the front. */
export function composeRows({brief, town, wind, random}: StagingInput): StagedScene & Pick<Layout, 'crops' | 'rows'> {
  const planView = VIEW_PLANNERS[brief.view];
  if (!planView) throw new Error(`Rows cannot show the view "${brief.view}".`);
  const builder = new RowsBuilder(town, brief.phrase, wind, random);
  const {
    plan,
    landmarks,
    skyRise,
    frame,
    getFrontOutline = (): number => VIEW.bottom,
    addRows,
  } = planView(builder, getVariantIndex({place: brief.place, seed: brief.viewIndex ?? brief.seed}));

  const flyerDepth = builder.claimDepth(10);
  const getHorizon = addDistance(builder, plan, landmarks);
  const towerLevel = town.houseKits.includes('highRise') ? getMaxRoofLevel(landmarks) : VIEW.bottom;
  const roofAllowance = ROOF_ALLOWANCE * Math.min(1, plan.rows[0].scale);
  const skyline = measureRowsSkyline(landmarks, x => Math.max(getHorizon(x), getFrontOutline(x), towerLevel, plan.rows[0].getHeight(x) + roofAllowance));
  const disc = placeDisc(builder, skyline, Math.min(skyRise, MAX_LANDMARK_TOP - SAFE_VIEW.top + 4));
  const horizonLevel = Math.min(...sampleCrest(getHorizon));
  const sky = {disc, clouds: listPaperClouds(builder, disc, horizonLevel, skyline)};
  addPaperFlyers(builder, [disc], skyline, flyerDepth);
  const distanceDepth = builder.frontDepth;
  builder.endDistance();

  addRows();
  const veils = listVeils(builder.objects.filter(({z}) => z < builder.promenadeDepth + MAX_VEILED_FOREGROUND));
  addFrame(builder, frame);

  const {objects, movers, promenadeDepth, frontDepth, frameDepth, mirrors, maxMirrorDepth = frontDepth} = builder;
  const depths = {distanceDepth, promenadeDepth, frameDepth, frontDepth, maxMirrorDepth: maxMirrorDepth + ROW_GAP / 2};
  const rows: Rows = {...depths, focus: getFocus(landmarks[0]), mirrors, veils, horizonLevel, skyRise};
  const ground: Ground = {plinthColor: town.palette.plinth, slabs: [], markings: [], shoreDistances: null, shore: null, relief: null};
  // With the nearest objects first, the depth test spares the shading of what they hide.
  return {ground, objects: objects.toReversed(), movers, sky, rows, crops: getCrops(brief, landmarks)};
}
