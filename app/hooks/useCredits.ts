import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {getCreditsQuery} from '@veduta/app/credits/queries';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import type {Credits} from '@veduta/domain/credits';

export function useCredits(): UseQueryResult<Credits> {
  return useQuery(getCreditsQuery(useRuntime()));
}
