import { coded, planCount, t, type ImportedTask } from '@fmm/core';
import { useChecklistOptions } from '../../hooks/imports/useChecklistOptions';
import { dotted } from '../../utils/lists';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { Select } from '../ui/Select';
import { ShortList } from '../ui/ShortList';
import { Text } from '../ui/Text';
import type { AnswerProps } from './ProposedAnswers';

/** Offers a template's checklist for each task that gets new plans. */
export function TaskChecklists({ tasks = [], options, onChange }: AnswerProps & { tasks?: ImportedTask[] }) {
  const templates = useChecklistOptions();
  if (tasks.length === 0) return null;
  const chosen = new Map(Object.entries(options.checklists ?? {}));
  const choose = (more: [string, string | null][]) =>
    onChange({ ...options, checklists: Object.fromEntries([...chosen, ...more]) });
  const suggested = tasks.filter(({ name, proposed }) => proposed && !chosen.has(name));
  return (
    <Section title={t('Checklists')} icon="list" tone="green">
      <Text tone="secondary">{t("A task's new plans can take their steps from a template.")}</Text>
      {suggested.length > 0 && (
        <Button
          label={t('Use the suggested checklists')}
          icon="sparkles-outline"
          onPress={() => choose(suggested.map(({ name, proposed }) => [name, proposed]))}
        />
      )}
      <ShortList items={tasks} first={6}>
        {({ name, plans, proposed }) => {
          const title = !chosen.get(name) && templates.find(({ value }) => value === proposed)?.label;
          return (
            <Select
              key={name}
              label={name}
              hint={dotted(planCount(plans), title && t('Suggested: {title}', { title }))}
              options={[{ value: '', label: t(coded('import.noChecklist', 'No checklist')) }, ...templates]}
              value={chosen.get(name) ?? ''}
              onChange={(id) => choose([[name, id || null]])}
            />
          );
        }}
      </ShortList>
    </Section>
  );
}
