import {QueryCache, QueryClient} from '@tanstack/react-query';

import {isTransientError} from '@veduta/app/network/requestError';
import type {Logger} from '@veduta/app/services/logger';

const MAX_RETRY_COUNT = 2;

export function createQueryClient(logger: Logger): QueryClient {
  return new QueryClient({
    // Only the key's first segment is logged, because the others may hold coordinates.
    queryCache: new QueryCache({onError: (error, query) => logger.warn(`Query ${String(query.queryKey[0])} failed`, error)}),
    defaultOptions: {
      queries: {retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error)},
      // A mutation made offline fails at once instead of running unannounced on reconnection.
      mutations: {networkMode: 'always'},
    },
  });
}
