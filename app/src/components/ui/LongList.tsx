import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type RefObject } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { markRow, tabInRowOrder } from './row-order';

// A scrollbar that came and went would change the rows' width, and so their height, and so the need for it, forever.
const STEADY_SCROLLBAR = Platform.select({ web: { style: { overflowY: 'scroll' } } });

// Left alone, the list draws two rows at a time, measuring after each, and in a browser a second screenful as well.
const DRAWING = { drawDistance: 150, overrideProps: { initialDrawBatchSize: 8, ...STEADY_SCROLLBAR } };

function Cell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  // A browser reports a size a moment late, and the list throws if a filter has taken that row away meanwhile.
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);
  return <View {...props} {...markRow(index)} onLayout={(event) => report.current?.(event)} />;
}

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
