import { formatNumber, t, type Paged } from '@fmm/core';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useListExport, type ExportTerms } from '../../hooks/lists/useListExport';
import { useListRows } from '../../hooks/lists/useListRows';
import { useRecordPane, type RecordPane } from '../../hooks/lists/useRecordPane';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useSelection } from '../../hooks/useSelection';
import { radius, space, themedStyles, useRailWidth, useWidthClass } from '../../theme';
import type { Listing } from '../../types/listing';
import type { Action, Optional } from '../../types/look';
import { CardControls } from '../lists/CardControls';
import { ColumnChoice } from '../lists/ColumnChoice';
import type { ListBody, ListControls } from '../lists/list-props';
import { ListCards } from '../lists/ListCards';
import { ListTable, roomForColumns } from '../lists/ListTable';
import { TableControls } from '../lists/TableControls';
import { useTableColumns } from '../lists/useTableColumns';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Dense } from '../ui/dense';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { Loading } from '../ui/Loading';
import { Row, Stack } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Screen } from './Screen';
import { SelectionBar } from './SelectionBar';
import { TitleBar, TitleLine } from './TitleBar';
import { ClosePane, TopBar, type Tool } from './TopBar';

/** A record that is open beside the table takes half of the room, up to this. */
const WIDEST_PANE = 760;

interface ListFrameProps<Item> extends ListControls, Pick<ListBody<Item>, 'title' | 'footer' | 'onEndReached'> {
  subtitle?: string;
  listing: Listing<Item>;
  /** What the search and the filters leave. */
  items: readonly Item[] | Paged<Item>;
  /** For items that come in the order that the address names: the column that they are sorted by without one. */
  presorted?: string;
  /** Puts a heading over each run of items for which it gives the same text, while they are in their own order. */
  groupOf?: (item: Item) => string;
  /** There is nothing to search or filter. */
  isEmpty?: boolean;
  /** The filters do leave something, though not on this page of the list, so `empty` says it best. */
  hasMatches?: boolean;
  empty: EmptyStateProps;
  tools?: Optional<Tool>;
  /** A tool that keeps its name on a phone, since nobody would guess its icon. */
  shortcut?: Tool | false;
  add?: Action | false;
  /** False where the screen has an export of its own. */
  exports?: ExportTerms<Item> | false;
  /** Lets people select many items, and gives what they can then do. */
  selectionActions?: ((ids: string[], done: () => void) => Optional<Action>) | false;
  pane?: RecordPane<Item>;
  /** For items that have no record in the pane. */
  opener?: ListBody<Item>['opener'];
}

/** Every list: a table beside the rail, and otherwise cards. */
export function ListFrame<Item extends { id: string }>(props: ListFrameProps<Item>) {
  const { title, subtitle, address, isEmpty, shortcut, add, exports = {}, selectionActions } = props;
  const styles = useStyles();
  const { rail: asTable } = useWidthClass();
  const rows = useListRows(props.listing, props.items, props.presorted);
  const selection = useSelection();
  const pane = useRecordPane(props.pane);
  const exportTool = useListExport(rows, exports || {});
  const squeezed = !!pane.open;
  const room = useWindowDimensions().width - useRailWidth();
  const width = squeezed ? Math.max(room / 2, room - WIDEST_PANE) : room;
  const columns = useTableColumns(rows, roomForColumns(width - 2 * space.gutter, !!selectionActions), squeezed);

  const count = rows.every.length;
  const partial = !!exports && !!exports.lacks;
  const isNarrowed = !!address && !isEmpty && (!!address.query || Object.keys(address.filters).length > 0);
  const { summary, search, views, filters, children } = props;
  const controls: ListControls = isEmpty
    ? { summary, children }
    : { summary, address, search, views: views && { ...views, value: views.value ?? '' }, filters, children };
  const body: ListBody<Item> = {
    title,
    rows,
    groupOf: rows.order ? undefined : props.groupOf,
    selection: selectionActions ? selection : undefined,
    opener: (item) => pane.opener(item) ?? props.opener?.(item),
    empty: <NoItems empty={props.empty} onClear={isNarrowed && !props.hasMatches ? address.clear : undefined} />,
    footer: props.footer,
    onEndReached: props.onEndReached,
  };

  const badge = count > 0 && <Badge tone="blue" label={`${formatNumber(count)}${partial ? '+' : ''}`} />;
  const heading = { title, subtitle, badge };
  const tools = [...(props.tools ?? []), !!exports && exportTool];
  const select: Tool = { label: t('Select'), icon: 'checkbox-outline', onPress: () => selection.set([]) };
  const addTool: Tool | undefined = add && !selection.ids ? { icon: 'add', ...add, kind: 'primary' } : undefined;
  // What acts on the list comes before it for the keyboard, which would never get past thousands of cards.
  const overSelectionBar = (list: ReactNode) => (
    <View style={[styles.fill, styles.lastOnTop]}>
      {selection.ids && selectionActions && (
        <SelectionBar
          selection={selection}
          items={rows.every}
          inOneLine={asTable && !squeezed}
          actions={(ids) => selectionActions(ids, () => selection.set(null))}
        />
      )}
      {list}
    </View>
  );

  if (asTable)
    return (
      <Screen>
        <View style={styles.split}>
          <View style={squeezed ? [styles.besidePane, { width }] : styles.fill}>
            <Dense value>
              <View style={styles.gutters}>
                <TitleBar {...heading} tools={[shortcut, ...tools, addTool]} width={width} narrow={squeezed} />
              </View>
              {overSelectionBar(
                <Stack grow gap="sm" style={[styles.gutters, styles.desk]}>
                  <TableControls
                    {...controls}
                    squeezed={squeezed}
                    columnChoice={count > 0 && <ColumnChoice {...columns} />}
                  />
                  <ListTable
                    {...body}
                    columns={columns.shown}
                    open={pane.open}
                    partial={partial}
                    asked={JSON.stringify([address?.query, address?.filters, views?.value])}
                  />
                  {props.footer}
                </Stack>,
              )}
            </Dense>
          </View>
          {pane.open && (
            <View style={styles.fill}>
              <ClosePane value={pane.open.close}>
                <pane.open.Detail key={pane.open.id} id={pane.open.id} />
              </ClosePane>
            </View>
          )}
        </View>
      </Screen>
    );

  const header = (
    <>
      <Row wrap gap="xs">
        <TitleLine {...heading} />
        {shortcut && <Button kind="quiet" {...shortcut} icon={undefined} style={styles.shrinking} />}
      </Row>
      <CardControls {...controls} rows={rows} />
    </>
  );
  return (
    <Screen>
      <View style={styles.gutters}>
        <TopBar tools={[!!selectionActions && count > 0 && !selection.ids && select, ...tools]} />
      </View>
      {addTool && (
        <Tap aria-label={addTool.label} onPress={addTool.onPress} style={styles.add}>
          <Icon name={addTool.icon} size={30} tone="onSolid" />
        </Tap>
      )}
      {overSelectionBar(<ListCards {...body} header={header} />)}
    </Screen>
  );
}

function NoItems({ empty, onClear }: { empty: EmptyStateProps; onClear?: () => void }) {
  const { complete } = useSyncStatus();
  if (!complete) return <Loading message={t('Fetching your records…')} />;
  if (!onClear) return <EmptyState {...empty} />;
  return (
    <EmptyState
      icon="search"
      title={t('Nothing matches')}
      message={t('Try other words, or take a filter off.')}
      action={{ label: t('Show everything'), onPress: onClear }}
    />
  );
}

const useStyles = themedStyles(({ border, tones, raisedShadow }) => ({
  split: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
  lastOnTop: { flexDirection: 'column-reverse' },
  besidePane: { boxSizing: 'content-box', borderRightWidth: 1, borderColor: border },
  gutters: { paddingHorizontal: space.gutter },
  desk: { paddingBottom: space.lg },
  shrinking: { flexShrink: 1 },
  add: {
    position: 'absolute',
    zIndex: 1,
    right: space.gutter,
    bottom: space.xl,
    width: 64,
    height: 64,
    borderRadius: radius.round,
    backgroundColor: tones.blue.solid,
    boxShadow: raisedShadow,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
