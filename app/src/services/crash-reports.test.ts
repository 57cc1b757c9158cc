import { NativeModules } from 'react-native';
import { reportCrashesAs, sentryOptions } from './crash-reports';

jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../../app.json').expo }));
// Sentry leaves timers running.
jest.useFakeTimers({ advanceTimers: true });

test("a phone's report passes the filter, and the native reporter is never started", async () => {
  const native = (NativeModules.RNSentry = {
    initNativeSdk: jest.fn(async () => true),
    disableNativeFramesTracking: jest.fn(),
  });
  const sent = [];
  globalThis.fetch = async (url, { body }) => {
    if (url.includes('/envelope/')) sent.push(body);
    return { status: 200, headers: new Map() };
  };
  reportCrashesAs('user-1');
  const Sentry = jest.requireActual('@sentry/react-native');
  Sentry.init(sentryOptions('http://key@127.0.0.1:1/1'));
  Sentry.captureException(new TypeError('Stepladder'));
  await Sentry.flush();
  expect(sent).toHaveLength(1);
  const report = JSON.parse(sent[0].split('\n').at(-1));
  expect(report).toMatchObject({ user: { id: 'user-1' }, release: expect.stringMatching(/^facility-maintenance@\d/) });
  expect(sent[0]).not.toContain('Stepladder');
  expect(native.initNativeSdk).not.toHaveBeenCalled();
});
