import type { InputFile } from '@/formats/input-file';
import type { FileBytes } from '@/formats/utf8';

export interface PickedFile extends InputFile {
  name: string;
  /** Deletes the app's cached copy of the file. Never rejects. */
  deleteCopy(): Promise<void>;
}

export interface ExportedFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  bytes: FileBytes;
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
