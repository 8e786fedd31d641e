import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useBilling} from '@veduta/app/hooks/useBilling';
import type {Product} from '@veduta/app/services/billing';

/** The store's products and prices. The query never runs without a `Billing`. */
export function useProducts(): UseQueryResult<Product[]> {
  const billing = useBilling();
  return useQuery({queryKey: ['products'], queryFn: billing ? () => billing.getProducts() : skipToken});
}
