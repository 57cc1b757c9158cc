import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { openFileStore } from '../../services/files/file-store';
import { FeedbackHost } from '../ui/FeedbackHost';
import { AddFiles } from './AddFiles';

jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: jest.fn(), launchCameraAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

// Every image is 4000 × 3000, and is saved as a note of how it was asked for.
jest.mock('expo-image-manipulator', () => {
  const files = jest.requireActual('expo-file-system');
  const editor = (size) => ({
    resize: editor,
    release() {},
    renderAsync: async () => ({
      ...size,
      release() {},
      async saveAsync(options) {
        const file = new files.File(files.Paths.cache, 'saved.jpg');
        file.create({ overwrite: true });
        file.write(JSON.stringify({ ...size, ...options }));
        return { uri: file.uri };
      },
    }),
  });
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => editor({ width: 4000, height: 3000 }) },
  };
});

const tap = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

function showButtons() {
  const onFiles = jest.fn();
  render(
    <FeedbackHost>
      <AddFiles room={20} onFiles={onFiles} />
    </FeedbackHost>,
  );
  return async () => {
    await waitFor(() => expect(onFiles).toHaveBeenCalled());
    return onFiles.mock.calls[0][0];
  };
}

test('a photo from the camera is resized to 1600 px at quality 0.7', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///camera/1.heic' }] });
  const added = showButtons();
  await tap('Take photo');
  const [{ mime, bytes }] = await added();
  expect(mime).toBe('image/jpeg');
  expect(JSON.parse(Buffer.from(bytes).toString())).toEqual({
    width: 1600,
    height: 1200,
    format: 'jpeg',
    compress: 0.7,
  });
});

test('a denied camera offers Settings and the file picker', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'Roof.png', uri: 'file:///picked/Roof.png', size: 9 }] });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const added = showButtons();
  await tap('Take photo');
  await screen.findByText('The camera is not allowed');
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalled();

  await screen.findByRole('button', { name: 'Take photo', busy: false });
  await tap('Take photo');
  await tap('Choose a file');
  expect(await added()).toMatchObject([{ fileName: 'Roof.jpg' }]);
});

test("a waiting file is sealed on the phone, and only in its own person's store", async () => {
  const held = { id: 'file-1', fileName: 'Invoice.pdf', state: 'waiting' };
  await (await openFileStore('ann')).put(held, new TextEncoder().encode('Boiler invoice'));
  const onDisk = await new File(Paths.document, 'attachments', 'ann', 'file-1').bytes();
  expect(Buffer.from(onDisk).toString()).not.toContain('Boiler');
  expect(atob(await AsyncStorage.getItem('file:ann:file-1'))).not.toContain('Invoice');

  const [own, other] = [await openFileStore('ann'), await openFileStore('bob')];
  expect([await own.list(), Buffer.from(await own.read('file-1')).toString()]).toEqual([[held], 'Boiler invoice']);
  expect([await other.list(), await other.read('file-1')]).toEqual([[], undefined]);
});
