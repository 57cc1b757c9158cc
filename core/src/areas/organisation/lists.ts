import { perLanguage } from '../../language/language';
import { t } from '../../language/translate';
import { query } from '../../records/query';
import { ROLE_NAMES } from '../../records/roles';
import type { Reader } from '../../records/types';
import { byName, compareKeys, compareText } from '../../values/text';
import { textSearch } from '../../values/text-search';
import type { SupportMessage, Unit, User } from './model';

/** By name, with the archived ones last. */
export const unitList = query((db): readonly Unit[] =>
  [...db.all('unit')].sort((a, b) => Number(!!a.archivedAt) - Number(!!b.archivedAt) || byName(a, b)),
);

export const searchUnits = textSearch<Unit>((unit) => [unit.name, unit.address]);

/** All who are or were members, by name. */
export const everyUser = query((db): readonly User[] =>
  [...db.all('user')].sort((a, b) => compareText(a.displayName, b.displayName)),
);

export const userList = query((db): readonly User[] => everyUser(db).filter((user) => !user.erasedAt));

export const searchUsers = perLanguage(() =>
  textSearch<User>((user) => [user.displayName, user.email, t(ROLE_NAMES[user.role])]),
);

/** Those still to handle first, and then the newest. */
export const supportInbox = (db: Reader): SupportMessage[] =>
  [...db.all('supportMessage')].sort(
    (a, b) => Number(!!a.handledAt) - Number(!!b.handledAt) || compareKeys(b.createdAt, a.createdAt),
  );
