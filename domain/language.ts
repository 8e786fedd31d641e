import {z} from 'zod';

export const LANGUAGES = ['en', 'es', 'fr', 'de', 'it', 'pt'] as const;

export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const DEFAULT_LANGUAGE: Language = 'en';

/** Parses a language tag from a request, such as `pt-BR` or `en_US`, to its primary language. */
export const languageTagSchema = z
  .string()
  .describe(`A language tag whose primary language is one of: ${LANGUAGES.join(', ')}`)
  .transform(tag => tag.trim().toLowerCase().split(/[-_]/)[0])
  .pipe(languageSchema);
