import { t } from '@fmm/core';
import { useState } from 'react';
import type { ListRows } from '../../hooks/lists/useListRows';
import { useWidthClass } from '../../theme';
import { IconButton } from '../ui/Button';
import { OptionSheet } from '../ui/OptionSheet';
import { Pill, PillBar, Pills } from '../ui/Pills';
import { Row, Stack } from '../ui/Stack';
import type { ListControls } from './list-props';
import { ListSearch } from './ListSearch';

function SortPill<Item>({ rows: { layout, order, sortBy } }: { rows: ListRows<Item> }) {
  const [open, setOpen] = useState(false);
  const options = layout.columns.map(({ id, title }) => ({
    value: id,
    label: title,
    detail: id === order?.column.id ? t('Choose again to change the direction') : undefined,
  }));
  return (
    <>
      <Pill
        label={order ? t('Sort by {column}', { column: order.column.title }) : t('Sort')}
        icon={order ? (order.descending ? 'arrow-down' : 'arrow-up') : 'swap-vertical'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={t('Sort')}
          options={[{ value: '', label: t('Usual order') }, ...options]}
          chosen={[order?.column.id ?? '']}
          onChange={([id]) => sortBy(id)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** On a phone they take two lines, so that the rows get two-thirds of the screen. A third folds behind a button. */
export function CardControls<Item>({
  summary,
  address,
  search,
  views,
  filters,
  children,
  rows,
}: ListControls & { rows: ListRows<Item> }) {
  const { tablet } = useWidthClass();
  const isFiltered = Object.keys(address?.filters ?? {}).some((name) => name !== views?.name);
  const [unfolded = isFiltered, setUnfolded] = useState<boolean>();
  const folds = !tablet && !!search && !!views;
  const sort = rows.every.length > 1 && !rows.layout.fixedOrder && <SortPill rows={rows} />;
  return (
    <>
      {summary}
      {!!search && address && (
        <Row gap="xs">
          <Stack grow>
            <ListSearch placeholder={search} value={address.query} onChange={address.setQuery} />
          </Stack>
          {folds && !!filters && (
            <IconButton
              label={t('Filter and sort')}
              icon="options-outline"
              kind={isFiltered ? 'primary' : undefined}
              expanded={unfolded}
              onPress={() => setUnfolded(!unfolded)}
            />
          )}
        </Row>
      )}
      {!!filters && (unfolded || !folds) && (
        <PillBar wraps={tablet}>
          {filters}
          {sort}
        </PillBar>
      )}
      {(views || (!filters && sort)) && (
        <PillBar wraps={tablet}>
          {views && <Pills {...views} />}
          {!filters && sort}
        </PillBar>
      )}
      {children}
    </>
  );
}
