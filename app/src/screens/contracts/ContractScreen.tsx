import {
  choiceName,
  CONTRACT_STATUS_NAMES,
  contractStanding,
  phrase,
  t,
  type ContractStatus,
  type Expense,
  type Message,
} from '@fmm/core';
import { useState } from 'react';
import { Attachments } from '../../components/attachments/Attachments';
import { AdjustmentSheet } from '../../components/contracts/AdjustmentSheet';
import { contractBadge, overrunBadge } from '../../components/contracts/contract-look';
import { ContractBalance } from '../../components/contracts/ContractBalance';
import { ContractAdjustments, ContractBudgets, SpendingHistory } from '../../components/contracts/ContractEntries';
import { ContractPlans } from '../../components/contracts/ContractPlans';
import { ExpenseSheet } from '../../components/contracts/ExpenseSheet';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { NotFound } from '../../components/frames/NotFound';
import { useLeave } from '../../components/frames/TopBar';
import { ButtonRow } from '../../components/ui/Button';
import { Section } from '../../components/ui/Card';
import { Columns } from '../../components/ui/Columns';
import { InfoRow } from '../../components/ui/InfoRow';
import { useBudgetUpload } from '../../hooks/contracts/useBudgetUpload';
import { useChanges } from '../../hooks/useChanges';
import { useDeleteTool } from '../../hooks/useDeleteTool';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';

const STATUS_ACTIONS: [to: ContractStatus, label: Message][] = [
  ['active', phrase('Make active')],
  ['suspended', phrase('Suspend')],
  ['closed', phrase('Close contract')],
];

export const ContractScreen = ({ route }: ScreenProps<'Contract'>) => (
  <ContractDetail key={route.params.id} id={route.params.id} />
);

export function ContractDetail({ id }: { id: string }) {
  const nav = useNav();
  const db = useRecords();
  const format = useFormat();
  const manages = useRoleMay()('contract update');
  const { perform } = useChanges();
  const upload = useBudgetUpload(id);
  const deleteTool = useDeleteTool('contract', id, useLeave());
  const [expense, setExpense] = useState<Partial<Expense>>();
  const [adjusting, setAdjusting] = useState(false);
  const contract = db.get('contract', id);
  if (!contract) return <NotFound entity="contract" />;

  const { status } = contract;
  const uploadBudget = async () => {
    const budgetId = await upload();
    if (budgetId) nav.navigate('BudgetForm', { id: budgetId });
  };
  const statusActions = STATUS_ACTIONS.filter(([to]) => to !== status).map(([to, label]) => ({
    label: t(label),
    onPress: () =>
      perform(t('The contract is {status}', { status: choiceName(to) }), ['contract status', id, { from: status, to }]),
  }));

  return (
    <DetailFrame
      icon="document-text"
      title={contract.supplierName}
      subtitle={contract.number}
      badges={[contractBadge(status), contractStanding(db, contract).overrunCents > 0 && overrunBadge()]}
      pending={db.isPending('contract', id)}
      tools={[
        manages && { label: t('Edit'), icon: 'create-outline', onPress: () => nav.navigate('ContractForm', { id }) },
        deleteTool,
      ]}
      actions={
        manages
          ? [
              { label: t('Upload budget'), icon: 'cloud-upload-outline', kind: 'primary', onPress: uploadBudget },
              {
                label: t('Type a budget'),
                icon: 'list',
                onPress: () => nav.navigate('BudgetForm', { contractId: id }),
              },
              { label: t('Add expense'), icon: 'receipt-outline', onPress: () => setExpense({}) },
              { label: t('Adjust value'), icon: 'swap-vertical', onPress: () => setAdjusting(true) },
            ]
          : []
      }
    >
      <Columns
        first={
          <>
            <ContractBalance contract={contract} />
            <ContractBudgets contract={contract} />
            <ContractPlans contract={contract} />
          </>
        }
        second={
          <>
            <SpendingHistory contract={contract} onEdit={setExpense} />
            <ContractAdjustments contract={contract} />
            <Section title={t('Details')} icon="information">
              <InfoRow icon="flag-outline" label={t('Status')} value={t(CONTRACT_STATUS_NAMES[status])} />
              <InfoRow icon="card-outline" label={t('Tax number')} value={contract.supplierTaxId} />
              <InfoRow icon="calendar-outline" label={t('Starts')} value={format.date(contract.startDate)} />
              <InfoRow icon="calendar-outline" label={t('Ends')} value={format.date(contract.endDate)} />
              {manages && <ButtonRow actions={statusActions} />}
            </Section>
            <Attachments parentType="contract" parentId={id} />
          </>
        }
      />
      {expense && <ExpenseSheet contract={contract} expense={expense} onClose={() => setExpense(undefined)} />}
      {adjusting && <AdjustmentSheet contract={contract} onClose={() => setAdjusting(false)} />}
    </DetailFrame>
  );
}
