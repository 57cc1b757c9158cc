import {
  coded,
  intervalText,
  planCount,
  plansFromTemplate,
  startersBeside,
  t,
  templatesByTitle,
  textSearch,
  type Routine,
} from '@fmm/core';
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
const plansBadge = (count: number): BadgeLook | false => count > 0 && { label: planCount(count), tone: 'blue' };

export function TemplateListScreen() {
  const nav = useNav();
  const db = useRecords();
  const mayAdd = useRoleMay()('planTemplate create');
  const [query, setQuery] = useState('');
  const { openId, open } = useRecordPane((id) => nav.navigate('Template', { id }));
  const own = templatesByTitle(db);
  const starters = mayAdd ? startersBeside(own) : [];
  return (
    <ListFrame<Listed>
      title={t('Templates')}
      subtitle={t('One routine for many machines')}
      count={{ count: own.length, label: t(coded('templates.saved', 'Saved')), icon: TEMPLATE_ICON, tone: 'green' }}
      tools={[
        { label: t('Working days and holidays'), icon: 'calendar-outline', onPress: () => nav.navigate('WorkingDays') },
      ]}
      search={{ placeholder: t('Search templates'), value: query, onChange: setQuery }}
      onClearFilters={!!query && (() => setQuery(''))}
      items={search([...own, ...starters], query)}
      groupOf={({ starter }) => (starter ? t('Starters to adapt') : t('Your templates'))}
      row={({ id, starter, ...routine }) => ({
        icon: starter ? 'bulb' : TEMPLATE_ICON,
        tone: starter ? 'amber' : 'green',
        title: routine.title,
        facts: [
          intervalText(routine),
          t('{count, plural, one {# step} other {# steps}}', { count: routine.checklist.length }),
        ],
        badges: [!starter && plansBadge(plansFromTemplate(db, id).length)],
        pending: db.isPending('planTemplate', id),
        current: id === openId,
        onPress: () => (starter ? nav.navigate('TemplateForm', { starter: id }) : open(id)),
      })}
      empty={{
        icon: 'copy-outline',
        title: t('No templates yet'),
        message: t('They show here once a manager has made one.'),
      }}
      add={mayAdd && { label: t('Add template'), onPress: () => nav.navigate('TemplateForm') }}
      pane={openId && <TemplateDetail key={openId} id={openId} />}
    />
  );
}
