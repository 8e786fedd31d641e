import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {TextButton} from '@veduta/app/components/content';
import {BuyingUnavailableNotice} from '@veduta/app/components/credits/BuyingUnavailableNotice';
import {CREDIT_MESSAGES} from '@veduta/app/components/credits/messages';
import {Notice} from '@veduta/app/components/credits/Notice';
import {useCredits} from '@veduta/app/hooks/useCredits';
import {useIsOnline} from '@veduta/app/hooks/useIsOnline';
import {useProducts} from '@veduta/app/hooks/useProducts';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';

interface CreditsNoticesProps {
  /** How many more credits the job that opened the screen requires. */
  shortfall: number;
}

/** Says why Credits opened, why buying is not possible and that the balance may be outdated, when each applies. */
export function CreditsNotices({shortfall}: CreditsNoticesProps): ReactElement {
  const intl = useIntl();
  const isOnline = useIsOnline();
  const {isLoadingError, refetch} = useProducts();
  const reloadProducts = useCallback(() => void refetch(), [refetch]);
  const {isError: isBalanceStale, refetch: refetchCredits} = useCredits();
  const reloadCredits = useCallback(() => void refetchCredits(), [refetchCredits]);

  return (
    <>
      {shortfall > 0 && (
        <Notice
          message={intl.formatMessage(
            {defaultMessage: 'You need {count, plural, one {# more credit} other {# more credits}} for this scene', description: 'Notice when the balance is below the cost'},
            {count: shortfall},
          )}
        />
      )}
      <BuyingUnavailableNotice />
      {!isOnline && (
        <Notice icon="cloud-offline-outline" message={intl.formatMessage({defaultMessage: 'Offline. This is your last known balance.', description: 'Notice on Credits'})} />
      )}
      {isOnline && isBalanceStale && (
        <Notice icon="alert-circle-outline" message={intl.formatMessage(CREDIT_MESSAGES.staleBalance)}>
          <TextButton label={intl.formatMessage(COMMON_MESSAGES.retry)} onPress={reloadCredits} />
        </Notice>
      )}
      {isOnline && isLoadingError && (
        <Notice icon="alert-circle-outline" message={intl.formatMessage({defaultMessage: 'Couldn’t get prices from the store', description: 'Notice on Credits'})}>
          <TextButton label={intl.formatMessage(COMMON_MESSAGES.retry)} onPress={reloadProducts} />
        </Notice>
      )}
    </>
  );
}
