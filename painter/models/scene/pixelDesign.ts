import {z} from 'zod';

/** Each names the colors of one hour and weather, which the page holds. */
export const pixelColorwayIdSchema = z.enum([
  'azure',
  'cobalt',
  'lagoon',
  'frost',
  'ember',
  'amber',
  'rose',
  'peach',
  'indigo',
  'petrol',
  'blueHour',
  'pearl',
  'lilac',
  'teal',
  'periwinkle',
  'thunder',
  'snow',
  'copper',
  'mauve',
  'plum',
  'navy',
  'mist',
  'roseMist',
  'nightMist',
  'dust',
]);
export type PixelColorwayId = z.infer<typeof pixelColorwayIdSchema>;

export const pixelCloudFormSchema = z.enum(['wisps', 'distantCumulus', 'towers', 'flotilla', 'gateway', 'bands', 'deck', 'billows', 'fogBanks', 'veil']);
export type PixelCloudForm = z.infer<typeof pixelCloudFormSchema>;
