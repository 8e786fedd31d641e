import type {Draft} from '@veduta/painter/compose/draft';
import {SAFE_VIEW} from '@veduta/painter/compose/geometry/projection';
import {CLOUD_HEIGHT_PER_WIDTH} from '@veduta/painter/compose/sky/composeSky';
import type {Skyline} from '@veduta/painter/compose/sky/skyline';
import {createEllipse, getSine, type Point2, type Point3, sampleRange} from '@veduta/painter/models/kit';
import type {Sky} from '@veduta/painter/models/scene/layout';

/** A box in view coordinates, by the middle of its lower side. */
interface AirSpace {
  x: number;
  y: number;
  width: number;
  height: number;
}

const BALLOON = {width: 9, height: 11};
const FLOCK = {width: 26, height: 11};
const SEARCH_ATTEMPT_COUNT = 40;

function claimAirSpace({random}: Draft, {width, height}: Omit<AirSpace, 'x' | 'y'>, getSkyline: Skyline, taken: AirSpace[]): AirSpace | undefined {
  const candidates = sampleRange(SEARCH_ATTEMPT_COUNT, () => ({
    x: random.nextBetween(-1, 1) * (SAFE_VIEW.right - width / 2),
    y: random.nextBetween(34, SAFE_VIEW.top - height - 3),
    width,
    height,
  }));
  const isFree = ({x, y}: AirSpace): boolean => taken.every(other => Math.abs(other.x - x) > (other.width + width) / 2 || y > other.y + other.height || y + height < other.y);
  const space = candidates.find(candidate => candidate.y > getSkyline(candidate.x, width / 2) + 2 && isFree(candidate));
  if (space) taken.push(space);
  return space;
}

/** Returns the point of the scene, above the line through the origin that faces the camera, that appears at a view position. */
function toScenePoint({projection}: Draft, viewX: number, viewY: number): Point3 {
  return [viewX * projection.getViewX(1, 0), viewY / projection.getViewY(0, 1, 0), viewX * projection.getViewX(0, 1)];
}

function addBalloon(draft: Draft, space: AirSpace, scale: number): void {
  const {random} = draft;
  draft.addMover(
    {type: 'prop', id: 'balloon'},
    {type: 'sway', position: toScenePoint(draft, space.x, space.y + 1), yaw: 0, drift: [0.7, 0.9, -0.5], tilt: 1.2, offset: random.nextFloat()},
    scale,
  );
}

/** Birds that wheel on two rings, one above the other. */
function addFlock(draft: Draft, space: AirSpace): void {
  const [centerX, centerY, centerZ] = toScenePoint(draft, space.x, space.y + space.height / 2);
  for (const {size, lift, copyCount} of [
    {size: 0.75, lift: 0, copyCount: 3},
    {size: 0.45, lift: 2.5, copyCount: 2},
  ]) {
    const toFlightPoint = ([x, z]: Point2, index: number): Point3 => [centerX + x, centerY + lift + 0.6 * getSine(index * 45), centerZ + z];
    const points = createEllipse(space.width * size, space.width * size * 0.7, 16).map(toFlightPoint);
    draft.addMover({type: 'prop', id: 'bird'}, {type: 'path', points, isClosed: true, copyCount, offset: draft.random.nextFloat(), gait: 'fly'}, 0.8);
  }
}

/** Adds balloons and birds where the clouds and the skyline leave room. */
export function addFlyers(draft: Draft, {clouds, disc}: Sky, getSkyline: Skyline): void {
  const {activity, richness, terrain} = draft.town;
  if (!activity.isFlyingWeather) return;
  const taken: AirSpace[] = [...clouds.map(cloud => ({...cloud, height: cloud.width * CLOUD_HEIGHT_PER_WIDTH})), {x: disc.x, y: disc.y - 7, width: 14, height: 14}];
  const hasSoleBalloon = activity.isBalloonWeather && draft.random.nextBoolean(0.3 * richness ** 2);
  const balloonScales = activity.event === 'balloons' ? [1.2, 0.85, 0.6] : [1.05].filter(() => hasSoleBalloon);
  for (const scale of balloonScales) {
    const space = claimAirSpace(draft, {width: BALLOON.width * scale, height: BALLOON.height * scale}, getSkyline, taken);
    if (space) addBalloon(draft, space, scale);
  }
  const flockSpace = terrain.coast || draft.random.nextBoolean(0.5 * richness) ? claimAirSpace(draft, FLOCK, getSkyline, taken) : undefined;
  if (flockSpace) addFlock(draft, flockSpace);
}
