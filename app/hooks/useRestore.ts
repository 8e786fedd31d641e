import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {defineMessages, useIntl} from 'react-intl';

import {type RestoreOutcome, type RestoreSource, restoreWallet} from '@veduta/app/credits/restore';
import {useRuntime} from '@veduta/app/hooks/useRuntime';

const OUTCOME_MESSAGES = defineMessages({
  restored: {defaultMessage: 'Your credits and scenes are back', description: 'Toast after a restore'},
  scenes_pending: {defaultMessage: 'Your credits are here, but your scenes couldn’t be loaded yet', description: 'Toast after a restore'},
  unchanged: {defaultMessage: 'Everything is already on this phone', description: 'Toast after a restore that changed nothing'},
  unknown: {defaultMessage: 'Your credits and scenes are up to date', description: 'Toast after a restore whose outcome this version of the app does not know'},
});

/** Reports success in a toast. The caller reports `nothing_found` and errors. */
export function useRestore(): UseMutationResult<RestoreOutcome, Error, RestoreSource> {
  const intl = useIntl();
  const {api, credits, scenes, services, toasts} = useRuntime();
  return useMutation({
    mutationFn: source => restoreWallet({api, credits, logger: services.logger, scenes}, source),
    onSuccess(outcome) {
      if (outcome !== 'nothing_found') {
        toasts.showToast({tone: outcome === 'scenes_pending' ? 'info' : 'success', message: intl.formatMessage(OUTCOME_MESSAGES[outcome])});
      }
    },
  });
}
