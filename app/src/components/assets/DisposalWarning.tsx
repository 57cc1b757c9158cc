import { orderLabel, ordersAbout, t, toDoAmong } from '@fmm/core';
import { useRecords } from '../../hooks/useRecords';
import { Callout } from '../ui/Callout';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

/** What disposing of an asset ends. */
export function DisposalWarning({ assetId }: { assetId: string }) {
  const orders = toDoAmong(ordersAbout(useRecords(), 'asset', assetId));
  return (
    <>
      <Callout tone="amber">
        {t(
          'Disposal is final. The asset keeps its history, but can never be moved again. Its preventive plans stop, and its meter takes no more readings.',
        )}
      </Callout>
      {orders.length > 0 && (
        <Stack gap="xs">
          <Text variant="strong">{t('These orders will be cancelled:')}</Text>
          {orders.map((order) => (
            <Text key={order.id}>{orderLabel(order)}</Text>
          ))}
        </Stack>
      )}
    </>
  );
}
