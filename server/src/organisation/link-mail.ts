import { coded, DAY_MS, inLanguage, mayComeIn, t, type Message, type User } from '@fmm/core';
import { holderOf } from '../accounts/accounts';
import { organisationOf, usersWithEmail } from '../accounts/prospects';
import { isLeftToGoogle, LINK_MINUTES, makeMemberCode, signInLink } from '../accounts/sign-in-links';
import { ago } from '../clock';
import { languageFor } from '../language/languages';
import type { Services } from '../services';
import { lettersSince, post } from './post-office';

const MOST_FOR_A_PERSON_IN_AN_HOUR = 5;
/** Anyone can found an organisation and invite strangers. People who have shown their address are never held up by this. */
const MOST_FOR_NEWCOMERS_IN_A_DAY = 500;
const MOST_ORGANISATIONS = 10;

async function mayGoTo(services: Services, user: User): Promise<boolean> {
  const since = (start: string, ms: number) => lettersSince(services, user.orgId, [start], ago(services, ms));
  if ((await since(`link ${user.id}`, DAY_MS / 24)) >= MOST_FOR_A_PERSON_IN_AN_HOUR) return false;
  return !!(await holderOf(services.db, user)) || (await since('link', DAY_MS)) < MOST_FOR_NEWCOMERS_IN_A_DAY;
}

async function linkText(services: Services, user: User, appAddress: string): Promise<Message> {
  if (await isLeftToGoogle(services, user, 'mail'))
    return coded(
      'mail.useGoogle',
      "You sign in with Google, so a link can't open your account. Sign in at {appAddress}",
      { appAddress },
    );
  const { code } = await makeMemberCode(services, user, 'mail');
  return coded('mail.signInLink', 'This link signs you in, once, within {minutes} minutes: {link}', {
    minutes: LINK_MINUTES,
    link: signInLink(appAddress, code),
  });
}

/** Answers someone who asks at Sign-in: a letter for each organisation that they belong to or are invited to. */
export async function mailSignInLinks(services: Services, email: string): Promise<void> {
  const { mail } = services.settings;
  if (!mail) return;
  const users = (await usersWithEmail(services, email)).filter((user) => mayComeIn(user, services.now()));
  const minute = services.now().slice(0, 16);
  for (const user of users.slice(0, MOST_ORGANISATIONS)) {
    const write = async () => {
      const { name, language } = await organisationOf(services, user.orgId);
      const wayIn = await linkText(services, user, mail.link);
      return inLanguage(languageFor(user.language, language), () => ({
        to: { name: '', address: email },
        subject: t('Sign in to {organisation}', { organisation: name }),
        text: [t(wayIn), t("If you didn't ask for this, there is nothing to do.")].join('\n\n'),
      }));
    };
    await post(services, [{ orgId: user.orgId, key: `link ${user.id} ${minute}`, write }], () =>
      mayGoTo(services, user),
    );
  }
}
