import {useMutation, useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';

import {usePreference} from '@veduta/app/hooks/usePreference';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {useToast} from '@veduta/app/hooks/useToast';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

interface NotificationSwitch {
  isOn: boolean;
  /** Turning it on asks for the permission, and it stays off after a refusal. */
  setIsOn: (isOn: boolean) => void;
  /** The permission was just refused, or has been withdrawn since the switch was turned on. */
  isBlocked: boolean;
}

export function useNotificationSwitch(key: 'isReminderOn' | 'isRainWarningOn' | 'areAlertsOn'): NotificationSwitch {
  const {notifications, queryClient, services} = useRuntime();
  const {showError} = useToast();
  const [isOn, saveIsOn] = usePreference(key);
  const {data: hasPermission} = useQuery({queryKey: PERMISSION_QUERY_KEY, queryFn: () => services.notificationCenter.hasPermission(), networkMode: 'always'});

  const {
    mutate: requestPermission,
    data: wasGranted,
    isPending,
  } = useMutation({
    mutationFn: notifications.requestPermission,
    onSuccess(isGranted) {
      queryClient.setQueryData(PERMISSION_QUERY_KEY, isGranted);
      saveIsOn(isGranted);
    },
    onError: showError,
  });

  const setIsOn = useCallback((shouldBeOn: boolean) => (shouldBeOn ? requestPermission() : saveIsOn(false)), [requestPermission, saveIsOn]);
  // A native switch has already moved, and would jump back while the permission is being requested.
  return {isOn: isOn || isPending, setIsOn, isBlocked: hasPermission === false && (isOn || wasGranted === false)};
}
