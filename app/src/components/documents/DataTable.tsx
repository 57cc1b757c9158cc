import { cellText, isNumeric, type Cell, type Table } from '@fmm/core';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useOrganisation } from '../../hooks/useRecords';
import { space, themedStyles } from '../../theme';
import { ShowMore } from '../ui/ShortList';
import { Text } from '../ui/Text';

const ROWS_AT_FIRST = 30;

/** A table on screen. It shows its first rows, and scrolls sideways on a phone. Exports hold every row. */
export function DataTable({
  table: { columns, rows, totals, currency: ownCurrency },
  empty = 'Nothing to show.',
}: {
  table: Table;
  empty?: string;
}) {
  const styles = useStyles();
  const { currency } = useOrganisation();
  const [shown, setShown] = useState(ROWS_AT_FIRST);
  if (rows.length === 0) return <Text tone="secondary">{empty}</Text>;
  const widths = columns.map(({ kind }) => (!kind || kind === 'text' ? 150 : kind === 'money' ? 125 : 100));
  const line = (cells: readonly Cell[], key: string | number, strong = false) => (
    <View key={key} role="row" style={[styles.row, strong && styles.strong]}>
      {columns.map((column, at) => (
        <View
          key={at}
          role={key === 'head' ? 'columnheader' : 'cell'}
          style={[styles.cell, { width: widths[at], flexGrow: widths[at] }]}
        >
          <Text variant={strong ? 'label' : 'small'} style={isNumeric(column) && styles.number}>
            {cellText(cells[at] ?? null, column.kind, ownCurrency ?? currency)}
          </Text>
        </View>
      ))}
    </View>
  );
  return (
    <View>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.wide}>
        <View role="table" style={styles.wide}>
          {line(
            columns.map(({ title }) => title),
            'head',
            true,
          )}
          {rows.slice(0, shown).map((cells, at) => line(cells, at))}
          {totals && line(totals, 'totals', true)}
        </View>
      </ScrollView>
      <ShowMore left={rows.length - shown} onPress={() => setShown(shown + 200)} />
    </View>
  );
}

const useStyles = themedStyles(({ border, tones }) => ({
  wide: { flexGrow: 1 },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: border },
  strong: { backgroundColor: tones.grey.tint },
  cell: { padding: space.sm },
  number: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
