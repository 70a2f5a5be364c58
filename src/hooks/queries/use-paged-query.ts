import { useState } from 'react';

import type { ApiClient } from '@/src/api/client';
import type { Observer } from '@/src/api/listeners';

import { useLiveQuery, type LiveQueryOptions } from './use-live-query';

const PAGE_SIZE = 20;

export interface PagedList<TRecord> {
  records: TRecord[] | undefined;
  /** This is undefined while a page is loading and after the last page. */
  loadNextPage: (() => void) | undefined;
}

interface PagedQueryOptions<TRecord> extends Omit<LiveQueryOptions<TRecord[]>, 'subscribe'> {
  subscribe(client: ApiClient, maxCount: number, observer: Observer<TRecord[]>): () => void;
}

/** Subscribes to the first pages of a list that grows with the restaurant's history. */
export function usePagedQuery<TRecord>(options: PagedQueryOptions<TRecord>): PagedList<TRecord> {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const records = useLiveQuery({
    ...options,
    name: `${options.name}/${visibleCount}`,
    // One record beyond `visibleCount` shows whether there is another page.
    subscribe: (client, observer) => options.subscribe(client, visibleCount + 1, observer),
    keepsPreviousData: true,
  });

  const hasNextPage = records !== undefined && records.length > visibleCount;
  return {
    records: records?.slice(0, visibleCount),
    loadNextPage: hasNextPage ? () => setVisibleCount(visibleCount + PAGE_SIZE) : undefined,
  };
}
