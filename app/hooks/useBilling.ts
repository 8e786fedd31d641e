import {skipToken, useQuery} from '@tanstack/react-query';

import {fetchIsStoreSupported} from '@veduta/app/credits/purchases';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import type {Billing} from '@veduta/app/services/billing';

/** The store adapter, unless the entry point has supplied none or the server has no verifier for its store. */
export function useBilling(): Billing | undefined {
  const {api, services} = useRuntime();
  const {billing} = services;
  const {data: isSupported} = useQuery({queryKey: ['isStoreSupported'], queryFn: billing ? () => fetchIsStoreSupported(api, billing) : skipToken});
  return isSupported === false ? undefined : billing;
}
