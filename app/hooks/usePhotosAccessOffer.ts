import {defineMessages, useIntl} from 'react-intl';

import {useConfirm} from '@veduta/app/hooks/useConfirm';
import {useOpenSettings} from '@veduta/app/hooks/useOpenSettings';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';

const DENIAL_MESSAGES = defineMessages({
  title: {defaultMessage: 'Allow adding to Photos', description: 'Title of the dialog shown when access to Photos is denied'},
  message: {
    defaultMessage: 'In Settings, let Veduta add to Photos, then save again. Veduta never reads your photos.',
    description: 'Message of the dialog shown when access to Photos is denied',
  },
});

/** Returns a function that explains a denied access to Photos, and offers to open Settings. */
export function usePhotosAccessOffer(): () => Promise<void> {
  const intl = useIntl();
  const confirm = useConfirm();
  const openSettings = useOpenSettings();

  return async function offerSettings(): Promise<void> {
    const isAccepted = await confirm({
      title: intl.formatMessage(DENIAL_MESSAGES.title),
      message: intl.formatMessage(DENIAL_MESSAGES.message),
      confirmLabel: intl.formatMessage(COMMON_MESSAGES.openSettings),
      cancelLabel: intl.formatMessage(COMMON_MESSAGES.notNow),
    });
    if (isAccepted) {
      openSettings();
    }
  };
}
