import { useEffect } from 'react';
import { useSession } from '../../context/SessionContext';
import { reportCrashesAs, startCrashReports } from '../../services/crash-reports';
import { readPreference, writePreference } from '../../services/preferences';
import { useServerInfo } from './useServerInfo';

/** Reports crashes to where the server says. The address is remembered, for a start without the server. */
export function useCrashReports(): void {
  const { session } = useSession();
  const info = useServerInfo();
  // eslint-disable-next-line no-restricted-syntax -- the key of a preference
  const name = session && `crash reports of ${session.server}`;
  const userId = session?.user.id;
  useEffect(() => reportCrashesAs(userId), [userId]);
  useEffect(() => {
    if (!name) return;
    const start = async () => {
      const dsn = info ? info.sentryDsn : await readPreference<string>(name);
      if (dsn) startCrashReports(dsn);
      if (info) await writePreference(name, dsn ?? '');
    };
    start().catch(() => undefined);
  }, [name, info]);
}
