import {useMemo} from 'react';
import {useStore} from 'zustand';

import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {formatError} from '@veduta/app/lang/errorMessages';
import type {Toast} from '@veduta/app/runtime/toasts';

interface ToastActions {
  showToast: (toast: Toast) => void;
  /** Logs `error` and shows it in the user's words. */
  showError: (error: unknown) => void;
}

export function useToast(): ToastActions {
  const {locale, services, toasts} = useRuntime();
  return useMemo(
    () => ({
      showToast: toasts.showToast,
      showError(error) {
        services.logger.warn('A user action failed', error);
        toasts.showToast({tone: 'error', message: formatError(locale.getIntl(), error)});
      },
    }),
    [locale, services, toasts],
  );
}

export function useVisibleToast(): {toast: Toast | null; hideToast: () => void} {
  const {toasts} = useRuntime();
  return {toast: useStore(toasts, state => state.toast), hideToast: toasts.hideToast};
}
