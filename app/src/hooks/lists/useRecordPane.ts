import type { ComponentType } from 'react';
import { useWidthClass } from '../../theme';
import { useParams } from './useListAddress';

/** On a desktop a list opens a record beside itself, named in the URL; elsewhere, on its own screen. */
export interface RecordPane<Item> {
  Detail: ComponentType<{ id: string }>;
  openScreen(id: string): void;
  /** The record that an item stands for, if any, where that is not the item itself. */
  idOf?(item: Item): string | undefined;
}

export function useOpenId(): [string | undefined, (id?: string) => void] {
  const [{ open }, setParams] = useParams('open');
  return [useWidthClass().desktop ? open : undefined, (id) => setParams({ open: id })];
}

export function useRecordPane<Item extends { id: string }>(pane: RecordPane<Item> | undefined) {
  const [openId, setOpenId] = useOpenId();
  const { desktop } = useWidthClass();
  const idOf = (item: Item) => (pane?.idOf ? pane.idOf(item) : item.id);
  const opener = (item: Item) => {
    const id = idOf(item);
    return pane && id ? () => (desktop ? setOpenId(id) : pane.openScreen(id)) : undefined;
  };
  if (!pane || !openId) return { opener };
  return {
    opener,
    open: {
      id: openId,
      Detail: pane.Detail,
      isOf: (item: Item) => idOf(item) === openId,
      follow: (item: Item) => opener(item)?.(),
      close: () => setOpenId(),
    },
  };
}
