import type {InfiniteData, UseInfiniteQueryOptions, UseQueryOptions} from '@tanstack/react-query';
import {z} from 'zod';

import {type HistoryPage, historyPageSchema, tolerantCreditsSchema} from '@veduta/app/credits/schemas';
import type {ApiClient} from '@veduta/app/network/apiClient';
import {type PersistenceDependencies, persistQueries} from '@veduta/app/network/queryPersistence';
import type {Credits} from '@veduta/domain/credits';

const CREDITS_KEY = ['credits'];
const LEDGER_KEY = ['ledger'];
const CREDITS_STALE_MS = 30_000;
const LEDGER_PAGE_SIZE = 100;

const RELEASE_1_STORAGE_KEY = 'credits';
const RELEASE_1_FORMAT = {version: 1, schema: z.object({credits: tolerantCreditsSchema.nullable(), latestLedgerPage: historyPageSchema.nullable()})};

/** The page parameter is the cursor, which is null for the newest page. */
type Ledger = InfiniteData<HistoryPage, string | null>;
const ledgerSchema = z.object({pages: z.array(historyPageSchema), pageParams: z.array(z.string().nullable())});

/** Cached responses about the wallet, readable offline. Nothing is ever spent from them. */
export interface CreditsCache {
  creditsQuery: UseQueryOptions<Credits>;
  ledgerQuery: UseInfiniteQueryOptions<HistoryPage, Error, Ledger, string[], string | null>;
  findCachedCredits: () => Credits | undefined;
  /** Reads and caches the wallet. Unlike a query, it rejects offline instead of pausing. */
  fetchCredits: () => Promise<Credits>;
  /** Call it after anything that may have moved credits on the server. */
  refreshCredits: () => Promise<void>;
  /** Shows the `credits` of a purchase or restore response. A request that started earlier cannot overwrite them. */
  setCredits: (credits: Credits) => Promise<void>;
  /** Makes the ledger's next refresh cost one request. */
  dropOlderLedgerPages: () => void;
}

function selectNewestPage({pages, pageParams}: Ledger): Ledger {
  return {pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1)};
}

/** Release 1.0 stored both responses under one key of its own. */
async function migrateRelease1Responses({queryClient, storage}: PersistenceDependencies): Promise<void> {
  const responses = await storage.readCachedValue(RELEASE_1_STORAGE_KEY, RELEASE_1_FORMAT);
  if (!responses) return;
  const {credits, latestLedgerPage} = responses;
  if (credits) queryClient.setQueryData(CREDITS_KEY, credits);
  if (latestLedgerPage) queryClient.setQueryData<Ledger>(LEDGER_KEY, {pages: [latestLedgerPage], pageParams: [null]});
  await queryClient.invalidateQueries({queryKey: CREDITS_KEY, refetchType: 'none'});
  await storage.removeValues([RELEASE_1_STORAGE_KEY]);
}

export async function openCreditsCache(dependencies: PersistenceDependencies & {api: ApiClient}): Promise<CreditsCache> {
  const {api, queryClient} = dependencies;
  await persistQueries(dependencies, {name: CREDITS_KEY[0], schema: tolerantCreditsSchema});
  await persistQueries(dependencies, {name: LEDGER_KEY[0], schema: ledgerSchema, selectStoredData: selectNewestPage});
  await migrateRelease1Responses(dependencies);

  const requestCredits = (signal?: AbortSignal) => api.sendRequest({path: '/credits', schema: tolerantCreditsSchema, signal});

  const ledgerQuery: CreditsCache['ledgerQuery'] = {
    queryKey: LEDGER_KEY,
    queryFn: ({pageParam, signal}) =>
      api.sendRequest({path: '/credits/ledger', query: {cursor: pageParam ?? undefined, limit: LEDGER_PAGE_SIZE}, schema: historyPageSchema, signal}),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
  };

  /** Updates the stored ledger even while no screen shows it. It does not wait for the request, which pauses offline. */
  async function refreshLedger(): Promise<void> {
    await queryClient.cancelQueries({queryKey: LEDGER_KEY});
    void queryClient.prefetchInfiniteQuery(ledgerQuery);
  }

  return {
    creditsQuery: {queryKey: CREDITS_KEY, queryFn: ({signal}) => requestCredits(signal), staleTime: CREDITS_STALE_MS},
    ledgerQuery,
    findCachedCredits: () => queryClient.getQueryData<Credits>(CREDITS_KEY),
    async fetchCredits() {
      const credits = await requestCredits();
      queryClient.setQueryData(CREDITS_KEY, credits);
      return credits;
    },
    async refreshCredits() {
      await Promise.all([queryClient.invalidateQueries({queryKey: CREDITS_KEY}), refreshLedger()]);
    },
    async setCredits(credits) {
      await queryClient.cancelQueries({queryKey: CREDITS_KEY});
      queryClient.setQueryData(CREDITS_KEY, credits);
      await refreshLedger();
    },
    dropOlderLedgerPages: () => void queryClient.setQueryData<Ledger>(LEDGER_KEY, ledger => ledger && selectNewestPage(ledger)),
  };
}
