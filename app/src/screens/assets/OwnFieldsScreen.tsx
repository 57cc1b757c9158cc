import { commands, ownFieldUses, t } from '@fmm/core';
import { useState } from 'react';
import { ownFieldListing, type UsedField } from '../../components/assets/asset-listing';
import { TextField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { ListFrame } from '../../components/frames/ListFrame';
import { useFeedback } from '../../context/FeedbackContext';
import { useAddOwnField } from '../../hooks/assets/useAddOwnField';
import { useChanges } from '../../hooks/useChanges';
import { useRecords } from '../../hooks/useRecords';

function FieldSheet({ field: { id, name, count }, onClose }: { field: UsedField; onClose: () => void }) {
  const { save, perform } = useChanges();
  const { confirm } = useFeedback();
  const remove = async () => {
    const meant = await confirm({
      title: t('Remove the field {name}?', { name }),
      message: t(
        '{count, plural, =0 {No asset has a value in it.} one {# asset loses its value in it.} other {# assets lose their values in it.}}',
        { count },
      ),
      confirm: t('Remove the field'),
      danger: true,
    });
    if (meant && (await perform(t('Field removed'), ['assetField delete', id, {}]))) onClose();
  };
  return (
    <FormSheet
      title={name}
      initial={{ name }}
      schema={commands['assetField update'].payload}
      onSave={(values) => save(['assetField update', id, values])}
      remove={{ label: t('Remove the field'), onPress: () => void remove() }}
      onClose={onClose}
    >
      <TextField name="name" label={t('Name of the field')} hint={t('Its values stay with their assets.')} />
    </FormSheet>
  );
}

export function OwnFieldsScreen() {
  const db = useRecords();
  const fields = ownFieldUses(db);
  const add = useAddOwnField();
  const [open, setOpen] = useState<UsedField>();
  return (
    <>
      <ListFrame
        title={t('Own fields')}
        listing={ownFieldListing}
        opener={(field) => () => setOpen(field)}
        subtitle={t('The columns that you have added to the register')}
        items={fields}
        empty={{
          icon: 'list-outline',
          title: t('No own fields yet'),
          message: t('For whatever else your register holds, such as an invoice number or a colour.'),
          action: add,
        }}
        add={fields.length > 0 && add}
      />
      {open && <FieldSheet field={open} onClose={() => setOpen(undefined)} />}
    </>
  );
}
