import type { Option, Optional } from '../types/look';

export const present = <T>(entries: Optional<T> = []): T[] => entries.filter(Boolean) as T[];

export const optionsFrom = <Value extends string>(names: Record<Value, string>): Option<Value>[] =>
  (Object.entries(names) as [Value, string][]).map(([value, label]) => ({ value, label }));

/** "00123 · Hill School · Room 4", without the parts that are missing. */
export const dotted = (...parts: Optional<string>): string => present(parts).join(' · ');
