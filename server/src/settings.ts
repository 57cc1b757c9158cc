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
  /** Without it no mail is sent. `link` is the app's address, which invitations name. */
  mail?: { smtpUrl: string; from: string; link: string };
  /** The operator's address for support messages, which always reach the organisation's admins too. */
  supportEmail?: string;
  /** Where the app sends crash reports. Without it none are sent. */
  sentryDsn?: string;
}

export const userFolders = envPaths('facility-maintenance', { suffix: '' });

function readTileUrl(address: string | undefined): string | undefined {
  if (!address) return undefined;
  // The host must be a fixed one, so that its origin can be named in the content security policy.
  const hasFixedHost = /^https?:\/\/[\w.:-]+\//.test(address) && URL.canParse(address);
  if (hasFixedHost && ['{z}', '{x}', '{y}'].every((part) => address.includes(part))) return address;
  throw new SetupError('MAP_TILE_URL must look like https://tiles.example.org/{z}/{x}/{y}.png.');
}

function readMail({ SMTP_URL: smtpUrl, MAIL_FROM: from, PUBLIC_URL: link }: NodeJS.ProcessEnv): Settings['mail'] {
  if (!smtpUrl) return undefined;
  if (!/^smtps?:\/\//.test(smtpUrl) || !URL.canParse(smtpUrl)) {
    throw new SetupError('SMTP_URL must look like smtps://user:password@mail.example.org.');
  }
  if (!from || !link) throw new SetupError('SMTP_URL needs MAIL_FROM and PUBLIC_URL as well.');
  return { smtpUrl, from, link };
}

function readSentryDsn(dsn: string | undefined): string | undefined {
  if (!dsn) return undefined;
  if (/^https?:\/\/\w+@[\w.:-]+\/[\w./-]*\d$/.test(dsn) && URL.canParse(dsn)) return dsn;
  throw new SetupError('SENTRY_DSN must look like https://key@sentry.example.org/1.');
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
    mail: readMail(env),
    supportEmail: env.SUPPORT_EMAIL || undefined,
    sentryDsn: readSentryDsn(env.SENTRY_DSN),
  };
}
