import {useCallback} from 'react';
import {useStore} from 'zustand';

import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {useToast} from '@veduta/app/hooks/useToast';
import type {Preferences} from '@veduta/app/storage/preferences';

/** Like `useState`, for one stored preference. A failed save shows a toast. */
export function usePreference<Key extends keyof Preferences>(key: Key): [Preferences[Key], (value: Preferences[Key]) => void] {
  const {preferences} = useRuntime();
  const {showError} = useToast();
  const value = useStore(preferences, state => state[key]);
  const setValue = useCallback((newValue: Preferences[Key]) => void preferences.updateState({[key]: newValue}).catch(showError), [preferences, key, showError]);
  return [value, setValue];
}
