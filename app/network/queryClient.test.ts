import {QueryObserver} from '@tanstack/react-query';

import {createQueryClient} from '@veduta/app/network/queryClient';
import {RequestError} from '@veduta/app/network/requestError';

test.each([
  ['unreachable', 3],
  ['internal_error', 3],
  ['not_found', 1],
  ['invalid_response', 1],
])('a query that fails with %s is attempted %d times', async (code, expectedAttemptCount) => {
  const queryFn = jest.fn().mockRejectedValue(new RequestError(code, 'The request failed'));
  const queryClient = createQueryClient({warn: jest.fn(), error: jest.fn()});
  await new QueryObserver(queryClient, {queryKey: ['test'], queryFn, retryDelay: 0, gcTime: Infinity}).refetch();
  expect(queryFn).toHaveBeenCalledTimes(expectedAttemptCount);
});
