import type {IntlConfig} from 'react-intl';

import de from '@veduta/app/lang/compiled/de.json';
import es from '@veduta/app/lang/compiled/es.json';
import fr from '@veduta/app/lang/compiled/fr.json';
import it from '@veduta/app/lang/compiled/it.json';
import pt from '@veduta/app/lang/compiled/pt.json';
import type {Language} from '@veduta/domain/language';

/** The output of `npm run intl:compile`, by language. English needs no catalog, because Babel compiles it into the code. */
export const CATALOGS: Record<Language, IntlConfig['messages']> = {en: {}, es, fr, de, it, pt};
