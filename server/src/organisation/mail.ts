import {
  DAY_MS,
  inLanguage,
  invitationText,
  isOpenInvitation,
  t,
  type InvitationMail,
  type SupportMessage,
  type User,
} from '@fmm/core';
import { organisationOf } from '../accounts/prospects';
import { makeMemberCode, signInLink } from '../accounts/sign-in-links';
import { ago } from '../clock';
import { languageFor } from '../language/languages';
import { readUser } from '../read-records';
import type { Services } from '../services';
import { lettersSince, post, type Letter } from './post-office';

/** Long enough for a message that was written offline, or for an invitation to expire. */
const TRIED_FOR_MS = 30 * DAY_MS;
/** Anyone can found an organisation, so none may use the operator's mail server without limit. */
const MOST_IN_A_DAY = 200;

const invitationKey = ({ id, invitedAt }: User): string => `invitation ${id} ${invitedAt}`;

async function openInvitations(services: Services, orgId?: string): Promise<User[]> {
  const { db, tables } = services;
  const recent = tables.select(db, 'user').where('invitedAt', '>', ago(services, TRIED_FOR_MS));
  const rows = await (orgId ? recent.where('orgId', '=', orgId) : recent).where('joinedAt', 'is', null).execute();
  return (tables.toRecords('user', rows) as unknown as User[]).filter((user) => isOpenInvitation(user, services.now()));
}

const invitationLetter = (services: Services, user: User, appAddress: string): Letter => ({
  orgId: user.orgId,
  key: invitationKey(user),
  async write() {
    const { name, language } = await organisationOf(services, user.orgId);
    const { code } = await makeMemberCode(services, user, 'invitation');
    const email = user.email ?? '';
    const details = {
      organisationName: name,
      email,
      appAddress,
      hasGoogle: services.settings.googleClientIds.length > 0,
      sendsMail: true,
      signInLink: signInLink(appAddress, code),
    };
    return inLanguage(languageFor(user.language, language), () => ({
      to: { name: '', address: email },
      subject: t('Join {organisation}', { organisation: name }),
      text: invitationText(details),
    }));
  },
});

async function supportMessages(services: Services, to: string): Promise<Letter[]> {
  const { db, tables } = services;
  const unhandled = tables.select(db, 'supportMessage').where('handledAt', 'is', null).where('deletedAt', 'is', null);
  const rows = await unhandled.where('createdAt', '>', ago(services, TRIED_FOR_MS)).execute();
  return (tables.toRecords('supportMessage', rows) as unknown as SupportMessage[]).map(
    ({ id, orgId, createdBy, text }) => ({
      orgId,
      key: `support ${id}`,
      async write() {
        const { name, language } = await organisationOf(services, orgId);
        const author = await readUser(services, orgId, createdBy);
        const replyTo = author?.email ? { name: author.displayName, address: author.email } : undefined;
        const subject = inLanguage(languageFor(language), () =>
          t('Support request from {organisation}', { organisation: name }),
        );
        return { to, replyTo, subject, text };
      },
    }),
  );
}

/** Mails new invitations and support messages. One that fails is tried again on the next run. */
export async function sendWaitingMail(services: Services): Promise<void> {
  const { mail, supportEmail } = services.settings;
  if (!mail) return;
  const letters = [
    ...(await openInvitations(services)).map((user) => invitationLetter(services, user, mail.link)),
    ...(supportEmail ? await supportMessages(services, supportEmail) : []),
  ];
  const sentToday = ({ orgId }: Letter) =>
    lettersSince(services, orgId, ['invitation', 'support'], ago(services, DAY_MS));
  await post(services, letters, async (letter) => (await sentToday(letter)) < MOST_IN_A_DAY);
}

export async function invitationMail(services: Services, orgId: string): Promise<InvitationMail> {
  if (!services.settings.mail) return { mail: {} };
  const tried = await services.db
    .selectFrom('sentMail')
    .select(['key', 'problem'])
    .where('orgId', '=', orgId)
    .where('key', 'like', 'invitation %')
    .execute();
  const states = new Map(tried.map(({ key, problem }) => [key, problem ?? ('sent' as const)]));
  const users = await openInvitations(services, orgId);
  return { mail: Object.fromEntries(users.map((user) => [user.id, states.get(invitationKey(user)) ?? 'waiting'])) };
}
