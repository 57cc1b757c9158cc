import { useState, type ReactNode } from 'react';
import { Button } from './Button';

const MORE_AT_A_TIME = 100;

interface ShortListProps<Item> {
  items: readonly Item[];
  /** How many show before the person asks for more. */
  first?: number;
  children: (item: Item, at: number) => ReactNode;
}

/** The top of a list that may be long, inside a page that already scrolls. */
export function ShortList<Item>({ items, first = 10, children }: ShortListProps<Item>) {
  const [shown, setShown] = useState(first);
  const left = items.length - shown;
  return (
    <>
      {items.slice(0, shown).map(children)}
      {left > 0 && (
        <Button
          kind="quiet"
          label={`Show more (${left.toLocaleString()} left)`}
          onPress={() => setShown(shown + MORE_AT_A_TIME)}
        />
      )}
    </>
  );
}
