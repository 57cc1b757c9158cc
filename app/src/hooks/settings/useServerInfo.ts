import type { ServerInfo } from '@fmm/core';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../context/SessionContext';
import { fetchServerInfo } from '../../services/accounts';

/** What the signed-in person's server offers. Undefined until it has answered. */
export function useServerInfo(): ServerInfo | undefined {
  const server = useSession().session?.server;
  return useQuery({
    queryKey: ['server', server],
    queryFn: () => fetchServerInfo(server ?? ''),
    enabled: server !== undefined,
    staleTime: 3_600_000,
  }).data;
}
