import { contractStanding, formatMoney, formatPercent, t, type Contract } from '@fmm/core';
import { useRecords } from '../../hooks/useRecords';
import { Callout } from '../ui/Callout';
import { Section } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { AmountRow } from './AmountRow';

export function ContractBalance({ contract }: { contract: Contract }) {
  const standing = contractStanding(useRecords(), contract);
  const { balanceCents, executionPercent, overrunCents, availableShare } = standing;
  const money = (cents: number) => formatMoney(cents, contract.currency);
  const part = (label: string, sign: string, cents: number) =>
    cents > 0 && <AmountRow label={label} amount={`${sign} ${money(cents)}`} />;
  return (
    <Section title={t('Balance')} icon="wallet" tone={balanceCents < 0 ? 'red' : 'green'}>
      <Text variant="figure" tone={balanceCents < 0 ? 'red' : undefined}>
        {balanceCents < 0
          ? t('{money} overdrawn', { money: money(-balanceCents) })
          : t('{money} available', { money: money(balanceCents) })}
      </Text>
      <ProgressBar label={t('Share of the value still available')} fraction={availableShare} tone="green" />
      <Stack gap="sm">
        <AmountRow label={t('Original value')} amount={money(contract.originalValueCents)} />
        {part(t('Addendums'), '+', standing.addendumsCents)}
        {part(t('Subtractions'), '−', standing.subtractionsCents)}
        <AmountRow strong label={t('Current value')} amount={money(standing.valueCents)} />
        {part(t('Expenses'), '−', standing.spentCents)}
        {part(t('Reserved by approved budgets'), '−', standing.reservedCents)}
      </Stack>
      <AmountRow strong label={t('Execution')} amount={formatPercent(Math.floor(executionPercent))} />
      <ProgressBar label={t('Execution')} fraction={executionPercent / 100} tone={overrunCents > 0 ? 'red' : 'blue'} />
      {overrunCents > 0 && (
        <Callout tone="red">
          {t('Over-run: expenses exceed the contract’s value by {money}.', { money: money(overrunCents) })}
        </Callout>
      )}
    </Section>
  );
}
