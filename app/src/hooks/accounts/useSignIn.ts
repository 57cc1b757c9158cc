import type { SignInReply } from '@fmm/core';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useSession } from '../../context/SessionContext';
import { fetchServerInfo, signInWithCode, signInWithToken } from '../../services/accounts';
import { prepareGoogle } from '../../services/google';
import { serverAddress } from '../../services/server-address';
import { codeInLink } from '../../services/session-keeper';
import { usePreference } from '../usePreference';

const asOrigin = (typed: string): string =>
  typed
    .trim()
    .replace(/^(?!https?:\/\/|$)/i, 'https://')
    .replace(/\/*(#.*)?$/, '');

export function useSignIn() {
  const { controls, notice } = useSession();
  const [chosen, choose] = usePreference('server', serverAddress.initial);
  const server = serverAddress.choosable ? chosen : serverAddress.initial;
  const info = useQuery({
    queryKey: ['server', server],
    queryFn: () => fetchServerInfo(server),
    enabled: server !== '',
  });
  const clientId = info.data?.googleClientId;
  const google = useQuery({
    queryKey: ['google', server, clientId],
    queryFn: clientId ? () => prepareGoogle(server, clientId) : skipToken,
  });
  const attempt = useMutation({
    async mutationFn(signIn: () => Promise<SignInReply | null>) {
      const reply = await signIn();
      if (reply) await controls.begin(server, reply);
    },
  });
  return {
    server,
    chooseServer: serverAddress.choosable ? (typed: string) => choose(asOrigin(typed)) : undefined,
    info,
    busy: attempt.isPending,
    problem: attempt.error?.message,
    notice: attempt.isIdle ? notice : null,
    preparingGoogle: google.isLoading,
    withGoogle() {
      const asking = google.data?.() ?? Promise.reject(google.error);
      attempt.mutate(async () => {
        // Each try has a nonce of its own.
        const proof = await asking.finally(() => void google.refetch());
        return proof && signInWithToken(server, proof);
      });
    },
    withLink: (link: string) => attempt.mutate(() => signInWithCode(server, codeInLink(link))),
    asDemoUser: (email: string) => attempt.mutate(() => signInWithToken(server, { idToken: email })),
  };
}
