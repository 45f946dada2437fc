import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupFiles } from '@Types/Backup';

const EXPORT_DIRECTORY_NAME = 'backups';

function deleteExportedFiles(): void {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

export const deviceBackupFiles: BackupFiles = {
  deleteExportedFiles,

  // The file outlives this call, because the receiving app may read it after the sheet closes.
  async shareFile(fileName, text) {
    deleteExportedFiles();
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile(maxByteCount) {
    // No type filter: file providers disagree about the MIME type of a `.json` file.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return { status: 'cancelled' };

    const cachedCopy = new File(asset.uri);
    try {
      return cachedCopy.size > maxByteCount
        ? { status: 'tooLarge' }
        : { status: 'read', text: await cachedCopy.text() };
    } finally {
      cachedCopy.delete();
    }
  },
};
