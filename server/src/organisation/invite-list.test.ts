import { planInvitations, unitsOfUser } from '@fmm/core';
import { TestWorld } from '@fmm/core/testing';
import { expect, onTestFinished, test } from 'vitest';
import { readFile } from '../spreadsheets/open-file';
import { foundTestTown, startStandIn, TestClient, uploadForm } from '../testing';

const world = new TestWorld();
for (const name of ['Parks, Roads and Water', 'Escola São João']) world.add('unit', { name });

async function read(text, options = {}) {
  const list = await readFile({ bytes: Buffer.from(`\uFEFF${text}`), kind: 'people', options });
  const { people, problems } = planInvitations(world, list, options);
  return [
    ...people.map((person) => [person.email, person.displayName, person.role, unitsOfUser(world, person)].join('|')),
    ...problems.map(({ row, reason }) => `${row}: ${reason}`),
  ];
}

const BOTH = ['a@email.com|Sample One|technician|Unit A, Escola São João', 'b@example.org||viewer|All units'];

test.each(
  Object.entries({
    'a header':
      'E-mail,Name,Role,Units\na@email.com,Sample One,Technician,"Unit A, Escola São João"\nb@example.org,,Viewer,',
    'a title, semicolons, empty rows and other case':
      'Staff, 2027\r\n\r\nNOME;PERFIL;UNIDADES;EMAIL\r\nSample One; TÉCNICO ;unit a / escola sao joao;A@Email.com\r\n;;;\r\n;Leitor(a);-;b@example.org',
    'first and last names':
      'First name\tLast name\tEmail address\tRole\tSite\nSample\tOne\ta@email.com\ttech\t"Unit A\nEscola São João"\n\t\tb@example.org\tread-only',
    'units that run past the header':
      'email,name,role,unit\na@email.com,Sample One,technician,Unit A,Escola São João\nb@example.org,,viewer',
    'no header': 'a@email.com, Sample One, Technician, Unit A, Escola São João\n\nb@example.org, Viewer\n',
    'no header and another order':
      'Unit A and Escola São João\tSample One <a@email.com>\ttechnician\n\tmailto:b@example.org\tviewer',
  }),
)('a list with %s is read', async (_, text) => {
  expect(await read(text)).toEqual(BOTH);
});

test('bare addresses take the role and unit that are chosen for them, and no role is guessed', async () => {
  const options = { defaultRole: 'driver', defaultUnitId: world.unitB };
  const both = ['a@example.org||driver|Unit B', 'b@example.org|Sample Two|driver|Unit B'];
  expect(await read('a@example.org,\nSample Two <b@example.org>', options)).toEqual(both);
  expect(await read('a@example.org; "Sample Two" <b@example.org>;', options)).toEqual(both);
  expect(await read('a@example.org')).toEqual(['1: a@example.org has no role']);
});

test.each(['E-mail;Role;Units', 'Staff e-mails'])('under "%s", each bad row is named with its cause', async (top) => {
  const rows = [
    'a@example.org;driver;Parks, Roads and Water, Unit A',
    'A@example.org;admin;',
    'b@example;driver;Unit A',
    'c@example.org;Administrative assistant;Unit A',
    'd@example.org;driver;Unit Z',
    ';driver;Unit A',
  ];
  expect((await read([top, ...rows].join('\n'))).filter((line) => !line.startsWith('1: '))).toEqual([
    'a@example.org||driver|Parks, Roads and Water, Unit A',
    '3: a@example.org is also in row 2',
    '4: “b@example” is not one e-mail address',
    expect.stringContaining('5: “Administrative assistant” is not a role'),
    '6: There is no unit called “Unit Z”',
    '7: It has no e-mail address',
  ]);
});

test('150 people are previewed, invited once however often the list is sent, and keep their typed names', async () => {
  const server = await startStandIn();
  onTestFinished(() => server.stop());
  const { admin, unitB } = await foundTestTown(server);
  const rows = Array.from({ length: 150 }, (_, at) => `p${at}@example.org,Sample ${at},Driver,Unit B`);
  const send = (options) =>
    admin.json('/imports/people', uploadForm({ options: JSON.stringify(options) }, 'staff.csv', rows.join('\n')));
  const held = async () => (await admin.records()).all('user').length;
  expect([(await send({})).people.length, await held()]).toEqual([150, 1]);
  expect([(await send({ commit: true })).people.length, await held()]).toEqual([150, 151]);
  expect([(await send({ commit: true })).known.length, await held()]).toEqual([150, 151]);
  expect((await TestClient.signIn(server, 'p7@example.org')).user).toMatchObject({
    displayName: 'Sample 7',
    unitIds: [unitB],
  });
});
