import { useEffect, useState } from 'react';
import { readPreference, writePreference } from '../services/preferences';

/** Like `useState`, but this device remembers the value. */
export function usePreference<T>(name: string, initial: T): [T, (value: T) => void] {
  const [values, setValues] = useState<Record<string, T | undefined>>({});
  useEffect(() => {
    void readPreference<T>(name).then(
      (saved) => saved === undefined || setValues((chosen) => ({ [name]: saved, ...chosen })),
    );
  }, [name]);
  const choose = (next: T) => {
    setValues((chosen) => ({ ...chosen, [name]: next }));
    void writePreference(name, next);
  };
  return [values[name] ?? initial, choose];
}
