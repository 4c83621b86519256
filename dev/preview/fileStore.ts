import { del, get, keys, set } from 'idb-keyval';

import { getSoundAssetUri } from '@/platform/expo/soundAssets';
import type { FileStore } from '@/services/device';

// Each file is a Blob in IndexedDB, keyed by its URI.

export async function readBlob(uri: string): Promise<Blob> {
  const blob = await get<Blob>(uri);
  if (!blob) throw new Error(`File ${uri} does not exist`);
  return blob;
}

/** Reads a stored file, or a built-in sound from the preview's server. */
export async function readSoundBlob(uri: string): Promise<Blob> {
  if (uri.startsWith('file:')) return readBlob(uri);
  const response = await fetch(uri);
  return response.blob();
}

/** Returns the URI of the new file. */
export async function writeTemporaryFile(blob: Blob): Promise<string> {
  const uri = fileStore.getCacheUri(crypto.randomUUID());
  await set(uri, blob);
  return uri;
}

export const fileStore: FileStore = {
  getDocumentUri: (relativePath) => `file:///documents/${relativePath}`,
  getCacheUri: (relativePath) => `file:///cache/${relativePath}`,
  getSoundAssetUri,

  async getSizeBytes(uri) {
    const blob = await get<Blob>(uri);
    return blob?.size ?? null;
  },

  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  async listFileNames(directoryUri) {
    const prefix = directoryUri.endsWith('/') ? directoryUri : `${directoryUri}/`;
    const uris = await keys<string>();
    return uris
      .filter((uri) => uri.startsWith(prefix))
      .map((uri) => uri.slice(prefix.length))
      .filter((relativePath) => !relativePath.includes('/'));
  },

  copyFile: async (sourceUri, destinationUri) => set(destinationUri, await readBlob(sourceUri)),
  deleteFile: (uri) => del(uri),

  async openReader(uri) {
    const blob = await readBlob(uri);
    return {
      sizeBytes: blob.size,
      read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      close() {},
    };
  },

  async openWriter(uri) {
    const chunks: Blob[] = [];
    return {
      async write(bytes) {
        chunks.push(new Blob([bytes.slice()]));
      },
      close: () => set(uri, new Blob(chunks)),
    };
  },
};
