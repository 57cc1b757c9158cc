import { isDateInterval, t, type SheetQuestion } from '@fmm/core';
import { useState } from 'react';
import { Button } from '../ui/Button';
import { Input } from '../ui/Input';
import type { AnswerProps } from './ProposedAnswers';

/** The interval for rows that give a due date and none, typed as a file would have it. */
export function IntervalAnswer({ asked, options, onChange }: AnswerProps & { asked?: SheetQuestion }) {
  const [interval, setTyped] = useState(options.interval ?? t('12 months'));
  const [tried, setTried] = useState(false);
  const example = t('Such as 90 days, 6 months or 1 year');
  const use = () => (isDateInterval(interval) ? onChange({ ...options, interval }) : setTried(true));
  return (
    <>
      <Input
        label={t('Interval for rows that have none')}
        hint={example}
        error={tried && !isDateInterval(interval) ? example : undefined}
        value={interval}
        onChangeText={setTyped}
        onSubmitEditing={use}
      />
      {(asked || interval !== options.interval) && (
        <Button kind="primary" label={t('Use this interval')} onPress={use} />
      )}
    </>
  );
}
