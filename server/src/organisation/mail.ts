import { DAY_MS, invitationText, isOpenInvitation, type SupportMessage, type User } from '@fmm/core';
import type { SendMailOptions } from 'nodemailer';
import { organisationOf } from '../accounts/membership';
import { ago } from '../clock';
import { readUser } from '../read-records';
import type { Services } from '../services';

/** Long enough for a message that was written offline, or for an invitation to expire. */
const TRIED_FOR_MS = 30 * DAY_MS;
/** Anyone can found an organisation, so none may use the operator's mail server without limit. */
const MOST_IN_A_DAY = 200;
const TIME_OUT_MS = 15_000;

interface Letter {
  orgId: string;
  /** The same key is never mailed twice. */
  key: string;
  write(): Promise<SendMailOptions>;
}

async function invitations(services: Services, link: string): Promise<Letter[]> {
  const { db, tables } = services;
  const rows = await tables.select(db, 'user').where('invitedAt', '>', ago(services, TRIED_FOR_MS)).execute();
  return (tables.toRecords('user', rows) as unknown as User[])
    .filter((user) => isOpenInvitation(user, services.now()))
    .map(({ id, orgId, email, invitedAt }) => ({
      orgId,
      key: `invitation ${id} ${invitedAt}`,
      async write() {
        const { name } = await organisationOf(services, orgId);
        return {
          to: { name: '', address: email ?? '' },
          subject: `Join ${name}`,
          text: invitationText(name, email, link),
        };
      },
    }));
}

async function supportMessages(services: Services, to: string): Promise<Letter[]> {
  const { db, tables } = services;
  const unhandled = tables.select(db, 'supportMessage').where('handledAt', 'is', null).where('deletedAt', 'is', null);
  const rows = await unhandled.where('createdAt', '>', ago(services, TRIED_FOR_MS)).execute();
  return (tables.toRecords('supportMessage', rows) as unknown as SupportMessage[]).map(
    ({ id, orgId, createdBy, text }) => ({
      orgId,
      key: `support ${id}`,
      async write() {
        const { name } = await organisationOf(services, orgId);
        const author = await readUser(services, orgId, createdBy);
        const replyTo = author?.email ? { name: author.displayName, address: author.email } : undefined;
        return { to, replyTo, subject: `Support request from ${name}`, text };
      },
    }),
  );
}

/** Gives true to the one process that may send this letter. */
async function claim(services: Services, { orgId, key }: Letter): Promise<boolean> {
  const { db } = services;
  const { sent } = await db
    .selectFrom('sentMail')
    .select((eb) => eb.fn.countAll<number>().as('sent'))
    .where('orgId', '=', orgId)
    .where('at', '>', ago(services, DAY_MS))
    .executeTakeFirstOrThrow();
  if (sent >= MOST_IN_A_DAY) return false;
  const row = db.insertInto('sentMail').values({ orgId, key, at: services.now() });
  return (
    (await row
      .onConflict((clash) => clash.doNothing())
      .returning('key')
      .executeTakeFirst()) !== undefined
  );
}

/** Mails new invitations and support messages. One that fails is tried again on the next run. */
export async function sendWaitingMail(services: Services): Promise<void> {
  const { mail, supportEmail } = services.settings;
  if (!mail) return;
  const letters = [
    ...(await invitations(services, mail.link)),
    ...(supportEmail ? await supportMessages(services, supportEmail) : []),
  ];
  if (letters.length === 0) return;
  const { createTransport } = await import('nodemailer');
  const timeOuts = { connectionTimeout: TIME_OUT_MS, greetingTimeout: TIME_OUT_MS, socketTimeout: TIME_OUT_MS };
  const transport = createTransport({ url: mail.smtpUrl, ...timeOuts }, { from: mail.from });
  for (const letter of letters) {
    if (!(await claim(services, letter))) continue;
    try {
      await transport.sendMail(await letter.write());
    } catch (error) {
      const { orgId, key } = letter;
      // The message would name the recipient, whose address stays out of the log.
      const { code, responseCode } = error as { code?: string; responseCode?: number };
      services.log.error({ key, code, responseCode }, 'A mail could not be sent');
      const refusedForGood = code === 'EENVELOPE' && (responseCode ?? 500) >= 500;
      if (refusedForGood) continue;
      await services.db
        .deleteFrom('sentMail')
        .where((eb) => eb.and({ orgId, key }))
        .execute();
      if (responseCode === undefined || code === 'EAUTH') return;
    }
  }
}
