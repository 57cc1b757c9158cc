import { useEffect, useState } from 'react';
import { readPreference, writePreference } from '../services/preferences';

/** Like `useState`, but this device remembers the value. */
export function usePreference<T>(name: string, initial: T): [T, (value: T) => void] {
  const [value, setValue] = useState<T>();
  useEffect(() => void readPreference<T>(name).then((saved) => setValue((chosen) => chosen ?? saved)), [name]);
  const choose = (next: T) => {
    setValue(next);
    void writePreference(name, next);
  };
  return [value ?? initial, choose];
}
