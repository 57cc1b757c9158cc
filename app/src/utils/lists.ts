import { t, type Message } from '@fmm/core';
import type { Option, Optional } from '../types/look';

export const present = <T>(entries: Optional<T> = []): T[] => entries.filter(Boolean) as T[];

export const optionsFrom = <Value extends string>(names: Record<Value, Message>): Option<Value>[] =>
  (Object.entries(names) as [Value, Message][]).map(([value, name]) => ({ value, label: t(name) }));

export { dotted } from '@fmm/core';
