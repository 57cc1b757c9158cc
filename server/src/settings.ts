import envPaths from 'env-paths';
import { isIP } from 'node:net';
import { join, resolve } from 'node:path';

const GOOGLE_JWKS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

/** A fault in how the server is set up. Its message is for the operator, with no stack trace. */
export class SetupError extends Error {}

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  /** The stand-in has none, and makes no backups. */
  backupDir?: string;
  keyFile: string;
  /** PostgreSQL. Without it the database is embedded. */
  databaseUrl?: string;
  /** The address at which people reach the server, for the links that it makes. */
  publicUrl?: string;
  tls?: { certFile: string; keyFile: string };
  /** The addresses of the proxies whose word on the caller's address is taken. */
  trustedProxies: string[];
  limits: { requestsPerSession: number; requestsPerAddress: number; streams: number };
  /** What the organisations that are not the operator's own may store. */
  quotas: { eachBytes: number; togetherBytes: number };
  shutdownSeconds: number;
  googleClientIds: string[];
  googleJwksUrl: string;
  /** Whether anyone who signs in may create an organisation. */
  signUpOpen: boolean;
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

const userFolders = envPaths('facility-maintenance', { suffix: '' });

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

function readSignUp(value: string | undefined): boolean {
  if (!value || value === 'open' || value === 'closed') return value !== 'closed';
  throw new SetupError('SIGN_UP must be "open" or "closed".');
}

function readSentryDsn(dsn: string | undefined): string | undefined {
  if (!dsn) return undefined;
  if (/^https?:\/\/\w+@[\w.:-]+\/[\w./-]*\d$/.test(dsn) && URL.canParse(dsn)) return dsn;
  throw new SetupError('SENTRY_DSN must look like https://key@sentry.example.org/1.');
}

function readWhole(env: NodeJS.ProcessEnv, name: string, usual: number, [least, most] = [1, 1e9]): number {
  const value = Number(env[name] || usual);
  if (Number.isInteger(value) && value >= least && value <= most) return value;
  throw new SetupError(`${name} must be a whole number from ${least} to ${most}.`);
}

const readList = (text = ''): string[] => text.split(/[\s,]+/).filter(Boolean);

export function readDatabaseUrl(address: string | undefined): string | undefined {
  if (!address || /^postgres(ql)?:\/\//.test(address)) return address || undefined;
  throw new SetupError('DATABASE_URL must look like postgres://user:password@host/database.');
}

function readPublicUrl(address: string | undefined): string | undefined {
  if (!address) return undefined;
  if (/^https?:\/\/[^/]+\/?$/.test(address) && URL.canParse(address)) return new URL(address).origin;
  throw new SetupError('PUBLIC_URL must look like https://maintenance.example.org, with no path.');
}

function readProxies(list: string | undefined): string[] {
  const proxies = readList(list);
  if (proxies.every((proxy) => isIP(proxy.replace(/\/\d+$/, '')))) return proxies;
  throw new SetupError('TRUSTED_PROXIES must list addresses or ranges, such as 127.0.0.1 or 10.0.0.0/24.');
}

function readTls({ TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile }: NodeJS.ProcessEnv): Settings['tls'] {
  if (certFile && keyFile) return { certFile: resolve(certFile), keyFile: resolve(keyFile) };
  if (certFile || keyFile) throw new SetupError('HTTPS needs both TLS_CERT_FILE and TLS_KEY_FILE.');
  return undefined;
}

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const dataDir = resolve(env.DATA_DIR || userFolders.data);
  return {
    port: readWhole(env, 'PORT', 3000, [0, 65535]),
    host: env.HOST || '127.0.0.1',
    dataDir,
    backupDir: resolve(env.BACKUP_DIR || join(dataDir, 'backups')),
    databaseUrl: readDatabaseUrl(env.DATABASE_URL),
    publicUrl: readPublicUrl(env.PUBLIC_URL),
    tls: readTls(env),
    trustedProxies: readProxies(env.TRUSTED_PROXIES),
    limits: {
      requestsPerSession: readWhole(env, 'REQUESTS_PER_SESSION', 60_000),
      requestsPerAddress: readWhole(env, 'REQUESTS_PER_ADDRESS', 6000),
      streams: readWhole(env, 'MAX_STREAMS', 5000),
    },
    quotas: {
      eachBytes: readWhole(env, 'QUOTA_MB', 2000) * 1e6,
      togetherBytes: readWhole(env, 'ALL_QUOTAS_MB', 20_000) * 1e6,
    },
    shutdownSeconds: readWhole(env, 'SHUTDOWN_SECONDS', 25, [0, 3600]),
    keyFile: resolve(env.DATA_KEY_FILE || join(userFolders.config, 'data.key')),
    googleClientIds: readList(env.GOOGLE_CLIENT_IDS),
    googleJwksUrl: env.GOOGLE_JWKS_URL || GOOGLE_JWKS_URL,
    signUpOpen: readSignUp(env.SIGN_UP),
    mapTileUrl: readTileUrl(env.MAP_TILE_URL),
    mapAttribution: env.MAP_ATTRIBUTION || undefined,
    mail: readMail(env),
    supportEmail: env.SUPPORT_EMAIL || undefined,
    sentryDsn: readSentryDsn(env.SENTRY_DSN),
  };
}
