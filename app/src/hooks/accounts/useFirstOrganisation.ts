import { t, unknownCurrencyDoubt, type Saved } from '@fmm/core';
import { useQuery } from '@tanstack/react-query';
import countryToCurrency from 'country-to-currency';
import { useEffect } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import {
  createOrganisation,
  eraseOwnAccount,
  fetchMembership,
  joinOrganisation,
  joinWithCode,
} from '../../services/accounts';
import { codeInLink } from '../../services/session-keeper';
import { messageOf } from '../../utils/errors';

const INVITATION_CHECK_MS = 10_000;

const erasingQuestion = () => ({
  title: t('Delete your account?'),
  message: t(
    'Your name, e-mail address and Google sign-in are erased, also in organisations that you have left or closed. Your work there stays, under "Deleted user". This can\'t be undone.',
  ),
  confirm: t('Delete for good'),
  danger: true,
});

function localCurrency(): string {
  const country = /-([A-Z]{2})\b/.exec(Intl.NumberFormat().resolvedOptions().locale)?.[1] ?? '';
  return (countryToCurrency as Record<string, string>)[country] ?? 'USD';
}

/** For a person who is signed in but belongs nowhere yet: join by invitation, or create. */
export function useFirstOrganisation() {
  const { controls, session, notice } = useSession();
  const { confirm, toast } = useFeedback();
  const { data: membership } = useQuery({
    queryKey: ['membership'],
    queryFn: fetchMembership,
    refetchInterval: INVITATION_CHECK_MS,
  });
  // The organisation may have been made on another device, or by a request whose answer was lost.
  useEffect(() => {
    if (membership?.organisation) void controls.join(membership);
  }, [membership, controls]);
  return {
    email: session?.user.email,
    server: session?.server ?? '',
    notice,
    membership,
    proposed: { timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone, currency: localCurrency() },
    join: async (orgId: string) => controls.join(await joinOrganisation(orgId)),
    async joinWithLink(link: string) {
      try {
        if (session) await controls.join(await joinWithCode(session, codeInLink(link)));
      } catch (error) {
        toast(messageOf(error), { failure: true });
      }
    },
    async create(details: { currency: string }): Promise<Saved> {
      const message = unknownCurrencyDoubt(details.currency);
      if (message && !(await confirm({ title: t('Is this right?'), message, confirm: t('Yes, save it') }))) {
        return { saved: false, reason: message };
      }
      try {
        await controls.join(await createOrganisation(details));
        return { saved: true };
      } catch (error) {
        return { saved: false, reason: messageOf(error) };
      }
    },
    async erase() {
      if (!(await confirm(erasingQuestion()))) return;
      await eraseOwnAccount();
      await controls.signOut();
      toast(t('Account deleted'));
    },
    signOut: () => controls.signOut(),
  };
}
