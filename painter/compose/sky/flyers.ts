import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import type {Skyline} from '@veduta/painter/compose/sky/skyline';
import {createEllipse, getSine, type Point2, type Point3, sampleRange} from '@veduta/painter/models/kit';
import {SAFE_VIEW, type Viewport} from '@veduta/painter/models/scene/camera';
import {CLOUD_HEIGHT_PER_WIDTH, type Sky} from '@veduta/painter/models/scene/layout';

/** A box in view coordinates, by the middle of its lower side. */
interface AirSpace {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Of the sky's decorations in turn, so that they seem to be at different distances. */
const DECORATION_SCALES = [1.3, 0.95, 0.7, 0.6];
const FLOCK = {width: 26, height: 11};
const INLAND_FLOCK_PROBABILITY = 0.5;
const DISC_SIZE = 14;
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
function toScenePoint({projection}: LayoutBuilder, viewport: Viewport, viewX: number, viewY: number): Point3 {
  const [x, y] = [viewX / viewport.zoom + viewport.x, viewY / viewport.zoom + viewport.y];
  return [x * projection.getViewX(1, 0), y / projection.getViewY(0, 1, 0), x * projection.getViewX(0, 1)];
}

function addSkyDecorations(builder: LayoutBuilder, viewport: Viewport, getSkyline: Skyline, taken: AirSpace[]): void {
  builder.town.decorations.sky.forEach(({model, radius, height}, index) => {
    const scale = DECORATION_SCALES[index % DECORATION_SCALES.length];
    const space = claimAirSpace(builder, {width: 2 * radius * scale, height: height * scale}, getSkyline, taken);
    if (!space) return;
    builder.addMover(
      model,
      {type: 'sway', position: toScenePoint(builder, viewport, space.x, space.y + 1), yaw: 0, drift: [0.7, 0.9, -0.5], tilt: 1.2, offset: builder.random.nextFloat()},
      scale / viewport.zoom,
    );
  });
}

/** Birds that wheel on two rings, one above the other. */
function addFlock(builder: LayoutBuilder, viewport: Viewport, space: AirSpace): void {
  const [centerX, centerY, centerZ] = toScenePoint(builder, viewport, space.x, space.y + space.height / 2);
  const width = space.width / viewport.zoom;
  for (const {size, lift, copyCount} of [
    {size: 0.75, lift: 0, copyCount: 3},
    {size: 0.45, lift: 2.5, copyCount: 2},
  ]) {
    const toFlightPoint = ([x, z]: Point2, index: number): Point3 => [centerX + x, centerY + lift + 0.6 * getSine(index * 45), centerZ + z];
    const points = createEllipse(width * size, width * size * 0.7, 16).map(toFlightPoint);
    builder.addMover({type: 'prop', id: 'bird'}, {type: 'path', points, isClosed: true, copyCount, offset: builder.random.nextFloat(), gait: 'fly'}, 1.15 / viewport.zoom);
  }
}

/** Adds the season's balloons, lanterns or fireworks, and birds, where the sky has room. */
export function addFlyers(builder: LayoutBuilder, {clouds, disc}: Sky, getSkyline: Skyline, viewport: Viewport): void {
  const {town, random} = builder;
  const cloudSpaces = clouds.map(cloud => ({...cloud, height: cloud.width * CLOUD_HEIGHT_PER_WIDTH}));
  // What flies by night glows, and so shows well before a cloud.
  const taken: AirSpace[] = [{x: disc.x, y: disc.y - DISC_SIZE / 2, width: DISC_SIZE, height: DISC_SIZE}, ...(town.activity.isDark ? [] : cloudSpaces)];
  addSkyDecorations(builder, viewport, getSkyline, taken);

  const hasFlock = town.activity.isFlyingWeather && (town.terrain.coast || random.nextBoolean(INLAND_FLOCK_PROBABILITY * town.propDensity));
  const flockSpace = hasFlock ? claimAirSpace(builder, FLOCK, getSkyline, taken) : undefined;
  if (flockSpace) addFlock(builder, viewport, flockSpace);
}
