import type { ErrorEvent, ReactNativeOptions, StackFrame } from '@sentry/react-native';
import Constants from 'expo-constants';

let sentry: Promise<typeof import('@sentry/react-native')> | undefined;
let userId: string | undefined;

// A message of several lines can pass for a stack, so only frames that point into the app's code are kept.
const isCode = ({ filename = '', lineno }: StackFrame): boolean =>
  lineno !== undefined && /\.(js|bundle|jsbundle|hbc)$/.test(filename);

/** Builds the report anew from the few parts that can't hold a record's text. An error's message can. */
function withoutContents({
  event_id,
  timestamp,
  level,
  platform,
  release,
  dist,
  sdk,
  debug_meta,
  exception,
}: ErrorEvent): ErrorEvent {
  const values = exception?.values?.map(({ type, mechanism, stacktrace }) => ({
    // eslint-disable-next-line no-restricted-syntax -- for developers
    type: type && /^\w+$/.test(type) ? type : 'Error',
    // eslint-disable-next-line no-restricted-syntax -- for developers
    value: 'The message is withheld',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: {
      frames: stacktrace?.frames?.filter(isCode).map(({ filename, function: name, lineno, colno, in_app }) => ({
        filename,
        function: name,
        lineno,
        colno,
        in_app,
      })),
    },
  }));
  const build = { platform, release, dist, sdk, debug_meta };
  return { type: undefined, event_id, timestamp, level, ...build, user: { id: userId }, exception: { values } };
}

export const sentryOptions = (dsn: string): ReactNativeOptions => ({
  dsn,
  release: `${Constants.expoConfig?.slug}@${Constants.expoConfig?.version}`,
  beforeSend: withoutContents,
  maxBreadcrumbs: 0,
  sendDefaultPii: false,
  sendClientReports: false,
  enableAutoSessionTracking: false,
  // The native layer's own reports would not pass through `beforeSend`, and Android's of a freeze have no switch.
  enableNative: false,
  enableNativeNagger: false,
});

/** Sentry is large, so it is loaded only when there is somewhere to report to. */
export function startCrashReports(dsn: string): void {
  if (sentry) return;
  sentry = import('@sentry/react-native').then((library) => {
    library.init(sentryOptions(dsn));
    return library;
  });
  sentry.catch(() => (sentry = undefined));
}

export function reportCrashesAs(id: string | undefined): void {
  userId = id;
}

export function reportCrash(error: unknown): void {
  sentry?.then((library) => library.captureException(error)).catch(() => undefined);
}
