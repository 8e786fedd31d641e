import type {Draft} from '@veduta/painter/compose/draft';
import {createDisc, type Footprint, getCircumradius, growFootprint, sampleFootprint} from '@veduta/painter/compose/geometry/fields';
import {scatterIn} from '@veduta/painter/compose/geometry/scatter';
import {addCrowd} from '@veduta/painter/compose/life/people';
import {tryAddFurnishing} from '@veduta/painter/compose/life/props';
import {tryPlantTree} from '@veduta/painter/compose/life/trees';
import {createPlot} from '@veduta/painter/compose/plots/findPlot';
import {addCrossPaths, addFrontBorders, populateFormalGarden, populateWaterGarden, LAWN_HEIGHT} from '@veduta/painter/compose/plots/gardens';
import type {Placement} from '@veduta/painter/compose/sites/placement';
import {scaleVector} from '@veduta/painter/models/kit';

const GARDEN_MARGIN = 4;
const PLAZA_MARGIN = 2.4;
const MAX_ROUND_APRON_RADIUS = 20;
/** Lifts a sight clear of the paving, so that its own floors show. */
const PAVING_LIFT = 0.08;

function addGarden(draft: Draft, footprint: Footprint): Footprint {
  const garden = growFootprint(footprint, GARDEN_MARGIN);
  draft.lawns.addShape(garden);
  addCrossPaths(draft, garden);
  addFrontBorders(draft, {...garden, width: garden.width - 4});
  addFrontBorders(draft, {...garden, width: garden.depth - 4, depth: garden.width, yaw: 90});
  return garden;
}

/** Lays the ground around a sight, and returns its outline. */
function addApron(draft: Draft, {footprint, subject: {landmark}}: Placement): Footprint {
  if (landmark.site === 'span') return footprint;
  if (landmark.site === 'hilltop' || landmark.site === 'backdrop') {
    const foot = growFootprint(footprint, 0.6);
    draft.lawns.addShape(foot);
    return foot;
  }
  if (landmark.apron === 'garden') return addGarden(draft, footprint);
  const plaza =
    landmark.apron === 'round' ? createDisc(footprint.x, footprint.z, Math.min(MAX_ROUND_APRON_RADIUS, getCircumradius(footprint) + 0.6)) : growFootprint(footprint, PLAZA_MARGIN);
  draft.plazas.addShape(plaza);
  return plaza;
}

export function addSights(draft: Draft): void {
  for (const placement of draft.site.placements) {
    const {subject, silhouette, x, y, z, scale, footprint} = placement;
    const {reference, landmark, spanLength, stretch, seed} = subject;
    const lift = landmark.apron === 'garden' ? LAWN_HEIGHT : PAVING_LIFT;
    const pose = {x, y: landmark.site === 'span' ? 0 : y + lift, z, yaw: silhouette.yaw, seed};
    draft.addObject(reference.type === 'landmark' ? {...reference, spanLength} : reference, {...pose, scale: scaleVector(stretch, scale)});
    draft.obstacles.addShape(footprint);
  }
  for (const placement of draft.site.placements) draft.plots.addShape(growFootprint(addApron(draft, placement), 0.5));
}

/** A park around the plan's pond, with a path along the water. */
function populatePondPark(draft: Draft, park: Footprint): void {
  const {random, topography, town} = draft;
  if (town.biome === 'desert') draft.lawns.addShape(park, (x, z) => topography.water(x, z) - 12);
  else if (!draft.isRural) draft.lawns.addShape(park);
  draft.plazas.addShape(park, (x, z) => Math.abs(topography.water(x, z) - 4.6) - 1.1);
  scatterIn(random, park, 1, point => tryAddFurnishing(draft, 'bandstand', point));
  scatterIn(random, park, 20 * Math.sqrt(town.richness), point => tryPlantTree(draft, point));
  if (town.activity.isBeachWeather) scatterIn(random, park, 4, point => draft.plazas.sample(...point) > 1.2 && tryAddFurnishing(draft, 'blanket', point));
  addCrowd(draft, park, 6);
}

/** Lays the parks that the plan reserves. */
export function addParks(draft: Draft): void {
  const {parks, waterType} = draft.site.plan;
  for (const park of parks) {
    const plot = createPlot(growFootprint(park, -0.3 * (park.cornerRadius ?? 0)), park);
    const isIntact = sampleFootprint(growFootprint(plot, -3), 3).every(point => draft.getFreeRadius(...point) > 0.5);
    if (waterType === 'pond') populatePondPark(draft, park);
    else if (!isIntact) continue;
    else if (plot.width > plot.depth * 1.4) populateWaterGarden(draft, plot);
    else populateFormalGarden(draft, plot);
    draft.plots.addShape(park);
  }
}

/** Frames each sight with trees and visitors. */
export function populateSights(draft: Draft): void {
  for (const {footprint, subject} of draft.site.placements) {
    if (subject.landmark.site === 'span') continue;
    const surroundings = growFootprint(footprint, GARDEN_MARGIN);
    const treeCount = ((footprint.width + footprint.depth) / 6) * Math.sqrt(draft.town.richness);
    scatterIn(draft.random, surroundings, treeCount, point => draft.getLawnDistance(...point) < -0.6 && tryPlantTree(draft, point));
    addCrowd(draft, {...surroundings, x: footprint.x + 2, z: footprint.z + 2}, 5);
  }
}
