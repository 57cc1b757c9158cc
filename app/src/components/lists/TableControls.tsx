import { formatNumber, t } from '@fmm/core';
import { Children, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { space, TABLE_LINE, themedStyles } from '../../theme';
import { FilterPill } from '../ui/OptionSheet';
import type { PillsProps } from '../ui/Pills';
import { Row } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import type { ListControls } from './list-props';
import { ListSearch } from './ListSearch';

function ViewTabs({ options, value, onChange }: PillsProps<string>) {
  const styles = useStyles();
  return (
    <View style={styles.tabs}>
      {options.map(({ value: own, label, count }) => {
        const selected = own === value;
        return (
          <Tap
            key={own}
            aria-pressed={selected}
            accessibilityState={{ selected }}
            onPress={() => onChange(own)}
            style={[styles.tab, selected && styles.chosenTab]}
          >
            <Text variant="label" tone={selected ? 'blue' : 'grey'}>
              {label}
            </Text>
            {count !== undefined && (
              <Text variant="small" tone={selected ? 'blue' : 'secondary'}>
                {formatNumber(count)}
              </Text>
            )}
          </Tap>
        );
      })}
    </View>
  );
}

interface TableControlsProps extends ListControls {
  /** Beside an open record, where the views fold into one pill. */
  squeezed: boolean;
  columnChoice: ReactNode;
}

export function TableControls({
  summary,
  address,
  search,
  views,
  filters,
  children,
  squeezed,
  columnChoice,
}: TableControlsProps) {
  const styles = useStyles();
  return (
    <>
      {summary}
      {views && !squeezed && <ViewTabs {...views} />}
      <Row gap="sm" style={styles.toolbar}>
        <Row wrap grow gap="sm">
          {!!search && address && (
            <View style={styles.search}>
              <ListSearch placeholder={search} value={address.query} onChange={address.setQuery} />
            </View>
          )}
          {views && squeezed && (
            <FilterPill label={t('Show')} {...views} onChange={(view = '') => views.onChange(view)} />
          )}
          {filters}
        </Row>
        {!squeezed && columnChoice}
      </Row>
      {Children.toArray(children).length > 0 && (
        <ScrollView style={styles.more} contentContainerStyle={styles.spaced}>
          {children}
        </ScrollView>
      )}
    </>
  );
}

const useStyles = themedStyles(({ border, tones }) => ({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.gutter,
    marginBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: border,
  },
  tab: {
    minHeight: TABLE_LINE + space.xs,
    marginBottom: -1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  chosenTab: { borderColor: tones.blue.text },
  toolbar: { alignItems: 'flex-start', marginBottom: space.xs },
  search: { flexBasis: 230, flexGrow: 1, maxWidth: 320 },
  more: { flexGrow: 0, maxHeight: '60%', margin: -space.sm },
  spaced: { gap: space.sm, padding: space.sm },
}));
