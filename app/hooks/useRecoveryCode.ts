import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {formatRecoveryCode, recoveryCodeResponseSchema} from '@veduta/domain/recoveryCode';

/** The code as it is displayed. It is a credential, so it is neither cached nor stored. */
export function useRecoveryCode(): UseQueryResult<string> {
  const {api} = useRuntime();
  return useQuery({
    queryKey: ['recoveryCode'],
    async queryFn({signal}) {
      const {recoveryCode} = await api.sendRequest({method: 'POST', path: '/credits/recovery-code', body: {}, schema: recoveryCodeResponseSchema, signal});
      return formatRecoveryCode(recoveryCode);
    },
    gcTime: 0,
  });
}
