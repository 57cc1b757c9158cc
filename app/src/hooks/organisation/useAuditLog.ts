import { t, type AuditPage } from '@fmm/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchAudit, type AuditFilter } from '../../services/organisation';

const MOST_EXPORTED = 20_000;

const itemsOf = ({ entries }: AuditPage) => entries.map((entry) => ({ id: String(entry.id), entry }));

/** The log of years would not fit in a phone's memory. */
function exportOf(filter: AuditFilter) {
  const lacks = t('Older entries are left out. Choose a shorter period to get them.');
  const fetchAll = async () => {
    const items: ReturnType<typeof itemsOf> = [];
    let cursor: string | undefined;
    do {
      const page = await fetchAudit(filter, cursor);
      items.push(...itemsOf(page));
      cursor = page.cursor ?? undefined;
    } while (cursor && items.length < MOST_EXPORTED);
    return { items, lacks: !!cursor && lacks };
  };
  return { lacks, fetchAll };
}

export function useAuditLog(filter: AuditFilter) {
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['audit', filter],
    queryFn: ({ pageParam }) => fetchAudit(filter, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.cursor,
  });
  const items = useMemo(() => data?.pages.flatMap(itemsOf), [data]);
  return {
    /** Undefined until the first page has come. */
    items,
    problem: isFetching ? undefined : error?.message,
    loadMore: hasNextPage ? () => fetchNextPage({ cancelRefetch: false }) : undefined,
    exports: hasNextPage ? exportOf(filter) : {},
    reload: () => refetch(),
  };
}
