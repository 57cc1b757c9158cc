import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../ui/Button';

const SHOWN_AT_FIRST = 30;

/** Rows inside a card. A load may hold thousands, so they come a page at a time. */
export function LongList<Item>({ items, row }: { items: readonly Item[]; row: (item: Item, at: number) => ReactNode }) {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <View>
      {items.slice(0, shown).map(row)}
      {items.length > shown && (
        <Button
          kind="quiet"
          label={`Show more (${(items.length - shown).toLocaleString()} left)`}
          onPress={() => setShown(shown * 3)}
        />
      )}
    </View>
  );
}
