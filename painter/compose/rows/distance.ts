import type {Terrain} from '@veduta/domain/brief';
import {fillRow} from '@veduta/painter/compose/rows/fillRow';
import type {RowPlan} from '@veduta/painter/compose/rows/rowPlans';
import {type Crest, type RowsBuilder, sampleCrest} from '@veduta/painter/compose/rows/rowsBuilder';
import {addStagedLandmark, getClearingCeiling, getLandmarkCeiling, type StagedLandmark, standsOnLand} from '@veduta/painter/compose/rows/stagedLandmark';
import {getMaxRoofLevel} from '@veduta/painter/compose/rows/townRows';
import {BAY_HEIGHT} from '@veduta/painter/compose/rows/water';
import type {Biome} from '@veduta/painter/compose/town/climate';
import {type Color, FULL_TURN_DEGREES, getSine, interpolate, sampleRange, scaleColor, smoothStep} from '@veduta/painter/models/kit';
import {SHEET_HALF_WIDTH} from '@veduta/painter/models/paper/dimensions';

const ROCK_COLORS: Partial<Record<Biome, Color>> = {desert: 0xc87858, steppe: 0xa08078, rainforest: 0x2c8868, savanna: 0x5c8c60, subtropical: 0x3c8070, mediterranean: 0x80849c};
const SLATE_BLUE: Color = 0x586c9c;
const FAR_HOUSE_SCALE = 1.2;
/** Higher peaks would leave no room for the sun and clouds. */
const MAX_PEAK_BASE = 6;
/** Of the furthest sheet of land, above the town's back row. */
const HORIZON_RISES: Record<Terrain['relief'], number> = {flat: 11, hills: 17, mountains: 10};
/** Lower, so that more of each landmark stands against the sky. */
const LISTED_HORIZON_RISE = 9;

function addPeaks(builder: RowsBuilder, horizon: number, leadX: number, scale: number): Crest {
  const {town, random} = builder;
  const id = town.mountainSnowLine === null ? 'peak' : 'snowyPeak';
  const y = scale < 1 ? horizon - 10 : Math.min(horizon - 10, MAX_PEAK_BASE);
  const peaks = sampleRange(Math.round(random.nextInteger(3, 5) / Math.sqrt(scale)), fraction => {
    const x = interpolate(-58, 58, fraction) + random.nextBetween(-9, 9);
    // The range dips behind the leading landmark, so that it stands against the sky.
    const height = scale ** 0.7 * random.nextBetween(42, 58) * interpolate(0.55, 1, smoothStep(10, 40, Math.abs(x - leadX)));
    return {x, height, width: height * random.nextBetween(1.6, 2)};
  }).sort((first, second) => second.height - first.height);
  peaks.forEach(({x, width, height}, index) => {
    builder.addObject({type: 'cutout', id, width, height, color: scaleColor(ROCK_COLORS[town.biome] ?? SLATE_BLUE, 1 - index * 0.05)}, {x, y, z: builder.claimDepth()});
  });
  return viewX => y + Math.max(...peaks.map(({x, width, height}) => height * (1 - (2 * Math.abs(viewX - x)) / width)));
}

function createHills({town, random}: RowsBuilder, level: number, amplitude: number): Crest {
  const offset = random.nextBetween(0, FULL_TURN_DEGREES);
  const degreesPerUnit = random.nextBetween(3, 5);
  const height = town.terrain.relief === 'flat' ? 0.3 : amplitude;
  return x => level + height * (getSine(x * degreesPerUnit + offset) + 0.3 * getSine(x * degreesPerUnit * 2.3 + offset * 2));
}

function addFarTrees(builder: RowsBuilder, getHeight: Crest, scale: number): void {
  const {town, random} = builder;
  const {trees} = town.vegetation;
  const z = builder.claimDepth();
  for (let groveIndex = 0; groveIndex < (town.biome === 'desert' ? 2 : 5) * town.propDensity; groveIndex++) {
    const groveX = random.nextBetween(-66, 66);
    const species = random.pickItem(trees);
    for (const offset of [-3, 0, 3.2]) {
      const x = groveX + offset;
      builder.addTree(species, Math.sqrt(scale) * random.nextBetween(1.5, 2.4), {x, y: getHeight(x) - 1, z: z + random.nextBetween(-3, 1)});
    }
  }
}

function addFarSkyline(builder: RowsBuilder, getHeight: Crest, landmarks: readonly StagedLandmark[], {rows, distanceScale = 1}: RowPlan): void {
  const {houseKits} = builder.town;
  const standing = landmarks.filter(standsOnLand);
  const scale = Math.min(FAR_HOUSE_SCALE * distanceScale, rows[0].scale * 0.95);
  fillRow(builder, {
    getHeight,
    extent: [-SHEET_HALF_WIDTH, SHEET_HALF_WIDTH],
    scale,
    density: 1,
    kit: houseKits[houseKits.length - 1],
    getCeiling: extent =>
      Math.min(
        getLandmarkCeiling(landmarks, -1, extent),
        Math.max(getMaxRoofLevel(landmarks), getHeight(extent[0]) + 10 * scale),
        getClearingCeiling(standing, getHeight(extent[0]), extent),
      ),
    canHoldHouse: () => true,
    canHoldTree: () => false,
    isPromenade: false,
    isFlat: true,
  });
}

/** Adds what lies behind the town: a backdrop or mountains, hills or a plain, and a city's further districts. Returns its outline. */
export function addDistance(builder: RowsBuilder, plan: RowPlan, landmarks: readonly StagedLandmark[]): Crest {
  const {town} = builder;
  const {rows, promenadeLevel, hasBay, distanceScale = 1} = plan;
  const backdrops = landmarks.filter(instance => instance.landmark.site === 'backdrop');
  const backHeights = sampleCrest(rows[0].getHeight);
  const level = hasBay ? promenadeLevel + BAY_HEIGHT - 8 : (Math.min(...backHeights) + Math.max(...backHeights)) / 2;
  const bottom = (hasBay ? level : Math.min(...backHeights, ...landmarks.filter(instance => instance.rowIndex === 0).map(instance => instance.y))) - 6;

  for (const backdrop of backdrops) addStagedLandmark(builder, backdrop);
  const getPeakHeight = town.terrain.relief === 'mountains' && backdrops.length === 0 ? addPeaks(builder, level + 10, landmarks[0].x, distanceScale) : () => level;
  if (hasBay) return x => Math.max(getPeakHeight(x), level + 8);

  const horizonRise = town.isListed ? LISTED_HORIZON_RISE : HORIZON_RISES[town.terrain.relief];
  const getFarHeight: Crest = backdrops.length > 0 ? x => backdrops[0].y + 2.2 + getSine(x * 5) : createHills(builder, level + horizonRise * distanceScale, 5 * distanceScale);
  const getNearHeight = createHills(builder, level + 6 * distanceScale, 3 * distanceScale);
  if (town.terrain.relief === 'flat') addFarTrees(builder, getFarHeight, distanceScale);
  builder.addSheet({...builder.getLandPaper(2), pattern: 'plain', getHeight: getFarHeight, bottom});
  if (town.size === 'city') addFarSkyline(builder, getNearHeight, landmarks, plan);
  else addFarTrees(builder, getNearHeight, distanceScale);
  builder.addSheet({...builder.getLandPaper(3), pattern: 'plain', getHeight: getNearHeight, bottom});
  return x => Math.max(getPeakHeight(x), getFarHeight(x));
}
