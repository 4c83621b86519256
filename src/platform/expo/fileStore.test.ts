import { fileStore } from './fileStore';

// jest-expo backs expo-file-system with the library's own in-memory file system.

async function writeFile(relativePath: string, ...chunks: number[][]): Promise<string> {
  const uri = fileStore.getDocumentUri(relativePath);
  const writer = await fileStore.openWriter(uri);
  for (const chunk of chunks) await writer.write(Uint8Array.from(chunk));
  await writer.close();
  return uri;
}

async function readFile(uri: string, offset = 0, length = 100): Promise<number[]> {
  const reader = await fileStore.openReader(uri);
  const bytes = await reader.read(offset, length);
  reader.close();
  return [...bytes];
}

it('encodes reserved characters in a URI', () => {
  expect(fileStore.getCacheUri('backups/50% #1.zip')).toBe('file:///mock/cache/backups/50%25%20%231.zip');
});

it('writes chunks into a directory that does not exist yet', async () => {
  const uri = await writeFile('new/nested/file', [1, 2], [3]);

  expect(await readFile(uri)).toEqual([1, 2, 3]);
});

it('replaces a longer file when writing', async () => {
  await writeFile('replaced', [1, 2, 3]);

  expect(await readFile(await writeFile('replaced', [9]))).toEqual([9]);
});

it('reads a range', async () => {
  expect(await readFile(await writeFile('range', [1, 2, 3, 4]), 1, 2)).toEqual([2, 3]);
});

it('copies into a directory that does not exist yet', async () => {
  const destinationUri = fileStore.getDocumentUri('copies/file');

  await fileStore.copyFile(await writeFile('source', [7]), destinationUri);

  expect(await readFile(destinationUri)).toEqual([7]);
});

it('replaces an existing file when copying', async () => {
  const destinationUri = await writeFile('destination', [1, 2]);

  await fileStore.copyFile(await writeFile('source', [7]), destinationUri);

  expect(await readFile(destinationUri)).toEqual([7]);
});

it('gives an empty file the size zero', async () => {
  expect(await fileStore.getSizeBytes(await writeFile('empty'))).toBe(0);
});

it('gives a deleted file the size null', async () => {
  const uri = await writeFile('deleted', [1]);

  await fileStore.deleteFile(uri);

  expect(await fileStore.getSizeBytes(uri)).toBeNull();
});

it('ignores the deletion of a missing file', async () => {
  await expect(fileStore.deleteFile(fileStore.getDocumentUri('missing'))).resolves.toBeUndefined();
});

it('lists files but not subdirectories', async () => {
  await writeFile('listed/bell.mp3');
  await writeFile('listed/nested/gong.mp3');

  expect(await fileStore.listFileNames(fileStore.getDocumentUri('listed'))).toEqual(['bell.mp3']);
});

it('lists nothing for a missing directory', async () => {
  expect(await fileStore.listFileNames(fileStore.getDocumentUri('missing'))).toEqual([]);
});
