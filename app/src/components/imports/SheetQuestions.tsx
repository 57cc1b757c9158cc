import {
  phrase,
  t,
  type Extraction,
  type Message,
  type SheetKind,
  type SheetLayout,
  type SheetOptions,
  type SheetQuestion,
} from '@fmm/core';
import { useState } from 'react';
import { useUnitOptions } from '../../hooks/useUnitOptions';
import { Callout } from '../ui/Callout';
import { Section } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { ChoiceButton } from '../ui/ChoiceButton';
import { Labelled } from '../ui/Input';
import { OptionSheet } from '../ui/OptionSheet';
import { Stack } from '../ui/Stack';
import { IntervalAnswer } from './IntervalAnswer';
import { ColumnAnswer, StatusAnswer, SumAnswer } from './ProposedAnswers';

const ANSWERS: Record<'dateOrder' | 'decimalMark', { value: string; label: Message; detail: Message }[]> = {
  dateOrder: [
    { value: 'dmy', label: phrase('Day first'), detail: phrase('01/02/2024 is 1 February') },
    { value: 'mdy', label: phrase('Month first'), detail: phrase('01/02/2024 is 2 January') },
  ],
  decimalMark: [
    { value: '.', label: phrase('Decimal point'), detail: phrase('As in 1,234.56') },
    { value: ',', label: phrase('Decimal comma'), detail: phrase('As in 1.234,56') },
  ],
};

interface SheetQuestionsProps {
  kind: SheetKind;
  layout: SheetLayout & Partial<Pick<Extraction, 'maybeSums'>>;
  questions: readonly SheetQuestion[];
  options: SheetOptions;
  onChange: (options: SheetOptions) => void;
  /** Offers a default unit even though nothing asks for one. */
  offerUnit?: boolean;
}

function DefaultUnit({ options, onChange }: Pick<SheetQuestionsProps, 'options' | 'onChange'>) {
  const units = useUnitOptions('all');
  const [open, setOpen] = useState(false);
  const { defaultUnitId } = options;
  return (
    <Labelled label={t('Default unit')} hint={t('For new records whose row names no unit')}>
      <ChoiceButton
        label={t('Default unit')}
        text={units.find(({ value }) => value === defaultUnitId)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={t('Default unit')}
          options={units}
          chosen={defaultUnitId ? [defaultUnitId] : []}
          onChange={([id]) => onChange({ ...options, defaultUnitId: id })}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}

/** What the file leaves open. An answer stays in view, so that it can be changed. */
export function SheetQuestions({ kind, layout, questions, options, onChange, offerUnit }: SheetQuestionsProps) {
  const shown = (['columns', 'defaultUnitId', 'dateOrder', 'decimalMark', 'statuses', 'interval', 'sums'] as const)
    .map((option) => ({ option, asked: questions.find((question) => question.option === option) }))
    .filter(
      ({ option, asked }) =>
        asked || (option !== 'columns' && options[option]) || (option === 'defaultUnitId' && offerUnit),
    );
  if (shown.length === 0) return null;
  return (
    <Section title={t('Questions')} icon="help" tone="amber">
      {shown.map(({ option, asked }) => (
        <Stack key={option} gap="sm">
          {asked && <Callout tone="amber">{asked.message}</Callout>}
          {option === 'columns' && asked && (
            <ColumnAnswer
              key={JSON.stringify(asked)}
              kind={kind}
              layout={layout}
              asked={asked}
              options={options}
              onChange={onChange}
            />
          )}
          {option === 'statuses' && (
            <StatusAnswer key={JSON.stringify(asked)} kind={kind} asked={asked} options={options} onChange={onChange} />
          )}
          {option === 'interval' && <IntervalAnswer asked={asked} options={options} onChange={onChange} />}
          {option === 'sums' && <SumAnswer rows={layout.maybeSums ?? []} options={options} onChange={onChange} />}
          {option === 'defaultUnitId' && <DefaultUnit options={options} onChange={onChange} />}
          {(option === 'dateOrder' || option === 'decimalMark') &&
            ANSWERS[option].map(({ value, label, detail }) => (
              <CheckRow
                key={value}
                radio
                label={t(label)}
                detail={t(detail)}
                checked={options[option] === value}
                onChange={() => onChange({ ...options, [option]: value })}
              />
            ))}
        </Stack>
      ))}
    </Section>
  );
}
