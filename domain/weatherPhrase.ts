import {z} from 'zod';

export const WARMTH_BANDS = ['freezing', 'cold', 'mild', 'warm', 'hot'] as const;
export const SKY_STATES = ['clear', 'partlyCloudy', 'overcast', 'fog', 'haze'] as const;
export const PRECIPITATION_KINDS = ['none', 'drizzle', 'rain', 'downpour', 'thunderstorm', 'sleet', 'snow'] as const;
export const WIND_BANDS = ['calm', 'breezy', 'gale'] as const;
export const TIMES_OF_DAY = ['night', 'dawn', 'day', 'golden'] as const;

/** The weather as a scene shows it. The app words it per language. */
export const weatherPhraseSchema = z.object({
  warmth: z.enum(WARMTH_BANDS),
  sky: z.enum(SKY_STATES),
  precipitation: z.enum(PRECIPITATION_KINDS),
  wind: z.enum(WIND_BANDS),
  time: z.enum(TIMES_OF_DAY),
  /** Snow from the hours before still covers the ground. */
  hasLyingSnow: z.boolean().optional(),
});
export type WeatherPhrase = z.infer<typeof weatherPhraseSchema>;
