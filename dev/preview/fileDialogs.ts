import { getDocumentAsync } from 'expo-document-picker';

import type { FileDialogs } from '@/services/device';

import { readBlob, writeTemporaryFile } from './fileStore';

export const fileDialogs: FileDialogs = {
  async pickFile() {
    // A browser filters by extension, so any filter would hide a sound that has none.
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return { uri: await writeTemporaryFile(file), name: file.name, mimeType: file.type || null };
  },

  async shareFile(uri, mimeType) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([await readBlob(uri)], { type: mimeType }));
    link.download = uri.slice(uri.lastIndexOf('/') + 1);
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
