import { isMissing, t, type Asset, type Intent } from '@fmm/core';
import { useChanges } from '../../hooks/useChanges';
import { useFormat } from '../../hooks/useFormat';
import { ButtonRow } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Stack } from '../ui/Stack';

/** On the page of an asset that a count failed to find. */
export function MissingNotice({ asset }: { asset: Asset }) {
  const format = useFormat();
  const { allows, perform } = useChanges();
  if (!isMissing(asset)) return null;
  const found: Intent = ['asset found', asset.id, {}];
  return (
    <Stack gap="sm">
      <Callout tone="red">
        {t('Missing since the count of {date}. It shows as missing until it is seen again or written off.', {
          date: format.date(asset.missingSince) ?? '',
        })}
      </Callout>
      <ButtonRow
        snug
        actions={[
          allows(found) && {
            label: t('It has been found'),
            icon: 'checkmark',
            onPress: () => perform(t('No longer missing'), found),
          },
        ]}
      />
    </Stack>
  );
}
