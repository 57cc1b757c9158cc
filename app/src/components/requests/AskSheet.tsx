import { commands, field, t } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useChanges } from '../../hooks/useChanges';
import { onlyUnit, useUnitOptions } from '../../hooks/useUnitOptions';
import { newId } from '../../utils/new-id';
import { ChoiceField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { RoomOfUnitField } from '../rooms/RoomField';

const schema = () =>
  commands['moveRequest create'].payload.shape({
    toUnitId: field.id('Unit').required(),
    reason: field.filledText('What is needed', 300).required(),
  });

export function AskSheet({ onClose }: { onClose: () => void }) {
  const units = useUnitOptions('own');
  const { save } = useChanges();
  const { toast } = useFeedback();
  return (
    <FormSheet
      title={t('Ask for things')}
      saveLabel={t('Send request')}
      initial={{ toUnitId: onlyUnit(units), reason: '', location: null }}
      schema={schema()}
      onSave={async (values) => {
        const result = await save(['moveRequest create', newId(), values]);
        if (result.saved) toast(t('Request sent'));
        return result;
      }}
      onClose={onClose}
    >
      <TextField
        name="reason"
        label={t('What is needed')}
        hint={t('Say what, how many and why. A manager chooses the assets.')}
        multiline
        autoFocus
      />
      <ChoiceField name="toUnitId" label={t('Unit')} options={units} />
      <RoomOfUnitField unitField="toUnitId" label={t('Room (optional)')} />
    </FormSheet>
  );
}
