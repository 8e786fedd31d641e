import {useMutation, useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';

import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {useToast} from '@veduta/app/hooks/useToast';
import type {LocationPermission} from '@veduta/app/services/location';

interface LocationPermissionState {
  /** Undefined until it has been read. */
  permission: LocationPermission | undefined;
  reloadPermission: () => void;
  /** Prompts, and adds the current city if the user allows it. */
  requestPermission: () => void;
}

/** It is read again when the user returns to the app, who may have changed it in the system settings. */
export function useLocationPermission(): LocationPermissionState {
  const {currentLocation, services} = useRuntime();
  const {showError} = useToast();
  const {data: permission, refetch} = useQuery({queryKey: ['locationPermission'], queryFn: () => services.location.getPermission(), networkMode: 'always'});
  const reloadPermission = useCallback(() => void refetch(), [refetch]);
  const {mutate} = useMutation({mutationFn: currentLocation.requestCurrentCity, onError: showError, onSettled: reloadPermission});
  return {permission, reloadPermission, requestPermission: useCallback(() => mutate(), [mutate])};
}
