import {
  AS_VEHICLE_STATUS,
  ASSET_STATUS_NAMES,
  ASSET_STATUSES,
  t,
  VEHICLE_STATUS_NAMES,
  type AssetStatus,
  type Extraction,
  type SheetKind,
  type SheetLayout,
  type SheetOptions,
  type SheetQuestion,
} from '@fmm/core';
import { useState } from 'react';
import { useWidthClass } from '../../theme';
import { Button } from '../ui/Button';
import { CheckRow } from '../ui/CheckRow';
import { Grid } from '../ui/Grid';
import { Select } from '../ui/Select';
import { ColumnPickers } from './ColumnPickers';

export interface AnswerProps {
  options: SheetOptions;
  onChange: (options: SheetOptions) => void;
}

type ColumnAnswerProps = AnswerProps & { kind: SheetKind; layout: SheetLayout; asked: SheetQuestion };

/** The proposed columns, to be changed or accepted. */
export function ColumnAnswer({ kind, layout, asked, options, onChange }: ColumnAnswerProps) {
  const [columns, setColumns] = useState(asked.proposed as NonNullable<SheetOptions['columns']>);
  const { sheet, headerRow } = layout;
  return (
    <>
      <ColumnPickers kind={kind} layout={layout} fields={asked.fields} columns={columns} onChange={setColumns} />
      <Button
        kind="primary"
        label={t('Use these columns')}
        onPress={() => onChange({ ...options, sheet, headerRow, columns: { ...options.columns, ...columns } })}
      />
    </>
  );
}

/** A vehicle that was disposed of is kept as an inactive one, and gets no plans. */
const statusName = (kind: SheetKind, status: AssetStatus): string =>
  t(
    kind === 'vehicles' && status !== 'disposed'
      ? VEHICLE_STATUS_NAMES[AS_VEHICLE_STATUS[status]]
      : ASSET_STATUS_NAMES[status],
  );

/** A status for each of the file's words. Proposals wait to be accepted; after that a change counts at once. */
export function StatusAnswer({
  kind,
  asked,
  options,
  onChange,
}: AnswerProps & { kind: SheetKind; asked?: SheetQuestion }) {
  const { tablet } = useWidthClass();
  const [draft, setDraft] = useState(asked?.proposed as SheetOptions['statuses']);
  const statuses = { ...options.statuses, ...draft };
  const answer = (next: typeof statuses) => onChange({ ...options, statuses: next });
  return (
    <>
      <Grid columns={tablet ? 2 : 1}>
        {Object.entries(statuses).map(([word, status]) => (
          <Select
            key={word}
            label={t('“{word}” means', { word })}
            options={ASSET_STATUSES.map((value) => ({ value, label: statusName(kind, value) }))}
            value={status}
            onChange={(next) => (asked ? setDraft : answer)({ ...statuses, [word]: next })}
          />
        ))}
      </Grid>
      {asked && <Button kind="primary" label={t('Use these statuses')} onPress={() => answer(statuses)} />}
    </>
  );
}

/** For each row of a budget that equals its neighbours' sum, whether it is one. */
export function SumAnswer({ rows, options, onChange }: AnswerProps & { rows: Extraction['maybeSums'] }) {
  return rows.flatMap(({ row, text }) =>
    [true, false].map((isSum) => (
      <CheckRow
        key={`${row} ${isSum}`}
        radio
        label={isSum ? t('“{text}” is a total', { text }) : t('“{text}” is a line of its own', { text })}
        detail={t('Row {row}', { row })}
        checked={options.sums?.[row] === isSum}
        onChange={() => onChange({ ...options, sums: { ...options.sums, [row]: isSum } })}
      />
    )),
  );
}
