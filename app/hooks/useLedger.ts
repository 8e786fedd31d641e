import {type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult} from '@tanstack/react-query';

import {useRuntime} from '@veduta/app/hooks/useRuntime';
import type {LedgerEvent, LedgerPage} from '@veduta/domain/ledger';

function selectEvents({pages}: InfiniteData<LedgerPage>): LedgerEvent[] {
  return pages.flatMap(page => page.events);
}

/** The events loaded so far, newest first. */
export function useLedger(): UseInfiniteQueryResult<LedgerEvent[]> {
  return useInfiniteQuery({...useRuntime().credits.ledgerQuery, select: selectEvents});
}
