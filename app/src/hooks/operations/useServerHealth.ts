import { isAdmin, t, type ServerHealthReport } from '@fmm/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useFeedback } from '../../context/FeedbackContext';
import { api, ApiError, post } from '../../services/api';
import { present } from '../../utils/lists';
import { useMe } from '../useRecords';

const RECHECK_MS = 10 * 60_000;
const LATE_SECONDS = 60;

export interface ServerConcern {
  title: string;
  advice: string;
  tone: 'red' | 'amber';
}

/** The gravest comes first. */
function concernsIn({ backups, clockIsWrong, keyCopyConfirmedAt, lowOnSpace }: ServerHealthReport): ServerConcern[] {
  if (!backups) return [];
  return present<ServerConcern>([
    (backups.copyProblem !== null || (backups.secondsBehind ?? 0) > LATE_SECONDS) && {
      title: t('The latest changes are not backed up'),
      advice: backups.copyProblem ?? t('The disk for backups may be slow. Tell whoever runs the server if this lasts.'),
      tone: 'red',
    },
    clockIsWrong && {
      title: t("The server's clock is wrong"),
      advice: t('The server keeps its own time meanwhile, so dates stay right. Ask whoever runs it to set its clock.'),
      tone: 'red',
    },
    backups.problem !== null && { title: t('The last backup failed'), advice: backups.problem, tone: 'red' },
    backups.stale && {
      title: t('No backup for over two days'),
      advice: t('Ask whoever runs the server to run its "backup" command and read its log.'),
      tone: 'red',
    },
    lowOnSpace && {
      title: t('The server is running out of space'),
      advice: t('Less than 1 GB is free for records or backups.'),
      tone: 'red',
    },
    !keyCopyConfirmedAt && {
      title: t('Keep a copy of the encryption key'),
      advice: t(
        'No backup can be restored without it. The server names the key file when it starts. Store a copy apart from the server and its backups.',
      ),
      tone: 'amber',
    },
    backups.onSameDisk && {
      title: t('Backups are on the same disk as the records'),
      advice: t('If it fails, both are lost. Ask whoever runs the server to set BACKUP_DIR to another disk.'),
      tone: 'amber',
    },
  ]);
}

/** Null for an organisation that is only a guest on its server. */
const askHealth = (): Promise<ServerHealthReport | null> =>
  api<ServerHealthReport>({ url: '/server/health' }).catch((error: unknown) => {
    if (error instanceof ApiError && error.code === 'forbidden') return null;
    throw error;
  });

/** Asks the server how its backups stand. Only the administrators of its first organisation are told. */
export function useServerHealth(recheckMs = RECHECK_MS) {
  const me = useMe();
  const feedback = useFeedback();
  const client = useQueryClient();
  const queryKey = ['server-health', me.id];
  const { data, isError, isPaused, refetch } = useQuery({
    queryKey,
    queryFn: askHealth,
    enabled: isAdmin(me),
    refetchInterval: ({ state }) => state.data !== null && recheckMs,
  });
  const report = (isAdmin(me) && data) || undefined;
  const unreachable = isAdmin(me) && data !== null && (isError || isPaused);
  return {
    report,
    concerns: report ? concernsIn(report) : [],
    unreachable,
    check: () => refetch(),
    async confirmKeyCopy() {
      const confirmed = await feedback.confirm({
        title: t('Is a copy of the key stored safely?'),
        message: t('It should be somewhere that outlasts the server, such as a password manager or a safe.'),
        confirm: t('Yes, we have a copy'),
      });
      if (confirmed) client.setQueryData(queryKey, await post<ServerHealthReport>('/server/key-copy'));
    },
  };
}
