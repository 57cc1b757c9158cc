import { commands, t, type RoundKey, type Signature, type Station } from '@fmm/core';
import { useState } from 'react';
import { useChanges } from '../../hooks/useChanges';
import { newId } from '../../utils/new-id';
import { TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { SignatureField } from '../signatures/SignatureField';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Text } from '../ui/Text';
import { tallyOf, tallyText } from './round-look';

interface FinishRoundSheetProps {
  round: RoundKey;
  stations: readonly Station[];
  onFinished: (roundId: string) => void;
  onClose: () => void;
}

interface Closing {
  note: string | null;
  signature: Signature | null;
}

const BLANK: Closing = { note: null, signature: null };

export function FinishRoundSheet({ round, stations, onFinished, onClose }: FinishRoundSheetProps) {
  const { save } = useChanges();
  const [signing, setSigning] = useState(false);
  const { notFound, waiting } = tallyOf(stations);
  const finish = async ({ note, signature }: Closing) => {
    const id = newId();
    const jobs = stations.map(({ id: planId, outlook }) => ({ planId, occurrence: outlook.plan.occurrence }));
    const closing = { unitId: round.unit, title: round.work, jobs, note: note ?? '', signature };
    const result = await save(['round create', id, closing]);
    if (result.saved) onFinished(id);
    return result;
  };
  return (
    <FormSheet
      title={t('Finish the round')}
      saveLabel={t('Finish and close the orders')}
      initial={BLANK}
      schema={commands['round create'].payload.pick(['note', 'signature'])}
      onSave={finish}
      onClose={onClose}
    >
      {({ signature }) => (
        <>
          <Text variant="strong">{tallyText(stations)}</Text>
          {notFound + waiting > 0 && (
            <Callout tone="amber">
              {t(
                '{count, plural, one {# machine was not checked, and stays due} other {# machines were not checked, and stay due}}.',
                {
                  count: notFound + waiting,
                },
              )}
            </Callout>
          )}
          <TextField
            name="note"
            label={t('Note')}
            hint={t('It goes on the order of each machine that was checked.')}
            suggestions={[t('Routine round')]}
            multiline
          />
          {signing || signature ? (
            <SignatureField name="signature" />
          ) : (
            <Button kind="quiet" label={t('Add a signature')} icon="create-outline" onPress={() => setSigning(true)} />
          )}
        </>
      )}
    </FormSheet>
  );
}
