import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useRuntime} from '@veduta/app/hooks/useRuntime';
import type {Credits} from '@veduta/domain/credits';

export function useCredits(): UseQueryResult<Credits> {
  return useQuery(useRuntime().credits.creditsQuery);
}
