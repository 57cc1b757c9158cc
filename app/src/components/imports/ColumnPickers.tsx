import { coded, t, VOCABULARIES, type SheetKind, type SheetLayout, type Vocabulary } from '@fmm/core';
import { useWidthClass } from '../../theme';
import { dotted } from '../../utils/lists';
import { Grid } from '../ui/Grid';
import { Select } from '../ui/Select';

type Columns = Record<string, string | null>;

export const samplesUnder = ({ headings, samples }: SheetLayout, heading: string): string =>
  dotted(...(samples[headings.indexOf(heading)] ?? [])) || t(coded('import.emptyColumn', 'Empty'));

interface ColumnPickersProps {
  kind: SheetKind;
  layout: SheetLayout;
  columns: Columns;
  /** Offers only these fields. */
  fields?: readonly string[];
  onChange: (columns: Columns) => void;
}

/** A column for each field, with a few of its cells under the choice. */
export function ColumnPickers({ kind, layout, columns, fields, onChange }: ColumnPickersProps) {
  const { tablet } = useWidthClass();
  const vocabulary: Vocabulary = VOCABULARIES[kind];
  const offered = Object.entries(vocabulary).filter(
    ([field, { exportOnly }]) => fields?.includes(field) ?? !exportOnly,
  );
  const options = [
    { value: '', label: t(coded('import.noColumn', 'None')) },
    ...layout.headings.map((heading) => ({ value: heading, label: heading })),
  ];
  const choose = (field: string, heading: string) => {
    const named = new Set([...offered.map(([each]) => each), ...Object.keys(columns)]);
    const others = [...named].map((each) => [each, columns[each] === heading ? null : (columns[each] ?? null)]);
    onChange({ ...Object.fromEntries(others), [field]: heading || null });
  };
  return (
    <Grid columns={tablet ? 2 : 1}>
      {offered.map(([field, { label }]) => {
        const heading = columns[field] ?? '';
        return (
          <Select
            key={field}
            label={t('{label} column', { label })}
            hint={heading ? samplesUnder(layout, heading) : undefined}
            options={options}
            value={heading}
            onChange={(next) => choose(field, next)}
          />
        );
      })}
    </Grid>
  );
}
