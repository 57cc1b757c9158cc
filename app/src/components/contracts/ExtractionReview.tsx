import {
  attachmentName,
  formatMoney,
  NO_VALUES_FOUND,
  t,
  type Attachment,
  type BudgetLine,
  type Extraction,
} from '@fmm/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useExtraction } from '../../hooks/contracts/useExtraction';
import { dotted } from '../../utils/lists';
import { useFormField } from '../form/fields';
import { SheetChoices } from '../imports/SheetChoices';
import { SheetQuestions } from '../imports/SheetQuestions';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Section } from '../ui/Card';
import { Loading } from '../ui/Loading';
import { ShortList } from '../ui/ShortList';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { LineEditor } from './LineEditor';

type ReviewedLine = BudgetLine & { row?: number };

function SkippedRows({ skipped, currency }: Pick<Extraction, 'skipped'> & { currency: string }) {
  const { value: lines, onChange } = useFormField<ReviewedLine[]>('lines');
  const included = new Set(lines.map(({ row }) => row));
  // Rows that carry an amount come first: those are the ones to check.
  const left = skipped.filter(({ row }) => !included.has(row)).sort((a, b) => Number(!a.line) - Number(!b.line));
  if (left.length === 0) return null;
  return (
    <Section
      title={t('{count, plural, one {# row skipped} other {# rows skipped}}', { count: left.length })}
      icon="remove"
      tone="grey"
    >
      <ShortList items={left}>
        {({ row, text, reason, line }) => (
          <Row key={row}>
            <Stack grow gap="xs">
              <Text variant="label">
                {dotted(text, line && formatMoney(line.totalCents, currency)) || t('Row {row}', { row })}
              </Text>
              <Text variant="small" tone="secondary">
                {t('Row {row}: {reason}', { row, reason })}
              </Text>
            </Stack>
            {line && (
              <Button
                kind="quiet"
                label={t('Include row {row}', { row })}
                onPress={() => onChange([...lines, { ...line, row }])}
              />
            )}
          </Row>
        )}
      </ShortList>
    </Section>
  );
}

/** Fills a budget's form from its spreadsheet, and shows how the file was read. */
export function ExtractionReview({ source, currency }: { source: Attachment; currency: string }) {
  const { value: lines, onChange } = useFormField<ReviewedLine[]>('lines');
  const [asked, setAsked] = useState(false);
  // Lines that were saved or typed are only replaced on request.
  const wanted = asked || lines.length === 0;
  const { extraction, options, setOptions, offline, reading, problem, retry } = useExtraction(source, wanted);
  const [taken, setTaken] = useState<Extraction>();
  if (extraction && wanted && extraction !== taken) {
    setTaken(extraction);
    setAsked(true);
  }
  const fill = useEffectEvent((found: Extraction) => onChange(found.questions.length > 0 ? [] : found.lines));
  useEffect(() => {
    if (taken) fill(taken);
  }, [taken]);

  const empty = taken?.lines.length === 0 && taken.questions.length === 0;
  return (
    <>
      {wanted && !taken && offline && (
        <Callout tone="amber">
          {t(
            '{attachment} is kept with this budget, but extraction needs the server. Its lines are read when you are here with a connection, or you can type them.',
            { attachment: attachmentName(source) },
          )}
        </Callout>
      )}
      {wanted && !offline && !reading && !!problem && (
        <Stack gap="sm">
          <Callout tone="red">{problem}</Callout>
          <Button label={t('Try again')} icon="refresh" onPress={retry} />
        </Stack>
      )}
      {reading && <Loading message={t('Reading the file')} />}
      {empty && <Callout tone="amber">{t(NO_VALUES_FOUND)}</Callout>}
      {!!taken?.withoutTotal && !options.multiply && (
        <Button
          label={t('Fill in quantity × price for {count, plural, one {# row} other {# rows}}', {
            count: taken.withoutTotal,
          })}
          icon="calculator-outline"
          onPress={() => setOptions({ ...options, multiply: true })}
        />
      )}
      {taken?.notes.map((note) => (
        <Callout key={note}>{note}</Callout>
      ))}
      {taken && (
        <SheetQuestions
          kind="budget"
          layout={taken}
          questions={taken.questions}
          options={options}
          onChange={setOptions}
        />
      )}
      <LineEditor
        currency={currency}
        printedTotalCents={taken?.questions.length ? undefined : taken?.printedTotalCents}
      />
      {taken && <SkippedRows skipped={taken.skipped} currency={currency} />}
      {taken && <SheetChoices kind="budget" layout={taken} options={options} onChange={setOptions} open={empty} />}
      {taken && (
        <Text variant="small" tone="secondary">
          {t('Changing the sheet, header or columns reads the lines afresh.')}
        </Text>
      )}
      {!wanted && <Button label={t('Replace the lines from the file')} icon="refresh" onPress={() => setAsked(true)} />}
    </>
  );
}
