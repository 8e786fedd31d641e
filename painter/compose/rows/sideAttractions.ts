import {findFarmBuilding} from '@veduta/painter/compose/plots/farmland';
import {FOOTING_DEPTH} from '@veduta/painter/compose/rows/fillRow';
import type {Row} from '@veduta/painter/compose/rows/rowPlans';
import {type RowsBuilder, sampleCrest} from '@veduta/painter/compose/rows/rowsBuilder';
import {areOverlapping, getLandmarkExtent, type StagedLandmark} from '@veduta/painter/compose/rows/stagedLandmark';
import type {Town} from '@veduta/painter/compose/town/town';
import {WINDMILL_HUB} from '@veduta/painter/models/ground/fixtures/farm';
import type {FixtureId} from '@veduta/painter/models/ground/fixtures/registry';
import {FERRIS_WHEEL_HUB} from '@veduta/painter/models/ground/fixtures/rotors';
import {FULL_TURN_DEGREES, type Range} from '@veduta/painter/models/kit';

interface SideAttraction {
  id: FixtureId;
  /** A part that turns about a hub at this height. */
  rotor?: {id: FixtureId; height: number};
}

const SIDE_ATTRACTIONS = {
  barn: {id: 'barn'},
  windmill: {id: 'windmill', rotor: {id: 'windmillSails', height: WINDMILL_HUB[1]}},
  ferrisWheel: {id: 'ferrisWheelStand', rotor: {id: 'ferrisWheel', height: FERRIS_WHEEL_HUB[1]}},
} satisfies Record<string, SideAttraction>;

const SCALE = 2;
const HALF_WIDTH = 7 * SCALE;

function chooseSideAttraction(town: Town): SideAttraction | undefined {
  // In a listed city, a Ferris wheel would be taken for a landmark.
  if (town.activity.event === 'fair' && !town.isListed) return SIDE_ATTRACTIONS.ferrisWheel;
  const farmBuilding = town.size === 'city' || !town.isSettled ? undefined : findFarmBuilding(town);
  return farmBuilding && SIDE_ATTRACTIONS[farmBuilding];
}

/** Adds a fair's wheel or a country town's windmill or barn where a row has room, and returns the extents that it takes. */
export function addSideAttraction(builder: RowsBuilder, row: Row, landmarks: readonly StagedLandmark[]): Range[] {
  const attraction = chooseSideAttraction(builder.town);
  const getExtent = (x: number): Range => [x - HALF_WIDTH, x + HALF_WIDTH];
  const isFree = (x: number): boolean => x > row.extent[0] && x < row.extent[1] && landmarks.every(instance => !areOverlapping(getLandmarkExtent(instance), getExtent(x)));
  const x = builder.random.shuffleItems([-50, -38, 38, 50]).find(isFree);
  if (!attraction || x === undefined) return [];
  const {id, rotor} = attraction;
  const y = Math.min(...sampleCrest(row.getHeight, [x - HALF_WIDTH / 2, x + HALF_WIDTH / 2]), ...(rotor ? [] : sampleCrest(row.getHeight, getExtent(x)))) - FOOTING_DEPTH;
  const z = builder.claimDepth(10 * SCALE);
  builder.addObject({type: 'fixture', id}, {x, y, z, scale: SCALE});
  // A moving piece carries its shadow with it, so only a whole turn loops.
  if (rotor) builder.addMover({type: 'fixture', id: rotor.id}, {type: 'spin', position: [x, y + rotor.height * SCALE, z + 4 * SCALE], yaw: 0, angle: FULL_TURN_DEGREES}, SCALE);
  return [getExtent(x)];
}
