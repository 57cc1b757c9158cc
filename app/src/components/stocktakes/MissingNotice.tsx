import { t, type Asset, type Intent } from '@fmm/core';
import { useChanges } from '../../hooks/useChanges';
import { useFormat } from '../../hooks/useFormat';
import { ButtonRow } from '../ui/Button';
import { Section } from '../ui/Card';
import { Text } from '../ui/Text';

/** On the page of an asset that a count failed to find. */
export function MissingNotice({ asset }: { asset: Asset }) {
  const format = useFormat();
  const { allows, perform } = useChanges();
  const found: Intent = ['asset found', asset.id, {}];
  return (
    <Section
      title={t('Missing since {date}', { date: format.date(asset.missingSince) ?? '' })}
      icon="search"
      tone="red"
    >
      <Text>{t('A count did not find it. It shows as missing until it is seen again or written off.')}</Text>
      {allows(found) && (
        <ButtonRow
          actions={[
            { label: t('It has been found'), icon: 'checkmark', onPress: () => perform(t('No longer missing'), found) },
          ]}
        />
      )}
    </Section>
  );
}
