import type {Draft} from '@veduta/painter/compose/draft';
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

function paveSquare(draft: Draft, plot: Plot): void {
  draft.plazas.addShape(plot.extent);
  draft.pavements.addShape(growFootprint(plot.extent, 1.2));
}

function addAtCorners(draft: Draft, id: PropId, plot: Plot, inset: number): void {
  for (const corner of createRectangle(plot.width - 2 * inset, plot.depth - 2 * inset)) tryAddFurnishing(draft, id, toPlanPoint(plot, ...corner), plot.yaw);
}

export function populateFountainSquare(draft: Draft, plot: Plot): void {
  paveSquare(draft, plot);
  const {activity} = draft.town;
  if (tryAddFurnishing(draft, 'fountain', [plot.x, plot.z]) && activity.crowd > 0.4) {
    addCircuit(draft, activity.pedestrian, createDisc(plot.x, plot.z, 3.5), {copyCount: 3, lift: 0.06});
    draft.obstacles.addShape(createDisc(plot.x, plot.z, 3.9));
  }
  addAtCorners(draft, activity.event === 'festival' ? 'flagpole' : 'streetLamp', plot, 0.8);
  for (const side of [-1, 1]) tryAddFurnishing(draft, 'bench', toPlanPoint(plot, side * 5.2, 0), plot.yaw - side * 90);
  addCrowd(draft, plot, 4);
}

export function populateCafe(draft: Draft, plot: Plot): void {
  paveSquare(draft, plot);
  for (const {x, z} of divideArea(plot, 3.7, 3.7)) tryAddFurnishing(draft, 'parasol', [x, z]);
  addCrowd(draft, plot, 3);
}

export function populateMarket(draft: Draft, plot: Plot): void {
  paveSquare(draft, plot);
  for (const cell of divideArea(plot, 3.4, 5)) tryAddFurnishing(draft, 'marketStall', toPlanPoint(cell, 0, -0.8), plot.yaw);
  addCrowd(draft, growFootprint(plot, 1), 9);
}

export function populateFair(draft: Draft, plot: Plot): void {
  paveSquare(draft, plot);
  // In a listed city, a Ferris wheel would be taken for a landmark.
  const hasWheel = !draft.town.isListed && tryAddRotor(draft, 'ferrisWheelStand', toPlanPoint(plot, 0, 3.6 - plot.depth / 2), plot.yaw);
  tryAddFurnishing(draft, 'carousel', hasWheel ? toPlanPoint(plot, plot.width / 2 - 3.2, plot.depth / 2 - 3.2) : [plot.x, plot.z]);
  addAtCorners(draft, 'marketStall', plot, 1.6);
  addCrowd(draft, growFootprint(plot, 1), 8);
}

function addPlayingSurface(draft: Draft, id: StructureId, surface: Footprint, color: Color): void {
  draft.addStructure(id, surface, {color});
  draft.obstacles.addShape(surface);
}

/** Each player circles in a cell of their own, so that none collide. */
function addPlayers(draft: Draft, id: PropId, cells: readonly Footprint[]): void {
  const {random, town} = draft;
  for (const cell of cells.filter(() => random.nextBoolean(town.activity.crowd))) {
    const circuit = {...cell, width: cell.width * random.nextBetween(0.4, 0.7), depth: cell.depth * random.nextBetween(0.3, 0.65)};
    addCircuit(draft, id, circuit, {lift: PLAYING_SURFACE_HEIGHT, gait: id === 'skater' ? 'roll' : 'walk'});
  }
}

export function populateRink(draft: Draft, plot: Plot): void {
  paveSquare(draft, plot);
  addPlayingSurface(draft, 'iceRink', {...plot, cornerRadius: plot.depth * 0.4}, RINK_BOARDS);
  addPlayers(draft, 'skater', divideArea(growFootprint(plot, -1.2), 4, 3.5));
  addAtCorners(draft, 'streetLamp', plot, 0.3);
}

export function populatePitch(draft: Draft, plot: Plot): void {
  const pitch = {...plot, width: Math.min(plot.width, plot.depth * 1.8), depth: Math.min(plot.depth, plot.width * 0.68)};
  addPlayingSurface(draft, 'footballPitch', pitch, mixColors(draft.town.palette.lawn, 0x4c9c48, 0.6));
  addPlayers(draft, 'person', divideArea(growFootprint(pitch, -1.4), 3.6, 3.6));
}

export function populateTennisCourt(draft: Draft, plot: Plot): void {
  const court = {...plot, width: Math.min(plot.width, 13), depth: Math.min(plot.depth, 7.5)};
  addPlayingSurface(draft, 'tennisCourt', court, CLAY_COURT);
  if (draft.town.activity.isPleasant) addPlayers(draft, 'person', divideArea(court, court.width / 2, court.depth));
}
