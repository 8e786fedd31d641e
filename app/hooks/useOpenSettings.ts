import {useCallback} from 'react';

import {useServices} from '@veduta/app/hooks/useServices';
import {useToast} from '@veduta/app/hooks/useToast';

/** Returns a function that opens the app's page in the phone's settings. */
export function useOpenSettings(): () => void {
  const {system} = useServices();
  const {showError} = useToast();
  return useCallback(() => void system.openSettings().catch(showError), [showError, system]);
}
