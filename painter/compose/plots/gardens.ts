import {createDisc, type Footprint, growFootprint, sampleFootprint, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {divideArea, scatterIn} from '@veduta/painter/compose/geometry/scatter';
import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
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
function addLawnStructure(builder: LayoutBuilder, id: StructureId, footprint: Footprint, color?: Color): void {
  builder.addStructure(id, footprint, {color, y: builder.topography.getLevel(footprint.x, footprint.z) + LAWN_HEIGHT});
  builder.obstacles.addShape(footprint);
}

/** Adds a flower bed, or in winter a hedge, if all of it lies on free lawn. */
function tryAddBorder(builder: LayoutBuilder, {x, z, width, yaw}: Omit<Footprint, 'depth'>): void {
  const border = {x, z, width, depth: BORDER_WIDTH, yaw};
  const isOnFreeLawn = sampleFootprint({...border, depth: 0}, 1.2).every(point => builder.getLawnDistance(...point) < -0.5 && builder.obstacles.sample(...point) > 0.5);
  const isInFlower = builder.town.vegetation.foliage !== 'bare' && builder.town.environment.snowDepth === 0;
  if (isOnFreeLawn && width > 2) addLawnStructure(builder, isInFlower ? 'flowerBed' : 'hedge', border);
}

/** Lines the side of `area` that faces the camera with borders, on both sides of its middle. */
export function addFrontBorders(builder: LayoutBuilder, area: Footprint): void {
  const width = area.width / 2 - PATH_WIDTH - 1;
  for (const side of [-1, 1]) {
    const [x, z] = toPlanPoint(area, side * (area.width / 4 + 0.3), area.depth / 2 - 1.1);
    tryAddBorder(builder, {x, z, width, yaw: area.yaw});
  }
}

export function addCrossPaths(builder: LayoutBuilder, area: Footprint): void {
  builder.plazas.addShape({...area, width: area.width + 1, depth: PATH_WIDTH, cornerRadius: 0});
  builder.plazas.addShape({...area, width: PATH_WIDTH, depth: area.depth + 1, cornerRadius: 0});
}

function getTreeCount({town}: LayoutBuilder, {width, depth}: Footprint, areaPerTree: number): number {
  return Math.max(1, ((width * depth) / areaPerTree) * Math.sqrt(town.propDensity));
}

/** A lawn with a few trees and a border. */
export function populateLawn(builder: LayoutBuilder, plot: Plot): void {
  builder.lawns.addShape(plot.extent);
  const [x, z] = toPlanPoint(plot, 0, plot.depth / 2 - 1);
  tryAddBorder(builder, {x, z, width: plot.width - 2.6, yaw: plot.yaw});
  for (const cell of divideArea(plot, 5.2, 6.5)) {
    tryPlantTree(builder, toPlanPoint(cell, builder.random.nextBetween(-0.6, 0.6), -Math.min(1.4, cell.depth / 2 - 0.9)), plot.depth < 6 ? {radius: 2.1} : {});
  }
}

/** Trees that stand close together. */
export function populateGrove(builder: LayoutBuilder, plot: Plot): void {
  if (!builder.isRural || builder.town.biome === 'desert') builder.lawns.addShape(plot.extent);
  scatterIn(builder.random, plot, getTreeCount(builder, plot, 26), point => tryPlantTree(builder, point));
}

/** Four lawns around an ornament. */
export function populateFormalGarden(builder: LayoutBuilder, plot: Plot): void {
  const {random} = builder;
  const reach = {x: plot.x, z: plot.z, width: plot.extent.width + 2 * Math.abs(plot.extent.x - plot.x), depth: plot.extent.depth + 2 * Math.abs(plot.extent.z - plot.z)};
  builder.lawns.addShape(plot.extent);
  addCrossPaths(builder, reach);
  builder.plazas.addShape(createDisc(plot.x, plot.z, 4));
  // Beside real landmarks, an invented monument would be taken for another.
  const ornament = random.pickItem<FurnishingId>(builder.town.isListed ? ['fountain', 'bandstand'] : ['fountain', 'bandstand', 'monument']);
  if (!tryAddFurnishing(builder, ornament, [plot.x, plot.z], 0)) tryAddFurnishing(builder, 'fountain', [plot.x, plot.z]);
  addFrontBorders(builder, plot);
  for (const corner of createRectangle(plot.width - 4, plot.depth - 4)) tryPlantTree(builder, toPlanPoint(plot, ...corner));
  scatterIn(random, plot, getTreeCount(builder, plot, 150), point => tryPlantTree(builder, point));
  addCrowd(builder, plot, 3);
}

/** A long basin between rows of trees. */
export function populateWaterGarden(builder: LayoutBuilder, plot: Plot): void {
  builder.lawns.addShape(plot.extent);
  const basin = {...plot, width: plot.width - 6, depth: Math.min(5, plot.depth - 4)};
  builder.plazas.addShape(growFootprint(basin, 1.2));
  builder.addStructure('basin', basin);
  builder.obstacles.addShape(basin);
  const species = builder.town.vegetation.streetTree;
  for (const cell of divideArea(plot, 5, plot.depth)) tryPlantTree(builder, toPlanPoint(cell, 0, 1.3 - plot.depth / 2), {species, radius: 2});
  addFrontBorders(builder, plot);
  addCrowd(builder, plot, 3);
}

export function populatePond(builder: LayoutBuilder, plot: Plot): void {
  const pond = {...plot, width: Math.min(17, plot.width - 1), depth: Math.min(12, plot.depth - 1), cornerRadius: 6};
  if (builder.isRural) {
    builder.addStructure('pond', pond, {color: builder.town.palette.plaza});
    builder.obstacles.addShape(pond);
  } else {
    builder.lawns.addShape(plot.extent);
    addLawnStructure(builder, 'pond', pond, builder.town.palette.plaza);
  }
  for (const cell of divideArea(plot, 3, plot.depth)) tryPlantTree(builder, toPlanPoint(cell, 0, -plot.depth / 2));
  scatterIn(builder.random, plot, 1, point => tryAddFurnishing(builder, 'boulders', point));
}
