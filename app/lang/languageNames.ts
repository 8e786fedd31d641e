import type {Language} from '@veduta/domain/language';

/** Each language is named in itself, so that a user can find theirs from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {en: 'English', es: 'Español', fr: 'Français', de: 'Deutsch', it: 'Italiano', pt: 'Português'};
