import { sumOf } from '@fmm/core';
import { useEffect, useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { cardLook } from '../ui/Card';
import { LongList } from '../ui/LongList';
import type { SizedColumn } from './fit-columns';
import { headingOver, scrolledRows, type ListBody } from './list-props';
import { tableInput } from './table-input';
import { GroupLine, HeadLine, ItemLine, leadWidth, TotalsLine } from './TableLines';
import { useTableCursor, type OpenRecord } from './useTableCursor';

const SCROLLBAR = 17;
const BORDERS = 2;

/** What a table of this width leaves for its columns. */
export const roomForColumns = (width: number, ticks: boolean): number => width - BORDERS - leadWidth(ticks) - SCROLLBAR;

interface ListTableProps<Item> extends ListBody<Item> {
  columns: readonly SizedColumn<Item>[];
  open?: OpenRecord<Item>;
  /** Older rows match too, and are not listed. */
  partial: boolean;
  /** The search and the filters. With others, the table starts again from its top. */
  asked: string;
}

export function ListTable<Item extends { id: string }>(props: ListTableProps<Item>) {
  const { title, rows, columns, selection, open, partial, asked } = props;
  const styles = useStyles();
  const { table, list, at, press, tick, keys, focusCursor } = useTableCursor(props, open);
  const { every, order } = rows;
  const ids = selection?.ids;
  const allTicked = useMemo(
    () => !!ids?.size && (every.every(({ id }) => ids.has(id)) || ('mixed' as const)),
    [every, ids],
  );
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [list, asked, order?.column.id, order?.descending],
  );

  if (every.length === 0)
    return (
      <ScrollView tabIndex={0} style={styles.card}>
        {props.empty}
      </ScrollView>
    );

  const renderItem = ({ item, index }: { item: Item; index: number }) => {
    const heading = headingOver(props, index);
    return (
      <>
        {!!heading && <GroupLine title={heading} />}
        <ItemLine
          {...{ rows, columns, item, index }}
          hasCursor={index === at}
          current={!!open?.isOf(item)}
          ticking={selection && { checked: !!ids?.has(item.id), onTick: (held) => tick(index, held) }}
          onPress={(held) => press(index, held)}
        />
      </>
    );
  };
  const width = leadWidth(!!selection) + sumOf(columns, (column) => column.width) + SCROLLBAR;
  return (
    <View style={styles.card}>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.growing}>
        <View
          ref={table}
          role="grid"
          aria-label={title}
          aria-rowcount={every.length + 2}
          aria-multiselectable={!!selection}
          {...tableInput(keys)}
          style={[styles.growing, styles.clipped, { width }]}
        >
          <HeadLine
            rows={rows}
            columns={columns}
            ticking={selection && { checked: allTicked, onTick: allTicked === true ? keys.escape : keys.tickAll }}
          />
          <LongList
            ref={list}
            role="rowgroup"
            {...scrolledRows(props)}
            renderItem={renderItem}
            onCommitLayoutEffect={focusCursor}
          />
          <TotalsLine rows={rows} columns={columns} ticks={!!selection} partial={partial} />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { ...cardLook(palette), flex: 1, minHeight: 5 * space.xl, borderRadius: radius.control },
  growing: { flexGrow: 1 },
  clipped: { borderRadius: radius.control - 1, overflow: 'hidden' },
}));
