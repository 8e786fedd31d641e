import {type Builder, type Color, createArch, createRectangle, listPoints, mixColors, type Point2, type Pose, scaleColor, type Surface} from '@veduta/painter/models/kit';
import {createFoliage} from '@veduta/painter/models/nature/foliage';

const HEDGE_GREEN: Color = 0x4f8f46;
const FLOWER_COLORS = [0xe8485a, 0xf7a0ba, 0xfff4e0, 0xf6c23e, 0xa880d8];
const SOIL: Surface = {color: 0x8c6844, material: 'soil'};

/** A clipped hedge, centred along x. */
export function addHedge(builder: Builder, options: Pose & {length: number}): void {
  const {random} = builder;
  const {length} = options;
  builder.addAtPose(options, () => {
    builder.addLoft(createFoliage(HEDGE_GREEN), {plan: createRectangle(length, 1, 0.2), rings: listPoints([0, 0.05], [0.8, 0], [1.05, 0.2])});
    builder.addTrim(() =>
      builder.repeatAlong({length: length - 0.3, spacing: 0.42}, ({index}) => {
        const leaves = createFoliage(scaleColor(HEDGE_GREEN, random.nextBetween(0.95, 1.2)));
        builder.addSphere(leaves, {radius: 0.35, subdivision: 0, normalBias: [0, 0.8, 0], y: random.nextBetween(0.7, 0.88), z: index % 2 === 0 ? 0.22 : -0.22});
      }),
    );
  });
}

/** A border of flowering shrubs, centred along x. */
export function addFlowerBed(builder: Builder, options: Pose & {length: number}): void {
  const {random} = builder;
  const color = random.pickItem(FLOWER_COLORS);
  const addFlower = (radius: number, y: number): void => builder.addSphere(createFoliage(mixColors(color, 0xffffff, random.nextBetween(0, 0.3))), {radius, subdivision: 0, y});
  builder.repeatAlong({...options, count: Math.ceil(options.length * 1.2)}, ({index}) => {
    builder.addSphere(createFoliage(scaleColor(HEDGE_GREEN, random.nextBetween(0.88, 1.12))), {radius: 0.66, subdivision: 0, y: 0.15, yaw: index * 50});
    builder.addFeature(() => addFlower(0.24, 0.74));
    builder.addTrim(() => builder.repeatAround({count: 4, radius: 0.42, yaw: index * 50}, () => addFlower(0.17, random.nextBetween(0.5, 0.66))));
  });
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
