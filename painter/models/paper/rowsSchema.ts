import {z} from 'zod';

/** Water and wet streets in front of `depth` mirror what stands between the previous mirror and `depth`, about the view y `level`. */
const mirrorSchema = z.object({level: z.number(), depth: z.number()});
export type Mirror = z.infer<typeof mirrorSchema>;

/** What a style needs to know about a picture in rows. Depths are z coordinates. */
export const rowsSchema = z.object({
  /** Houses behind it take on the colour of the sky, the more the further they are. */
  promenadeDepth: z.number(),
  frontDepth: z.number(),
  /** Where the distance ends. The default is `ROW_DEPTHS.town`. */
  distanceDepth: z.number().optional(),
  /** What stands in front of it frames the picture, and is cut from the darkest papers. */
  frameDepth: z.number().optional(),
  /** The leading landmark's middle, size and mean luminance. The sky's motif centers on it, and is deeper behind a pale one. */
  focus: z.object({x: z.number(), y: z.number(), width: z.number(), height: z.number(), lightness: z.number()}).optional(),
  /** From the back. */
  mirrors: z.array(mirrorSchema),
  /** Nothing in front of it shows a reflection. */
  maxMirrorDepth: z.number(),
  /** Where fog and haze lie: each group of ribbons lies at the view y `level` and at `depth`. */
  veils: z.array(z.object({level: z.number(), depth: z.number()})).optional(),
  /** The view y of the distance's outline, at its lowest. */
  horizonLevel: z.number(),
  /** How far the sky's motif stands above that of the `town` view, in view units. */
  skyRise: z.number(),
});
export type Rows = z.infer<typeof rowsSchema>;
