import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import type { FileDialogs } from '@/services/device';

/** The type of a file whose extension is absent or unknown to the system. */
const UNKNOWN_MIME_TYPE = 'application/octet-stream';

const MIME_TYPES = {
  sound: ['audio/*', 'application/ogg', 'application/x-flac', UNKNOWN_MIME_TYPE],
  backup: ['application/zip', 'application/x-zip-compressed', UNKNOWN_MIME_TYPE],
};

export const fileDialogs: FileDialogs = {
  async pickFile(type) {
    // The copy has a generated name, so the display name never becomes part of a path.
    const { assets } = await getDocumentAsync({ type: MIME_TYPES[type], copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, mimeType: asset.mimeType ?? null } : null;
  },

  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
