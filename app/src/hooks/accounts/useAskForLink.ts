import { useMutation } from '@tanstack/react-query';
import { askForLink } from '../../services/accounts';

export function useAskForLink(server: string) {
  const { mutate, variables, isSuccess, isPending, error } = useMutation({
    mutationFn: (email: string) => askForLink(server, email),
  });
  return {
    ask: (email: string) => mutate(email.trim()),
    busy: isPending,
    sentTo: isSuccess ? variables : undefined,
    problem: error?.message,
  };
}
