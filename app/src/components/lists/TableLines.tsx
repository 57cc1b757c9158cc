import { cellText, isNumeric, listTotals, t } from '@fmm/core';
import { useMemo, useState } from 'react';
import { Text as NativeText, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import type { ListRows } from '../../hooks/lists/useListRows';
import { space, TABLE_LINE, themedStyles, typeScale, useInks } from '../../theme';
import { present } from '../../utils/lists';
import { PendingBadge, SlimBadge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { isPending, textOf } from './columns';
import type { SizedColumn } from './fit-columns';
import { CELL_ROLE } from './table-input';
import type { Modifiers } from './useTableCursor';

/** What comes before the first column: a tick box, or a margin. */
export const leadWidth = (ticks: boolean): number => (ticks ? TABLE_LINE : 0) + space.xs;

const heldIn = (event?: GestureResponderEvent) => (event?.nativeEvent ?? {}) as Modifiers;

interface LineProps<Item> {
  rows: ListRows<Item>;
  columns: readonly SizedColumn<Item>[];
}

interface Ticking {
  checked: boolean | 'mixed';
  onTick: (held: Modifiers) => void;
}

function TickBox({ checked, onTick, label, tabIndex }: Ticking & { label: string; tabIndex?: -1 }) {
  return (
    <Tap
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      tabIndex={tabIndex}
      onPress={(event) => onTick(heldIn(event))}
      style={useStyles().tick}
    >
      <Icon
        name={checked === 'mixed' ? 'remove-circle' : checked ? 'checkbox' : 'square-outline'}
        size={18}
        tone={checked ? 'blue' : 'secondary'}
      />
    </Tap>
  );
}

export function HeadLine<Item>({
  rows: { order, sortBy, layout },
  columns,
  ticking,
}: LineProps<Item> & { ticking?: Ticking }) {
  const styles = useStyles();
  return (
    <View role="row" aria-rowindex={1} style={[styles.line, styles.band]}>
      {ticking && (
        <View role="columnheader">
          <TickBox {...ticking} label={t('Select every row')} />
        </View>
      )}
      {columns.map((column) => {
        const { id, title, width } = column;
        const direction = order?.column.id === id ? (order.descending ? 'descending' : 'ascending') : undefined;
        const look = [styles.cell, styles.parts, styles.heading, isNumeric(column) && styles.fromRight];
        const words = (
          <Text variant="caption" tone={direction ? 'blue' : 'grey'} numberOfLines={1} style={styles.shrinking}>
            {title}
          </Text>
        );
        return (
          <View key={id} role="columnheader" aria-label={title} aria-sort={direction} style={{ width }}>
            {layout.fixedOrder ? (
              <View style={look}>{words}</View>
            ) : (
              <Tap
                repeats
                aria-label={t('Sort by {column}', { column: title })}
                onPress={() => sortBy(id)}
                style={look}
              >
                {words}
                {direction && <Icon name={order?.descending ? 'arrow-down' : 'arrow-up'} size={13} tone="blue" />}
              </Tap>
            )}
          </View>
        );
      })}
    </View>
  );
}

/** The rows under it say the same in their cells, so a screen reader's count of rows leaves it out. */
export function GroupLine({ title }: { title: string }) {
  return (
    <Text aria-hidden variant="caption" style={useStyles().group}>
      {title}
    </Text>
  );
}

interface ItemLineProps<Item> extends LineProps<Item> {
  item: Item;
  index: number;
  hasCursor: boolean;
  /** Its record is open beside the table. */
  current: boolean;
  ticking?: Ticking;
  onPress: (held: Modifiers) => void;
}

export function ItemLine<Item extends { id: string }>(props: ItemLineProps<Item>) {
  const { rows, columns, item, index, hasCursor, current, ticking, onPress } = props;
  const styles = useStyles();
  const inks = useInks();
  const [hovered, setHovered] = useState(false);
  const name = textOf(columns.find(({ main }) => main) as SizedColumn<Item>, item, rows.currency);
  // A screen holds hundreds of cells, so most are a single element.
  const cell = (column: SizedColumn<Item>) => {
    const { id, main, badges, width, tone } = column;
    if (!main && !badges)
      return (
        <NativeText
          key={id}
          role={CELL_ROLE}
          numberOfLines={1}
          style={[
            styles.cell,
            styles.words,
            inks[tone?.(item) || 'grey'],
            isNumeric(column) && styles.number,
            { width },
          ]}
        >
          {textOf(column, item, rows.currency)}
        </NativeText>
      );
    return (
      <View key={id} role={CELL_ROLE} style={[styles.cell, styles.parts, { width }]}>
        {main && (
          <NativeText numberOfLines={1} style={[styles.words, styles.name, styles.shrinking, inks.plain]}>
            {name}
          </NativeText>
        )}
        {main && isPending(rows, item) && <PendingBadge />}
        {present(badges?.(item)).map((badge, at) => (
          <SlimBadge key={at} {...badge} />
        ))}
      </View>
    );
  };
  return (
    <Tap
      role="row"
      aria-rowindex={index + 2}
      aria-selected={ticking && ticking.checked === true}
      aria-current={current || undefined}
      tabIndex={hasCursor ? 0 : -1}
      onPress={(event) => onPress(heldIn(event))}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={[
        styles.line,
        styles.item,
        hovered && styles.band,
        (current || !!ticking?.checked) && styles.chosen,
        current && styles.current,
      ]}
    >
      {ticking && (
        <View role={CELL_ROLE}>
          <TickBox {...ticking} label={t('Select {name}', { name })} tabIndex={-1} />
        </View>
      )}
      {columns.map(cell)}
    </Tap>
  );
}

export function TotalsLine<Item>({
  rows: { every, currency },
  columns,
  ticks,
  partial,
}: LineProps<Item> & { ticks: boolean; partial: boolean }) {
  const styles = useStyles();
  const totals = useMemo(() => listTotals(every, columns), [every, columns]);
  const count = every.length;
  const size = partial
    ? t('{count, plural, one {# row} other {# rows}}, without older ones', { count })
    : t('{count, plural, one {# row} other {# rows}}', { count });
  return (
    <View
      role="row"
      aria-rowindex={count + 2}
      style={[styles.line, styles.band, styles.totals, { paddingLeft: leadWidth(ticks) }]}
    >
      {columns.map(({ id, main, kind, width }) => {
        const total = totals.get(id);
        // A sum may be wider than its column, and then reaches into the one before it.
        return (
          <View key={id} role={CELL_ROLE} style={[styles.total, { width }]}>
            {(main || total) && (
              <Text
                variant="label"
                style={[styles.cell, styles.figures, styles.reaching, total && [styles.number, styles.sum]]}
              >
                {total ? cellText(total.sum, kind, total.currency ?? currency) : size}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ border, input, tones }) => ({
  line: {
    minHeight: TABLE_LINE,
    paddingLeft: leadWidth(false),
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: border,
  },
  band: { backgroundColor: input },
  // Shift and a click would otherwise mark the text as well as the rows.
  item: { userSelect: 'none' } as ViewStyle,
  chosen: { backgroundColor: tones.blue.tint },
  current: { paddingLeft: 0, borderLeftWidth: leadWidth(false), borderLeftColor: tones.blue.accent },
  totals: { minHeight: TABLE_LINE + space.xs, borderBottomWidth: 0, borderTopWidth: 1 },
  total: { justifyContent: 'center' },
  reaching: { width: 320 },
  sum: { alignSelf: 'flex-end' },
  group: { paddingHorizontal: space.md, paddingVertical: space.xs, backgroundColor: tones.grey.tint },
  tick: { width: TABLE_LINE, height: TABLE_LINE - 1, alignItems: 'center', justifyContent: 'center' },
  cell: { paddingHorizontal: space.sm },
  parts: { flexDirection: 'row', alignItems: 'center', gap: space.xs, overflow: 'hidden' },
  heading: { minHeight: TABLE_LINE },
  fromRight: { flexDirection: 'row-reverse', paddingRight: space.lg },
  number: { textAlign: 'right', paddingRight: space.lg },
  words: { ...typeScale.cell, fontVariant: ['tabular-nums'] },
  figures: { fontVariant: ['tabular-nums'] },
  name: { fontWeight: '500' },
  shrinking: { flexShrink: 1 },
}));
