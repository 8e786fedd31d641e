import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {deviceListSchema, type OtherDevice} from '@veduta/domain/device';

export const OTHER_DEVICES_KEY = ['otherDevices'];

/** The user waits for the answer, and can go on without it. */
const TIMEOUT_MS = 4000;

/** The other phones that use this phone's wallet. Offline, it fails instead of pausing. */
export function useOtherDevices({enabled = true} = {}): UseQueryResult<OtherDevice[]> {
  const {api} = useRuntime();
  return useQuery({
    queryKey: OTHER_DEVICES_KEY,
    queryFn: async ({signal}) => (await api.sendRequest({path: '/devices/others', schema: deviceListSchema, signal, timeoutMs: TIMEOUT_MS})).devices,
    enabled,
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
  });
}
