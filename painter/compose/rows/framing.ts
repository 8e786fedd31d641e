import type {RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import type {Town} from '@veduta/painter/compose/town/town';
import type {Color} from '@veduta/painter/models/kit';
import type {CutoutId} from '@veduta/painter/models/paper/registry';
import {VIEW} from '@veduta/painter/models/scene/camera';

/** The dark plants in front of a view. */
export interface Frame {
  /** Of the taller corner, in view units. */
  height: number;
  /** The side of the taller corner: -1 or 1. */
  side: number;
}

interface Thicket {
  id: CutoutId;
  color: Color;
}

const FLOWER_COLORS = [0xff4058, 0xff7c30, 0xf860b0, 0xfff0e0, 0xffc020];
const BERRY_COLOR: Color = 0xf03c48;
const LEAF_COLORS = {spring: 0x70c860, summer: 0x38a868, autumn: 0xff8820};
const THICKET_X = 73;
/** From the back. `height` is a fraction of the frame's, and `width` is in view units. */
const THICKET_LAYERS = [
  {height: 1.3, width: 42},
  {height: 0.6, width: 54},
];
const LOW_SIDE_FACTOR = 0.7;

function isTropical({vegetation}: Town): boolean {
  return vegetation.streetTree === 'coconutPalm' || vegetation.streetTree === 'datePalm';
}

function isWintry({vegetation, environment, activity}: Town): boolean {
  return vegetation.foliage === 'bare' || environment.snowDepth > 0 || activity.isSnowing;
}

/** Returns the color of a bush's flowers, or in winter of its berries. */
function chooseFlowerColor({town, random}: RowsBuilder): Color {
  return isWintry(town) ? BERRY_COLOR : random.pickItem(FLOWER_COLORS);
}

/** Adds a flowering bush, or in winter a small fir. */
export function addBush(builder: RowsBuilder, height: number, pose: {x: number; y: number; z: number}): void {
  if (isWintry(builder.town)) builder.addTree('conifer', height * 0.55, pose);
  else builder.addObject({type: 'cutout', id: 'flowerHedge', width: height * 2.4, height, color: chooseFlowerColor(builder)}, pose);
}

function endsInWater({objects, movers}: RowsBuilder): boolean {
  return [...objects.map(({model, y}) => ({model, y})), ...movers.map(({model, motion}) => ({model, y: motion.type === 'rock' ? motion.position[1] : 0}))].some(
    ({model, y}) => model.type === 'cutout' && model.id === 'waves' && y < VIEW.bottom + 16,
  );
}

/** Returns the thicket of each of `THICKET_LAYERS`, by climate and season. */
function chooseThickets(builder: RowsBuilder): Thicket[] {
  const {town, random} = builder;
  const {foliage} = town.vegetation;
  const flowers: Thicket = {id: 'flowerThicket', color: chooseFlowerColor(builder)};
  const fir: Thicket = {id: 'firThicket', color: BERRY_COLOR};
  const reeds: Thicket = {id: 'reedThicket', color: foliage === 'summer' || foliage === 'spring' ? 0x58b068 : 0xe0b060};
  const palm: Thicket = {id: 'palmThicket', color: 0x38b078};
  if (town.biome === 'desert') return [palm, {id: 'grassThicket', color: 0x58a888}];
  if (isTropical(town)) return [palm, flowers];
  if (foliage === 'bare' || isWintry(town)) return [endsInWater(builder) ? reeds : fir, fir];
  const leaves: Thicket = {id: 'leafThicket', color: LEAF_COLORS[foliage]};
  if (foliage === 'autumn') return [endsInWater(builder) ? reeds : leaves, {id: 'leafThicket', color: 0xe04828}];
  return [endsInWater(builder) && random.nextBoolean(0.7) ? reeds : random.pickItem([leaves, leaves, {...leaves, id: 'grassThicket'}]), flowers];
}

/** Adds layers of large plants in both bottom corners. */
export function addFrame(builder: RowsBuilder, {height, side: tallSide}: Frame): void {
  const getHeight = (side: number): number => height * (side === tallSide ? 1 : LOW_SIDE_FACTOR);
  const thickets = chooseThickets(builder);
  builder.startFrame();
  THICKET_LAYERS.forEach((layer, index) => {
    const z = builder.claimDepth(8) - 3;
    for (const side of [-1, 1]) {
      const size = {width: layer.width, height: getHeight(side) * layer.height};
      builder.addObject({type: 'cutout', ...thickets[index], ...size, isMirrored: side > 0}, {x: side * THICKET_X, y: VIEW.bottom - 1, z});
    }
  });
}
