import type {QueryClient} from '@tanstack/react-query';
import type {IntlShape} from 'react-intl';

import {openCreditsMirror, type CreditsMirror} from '@veduta/app/credits/creditsMirror';
import {createFormatter, type Formatter} from '@veduta/app/lang/formatter';
import {createAppIntl} from '@veduta/app/lang/intl';
import {createApiClient, type ApiClient} from '@veduta/app/network/apiClient';
import {createQueryClient} from '@veduta/app/network/queryClient';
import {createToasts, type Toasts} from '@veduta/app/runtime/toasts';
import type {Services} from '@veduta/app/services/services';
import {openPreferences, type Preferences} from '@veduta/app/storage/preferences';
import {createStorage, type PersistedStore, type Storage} from '@veduta/app/storage/storage';
import type {Language} from '@veduta/domain/language';

/** The services, and the parts of the runtime that every feature builds on. */
export interface CoreRuntime extends Services {
  api: ApiClient;
  creditsMirror: CreditsMirror;
  preferences: PersistedStore<Preferences>;
  queryClient: QueryClient;
  storage: Storage;
  toasts: Toasts;
  /** These two follow the current preferences. Components call `useIntl` and `useFormatter` instead. */
  getIntl: () => IntlShape;
  getFormatter: () => Formatter;
}

export async function loadCoreRuntime(services: Services): Promise<CoreRuntime> {
  const storage = createStorage(services.logger);
  const preferences = await openPreferences(storage);
  const intlByLanguage: Partial<Record<Language, IntlShape>> = {};

  function getIntl(): IntlShape {
    const {language} = preferences.getState();
    return (intlByLanguage[language] ??= createAppIntl(language, services.logger));
  }

  return {
    ...services,
    api: createApiClient(services),
    creditsMirror: await openCreditsMirror(storage),
    preferences,
    queryClient: createQueryClient(services.logger),
    storage,
    toasts: createToasts(),
    getIntl,
    getFormatter: () => createFormatter(getIntl(), preferences.getState(), services.clock),
  };
}
