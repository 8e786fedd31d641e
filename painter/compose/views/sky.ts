import {findMinBy, sumBy} from '@veduta/painter/compose/geometry/ranking';
import {composeCloudscape} from '@veduta/painter/compose/sky/composeCloudscape';
import {composeSky} from '@veduta/painter/compose/sky/composeSky';
import type {Skyline} from '@veduta/painter/compose/sky/skyline';
import {getVariantIndex} from '@veduta/painter/compose/variant';
import {MAX_LANDMARK_TOP} from '@veduta/painter/compose/views/shot';
import {Roofline} from '@veduta/painter/compose/views/world/culling';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {createEllipse, getSine, type Point2, type Point3, sampleRange} from '@veduta/painter/models/kit';
import {getViewHeight, type Lens, VIEW} from '@veduta/painter/models/scene/camera';
import {CLOUD_HEIGHT_PER_WIDTH, type Sky} from '@veduta/painter/models/scene/layout';

/** A diorama's sky is composed for a skyline near this view y. */
const DIORAMA_HORIZON = 34;
const MIN_SKY_LIFT = 22;
/** Clouds end below this fraction of the picture's height. */
const MAX_CLOUD_TOP = 0.79;
/** In view units. */
const FLOCK_WIDTH = 30;
/** `drop` is the distance below the app's text. The first slot lies on the side that the landmark leaves free. */
const DECORATION_SLOTS = [
  {viewX: 42, drop: 12, viewScale: 1.5},
  {viewX: -46, drop: 2, viewScale: 1.1},
  {viewX: 24, drop: 0, viewScale: 0.7},
  {viewX: -32, drop: 28, viewScale: 0.8},
];

function measureViewSkyline({instances, placements, shot}: WorldBuilder): Skyline {
  const roofline = new Roofline();
  for (const {point, y, radius, height} of instances) {
    const top = shot.projection.projectPoint([point[0], y + height, point[1]]);
    roofline.raiseColumns(top.x, radius * top.scale, top.y);
  }
  for (const {left, right, top} of placements.flatMap(({slices}) => slices)) roofline.raiseColumns((left + right) / 2, (right - left) / 2, top);
  return (viewX, halfWidth) => Math.max(shot.camera.lens?.shift ?? VIEW.bottom, ...roofline.getColumns(viewX, halfWidth));
}

/** Returns the point that a level camera shows at `[viewX, viewY]` with a given magnification. */
function getAirPoint({eye, focalLength, shift}: Lens, [viewX, viewY]: Point2, magnification: number): Point3 {
  return [viewX / magnification, eye[1] + (viewY - shift) / magnification, -focalLength / magnification];
}

/** Returns a position beside the landmarks, above the roofs if there is room below the app's text. */
function findAirSpace({random, placements}: WorldBuilder, getSkyline: Skyline, height: number): Point2 {
  const candidates = sampleRange(6, () => random.nextBetween(-50, 50));
  const getCost = (viewX: number): number => getSkyline(viewX, 10) + sumBy(placements, ({centerX, halfWidth}) => Math.max(0, halfWidth + 16 - Math.abs(viewX - centerX)));
  const viewX = findMinBy(candidates, getCost) ?? 0;
  return [viewX, Math.min(getSkyline(viewX, 10) + random.nextBetween(12, 34), getViewHeight(MAX_LANDMARK_TOP) - height - random.nextBetween(0, 22))];
}

function addFlock(builder: WorldBuilder, lens: Lens, getSkyline: Skyline): void {
  const magnification = (1.6 * lens.focalLength) / lens.focusDistance;
  const [centerX, centerY, centerZ] = getAirPoint(lens, findAirSpace(builder, getSkyline, 10), magnification);
  for (const [ringIndex, copyCount] of [4, 3].entries()) {
    const width = FLOCK_WIDTH / magnification / (ringIndex + 1);
    const points = createEllipse(width, width * 0.7, 16).map(([x, z], index): Point3 => [
      centerX + x,
      centerY + (4 * ringIndex + 1.5 * getSine(index * 45)) / magnification,
      centerZ + z,
    ]);
    builder.addMover({type: 'prop', id: 'bird'}, {type: 'path', points, isClosed: true, copyCount, offset: builder.random.nextFloat(), gait: 'fly'}, 1.1 / magnification);
  }
}

function addSkyDecorations(builder: WorldBuilder, lens: Lens, getSkyline: Skyline): void {
  const {random, town, placements} = builder;
  const side = placements[0].centerX > 0 ? -1 : 1;
  town.decorations.sky.slice(0, DECORATION_SLOTS.length).forEach(({model, radius, height}, index) => {
    const {viewX, drop, viewScale} = DECORATION_SLOTS[index];
    const highestY = getViewHeight(MAX_LANDMARK_TOP) - height * viewScale;
    const viewY = Math.min(highestY, Math.max(highestY - drop, getSkyline(viewX * side, radius)));
    const magnification = (0.7 * viewScale * lens.focalLength) / lens.focusDistance;
    const position = getAirPoint(lens, [viewX * side + random.nextBetween(-4, 4), viewY], magnification);
    builder.addMover(model, {type: 'sway', position, yaw: 0, drift: [0.8, 0.8, 0], tilt: 1.2, offset: random.nextFloat()}, viewScale / magnification);
  });
}

/** Fits clouds and the sun or moon above a finished outdoor view, and adds its birds, balloons and fireworks. */
export function composeOpenSky(builder: WorldBuilder, lightAzimuth: number): Sky {
  const {brief, town, random, shot} = builder;
  const {lens} = shot.camera;
  const getSkyline = measureViewSkyline(builder);
  if (lens && town.activity.isFlyingWeather) addFlock(builder, lens, getSkyline);
  if (lens) addSkyDecorations(builder, lens, getSkyline);

  const lift = Math.max(MIN_SKY_LIFT, (lens?.shift ?? 0) - 2 * DIORAMA_HORIZON);
  const sky = composeSky(brief.phrase, (viewX, halfWidth) => getSkyline(viewX, halfWidth) - lift, random, lightAzimuth > 0);
  const clouds = sky.clouds.map(cloud => ({...cloud, y: cloud.y + lift})).filter(({y, width}) => y + width * CLOUD_HEIGHT_PER_WIDTH < getViewHeight(MAX_CLOUD_TOP));
  const cloudscape = lens && brief.style === 'miniature' ? composeCloudscape(brief.phrase, lens.shift, getVariantIndex(brief), random) : undefined;
  return {...sky, clouds, cloudscape, disc: {x: sky.disc.x, y: Math.min(sky.disc.y + lift, getViewHeight(MAX_LANDMARK_TOP) - 6)}, lightAzimuth};
}
