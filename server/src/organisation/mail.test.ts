import { afterAll, beforeEach, expect, test } from 'vitest';
import { foundTestTown, newId, startStandIn } from '../testing';
import { codeIn, startMailServer } from '../testing/mail-server';
import { sendWaitingMail } from './mail';

const mail = await startMailServer();
const server = await startStandIn({ env: { ...mail.env, SUPPORT_EMAIL: 'help@example.org' } });
afterAll(() => server.stop().then(mail.stop));
beforeEach(() => void (mail.box.answers = {}));

async function invited(admin) {
  const email = `${newId()}@example.org`;
  const id = await admin.add('user', { email, role: 'driver' });
  return { email, state: async () => (await admin.json('/invitations/mail')).mail[id] };
}

test('invitations and support messages are mailed once, after an outage too, and say how to get in', async () => {
  const { admin } = await foundTestTown(server);
  const [first, second] = [await invited(admin), await invited(admin)];
  await admin.add('supportMessage', { text: 'Labels print too small' });
  expect(await first.state()).toBe('waiting');
  mail.box.answers.greeting = '421 Busy';
  await sendWaitingMail(server.services);
  expect([mail.box.letters, await first.state(), await second.state()]).toEqual([[], 'failed', 'failed']);

  mail.box.answers = {};
  await Promise.all([sendWaitingMail(server.services), sendWaitingMail(server.services)]);
  await sendWaitingMail(server.services);
  expect([mail.box.letters.length, await first.state()]).toEqual([3, 'sent']);
  expect(mail.lettersTo('help@example.org')[0]).toContain('Labels print too small');
  const [letter] = mail.lettersTo(first.email);
  expect(letter).toMatch(/Test Town[^]*https:\/\/app.example.org/);
  expect(letter).not.toContain('Google');
  expect((await admin.json('/auth/link', { code: codeIn(letter) })).user.email).toBe(first.email);
});

test.each([
  ['MAIL', '530 5.7.0 Authentication required', 'sent'],
  ['MAIL', '553 5.1.8 Sender address rejected', 'sent'],
  ['MAIL', '550 5.1.1 No such sender', 'sent'],
  ['RCPT', '530 Authentication required', 'sent'],
  ['RCPT', '553 5.7.1 <app@example.org>: Sender address rejected: not owned by user', 'sent'],
  ['RCPT', "553 sorry, that domain isn't in my list of allowed rcpthosts", 'sent'],
  ['RCPT', '554 5.7.1 Relay access denied', 'sent'],
  ['RCPT', '554 Relay access denied', 'sent'],
  ['RCPT', '550 relay not permitted', 'sent'],
  ['RCPT', '550 5.7.1 Unable to relay', 'sent'],
  ['RCPT', '452 4.2.2 Mailbox full', 'sent'],
  ['RCPT', '550 5.1.1 <relay@example.org>: User unknown', 'refused'],
  ['RCPT', '553 5.1.3 Bad recipient address syntax', 'refused'],
  ['RCPT', '550 No such user here', 'refused'],
])('once "%s: %s" has been mended, the mail is %s', async (command, answer, outcome) => {
  const { email, state } = await invited((await foundTestTown(server)).admin);
  mail.box.answers[command] = answer;
  await sendWaitingMail(server.services);
  expect(await state()).toBe(outcome === 'sent' ? 'failed' : 'refused');
  mail.box.answers = {};
  await sendWaitingMail(server.services);
  expect([await state(), mail.lettersTo(email).length]).toEqual([outcome, Number(outcome === 'sent')]);
});
