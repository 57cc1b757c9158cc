import { coded, estimateText, limitsText, PRIORITY_NAMES, t, type Routine } from '@fmm/core';
import type { ReactNode } from 'react';
import { dotted } from '../../utils/lists';
import { Section } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { STEP_LOOKS } from './plan-look';

/** The work of a plan or a template, with its checklist. `children` are further rows about the work. */
export function RoutineDetails({ routine, children }: { routine: Routine; children?: ReactNode }) {
  const { instructions, priority, estimatedMinutes, checklist } = routine;
  return (
    <>
      <Section title={t('The work')} icon="construct" tone="amber">
        <InfoRow icon="reader-outline" label={t('Instructions')} value={instructions} />
        <InfoRow icon="flag-outline" label={t('Priority')} value={t(PRIORITY_NAMES[priority])} />
        <InfoRow
          icon="hourglass-outline"
          label={t('Estimated time')}
          value={estimatedMinutes && estimateText(estimatedMinutes)}
        />
        {children}
      </Section>
      {checklist.length > 0 && (
        <Section title={t('Checklist')} icon="list">
          {checklist.map((step) => (
            <InfoRow
              key={step.id}
              icon={STEP_LOOKS[step.kind].icon}
              label={dotted(
                t(STEP_LOOKS[step.kind].label),
                limitsText(step) ?? step.unit,
                step.required && t(coded('step.required', 'Required')),
              )}
              value={step.text}
            />
          ))}
        </Section>
      )}
    </>
  );
}
