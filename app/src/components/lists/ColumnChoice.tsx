import { coded, t } from '@fmm/core';
import { useState } from 'react';
import { Button, ButtonRow } from '../ui/Button';
import { CheckRow } from '../ui/CheckRow';
import { Grid } from '../ui/Grid';
import { Sheet } from '../ui/Sheet';
import { mainColumn } from './columns';
import type { TableColumns } from './useTableColumns';

export function ColumnChoice<Item>({ all, shown, choose, reset }: TableColumns<Item>) {
  const [open, setOpen] = useState(false);
  const ids = shown.map(({ id }) => id);
  const close = () => setOpen(false);
  const footer = (
    <ButtonRow
      actions={[
        reset && { label: t('Usual columns'), onPress: reset },
        { label: t(coded('optionSheet.done', 'Done')), kind: 'primary', onPress: close },
      ]}
    />
  );
  return (
    <>
      <Button kind="quiet" icon="options-outline" label={t('Columns')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('Columns')} onClose={close} footer={footer}>
          <Grid columns={2}>
            {all.map(({ id, title }) => (
              <CheckRow
                key={id}
                label={title}
                checked={ids.includes(id)}
                disabled={id === mainColumn(all).id}
                onChange={(checked) => choose(checked ? [...ids, id] : ids.filter((each) => each !== id))}
              />
            ))}
          </Grid>
        </Sheet>
      )}
    </>
  );
}
