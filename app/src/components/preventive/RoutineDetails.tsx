import { estimateText, PRIORITY_NAMES, limitsText, type Routine } from '@fmm/core';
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
      <Section title="The work" icon="construct" tone="amber">
        <InfoRow icon="reader-outline" label="Instructions" value={instructions} />
        <InfoRow icon="flag-outline" label="Priority" value={PRIORITY_NAMES[priority]} />
        <InfoRow
          icon="hourglass-outline"
          label="Estimated time"
          value={estimatedMinutes && estimateText(estimatedMinutes)}
        />
        {children}
      </Section>
      {checklist.length > 0 && (
        <Section title="Checklist" icon="list">
          {checklist.map((step) => (
            <InfoRow
              key={step.id}
              icon={STEP_LOOKS[step.kind].icon}
              label={dotted(STEP_LOOKS[step.kind].label, limitsText(step) ?? step.unit, step.required && 'Required')}
              value={step.text}
            />
          ))}
        </Section>
      )}
    </>
  );
}
