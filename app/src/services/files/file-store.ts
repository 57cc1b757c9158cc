import type { FileStore, HeldFile } from '@fmm/core';
import { Directory, File, Paths } from 'expo-file-system';
import { seal, unseal } from '../device-key';
import { asyncStorageTexts } from '../sync/async-storage-texts';
import { cipher } from '../sync/storage';
import { releaseAll } from './local-file';

/** One person's files on a phone, sealed with the device key, in a folder that the system never clears. */
export async function openFileStore(userId: string): Promise<FileStore> {
  releaseAll();
  const notes = asyncStorageTexts(`file:${userId}:`, cipher);
  const fileFor = (id: string) => new File(new Directory(Paths.document, 'attachments', userId), id);
  return {
    list: async () => (await notes.readAll()).map(([, text]) => JSON.parse(text) as HeldFile),
    async put(held, bytes) {
      await notes.put([[held.id, JSON.stringify(held)]]);
      if (!bytes) return;
      const file = fileFor(held.id);
      file.create({ intermediates: true, overwrite: true });
      file.write(await (await seal(bytes)).combined());
    },
    async read(id) {
      const file = fileFor(id);
      return file.exists ? unseal(await file.bytes()) : undefined;
    },
    async remove(id) {
      const file = fileFor(id);
      if (file.exists) file.delete();
      await notes.remove([id]);
    },
  };
}
