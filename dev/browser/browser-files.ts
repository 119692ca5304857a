import type { ExportedFile, PickedFile } from '@/services/files';
import { FakeFiles } from '@dev/fakes/fake-files';

function promptForFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

function downloadFile({ name, mimeType, bytes }: ExportedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Picks files with the browser's dialog, and turns sharing and saving into downloads. */
export class BrowserFiles extends FakeFiles {
  override async pickFile(): Promise<PickedFile | null> {
    const file = await promptForFile();
    this.nextPick = file
      ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) }
      : null;
    return super.pickFile();
  }

  override async shareFile(file: ExportedFile): Promise<void> {
    await super.shareFile(file);
    downloadFile(file);
  }

  override async saveFile(file: ExportedFile): Promise<'saved' | 'cancelled'> {
    const result = await super.saveFile(file);
    if (result === 'saved') downloadFile(file);
    return result;
  }
}
