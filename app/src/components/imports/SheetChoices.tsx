import {
  coded,
  t,
  VOCABULARIES,
  type SheetKind,
  type SheetLayout,
  type SheetOptions,
  type Vocabulary,
} from '@fmm/core';
import { useState } from 'react';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { NumberInput } from '../ui/NumberInput';
import { Select } from '../ui/Select';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ColumnPickers, samplesUnder } from './ColumnPickers';

interface SheetChoicesProps {
  kind: SheetKind;
  layout: SheetLayout;
  options: SheetOptions;
  onChange: (options: SheetOptions) => void;
  /** Shows the controls from the start, where nothing can go on without them. */
  open?: boolean;
}

const asOptions = (names: readonly string[]) => names.map((name) => ({ value: name, label: name }));

function Controls({ kind, layout, options, onChange }: SheetChoicesProps) {
  const [headerRow, setHeaderRow] = useState<number | null>(layout.headerRow);
  const { sheet } = layout;
  return (
    <>
      {layout.sheets.length > 1 && (
        <Select
          label={t(coded('import.sheet', 'Sheet'))}
          options={asOptions(layout.sheets)}
          value={sheet}
          onChange={(next) => onChange({ ...options, sheet: next, headerRow: undefined, columns: undefined })}
        />
      )}
      <Row>
        <Stack grow>
          <NumberInput
            label={t('Header row')}
            hint={t('0 if there is none')}
            kind="whole"
            value={headerRow}
            onChange={setHeaderRow}
          />
        </Stack>
        <Button
          label={t('Use this row')}
          disabled={headerRow === null}
          onPress={() => onChange({ ...options, sheet, headerRow: headerRow ?? undefined, columns: undefined })}
        />
      </Row>
      <ColumnPickers
        kind={kind}
        layout={layout}
        columns={layout.columns}
        onChange={(columns) => onChange({ ...options, sheet, headerRow: layout.headerRow, columns })}
      />
    </>
  );
}

/** Which sheet, header row and columns were taken from a file, with the means to change them. */
export function SheetChoices(props: SheetChoicesProps) {
  const { kind, layout } = props;
  const [changing, setChanging] = useState(props.open);
  const vocabulary: Vocabulary = VOCABULARIES[kind];
  return (
    <Section
      title={t('Columns')}
      icon="grid"
      tone="violet"
      action={!changing && { label: t('Change'), onPress: () => setChanging(true) }}
    >
      <Text tone="secondary">
        {layout.headerRow === 0
          ? t('The file has no header, so every row is read.')
          : layout.sheets.length > 1
            ? t('Only the sheet “{sheet}” is read. Its header is in row {headerRow}.', {
                sheet: layout.sheet,
                headerRow: layout.headerRow,
              })
            : t('The header is in row {headerRow}.', { headerRow: layout.headerRow })}
      </Text>
      {changing ? (
        <Controls key={`${layout.sheet} ${layout.headerRow}`} {...props} />
      ) : (
        <Stack gap="sm">
          {Object.entries(layout.columns).map(([field, heading]) => (
            <Row key={field} style={{ alignItems: 'flex-start' }}>
              <Text variant="label" style={{ flex: 2 }}>
                {vocabulary[field] && t(vocabulary[field].label)}
              </Text>
              <Stack gap="xs" style={{ flex: 3, minWidth: 0 }}>
                <Text>{heading}</Text>
                <Text variant="small" tone="secondary" numberOfLines={1}>
                  {samplesUnder(layout, heading)}
                </Text>
              </Stack>
            </Row>
          ))}
        </Stack>
      )}
      {layout.ignored.length > 0 && (
        <Text variant="small" tone="secondary">
          {t('Ignored: {headings}', { headings: layout.ignored.join(', ') })}
        </Text>
      )}
    </Section>
  );
}
