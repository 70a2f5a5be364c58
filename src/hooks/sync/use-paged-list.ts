import { useState } from 'react';

import type { ListDefinition } from '@/src/api/lists';

import { useList, useListSubscription } from './use-list';

const PAGE_SIZE = 20;

export interface PagedList<TRecord> {
  records: TRecord[] | undefined;
  /** Undefined while a page is loading and after the last page. */
  loadNextPage: (() => void) | undefined;
}

/** Subscribes to the first pages of a list that grows with the restaurant's history. */
export function usePagedList<TRecord>(list: ListDefinition<TRecord>): PagedList<TRecord> {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  // One extra record reveals whether there is another page.
  useListSubscription(list, visibleCount + 1);
  const records = useList(list);
  const hasNextPage = records !== undefined && records.length > visibleCount;
  return {
    records: records?.slice(0, visibleCount),
    loadNextPage: hasNextPage ? () => setVisibleCount(visibleCount + PAGE_SIZE) : undefined,
  };
}
