import type {Foreground} from '@veduta/painter/compose/views/life/foreground';
import {addRaisedFurnishing, type Furnishing} from '@veduta/painter/compose/views/life/furnishings';
import {addTree, getShadeTree} from '@veduta/painter/compose/views/scenery/trees';
import {getFramedHeight} from '@veduta/painter/compose/views/shot';
import {listStations} from '@veduta/painter/compose/views/world/lines';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import type {Point2} from '@veduta/painter/models/kit';
import {getTreeHeight} from '@veduta/painter/models/nature/trees';

/** `footHeight` is the fraction of the picture's height at which the railing stands. */
const BELVEDERE = {distance: 21, footHeight: 0.1, slant: 0.3, halfWidth: 16};
/** Below the terrace's floor, in the middle of the picture. */
const TREETOP_DROP = 3;
const BELVEDERE_ARRANGEMENTS: readonly (readonly Furnishing[])[] = [
  [
    ['couple', 0.2, 1],
    ['candelabra', 4.5, 0.8],
    ['flowers', 5.2, 2.2],
    ['cafe', -3.8, 1.8],
    ['planter', 2.9, 0.9],
    ['lamp', -1.7, 0.7],
  ],
  [
    ['family', -1.2, 1.1],
    ['candelabra', -4.4, 0.8],
    ['flowers', -4.9, 2.4],
    ['cart', 4, 1.6],
    ['pigeons', 2.6, 3.6],
  ],
  [
    ['couple', -2.4, 1],
    ['lamp', -4.2, 0.8],
    ['planter', -5, 1.6],
    ['bench', 3.6, 1.8],
    ['lamp', 4.9, 0.8],
    ['flowers', 4.8, 3.4],
    ['person', 0.4, 1],
  ],
];
const BELVEDERE_EXTRAS: readonly Furnishing[] = [
  ['person', 1.8, 1.1],
  ['flowers', -3.9, 4.2],
];

/** Crowns set the railing off from the roofs behind it. */
function addTreetops(builder: WorldBuilder, level: number): void {
  const {random, town} = builder;
  const species = getShadeTree(town);
  for (const across of [-9.5, -4.8, 0, 4.8, 9.5]) {
    const radius = random.nextBetween(2.8, 3.4);
    const top = level - TREETOP_DROP + 0.22 * Math.abs(across) + random.nextBetween(-0.5, 0.5);
    const point: Point2 = [across, -BELVEDERE.distance - random.nextBetween(13, 17)];
    if (builder.water.sample(...point) > 0) addTree(builder, point, {species, radius, y: top - getTreeHeight(species, radius)});
  }
}

/** Adds a terrace under a high camera. The distances of its furnishings count back from the railing. */
export function addBelvedere({builder, side}: Foreground): void {
  const {brief, town, shot, surfaces} = builder;
  const {distance, footHeight, slant, halfWidth} = BELVEDERE;
  const getPoint = (across: number, setback: number): Point2 => [across * side, setback - distance - slant * across];
  const origin = shot.projection.projectPoint([0, 0, -distance]);
  const level = (getFramedHeight(brief.style, footHeight) - origin.y) / origin.scale;
  const outline = [getPoint(-halfWidth, 0), getPoint(halfWidth, 0), getPoint(halfWidth, 12), getPoint(-halfWidth, 12)];
  builder.slabs.push({surface: surfaces.plaza, bottom: level - 0.5, top: level, polygons: [[side > 0 ? outline : outline.reverse()]]});
  const railing = {type: 'structure', id: 'balustrade', width: 4, height: 1, depth: 1, color: town.palette.trim} as const;
  for (const {point, heading} of listStations([getPoint(-8, 0.3), getPoint(8, 0.3)], railing.width * 0.85))
    builder.addInstance(railing, point, {y: level, yaw: heading, scale: 0.85, radius: 2, height: 1});
  for (const [kind, across, setback] of [...builder.random.pickItem(BELVEDERE_ARRANGEMENTS), ...(town.profile.hasExtraDecorations ? BELVEDERE_EXTRAS : [])])
    addRaisedFurnishing(builder, kind, getPoint(across, setback), level);
  addTreetops(builder, level);
}
