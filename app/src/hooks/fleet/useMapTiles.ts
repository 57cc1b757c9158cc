import type { ServerInfo } from '@fmm/core';
import { useQuery } from '@tanstack/react-query';
import { fetchServerInfo } from '../../services/accounts';
import { serverAddress } from '../../services/server-address';

/** The web map's tiles. There are none offline, or where the operator has named none. */
export function useMapTiles(): Pick<ServerInfo, 'mapTileUrl' | 'mapAttribution'> {
  const server = serverAddress.initial;
  return useQuery({ queryKey: ['server', server], queryFn: () => fetchServerInfo(server) }).data ?? {};
}
