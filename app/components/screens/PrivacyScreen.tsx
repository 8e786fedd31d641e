import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {LegalDocument} from '@veduta/app/components/legal/LegalDocument';
import {PRIVACY_SECTIONS} from '@veduta/app/components/legal/privacySections';
import {SETTINGS_TITLES} from '@veduta/app/components/settings/messages';

export function PrivacyScreen(): ReactElement {
  const intl = useIntl();
  return <LegalDocument title={intl.formatMessage(SETTINGS_TITLES.Privacy)} sections={PRIVACY_SECTIONS} />;
}
