import { commands, dateIn, t, unitName, type Campaign } from '@fmm/core';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useOrganisation, useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useUnitOptions } from '../../hooks/useUnitOptions';
import { newId } from '../../utils/new-id';
import { ChoiceField, DateField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

/** Starts a campaign, or edits the one given. */
export function CampaignSheet({ campaign, onClose }: { campaign?: Campaign; onClose: () => void }) {
  const db = useRecords();
  const nav = useNav();
  const today = useToday();
  const { timeZone } = useOrganisation();
  const { save } = useChanges();
  const open = useUnitOptions('all');
  const archived = (campaign?.unitIds ?? []).filter((id) => !open.some(({ value }) => value === id));
  const initial = {
    name: campaign?.name ?? t('Inventory {year}', { year: today.slice(0, 4) }),
    unitIds: campaign?.unitIds ?? open.map(({ value }) => value),
    from: campaign ? dateIn(campaign.startedAt, timeZone) : today,
  };
  const onSave = async (values: typeof initial) => {
    if (campaign) return save(['campaign update', campaign.id, values]);
    const id = newId();
    const result = await save(['campaign create', id, values]);
    if (result.saved) nav.navigate('Campaign', { id });
    return result;
  };
  return (
    <FormSheet
      title={campaign ? t('Edit the campaign') : t('Start a campaign')}
      saveLabel={campaign ? undefined : t('Start the campaign')}
      initial={initial}
      schema={commands['campaign create'].payload}
      onSave={onSave}
      onClose={onClose}
    >
      <TextField name="name" label={t('Name')} />
      <ChoiceField
        many
        name="unitIds"
        label={t('Units')}
        options={[...open, ...archived.map((value) => ({ value, label: unitName(db, value) }))]}
      />
      <DateField
        name="from"
        label={t('First day')}
        hint={t('Counts that were closed before this day are no part of it.')}
      />
    </FormSheet>
  );
}
