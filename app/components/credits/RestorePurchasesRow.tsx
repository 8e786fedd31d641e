import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator} from 'react-native';

import {ListRow} from '@veduta/app/components/content';
import {CREDIT_MESSAGES} from '@veduta/app/components/credits/messages';
import {useConfirm} from '@veduta/app/hooks/useConfirm';
import {useRestore} from '@veduta/app/hooks/useRestore';
import {useToast} from '@veduta/app/hooks/useToast';
import type {Billing} from '@veduta/app/services/billing';

interface RestorePurchasesRowProps {
  billing: Billing;
}

/** Asks for confirmation first, because a restore merges wallets and cannot be undone. */
export function RestorePurchasesRow({billing}: RestorePurchasesRowProps): ReactElement {
  const intl = useIntl();
  const confirm = useConfirm();
  const {showToast, showError} = useToast();
  const {mutate, isPending} = useRestore();

  const restorePurchases = useCallback(() => {
    mutate(
      {billing},
      {
        onSuccess(outcome) {
          if (outcome === 'nothing_found') {
            showToast({tone: 'info', message: intl.formatMessage({defaultMessage: 'No purchases found for this store account', description: 'Toast after a restore'})});
          }
        },
        onError: showError,
      },
    );
  }, [billing, intl, mutate, showError, showToast]);

  const confirmRestore = useCallback(() => {
    void confirm({
      title: intl.formatMessage({defaultMessage: 'Restore purchases?', description: 'Title of the dialog that confirms a restore'}),
      message: intl.formatMessage({
        defaultMessage: 'The credits and scenes that belong to your store account will be combined with the ones on this phone.',
        description: 'Message of the dialog that confirms a restore',
      }),
      confirmLabel: intl.formatMessage(CREDIT_MESSAGES.restore),
    }).then(isConfirmed => isConfirmed && restorePurchases());
  }, [confirm, intl, restorePurchases]);

  return (
    <ListRow
      title={intl.formatMessage({defaultMessage: 'Restore purchases', description: 'Row on Credits'})}
      icon="refresh-outline"
      tone="accent"
      trailing={isPending && <ActivityIndicator />}
      onPress={isPending ? undefined : confirmRestore}
    />
  );
}
