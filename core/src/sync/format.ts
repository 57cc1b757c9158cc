import { coded } from '../language/message';

/**
 * The shape of records, pages and stored ops. A release that changes any of them raises it by one. An app and a
 * server exchange nothing unless theirs are the same.
 */
export const FORMAT = 2;

/** The first release wrote no format on anything. */
export const formatOf = ({ format }: { format?: number }): number => format ?? 1;

/** The app sends this header with every request. Integrations don't. */
export const FORMAT_HEADER = 'app-format';

/** Why an app and a server can't work together, by the code of the server's refusal. */
export const OUTDATED = {
  app_outdated: coded(
    'sync.appOutdated',
    'This app is too old for its server and needs updating. Your changes are kept on this device.',
  ),
  server_outdated: coded(
    'sync.serverOutdated',
    'The server is older than this app and needs updating. Tell an administrator. Your changes are kept on this device.',
  ),
};

export type Outdated = keyof typeof OUTDATED;

export const isOutdated = (code: string | undefined): code is Outdated => code !== undefined && code in OUTDATED;

/** Which side must be updated, if either. */
export const whoIsOutdated = (app: number, server: number): Outdated | undefined =>
  app === server ? undefined : app < server ? 'app_outdated' : 'server_outdated';
