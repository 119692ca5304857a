export interface PickedFile {
  name: string;
  /** Known before the content is read. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Decodes UTF-8. The result may start with a byte-order mark. iOS rejects a binary file. */
  readText(): Promise<string>;
  /** Deletes the app's cached copy of the file. Never rejects. */
  deleteCopy(): Promise<void>;
}

export interface ExportedFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  /** Written as UTF-8. */
  text: string;
}

export interface FileService {
  /** Returns null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the share sheet, which does not report whether the user sent the file. */
  shareFile(file: ExportedFile): Promise<void>;
  /** Writes to a directory that the user picks, and never overwrites an existing file. */
  saveFile(file: ExportedFile): Promise<'saved' | 'cancelled'>;
  /** Deletes the cached copies of earlier shared and picked files. Never rejects. */
  deleteCachedFiles(): Promise<void>;
}
