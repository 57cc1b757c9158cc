import {
  assigneeOfWork,
  awaitedPlan,
  dueText,
  intervalText,
  isPressing,
  openOrderOf,
  t,
  userName,
  type PlanStanding,
} from '@fmm/core';
import { useStartWork } from '../../hooks/preventive/useStartWork';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { space, TARGET } from '../../theme';
import { dotted } from '../../utils/lists';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { DUE_TONES } from './plan-look';

/** A plan on its machine's screen: where it stands, and the way to its work if that is due. */
export function PlanLine({ standing: { plan, due } }: { standing: PlanStanding }) {
  const nav = useNav();
  const db = useRecords();
  const today = useToday();
  const workOn = useStartWork();
  const order = openOrderOf(db, plan);
  const waitsFor = awaitedPlan(db, plan, due, today);
  const action = (order || (isPressing(due) && !waitsFor)) && workOn(plan);
  const assigneeId = assigneeOfWork(db, plan);
  return (
    <Row wrap gap="sm">
      <Tap
        onPress={() => nav.navigate('Plan', { id: plan.id })}
        style={{ flexGrow: 1, flexShrink: 1, flexBasis: 160, minHeight: TARGET, paddingVertical: space.xs }}
      >
        <Row>
          <Stack grow gap="xs">
            <Text variant="strong">{plan.title}</Text>
            <Text variant="label" tone={DUE_TONES[due.state]}>
              {dotted(dueText(plan, due, today), waitsFor && t('Done with {title}', { title: waitsFor.title }))}
            </Text>
            <Text variant="small" tone="secondary">
              {dotted(intervalText(plan), assigneeId && userName(db, assigneeId))}
            </Text>
          </Stack>
          {!action && <Icon name="chevron-forward" />}
        </Row>
      </Tap>
      {action && <Button {...action} />}
    </Row>
  );
}
