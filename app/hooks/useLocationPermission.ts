import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useRuntime} from '@veduta/app/hooks/useRuntime';
import type {LocationPermission} from '@veduta/app/services/location';

/** It is read again when the user returns to the app, who may have changed it in the system settings. */
export function useLocationPermission(): UseQueryResult<LocationPermission> {
  const {location} = useRuntime();
  return useQuery({queryKey: ['locationPermission'], queryFn: () => location.getPermission(), networkMode: 'always'});
}
