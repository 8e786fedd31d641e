import {z} from 'zod';

import type {Style} from '@veduta/domain/sceneOptions';
import {colorSchema} from '@veduta/painter/models/ground/groundSchema';
import {pixelCloudFormSchema, pixelColorwayIdSchema} from '@veduta/painter/models/scene/pixelDesign';

/** Shifts the backdrop towards `hue`, and scales its luminance by that of `hue` relative to `neutralHue`. */
const tintSchema = z.object({hue: colorSchema, neutralHue: colorSchema, amount: z.number()});
export type Tint = z.infer<typeof tintSchema>;

const posterMotifSchema = z.enum(['rings', 'rays', 'lines', 'arches', 'waves', 'billows', 'heaps', 'scallops', 'strata']);
export type PosterMotif = z.infer<typeof posterMotifSchema>;

/** Turns the sky's hues, in fractions of the color wheel, tints its horizon, and has a matching ink for a dark title band. */
const colorwaySchema = z.object({hueShift: z.number(), horizonTint: colorSchema, bandInk: colorSchema});
export type Colorway = z.infer<typeof colorwaySchema>;

/** `sky` runs from the horizon to the zenith. `light` and `shade` are overprinted on the town's lit and shaded sides. */
const posterPaletteSchema = z.object({sky: z.array(colorSchema).length(8), light: colorSchema, shade: colorSchema});
export type PosterPalette = z.infer<typeof posterPaletteSchema>;

const posterDesignSchema = z.object({
  style: z.literal('illustration'),
  motif: posterMotifSchema,
  colorway: colorwaySchema,
  /** Replaces the colors of the light. */
  palette: posterPaletteSchema.optional(),
  cloudShape: z.enum(['cumulus', 'streamlined']),
  hasHorizonCloudBank: z.boolean(),
  /** Of the sun or moon, in view units. */
  discRadius: z.number().positive(),
  /** The sun stands behind the town, at the center of its motif. */
  isDiscCentered: z.boolean(),
  hasDarkTitleBand: z.boolean(),
});
export type PosterDesign = z.infer<typeof posterDesignSchema>;

/** How a watercolor ends on its sheet. */
const vignetteSchema = z.object({
  /** Of the brush strokes, in radians. */
  strokeSlant: z.number(),
  /** How far strokes overshoot or fall short of the edge, in view units. */
  raggedness: z.number(),
  /** 1 closes the sky into a dome, with blank paper above. */
  isOval: z.literal([0, 1]),
  /** 1 gives the top and sides the clean border that masking tape leaves. */
  isTaped: z.literal([0, 1]),
});
export type Vignette = z.infer<typeof vignetteSchema>;

/** `accent` is dropped into the sky while it is wet. */
const skyMixtureSchema = z.object({hueShift: z.number(), accent: colorSchema, hasWhiteSun: z.boolean()});
export type SkyMixture = z.infer<typeof skyMixtureSchema>;

/** The paints of one hour and weather, as they look on the paper. */
const watercolorPaletteSchema = z.object({
  /** From the horizon upwards. */
  sky: z.array(colorSchema).length(6),
  /** Dropped into the upper sky while it is wet. */
  accent: colorSchema,
  cloudLight: colorSchema,
  cloudShade: colorSchema,
  /** What distance and fog turn things into. */
  air: colorSchema,
  /** The glaze of lit walls. */
  light: colorSchema,
});
export type WatercolorPalette = z.infer<typeof watercolorPaletteSchema>;

/** Without a `palette`, the paints are the light's colors, turned by `skyMixture`. */
const watercolorDesignSchema = z.object({
  style: z.literal('watercolor'),
  vignette: vignetteSchema,
  skyMixture: skyMixtureSchema,
  palette: watercolorPaletteSchema.optional(),
  hasCumulusBank: z.boolean().optional(),
});
export type WatercolorDesign = z.infer<typeof watercolorDesignSchema>;

const paperMotifSchema = z.enum([
  'rings',
  'petals',
  'starburst',
  'iris',
  'arches',
  'waves',
  'cloudBanks',
  'cloudTunnel',
  'contours',
  'swags',
  'halo',
  'cloudArch',
  'cloudDeck',
  'cloudCleft',
]);
export type PaperMotif = z.infer<typeof paperMotifSchema>;

const rayShapeSchema = z.enum(['points', 'petals', 'flames', 'rings']);
export type RayShape = z.infer<typeof rayShapeSchema>;

/** Falling pieces of paper of one shape. */
const showerSchema = z.object({shape: z.enum(['beads', 'drops', 'strips', 'needles', 'flakes', 'dots']), count: z.int().positive(), cyclesPerLoop: z.int().positive()});
export type Shower = z.infer<typeof showerSchema>;

/** The colored papers of one picture. */
const paperSetSchema = z.object({
  /** From the innermost sheet outwards. */
  sky: z.array(colorSchema).length(5),
  /** Of the distance, the back of the town, its front, and the plants that frame it. */
  land: z.array(colorSchema).length(4),
  cloud: colorSchema,
  cloudShade: colorSchema,
  /** Multiplies the models' own colors. */
  light: colorSchema,
});
export type PaperSet = z.infer<typeof paperSetSchema>;

const paperDesignSchema = z.object({
  style: z.literal('papercut'),
  motif: paperMotifSchema,
  /** -1 mirrors the motif. */
  motifSide: z.literal([-1, 1]),
  /** The outermost sheets of the sky stand in front of the town and frame it. */
  hasSurround: z.boolean(),
  /** In fractions of the color wheel. */
  skyHueShift: z.number(),
  /** A version 1 layout has none, and takes its colors from the light. */
  papers: paperSetSchema.optional(),
  /** The light between the sheets after dark. */
  backlight: colorSchema,
  rayCount: z.int().positive(),
  rayShape: rayShapeSchema,
  showers: z.object({rain: z.array(showerSchema), snow: z.array(showerSchema)}),
});
export type PaperDesign = z.infer<typeof paperDesignSchema>;

/** The style, and its graphic choices for one picture. */
export const designSchema = z.discriminatedUnion('style', [
  z.object({style: z.literal('miniature'), tint: tintSchema}),
  posterDesignSchema,
  watercolorDesignSchema,
  // A version 1 layout has no `colorway` or `cloudForm`, and `tint` colors its sky instead.
  z.object({style: z.literal('pixel'), tint: tintSchema, colorway: pixelColorwayIdSchema.optional(), cloudForm: pixelCloudFormSchema.optional()}),
  paperDesignSchema,
]);
export type Design = z.infer<typeof designSchema>;

/** Narrows a layout's design to the style that is drawing it. */
export function getDesign<Id extends Style>({design}: {design: Design}, style: Id): Extract<Design, {style: Id}> {
  if (design.style !== style) throw new Error(`Expected a design of style "${style}", but the layout's is "${design.style}".`);
  return design as Extract<Design, {style: Id}>;
}
