import { TransportError } from '@fmm/core';
import { SyncLoop } from './sync-loop';

let mockNetworkChanged;
jest.mock('expo-network', () => ({
  addNetworkStateListener: (listener) => {
    mockNetworkChanged = listener;
    return { remove: () => undefined };
  },
}));
jest.mock('./event-stream', () => ({ listenForEvents: async () => undefined }));

let loop, failure, triedAt;

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  failure = 'offline';
  triedAt = [];
  const sync = async () => {
    triedAt.push(Date.now() / 1000);
    throw new TransportError(failure, 'No answer');
  };
  loop = new SyncLoop({ sync }, () => undefined);
  await jest.advanceTimersByTimeAsync(100_000);
});
afterEach(() => {
  loop.stop();
  jest.useRealTimers();
});

async function triesInTheNext(seconds) {
  triedAt = [];
  await jest.advanceTimersByTimeAsync(seconds * 1000);
  return triedAt;
}

test('an offline device tries after 2, 4, 8 and 16 seconds, and then every 30', () => {
  expect(triedAt).toEqual([0, 2, 6, 14, 30, 60, 90]);
});

test('when the first request on a new network fails, the next does not wait half a minute', async () => {
  mockNetworkChanged({ isConnected: true });
  expect(triedAt.at(-1)).toBe(100);
  expect(await triesInTheNext(7)).toEqual([102, 106]);
});

test('time spent offline does not lengthen the wait after the first try that reaches a failing server', async () => {
  failure = 'failed';
  expect(await triesInTheNext(27)).toEqual([120, 122, 126]);
});

test("new changes don't use up the tries of a failing server", async () => {
  failure = 'failed';
  await triesInTheNext(21);
  loop.syncSoon();
  expect(triedAt).toEqual([120]);
});

test('changes made offline in quick succession bring one try, after the last', async () => {
  for (let change = 0; change < 5; change++) {
    loop.syncAfterChange();
    expect(await triesInTheNext(1)).toEqual([]);
  }
  expect(await triesInTheNext(5)).toEqual([106]);
});

test("Android's reports of the same network change nothing", async () => {
  const wifi = { isConnected: true, isInternetReachable: true, type: 'WIFI' };
  mockNetworkChanged(wifi);
  await triesInTheNext(7);
  mockNetworkChanged({ ...wifi });
  expect(triedAt).toEqual([102, 106]);
  expect(await triesInTheNext(24)).toEqual([114, 130]);
});

test("a phone that hops between networks doesn't use up the tries of a failing server", async () => {
  failure = 'failed';
  await triesInTheNext(21);
  for (const type of ['WIFI', 'CELLULAR', 'WIFI', 'CELLULAR', 'WIFI']) {
    mockNetworkChanged({ isConnected: true, type });
    await jest.advanceTimersByTimeAsync(0);
  }
  expect(triedAt).toEqual([120]);
  expect(await triesInTheNext(6)).toEqual([122, 126]);
});

test('a network that is lost while the last answer is being stored shows as offline', async () => {
  loop.stop();
  let stored;
  const sync = jest
    .fn()
    .mockReturnValueOnce(new Promise((resolve) => (stored = resolve)))
    .mockRejectedValue(new TransportError('offline', 'No answer'));
  const report = jest.fn();
  loop = new SyncLoop({ sync }, report);
  mockNetworkChanged({ isConnected: false });
  stored();
  await jest.advanceTimersByTimeAsync(0);
  expect(report).toHaveBeenLastCalledWith({ offline: true, problem: null });
});
