import AsyncStorage from '@react-native-async-storage/async-storage';

/** Small choices of this device that are no secret, such as the theme. */
export async function readPreference<T>(name: string): Promise<T | undefined> {
  const text = await AsyncStorage.getItem(`preference:${name}`);
  return text === null ? undefined : (JSON.parse(text) as T);
}

export const writePreference = (name: string, value: unknown): Promise<void> =>
  AsyncStorage.setItem(`preference:${name}`, JSON.stringify(value));
