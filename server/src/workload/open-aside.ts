import { servicesOn } from '../open-services';
import { connectEmbedded } from '../operations/installation';
import type { Services } from '../services';
import { connect } from '../storage/database';
import { postgresEngine } from '../storage/postgres-engine';
import type { SideRequest } from './side-process';

export type Opening = Pick<SideRequest, 'settings' | 'dataKey' | 'now'>;

/** Connects another process to the installation that the server has open. */
export async function openAside({ settings, dataKey, now }: Opening, log: Services['log']): Promise<Services> {
  const { databaseUrl } = settings;
  const connection = databaseUrl ? connect(postgresEngine(databaseUrl)) : connectEmbedded(settings, dataKey);
  return servicesOn(connection, dataKey, settings, { log, now: () => now }).catch(async (error: unknown) => {
    await connection.db.destroy();
    throw error;
  });
}
