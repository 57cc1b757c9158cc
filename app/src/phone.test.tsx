import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import App from '../App';
import { connection } from './services/api';
import { startDemoServer } from './testing/demo-server';

// The phone's XMLHttpRequest is native, so requests go through axios's build for Node.
jest.mock('axios', () => jest.requireActual('../../node_modules/axios/dist/node/axios.cjs'));
configure({ asyncUtilTimeout: 30_000 });

let server;
beforeAll(async () => void (server = await startDemoServer()));
afterAll(() => server.stop());

const tap = async (name) => fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));

test('a phone is pointed at a server, signs in, and keeps its work sealed while offline', async () => {
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('Server address'), `${server.url}/`);
  await tap('Connect');
  await tap(/Administrator/);
  await screen.findByText('Sample Admin');

  connection.server = 'http://127.0.0.1:1';
  await tap(/^Assets/);
  await tap('Add asset');
  fireEvent.changeText(await screen.findByLabelText('Tag'), 'PHONE-1');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Stepladder');
  await tap(/^Unit:/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Town Hall' }));
  await tap('Save');
  await screen.findByText(/Offline · 1 change pending/);
  const queued = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).filter(([key]) =>
    key.startsWith('queue:'),
  );
  expect(queued).toHaveLength(1);
  expect(queued[0][1] + atob(queued[0][1])).not.toContain('Stepladder');

  screen.unmount();
  render(<App />);
  await screen.findByText('Sample Admin');
  await waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('queue:'))).toEqual([]),
  );
  await tap(/^Assets/);
  fireEvent.changeText(await screen.findByLabelText(/^Search/), 'phone-1');
  expect(await screen.findByText('Stepladder')).toBeOnTheScreen();

  await tap('Find anything');
  const field = await screen.findByLabelText(/^Name, number/);
  fireEvent.changeText(field, 'PHONE-1');
  fireEvent(field, 'submitEditing');
  expect(await screen.findByText('QR code')).toBeOnTheScreen();
});

test.each([
  [/^Work orders/, /Blocked drain/, 'Timeline'],
  [/^Assets/, /Office chair/, 'QR code'],
  [/^Transfers/, /Town Hall → Hill School/, 'Print handover'],
  [/^Counts/, /Hill School/, 'Close count'],
  [/^Counts/, /Inventory \d/, 'Close campaign'],
  [/^Requests/, /Request #4/, 'Approve with changes'],
  [/^Custodians/, /Sample Librarian/, 'Handover #3'],
  [/^Write-offs/, /Write-off #1/, 'Signed paper'],
  [/^Units/, /Central Library/, 'Coming and going'],
  [/^Agenda/, /Hill School: 40 extinguishers/, 'All pass'],
  [/^Equipment/, /Air compressor/, 'Print history'],
  [/^Agenda/, /^Month$/, 'Agenda'],
  [/^Plans/, /Lift inspection/, 'Schedule'],
  [/^Fleet/, /BUS-404/, 'Log a trip'],
  [/^Routes/, /Green waste/, 'Past runs'],
  [/^Contracts/, /Sample Roofing/, 'Balance'],
  [/^Reports/, /Maintenance report/, 'Export PDF'],
  [/^Users/, /Sample Driver/, 'Deactivate'],
  [/^Audit log/, /Signed in/, 'Audit log'],
  [/^Settings/, /^Dark$/, 'Sync now'],
])('the tile %s leads on through %s to "%s"', async (tile, next, shown) => {
  render(<App />);
  await screen.findByText('Sample Admin');
  await tap(tile);
  await tap(next);
  expect((await screen.findAllByText(shown)).at(-1)).toBeOnTheScreen();
});
