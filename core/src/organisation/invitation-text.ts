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
  const google = hasGoogle && `Sign in with the Google account of ${email} at ${appAddress}`;
  const byMail = `You can ask for a sign-in link for ${email} at ${appAddress}`;
  const byHand = `Your administrator can give you a one-time link that signs in ${email} at ${appAddress}`;
  if (!signInLink) return [google, sendsMail ? byMail : byHand];
  if (!hasGoogle) return [`This link signs you in, once: ${signInLink}`, byMail];
  return [
    google,
    `If you have no Google account, or are asked for the invitation's link, use this. It works once: ${signInLink}`,
  ];
}

/** What an invitation says, whether it is shared or mailed. It names only the ways in that this server has. */
export const invitationText = (details: InvitationDetails): string =>
  [
    `You are invited to join ${details.organisationName} in Facility Maintenance. The invitation is open for ${INVITATION_DAYS} days.`,
    ...waysIn(details),
  ]
    .filter(Boolean)
    .join('\n\n');
