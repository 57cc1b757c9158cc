import {
  commands,
  compareKeys,
  formatNumber,
  mayCarryOut,
  orderCostCents,
  t,
  type CostLine,
  type Payload,
  type WorkOrder,
} from '@fmm/core';
import { useState } from 'react';
import { useChanges } from '../../hooks/useChanges';
import { useDeleteTool } from '../../hooks/useDeleteTool';
import { useFormat } from '../../hooks/useFormat';
import { useOrganisation, useRecords } from '../../hooks/useRecords';
import { dotted } from '../../utils/lists';
import { newId } from '../../utils/new-id';
import { AmountRow } from '../contracts/AmountRow';
import { NumberField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { IconButton } from '../ui/Button';
import { Section } from '../ui/Card';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

function CostRow({ line }: { line: CostLine }) {
  const format = useFormat();
  const pending = useRecords().isPending('costLine', line.id);
  const remove = useDeleteTool('costLine', line.id);
  const mayRemove = useChanges().allows(['costLine delete', line.id, {}]);
  return (
    <Row gap="sm">
      <Stack grow>
        <AmountRow
          label={line.description}
          detail={dotted(
            `${formatNumber(line.qty, 3)} × ${format.money(line.unitPriceCents)}`,
            pending && t('Pending'),
          )}
          amount={format.money(line.totalCents)}
        />
      </Stack>
      {remove && mayRemove && (
        <IconButton {...remove} label={t('Remove {description}', { description: line.description })} />
      )}
    </Row>
  );
}

export function OrderCosts({ order }: { order: WorkOrder }) {
  const db = useRecords();
  const { currency } = useOrganisation();
  const { save } = useChanges();
  const [adding, setAdding] = useState(false);
  const lines = [...db.find('costLine', 'workOrderId', order.id)].sort((a, b) => compareKeys(a.createdAt, b.createdAt));
  return (
    <Section
      title={t('Costs')}
      icon="cash"
      tone="amber"
      action={mayCarryOut(db.actor, order) && { label: t('Add cost'), icon: 'add', onPress: () => setAdding(true) }}
    >
      {lines.map((line) => (
        <CostRow key={line.id} line={line} />
      ))}
      {lines.length === 0 ? (
        <Text tone="secondary">{t('No parts or labour yet.')}</Text>
      ) : (
        <Text variant="strong">
          {t('Total {amount}', { amount: { cents: orderCostCents(db, order.id), currency } })}
        </Text>
      )}
      {adding && (
        <FormSheet<Record<string, unknown>>
          title={t('Add cost')}
          initial={{ workOrderId: order.id, description: null, qty: 1, unitPriceCents: null }}
          schema={commands['costLine create'].payload}
          onSave={(values) => save(['costLine create', newId(), values as Payload<'costLine create'>])}
          onClose={() => setAdding(false)}
        >
          <TextField name="description" label={t('Description')} />
          <NumberField name="qty" label={t('Quantity')} />
          <NumberField name="unitPriceCents" label={t('Unit price ({currency})', { currency })} kind="money" />
        </FormSheet>
      )}
    </Section>
  );
}
