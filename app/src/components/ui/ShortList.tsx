import { t } from '@fmm/core';
import { useState, type ReactNode } from 'react';
import { Button } from './Button';

const MORE_AT_A_TIME = 100;

export function ShowMore({ left, onPress }: { left: number; onPress: () => void }) {
  if (left <= 0) return null;
  return <Button kind="quiet" label={t('Show more ({left, number} left)', { left })} onPress={onPress} />;
}

interface ShortListProps<Item> {
  items: readonly Item[];
  /** How many show before the person asks for more. */
  first?: number;
  children: (item: Item, at: number) => ReactNode;
}

/** The top of a list that may be long, inside a page that already scrolls. */
export function ShortList<Item>({ items, first = 10, children }: ShortListProps<Item>) {
  const [shown, setShown] = useState(first);
  return (
    <>
      {items.slice(0, shown).map(children)}
      <ShowMore left={items.length - shown} onPress={() => setShown(shown + MORE_AT_A_TIME)} />
    </>
  );
}
