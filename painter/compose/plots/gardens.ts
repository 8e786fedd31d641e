import type {Draft} from '@veduta/painter/compose/draft';
import {createDisc, type Footprint, growFootprint, sampleFootprint, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {divideArea, scatterIn} from '@veduta/painter/compose/geometry/scatter';
import {addCrowd} from '@veduta/painter/compose/life/people';
import {type FurnishingId, tryAddFurnishing} from '@veduta/painter/compose/life/props';
import {tryPlantTree} from '@veduta/painter/compose/life/trees';
import type {Plot} from '@veduta/painter/compose/plots/findPlot';
import type {StructureId} from '@veduta/painter/models/ground/structures/registry';
import {type Color, createRectangle} from '@veduta/painter/models/kit';

export const LAWN_HEIGHT = 0.18;

const PATH_WIDTH = 2.2;
const BORDER_WIDTH = 1.2;

/** Adds a structure that lies on a lawn, and claims its ground. */
function addLawnStructure(draft: Draft, id: StructureId, footprint: Footprint, color?: Color): void {
  draft.addStructure(id, footprint, {color, y: draft.topography.getLevel(footprint.x, footprint.z) + LAWN_HEIGHT});
  draft.obstacles.addShape(footprint);
}

/** Adds a flower bed, or in winter a hedge, if all of it lies on free lawn. */
function tryAddBorder(draft: Draft, {x, z, width, yaw}: Omit<Footprint, 'depth'>): void {
  const border = {x, z, width, depth: BORDER_WIDTH, yaw};
  const isOnFreeLawn = sampleFootprint({...border, depth: 0}, 1.2).every(point => draft.getLawnDistance(...point) < -0.5 && draft.obstacles.sample(...point) > 0.5);
  const isInFlower = draft.town.vegetation.foliage !== 'bare' && !draft.town.activity.isSnowing;
  if (isOnFreeLawn && width > 2) addLawnStructure(draft, isInFlower ? 'flowerBed' : 'hedge', border);
}

/** Lines the side of `area` that faces the camera with borders, on both sides of its middle. */
export function addFrontBorders(draft: Draft, area: Footprint): void {
  const width = area.width / 2 - PATH_WIDTH - 1;
  for (const side of [-1, 1]) {
    const [x, z] = toPlanPoint(area, side * (area.width / 4 + 0.3), area.depth / 2 - 1.1);
    tryAddBorder(draft, {x, z, width, yaw: area.yaw});
  }
}

export function addCrossPaths(draft: Draft, area: Footprint): void {
  draft.plazas.addShape({...area, width: area.width + 1, depth: PATH_WIDTH, cornerRadius: 0});
  draft.plazas.addShape({...area, width: PATH_WIDTH, depth: area.depth + 1, cornerRadius: 0});
}

function getTreeCount({town}: Draft, {width, depth}: Footprint, areaPerTree: number): number {
  return Math.max(1, ((width * depth) / areaPerTree) * Math.sqrt(town.richness));
}

/** A lawn with a few trees and a border. */
export function populateLawn(draft: Draft, plot: Plot): void {
  draft.lawns.addShape(plot.extent);
  const [x, z] = toPlanPoint(plot, 0, plot.depth / 2 - 1);
  tryAddBorder(draft, {x, z, width: plot.width - 2.6, yaw: plot.yaw});
  for (const cell of divideArea(plot, 5.2, 6.5)) {
    tryPlantTree(draft, toPlanPoint(cell, draft.random.nextBetween(-0.6, 0.6), -Math.min(1.4, cell.depth / 2 - 0.9)), plot.depth < 6 ? {radius: 2.1} : {});
  }
}

/** Trees that stand close together. */
export function populateGrove(draft: Draft, plot: Plot): void {
  if (!draft.isRural || draft.town.biome === 'desert') draft.lawns.addShape(plot.extent);
  scatterIn(draft.random, plot, getTreeCount(draft, plot, 26), point => tryPlantTree(draft, point));
}

/** Four lawns around an ornament. */
export function populateFormalGarden(draft: Draft, plot: Plot): void {
  const {random} = draft;
  const reach = {x: plot.x, z: plot.z, width: plot.extent.width + 2 * Math.abs(plot.extent.x - plot.x), depth: plot.extent.depth + 2 * Math.abs(plot.extent.z - plot.z)};
  draft.lawns.addShape(plot.extent);
  addCrossPaths(draft, reach);
  draft.plazas.addShape(createDisc(plot.x, plot.z, 4));
  const ornament = random.pickItem<FurnishingId>(['fountain', 'bandstand', 'monument']);
  if (!tryAddFurnishing(draft, ornament, [plot.x, plot.z], 0)) tryAddFurnishing(draft, 'fountain', [plot.x, plot.z]);
  addFrontBorders(draft, plot);
  for (const corner of createRectangle(plot.width - 4, plot.depth - 4)) tryPlantTree(draft, toPlanPoint(plot, ...corner));
  scatterIn(random, plot, getTreeCount(draft, plot, 150), point => tryPlantTree(draft, point));
  addCrowd(draft, plot, 3);
}

/** A long basin between rows of trees. */
export function populateWaterGarden(draft: Draft, plot: Plot): void {
  draft.lawns.addShape(plot.extent);
  const basin = {...plot, width: plot.width - 6, depth: Math.min(5, plot.depth - 4)};
  draft.plazas.addShape(growFootprint(basin, 1.2));
  draft.addStructure('basin', basin);
  draft.obstacles.addShape(basin);
  const species = draft.town.vegetation.streetTree;
  for (const cell of divideArea(plot, 5, plot.depth)) tryPlantTree(draft, toPlanPoint(cell, 0, 1.3 - plot.depth / 2), {species, radius: 2});
  addFrontBorders(draft, plot);
  addCrowd(draft, plot, 3);
}

export function populatePond(draft: Draft, plot: Plot): void {
  const pond = {...plot, width: Math.min(17, plot.width - 1), depth: Math.min(12, plot.depth - 1), cornerRadius: 6};
  if (draft.isRural) {
    draft.addStructure('pond', pond, {color: draft.town.palette.plaza});
    draft.obstacles.addShape(pond);
  } else {
    draft.lawns.addShape(plot.extent);
    addLawnStructure(draft, 'pond', pond, draft.town.palette.plaza);
  }
  for (const cell of divideArea(plot, 3, plot.depth)) tryPlantTree(draft, toPlanPoint(cell, 0, -plot.depth / 2));
  scatterIn(draft.random, plot, 1, point => tryAddFurnishing(draft, 'boulders', point));
}
