import { counted } from './counted';
import { isAdmin } from '@fmm/core';
import type { Command } from 'commander';
import { liftQuota, listOrganisations, organisationWithId, type Listed } from '../quota/organisations';
import { removeOrganisation } from '../quota/remove-organisation';
import type { Services } from '../services';
import { SetupError } from '../settings';

type WithServices = (work: (services: Services) => Promise<void>) => Promise<void>;

/** Strangers choose these texts, and a terminal would obey their control characters. */
const printable = (text: string): string => text.replace(/[\p{Cc}\p{Cf}]/gu, ' ');
const megabytes = (bytes: number): string => Math.ceil(bytes / 1e6).toLocaleString('en');

function described({ organisation, members, standing, storedBytes }: Listed, quotaBytes: number): string {
  const standings = {
    first: 'Yours, and the first: its administrators see how the server stands',
    own: 'Yours: no quota',
    guest: `A guest: ${megabytes(storedBytes ?? 0)} of ${megabytes(quotaBytes)} MB`,
    removing: 'Partly removed: run "remove" again',
  };
  const admins = members.filter(isAdmin).map(({ email, displayName }) => email ?? displayName);
  return [
    `${organisation.id}  ${organisation.name}`,
    standings[standing ?? 'own'],
    `Made on ${organisation.createdAt.slice(0, 10)}, ${counted(members.length, 'member')}`,
    `Administrators: ${admins.join(', ') || 'none'}`,
  ]
    .map(printable)
    .join('\n  ');
}

export function addOrganisationCommands(program: Command, withServices: WithServices): void {
  const organisations = program
    .command('organisations')
    .description('list organisations, lift a quota or remove one; the server may be running');
  const ID = ['<id>', 'as "organisations list" shows it'] as const;

  organisations
    .command('list', { isDefault: true })
    .description('show each organisation, whose it is and what it stores')
    .action(() =>
      withServices(async (services) => {
        const listed = await listOrganisations(services);
        const texts = listed.map((each) => described(each, services.settings.quotas.eachBytes));
        console.log(texts.join('\n') || 'There are no organisations yet.');
      }),
    );

  organisations
    .command('lift')
    .description('make an organisation one of your own, with no quota')
    .argument(...ID)
    .option('--first', 'also make it the one whose administrators see how the server stands')
    .action((id: string, { first }: { first?: boolean }) =>
      withServices(async (services) => {
        await liftQuota(services, id, { asFirst: first });
        console.log(described(await organisationWithId(services, id), 0));
      }),
    );

  organisations
    .command('remove')
    .description("delete an organisation's records, history and files for good")
    .argument(...ID)
    .option('--yes', 'do it; without this, only show what would go')
    .action((id: string, { yes }: { yes?: boolean }) =>
      withServices(async (services) => {
        const listed = await organisationWithId(services, id);
        if (listed.standing === 'first')
          throw new SetupError('The first organisation stays. Make another the first with "lift --first".');
        console.log(described(listed, services.settings.quotas.eachBytes));
        if (!yes) throw new SetupError('Nothing was removed. Add --yes to delete this organisation for good.');
        await removeOrganisation(services, id);
        console.log('Removed. Earlier backups keep it until they are thinned out.');
      }),
    );
}
