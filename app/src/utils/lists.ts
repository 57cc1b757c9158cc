import { t, worded, type Message } from '@fmm/core';
import type { Option, Optional } from '../types/look';

export const present = <T>(entries: Optional<T> = []): T[] => entries.filter(Boolean) as T[];

export const optionsFrom = <Value extends string>(names: Record<Value, Message | string>): Option<Value>[] =>
  (Object.entries(names) as [Value, Message | string][]).map(([value, name]) => ({ value, label: t(worded(name)) }));

/** "00123 · Hill School · Room 4", without the parts that are missing. */
export const dotted = (...parts: Optional<string>): string => present(parts).join(' · ');
