export type PickedFile =
  { status: 'cancelled' } | { status: 'tooLarge' } | { status: 'read'; text: string };

export interface BackupFiles {
  /** Also resolves when the user cancels the share sheet. */
  shareFile: (fileName: string, text: string) => Promise<void>;
  /** Does not read a file that is larger than `maxByteCount`. */
  pickFile: (maxByteCount: number) => Promise<PickedFile>;
  /** Deletes the temporary copy that `shareFile` leaves in the app's cache. */
  deleteExportedFiles: () => void;
}
