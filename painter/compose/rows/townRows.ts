import type {HouseKitId} from '@veduta/atlas/listedCity';
import {fillRow, FOOTING_DEPTH} from '@veduta/painter/compose/rows/fillRow';
import {getWallPaper, type LandPapers} from '@veduta/painter/compose/rows/paperColors';
import type {Row, RowPlan} from '@veduta/painter/compose/rows/rowPlans';
import {type Crest, type RowsDraft, sampleCrest} from '@veduta/painter/compose/rows/rowsDraft';
import {addSideAttraction} from '@veduta/painter/compose/rows/sideAttractions';
import {addStagedSight, areOverlapping, getSightCeiling, getSightExtent, getSightTop, type StagedSight} from '@veduta/painter/compose/rows/stagedSight';
import {needsLot} from '@veduta/painter/compose/sites/subjects';
import type {Town} from '@veduta/painter/compose/town/town';
import {interpolate, type Range, smoothStep} from '@veduta/painter/models/kit';

/** The ground rises or falls to a sight's level over this distance. */
const PAD_BLEND_WIDTH = 11;
const LANE_WIDTH = 7;
/** Trees, and not houses, stand this close to a sight. */
const SIGHT_MARGIN = 4;
/** Houses and trees in the rows behind a sight keep this far from its outline. */
const OUTLINE_MARGIN = 1.5;
/** Houses and trees may always be this high, except in front of a sight. */
const MIN_HEADROOM = 15;
/** Houses stay below this fraction of the tallest sight, and below a backdrop. */
const MAX_SKYLINE_FRACTION = 0.48;

/** Returns a row's crest with a level pad under each of its sights. */
function levelCrest({getHeight}: Row, sights: readonly StagedSight[]): Crest {
  return x =>
    sights.reduce((height, sight) => {
      const [left, right] = getSightExtent(sight);
      const isUnderOtherSight = sights.some(other => other !== sight && areOverlapping(getSightExtent(other), [x, x]));
      return isUnderOtherSight ? height : interpolate(height, sight.y + FOOTING_DEPTH, smoothStep(PAD_BLEND_WIDTH, 0, Math.max(left - x, x - right)));
    }, getHeight(x));
}

export function getMaxRoofLevel(sights: readonly StagedSight[]): number {
  const backdropLevels = sights.filter(sight => sight.landmark.site === 'backdrop').map(backdrop => backdrop.y + 3);
  return Math.min(...backdropLevels, Math.max(...sights.map(({y, scaleY, silhouette}) => y + silhouette.top * scaleY * MAX_SKYLINE_FRACTION)));
}

/** Towers stand only in the back row. Other kits that a city mixes in take the rows between. */
function chooseKit({houseKits}: Town, rowIndex: number, rowCount: number): HouseKitId {
  if (rowIndex === 0) return houseKits[houseKits.length - 1];
  const lowKits = houseKits.filter(kit => kit !== 'highRise');
  return lowKits.at((rowCount - 1 - rowIndex) % lowKits.length) ?? houseKits[0];
}

/** Adds each row's sights, houses, trees and ground. The promenade's ground is left to the foreground. */
export function addTownRows(draft: RowsDraft, plan: RowPlan, sights: readonly StagedSight[], getLandPaper: LandPapers): void {
  const {town} = draft;
  const {rows, promenadeLevel} = plan;
  const standing = sights.filter(needsLot);
  const laneStart = plan.hasLane ? standing.at(0) : undefined;
  const crests = rows.map((row, rowIndex) =>
    levelCrest(
      row,
      standing.filter(sight => sight.rowIndex === rowIndex),
    ),
  );

  rows.forEach((row, rowIndex) => {
    const getHeight = crests[rowIndex];
    const isPromenade = rowIndex === rows.length - 1;
    const ownSights = standing.filter(sight => sight.rowIndex === rowIndex);
    const laneX = laneStart && laneStart.rowIndex <= rowIndex ? laneStart.x : undefined;
    const laneWidth = LANE_WIDTH * row.scale;
    const taken = [...ownSights.map(getSightExtent), ...(rowIndex === 0 ? addSideAttraction(draft, {...row, getHeight}, sights) : [])];
    if (laneX !== undefined) taken.push([laneX - laneWidth, laneX + laneWidth]);
    const isFree = (extent: Range): boolean => taken.every(other => !areOverlapping(other, extent));
    // Windows or leaves behind a sight would blur its outline.
    const isBehindSight = ([left, right]: Range): boolean =>
      standing.some(
        sight => sight.rowIndex > rowIndex && Math.max(...sampleCrest(x => getSightTop(sight, x), [left - OUTLINE_MARGIN, right + OUTLINE_MARGIN])) > getHeight(left) + 2,
      );
    const sightMargin = ownSights.length > 0 && (town.isListed || !isPromenade) ? SIGHT_MARGIN : 0;
    // A landmark needs plain ground around it, so parkland reaches from it to the promenade.
    const parks = town.isListed && rowIndex > 0 && !isPromenade ? standing.map(getSightExtent) : [];
    const isBuildable = ([left, right]: Range): boolean => [...taken, ...parks].every(other => !areOverlapping(other, [left - sightMargin, right + sightMargin]));

    fillRow(draft, {
      ...row,
      getHeight,
      kit: chooseKit(town, rowIndex, rows.length),
      getCeiling: extent => Math.min(getSightCeiling(sights, rowIndex, extent), Math.max(getMaxRoofLevel(sights), getHeight(extent[0]) + MIN_HEADROOM)),
      canHoldHouse: extent => isBuildable(extent) && !isBehindSight(extent),
      canHoldTree: extent => isFree(extent) && !isBehindSight(extent),
      isPromenade,
    });
    for (const sight of ownSights) addStagedSight(draft, sight);
    if (isPromenade) return;

    const bottom = plan.hasBay ? promenadeLevel - 8 : Math.min(...sampleCrest(crests[rowIndex + 1], undefined, 40), ...sampleCrest(getHeight)) - 3;
    const hasTownWall = town.character === 'oldTown' && !town.isListed && rowIndex === rows.length - 2;
    const paper = hasTownWall ? getWallPaper(town) : getLandPaper(rowIndex);
    const z = draft.addSheet({...paper, getHeight, bottom});
    if (laneX === undefined) return;
    const y = getHeight(laneX) - 0.2;
    draft.addObject({type: 'cutout', id: 'lane', width: laneWidth * 1.5, height: y - bottom, color: 0xf8e8c4}, {x: laneX, y, z: z + 2.5});
  });
}
