import type { Membership } from '@fmm/core';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../context/SessionContext';
import { fetchMembership } from '../../services/accounts';

const CHECK_MS = 5 * 60_000;

/** The other organisations that wait for a member. Offline there seem to be none. */
export function useWaitingInvitations(): Pick<Membership, 'invitations' | 'needsLink'> {
  const { data } = useQuery({
    queryKey: ['invitations', useSession().session?.user.id],
    queryFn: fetchMembership,
    refetchInterval: CHECK_MS,
    retry: false,
  });
  return { invitations: data?.invitations ?? [], needsLink: data?.needsLink ?? false };
}
