import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import type { ListBody } from './list-props';
import { focusRow, type TableKeys } from './table-input';

/** The record that is open beside a table. */
export interface OpenRecord<Item> {
  isOf(item: Item): boolean;
  /** Shows this item's record instead, if it has one. */
  follow(item: Item): void;
  close(): void;
}

export interface Modifiers {
  shiftKey?: boolean;
  ctrlKey?: boolean;
  metaKey?: boolean;
}

/** The row that the keyboard is on, and what clicks and keys do from there. */
export function useTableCursor<Item extends { id: string }>(
  { rows: { every, items, showAll }, selection, opener }: ListBody<Item>,
  open: OpenRecord<Item> | undefined,
) {
  const table = useRef<View>(null);
  const list = useRef<FlashListRef<Item>>(null);
  const [cursor, setCursor] = useState<{ id: string }>();
  // A range is laid over what was selected before it, so that it can shrink again.
  const [range, setRange] = useState<{ fromId: string; over: string[] }>();
  if (range && !selection?.ids) setRange(undefined);
  const at = Math.max(
    0,
    items.findIndex((item) => (cursor ? item.id === cursor.id : open?.isOf(item))),
  );

  // A row that is far off can take the focus only once a scroll has drawn it.
  const unfocused = useRef<number>(undefined);
  const focusCursor = () => {
    const index = unfocused.current;
    if (index === undefined) return;
    const place = !focusRow(table.current, index) && list.current?.getLayout(index);
    if (place) list.current?.scrollToOffset({ offset: place.y, animated: false });
    else unfocused.current = undefined;
  };
  useLayoutEffect(focusCursor);

  const goTo = (index: number, extending = false) => {
    const item = every[index];
    if (!item) return;
    if (index >= items.length) showAll();
    unfocused.current = index;
    setCursor({ id: item.id });
    if (!extending || !selection) return setRange(undefined);
    const start = range ? every.findIndex(({ id }) => id === range.fromId) : -1;
    const from = start < 0 ? at : start;
    const over = range && start >= 0 ? range.over : [...(selection.ids ?? [])];
    setRange({ fromId: (every[from] as Item).id, over });
    selection.set(over.concat(every.slice(Math.min(from, index), Math.max(from, index) + 1).map(({ id }) => id)));
  };
  const tick = (index: number, { shiftKey }: Modifiers = {}) => {
    goTo(index, shiftKey);
    const id = every[index]?.id;
    if (shiftKey || !id) return;
    if (selection?.ids?.size === 1 && selection.ids.has(id)) selection.set(null);
    else selection?.toggle(id);
  };
  const press = (index: number, held: Modifiers) => {
    if (selection && (selection.ids || held.shiftKey || held.ctrlKey || held.metaKey)) return tick(index, held);
    goTo(index);
    opener(every[index] as Item)?.();
  };
  const keys: TableKeys = {
    move: (rows, extending) => goTo(Math.max(0, Math.min(every.length - 1, at + rows)), extending),
    arrive: () => items[at] && open?.follow(items[at]),
    tick: () => tick(at),
    tickAll: () => selection?.add(every),
    escape: () => (selection?.ids ? selection.set(null) : open?.close()),
  };
  return { table, list, at, press, tick, keys, focusCursor };
}
