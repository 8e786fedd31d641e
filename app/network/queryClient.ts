import {notifyManager, QueryCache, QueryClient} from '@tanstack/react-query';

import {isTransientError} from '@veduta/app/network/requestError';
import type {Logger} from '@veduta/app/services/logger';

const MAX_RETRY_COUNT = 2;

/**
 * Delivers all pending query notifications in one task. By default each has its own task and causes its own
 * synchronous render, and a screenful of thumbnails then exceeds React's limit of 50 nested updates.
 */
function createBatchingScheduler(): (notify: () => void) => void {
  const pendingNotifications: (() => void)[] = [];
  return notify => {
    if (pendingNotifications.length === 0) {
      setTimeout(() => pendingNotifications.splice(0).forEach(notifyObservers => notifyObservers()));
    }
    pendingNotifications.push(notify);
  };
}

export function createQueryClient(logger: Logger): QueryClient {
  notifyManager.setScheduler(createBatchingScheduler());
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
