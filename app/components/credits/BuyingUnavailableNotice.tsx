import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Notice} from '@veduta/app/components/credits/Notice';
import {useServices} from '@veduta/app/hooks/useServices';

/** Renders only when the entry point has supplied no `Billing`. */
export function BuyingUnavailableNotice(): ReactElement | null {
  const intl = useIntl();
  const {billing} = useServices();
  if (billing) {
    return null;
  }
  return <Notice message={intl.formatMessage({defaultMessage: 'Buying credits is unavailable in this version', description: 'Notice shown when the app has no store'})} />;
}
