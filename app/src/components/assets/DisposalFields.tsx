import { orderLabel, ordersAbout, t, toDoAmong } from '@fmm/core';
import { useMemo } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { DateField, TextField } from '../form/fields';
import { Callout } from '../ui/Callout';
import { ShortList } from '../ui/ShortList';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

const usualReasons = () => [t('Beyond repair'), t('Obsolete'), t('Sold'), t('Donated'), t('Lost or stolen')];

/** The `reason` and `date` of a disposal, whether of one asset or on a write-off. */
export const DisposalFields = () => (
  <>
    <TextField name="reason" label={t('Reason')} suggestions={usualReasons()} />
    <DateField name="date" label={t('Date of disposal')} />
  </>
);

/** What disposing of these assets ends. */
export function DisposalWarning({ assets }: { assets: readonly { id: string }[] }) {
  const db = useRecords();
  const orders = useMemo(() => toDoAmong(assets.flatMap(({ id }) => ordersAbout(db, 'asset', id))), [db, assets]);
  return (
    <>
      <Callout tone="amber">
        {t(
          'A disposed asset keeps its history, but is off the books and cannot be moved. Its preventive plans stop. A manager can reverse a mistake.',
        )}
      </Callout>
      {orders.length > 0 && (
        <Stack gap="xs">
          <Text variant="strong">{t('These orders will be cancelled:')}</Text>
          <ShortList items={orders}>{(order) => <Text key={order.id}>{orderLabel(order)}</Text>}</ShortList>
        </Stack>
      )}
    </>
  );
}
