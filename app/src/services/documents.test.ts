import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { printPage, shareFile, sharePdf } from './documents';
import { releaseAll } from './files/local-file';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined), printToFileAsync: jest.fn() }));
jest.useFakeTimers();

const shared = () => new File(shareAsync.mock.lastCall[0]);

test('a file is shared under its name, less what Android refuses in one', async () => {
  await shareFile('Pump [2] | 50% a/b ^ São.csv', 'tag', 'text/csv');
  expect(decodeURIComponent(shared().uri)).toMatch(/\/Pump -2- - 50% a-b - São\.csv$/);
  expect(await shared().text()).toBe('tag');
});

test('no plain copy of a shared PDF stays, once the other app has had time to read it', async () => {
  const printed = new File(Paths.cache, 'Print', 'printed.pdf');
  printed.create({ intermediates: true });
  printed.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printed.uri });
  await sharePdf('Report.pdf', '<p>');
  expect([printed.exists, await shared().text()]).toEqual([false, '%PDF']);
  jest.runAllTimers();
  expect(shared().exists).toBe(false);
});

test('a copy that outlives the app is gone when the storage is next opened', async () => {
  await shareFile('Report.csv', 'tag', 'text/csv');
  releaseAll();
  expect(shared().exists).toBe(false);
});

test('closing the print dialog is no failure, but a failed job is', async () => {
  printAsync.mockRejectedValueOnce(Object.assign(new Error('Did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }));
  await expect(printPage('<p>')).resolves.toBeUndefined();
  printAsync.mockRejectedValueOnce(Object.assign(new Error('No paper'), { code: 'ERR_PRINTING_JOB_FAILED' }));
  await expect(printPage('<p>')).rejects.toThrow('No paper');
});

test('a document has margins of 16 mm, and a sheet of labels has none', async () => {
  await printPage('<p>');
  expect(Object.values(printAsync.mock.lastCall[0].margins).map(Math.round)).toEqual([45, 45, 45, 45]);
  await printPage('<p>', { width: 612, height: 792 });
  expect(Object.values(printAsync.mock.lastCall[0].margins)).toEqual([0, 0, 0, 0]);
});
