import {
  coded,
  mayCorrectRun,
  nextRunStatuses,
  phrase,
  t,
  userName,
  type Message,
  type RouteAndRun,
  type RunStatus,
} from '@fmm/core';
import { useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useRunSteps } from '../../hooks/fleet/useRunSteps';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { Action } from '../../types/look';
import { dotted } from '../../utils/lists';
import { Badge, PendingBadge } from '../ui/Badge';
import { ButtonRow } from '../ui/Button';
import { Section } from '../ui/Card';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ROUTE_LOOKS, runBadge, runKmText } from './fleet-look';
import { RunCorrectionSheet } from './RunCorrectionSheet';
import { RunSheet, type AskedStep } from './RunSheet';

const BUTTONS: Record<RunStatus, Pick<Action, 'icon' | 'kind'> & { label: Message }> = {
  running: { label: coded('run.start', 'Start'), icon: 'play', kind: 'primary' },
  done: { label: phrase('Finish'), icon: 'flag', kind: 'primary' },
  skipped: { label: phrase('Skip'), icon: 'play-skip-forward-outline' },
  planned: { label: phrase('Undo skip'), icon: 'arrow-undo-outline' },
};

interface RunCardProps extends RouteAndRun {
  title: string;
  /** A link in the card's heading. */
  action?: Action;
}

/** One run, with the steps that this person can take. */
export function RunCard({ route, run, title, action }: RunCardProps) {
  const db = useRecords();
  const today = useToday();
  const format = useFormat();
  const { toast } = useFeedback();
  const takeStep = useRunSteps(run);
  const [asked, ask] = useState<AskedStep | null>(null);
  const [correcting, setCorrecting] = useState(false);
  const vehicle = db.get('vehicle', run.status === 'planned' ? route.vehicleId : run.vehicleId);
  const facts = dotted(
    run.date !== today && format.date(run.date),
    vehicle?.plate,
    run.driverId && userName(db, run.driverId),
    runKmText(run),
    run.reason,
  );
  const undoSkip = async () => {
    const result = await takeStep({ to: 'planned' });
    if (!result.saved) toast(result.reason, { failure: true });
  };
  return (
    <Section title={title} {...ROUTE_LOOKS[route.kind]} action={action}>
      <Row wrap gap="sm">
        <Badge {...runBadge(run, today)} />
        {db.isPending('routeRun', run.id) && <PendingBadge />}
        {!!facts && <Text style={{ flexShrink: 1 }}>{facts}</Text>}
      </Row>
      {!!action && route.areas.length > 0 && (
        <Text tone="secondary" numberOfLines={3}>
          {route.areas.join(', ')}
        </Text>
      )}
      <ButtonRow
        actions={[
          ...nextRunStatuses(db.actor, run, today).map((to) => ({
            ...BUTTONS[to],
            label: t(BUTTONS[to].label),
            onPress: to === 'planned' ? undoSkip : () => ask(to),
          })),
          mayCorrectRun(db.actor, run, today) && {
            label: t('Correct odometer'),
            icon: 'create-outline',
            onPress: () => setCorrecting(true),
          },
        ]}
      />
      {asked && <RunSheet route={route} run={run} to={asked} onClose={() => ask(null)} />}
      {correcting && <RunCorrectionSheet run={run} onClose={() => setCorrecting(false)} />}
    </Section>
  );
}
