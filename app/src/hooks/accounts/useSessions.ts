import { t, type MemberAccess, type SessionSummary } from '@fmm/core';
import { useQuery } from '@tanstack/react-query';
import { useFeedback } from '../../context/FeedbackContext';
import { endSessions, fetchAccess, fetchOwnSessions } from '../../services/people';

const CHECK_MS = 15_000;

export interface Sessions extends Partial<MemberAccess> {
  problem: string | undefined;
  end(sessions: SessionSummary[]): Promise<void>;
}

/** Where a member is signed in or, without an id, where the caller is. */
export function useSessions(userId?: string): Sessions {
  const { confirm, toast } = useFeedback();
  const { data, error, refetch } = useQuery({
    queryKey: ['sessions', userId],
    queryFn: () => (userId ? fetchAccess(userId) : fetchOwnSessions()),
    refetchInterval: CHECK_MS,
  });
  return {
    ...data,
    problem: error?.message,
    async end(sessions) {
      const question = {
        title: t('{count, plural, one {End this session?} other {End # sessions?}}', { count: sessions.length }),
        message: t('A device is signed out, and its records are cleared, as soon as it is online.'),
        confirm: t('Yes, end'),
        danger: true,
      };
      if (!(await confirm(question))) return;
      await endSessions(
        sessions.map(({ id }) => id),
        userId,
      );
      await refetch();
      toast(t('{count, plural, one {Session ended} other {Sessions ended}}', { count: sessions.length }));
    },
  };
}
