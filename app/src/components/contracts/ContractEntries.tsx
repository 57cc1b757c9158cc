import {
  budgetTitle,
  entriesOfContract,
  recordLabel,
  t,
  type Contract,
  type ContractAdjustment,
  type Expense,
} from '@fmm/core';
import { useLinkedPast } from '../../hooks/history/usePast';
import { useDeleteTool } from '../../hooks/useDeleteTool';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { dotted } from '../../utils/lists';
import { PastNotice } from '../history/PastNotice';
import { IconButton } from '../ui/Button';
import { Section } from '../ui/Card';
import { RecordRow } from '../ui/RecordRow';
import { ShortList } from '../ui/ShortList';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { AmountRow } from './AmountRow';
import { budgetBadge } from './contract-look';

export function ContractBudgets({ contract }: { contract: Contract }) {
  const db = useRecords();
  const nav = useNav();
  const format = useFormat();
  const budgets = entriesOfContract(db, 'budget', contract.id);
  return (
    <Section title={t('Budgets')} icon="calculator" tone="violet">
      {budgets.length === 0 && <Text tone="secondary">{t('No budgets yet.')}</Text>}
      <ShortList items={budgets}>
        {(budget) => (
          <RecordRow
            key={budget.id}
            icon="calculator"
            tone="violet"
            title={budgetTitle(budget)}
            subtitle={dotted(format.money(budget.totalCents, contract.currency), format.date(budget.createdAt))}
            badges={[budgetBadge(budget)]}
            pending={db.isPending('budget', budget.id)}
            onPress={() => nav.navigate('Budget', { id: budget.id })}
          />
        )}
      </ShortList>
    </Section>
  );
}

interface SpendingHistoryProps {
  contract: Contract;
  /** Lists only the expenses against this budget. */
  ofBudget?: string;
  onEdit: (expense: Expense) => void;
}

export function SpendingHistory({ contract, ofBudget, onEdit }: SpendingHistoryProps) {
  const db = useRecords();
  const may = useRoleMay();
  const format = useFormat();
  const expenses = entriesOfContract(db, 'expense', contract.id).filter(
    ({ budgetId }) => !ofBudget || budgetId === ofBudget,
  );
  const past = useLinkedPast(expenses.map(({ workOrderId }) => workOrderId));
  return (
    <Section title={t('Spending history')} icon="receipt" tone="amber">
      <PastNotice gap="names" past={past} />
      {expenses.length === 0 && <Text tone="secondary">{t('Nothing has been spent yet.')}</Text>}
      <ShortList items={expenses}>
        {(expense) => {
          const { id, description, date, budgetId, workOrderId, valueCents } = expense;
          const order = workOrderId && recordLabel(past.view ?? db, 'workOrder', workOrderId);
          return (
            <Row key={id} gap="xs">
              <Stack grow>
                <AmountRow
                  label={description || t('Expense')}
                  detail={dotted(
                    format.date(date),
                    order,
                    budgetId && !ofBudget && t('Against a budget'),
                    db.isPending('expense', id) && t('Pending'),
                  )}
                  amount={format.money(valueCents, contract.currency)}
                />
              </Stack>
              {may('expense update') && (
                <IconButton
                  label={description ? t('Edit {name}', { name: description }) : t('Edit expense')}
                  icon="create-outline"
                  onPress={() => onEdit(expense)}
                />
              )}
            </Row>
          );
        }}
      </ShortList>
    </Section>
  );
}

function AdjustmentRow({ adjustment, currency }: { adjustment: ContractAdjustment; currency: string }) {
  const { id, kind, valueCents, reason, date } = adjustment;
  const format = useFormat();
  const pending = useRecords().isPending('contractAdjustment', id);
  const deleteTool = useDeleteTool('contractAdjustment', id);
  return (
    <Row gap="xs">
      <Stack grow>
        <AmountRow
          label={kind === 'addendum' ? t('Addendum') : t('Subtraction')}
          detail={dotted(format.date(date), reason, pending && t('Pending'))}
          amount={`${kind === 'addendum' ? '+' : '−'} ${format.money(valueCents, currency)}`}
        />
      </Stack>
      {deleteTool && (
        <IconButton
          {...deleteTool}
          label={kind === 'addendum' ? t('Delete this addendum') : t('Delete this subtraction')}
        />
      )}
    </Row>
  );
}

export function ContractAdjustments({ contract }: { contract: Contract }) {
  const adjustments = entriesOfContract(useRecords(), 'contractAdjustment', contract.id);
  return (
    <Section title={t('Addendums and subtractions')} icon="swap-vertical">
      {adjustments.length === 0 && <Text tone="secondary">{t('The value has not been adjusted.')}</Text>}
      <ShortList items={adjustments}>
        {(each) => <AdjustmentRow key={each.id} adjustment={each} currency={contract.currency} />}
      </ShortList>
    </Section>
  );
}
