import {createStore} from 'zustand/vanilla';

import type {ReadonlyStore} from '@veduta/app/storage/storage';

export interface Toast {
  tone: 'success' | 'info' | 'error';
  message: string;
}

/** Holds the one visible toast. A new toast replaces it. */
export interface Toasts extends ReadonlyStore<{toast: Toast | null}> {
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

export function createToasts(): Toasts {
  const {setState, ...store} = createStore<{toast: Toast | null}>(() => ({toast: null}));
  return {...store, showToast: toast => setState({toast}), hideToast: () => setState({toast: null})};
}
