import type { KeyedTexts } from '@fmm/core';
import { openFileStore } from './files/file-store';
import { openDeviceStorage } from './sync/storage';

/**
 * How much of a person's data leaves the device with their session:
 * - `copy`: the records. Sent work stays, since a restored server ends all sessions and may need it again.
 * - `sent`: that work too. What is unsent waits for their next sign-in.
 * - `everything`: for a deleted account, which can never send it.
 */
export type Forgetting = 'copy' | 'sent' | 'everything';

const clear = async (texts: KeyedTexts) => texts.remove((await texts.readAll()).map(([key]) => key));

export async function forgetPerson(userId: string, how: Forgetting): Promise<void> {
  const { pages, sent, queue, notes } = await openDeviceStorage(userId);
  await pages.clear();
  if (how === 'copy') return;
  for (const texts of how === 'sent' ? [sent] : [sent, queue, notes]) await clear(texts);
  const files = await openFileStore(userId);
  for (const { id, state } of await files.list()) if (state === 'sent' || how === 'everything') await files.remove(id);
}
