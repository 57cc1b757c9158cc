import envPaths from 'env-paths';
import { join, resolve } from 'node:path';

const GOOGLE_JWKS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

/** A fault in how the server is set up. Its message is for the operator, with no stack trace. */
export class SetupError extends Error {}

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  keyFile: string;
  googleClientIds: string[];
  googleJwksUrl: string;
}

export const userFolders = envPaths('facility-maintenance', { suffix: '' });

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const port = Number(env.PORT || 3000);
  if (!Number.isInteger(port) || port < 0 || port > 65535) throw new SetupError('PORT must be a number up to 65535.');
  return {
    port,
    host: env.HOST || '127.0.0.1',
    dataDir: resolve(env.DATA_DIR || userFolders.data),
    keyFile: resolve(env.DATA_KEY_FILE || join(userFolders.config, 'data.key')),
    googleClientIds: (env.GOOGLE_CLIENT_IDS ?? '').split(/[\s,]+/).filter(Boolean),
    googleJwksUrl: env.GOOGLE_JWKS_URL || GOOGLE_JWKS_URL,
  };
}
