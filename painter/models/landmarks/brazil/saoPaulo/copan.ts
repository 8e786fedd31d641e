import {type Builder, getSine, type Landmark, liftPlan, movePolygon, type Point2, sampleRange, shadeSurface, type Surface, type SurfacePattern} from '@veduta/painter/models/kit';
import {addBlock, addGlassTower, CONCRETE, GRANITE, LIT_GLASS} from '@veduta/painter/models/parts';

const SUNSHADE: Surface = {color: 0xfcf4e2, material: 'concrete'};
const APARTMENT_GLASS: Surface = {color: 0x586470, material: 'curtainWall'};

const SLAB = {length: 37, depth: 4.6, height: 31, y: 4};
const WAVE_AMPLITUDE = 4.6;
const SUNSHADE_THICKNESS = 0.56;
const SUNSHADE_COUNT = 26;
/** The two service floors, where a missing sunshade leaves a dark line. */
const OPEN_FLOOR_INDICES = [10, 17];

function getWaveOffset(x: number): number {
  return WAVE_AMPLITUDE * getSine((x / SLAB.length) * 340);
}

function createWavePlan(length: number, depth: number): Point2[] {
  const axis = sampleRange(21, (fraction): Point2 => [(fraction - 0.5) * length, getWaveOffset((fraction - 0.5) * length)]);
  return [...movePolygon(axis, 0, depth / 2), ...movePolygon(axis, 0, -depth / 2).reverse()];
}

/** The hollow of the wave is darker, so that the curve shows in a flat elevation too. */
function getSunshadeSurface(x: number): Surface {
  return shadeSurface(SUNSHADE, 0.88 + (0.18 * getWaveOffset(x)) / WAVE_AMPLITUDE);
}

function addApartments(builder: Builder): void {
  const sunshadePlan = createWavePlan(SLAB.length + 0.3, SLAB.depth + 0.9);
  const sections = [liftPlan(sunshadePlan, 0), liftPlan(sunshadePlan, SUNSHADE_THICKNESS)];
  const getSurface: SurfacePattern = (_row, column) => getSunshadeSurface(sunshadePlan[column][0]);
  addGlassTower(builder, APARTMENT_GLASS, {plan: createWavePlan(SLAB.length, SLAB.depth), height: SLAB.height, storeyHeight: 2.6, spacing: 2, spandrelFraction: 0.1});
  sampleRange(SUNSHADE_COUNT, fraction => fraction * SLAB.height).forEach((y, index) => {
    if (!OPEN_FLOOR_INDICES.includes(index)) builder.addSkin(getSurface, {sections, y});
  });
  for (const x of [-SLAB.length / 2, SLAB.length / 2]) builder.addBox(SUNSHADE, {width: 0.6, height: SLAB.height + 0.5, depth: SLAB.depth + 1, x, z: getWaveOffset(x)});
}

function addRoof(builder: Builder): void {
  builder.addPrism(GRANITE, {plan: createWavePlan(SLAB.length - 1, SLAB.depth - 0.6), height: 0.55});
  for (const x of [-10, 0, 10]) builder.addCylinder(SUNSHADE, {radius: 1.5, height: 2.6, x, z: getWaveOffset(x)});
  builder.addBeacon({y: 2.9});
}

export const copan: Landmark = {
  site: 'ground',
  floodlight: 0x988c80,
  yaws: [0],
  build(builder) {
    const arcadePlan = createWavePlan(SLAB.length + 1, SLAB.depth + 3.4);
    addBlock(builder, CONCRETE, {plan: arcadePlan, height: SLAB.y, cornice: SUNSHADE, windows: {storeyHeight: 3, fill: [1, 0.8], glass: LIT_GLASS}});
    builder.addAtPose({y: SLAB.y}, () => addApartments(builder));
    builder.addAtPose({y: SLAB.y + SLAB.height}, () => addRoof(builder));
  },
};
