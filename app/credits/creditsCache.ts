import type {InfiniteData, QueryClient, UseInfiniteQueryOptions, UseQueryOptions} from '@tanstack/react-query';
import {z} from 'zod';

import type {ApiClient} from '@veduta/app/network/apiClient';
import type {Logger} from '@veduta/app/services/logger';
import type {Storage} from '@veduta/app/storage/storage';
import {type Credits, creditsSchema} from '@veduta/domain/credits';
import {type LedgerPage, ledgerPageSchema} from '@veduta/domain/ledger';

const CREDITS_KEY = ['credits'];
const LEDGER_KEY = ['ledger'];
const CREDITS_STALE_MS = 30_000;
const LEDGER_PAGE_SIZE = 100;

const storedResponsesSchema = z.object({credits: creditsSchema.nullable(), latestLedgerPage: ledgerPageSchema.nullable()});

/** Cached responses about the wallet, readable offline. Nothing is ever spent from them. */
export interface CreditsCache {
  creditsQuery: UseQueryOptions<Credits>;
  ledgerQuery: UseInfiniteQueryOptions<LedgerPage, Error, InfiniteData<LedgerPage>, string[], string | undefined>;
  /** Call it after anything that may have moved credits on the server. */
  refreshCredits: () => Promise<void>;
  /** Shows the `credits` of a purchase or restore response. A request that started earlier cannot overwrite them. */
  setCredits: (credits: Credits) => Promise<void>;
}

interface CreditsCacheDependencies {
  api: ApiClient;
  logger: Logger;
  queryClient: QueryClient;
  storage: Storage;
}

export async function openCreditsCache({api, logger, queryClient, storage}: CreditsCacheDependencies): Promise<CreditsCache> {
  const store = await storage.openStore({key: 'credits', version: 1, schema: storedResponsesSchema, initialState: {credits: null, latestLedgerPage: null}});

  function storeResponse(changes: {credits: Credits} | {latestLedgerPage: LedgerPage}): Promise<void> {
    return store.updateState(changes).catch((error: unknown) => logger.warn('Storing credits failed', error));
  }

  const creditsQuery: CreditsCache['creditsQuery'] = {
    queryKey: CREDITS_KEY,
    async queryFn({signal}) {
      const credits = await api.sendRequest({path: '/credits', schema: creditsSchema, signal});
      await storeResponse({credits});
      return credits;
    },
    initialData: () => store.getState().credits ?? undefined,
    initialDataUpdatedAt: 0,
    staleTime: CREDITS_STALE_MS,
  };

  const ledgerQuery: CreditsCache['ledgerQuery'] = {
    queryKey: LEDGER_KEY,
    async queryFn({pageParam: cursor, signal}) {
      const page = await api.sendRequest({path: '/credits/ledger', query: {cursor, limit: LEDGER_PAGE_SIZE}, schema: ledgerPageSchema, signal});
      if (cursor === undefined) {
        await storeResponse({latestLedgerPage: page});
      }
      return page;
    },
    initialPageParam: undefined,
    getNextPageParam: page => page.nextCursor,
    initialData() {
      const {latestLedgerPage} = store.getState();
      return latestLedgerPage ? {pages: [latestLedgerPage], pageParams: [undefined]} : undefined;
    },
    initialDataUpdatedAt: 0,
    // Older pages are dropped with the screen, so that opening it always costs one request.
    gcTime: 0,
  };

  /** Updates the stored ledger even while no screen shows it. It does not wait for the request, which pauses offline. */
  async function refreshLedger(): Promise<void> {
    await queryClient.cancelQueries({queryKey: LEDGER_KEY});
    void queryClient.prefetchInfiniteQuery(ledgerQuery);
  }

  return {
    creditsQuery,
    ledgerQuery,
    async refreshCredits() {
      await Promise.all([queryClient.invalidateQueries({queryKey: CREDITS_KEY, refetchType: 'all'}), refreshLedger()]);
    },
    async setCredits(credits) {
      await queryClient.cancelQueries({queryKey: CREDITS_KEY});
      queryClient.setQueryData(CREDITS_KEY, credits);
      await Promise.all([storeResponse({credits}), refreshLedger()]);
    },
  };
}
