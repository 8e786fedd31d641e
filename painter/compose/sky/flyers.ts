import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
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
const AIRSHIP = {width: 22, height: 9};
const LANTERN_STREAM_COUNT = 9;
const FLOCK = {width: 26, height: 11};
const SEARCH_ATTEMPT_COUNT = 40;

function claimAirSpace({random}: LayoutBuilder, {width, height}: Omit<AirSpace, 'x' | 'y'>, getSkyline: Skyline, taken: AirSpace[]): AirSpace | undefined {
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
function toScenePoint({projection}: LayoutBuilder, viewX: number, viewY: number): Point3 {
  return [viewX * projection.getViewX(1, 0), viewY / projection.getViewY(0, 1, 0), viewX * projection.getViewX(0, 1)];
}

function addBalloon(builder: LayoutBuilder, space: AirSpace, scale: number): void {
  const {random} = builder;
  builder.addMover(
    {type: 'prop', id: 'balloon'},
    {type: 'sway', position: toScenePoint(builder, space.x, space.y + 1), yaw: 0, drift: [0.7, 0.9, -0.5], tilt: 1.2, offset: random.nextFloat()},
    scale,
  );
}

/** Birds that wheel on two rings, one above the other. */
function addFlock(builder: LayoutBuilder, space: AirSpace): void {
  const [centerX, centerY, centerZ] = toScenePoint(builder, space.x, space.y + space.height / 2);
  for (const {size, lift, copyCount} of [
    {size: 0.75, lift: 0, copyCount: 3},
    {size: 0.45, lift: 2.5, copyCount: 2},
  ]) {
    const toFlightPoint = ([x, z]: Point2, index: number): Point3 => [centerX + x, centerY + lift + 0.6 * getSine(index * 45), centerZ + z];
    const points = createEllipse(space.width * size, space.width * size * 0.7, 16).map(toFlightPoint);
    builder.addMover({type: 'prop', id: 'bird'}, {type: 'path', points, isClosed: true, copyCount, offset: builder.random.nextFloat(), gait: 'fly'}, 1.15);
  }
}

function addAirship(builder: LayoutBuilder, space: AirSpace): void {
  const {random} = builder;
  const yaw = space.x < 0 ? 15 : 235;
  builder.addMover(
    {type: 'fixture', id: 'airship'},
    {type: 'sway', position: toScenePoint(builder, space.x, space.y), yaw, drift: [1, 0.5, -0.4], tilt: 1, offset: random.nextFloat()},
  );
}

/** Lanterns that rise from behind the skyline, on both sides of the town. */
function addSkyLanterns(builder: LayoutBuilder, getSkyline: Skyline): void {
  const {random} = builder;
  for (const viewX of sampleRange(LANTERN_STREAM_COUNT, fraction => (2 * fraction - 1) * SAFE_VIEW.right + random.nextBetween(-4, 4))) {
    const bottom = getSkyline(viewX, 5);
    const top = Math.min(SAFE_VIEW.top, bottom + random.nextBetween(30, 50));
    if (top - bottom < 25) continue;
    const points = [toScenePoint(builder, viewX, bottom), toScenePoint(builder, viewX + 4, top)];
    builder.addMover(
      {type: 'fixture', id: 'skyLantern'},
      {type: 'path', points, isClosed: false, copyCount: 3, offset: random.nextBetween(0.2, 0.8), gait: 'drift'},
      random.nextBetween(0.6, 1.15),
    );
  }
}

function listBalloonScales({town, random}: LayoutBuilder): number[] {
  if (!town.activity.isBalloonWeather) return [];
  if (town.activity.event === 'balloons') return town.isPro ? [2, 1.5, 1.2, 1, 0.8, 0.6, 0.5] : [1.9, 1.3, 0.9, 0.6];
  if (town.isPro) return [1.15, 0.7];
  return random.nextBoolean(0.3) ? [1.05] : [];
}

/** Adds balloons and birds where the clouds and the skyline leave room. Pro also gets an airship by day and lanterns by night. */
export function addFlyers(builder: LayoutBuilder, {clouds, disc}: Sky, getSkyline: Skyline): void {
  const {town, random} = builder;
  const {activity, isPro, terrain} = town;
  if (isPro && activity.isLanternWeather) addSkyLanterns(builder, getSkyline);
  if (!activity.isFlyingWeather) return;

  const taken: AirSpace[] = [...clouds.map(cloud => ({...cloud, height: cloud.width * CLOUD_HEIGHT_PER_WIDTH})), {x: disc.x, y: disc.y - 7, width: 14, height: 14}];
  const airshipSpace = isPro && activity.event !== 'balloons' && random.nextBoolean(0.6) ? claimAirSpace(builder, AIRSHIP, getSkyline, taken) : undefined;
  if (airshipSpace) addAirship(builder, airshipSpace);
  for (const scale of listBalloonScales(builder)) {
    const space = claimAirSpace(builder, {width: BALLOON.width * scale, height: BALLOON.height * scale}, getSkyline, taken);
    if (space) addBalloon(builder, space, scale);
  }
  const flockSpace = terrain.coast || isPro || random.nextBoolean() ? claimAirSpace(builder, FLOCK, getSkyline, taken) : undefined;
  if (flockSpace) addFlock(builder, flockSpace);
}
