import { t, type Paged } from '@fmm/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useNav } from '../../hooks/useNav';
import { usePages } from '../../hooks/usePages';
import { useSelection } from '../../hooks/useSelection';
import { centred, radius, space, themedStyles, useWidthClass, widths } from '../../theme';
import type { Action, Optional } from '../../types/look';
import { CountCard, type CountCardProps } from '../ui/CountCard';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { SearchField, type SearchFieldProps } from '../ui/Input';
import { Loading } from '../ui/Loading';
import { LongList } from '../ui/LongList';
import { RecordRow, TableRows, type RecordRowProps } from '../ui/RecordRow';
import { Row, Stack } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Heading } from '../ui/Text';
import { PageTitle } from './PageFrame';
import { Screen } from './Screen';
import { SelectionBar } from './SelectionBar';
import { ClosePane, TopBar, type Tool } from './TopBar';

interface ListFrameProps<Item extends { id: string }> {
  title: string;
  subtitle?: string;
  count?: CountCardProps;
  search?: SearchFieldProps;
  /** Goes under the search field: `PillBar`s, as a rule. */
  filters?: ReactNode;
  /** Given while a search or filter narrows the list. It takes them all off. */
  onClearFilters?: (() => void) | false;
  items: readonly Item[] | Paged<Item>;
  row: (item: Item) => RecordRowProps;
  /** Puts a heading over each run of items for which it gives the same text. */
  groupOf?: (item: Item) => string;
  empty: EmptyStateProps;
  tools?: Optional<Tool>;
  add?: Action | false;
  /** Lets people select many items, and gives what they can then do. */
  selectionActions?: ((ids: string[], done: () => void) => Optional<Action>) | false;
  /** The detail that is open beside the list. See `useRecordPane`. */
  pane?: ReactNode;
  onEndReached?: () => void;
  /** Goes under the last item. */
  footer?: ReactNode;
}

export function ListFrame<Item extends { id: string }>(props: ListFrameProps<Item>) {
  const { title, subtitle, count, search, filters, row, groupOf, tools = [], add, selectionActions, pane } = props;
  const styles = useStyles();
  const nav = useNav();
  const selection = useSelection();
  const { rail, desktop } = useWidthClass();

  const { items, everything, showMore } = usePages(props.items);

  const renderItem = ({ item, index }: { item: Item; index: number }) => {
    const toggle = () => selection.toggle(item.id);
    const selecting = selection.ids && { checked: selection.ids.has(item.id), onPress: toggle };
    const before = items[index - 1];
    const group = groupOf?.(item);
    return (
      <Stack gap="sm" style={[styles.column, styles.item]}>
        {group !== undefined && (!before || groupOf?.(before) !== group) && (
          <Heading style={styles.group}>{group}</Heading>
        )}
        <RecordRow {...row(item)} onLongPress={selectionActions ? toggle : undefined} {...selecting} />
      </Stack>
    );
  };

  const header = (
    <Stack style={[styles.column, styles.header]}>
      <Row wrap>
        <View style={styles.title}>
          <PageTitle title={title} subtitle={subtitle} />
        </View>
        {count && (
          <View>
            <CountCard {...count} />
          </View>
        )}
      </Row>
      {search && <SearchField {...search} />}
      {filters}
    </Stack>
  );

  const select: Tool = { label: t('Select'), icon: 'checkbox-outline', onPress: () => selection.set([]) };
  const addTool: Tool | undefined = add && !selection.ids ? { icon: 'add', ...add, kind: 'primary' } : undefined;
  return (
    <Screen>
      <View style={styles.split}>
        <View style={pane ? styles.besidePane : styles.fill}>
          <View style={styles.column}>
            <TopBar
              narrow={!!pane}
              tools={[!!selectionActions && items.length > 0 && !selection.ids && select, ...tools, rail && addTool]}
            />
          </View>
          {/* What acts on the list comes before it for the keyboard, which would never get past thousands of rows. */}
          {!rail && addTool && (
            <Tap aria-label={addTool.label} onPress={addTool.onPress} style={styles.add}>
              <Icon name={addTool.icon} size={30} tone="onSolid" />
            </Tap>
          )}
          <View style={[styles.fill, styles.lastOnTop]}>
            {selection.ids && selectionActions && (
              <SelectionBar
                selection={selection}
                items={everything()}
                actions={(ids) => selectionActions(ids, () => selection.set(null))}
              />
            )}
            <TableRows value={desktop && !pane}>
              <LongList
                data={items}
                renderItem={renderItem}
                keyExtractor={(item) => item.id}
                ListHeaderComponent={header}
                ListEmptyComponent={<NoItems empty={props.empty} onClearFilters={props.onClearFilters} />}
                ListFooterComponent={<View style={[styles.column, styles.end]}>{props.footer}</View>}
                onEndReached={showMore ?? props.onEndReached}
                onEndReachedThreshold={showMore && 5}
              />
            </TableRows>
          </View>
        </View>
        {!!pane && (
          <View style={styles.fill}>
            <ClosePane value={() => nav.setParams({ open: undefined })}>{pane}</ClosePane>
          </View>
        )}
      </View>
    </Screen>
  );
}

function NoItems({ empty, onClearFilters }: Pick<ListFrameProps<never>, 'empty' | 'onClearFilters'>) {
  const { complete } = useSyncStatus();
  if (!complete) return <Loading message={t('Fetching your records…')} />;
  if (!onClearFilters) return <EmptyState {...empty} />;
  return (
    <EmptyState
      icon="search"
      title={t('Nothing matches')}
      message={t('Try other words, or take a filter off.')}
      action={{ label: t('Show everything'), onPress: onClearFilters }}
    />
  );
}

const useStyles = themedStyles(({ border, tones, raisedShadow }) => ({
  split: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
  lastOnTop: { flexDirection: 'column-reverse' },
  besidePane: { width: '40%', maxWidth: 560, borderRightWidth: 1, borderColor: border },
  column: { ...centred(widths.page), paddingHorizontal: space.gutter },
  header: { paddingBottom: space.lg },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
  item: { paddingBottom: space.sm },
  group: { paddingTop: space.sm },
  end: { paddingBottom: 104 },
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
