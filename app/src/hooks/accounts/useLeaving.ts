import { coded, isOnlyMember, phrase, t } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useChanges } from '../useChanges';
import { useOrganisation, useRecords } from '../useRecords';

const LEAVING = phrase('You lose access until someone invites you again. Your name stays on the work that you did.');
const CLOSING = phrase(
  'You are its only member, so it closes and any invitations are withdrawn. Its records are kept, and you can reopen it.',
);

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
    if (!(await confirm({ title, message: t(alone ? CLOSING : LEAVING), confirm: button, danger: true }))) return;
    await perform(
      t('You are leaving {name}', { name }),
      alone ? ['organisation close', orgId, {}] : ['user leave', id, {}],
    );
  };
  return {
    alone,
    mustStay,
    leave: () => goAfter(t('Leave {name}?', { name }), t(coded('organisation.leave', 'Leave'))),
    close: () => goAfter(t('Close {name}?', { name }), t('Yes, close it')),
  };
}
