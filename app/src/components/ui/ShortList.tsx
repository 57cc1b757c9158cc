import { t } from '@fmm/core';
import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Text } from './Text';

const MORE_AT_A_TIME = 100;

interface ShowMoreProps {
  left: number;
  /** How many more the server has, which only an export fetches. */
  unfetched?: number;
  onPress: () => void;
}

export function ShowMore({ left, unfetched = 0, onPress }: ShowMoreProps) {
  if (left > 0) {
    return (
      <Button kind="quiet" label={t('Show more ({left, number} left)', { left: left + unfetched })} onPress={onPress} />
    );
  }
  if (unfetched <= 0) return null;
  return <Text tone="secondary">{t('{unfetched, number} more are in the exports.', { unfetched })}</Text>;
}

interface ShortListProps<Item> {
  items: readonly Item[];
  /** How many show before the person asks for more. */
  first?: number;
  /** How many there are in all, where `items` may be only the first of them. */
  total?: number;
  children: (item: Item, at: number) => ReactNode;
}

/** The top of a list that may be long, inside a page that already scrolls. */
export function ShortList<Item>({ items, first = 10, total = items.length, children }: ShortListProps<Item>) {
  const [shown, setShown] = useState(first);
  return (
    <>
      {items.slice(0, shown).map(children)}
      <ShowMore
        left={items.length - shown}
        unfetched={total - items.length}
        onPress={() => setShown(shown + MORE_AT_A_TIME)}
      />
    </>
  );
}
