import { NO_HOLDER, t } from '@fmm/core';
import { useCustodianOptions } from '../../hooks/custody/useCustodianOptions';
import { FilterPill } from '../ui/OptionSheet';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

// An organisation without custodians sees neither of these.

interface CustodianPillProps {
  value: string | undefined;
  onChange: (custodianId: string | undefined) => void;
}

export function CustodianFilter(props: CustodianPillProps) {
  const options = useCustodianOptions();
  if (options.length === 0 && !props.value) return null;
  return (
    <FilterPill
      label={t('Custodian')}
      all={t('All custodians')}
      options={[{ value: NO_HOLDER, label: t("In nobody's care") }, ...options]}
      {...props}
    />
  );
}

/** Who answers for what arrives, where the move is made without a form. */
export function NextCustodianPill(props: CustodianPillProps) {
  const options = useCustodianOptions();
  if (options.length === 0) return null;
  return (
    <Row wrap gap="sm">
      <Text tone="secondary">{t('Who answers for it here')}</Text>
      <FilterPill label={t('Head of the unit')} all={t('Head of the unit')} options={options} {...props} />
    </Row>
  );
}
