import { unknownCurrencyDoubt, type Saved } from '@fmm/core';
import { useQuery } from '@tanstack/react-query';
import countryToCurrency from 'country-to-currency';
import { useEffect } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { createOrganisation, fetchMembership, joinOrganisation } from '../../services/accounts';
import { messageOf } from '../../utils/errors';

const INVITATION_CHECK_MS = 10_000;

function localCurrency(): string {
  const country = /-([A-Z]{2})\b/.exec(Intl.NumberFormat().resolvedOptions().locale)?.[1] ?? '';
  return (countryToCurrency as Record<string, string>)[country] ?? 'USD';
}

/** For a person who is signed in but belongs nowhere yet: join by invitation, or create. */
export function useFirstOrganisation() {
  const { controls, session } = useSession();
  const { confirm } = useFeedback();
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
    invitations: membership?.invitations ?? [],
    proposed: { timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone, currency: localCurrency() },
    join: async (orgId: string) => controls.join(await joinOrganisation(orgId)),
    async create(details: { currency: string }): Promise<Saved> {
      const message = unknownCurrencyDoubt(details.currency);
      if (message && !(await confirm({ title: 'Is this right?', message, confirm: 'Yes, save it' }))) {
        return { saved: false, reason: message };
      }
      try {
        await controls.join(await createOrganisation(details));
        return { saved: true };
      } catch (error) {
        return { saved: false, reason: messageOf(error) };
      }
    },
    signOut: () => controls.signOut(),
  };
}
