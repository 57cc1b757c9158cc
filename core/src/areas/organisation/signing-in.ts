import { coded, type Message } from '../../language/message';
import type { Instant } from '../../values/dates';

/** Who made a sign-in link: the operator's command, the person's own request, an administrator, or an invitation's mail. */
export type LinkWay = 'operator' | 'mail' | 'admin' | 'invitation';
export type SignInWay = 'google' | LinkWay;

export const SIGN_IN_WAY_NAMES: Record<SignInWay, Message> = {
  google: coded('signInWay.google', 'Google'),
  operator: coded('signInWay.operator', "The operator's link"),
  mail: coded('signInWay.mail', 'A link by mail'),
  admin: coded('signInWay.admin', "An administrator's link"),
  invitation: coded('signInWay.invitation', "The invitation's link"),
};

/** One signed-in device. The first release kept neither the way, the device nor the start. */
export interface SessionSummary {
  id: string;
  way: SignInWay | null;
  device: string | null;
  startedAt: Instant | null;
  /** Right to within a day. */
  lastUsedAt: Instant;
  current: boolean;
}

/** How a member gets in, for their administrators. */
export interface MemberAccess {
  usesGoogle: boolean;
  sessions: SessionSummary[];
}

export interface MadeLink {
  code: string;
  link: string;
  expiresAt: Instant;
}

/** `failed` is tried again. `refused` is the mail server's last word on the address. */
export type MailState = 'waiting' | 'sent' | 'failed' | 'refused';

/** The state of each open invitation's mail, by the user's id. Empty where the server sends none. */
export interface InvitationMail {
  mail: Record<string, MailState>;
}
