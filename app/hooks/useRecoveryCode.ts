import {useMutation, useQuery, type UseMutationResult, type UseQueryResult} from '@tanstack/react-query';
import {useIntl} from 'react-intl';

import {OTHER_DEVICES_KEY} from '@veduta/app/hooks/useOtherDevices';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {useToast} from '@veduta/app/hooks/useToast';
import type {Runtime} from '@veduta/app/runtime/runtime';
import {formatRecoveryCode, recoveryCodeResponseSchema} from '@veduta/domain/recoveryCode';

/** The `spare` code stays valid after this phone leaves the wallet. */
const CODE_PATHS = {device: '/credits/recovery-code', spare: '/credits/recovery-code/spare'};
const QUERY_ROOT = 'recoveryCode';

async function requestCode({api, scenes}: Runtime, path: string): Promise<string> {
  // Until its removal is confirmed, a phone that has been passed on still reaches its previous wallet.
  await scenes.completePendingDeletion();
  const {recoveryCode} = await api.sendRequest({method: 'POST', path, body: {}, schema: recoveryCodeResponseSchema});
  return formatRecoveryCode(recoveryCode);
}

/** The code as it is displayed. It is a credential, so it is neither cached nor stored. */
export function useRecoveryCode(kind: keyof typeof CODE_PATHS): UseQueryResult<string> {
  const runtime = useRuntime();
  return useQuery({queryKey: [QUERY_ROOT, kind], queryFn: () => requestCode(runtime, CODE_PATHS[kind]), gcTime: 0});
}

/** Revokes the wallet's codes and signs out its other phones. */
export function useReplaceRecoveryCode(): UseMutationResult<string, Error, void> {
  const runtime = useRuntime();
  const intl = useIntl();
  const {showToast, showError} = useToast();
  const {queryClient} = runtime;
  return useMutation({
    mutationFn: () => requestCode(runtime, '/credits/recovery-code/replace'),
    onSuccess(code) {
      queryClient.setQueryData([QUERY_ROOT, 'device'], code);
      showToast({tone: 'success', message: intl.formatMessage({defaultMessage: 'Code replaced. Save the new one.', description: 'Toast after replacing the recovery code'})});
    },
    onError(error) {
      showError(error);
      // If only the response was lost, the displayed code is already revoked.
      void queryClient.resetQueries({queryKey: [QUERY_ROOT]});
    },
    onSettled: () => void queryClient.invalidateQueries({queryKey: OTHER_DEVICES_KEY}),
  });
}
