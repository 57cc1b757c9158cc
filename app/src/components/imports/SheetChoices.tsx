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
import { useWidthClass } from '../../theme';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { Grid } from '../ui/Grid';
import { NumberInput } from '../ui/NumberInput';
import { Select } from '../ui/Select';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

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
  const { tablet } = useWidthClass();
  const [headerRow, setHeaderRow] = useState<number | null>(layout.headerRow);
  const vocabulary: Vocabulary = VOCABULARIES[kind];
  const { sheet } = layout;
  const chooseColumn = (field: string, heading: string) => {
    const others = Object.keys(vocabulary).map((each) => [
      each,
      layout.columns[each] === heading ? null : (layout.columns[each] ?? null),
    ]);
    const columns = { ...Object.fromEntries(others), [field]: heading || null };
    onChange({ ...options, sheet, headerRow: layout.headerRow, columns });
  };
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
      <Row style={{ alignItems: 'flex-end' }}>
        <Stack grow>
          <NumberInput label={t('Header row')} kind="whole" value={headerRow} onChange={setHeaderRow} />
        </Stack>
        <Button
          label={t('Use this row')}
          disabled={!headerRow}
          onPress={() => onChange({ ...options, sheet, headerRow: headerRow ?? undefined, columns: undefined })}
        />
      </Row>
      <Grid columns={tablet ? 2 : 1}>
        {Object.entries(vocabulary).map(([field, { label }]) => (
          <Select
            key={field}
            label={t('{label} column', { label })}
            options={[{ value: '', label: t(coded('import.noColumn', 'None')) }, ...asOptions(layout.headings)]}
            value={layout.columns[field] ?? ''}
            onChange={(heading) => chooseColumn(field, heading)}
          />
        ))}
      </Grid>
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
        {layout.sheets.length > 1
          ? t('Only the sheet “{sheet}” is read. Its header is in row {headerRow}.', {
              sheet: layout.sheet,
              headerRow: layout.headerRow,
            })
          : t('The header is in row {headerRow}.', { headerRow: layout.headerRow })}
      </Text>
      {changing ? (
        <Controls key={`${layout.sheet} ${layout.headerRow}`} {...props} />
      ) : (
        <Stack gap="xs">
          {Object.entries(layout.columns).map(([field, heading]) => (
            <Row key={field}>
              <Text variant="label" style={{ flex: 2 }}>
                {vocabulary[field] && t(vocabulary[field].label)}
              </Text>
              <Text style={{ flex: 3 }}>{heading}</Text>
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
