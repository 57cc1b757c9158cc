import { dueMeterOf, followingDates, meterText, scheduleSentence, shortDate, type PreventivePlan } from '@fmm/core';
import { useToday } from '../../hooks/useToday';
import { Badge } from '../ui/Badge';
import { Labelled } from '../ui/Input';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const DATES_SHOWN = 6;

/** A plan's schedule as a sentence, and the dates that it will bring. */
export function NextDates({ plan }: { plan: PreventivePlan }) {
  const today = useToday();
  const dates = plan.active ? followingDates(plan, today, DATES_SHOWN) : [];
  const dueMeter = plan.active ? dueMeterOf(plan) : null;
  return (
    <>
      <Text>{scheduleSentence(plan)}</Text>
      {dates.length > 0 && (
        <Labelled label="Next dates, if work is done on time">
          <Row wrap gap="sm">
            {dates.map((date, at) => (
              <Badge key={at} label={shortDate(date)} tone={date < today ? 'red' : 'blue'} />
            ))}
          </Row>
        </Labelled>
      )}
      {dueMeter !== null && (
        <Text variant="label">
          {dates.length > 0 ? 'Or sooner, at' : 'Next due at'} {meterText(plan.targetType, dueMeter)}
        </Text>
      )}
    </>
  );
}
