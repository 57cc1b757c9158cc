import { contractStanding, type Contract } from '@fmm/core';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { Callout } from '../ui/Callout';
import { Section } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { AmountRow } from './AmountRow';

export function ContractBalance({ contract }: { contract: Contract }) {
  const format = useFormat();
  const standing = contractStanding(useRecords(), contract);
  const { balanceCents, executionPercent, overrunCents, availableShare } = standing;
  const money = (cents: number) => format.money(cents, contract.currency);
  const part = (label: string, sign: string, cents: number) =>
    cents > 0 && <AmountRow label={label} amount={`${sign} ${money(cents)}`} />;
  return (
    <Section title="Balance" icon="wallet" tone={balanceCents < 0 ? 'red' : 'green'}>
      <Text variant="figure" tone={balanceCents < 0 ? 'red' : undefined}>
        {balanceCents < 0 ? `${money(-balanceCents)} overdrawn` : `${money(balanceCents)} available`}
      </Text>
      <ProgressBar label="Share of the value still available" fraction={availableShare} tone="green" />
      <Stack gap="sm">
        <AmountRow label="Original value" amount={money(contract.originalValueCents)} />
        {part('Addendums', '+', standing.addendumsCents)}
        {part('Subtractions', '−', standing.subtractionsCents)}
        <AmountRow strong label="Current value" amount={money(standing.valueCents)} />
        {part('Expenses', '−', standing.spentCents)}
        {part('Reserved by approved budgets', '−', standing.reservedCents)}
      </Stack>
      <AmountRow strong label="Execution" amount={`${Math.floor(executionPercent)}%`} />
      <ProgressBar label="Execution" fraction={executionPercent / 100} tone={overrunCents > 0 ? 'red' : 'blue'} />
      {overrunCents > 0 && (
        <Callout tone="red">Over-run: expenses exceed the contract’s value by {money(overrunCents)}.</Callout>
      )}
    </Section>
  );
}
