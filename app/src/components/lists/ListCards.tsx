import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListRows } from '../../hooks/lists/useListRows';
import { centred, space, widths } from '../../theme';
import { LongList } from '../ui/LongList';
import { RecordRow, type RecordRowProps } from '../ui/RecordRow';
import { Stack } from '../ui/Stack';
import { Heading } from '../ui/Text';
import { isPending, mainColumn, textOf } from './columns';
import { headingOver, scrolledRows, type ListBody } from './list-props';

function cardOf<Item extends { id: string }>(rows: ListRows<Item>, item: Item): RecordRowProps {
  const { layout, currency } = rows;
  const { columns } = layout;
  return {
    title: textOf(mainColumn(columns), item, currency),
    facts: columns.map((column) =>
      typeof column.onCard === 'function' ? column.onCard(item) : column.onCard && textOf(column, item, currency),
    ),
    badges: columns.flatMap((column) => column.badges?.(item) ?? []),
    pending: isPending(rows, item),
    ...layout.card(item),
  };
}

/** A list where there is no room for a table. Its header scrolls away with it. */
export function ListCards<Item extends { id: string }>(props: ListBody<Item> & { header: ReactNode }) {
  const { rows, selection, opener } = props;
  const renderItem = ({ item, index }: { item: Item; index: number }) => {
    const toggle = selection && (() => selection.toggle(item.id));
    const heading = headingOver(props, index);
    return (
      <Stack gap="sm" style={[styles.column, styles.item]}>
        {!!heading && <Heading style={index > 0 && styles.group}>{heading}</Heading>}
        <RecordRow
          {...cardOf(rows, item)}
          checked={selection?.ids?.has(item.id)}
          onPress={selection?.ids ? toggle : opener(item)}
          onLongPress={toggle}
        />
      </Stack>
    );
  };
  return (
    <LongList
      {...scrolledRows(props)}
      renderItem={renderItem}
      ListHeaderComponent={
        <Stack gap="sm" style={[styles.column, styles.header]}>
          {props.header}
        </Stack>
      }
      ListEmptyComponent={<>{props.empty}</>}
      ListFooterComponent={<View style={[styles.column, styles.end]}>{props.footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  column: { ...centred(widths.page), paddingHorizontal: space.gutter },
  header: { paddingBottom: space.md },
  item: { paddingBottom: space.sm },
  group: { paddingTop: space.sm },
  end: { paddingBottom: 104 },
});
