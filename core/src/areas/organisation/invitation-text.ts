import { t } from '../../language/translate';
import { INVITATION_DAYS } from './users';

export interface InvitationDetails {
  organisationName: string;
  email: string;
  appAddress: string;
  hasGoogle: boolean;
  sendsMail: boolean;
  /** Only the invitation that the server mails carries one. */
  signInLink?: string;
}

function waysIn({ email, appAddress, hasGoogle, sendsMail, signInLink }: InvitationDetails): (string | false)[] {
  const where = { email, appAddress };
  const google = hasGoogle && t('Sign in with the Google account of {email} at {appAddress}', where);
  const byMail = t('You can ask for a sign-in link for {email} at {appAddress}', where);
  const byHand = t('Your administrator can give you a one-time link that signs in {email} at {appAddress}', where);
  if (!signInLink) return [google, sendsMail ? byMail : byHand];
  if (!hasGoogle) return [t('This link signs you in, once: {signInLink}', { signInLink }), byMail];
  return [
    google,
    t("If you have no Google account, or are asked for the invitation's link, use this. It works once: {signInLink}", {
      signInLink,
    }),
  ];
}

/** What an invitation says, whether it is shared or mailed. It names only the ways in that this server has. */
export const invitationText = (details: InvitationDetails): string =>
  [
    t(
      'You are invited to join {organisation} in Facility Maintenance. The invitation is open for {days, number} days.',
      { organisation: details.organisationName, days: INVITATION_DAYS },
    ),
    ...waysIn(details),
  ]
    .filter(Boolean)
    .join('\n\n');
