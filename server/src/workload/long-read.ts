import { coded } from '@fmm/core';
import { HttpError } from '../http/errors';
import type { Services } from '../services';

/** Counts a long read while it waits and runs, and turns it away if its organisation has too many waiting. */
export async function longRead<T>({ workload }: Services, orgId: string, read: () => Promise<T>): Promise<T> {
  const { longReads, bounds } = workload;
  const inHand = () => longReads.get(orgId) ?? 0;
  if (inHand() >= bounds.waitingReads)
    throw new HttpError(
      429,
      'busy',
      coded('server.busyWithDevices', 'Many devices are catching up just now. Please try again shortly.'),
    );
  longReads.set(orgId, inHand() + 1);
  try {
    return await read();
  } finally {
    if (inHand() > 1) longReads.set(orgId, inHand() - 1);
    else longReads.delete(orgId);
  }
}
