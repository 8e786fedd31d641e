import {listSurfaces} from '@veduta/painter/models/houses/parts/finishes';
import {BRIGHT_CLOTHS} from '@veduta/painter/models/houses/parts/swatches';
import {type Builder, createArch, createCircle, getSine, liftOutline, listPoints, mirrorPolygon, type Pose, sampleRange, type Surface} from '@veduta/painter/models/kit';
import {addFoliageMass} from '@veduta/painter/models/nature/foliage';
import {CONCRETE, DARK_IRON, GOLD, WHITE_PAINT} from '@veduta/painter/models/parts';

const LANTERN_PAPER: Surface = {color: 0xf04430, material: 'neon', emission: 0.9};
const APPLIANCE_CASING: Surface = {color: 0xe8ecec, material: 'plaster'};
const BLOSSOMS = listSurfaces('foliage', 0xe83c90, 0xf0609c, 0xd8389c);

export const GARDEN_LEAVES: Surface = {color: 0x58a044, material: 'foliage'};

export function addPaperLantern(builder: Builder, pose: Pose): void {
  builder.addFeature(() =>
    builder.addAtPose(pose, () =>
      builder.addByDetail('fine', {
        detailed() {
          builder.addSphere(LANTERN_PAPER, {radius: 0.26, subdivision: 1, scale: [1, 1.1, 1]});
          builder.addCylinder(GOLD, {radius: 0.1, height: 0.62, sides: 8, y: -0.31});
          builder.addCylinder(LANTERN_PAPER, {radius: 0.04, topRadius: 0.01, height: 0.22, sides: 4, y: -0.53});
        },
        simple: () => builder.addLathe(LANTERN_PAPER, {profile: listPoints([0.14, -0.32], [0.31, -0.14], [0.31, 0.14], [0.14, 0.32]), sides: 6}),
      }),
    ),
  );
}

export function addAirConditioner(builder: Builder, pose: Pose): void {
  builder.addTrim(() =>
    builder.addAtPose(pose, () => {
      builder.addBox(APPLIANCE_CASING, {width: 0.7, height: 0.46, depth: 0.36, z: 0.18});
      builder.addShape(DARK_IRON, {outline: createCircle(0.17, 6), x: -0.1, y: 0.23, z: 0.36});
    }),
  );
}

/** A slab over a window: a lintel, or with more `depth` a sunshade. */
export function addWindowHood(builder: Builder, surface: Surface, {width = 1.15, depth = 0.2}: {width?: number; depth?: number} = {}): void {
  builder.addTrim(() => builder.addBox(surface, {width, height: 0.14, depth, y: 2, z: depth / 2}));
}

/** A balcony with a solid front, projecting from a wall at its pose. */
export function addSolidBalcony(builder: Builder, surface: Surface, options: Pose & {width: number}): void {
  const x = options.width / 2;
  const parapet = mirrorPolygon(listPoints([x, 0.75], [x, 0], [x - 0.12, 0], [x - 0.12, 0.63]));
  builder.addFeature(() =>
    builder.addAtPose(options, () => {
      builder.addBox(CONCRETE, {width: options.width + 0.1, height: 0.14, depth: 0.8, y: 0.1, z: 0.4});
      builder.addPrism(surface, {plan: parapet, height: 0.62, y: 0.24});
    }),
  );
}

/** The ends of roof beams, in a centred row through a wall. Under a cornice they are its brackets. */
export function addBeamEnds(builder: Builder, surface: Surface, options: Pose & {length: number; projection?: number}): void {
  const {projection = 0.45} = options;
  builder.addTrim(() => builder.repeatAlong({...options, spacing: 0.9}, () => builder.addBox(surface, {width: 0.18, height: 0.2, depth: projection, z: projection / 2})));
}

/** Washing or prayer flags on a centred line along x. */
export function addClothLine(builder: Builder, options: Pose & {length: number}): void {
  const {length} = options;
  builder.addFeature(() =>
    builder.addAtPose(options, () => {
      const cloths = builder.random.shuffleItems([...BRIGHT_CLOTHS, WHITE_PAINT, WHITE_PAINT]);
      builder.addTrim(() => builder.addBeam(DARK_IRON, {from: [-length / 2, 0, 0], to: [length / 2, 0, 0], thickness: 0.04}));
      builder.repeatAlong({length: length - 0.2, spacing: 0.55}, ({index, width}) => {
        const outline = createArch({width: width * 0.8, height: -builder.random.nextBetween(0.45, 0.75), shape: 'flat'});
        builder.addFace(cloths[index % cloths.length], liftOutline(outline));
      });
    }),
  );
}

/** Bougainvillea that climbs a wall from its pose and spreads towards -x at the top. */
export function addFloweringVine(builder: Builder, options: Pose & {height: number}): void {
  const {random} = builder;
  const clusters = sampleRange(6, fraction => ({radius: 0.3 + 0.2 * getSine(fraction * 140), x: -1.5 * fraction ** 3, y: 0.4 + (options.height - 0.4) * getSine(fraction * 90)}));
  builder.addFeature(() =>
    builder.addAtPose(options, () =>
      clusters.forEach((cluster, index) => addFoliageMass(builder, (index < 2 ? GARDEN_LEAVES : random.pickItem(BLOSSOMS)).color, {...cluster, highlight: 0xffffff, z: 0.15})),
    ),
  );
}

/** A centred picket fence along x. */
export function addPicketFence(builder: Builder, surface: Surface, options: Pose & {length: number}): void {
  builder.addTrim(() =>
    builder.addAtPose(options, () => {
      builder.addBox(surface, {width: options.length, height: 0.1, depth: 0.06, y: 0.42});
      builder.repeatAlong({length: options.length, spacing: 0.32}, () => builder.addPanel(surface, {width: 0.16, height: 0.72}));
    }),
  );
}
