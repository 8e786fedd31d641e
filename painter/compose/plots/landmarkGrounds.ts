import {createDisc, type Footprint, getCircumradius, growFootprint, sampleFootprint} from '@veduta/painter/compose/geometry/fields';
import {scatterIn} from '@veduta/painter/compose/geometry/scatter';
import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {addCrowd} from '@veduta/painter/compose/life/people';
import {tryAddFurnishing} from '@veduta/painter/compose/life/props';
import {tryPlantTree} from '@veduta/painter/compose/life/trees';
import {createPlot} from '@veduta/painter/compose/plots/findPlot';
import {addCrossPaths, addFrontBorders, LAWN_HEIGHT, populateFormalGarden, populateWaterGarden} from '@veduta/painter/compose/plots/gardens';
import type {Placement} from '@veduta/painter/compose/sites/placement';
import {hasRaisedBanks} from '@veduta/painter/compose/sites/subjects';
import {listGorgeRoads} from '@veduta/painter/compose/streets/gorgeRoad';
import {WATER_LEVEL} from '@veduta/painter/models/ground/dimensions';
import {isBridge, isOffshore, scaleVector} from '@veduta/painter/models/kit';

/** On each side that the camera sees. */
const VISITOR_GROUP_COUNTS = {landmark: 6, centrepiece: 3};
const FORECOURT_DEPTH = 7;
const GARDEN_MARGIN = 3.2;
const PLAZA_MARGIN = 2.4;
const MAX_ROUND_APRON_RADIUS = 20;
/** Lifts a landmark clear of the paving, so that its own floors show. */
const PAVING_LIFT = 0.08;

function addGarden(builder: LayoutBuilder, footprint: Footprint): Footprint {
  const garden = growFootprint(footprint, GARDEN_MARGIN);
  builder.lawns.addShape(garden);
  addCrossPaths(builder, garden);
  addFrontBorders(builder, {...garden, width: garden.width - 4});
  addFrontBorders(builder, {...garden, width: garden.depth - 4, depth: garden.width, yaw: 90});
  return garden;
}

/** Lays the ground around a landmark, and returns its outline. */
function addApron(builder: LayoutBuilder, {footprint, subject: {landmark}}: Placement): Footprint {
  if (isBridge(landmark) || isOffshore(landmark) || builder.town.kind === 'park') return footprint;
  if (landmark.site === 'hilltop' || landmark.site === 'backdrop') {
    const foot = growFootprint(footprint, 0.6);
    builder.lawns.addShape(foot);
    return foot;
  }
  if (landmark.apron === 'garden') return addGarden(builder, footprint);
  const plaza =
    landmark.apron === 'round' ? createDisc(footprint.x, footprint.z, Math.min(MAX_ROUND_APRON_RADIUS, getCircumradius(footprint) + 0.6)) : growFootprint(footprint, PLAZA_MARGIN);
  builder.plazas.addShape(plaza);
  return plaza;
}

export function addLandmarks(builder: LayoutBuilder): void {
  for (const placement of builder.site.placements) {
    const {subject, silhouette, x, y, z, scale, footprint} = placement;
    const {reference, landmark, spanLength, stretch, seed} = subject;
    const hasRamps = isBridge(landmark) ? !hasRaisedBanks(builder.town.landmarks) : undefined;
    const lift = landmark.apron === 'garden' ? LAWN_HEIGHT : PAVING_LIFT;
    const level = isOffshore(landmark) ? WATER_LEVEL : y + lift;
    const pose = {x, y: isBridge(landmark) ? 0 : level, z, yaw: silhouette.yaw, seed};
    builder.addObject(reference.type === 'landmark' ? {...reference, spanLength, hasRamps} : reference, {...pose, scale: scaleVector(stretch, scale)});
    builder.obstacles.addShape(footprint);
  }
  for (const road of listGorgeRoads(builder)) builder.obstacles.addShape(growFootprint(road, 0.5));
  for (const placement of builder.site.placements) builder.plots.addShape(growFootprint(addApron(builder, placement), 0.5));
}

/** A park around the plan's pond, with a path along the water. */
function populatePondPark(builder: LayoutBuilder, park: Footprint): void {
  const {random, topography, town} = builder;
  if (town.biome === 'desert') builder.lawns.addShape(park, (x, z) => topography.water(x, z) - 12);
  else if (!builder.isRural) builder.lawns.addShape(park);
  builder.plazas.addShape(park, (x, z) => Math.abs(topography.water(x, z) - 4.6) - 1.1);
  scatterIn(random, park, 1, point => tryAddFurnishing(builder, 'bandstand', point));
  scatterIn(random, park, 20 * Math.sqrt(town.propDensity), point => tryPlantTree(builder, point));
  if (town.activity.isBeachWeather) scatterIn(random, park, 4, point => builder.plazas.sample(...point) > 1.2 && tryAddFurnishing(builder, 'blanket', point));
  addCrowd(builder, park, 6);
}

/** Lays the parks that the plan reserves. */
export function addParks(builder: LayoutBuilder): void {
  const {parks, waterType} = builder.site.plan;
  for (const park of parks) {
    const plot = createPlot(growFootprint(park, -0.3 * (park.cornerRadius ?? 0)), park);
    const isIntact = sampleFootprint(growFootprint(plot, -3), 3).every(point => builder.getFreeRadius(...point) > 0.5);
    if (waterType === 'pond') populatePondPark(builder, park);
    else if (!isIntact) continue;
    else if (plot.width > plot.depth * 1.4) populateWaterGarden(builder, plot);
    else populateFormalGarden(builder, plot);
    builder.plots.addShape(park);
  }
}

/** Gathers a crowd along the two sides of a landmark that the camera sees. */
function addVisitors(builder: LayoutBuilder, {x, z, width, depth}: Footprint): void {
  const count = VISITOR_GROUP_COUNTS[builder.town.isListed ? 'landmark' : 'centrepiece'];
  addCrowd(builder, {x, z: z + depth / 2 + 1, width: width * 0.8, depth: FORECOURT_DEPTH}, count);
  addCrowd(builder, {x: x + width / 2 + 1, z, width: FORECOURT_DEPTH, depth: depth * 0.8}, count);
}

/** Frames each landmark with trees and visitors. */
export function populateLandmarkGrounds(builder: LayoutBuilder): void {
  for (const {footprint, subject} of builder.site.placements) {
    if (isBridge(subject.landmark) || isOffshore(subject.landmark)) continue;
    const surroundings = growFootprint(footprint, GARDEN_MARGIN);
    const treeCount = ((footprint.width + footprint.depth) / 6) * Math.sqrt(builder.town.propDensity);
    scatterIn(builder.random, surroundings, treeCount, point => builder.getLawnDistance(...point) < -0.6 && tryPlantTree(builder, point));
    if (subject.landmark.site !== 'backdrop') addVisitors(builder, footprint);
  }
}
