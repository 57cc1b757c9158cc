import {
  dueMeterOf,
  dueMeterText,
  followingDates,
  scheduleSentence,
  shortDate,
  t,
  workCalendarOf,
  type PreventivePlan,
} from '@fmm/core';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { Badge } from '../ui/Badge';
import { Labelled } from '../ui/Input';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const DATES_SHOWN = 6;

/** A plan's schedule as a sentence, and the dates that it will bring. */
export function NextDates({ plan }: { plan: PreventivePlan }) {
  const today = useToday();
  const calendar = workCalendarOf(useRecords());
  const dates = plan.active ? followingDates(plan, calendar, today, DATES_SHOWN) : [];
  const dueMeter = plan.active ? dueMeterOf(plan) : null;
  const amount = dueMeter !== null && dueMeter >= 0 && dueMeterText(plan);
  return (
    <>
      <Text>{scheduleSentence(plan)}</Text>
      {dates.length > 0 && (
        <Labelled label={t('Next dates, if work is done on time')}>
          <Row wrap gap="sm">
            {dates.map((date, at) => (
              <Badge key={at} label={shortDate(date)} tone={date < today ? 'red' : 'blue'} />
            ))}
          </Row>
        </Labelled>
      )}
      {amount && (
        <Text variant="label">
          {dates.length > 0 ? t('Or sooner, at {amount}', { amount }) : t('Next due at {amount}', { amount })}
        </Text>
      )}
    </>
  );
}
