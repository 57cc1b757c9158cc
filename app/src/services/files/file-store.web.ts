import type { FileStore } from '@fmm/core';
import { openDB } from 'idb';

/** One person's files in a browser, shared by its tabs. */
export async function openFileStore(userId: string): Promise<FileStore> {
  const db = await openDB(`files-${userId}`, 1, {
    upgrade(fresh) {
      fresh.createObjectStore('note', { keyPath: 'id' });
      fresh.createObjectStore('bytes');
    },
  });
  const writing = () => db.transaction(['note', 'bytes'], 'readwrite', { durability: 'strict' });
  return {
    list: () => db.getAll('note'),
    async put(held, bytes) {
      const write = writing();
      await Promise.all([
        write.objectStore('note').put(held),
        bytes && write.objectStore('bytes').put(bytes, held.id),
        write.done,
      ]);
    },
    read: (id) => db.get('bytes', id),
    async remove(id) {
      const write = writing();
      await Promise.all([write.objectStore('note').delete(id), write.objectStore('bytes').delete(id), write.done]);
    },
  };
}
