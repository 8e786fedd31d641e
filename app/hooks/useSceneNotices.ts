import {useEffect} from 'react';
import {defineMessages} from 'react-intl';
import {useStore} from 'zustand';

import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';
import {CANCEL_MESSAGES} from '@veduta/app/scenes/messages';

const TOAST_MESSAGES = {
  cancelConfirmed: CANCEL_MESSAGES.notCharged,
  cancelTooLate: CANCEL_MESSAGES.tooLate,
  ...defineMessages({
    purgeConfirmed: {defaultMessage: 'Your data is deleted, here and on our server', description: 'Toast after the server has confirmed deleting all data'},
    removalConfirmed: {defaultMessage: 'This phone no longer has your credits or scenes', description: 'Toast after the server has confirmed removing this phone'},
  }),
};

const ALERT_MESSAGES = {
  signedOut: defineMessages({
    title: {defaultMessage: 'This phone was signed out', description: 'Title of the dialog shown after another phone replaced the recovery code'},
    message: {
      defaultMessage: 'Another phone replaced the recovery code. The pictures saved here stay. To use those credits again, enter the new code in Credits.',
      description: 'Message of the dialog shown after another phone replaced the recovery code',
    },
  }),
  removalRefused: defineMessages({
    title: {defaultMessage: 'Your credits and scenes are still here', description: 'Title of the dialog shown when the last phone could not be removed'},
    message: {
      defaultMessage: 'No other phone uses them, so this one kept them. To delete the scenes, choose “Delete all my data” again.',
      description: 'Message of the dialog shown when the last phone could not be removed',
    },
  }),
};

/** Tells the user each outcome that arrived from the server in the background. */
export function useSceneNotices(): void {
  const {locale, scenes, services, toasts} = useRuntime();
  const notice = useStore(scenes.notices, state => state.notices.at(0));

  useEffect(() => {
    const intl = locale.getIntl();
    if (notice === 'signedOut' || notice === 'removalRefused') {
      const {title, message} = ALERT_MESSAGES[notice];
      const alert = {title: intl.formatMessage(title), message: intl.formatMessage(message), confirmLabel: intl.formatMessage(COMMON_MESSAGES.close), cancelLabel: null};
      void services.system.showDialog(alert).then(() => scenes.dismissNotice(notice));
    } else if (notice) {
      toasts.showToast({tone: 'info', message: intl.formatMessage(TOAST_MESSAGES[notice])});
      scenes.dismissNotice(notice);
    }
  }, [locale, notice, scenes, services, toasts]);
}
