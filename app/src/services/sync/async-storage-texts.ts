import type { KeyedTexts } from '@fmm/core';
import AsyncStorage from '@react-native-async-storage/async-storage';

export interface Cipher {
  lock(text: string): Promise<string>;
  unlock(text: string): Promise<string>;
}

/** One AsyncStorage key for each text, so that a write never touches the others. */
export function asyncStorageTexts(prefix: string, cipher?: Cipher): KeyedTexts {
  const remove = (keys: string[]) => AsyncStorage.multiRemove(keys.map((key) => prefix + key));
  const storedKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  return {
    async readAll() {
      const entries: [string, string][] = [];
      for (const [key, text] of await AsyncStorage.multiGet(await storedKeys())) {
        if (text !== null) entries.push([key.slice(prefix.length), cipher ? await cipher.unlock(text) : text]);
      }
      return entries;
    },
    async put(entries) {
      const pairs: [string, string][] = [];
      for (const [key, text] of entries) pairs.push([prefix + key, cipher ? await cipher.lock(text) : text]);
      await AsyncStorage.multiSet(pairs);
    },
    remove,
  };
}

/** Removes the texts that `cipher` can't unlock, and gives their keys. */
export async function removeUnreadable(prefix: string, cipher: Cipher): Promise<string[]> {
  const sealed = asyncStorageTexts(prefix);
  const unreadable: string[] = [];
  for (const [key, text] of await sealed.readAll()) await cipher.unlock(text).catch(() => unreadable.push(key));
  if (unreadable.length > 0) await sealed.remove(unreadable);
  return unreadable;
}
