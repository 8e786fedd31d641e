import type {IntlShape} from 'react-intl';

import {createFormatter, type Formatter} from '@veduta/app/lang/formatter';
import {createAppIntl} from '@veduta/app/lang/intl';
import type {Services} from '@veduta/app/services/services';
import type {PreferenceStore} from '@veduta/app/storage/preferences';
import type {Language} from '@veduta/domain/language';

/** Formats text for the current preferences, outside React. Components call `useIntl` and `useFormatter` instead. */
export interface Locale {
  getIntl: () => IntlShape;
  getFormatter: () => Formatter;
}

export function createLocale(preferences: PreferenceStore, {clock, logger}: Pick<Services, 'clock' | 'logger'>): Locale {
  const intlByLanguage: Partial<Record<Language, IntlShape>> = {};

  function getIntl(): IntlShape {
    const {language} = preferences.getState();
    return (intlByLanguage[language] ??= createAppIntl(language, logger));
  }

  return {getIntl, getFormatter: () => createFormatter(getIntl(), preferences.getState(), clock)};
}
