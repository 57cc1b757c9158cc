import { longDate, t, type Period } from '@fmm/core';
import type { Figures } from '../../hooks/history/useFigures';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { Callout } from '../ui/Callout';
import { PastNotice } from './PastNotice';

/** Stands in place of figures that have not come from the server, and above those that lack this device's changes. */
export function FiguresNotice({ figures, period }: { figures: Figures<unknown>; period: Period }) {
  const nav = useNav();
  const { wholeSince: from } = useRecords();
  const { pending } = useSyncStatus();
  if (figures.result) {
    const lacksOwn = figures.fromServer && pending > 0;
    return (
      lacksOwn && <Callout tone="amber">{t('Changes that this device has not sent yet are not counted.')}</Callout>
    );
  }
  const shorter = !!from &&
    period.from < from &&
    from <= period.to && {
      label: t('Show from {date}', { date: longDate(from) }),
      onPress: () => nav.setParams({ from }),
    };
  return <PastNotice gap="figures" past={{ ...figures.fetching, gaps: ['figures'], leftOut: 0 }} instead={shorter} />;
}
