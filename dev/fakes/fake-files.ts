import type { ExportedFile, FileService, PickedFile } from '@/services/files';

/** `byteCount` overrides the reported size, so that a test needs no large content. */
export type FakeFile = { name: string; byteCount?: number } & (
  { bytes: Uint8Array } | { text: string }
);

/** The document picker, the share sheet and the directory picker in memory. */
export class FakeFiles implements FileService {
  /** The file that `pickFile` returns. Null simulates a cancelled picker. */
  nextPick: FakeFile | null = null;
  readonly sharedFiles: ExportedFile[] = [];
  readonly savedFiles: ExportedFile[] = [];
  /** The names of the picked and shared files that have a copy in the app's cache. */
  readonly cachedFileNames = new Set<string>();
  /** Counts `readBytes` calls. */
  readCount = 0;
  isSaveCancelled = false;
  /** While true, `pickFile`, `shareFile` and `saveFile` reject. */
  isFailing = false;
  /** While true, `readBytes` rejects. */
  areReadsFailing = false;

  async pickFile(): Promise<PickedFile | null> {
    this.assertAvailable();
    const file = this.nextPick;
    if (!file) return null;
    const bytes = 'bytes' in file ? file.bytes : new TextEncoder().encode(file.text);
    this.cachedFileNames.add(file.name);
    return {
      name: file.name,
      byteCount: file.byteCount ?? bytes.length,
      readBytes: async () => {
        this.countRead(file.name);
        return bytes;
      },
      deleteCopy: async () => void this.cachedFileNames.delete(file.name),
    };
  }

  async shareFile(file: ExportedFile): Promise<void> {
    this.assertAvailable();
    this.cachedFileNames.add(file.name);
    this.sharedFiles.push(file);
  }

  async saveFile(file: ExportedFile): Promise<'saved' | 'cancelled'> {
    this.assertAvailable();
    if (this.isSaveCancelled) return 'cancelled';
    this.savedFiles.push(file);
    return 'saved';
  }

  async deleteCachedFiles(): Promise<void> {
    this.cachedFileNames.clear();
  }

  private countRead(fileName: string): void {
    this.readCount++;
    if (this.areReadsFailing) throw new Error(`Simulated read failure for file ${fileName}`);
    if (!this.cachedFileNames.has(fileName)) {
      throw new Error(`The cached copy of file ${fileName} was deleted`);
    }
  }

  private assertAvailable(): void {
    if (this.isFailing) throw new Error('Simulated file system failure');
  }
}
