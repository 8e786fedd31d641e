import {z} from 'zod';

import {NEIGHBORHOOD_CHARACTERS} from '@veduta/domain/brief';

export const FOLIAGE_STATES = ['spring', 'summer', 'autumn', 'bare'] as const;
export type FoliageState = (typeof FOLIAGE_STATES)[number];

export const OUTFITS = ['summer', 'mild', 'rain', 'winter'] as const;
export type Outfit = (typeof OUTFITS)[number];

/** What all models of one scene adapt to. Compose chooses it, and the layout stores it. */
export const environmentSchema = z.object({
  /** Of the trees, lawns and hills that belong to landmarks and houses. */
  foliage: z.enum(FOLIAGE_STATES),
  /** Turns their lawns into sand. */
  isArid: z.boolean(),
  /** The thickness of the snow on a level surface, in scene units. */
  snowDepth: z.number().nonnegative(),
  outfit: z.enum(OUTFITS),
  /** Selects the shop fronts and street lamps near the camera. */
  character: z.enum(NEIGHBORHOOD_CHARACTERS).nullable(),
});
export type Environment = z.infer<typeof environmentSchema>;

export const DEFAULT_ENVIRONMENT: Environment = {foliage: 'summer', isArid: false, snowDepth: 0, outfit: 'mild', character: null};
