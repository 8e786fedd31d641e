import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {createDisc, type Footprint, growFootprint, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {divideArea} from '@veduta/painter/compose/geometry/scatter';
import {addCircuit, addCrowd} from '@veduta/painter/compose/life/people';
import {tryAddFurnishing} from '@veduta/painter/compose/life/props';
import {tryAddRotor} from '@veduta/painter/compose/life/rotors';
import type {Plot} from '@veduta/painter/compose/plots/findPlot';
import {PLAYING_SURFACE_HEIGHT} from '@veduta/painter/models/ground/structures/leisure';
import type {StructureId} from '@veduta/painter/models/ground/structures/registry';
import {type Color, createRectangle, mixColors} from '@veduta/painter/models/kit';
import type {PropId} from '@veduta/painter/models/life/registry';

const CLAY_COURT = 0xd0784c;
const RINK_BOARDS = 0xd8423a;

function paveSquare(builder: LayoutBuilder, plot: Plot): void {
  builder.plazas.addShape(plot.extent);
  builder.pavements.addShape(growFootprint(plot.extent, 1.2));
}

function addAtCorners(builder: LayoutBuilder, id: PropId, plot: Plot, inset: number): void {
  for (const corner of createRectangle(plot.width - 2 * inset, plot.depth - 2 * inset)) tryAddFurnishing(builder, id, toPlanPoint(plot, ...corner), plot.yaw);
}

export function populateFountainSquare(builder: LayoutBuilder, plot: Plot): void {
  paveSquare(builder, plot);
  const {activity} = builder.town;
  if (tryAddFurnishing(builder, 'fountain', [plot.x, plot.z]) && activity.crowd > 0.4) {
    addCircuit(builder, activity.pedestrian, createDisc(plot.x, plot.z, 3.5), {copyCount: 3, lift: 0.06});
    builder.obstacles.addShape(createDisc(plot.x, plot.z, 3.9));
  }
  addAtCorners(builder, activity.event === 'festival' ? 'flagpole' : 'streetLamp', plot, 0.8);
  for (const side of [-1, 1]) tryAddFurnishing(builder, 'bench', toPlanPoint(plot, side * 5.2, 0), plot.yaw - side * 90);
  addCrowd(builder, plot, 4);
}

export function populateCafe(builder: LayoutBuilder, plot: Plot): void {
  paveSquare(builder, plot);
  for (const {x, z} of divideArea(plot, 3.7, 3.7)) tryAddFurnishing(builder, 'parasol', [x, z]);
  addCrowd(builder, plot, 3);
}

export function populateMarket(builder: LayoutBuilder, plot: Plot): void {
  paveSquare(builder, plot);
  for (const cell of divideArea(plot, 3.4, 5)) tryAddFurnishing(builder, 'marketStall', toPlanPoint(cell, 0, -0.8), plot.yaw);
  addCrowd(builder, growFootprint(plot, 1), 9);
}

export function populateFair(builder: LayoutBuilder, plot: Plot): void {
  paveSquare(builder, plot);
  // In a listed city, a Ferris wheel would be taken for a landmark.
  const hasWheel = !builder.town.isListed && tryAddRotor(builder, 'ferrisWheelStand', toPlanPoint(plot, 0, 3.6 - plot.depth / 2), plot.yaw);
  tryAddFurnishing(builder, 'carousel', hasWheel ? toPlanPoint(plot, plot.width / 2 - 3.2, plot.depth / 2 - 3.2) : [plot.x, plot.z]);
  addAtCorners(builder, 'marketStall', plot, 1.6);
  addCrowd(builder, growFootprint(plot, 1), 8);
}

function addPlayingSurface(builder: LayoutBuilder, id: StructureId, surface: Footprint, color: Color): void {
  builder.addStructure(id, surface, {color});
  builder.obstacles.addShape(surface);
}

/** Each player circles in a cell of their own, so that none collide. */
function addPlayers(builder: LayoutBuilder, id: PropId, cells: readonly Footprint[]): void {
  const {random, town} = builder;
  for (const cell of cells.filter(() => random.nextBoolean(town.activity.crowd))) {
    const circuit = {...cell, width: cell.width * random.nextBetween(0.4, 0.7), depth: cell.depth * random.nextBetween(0.3, 0.65)};
    addCircuit(builder, id, circuit, {lift: PLAYING_SURFACE_HEIGHT, gait: id === 'skater' ? 'roll' : 'walk'});
  }
}

export function populateRink(builder: LayoutBuilder, plot: Plot): void {
  paveSquare(builder, plot);
  addPlayingSurface(builder, 'iceRink', {...plot, cornerRadius: plot.depth * 0.4}, RINK_BOARDS);
  addPlayers(builder, 'skater', divideArea(growFootprint(plot, -1.2), 4, 3.5));
  addAtCorners(builder, 'streetLamp', plot, 0.3);
}

export function populatePitch(builder: LayoutBuilder, plot: Plot): void {
  const pitch = {...plot, width: Math.min(plot.width, plot.depth * 1.8), depth: Math.min(plot.depth, plot.width * 0.68)};
  addPlayingSurface(builder, 'footballPitch', pitch, mixColors(builder.town.palette.lawn, 0x4c9c48, 0.6));
  addPlayers(builder, 'person', divideArea(growFootprint(pitch, -1.4), 3.6, 3.6));
}

export function populateTennisCourt(builder: LayoutBuilder, plot: Plot): void {
  const court = {...plot, width: Math.min(plot.width, 13), depth: Math.min(plot.depth, 7.5)};
  addPlayingSurface(builder, 'tennisCourt', court, CLAY_COURT);
  if (builder.town.activity.isPleasant) addPlayers(builder, 'person', divideArea(court, court.width / 2, court.depth));
}
