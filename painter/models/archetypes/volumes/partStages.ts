import {type ColorReference, overrideRole, type Palette} from '@veduta/painter/models/archetypes/palette';
import {ROCK_FLOODLIGHT} from '@veduta/painter/models/archetypes/volumes/landforms';
import {expandSize, type Size} from '@veduta/painter/models/archetypes/volumes/sections';
import {
  addTerrain,
  type Builder,
  clamp,
  createArc,
  createCircle,
  FULL_TURN_DEGREES,
  GROUND_COVERS,
  liftOutline,
  liftPlan,
  type Point3,
  sampleFractalNoise,
  sampleRange,
  scaleVector,
  shadeSurface,
  smoothCurve,
  smoothStep,
  type Surface,
} from '@veduta/painter/models/kit';
import {addFoliageMass} from '@veduta/painter/models/nature/foliage';
import {addTree, getTreeHeight, type TreeSpecies} from '@veduta/painter/models/nature/trees';
import {addDoricColumn, addFerrisWheel, addFountain, addGeodesicDome, addObelisk, addShell, addTorii, addWaterDrops} from '@veduta/painter/models/parts';

interface PartBounds {
  width: number;
  depth: number;
  height: number;
}

type AddPart = (builder: Builder, palette: Palette, bounds: PartBounds) => void;

const SPRAY: Surface = {color: 0xf0faff, material: 'plaster'};
const BED_FOLIAGE: Surface = {color: 0x4c8444, material: 'foliage'};
const FLOWER_SPACING = 1.1;
const MAX_VEIL_STRAND_COUNT = 16;
const MIN_HEIGHT_FOR_DROPS = 15;
const MIN_PANELED_SPHERE_HEIGHT = 12;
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
      builder.addTrim(() => {
        const bar = {thickness: 0.1, z: 0.1};
        for (const x of [0.11, 0.21]) builder.addBeam(wood, {...bar, from: [radius * x, radius * 0.22, 0], to: [radius * x, radius * 0.98, 0]});
        sampleRange(11, fraction => radius * (0.22 + fraction * 0.76)).forEach(y => builder.addBeam(wood, {...bar, from: [-radius * 0.05, y, 0], to: [radius * 0.21, y, 0]}));
      });
    },
  );
}

function addRock(builder: Builder, {wall}: Palette, {width, depth, height}: PartBounds): void {
  function getHeight(x: number, z: number): number {
    const ascent = smoothStep(1, 0.6, Math.hypot((2 * x) / width, (2 * z) / depth));
    const spur = sampleFractalNoise(x * 0.25 + height, z * 0.25 + width) - 0.5;
    return height * clamp(ascent + spur * ROCK_SPUR_RELIEF * ascent * (1 - ascent), 0, 1);
  }
  addTerrain(builder, {
    width,
    depth,
    getHeight,
    cover: {...GROUND_COVERS.rock, rock: wall.color, floodlight: ROCK_FLOODLIGHT},
    clearingRadius: Math.max(width, depth) * 0.3,
    hasOutcrops: true,
  });
}

/** A column of water, and the veil that the wind carries from its top towards +x. */
function addJet(builder: Builder, _palette: Palette, {height}: PartBounds): void {
  const {random} = builder;
  const createPath = (...points: Point3[]): Point3[] => smoothCurve(points.map(point => scaleVector(point, height)));
  builder.addTube(SPRAY, {path: createPath([0, 0, 0], [0.005, 0.6, 0], [0.03, 1, 0]), radii: [0.01, 0.018, 0.022, 0.006].map(radius => radius * height)});
  builder.addTube(SPRAY, {path: createPath([0.02, 0.9, 0], [0.07, 0.96, 0], [0.14, 0.75, 0], [0.19, 0.3, 0]), radii: [0.012, 0.014, 0.002].map(radius => radius * height)});
  builder.addFeature(() => {
    for (let strand = 0; strand < Math.min(height / 2, MAX_VEIL_STRAND_COUNT); strand++) {
      const [top, reach, z] = [random.nextBetween(0.62, 1), random.nextBetween(0.05, 0.2), random.nextBetween(-0.03, 0.03)];
      const path = createPath([0.01, top - 0.1, 0], [reach * 0.35, top, z / 2], [reach * 0.75, top - 0.16, z], [reach, top * random.nextBetween(0.05, 0.5), z]);
      builder.addTube(SPRAY, {path, radii: [0.01, 0.009, 0.005, 0.001].map(radius => radius * height)});
      if (height > MIN_HEIGHT_FOR_DROPS) addWaterDrops(builder, SPRAY, {from: path[6], to: [reach * height * 1.2, 0, z * height], rise: height * 0.08, thickness: 0.22});
    }
  });
}

/** A bush with leaves or blossoms in the color of `wall`. */
function addBush(builder: Builder, {wall}: Palette, {width, height}: PartBounds): void {
  addFoliageMass(builder, wall.color, {radius: width / 2, y: height / 2, scale: [1, height / width, 1]});
}

function addFlowers(builder: Builder, {wall}: Palette, {width, depth, height}: PartBounds): void {
  builder.addBox(BED_FOLIAGE, {width, depth, height: height * 0.4});
  builder.addFeature(() =>
    builder.repeatAlong({length: width, spacing: FLOWER_SPACING}, () =>
      builder.repeatAlong({length: depth, spacing: FLOWER_SPACING, yaw: 90}, () => addFoliageMass(builder, wall.color, {radius: FLOWER_SPACING * 0.6, y: height * 0.5})),
    ),
  );
}

/** Meridians and parallels, where a large sphere is built of panels. */
function addSphereJoints(builder: Builder, surface: Surface, radius: number): void {
  const joint = shadeSurface(surface, 0.84);
  const meridian = liftOutline(createArc({radius, startAngle: -90, endAngle: 90, pointCount: 17}));
  builder.repeatAround({count: 20}, () => builder.addWire(joint, {path: meridian, thickness: 0.09}));
  for (const [ringRadius, y] of meridian.filter((_point, index) => index % 2 === 0).slice(1, -1)) {
    builder.addWire(joint, {path: liftPlan(createCircle(ringRadius, 32), y), thickness: 0.09, isClosed: true});
  }
}

function addSphere(builder: Builder, {wall}: Palette, {width, depth, height}: PartBounds): void {
  builder.addAtPose({y: height / 2, scale: [width / height, 1, depth / height]}, () => {
    builder.addSphere(wall, {radius: height / 2});
    if (height >= MIN_PANELED_SPHERE_HEIGHT) builder.addMolding(() => addSphereJoints(builder, wall, height / 2));
  });
}

function createTreePart(species: TreeSpecies): AddPart {
  return (builder, _palette, {height}) => addTree(builder, {species, foliage: 'summer', radius: height / getTreeHeight(species, 1)});
}

const PARTS = {
  sphere: addSphere,
  geodesicDome: (builder, {wall, trim}, {width, height}) => addGeodesicDome(builder, wall, {radius: width / 2, height, struts: trim}),
  shell: (builder, {wall, glass}, bounds) => addShell(builder, wall, {...bounds, overhang: bounds.depth * 0.3, glass: {...glass, emission: 0.8}}),
  obelisk: (builder, {wall}, {width, height}) => addObelisk(builder, wall, {width: Math.min(width, height / 7), height}),
  column: (builder, {wall}, {width, height}) => addDoricColumn(builder, wall, {radius: Math.min(width, height / 7) / 2, height}),
  torii: (builder, _palette, {height}) => addTorii(builder, {height: 8, scale: height / 8}),
  wheel: (builder, {wall, accent, white}, {height}) => addFerrisWheel(builder, wall, {radius: height / 2 - 2.5, cabinCount: 20, cabins: [accent, white], rimLight: accent.color}),
  windmillSails: addWindmillSails,
  fountain: (builder, {trim}, {width}) => addFountain(builder, trim, {radius: width / 2}),
  waterJet: addJet,
  shrub: addBush,
  flowerBed: addFlowers,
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
