import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useWorkspace } from '../../context/WorkspaceContext';
import { fetchPastImports, undoImport } from '../../services/spreadsheets';
import { useUnloadWarning } from '../useUnloadWarning';

const PAST_IMPORTS = { queryKey: ['pastImports'] };

export function usePastImports() {
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    ...PAST_IMPORTS,
    queryFn: ({ pageParam }) => fetchPastImports(pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page.before,
  });
  return {
    /** Undefined until the first page has come. */
    imports: data?.pages.flatMap((page) => page.imports),
    problem: isFetching ? undefined : error?.message,
    loadMore: hasNextPage ? () => fetchNextPage() : undefined,
    reload: () => refetch(),
  };
}

/** A preview of undoing an import, and then what came of it. */
export function useUndoImport(number: number) {
  const workspace = useWorkspace();
  const queries = useQueryClient();
  async function ask(commit: boolean) {
    // Changes that wait on this device are later work too.
    await workspace.syncNow();
    return undoImport(number, commit);
  }
  const preview = useQuery({
    queryKey: ['undoImport', number],
    queryFn: () => ask(false),
    refetchOnWindowFocus: false,
  });
  const undoing = useMutation({
    mutationFn: () => ask(true),
    onSettled() {
      void workspace.syncNow();
      void queries.invalidateQueries(PAST_IMPORTS);
    },
  });
  useUnloadWarning(undoing.isPending);
  return {
    report: undoing.data ?? preview.data,
    problem: (undoing.error ?? preview.error)?.message,
    undoing: undoing.isPending,
    undo: () => undoing.mutate(),
    reload: () => preview.refetch(),
  };
}
