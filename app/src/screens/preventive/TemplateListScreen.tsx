import { byTitle, counted, intervalText, plansFromTemplate, startersBeside, textSearch, type Routine } from '@fmm/core';
import { useState } from 'react';
import { ListFrame } from '../../components/frames/ListFrame';
import { TEMPLATE_ICON } from '../../components/preventive/plan-look';
import { useNav } from '../../hooks/useNav';
import { useRecordPane } from '../../hooks/useRecordPane';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import type { BadgeLook } from '../../types/look';
import { TemplateDetail } from './TemplateScreen';

type Listed = Routine & { id: string; starter?: boolean };

const search = textSearch<Listed>((each) => [each.title, each.instructions]);

/** None is left unsaid, since there may be plans in units that the person doesn't see. */
const plansBadge = (count: number): BadgeLook | false => count > 0 && { label: counted(count, 'plan'), tone: 'blue' };

export function TemplateListScreen() {
  const nav = useNav();
  const db = useRecords();
  const mayAdd = useRoleMay()('planTemplate create');
  const [query, setQuery] = useState('');
  const { openId, open } = useRecordPane((id) => nav.navigate('Template', { id }));
  const own = [...db.all('planTemplate')].sort(byTitle);
  const starters = mayAdd ? startersBeside(own) : [];
  return (
    <ListFrame<Listed>
      title="Templates"
      subtitle="One routine for many machines"
      count={{ count: own.length, label: 'Saved', icon: TEMPLATE_ICON, tone: 'green' }}
      search={{ placeholder: 'Search templates', value: query, onChange: setQuery }}
      onClearFilters={!!query && (() => setQuery(''))}
      items={search([...own, ...starters], query)}
      groupOf={({ starter }) => (starter ? 'Starters to adapt' : 'Your templates')}
      row={({ id, starter, ...routine }) => ({
        icon: starter ? 'bulb' : TEMPLATE_ICON,
        tone: starter ? 'amber' : 'green',
        title: routine.title,
        facts: [intervalText(routine), counted(routine.checklist.length, 'step')],
        badges: [!starter && plansBadge(plansFromTemplate(db, id).length)],
        pending: db.isPending('planTemplate', id),
        current: id === openId,
        onPress: () => (starter ? nav.navigate('TemplateForm', { starter: id }) : open(id)),
      })}
      empty={{
        icon: 'copy-outline',
        title: 'No templates yet',
        message: 'They show here once a manager has made one.',
      }}
      add={mayAdd && { label: 'Add template', onPress: () => nav.navigate('TemplateForm') }}
      pane={openId && <TemplateDetail key={openId} id={openId} />}
    />
  );
}
