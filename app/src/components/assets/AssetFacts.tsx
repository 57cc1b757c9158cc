import { CONDITION_NAMES, ownFields, ownValue, t, type Asset } from '@fmm/core';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { Section } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { ShortList } from '../ui/ShortList';

const LastSeen = ({ asset }: { asset: Asset }) => (
  <InfoRow icon="eye-outline" label={t('Last seen')} value={useFormat().date(asset.lastSeenAt)} />
);

const LONGEST_TITLE = 160;

/** A name can be a whole paragraph, which as a title would push everything else off the screen. */
export function nameAsTitle(name: string): string {
  const letters = [...name];
  return letters.length > LONGEST_TITLE ? `${letters.slice(0, LONGEST_TITLE).join('')}…` : name;
}

/** Shows only if the title has cut the name short. */
export const FullName = ({ name }: { name: string }) =>
  nameAsTitle(name) !== name && <InfoRow icon="reader-outline" label={t('Name')} value={name} />;

/** The rows that an asset's page and its equipment's have in common. */
export const AssetFacts = ({ asset }: { asset: Asset }) => (
  <>
    <InfoRow
      icon="pulse-outline"
      label={t('Condition')}
      value={asset.condition && t(CONDITION_NAMES[asset.condition])}
    />
    <InfoRow icon="ribbon-outline" label={t('Brand')} value={asset.brand} />
    <InfoRow icon="shapes-outline" label={t('Model')} value={asset.model} />
    <InfoRow icon="storefront-outline" label={t('Supplier')} value={asset.supplier} />
    <InfoRow icon="document-text-outline" label={t('Notes')} value={asset.notes} />
    <LastSeen asset={asset} />
  </>
);

const SHOWN_AT_FIRST = 8;

export function OwnValuesSection({ record, names }: { record: Pick<Asset, 'extra'>; names: readonly string[] }) {
  const filled = names.filter((name) => ownValue(record, name));
  if (filled.length === 0) return null;
  return (
    <Section title={t('Own fields')} icon="list" tone="violet">
      <ShortList items={filled} first={SHOWN_AT_FIRST}>
        {(name) => <InfoRow key={name} icon="ellipse-outline" label={name} value={ownValue(record, name)} />}
      </ShortList>
    </Section>
  );
}

export const OwnFieldValues = ({ asset }: { asset: Asset }) => (
  <OwnValuesSection record={asset} names={ownFields(useRecords()).map(({ name }) => name)} />
);
