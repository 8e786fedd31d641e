import type {InfiniteData, UseInfiniteQueryOptions, UseQueryOptions} from '@tanstack/react-query';

import type {CoreRuntime} from '@veduta/app/runtime/coreRuntime';
import {type Credits, creditsSchema} from '@veduta/domain/credits';
import {type LedgerPage, ledgerPageSchema} from '@veduta/domain/ledger';

const CREDITS_KEY = ['credits'];
const LEDGER_KEY = ['ledger'];
const CREDITS_STALE_MS = 30_000;
const LEDGER_PAGE_SIZE = 100;

/** A failed write is only logged, so that a full disk does not hide the server's answer. */
function updateMirror({creditsMirror, logger}: CoreRuntime, changes: {credits: Credits} | {latestLedgerPage: LedgerPage}): Promise<void> {
  return creditsMirror.updateState(changes).catch((error: unknown) => logger.warn('Writing the credits mirror failed', error));
}

export function getCreditsQuery(runtime: CoreRuntime): UseQueryOptions<Credits> {
  return {
    queryKey: CREDITS_KEY,
    async queryFn({signal}) {
      const credits = await runtime.api.sendRequest({path: '/credits', schema: creditsSchema, signal});
      await updateMirror(runtime, {credits});
      return credits;
    },
    initialData: () => runtime.creditsMirror.getState().credits ?? undefined,
    initialDataUpdatedAt: 0,
    staleTime: CREDITS_STALE_MS,
  };
}

export function getLedgerQuery(runtime: CoreRuntime): UseInfiniteQueryOptions<LedgerPage, Error, InfiniteData<LedgerPage>, string[], string | undefined> {
  return {
    queryKey: LEDGER_KEY,
    async queryFn({pageParam: cursor, signal}) {
      const page = await runtime.api.sendRequest({path: '/credits/ledger', query: {cursor, limit: LEDGER_PAGE_SIZE}, schema: ledgerPageSchema, signal});
      if (cursor === undefined) {
        await updateMirror(runtime, {latestLedgerPage: page});
      }
      return page;
    },
    initialPageParam: undefined,
    getNextPageParam: page => page.nextCursor,
    initialData() {
      const {latestLedgerPage} = runtime.creditsMirror.getState();
      return latestLedgerPage ? {pages: [latestLedgerPage], pageParams: [undefined]} : undefined;
    },
    initialDataUpdatedAt: 0,
    // Older pages are dropped with the screen, so that opening it always costs one request.
    gcTime: 0,
  };
}

/** Updates the ledger's mirror even while no screen shows it. It does not wait for the request, which pauses offline. */
async function refreshLedger(runtime: CoreRuntime): Promise<void> {
  await runtime.queryClient.cancelQueries({queryKey: LEDGER_KEY});
  void runtime.queryClient.prefetchInfiniteQuery(getLedgerQuery(runtime));
}

/** Call it after anything that may have moved credits on the server. */
export async function refreshCredits(runtime: CoreRuntime): Promise<void> {
  await Promise.all([runtime.queryClient.invalidateQueries({queryKey: CREDITS_KEY, refetchType: 'all'}), refreshLedger(runtime)]);
}

/** Shows the `credits` of a purchase or restore response. A request that started earlier cannot overwrite them. */
export async function setCredits(runtime: CoreRuntime, credits: Credits): Promise<void> {
  await runtime.queryClient.cancelQueries({queryKey: CREDITS_KEY});
  runtime.queryClient.setQueryData(CREDITS_KEY, credits);
  await Promise.all([updateMirror(runtime, {credits}), refreshLedger(runtime)]);
}
