import { formatMoney, lineProblem, linesTotal, mendLine, t, type BudgetLine, type Mend } from '@fmm/core';
import { useMemo, useState } from 'react';
import { useFormField } from '../form/fields';
import { Button, ButtonRow, IconButton } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Section } from '../ui/Card';
import { ShortList } from '../ui/ShortList';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { AmountRow } from './AmountRow';
import { LineRow } from './LineRow';
import { LineSheet } from './LineSheet';

/** The `lines` of a budget's form: edit, add, remove and mend. */
export function LineEditor({ currency, printedTotalCents }: { currency: string; printedTotalCents?: number }) {
  const { value: lines, onChange } = useFormField<BudgetLine[]>('lines');
  const [editing, setEditing] = useState<number>();
  const problems = useMemo(() => lines.map(lineProblem), [lines]);
  const marked = problems.filter(Boolean).length;
  const total = linesTotal(lines);
  const replace = (at: number, ...next: BudgetLine[]) =>
    onChange([...lines.slice(0, at), ...next, ...lines.slice(at + 1)]);
  const mendAll = (how: Mend) => () => onChange(lines.map((line) => mendLine(line, how)));

  return (
    <Section
      title={
        lines.length > 0
          ? t('{count, plural, one {# draft line} other {# draft lines}}', { count: lines.length })
          : t('Lines')
      }
      icon="list"
    >
      {marked > 0 && (
        <Callout tone="amber">
          {t(
            '{count, plural, one {# line} other {# lines}} must be mended: the total is not quantity × price. Keep the supplier’s total as a single item, or recompute it.',
            { count: marked },
          )}
        </Callout>
      )}
      {marked > 1 && (
        <ButtonRow
          actions={[
            { label: t('Keep all totals'), onPress: mendAll('keepTotal') },
            { label: t('Recompute all'), onPress: mendAll('recompute') },
          ]}
        />
      )}
      <ShortList items={lines} first={50}>
        {(line, at) => (
          <Stack key={at} gap="sm">
            <Row gap="xs">
              <Stack grow>
                <LineRow line={line} currency={currency} />
              </Stack>
              <IconButton
                label={t('Edit line {number}', { number: at + 1 })}
                icon="create-outline"
                onPress={() => setEditing(at)}
              />
            </Row>
            {!!problems[at] && (
              <>
                <Text variant="small" tone="red">
                  {t(problems[at])}
                </Text>
                <ButtonRow
                  actions={[
                    { label: t('Keep total'), onPress: () => replace(at, mendLine(line, 'keepTotal')) },
                    { label: t('Recompute'), onPress: () => replace(at, mendLine(line, 'recompute')) },
                  ]}
                />
              </>
            )}
          </Stack>
        )}
      </ShortList>
      <Button label={t('Add line')} icon="add" onPress={() => setEditing(lines.length)} />
      <AmountRow strong label={t('Total')} amount={formatMoney(total, currency)} />
      {printedTotalCents !== undefined && printedTotalCents !== total && (
        <Callout tone="amber">
          {t('The file prints a total of {printed}, but these lines add up to {sum}.', {
            printed: formatMoney(printedTotalCents, currency),
            sum: formatMoney(total, currency),
          })}
        </Callout>
      )}
      {editing !== undefined && (
        <LineSheet
          line={lines[editing]}
          currency={currency}
          onSave={(line) => replace(editing, line)}
          onRemove={() => {
            replace(editing);
            setEditing(undefined);
          }}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}
