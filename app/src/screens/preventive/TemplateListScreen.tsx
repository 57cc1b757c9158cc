import { startersBeside, t, templatesByTitle, textSearch } from '@fmm/core';
import { ListFrame } from '../../components/frames/ListFrame';
import { templateListing, type ListedTemplate } from '../../components/preventive/plan-listing';
import { useListAddress } from '../../hooks/lists/useListAddress';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { TemplateDetail } from './TemplateScreen';

const search = textSearch<ListedTemplate>((each) => [each.title, each.instructions]);

export function TemplateListScreen() {
  const address = useListAddress();
  const nav = useNav();
  const db = useRecords();
  const mayAdd = useRoleMay()('planTemplate create');
  const own = templatesByTitle(db);
  const starters = mayAdd ? startersBeside(own) : [];
  return (
    <ListFrame
      title={t('Templates')}
      address={address}
      search={t('Search templates')}
      listing={templateListing}
      pane={{
        Detail: TemplateDetail,
        openScreen: (id) => nav.navigate('Template', { id }),
        idOf: ({ id, starter }) => (starter ? undefined : id),
      }}
      opener={({ id }) =>
        () =>
          nav.navigate('TemplateForm', { starter: id })
        }
      tools={[
        { label: t('Working days and holidays'), icon: 'calendar-outline', onPress: () => nav.navigate('WorkingDays') },
      ]}
      items={search([...own, ...starters], address.query)}
      groupOf={({ starter }) => (starter ? t('Starters to adapt') : t('Your templates'))}
      empty={{
        icon: 'copy-outline',
        title: t('No templates yet'),
        message: t('They show here once a manager has made one.'),
      }}
      add={mayAdd && { label: t('Add template'), onPress: () => nav.navigate('TemplateForm') }}
    />
  );
}
