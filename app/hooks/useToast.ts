import {useMemo} from 'react';

import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {formatError} from '@veduta/app/lang/errorMessages';
import type {Toast} from '@veduta/app/runtime/toasts';

interface ToastActions {
  showToast: (toast: Toast) => void;
  /** Logs `error` and shows it in the user's words. */
  showError: (error: unknown) => void;
}

export function useToast(): ToastActions {
  const runtime = useRuntime();
  return useMemo(
    () => ({
      showToast: runtime.toasts.showToast,
      showError(error) {
        runtime.logger.warn('A user action failed', error);
        runtime.toasts.showToast({tone: 'error', message: formatError(runtime.getIntl(), error)});
      },
    }),
    [runtime],
  );
}
