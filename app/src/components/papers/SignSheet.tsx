import { field, signatureField, t, type PaperKind, type Signature } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useSigning } from '../../hooks/papers/useSigning';
import { useChanges } from '../../hooks/useChanges';
import { FormSheet } from '../form/FormSheet';
import { SignatureField } from '../signatures/SignatureField';
import { Callout } from '../ui/Callout';
import { Text } from '../ui/Text';

const SCHEMA = field.shape({ signature: signatureField.required() });

export interface LineToSign {
  party: number;
  caption: string;
}

interface SignSheetProps {
  kind: PaperKind;
  id: string;
  line: LineToSign;
  signer: string | null | undefined;
  wording: string | null | undefined;
  onClose: () => void;
}

export function SignSheet({ kind, id, line, signer, wording, onClose }: SignSheetProps) {
  const { save } = useChanges();
  const { toast } = useFeedback();
  const { signing } = useSigning(kind);
  const sign = async ({ signature }: { signature: Signature | null }) => {
    const result = await save(await signing(id, line.party, signature as Signature));
    if (result.saved) toast(t('Paper signed'));
    return result;
  };
  return (
    <FormSheet
      title={line.caption}
      saveLabel={t('Save signature')}
      initial={{ signature: null }}
      schema={SCHEMA}
      onSave={sign}
      onClose={onClose}
    >
      {!!wording && <Callout>{wording}</Callout>}
      <SignatureField name="signature" signer={signer} />
      <Text variant="small" tone="secondary">
        {t("A signature can't be removed, and the paper never changes after it.")}
      </Text>
    </FormSheet>
  );
}
