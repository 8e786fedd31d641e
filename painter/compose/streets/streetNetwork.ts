import {createBoxField, EMPTY_FIELD, type Field, getDistance, growFootprint, uniteFields} from '@veduta/painter/compose/geometry/fields';
import {cacheField, DistanceGrid} from '@veduta/painter/compose/geometry/grid';
import {createSideField, findRuns, getTangent, type Polyline} from '@veduta/painter/compose/geometry/polylines';
import type {Projection} from '@veduta/painter/compose/geometry/projection';
import {sumBy} from '@veduta/painter/compose/geometry/ranking';
import {createRing} from '@veduta/painter/compose/plans/plan';
import type {Site} from '@veduta/painter/compose/sites/chooseSite';
import type {Placement} from '@veduta/painter/compose/sites/placement';
import {getRoundaboutRadius, hasRoomForRoundabout} from '@veduta/painter/compose/sites/placementCost';
import {isBehindSight} from '@veduta/painter/compose/sites/sightLines';
import {type Bridge, createBridge, findFootbridge} from '@veduta/painter/compose/streets/bridges';
import {findBypass} from '@veduta/painter/compose/streets/bypass';
import {clipStreet, type StreetConstraints} from '@veduta/painter/compose/streets/clipStreet';
import {addCenterLine, findCrossStreets} from '@veduta/painter/compose/streets/crossStreets';
import {connectStreets, reverseSegment, type StreetSegment} from '@veduta/painter/compose/streets/streetGraph';
import type {Topography} from '@veduta/painter/compose/terrain/topography';
import type {Town} from '@veduta/painter/compose/town/town';
import {ROAD} from '@veduta/painter/models/ground/dimensions';
import {getBridgeDeckHeight} from '@veduta/painter/models/ground/structures/bridges';
import type {TownSize} from '@veduta/painter/models/houses/houseKit';
import {clamp, getRampLength, type Point2, type Random} from '@veduta/painter/models/kit';

export interface StreetNetwork {
  segments: StreetSegment[];
  bridges: Bridge[];
  /** The distance from the middle of the nearest street. */
  getDistance: Field;
  /** The height of the road, which rises on bridges. */
  getHeight: Field;
}

const TARGET_LENGTHS: Record<TownSize, number> = {village: 135, town: 170, city: 250};
/** With less street than this in view, a town has no street life. */
const MIN_VISIBLE_LENGTH = 70;
const BRIDGE_WIDTH = 6.2;
/** A road continues this far past an exit, so that it ends square. */
const EXIT_OVERRUN = 4;

function isSpan({subject}: Placement): boolean {
  return subject.landmark.site === 'span';
}

function createConstraints({plan, placements}: Site, topography: Topography): StreetConstraints {
  const decks = placements
    .filter(isSpan)
    .map(({x, z, footprint, silhouette}) => createBoxField({x, z, width: Math.max(footprint.width, footprint.depth) + 7, depth: 1, yaw: silhouette.yaw}));
  const barriers = uniteFields([...placements.map(placement => placement.getDistance), topography.slopes, ...topography.terraces.slice(0, 1)]);
  return {topography, barriers: cacheField(barriers), decks: uniteFields(decks), canBridge: plan.channels.length > 0};
}

function findBridges({points}: StreetSegment, {topography, decks}: StreetConstraints): StreetNetwork['bridges'] {
  return findRuns(points, point => topography.water(...point) < 2.2 && decks(...point) > 0).map(({first, last}) => createBridge(points[first], points[last], BRIDGE_WIDTH));
}

function getSpanDeckHeight({subject: {landmark, spanLength = 0}, scale, x: centerX, z: centerZ}: Placement, x: number, z: number): number {
  if (landmark.site !== 'span') return 0;
  const pastBank = getDistance([x, z], [centerX, centerZ]) / scale - spanLength / 2;
  return scale * landmark.deck.height * clamp(1 - pastBank / (getRampLength(landmark.deck.height) || 1), 0, 1);
}

function createHeightField(bridges: StreetNetwork['bridges'], placements: readonly Placement[]): Field {
  const decks = [
    ...bridges.map(bridge => ({
      contains: createBoxField(bridge),
      getHeight: (x: number, z: number) => getBridgeDeckHeight(bridge.width, getDistance([x, z], [bridge.x, bridge.z])),
    })),
    ...placements.filter(isSpan).map(span => ({contains: span.getDistance, getHeight: (x: number, z: number) => getSpanDeckHeight(span, x, z)})),
  ];
  return (x, z) => Math.max(ROAD.top, decks.find(deck => deck.contains(x, z) < 0)?.getHeight(x, z) ?? 0);
}

function createOverrun({points}: StreetSegment): Polyline {
  const [x, z] = points[points.length - 1];
  const [aheadX, aheadZ] = getTangent(points, points.length - 1);
  return [
    [x, z],
    [x + aheadX * EXIT_OVERRUN, z + aheadZ * EXIT_OVERRUN],
  ];
}

/** A landmark with a round apron gets a ring road where there is room, unless the plan has already drawn its streets around it. */
function listRoundabouts({plan, placements}: Site): Polyline[] {
  return placements
    .slice(plan.isLeadCentered ? 1 : 0)
    .filter(({subject, footprint}) => subject.landmark.apron === 'round' && hasRoomForRoundabout(footprint, plan))
    .map(({footprint}) => createRing([footprint.x, footprint.z], getRoundaboutRadius(footprint)));
}

/** Lays the plan's streets where the landmarks leave room, and adds cross streets and bridges. */
export function createStreetNetwork(site: Site, topography: Topography, town: Town, projection: Projection, random: Random): StreetNetwork {
  const {plan, placements} = site;
  const constraints = createConstraints(site, topography);
  const carriesSpan = ({points}: StreetSegment): boolean => points.some(point => constraints.decks(...point) < 0);
  const getWallSide = createSideField(plan.wall);
  const reserved = uniteFields([
    ...plan.parks.map(createBoxField),
    plan.railway ? createBoxField(growFootprint(plan.railway, 8)) : EMPTY_FIELD,
    constraints.decks,
    (x, z) => Math.abs(getWallSide(x, z)) - 5,
  ]);
  const targetLength = town.isSettled ? TARGET_LENGTHS[town.size] * (town.character === 'towers' ? 1.25 : 1) : 0;
  const options = {constraints, reserved, targetLength, random};

  const planned = [...plan.streets, ...listRoundabouts(site)].flatMap(street => clipStreet(street, constraints));
  const completeNetwork = (streets: Polyline[]): StreetSegment[] => connectStreets([...streets, ...findCrossStreets(streets, options)], topography, carriesSpan);
  const isInView = ([x, z]: Point2): boolean => !isBehindSight(placements, projection, x, 0, z);
  const measureVisibleLength = (network: StreetSegment[]): number => sumBy(network, ({points}) => points.filter(isInView).length);
  let segments = completeNetwork(planned);
  if (measureVisibleLength(segments) < MIN_VISIBLE_LENGTH && plan.crossings.length === 0 && !plan.runway) {
    const bypass = findBypass(constraints, isInView);
    const bypassed = completeNetwork(bypass ? [bypass] : []);
    if (measureVisibleLength(bypassed) > measureVisibleLength(segments)) segments = bypassed;
  }

  const grid = new DistanceGrid();
  const exits = [...segments, ...segments.map(reverseSegment)].filter(({end}) => end.type !== 'open');
  for (const line of [...segments.map(({points}) => points), ...exits.map(createOverrun)]) addCenterLine(grid, line);
  const roadBridges = segments.flatMap(segment => findBridges(segment, constraints));
  const footbridge = findFootbridge(plan.footbridgeLines, constraints, roadBridges);
  const bridges = footbridge ? [...roadBridges, footbridge] : roadBridges;
  return {segments, bridges, getDistance: grid.sample, getHeight: createHeightField(roadBridges, placements)};
}
