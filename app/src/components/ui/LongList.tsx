import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { markRow, tabInRowOrder } from './row-order';

// A scrollbar that came and went would change the rows' width, and so their height, and so the need for it, forever.
const STEADY_SCROLLBAR = Platform.select({ web: { style: { overflowY: 'scroll' } } });

// Left alone, the list draws two rows at a time, measuring after each, and in a browser a second screenful as well.
const DRAWING = { drawDistance: 150, overrideProps: { initialDrawBatchSize: 8, ...STEADY_SCROLLBAR } };

const Cell = ({ index, ...props }: ViewProps & { index: number }) => <View {...props} {...markRow(index)} />;

/** Fills its place and scrolls, drawing only the rows that are in view. */
export function LongList<Item>(props: FlashListProps<Item> & { ref?: RefObject<FlashListRef<Item> | null> }) {
  return (
    <View style={{ flex: 1 }} {...tabInRowOrder(props.data?.length ?? 0)}>
      <FlashList
        {...DRAWING}
        CellRendererComponent={Cell}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        {...props}
      />
    </View>
  );
}
