import { t } from '@fmm/core';
import { useAttention } from '../../hooks/sync/useAttention';
import { useNav } from '../../hooks/useNav';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Stack } from '../ui/Stack';

/** Explains, on the order itself, why a change of this person's did not hold. */
export function LostChanges({ orderId }: { orderId: string }) {
  const nav = useNav();
  const lost = useAttention().problems.find(({ op, state }) => op.entityId === orderId && state !== 'noticed');
  if (!lost?.reason) return null;
  return (
    <Stack gap="sm">
      <Callout tone="red">{lost.reason}</Callout>
      <Button label={t('Review my change')} onPress={() => nav.navigate('NeedsAttention')} />
    </Stack>
  );
}
