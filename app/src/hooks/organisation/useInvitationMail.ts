import type { MailState, User } from '@fmm/core';
import { useQuery } from '@tanstack/react-query';
import { fetchInvitationMail } from '../../services/people';
import { useServerInfo } from '../settings/useServerInfo';

const CHECK_MS = 15_000;

/** Gives what became of an invitation's mail, once the server has said. */
export function useInvitationMail(): (user: User) => MailState | undefined {
  const { data } = useQuery({
    queryKey: ['invitation mail'],
    queryFn: fetchInvitationMail,
    enabled: useServerInfo()?.sendsMail === true,
    refetchInterval: CHECK_MS,
  });
  return ({ id, joinedAt }) => (joinedAt ? undefined : data?.mail[id]);
}
