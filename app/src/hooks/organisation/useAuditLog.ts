import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchAudit, type AuditFilter } from '../../services/organisation';

export function useAuditLog(filter: AuditFilter) {
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['audit', filter],
    queryFn: ({ pageParam }) => fetchAudit(filter, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.cursor,
  });
  const items = useMemo(
    () => data?.pages.flatMap((page) => page.entries.map((entry) => ({ id: String(entry.id), entry }))),
    [data],
  );
  return {
    /** Undefined until the first page has come. */
    items,
    problem: isFetching ? undefined : error?.message,
    loadMore: hasNextPage ? () => fetchNextPage({ cancelRefetch: false }) : undefined,
    reload: () => refetch(),
  };
}
