import { cellText, isNumeric, t, type Cell, type Table } from '@fmm/core';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useOrganisation } from '../../hooks/useRecords';
import { space, themedStyles, useTextScale } from '../../theme';
import { ShowMore } from '../ui/ShortList';
import { Text } from '../ui/Text';
import { columnWidths } from './column-widths';

const ROWS_AT_FIRST = 10;
const MORE_AT_A_TIME = 100;

interface DataTableProps {
  table: Table;
  empty?: string;
}

/** A table on screen. It shows its first rows, and scrolls sideways where it must. Exports hold every row. */
export function DataTable({
  table: { columns, rows, totals, currency, rowCount = rows.length },
  empty = t('Nothing to show.'),
}: DataTableProps) {
  const styles = useStyles();
  const organisation = useOrganisation();
  const textScale = useTextScale();
  const [shown, setShown] = useState(ROWS_AT_FIRST);
  const [cramped, setCramped] = useState(false);
  if (rows.length === 0) return <Text tone="secondary">{empty}</Text>;

  const asText = (cells: readonly Cell[]) =>
    columns.map(({ kind }, at) => cellText(cells[at] ?? null, kind, currency ?? organisation.currency));
  const titles = columns.map(({ title }) => title);
  const lines = [...rows.slice(0, shown), ...(totals ? [totals] : [])].map(asText);
  const widths = columnWidths(columns, lines, textScale);
  const leastWidth = widths.reduce((sum, { width }) => sum + width, 0);
  const line = (texts: readonly string[], key: number, strong: boolean) => (
    <View key={key} role="row" style={[styles.row, strong && styles.tinted]}>
      {columns.map((column, at) => (
        <Text
          key={at}
          role={texts === titles ? 'columnheader' : 'cell'}
          variant="small"
          style={[styles.cell, widths[at], strong && styles.strong, isNumeric(column) && styles.number]}
        >
          {texts[at]}
        </Text>
      ))}
    </View>
  );
  return (
    <View onLayout={({ nativeEvent }) => setCramped(nativeEvent.layout.width < leastWidth - space.sm)}>
      {cramped && (
        <Text variant="small" tone="secondary" style={styles.hint}>
          {t('Scroll sideways for more columns')}
        </Text>
      )}
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.wide}>
        <View role="table" style={styles.wide}>
          {line(titles, -1, true)}
          {lines.map((texts, at) => line(texts, at, !!totals && at === lines.length - 1))}
        </View>
      </ScrollView>
      <ShowMore
        left={rows.length - shown}
        unfetched={rowCount - rows.length}
        onPress={() => setShown(shown + MORE_AT_A_TIME)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ border, tones }) => ({
  wide: { flexGrow: 1 },
  hint: { marginBottom: space.sm },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: border },
  tinted: { backgroundColor: tones.grey.tint },
  strong: { fontWeight: '600' },
  cell: { padding: space.sm },
  number: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
