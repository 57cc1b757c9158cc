import { countBy, phrase, type Message } from '@fmm/core';
import type { Option } from '../types/look';
import { optionsFrom } from './lists';

/** A list's filter pills: "All", and then each name with how many of the items have it. */
export function countedOptions<Item>(
  names: Record<string, Message>,
  items: readonly Item[],
  valueOf: (item: Item) => string,
): (Option & { count: number })[] {
  const counts = countBy(items, valueOf).set('', items.length);
  return optionsFrom({ '': phrase('All'), ...names }).map((option) => ({
    ...option,
    count: counts.get(option.value) ?? 0,
  }));
}
