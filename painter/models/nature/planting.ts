import {type Builder, type Color, createArch, createRectangle, listPoints, type Point2, type Pose, scaleColor, type Surface} from '@veduta/painter/models/kit';
import {addFoliageMass, createFoliage} from '@veduta/painter/models/nature/foliage';

const HEDGE_GREEN: Color = 0x4f8f46;
const IVY_GREEN: Color = 0x4a8c44;
const IVY_RED: Color = 0xc0482c;
/** Patches of leaves per square unit of wall. */
const IVY_PATCH_DENSITY = 1.1;
const CLAY_POT: Surface = {color: 0xc8704c, material: 'plaster'};
export const FLOWER_COLORS: readonly Color[] = [0xe8485a, 0xf7a0ba, 0xfff4e0, 0xf6c23e, 0xa880d8];
const SOIL: Surface = {color: 0x8c6844, material: 'soil'};

/** A clipped hedge, centred along x. */
export function addHedge(builder: Builder, options: Pose & {length: number}): void {
  const {random} = builder;
  const {length} = options;
  builder.addAtPose(options, () => {
    builder.addLoft(createFoliage(HEDGE_GREEN), {plan: createRectangle(length, 1, 0.2), rings: listPoints([0, 0.05], [0.8, 0], [1.05, 0.2])});
    builder.addTrim(() =>
      builder.repeatAlong({length: length - 0.3, spacing: 0.7}, () =>
        builder.addLeaves(createFoliage(scaleColor(HEDGE_GREEN, random.nextBetween(1, 1.2))), {radius: 0.56, normalBias: [0, 0.5, 0], y: 0.6}),
      ),
    );
  });
}

/** A rounded bush, centered on its pose, perhaps in flower. */
export function addShrub(builder: Builder, options: Pose & {radius: number; flowerColor?: Color}): void {
  const {radius, flowerColor} = options;
  addFoliageMass(builder, scaleColor(HEDGE_GREEN, builder.random.nextBetween(0.92, 1.2)), options);
  if (flowerColor === undefined || builder.environment.foliage === 'bare') return;
  builder.addAtPose(options, () =>
    builder.addByDetail('trim', {
      detailed: () => builder.addLeaves(createFoliage(flowerColor), {radius, highlight: 0xffffff, density: 0.6, normalBias: [0, 0.6, 0], y: radius * 0.3}),
      simple: () => builder.addFeature(() => builder.addSphere(createFoliage(flowerColor), {radius: radius * 0.36, subdivision: 0, y: radius * 0.9})),
    }),
  );
}

/** A border of flowering shrubs, centered along x. */
export function addFlowerBed(builder: Builder, options: Pose & {length: number}): void {
  const flowerColor = builder.random.pickItem(FLOWER_COLORS);
  builder.repeatAlong({...options, count: Math.ceil(options.length * 1.2)}, () => addShrub(builder, {radius: 0.62, flowerColor, y: 0.2}));
}

/** A shrub in a clay pot that stands on its pose. */
export function addPottedShrub(builder: Builder, options: Pose & {flowerColor?: Color}): void {
  builder.addAtPose(options, () => {
    builder.addLathe(CLAY_POT, {profile: listPoints([0.13, 0], [0.19, 0.28], [0.21, 0.28], [0.21, 0.33])});
    addShrub(builder, {radius: 0.27, flowerColor: options.flowerColor, y: 0.52});
  });
}

/** Ivy that climbs a wall from its pose, and spreads to `width` at the top. It turns red in autumn. */
export function addIvy(builder: Builder, options: Pose & {width: number; height: number}): void {
  const {random, environment} = builder;
  const {width, height} = options;
  const color = environment.foliage === 'autumn' ? IVY_RED : IVY_GREEN;
  const patchCount = Math.ceil(height * (1 + width) * IVY_PATCH_DENSITY);
  builder.addTrim(() =>
    builder.addAtPose(options, () => {
      for (let patch = 0; patch < patchCount; patch++) {
        const up = (patch + 0.5) / patchCount;
        const position = {x: random.nextBetween(-0.5, 0.5) * width * up, y: height * up, z: 0.08};
        addFoliageMass(builder, color, {...position, radius: random.nextBetween(0.38, 0.58), scale: [1, 1, 0.4]});
      }
    }),
  );
}

export const CROPS = ['wheat', 'maize', 'vines', 'lavender', 'rice', 'tulips', 'sunflowers', 'rapeseed', 'pumpkins', 'cabbages', 'winterWheat', 'fallow'] as const;
export type Crop = (typeof CROPS)[number];

interface CropRows {
  ground: Surface;
  spacing: number;
  /** A row's width and height. */
  section: Point2;
  color: Color;
  /** The colours of the flowers or ears, which change every second row. */
  heads?: readonly Color[];
}

const CROP_ROWS: Record<Crop, CropRows> = {
  wheat: {ground: {color: 0xc8a048, material: 'soil'}, spacing: 0.9, section: [0.85, 0.7], color: 0xe8c45c},
  maize: {ground: SOIL, spacing: 1.2, section: [0.7, 1.3], color: 0x74a444, heads: [0xb8c45c]},
  vines: {ground: {color: 0xbc9c6c, material: 'soil'}, spacing: 1.7, section: [0.55, 1], color: 0x5c9044, heads: [0x7cac4c]},
  lavender: {ground: {color: 0xc0a880, material: 'soil'}, spacing: 1.4, section: [1, 0.6], color: 0x8c70c8, heads: [0xa488dc]},
  rice: {ground: {color: 0x8cc0a8, material: 'pool'}, spacing: 0.9, section: [0.5, 0.42], color: 0x8cc84c},
  tulips: {ground: SOIL, spacing: 1.1, section: [0.8, 0.4], color: 0x5c9c50, heads: [0xe83c48, 0xf8c838, 0xf890b8, 0x9860c8]},
  sunflowers: {ground: SOIL, spacing: 1.2, section: [0.7, 1.1], color: 0x5c9040, heads: [0xf8c428]},
  rapeseed: {ground: SOIL, spacing: 0.9, section: [0.9, 0.7], color: 0xf4d838},
  pumpkins: {ground: SOIL, spacing: 1.4, section: [0.9, 0.3], color: 0x6c9444, heads: [0xf48420]},
  cabbages: {ground: SOIL, spacing: 1.2, section: [0.6, 0.3], color: 0x7c6040, heads: [0x7cb088, 0x8c5c94]},
  winterWheat: {ground: SOIL, spacing: 0.9, section: [0.7, 0.36], color: 0x74ac54},
  fallow: {ground: SOIL, spacing: 1, section: [0.8, 0.32], color: 0x9c7850},
};

/** A centred field whose rows run along x. */
export function addCropField(builder: Builder, options: Pose & {width: number; depth: number; crop: Crop}): void {
  const {random} = builder;
  const {width, depth, crop} = options;
  const {ground, spacing, section, color, heads} = CROP_ROWS[crop];
  const length = width - 0.6;
  const outline = createArch({width: section[0], height: section[1]});
  const pickShade = (base: Color): Surface => createFoliage(scaleColor(base, random.nextBetween(0.93, 1.07)));
  builder.addAtPose(options, () => {
    builder.addBox(ground, {width, height: 0.14, depth});
    builder.repeatAlong({length: depth - 0.4, spacing, yaw: 90}, ({index}) => {
      builder.addExtrusion(pickShade(color), {outline, depth: length});
      if (!heads) return;
      const headColor = heads[Math.floor(index / 2) % heads.length];
      builder.addFeature(() =>
        builder.repeatAlong({length, spacing: 0.75, yaw: 90}, () => builder.addSphere(pickShade(headColor), {radius: 0.4, subdivision: 0, y: section[1] - 0.05})),
      );
    });
  });
}
