import type { Holdings } from '../records/holdings';
import { rulesOf } from '../records/entities';
import { linksTo } from '../records/scope';
import type { Entity, Key } from '../records/types';
import { windowRuleOf } from '../records/window-rules';

/**
 * Thrown on a device by a rule that needs records from before its window. The op is queued with no effect on the
 * device, which so never gives another answer than the server.
 */
export class LeftToServer {}

export const resultsAbout = (entity: Entity): Entity[] =>
  linksTo(entity).flatMap(({ child }) => (windowRuleOf(child).dated?.reach === 'results' ? child : []));

/** Whether this search is for the details of a record that the device holds without them. */
export function seeksDroppedDetails(holdings: Holdings, entity: Entity, field: string, value: Key): boolean {
  if (windowRuleOf(entity).follows !== 'details' || !holdings.mayLack(entity)) return false;
  const link = rulesOf(entity).parents?.find((each) => each.field === field);
  return !!link?.entities.some(
    (parent) => windowRuleOf(parent).open && holdings.hasDetails(parent, String(value)) === false,
  );
}
