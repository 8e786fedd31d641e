import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {LegalDocument} from '@veduta/app/components/legal/LegalDocument';
import {TERMS_SECTIONS} from '@veduta/app/components/legal/termsSections';
import {SETTINGS_TITLES} from '@veduta/app/components/settings/messages';
import {MONTHLY_CREDITS, SUBSCRIPTION_CAP} from '@veduta/domain/credits';

/** The WeatherKit licence prescribes this wording, so it is not translated. */
const WEATHERKIT_NOTICE = 'YOUR USE OF THIS REAL TIME WEATHER GUIDANCE APPLICATION OR WEBSITE IS AT YOUR SOLE RISK. WEATHER DATA MAY NOT BE ACCURATE.';

const VALUES = {notice: WEATHERKIT_NOTICE, monthlyCredits: MONTHLY_CREDITS, cap: SUBSCRIPTION_CAP};

export function TermsScreen(): ReactElement {
  const intl = useIntl();
  return <LegalDocument title={intl.formatMessage(SETTINGS_TITLES.Terms)} sections={TERMS_SECTIONS} values={VALUES} />;
}
