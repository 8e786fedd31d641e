import {fillRow} from '@veduta/painter/compose/rows/fillRow';
import {getCropPaper, getWallPaper, type SheetPaper, type StripPaper} from '@veduta/painter/compose/rows/paperColors';
import type {Row} from '@veduta/painter/compose/rows/rowPlans';
import type {RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import {RUNWAY_PAPER} from '@veduta/painter/compose/rows/runway';
import {addIslet} from '@veduta/painter/compose/rows/shores';
import {
  addStagedLandmark,
  areOverlapping,
  getLandmarkCeiling,
  getLandmarkExtent,
  isBehindOutline,
  type StagedLandmark,
  standsInWater,
  standsOnLand,
} from '@veduta/painter/compose/rows/stagedLandmark';
import {addFooting, levelCrest} from '@veduta/painter/compose/rows/townRows';
import {type Channel, findChannelExtent} from '@veduta/painter/compose/rows/views/aerialPlans';
import {addBoat, getChannelPaper, MIN_BOAT_LEVEL} from '@veduta/painter/compose/rows/water';
import type {TownSize} from '@veduta/painter/models/houses/houseKit';
import {clamp, getSine, interpolate, type Range, sampleRange, smoothStep} from '@veduta/painter/models/kit';
import {SHEET_HALF_WIDTH} from '@veduta/painter/models/paper/dimensions';
import {VIEW} from '@veduta/painter/models/scene/camera';

/** A row of the aerial view. */
export interface Terrace extends Row {
  /** The height of its crest where a channel crosses it. */
  level: number;
}

/** How far a town reaches from its leading landmark, in view units. Fields and woods lie beyond. */
const TOWN_RADII: Record<TownSize, number> = {village: 75, town: 110, city: Infinity};
/** In scene units. Taller houses would hide the rows behind them. */
const HEADROOMS = {house: 12, tower: 30};
/** Towers stand within this distance of the leading landmark, behind it. */
const DOWNTOWN_RADIUS = 46;
/** Parkland lies behind each landmark on this many rows, and before it on one. */
const PARK_ROW_COUNT = 2;
/** An airport's apron and runways lie this many rows before its terminal. */
const RUNWAY_ROW_OFFSETS = [0, 1, 3];
/** Smaller houses are silhouettes. */
const MAX_FLAT_SCALE = 0.9;
/** Land below this view y shows its grass and flowers. */
const MAX_MEADOW_LEVEL = -12;
const BRIDGE_ROW_INTERVAL = 3;
const ROAD_PAPER: StripPaper = {color: 0xf8e6c0, material: 'paving', pattern: 'plain', accent: 0xf8e6c0};
/** Water is cut from paler paper between these view heights. */
const WATER_FADE = {near: -100, far: 70};
/** Trees replace the houses where a sine along the row exceeds this. */
const PARK_THRESHOLD = 0.72;

function getDistanceFromLead([lead]: readonly StagedLandmark[], x: number, y: number): number {
  return Math.hypot(x - lead.x * 0.6, y - Math.min(lead.y, 10));
}

function listChannelExtents(channels: readonly Channel[], levels: readonly number[]): Range[] {
  return channels.flatMap(channel => levels.map(y => findChannelExtent(channel, y))).filter(extent => extent !== undefined);
}

function fillTerrace(builder: RowsBuilder, terrace: Terrace, rowIndex: number, channels: readonly Channel[], landmarks: readonly StagedLandmark[]): void {
  const {town, random} = builder;
  const {level, scale} = terrace;
  // A house also keeps clear of the stretch of channel that it would hide.
  const taken = [...listChannelExtents(channels, [level, level + 4 * scale]), ...landmarks.filter(instance => instance.rowIndex === rowIndex).map(getLandmarkExtent)];
  const isFree = (extent: Range): boolean => taken.every(other => !areOverlapping(other, extent));
  const parkX = random.nextBetween(-SHEET_HALF_WIDTH, SHEET_HALF_WIDTH);
  const isBuiltUp = (x: number): boolean => getDistanceFromLead(landmarks, x, level) < TOWN_RADII[town.size] && getSine(((x - parkX) * 5) / scale) < PARK_THRESHOLD;
  const isDowntown = (x: number): boolean => town.houseKits.includes('highRise') && level > -14 && getDistanceFromLead(landmarks, x, level - 14) < DOWNTOWN_RADIUS;
  const nearbyLandmarks = landmarks.filter(instance => standsOnLand(instance) && instance.rowIndex > rowIndex && instance.rowIndex <= rowIndex + PARK_ROW_COUNT);
  const forecourts = landmarks.filter(instance => standsOnLand(instance) && instance.rowIndex === rowIndex - 1).map(getLandmarkExtent);
  const isAirfield = town.kind === 'airport' && rowIndex >= landmarks[0].rowIndex;
  const lowKits = town.houseKits.filter(kit => kit !== 'highRise');
  const kit = lowKits.at(rowIndex % lowKits.length) ?? 'highRise';

  fillRow(builder, {
    ...terrace,
    kit,
    chooseKit: x => (isDowntown(x) && random.nextBoolean(0.7) ? 'highRise' : kit),
    getCeiling: extent => Math.min(getLandmarkCeiling(landmarks, rowIndex, extent), terrace.getHeight(extent[0]) + scale * HEADROOMS[isDowntown(extent[0]) ? 'tower' : 'house']),
    canHoldHouse: extent =>
      isFree(extent) &&
      forecourts.every(other => !areOverlapping(other, extent)) &&
      isBuiltUp(extent[0]) &&
      !nearbyLandmarks.some(instance => isBehindOutline(instance, extent, level)),
    canHoldTree: extent => isFree(extent) && !isAirfield && (town.size === 'city' || isBuiltUp(extent[0]) || getSine(extent[0] * 5 + rowIndex * 70) > 0.3),
    isPromenade: false,
    isCompact: true,
    isFlat: scale < MAX_FLAT_SCALE,
  });
}

function getTerracePaper(builder: RowsBuilder, level: number, rowIndex: number, landmarks: readonly StagedLandmark[]): SheetPaper {
  const {kind, size, biome, vegetation} = builder.town;
  if (kind === 'airport' && RUNWAY_ROW_OFFSETS.includes(rowIndex - landmarks[0].rowIndex)) return RUNWAY_PAPER;
  const isFarmland = biome !== 'desert' && vegetation.crops.length > 0 && getDistanceFromLead(landmarks, landmarks[0].x, level) > TOWN_RADII[size] * 0.6;
  return isFarmland && rowIndex % 2 === 0
    ? getCropPaper(builder.random.pickItem(vegetation.crops))
    : {...builder.getLandPaper(rowIndex), ...(level > MAX_MEADOW_LEVEL && {pattern: 'plain'})};
}

/** Adds the stretch of a channel from `level` down to `bottom`, glued onto the sheet at `z`. */
function addChannelStretch(builder: RowsBuilder, channel: Channel, {level, scale}: Terrace, bottom: number, z: number): void {
  const top = Math.min(level, channel.edges[channel.edges.length - 1][0]);
  if (top <= bottom) return;
  const sections = sampleRange(24, fraction => interpolate(top, bottom, fraction)).map(y => [y, ...findChannelExtent(channel, y)!] as const);
  const paper: StripPaper = channel.kind === 'street' ? ROAD_PAPER : getChannelPaper(builder.town, smoothStep(WATER_FADE.far, WATER_FADE.near, level));
  builder.addStrip({...paper, sections, patternScale: scale * 1.8}, z);
}

/** Adds a bridge, a boat or a vehicle where a channel crosses a terrace. */
function addChannelLife(builder: RowsBuilder, channel: Channel, {level, scale}: Terrace, rowIndex: number): void {
  const {town, random} = builder;
  const extent = findChannelExtent(channel, level + 2);
  if (!extent || level < MIN_BOAT_LEVEL || rowIndex < 2) return;
  const [left, right] = extent.map(x => clamp(x, VIEW.left, -VIEW.left));
  const x = interpolate(left, right, channel.kind === 'sea' ? 0.5 + 0.25 * getSine(rowIndex * 90 + 90) : random.nextBetween(0.3, 0.7));
  if (channel.kind === 'street') {
    const id = town.transport.isCarFree ? town.activity.pedestrian : random.pickItem([...town.transport.typicalVehicles, ...town.transport.commonVehicles]);
    builder.addRockingMover({type: 'prop', id}, {x, y: level, z: builder.frontDepth + 4, yaw: random.pickItem([0, 180]), scale: scale * 1.7}, {drift: [scale, 0]});
  } else if (channel.kind === 'river' && rowIndex % BRIDGE_ROW_INTERVAL === 2) {
    const bridge = {width: right - left, height: 6 * scale, color: getWallPaper(town).color};
    builder.addObject({type: 'cutout', id: 'footbridge', ...bridge}, {x: (left + right) / 2, y: level, z: builder.frontDepth + 5});
  } else if (right - left > 14 && (channel.kind === 'river' || rowIndex % 2 === 0)) {
    addBoat(builder, {x, y: level - 1.3, index: rowIndex, ceiling: level + 9 * scale, maxLength: 12 * scale, z: builder.frontDepth + 4});
  }
}

/** Adds each terrace's houses, landmarks, ground and channels. */
export function addTerraces(builder: RowsBuilder, terraces: readonly Terrace[], channels: readonly Channel[], landmarks: readonly StagedLandmark[]): void {
  terraces.forEach((plainTerrace, rowIndex) => {
    const ownLandmarks = landmarks.filter(instance => instance.rowIndex === rowIndex);
    const terrace = {...plainTerrace, getHeight: levelCrest(plainTerrace, ownLandmarks.filter(standsOnLand))};
    if (!ownLandmarks.some(standsInWater)) for (const channel of channels) addChannelLife(builder, channel, terrace, rowIndex);
    fillTerrace(builder, terrace, rowIndex, channels, landmarks);
    for (const instance of ownLandmarks) {
      addStagedLandmark(builder, instance);
      if (instance.landmark.site === 'island') addIslet(builder, instance);
    }

    const bottom = (terraces.at(rowIndex + 1)?.level ?? VIEW.bottom) - 2;
    const z = builder.addSheet({...getTerracePaper(builder, terrace.level, rowIndex, landmarks), getHeight: terrace.getHeight, bottom});
    for (const instance of ownLandmarks) addFooting(builder, instance, z);
    for (const channel of channels) addChannelStretch(builder, channel, terrace, bottom, z);
    if (terrace.scale < 1.5) builder.endTown();
  });
}
