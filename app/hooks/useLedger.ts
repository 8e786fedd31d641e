import {type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';

import type {HistoryEvent, HistoryPage} from '@veduta/app/credits/schemas';
import {useRuntime} from '@veduta/app/hooks/useRuntime';

function selectEvents({pages}: InfiniteData<HistoryPage>): HistoryEvent[] {
  return pages.flatMap(page => page.events);
}

/** The events loaded so far, newest first. */
export function useLedger(): UseInfiniteQueryResult<HistoryEvent[]> {
  const {credits} = useRuntime();
  useEffect(() => () => credits.dropOlderLedgerPages(), [credits]);
  return useInfiniteQuery({...credits.ledgerQuery, select: selectEvents});
}
