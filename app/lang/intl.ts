import '@veduta/app/lang/polyfills';

import {getLocales} from 'expo-localization';
import {createIntl, createIntlCache, type IntlShape} from 'react-intl';

import {CATALOGS} from '@veduta/app/lang/catalogs';
import type {Logger} from '@veduta/app/services/logger';
import {DEFAULT_LANGUAGE, type Language} from '@veduta/domain/language';

export function createAppIntl(language: Language, logger: Logger): IntlShape {
  // The phone's region decides between forms such as "14 April" and "April 14".
  const {regionCode} = getLocales()[0];
  const locale = regionCode ? `${language}-${regionCode}` : language;
  return createIntl(
    {
      locale,
      defaultLocale: language === DEFAULT_LANGUAGE ? locale : DEFAULT_LANGUAGE,
      messages: CATALOGS[language],
      onError: error => logger.warn(`Formatting failed for locale ${locale}`, error),
    },
    createIntlCache(),
  );
}
