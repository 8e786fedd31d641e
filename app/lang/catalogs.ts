import type {IntlConfig} from 'react-intl';

import type {Language} from '@veduta/domain/language';

/** The output of `npm run intl:compile`, by language. English needs no catalog, because Babel compiles it into the code. */
export const CATALOGS: Partial<Record<Language, IntlConfig['messages']>> = {};
