import { t } from '@fmm/core';
import { TextField } from '../form/fields';
import { Callout } from '../ui/Callout';

/** The `reason` of a reversal, and what it will do. */
export const ReversalFields = () => (
  <>
    <TextField name="reason" label={t('Reason')} suggestions={[t('Written off by mistake'), t('Found again')]} />
    <Callout>
      {t(
        'The ledger keeps the disposal, and shows its reversal today. Plans that it stopped start again, and orders that it cancelled are opened anew.',
      )}
    </Callout>
  </>
);
