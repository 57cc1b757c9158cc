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
  /** Where the web map's tiles come from, with `{z}`, `{x}` and `{y}`. Without it the ground is plain. */
  mapTileUrl?: string;
  /** The credit that the tiles' provider asks for, as plain text. */
  mapAttribution?: string;
}

export const userFolders = envPaths('facility-maintenance', { suffix: '' });

function readTileUrl(address: string | undefined): string | undefined {
  if (!address) return undefined;
  // The host must be a fixed one, so that its origin can be named in the content security policy.
  const hasFixedHost = /^https?:\/\/[\w.:-]+\//.test(address) && URL.canParse(address);
  if (hasFixedHost && ['{z}', '{x}', '{y}'].every((part) => address.includes(part))) return address;
  throw new SetupError('MAP_TILE_URL must look like https://tiles.example.org/{z}/{x}/{y}.png.');
}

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
    mapTileUrl: readTileUrl(env.MAP_TILE_URL),
    mapAttribution: env.MAP_ATTRIBUTION || undefined,
  };
}
