import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useRuntime} from '@veduta/app/hooks/useRuntime';
import type {Product} from '@veduta/app/services/billing';

/** The store's products and prices. The query never runs without a `Billing`. */
export function useProducts(): UseQueryResult<Product[]> {
  const {billing} = useRuntime();
  return useQuery({queryKey: ['products'], queryFn: billing ? () => billing.getProducts() : skipToken});
}
