import { getDocumentAsync } from 'expo-document-picker';

import type { BackupFiles } from '@Types/Backup';

/** A download and a file chooser. */
export const browserBackupFiles: BackupFiles = {
  shareFile(fileName, text) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },

  async pickFile(maxByteCount) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return { status: 'cancelled' };
    return file.size > maxByteCount
      ? { status: 'tooLarge' }
      : { status: 'read', text: await file.text() };
  },

  // A download leaves no temporary copy.
  deleteExportedFiles: () => undefined,
};
