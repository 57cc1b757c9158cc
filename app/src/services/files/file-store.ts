import type { FileStore, HeldFile } from '@fmm/core';
import { File, Paths } from 'expo-file-system';
import { cipher, seal, unseal } from '../device-key';
import { asyncStorageTexts, removeUnreadable } from '../sync/async-storage-texts';
import { releaseAll } from './local-file';

const notesPrefix = (userId: string) => `file:${userId}:`;
const fileOf = (userId: string, id: string) => new File(Paths.document, 'attachments', userId, id);

function deleteFile(userId: string, id: string): void {
  const file = fileOf(userId, id);
  if (file.exists) file.delete();
}

export async function removeUnreadableFiles(userId: string): Promise<void> {
  for (const id of await removeUnreadable(notesPrefix(userId), cipher)) deleteFile(userId, id);
}

/** One person's files on a phone, sealed with the device key, in a folder that the system never clears. */
export async function openFileStore(userId: string): Promise<FileStore> {
  releaseAll();
  const notes = asyncStorageTexts(notesPrefix(userId), cipher);
  return {
    list: async () => (await notes.readAll()).map(([, text]) => JSON.parse(text) as HeldFile),
    async put(held, bytes) {
      await notes.put([[held.id, JSON.stringify(held)]]);
      if (!bytes) return;
      const file = fileOf(userId, held.id);
      file.create({ intermediates: true, overwrite: true });
      file.write(await (await seal(bytes)).combined());
    },
    async read(id) {
      const file = fileOf(userId, id);
      return file.exists ? unseal(await file.bytes()) : undefined;
    },
    async remove(id) {
      deleteFile(userId, id);
      await notes.remove([id]);
    },
  };
}
