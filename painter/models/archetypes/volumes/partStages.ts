import {type ColorReference, overrideRole, type Palette} from '@veduta/painter/models/archetypes/palette';
import {expandSize, type Size} from '@veduta/painter/models/archetypes/volumes/sections';
import {
  addTerrain,
  type Builder,
  clamp,
  FULL_TURN_DEGREES,
  GROUND_COVERS,
  listPoints,
  sampleFractalNoise,
  sampleRange,
  scaleVector,
  smoothCurve,
  smoothStep,
  type Surface,
} from '@veduta/painter/models/kit';
import {addTree, getTreeHeight, type TreeSpecies} from '@veduta/painter/models/nature/trees';
import {addDoricColumn, addFerrisWheel, addFountain, addGeodesicDome, addObelisk, addShell, addTorii} from '@veduta/painter/models/parts';

interface PartBounds {
  width: number;
  depth: number;
  height: number;
}

type AddPart = (builder: Builder, palette: Palette, bounds: PartBounds) => void;

const SPRAY: Surface = {color: 0xf0faff, material: 'plaster'};
const SAIL_COUNT = 4;
const ROCK_SPUR_RELIEF = 3.6;

/** The hub is at the pose. The sails turn a quarter in each loop. */
function addWindmillSails(builder: Builder, {wood, white}: Palette, {height}: PartBounds): void {
  const radius = height / 2;
  builder.addMovingPart(
    phase => sampleRange(SAIL_COUNT, (_fraction, index) => ({roll: (index + phase + 0.5) * (FULL_TURN_DEGREES / SAIL_COUNT)})),
    () => {
      builder.addBox(wood, {width: 0.4, height: radius, depth: 0.4});
      builder.addBox(white, {width: radius * 0.2, height: radius * 0.76, depth: 0.12, x: radius * 0.11, y: radius * 0.22});
    },
  );
}

function addRock(builder: Builder, {wall}: Palette, {width, depth, height}: PartBounds): void {
  function getHeight(x: number, z: number): number {
    const ascent = smoothStep(1, 0.6, Math.hypot((2 * x) / width, (2 * z) / depth));
    const spur = sampleFractalNoise(x * 0.25 + height, z * 0.25 + width) - 0.5;
    return height * clamp(ascent + spur * ROCK_SPUR_RELIEF * ascent * (1 - ascent), 0, 1);
  }
  addTerrain(builder, {width, depth, getHeight, cover: {...GROUND_COVERS.rock, rock: wall.color}, clearingRadius: Math.max(width, depth) * 0.3, hasOutcrops: true});
}

function createTreePart(species: TreeSpecies): AddPart {
  return (builder, _palette, {height}) => addTree(builder, {species, foliage: 'summer', radius: height / getTreeHeight(species, 1)});
}

const PARTS = {
  sphere: (builder, {wall}, {width, depth, height}) => builder.addSphere(wall, {radius: height / 2, y: height / 2, scale: [width / height, 1, depth / height]}),
  geodesicDome: (builder, {wall, trim}, {width, height}) => addGeodesicDome(builder, wall, {radius: width / 2, height, struts: trim}),
  shell: (builder, {wall, glass}, bounds) => addShell(builder, wall, {...bounds, overhang: bounds.depth * 0.3, glass: {...glass, emission: 0.8}}),
  obelisk: (builder, {wall}, {width, height}) => addObelisk(builder, wall, {width: Math.min(width, height / 7), height}),
  column: (builder, {wall}, {width, height}) => addDoricColumn(builder, wall, {radius: Math.min(width, height / 7) / 2, height}),
  torii: (builder, _palette, {height}) => addTorii(builder, {height: 8, scale: height / 8}),
  wheel: (builder, {wall, accent, white}, {height}) => addFerrisWheel(builder, wall, {radius: height / 2 - 2.5, cabinCount: 20, cabins: [accent, white], rimLight: accent.color}),
  windmillSails: addWindmillSails,
  fountain: (builder, {trim}, {width}) => addFountain(builder, trim, {radius: width / 2}),
  waterJet: (builder, _palette, {height}) => {
    const path = listPoints([0, 0, 0], [0.01, 0.6, 0], [0.05, 0.97, 0], [0.13, 0.75, 0], [0.18, 0.25, 0]).map(point => scaleVector(point, height));
    builder.addTube(SPRAY, {path: smoothCurve(path), radii: [0.012, 0.022, 0.035, 0.05, 0.01].map(radius => radius * height)});
  },
  rock: addRock,
  tree: createTreePart('broadleaf'),
  cypress: createTreePart('cypress'),
  palm: createTreePart('datePalm'),
} satisfies Record<string, AddPart>;

/** A ready-made object. */
export interface PartStage {
  part: keyof typeof PARTS;
  height: number;
  /** The default is `height`. */
  size?: Size;
  color?: ColorReference;
}

export function addPartStage(builder: Builder, palette: Palette, {part, height, size = height, color}: PartStage): void {
  const [width, depth] = expandSize(size);
  PARTS[part](builder, overrideRole(palette, 'wall', color), {width, depth, height});
}
