import type {HouseKitId} from '@veduta/atlas/listedCity';
import {fillRow, FOOTING_DEPTH} from '@veduta/painter/compose/rows/fillRow';
import {getWallPaper} from '@veduta/painter/compose/rows/paperColors';
import type {Row, RowPlan} from '@veduta/painter/compose/rows/rowPlans';
import {type Crest, type RowsBuilder, sampleCrest} from '@veduta/painter/compose/rows/rowsBuilder';
import {addSideAttraction} from '@veduta/painter/compose/rows/sideAttractions';
import {
  addStagedLandmark,
  areOverlapping,
  getLandmarkCeiling,
  getLandmarkExtent,
  isBehindOutline,
  type StagedLandmark,
  standsOnLand,
} from '@veduta/painter/compose/rows/stagedLandmark';
import type {Town} from '@veduta/painter/compose/town/town';
import {interpolate, type Range, smoothStep} from '@veduta/painter/models/kit';

/** The ground rises or falls to a landmark's level over this distance. */
const PAD_BLEND_WIDTH = 11;
/** In view units. The `recess` lets a lane or a channel pass in front. */
const FOOTING = {height: 3.4, flare: 4.5, recess: 1.6};
const LANE_WIDTH = 7;
/** Trees, and not houses, stand this close to a landmark. */
const LANDMARK_MARGIN = 4;
/** Houses and trees may always be this high, except in front of a landmark. */
const MIN_HEADROOM = 19;
/** Houses stay below this fraction of the tallest landmark, and below a backdrop. */
const MAX_SKYLINE_FRACTION = 0.42;

/** Returns a row's crest with a level pad under each of its landmarks. */
export function levelCrest({getHeight}: Row, landmarks: readonly StagedLandmark[]): Crest {
  return x =>
    landmarks.reduce((height, instance) => {
      const [left, right] = getLandmarkExtent(instance);
      const isUnderOtherLandmark = landmarks.some(other => other !== instance && areOverlapping(getLandmarkExtent(other), [x, x]));
      return isUnderOtherLandmark ? height : interpolate(height, instance.y + FOOTING_DEPTH, smoothStep(PAD_BLEND_WIDTH, 0, Math.max(left - x, x - right)));
    }, getHeight(x));
}

/** Glues a paved terrace with steps under a landmark, onto the sheet at `sheetZ` that it stands behind. */
export function addFooting(builder: RowsBuilder, instance: StagedLandmark, sheetZ: number): void {
  if (!standsOnLand(instance) || instance.landmark.site === 'hilltop' || builder.town.kind !== null) return;
  const [left, right] = getLandmarkExtent(instance);
  const top = instance.y + FOOTING_DEPTH;
  const sections = [[top, left - 1, right + 1] as const, [top - FOOTING.height, left - FOOTING.flare, right + FOOTING.flare] as const];
  builder.addStrip({color: 0xe8b890, material: 'paving', pattern: 'steps', accent: 0xfff0d4, sections, patternScale: 1.9}, sheetZ - FOOTING.recess);
}

export function getMaxRoofLevel(landmarks: readonly StagedLandmark[]): number {
  const backdropLevels = landmarks.filter(instance => instance.landmark.site === 'backdrop').map(backdrop => backdrop.y + 3);
  return Math.min(...backdropLevels, Math.max(...landmarks.map(({y, scaleY, silhouette}) => y + silhouette.top * scaleY * MAX_SKYLINE_FRACTION)));
}

/** Towers stand only in the back row. Other kits that a city mixes in take the rows between. */
function chooseKit({houseKits}: Town, rowIndex: number, rowCount: number): HouseKitId {
  if (rowIndex === 0) return houseKits[houseKits.length - 1];
  const lowKits = houseKits.filter(kit => kit !== 'highRise');
  return lowKits.at((rowCount - 1 - rowIndex) % lowKits.length) ?? houseKits[0];
}

/** Adds each row's landmarks, houses, trees and ground. The promenade's ground is left to the foreground. */
export function addTownRows(builder: RowsBuilder, plan: RowPlan, landmarks: readonly StagedLandmark[]): void {
  const {town} = builder;
  const {rows, promenadeLevel} = plan;
  const standing = landmarks.filter(standsOnLand);
  const laneStart = plan.hasLane ? standing.at(0) : undefined;
  const crests = rows.map((row, rowIndex) =>
    levelCrest(
      row,
      standing.filter(instance => instance.rowIndex === rowIndex),
    ),
  );

  rows.forEach((row, rowIndex) => {
    const getHeight = crests[rowIndex];
    const isPromenade = rowIndex === rows.length - 1;
    const ownLandmarks = standing.filter(instance => instance.rowIndex === rowIndex);
    const laneX = laneStart && laneStart.rowIndex <= rowIndex ? laneStart.x : undefined;
    const laneWidth = LANE_WIDTH * row.scale;
    const taken = [...ownLandmarks.map(getLandmarkExtent), ...(rowIndex === 0 ? addSideAttraction(builder, {...row, getHeight}, landmarks) : [])];
    if (laneX !== undefined) taken.push([laneX - laneWidth, laneX + laneWidth]);
    const isFree = (extent: Range): boolean => taken.every(other => !areOverlapping(other, extent));
    const isBehindLandmark = (extent: Range): boolean =>
      !plan.hasDenseBackground && standing.some(instance => instance.rowIndex > rowIndex && isBehindOutline(instance, extent, getHeight(extent[0])));
    const landmarkMargin = ownLandmarks.length > 0 && (town.isListed || !isPromenade) ? LANDMARK_MARGIN : 0;
    // A landmark needs plain ground around it, so parkland reaches from it to the promenade.
    const parks = town.isListed && !plan.hasDenseBackground && rowIndex > 0 && !isPromenade ? standing.map(getLandmarkExtent) : [];
    const isBuildable = ([left, right]: Range): boolean => [...taken, ...parks].every(other => !areOverlapping(other, [left - landmarkMargin, right + landmarkMargin]));

    fillRow(builder, {
      ...row,
      getHeight,
      kit: chooseKit(town, rowIndex, rows.length),
      getCeiling: extent => Math.min(getLandmarkCeiling(landmarks, rowIndex, extent), Math.max(getMaxRoofLevel(landmarks), getHeight(extent[0]) + MIN_HEADROOM)),
      canHoldHouse: extent => isBuildable(extent) && !isBehindLandmark(extent),
      canHoldTree: extent => isFree(extent) && !isBehindLandmark(extent),
      isPromenade,
      isFlat: rowIndex === 0,
    });
    for (const instance of ownLandmarks) addStagedLandmark(builder, instance);
    if (isPromenade) return;

    const bottom = plan.hasBay ? promenadeLevel - 8 : Math.min(...sampleCrest(crests[rowIndex + 1], undefined, 40), ...sampleCrest(getHeight)) - 3;
    const hasTownWall = town.character === 'oldTown' && !town.isListed && rowIndex === rows.length - 2;
    const paper = hasTownWall ? getWallPaper(town) : builder.getLandPaper(rowIndex);
    const z = builder.addSheet({...paper, getHeight, bottom});
    for (const instance of ownLandmarks) addFooting(builder, instance, z);
    if (laneX === undefined) return;
    const y = getHeight(laneX) - 0.2;
    builder.addObject({type: 'cutout', id: 'lane', width: laneWidth * 1.5, height: y - bottom, color: 0xf8e8c4}, {x: laneX, y, z: z + 2.5});
  });
}
