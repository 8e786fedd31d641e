import {useMutation} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useIntl} from 'react-intl';

import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {useToast} from '@veduta/app/hooks/useToast';
import {CANCEL_MESSAGES} from '@veduta/app/scenes/messages';
import type {SceneJob} from '@veduta/app/scenes/schemas';

interface JobCanceller {
  cancelJob: () => void;
  isCancelling: boolean;
}

/** Reports the outcome in a toast, except for a job that had already failed, which has its own screen. */
export function useCancelJob(job: SceneJob): JobCanceller {
  const intl = useIntl();
  const {scenes} = useRuntime();
  const {showToast, showError} = useToast();
  const {mutate, isPending} = useMutation({
    mutationFn: () => scenes.cancelJob(job.id),
    onError: showError,
    onSuccess(outcome) {
      if (outcome !== 'failed') {
        showToast({tone: 'info', message: intl.formatMessage(CANCEL_MESSAGES[outcome], {count: job.costCredits})});
      }
    },
  });
  return {cancelJob: useCallback(() => mutate(), [mutate]), isCancelling: isPending};
}
