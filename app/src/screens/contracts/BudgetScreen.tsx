import {
  budgetStanding,
  budgetTitle,
  coded,
  contractStanding,
  formatMoney,
  isPdf,
  recordLabel,
  t,
  userName,
  type BudgetStatus,
  type Expense,
  type Intent,
} from '@fmm/core';
import { useState } from 'react';
import { Attachments } from '../../components/attachments/Attachments';
import { FileView } from '../../components/attachments/FileView';
import { AmountRow } from '../../components/contracts/AmountRow';
import { BudgetNote } from '../../components/contracts/BudgetNote';
import { budgetBadge } from '../../components/contracts/contract-look';
import { SpendingHistory } from '../../components/contracts/ContractEntries';
import { ExpenseSheet } from '../../components/contracts/ExpenseSheet';
import { LineRow } from '../../components/contracts/LineRow';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { NotFound } from '../../components/frames/NotFound';
import { useLeave } from '../../components/frames/TopBar';
import { Section } from '../../components/ui/Card';
import { InfoRow } from '../../components/ui/InfoRow';
import { ShortList } from '../../components/ui/ShortList';
import { useFeedback } from '../../context/FeedbackContext';
import { useLinkedPast } from '../../hooks/history/usePast';
import { useChanges } from '../../hooks/useChanges';
import { useDeleteTool } from '../../hooks/useDeleteTool';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { dotted } from '../../utils/lists';

export function BudgetScreen({ route }: ScreenProps<'Budget'>) {
  const { id } = route.params;
  const nav = useNav();
  const db = useRecords();
  const format = useFormat();
  const manages = useRoleMay()('budget status');
  const { objection, perform } = useChanges();
  const { confirm, toast } = useFeedback();
  const deleteTool = useDeleteTool('budget', id, useLeave());
  const [expense, setExpense] = useState<Partial<Expense>>();
  const budget = db.get('budget', id);
  const contract = db.get('contract', budget?.contractId);
  const past = useLinkedPast([budget?.workOrderId]);
  if (!budget || !contract) return <NotFound entity="budget" />;

  const { status, lines, totalCents, workOrderId, closedAt } = budget;
  const money = (cents: number) => formatMoney(cents, contract.currency);
  const source = db.get('attachment', budget.sourceAttachmentId);
  const { reservedCents: reserved, spentCents } = budgetStanding(db, budget);
  const { balanceCents } = contractStanding(db, contract);
  const editable = manages && status === 'draft';
  const moveTo = (to: BudgetStatus): Intent => ['budget status', id, { from: status, to, totalCents }];
  const edit = () => nav.navigate('BudgetForm', { id });
  const approve = async () => {
    const reason = objection(moveTo('approved'));
    if (reason) return toast(reason, { failure: true });
    const message = t('This reserves {money} of the contract’s balance, and its lines can no longer be edited.', {
      money: money(totalCents),
    });
    if (await confirm({ title: t('Approve this budget?'), message, confirm: t('Approve') }))
      await perform(t('Budget approved'), moveTo('approved'));
  };
  const close = async () => {
    const message = t('This frees the {money} that it still reserves. Its expenses stay as they are.', {
      money: money(reserved),
    });
    if (await confirm({ title: t('Close this budget?'), message, confirm: t('Close budget') }))
      await perform(t('Budget closed'), ['budget close', id, {}]);
  };
  const recordExpense = () =>
    setExpense({ budgetId: id, workOrderId, valueCents: reserved, description: budgetTitle(budget).slice(0, 200) });

  return (
    <DetailFrame
      icon="calculator"
      title={t('Budget of {money}', { money: money(totalCents) })}
      subtitle={contract.supplierName}
      badges={[budgetBadge(budget)]}
      pending={db.isPending('budget', id)}
      tools={[editable && { label: t('Edit'), icon: 'create-outline', onPress: edit }, deleteTool]}
      actions={[
        editable &&
          (lines.length > 0
            ? { label: t('Approve'), icon: 'checkmark', kind: 'primary', onPress: approve }
            : { label: t('Fill in its lines'), icon: 'list', kind: 'primary', onPress: edit }),
        editable && {
          label: t('Reject'),
          icon: 'close',
          kind: 'danger',
          onPress: () => perform(t('Budget rejected'), moveTo('rejected')),
        },
        manages &&
          status === 'rejected' && {
            label: t('Reopen'),
            icon: 'refresh',
            onPress: () => perform(t('Budget reopened'), moveTo('draft')),
          },
        manages &&
          reserved > 0 && {
            label: t('Record expense'),
            icon: 'receipt-outline',
            kind: 'primary',
            onPress: recordExpense,
          },
        manages && reserved > 0 && { label: t('Close budget'), icon: 'lock-open-outline', onPress: close },
        manages &&
          !!closedAt && {
            label: t('Undo closing'),
            icon: 'arrow-undo-outline',
            onPress: () => perform(t('The budget is open again'), ['budget unclose', id, {}]),
          },
      ]}
    >
      <BudgetNote budget={budget} contract={contract} />
      {lines.length > 0 && (
        <Section title={t('{count, plural, one {# line} other {# lines}}', { count: lines.length })} icon="list">
          <ShortList items={lines} first={30}>
            {(line, at) => <LineRow key={at} line={line} currency={contract.currency} />}
          </ShortList>
          <AmountRow strong label={t('Total')} amount={money(totalCents)} />
        </Section>
      )}
      {status === 'approved' && <SpendingHistory contract={contract} ofBudget={id} onEdit={setExpense} />}
      {source && isPdf(source.mime) && <FileView attachment={source} />}
      <Section title={t('Details')} icon="information" tone="green">
        <InfoRow
          icon="document-text-outline"
          label={t('Contract')}
          value={recordLabel(db, 'contract', contract.id)}
          onPress={() => nav.navigate('Contract', { id: contract.id })}
        />
        <InfoRow icon="wallet-outline" label={t('Contract balance')} value={money(balanceCents)} />
        <InfoRow icon="receipt-outline" label={t('Paid')} value={status === 'approved' ? money(spentCents) : null} />
        <InfoRow icon="calendar-outline" label={t('Closed on')} value={format.date(closedAt ?? null)} />
        <InfoRow
          icon="lock-closed-outline"
          label={t('Still reserved')}
          value={status === 'approved' ? money(reserved) : null}
        />
        {workOrderId && (
          <InfoRow
            icon="construct-outline"
            label={t('Work order')}
            value={
              recordLabel(past.view ?? db, 'workOrder', workOrderId) ??
              (past.state === 'whole' ? null : t('An older order'))
            }
            onPress={() => nav.navigate('WorkOrder', { id: workOrderId })}
          />
        )}
        <InfoRow
          icon="person-outline"
          label={t(coded('budget.addedBy', 'Added'))}
          value={dotted(userName(db, budget.createdBy), format.date(budget.createdAt))}
        />
      </Section>
      <Attachments parentType="budget" parentId={id} />
      {expense && <ExpenseSheet contract={contract} expense={expense} onClose={() => setExpense(undefined)} />}
    </DetailFrame>
  );
}
