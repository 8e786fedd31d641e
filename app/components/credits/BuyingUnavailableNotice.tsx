import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Notice} from '@veduta/app/components/credits/Notice';
import {useBilling} from '@veduta/app/hooks/useBilling';

export function BuyingUnavailableNotice(): ReactElement | null {
  const intl = useIntl();
  const billing = useBilling();
  if (billing) {
    return null;
  }
  return <Notice message={intl.formatMessage({defaultMessage: 'Buying credits is unavailable in this version', description: 'Notice shown when the app has no store'})} />;
}
