import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { fileDialogs } from './fileDialogs';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const COPY_URI = 'file:///cache/DocumentPicker/0f8fad5b';

/** The user selects the file if the picker's filter offers it, and otherwise cancels. */
function offerFile(name: string, mimeType: string): void {
  jest.mocked(getDocumentAsync).mockImplementation(async ({ type = [] } = {}) => {
    const isOffered = type.includes(mimeType) || type.includes(mimeType.replace(/\/.*/, '/*'));
    if (!isOffered) return { canceled: true, assets: null };
    return { canceled: false, assets: [{ uri: COPY_URI, name, mimeType, lastModified: 0 }] };
  });
}

it.each([
  ['Bell #1 100%.MP3', 'audio/mpeg'],
  ['目覚まし 🔔.m4a', 'audio/mp4'],
  ['bell.aac', 'audio/aac'],
  ['bell.wav', 'audio/x-wav'],
  ['bell.ogg', 'application/ogg'],
  ['bell.opus', 'audio/ogg'],
  ['bell.flac', 'application/x-flac'],
  ['bell', 'application/octet-stream'],
])('picks the sound "%s" of type %s', async (name, mimeType) => {
  offerFile(name, mimeType);

  expect(await fileDialogs.pickFile('sound')).toEqual({ uri: COPY_URI, name, mimeType });
});

it('picks a backup archive', async () => {
  offerFile('Hourcall.zip', 'application/zip');

  expect(await fileDialogs.pickFile('backup')).toMatchObject({ name: 'Hourcall.zip' });
});

it('resolves to null when the user cancels', async () => {
  offerFile('photo.png', 'image/png');

  expect(await fileDialogs.pickFile('sound')).toBeNull();
});

it('shares a file with its MIME type', async () => {
  await fileDialogs.shareFile('file:///cache/Hourcall.zip', 'application/zip');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Hourcall.zip', { mimeType: 'application/zip' });
});
