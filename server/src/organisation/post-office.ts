import type { SendMailOptions } from 'nodemailer';
import type { Services } from '../services';

const TIME_OUT_MS = 15_000;

export interface Letter {
  orgId: string;
  /** The same key is never mailed twice. Its first word is the kind of letter. */
  key: string;
  write(): Promise<SendMailOptions>;
}

interface MailError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/** RFC 3463 and 7505: no such mailbox or domain, a malformed address, or a mailbox that has moved or is disabled. */
const BAD_RECIPIENT = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1'];
const ABOUT_OUR_SIDE = /relay|sender|auth|spam|block|policy/i;

/** Servers also answer RCPT with "sign in first", "wrong sender" and "no relaying", which the operator can mend. */
function refusesRecipient({ command, response = '', responseCode }: MailError): boolean {
  if (command !== 'RCPT TO') return false;
  const words = response.replace(/\S*@\S*/g, '');
  const [, status] = /^5\d\d[ -]#?(5\.\d+\.\d+)/.exec(response) ?? [];
  const blamesAddress = status ? BAD_RECIPIENT.includes(status) : responseCode === 550 || responseCode === 551;
  return blamesAddress && !(status ? /sender/i : ABOUT_OUR_SIDE).test(words);
}

/** How many letters whose keys start like this have gone out for the organisation since then. */
export async function lettersSince({ db }: Services, orgId: string, starts: string[], since: string): Promise<number> {
  const { sent } = await db
    .selectFrom('sentMail')
    .select((eb) => eb.fn.countAll<number>().as('sent'))
    .where('orgId', '=', orgId)
    .where('at', '>', since)
    .where((eb) => eb.or(starts.map((start) => eb('key', 'like', `${start} %`))))
    .where((eb) => eb.or([eb('problem', 'is', null), eb('problem', '=', 'refused')]))
    .executeTakeFirstOrThrow();
  return sent;
}

/** Those whose letter has not gone, and is not being sent. For letters that take work to write. */
export async function stillToSend<Item>(
  { db }: Services,
  orgId: string,
  items: readonly Item[],
  keyOf: (item: Item) => string,
): Promise<Item[]> {
  if (items.length === 0) return [];
  const tried = await db
    .selectFrom('sentMail')
    .select(['key', 'problem'])
    .where('orgId', '=', orgId)
    .where('key', 'in', items.map(keyOf))
    .execute();
  const settled = new Set(tried.filter(({ problem }) => problem !== 'failed').map(({ key }) => key));
  return items.filter((item) => !settled.has(keyOf(item)));
}

/** Marks letters as dealt with, where there turned out to be nothing to write. */
export async function passOver(services: Services, letters: readonly Letter[]): Promise<void> {
  for (const letter of letters) await claim(services, letter);
}

/** For a kind of letter whose keys never come round again. */
export async function forgetLetters({ db }: Services, orgId: string, kind: string, before: string): Promise<void> {
  const old = db.deleteFrom('sentMail').where('orgId', '=', orgId).where('at', '<', before);
  await old.where('key', 'like', `${kind} %`).execute();
}

/** Gives true to the one process that may send this letter. */
async function claim({ db, now }: Services, { orgId, key }: Letter): Promise<boolean> {
  const trying = { at: now(), problem: null };
  const claimed = await db
    .insertInto('sentMail')
    .values({ orgId, key, ...trying })
    .onConflict((clash) => clash.columns(['orgId', 'key']).doUpdateSet(trying).where('sentMail.problem', '=', 'failed'))
    .returning('key')
    .executeTakeFirst();
  return claimed !== undefined;
}

/** Sends each letter that `mayGo` and has not gone, and notes what became of it. */
export async function post(services: Services, letters: Letter[], mayGo: (letter: Letter) => Promise<boolean>) {
  const { db, log, settings } = services;
  if (!settings.mail || letters.length === 0) return;
  const { createTransport } = await import('nodemailer');
  const timeOuts = { connectionTimeout: TIME_OUT_MS, greetingTimeout: TIME_OUT_MS, socketTimeout: TIME_OUT_MS };
  const transport = createTransport({ url: settings.mail.smtpUrl, ...timeOuts }, { from: settings.mail.from });
  let serverIsDown = false;
  for (const letter of letters) {
    const { orgId, key } = letter;
    if (serverIsDown) {
      const untried = db.insertInto('sentMail').values({ orgId, key, at: services.now(), problem: 'failed' });
      await untried.onConflict((clash) => clash.doNothing()).execute();
      continue;
    }
    if (!(await mayGo(letter)) || !(await claim(services, letter))) continue;
    try {
      await transport.sendMail(await letter.write());
    } catch (error) {
      // The message would name the recipient, whose address stays out of the log.
      const { code, command, responseCode } = error as MailError;
      log.error({ key, code, command, responseCode }, 'A mail could not be sent');
      await db
        .updateTable('sentMail')
        .set({ problem: refusesRecipient(error as MailError) ? 'refused' : 'failed' })
        .where((eb) => eb.and({ orgId, key }))
        .execute();
      serverIsDown = code !== 'EENVELOPE' && code !== 'EMESSAGE';
    }
  }
}
