import * as SecureStore from 'expo-secure-store';

export const readSecret = (name: string): Promise<string | null> => SecureStore.getItemAsync(name);

export const writeSecret = (name: string, value: string | null): Promise<void> =>
  value === null ? SecureStore.deleteItemAsync(name) : SecureStore.setItemAsync(name, value);

/** Only a browser has other tabs that could change a secret. */
export const onSecretChange =
  (_name: string, _listener: () => void): (() => void) =>
  () =>
    undefined;
