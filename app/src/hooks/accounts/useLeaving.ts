import { isOnlyMember } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useChanges } from '../useChanges';
import { useOrganisation, useRecords } from '../useRecords';

const LEAVING = 'You lose access until someone invites you again. Your name stays on the work that you did.';
const CLOSING =
  'You are its only member, so it closes and any invitations are withdrawn. Its records are kept, and you can reopen it.';

/** The ways out of an organisation. Its only member closes it by going. */
export function useLeaving() {
  const db = useRecords();
  const { id: orgId, name } = useOrganisation();
  const { perform, objection } = useChanges();
  const { confirm, toast } = useFeedback();
  const { id } = db.actor;
  const alone = isOnlyMember(db, id);
  const mustStay = alone ? null : objection(['user leave', id, {}]);
  const goAfter = async (title: string, button: string) => {
    if (mustStay) return toast(mustStay, { failure: true });
    if (!(await confirm({ title, message: alone ? CLOSING : LEAVING, confirm: button, danger: true }))) return;
    await perform(`You are leaving ${name}`, alone ? ['organisation close', orgId, {}] : ['user leave', id, {}]);
  };
  return {
    alone,
    mustStay,
    leave: () => goAfter(`Leave ${name}?`, 'Leave'),
    close: () => goAfter(`Close ${name}?`, 'Yes, close it'),
  };
}
