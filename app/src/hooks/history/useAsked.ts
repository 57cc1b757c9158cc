import { isUnsent, spokenLanguage } from '@fmm/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import type { Fetching } from '../../context/PastContext';
import { ApiError } from '../../services/api';
import { useDeviceState } from '../sync/useDeviceState';

interface Asking<Answer> {
  /** Tells one question from another. */
  key: readonly unknown[];
  ask: () => Promise<Answer>;
  /** False where the device has it all. */
  needed: boolean;
  /** The last answer stays in view until the next has come. */
  keepsLast?: boolean;
}

/** Asks the server about the past, and again when the connection is back or this person's changes have reached it. */
export function useAsked<Answer>({ key, ask, needed, keepsLast }: Asking<Answer>): Fetching & { answer?: Answer } {
  const lastSyncedAt = useDeviceState((state) => state.lastSyncedAt);
  const asker = useDeviceState(({ view: { actor, horizon } }) =>
    [actor.id, actor.role, actor.unitIds, horizon.details].join(),
  );
  const unsent = useDeviceState(({ queue }) => queue.filter(isUnsent).length);
  const { data, error, isFetching, isPlaceholderData, refetch } = useQuery({
    queryKey: ['history', asker, spokenLanguage().locale, ...key],
    queryFn: ask,
    enabled: needed,
    placeholderData: keepsLast ? keepPreviousData : undefined,
    retry: false,
    refetchOnWindowFocus: false,
    structuralSharing: false,
  });

  const unanswered = error instanceof ApiError && error.status === undefined;
  const before = useRef({ lastSyncedAt, unsent });
  useEffect(() => {
    const isBack = unanswered && !isFetching && lastSyncedAt !== before.current.lastSyncedAt;
    const isNews = isBack || unsent < before.current.unsent;
    before.current = { lastSyncedAt, unsent };
    if (needed && isNews) void refetch();
  }, [needed, unanswered, isFetching, lastSyncedAt, unsent, refetch]);

  const isWhole = !needed || (data !== undefined && !isPlaceholderData);
  const state = isWhole ? 'whole' : error && !isFetching ? 'failed' : 'fetching';
  const problem = unanswered ? undefined : error?.message;
  const answer = needed ? data : undefined;
  return useMemo(() => ({ state, problem, retry: () => void refetch(), answer }), [state, problem, refetch, answer]);
}
