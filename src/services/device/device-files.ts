import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ExportedFile, FileService, PickedFile } from '@/services/files';

import { hasErrorCode } from './error-code';

const SHARED_FILES_DIRECTORY_NAME = 'SharedFiles';
/** The cache subdirectory that expo-document-picker copies into. */
const PICKED_FILES_DIRECTORY_NAME = 'DocumentPicker';

/** The codes of iOS and Android. */
const PICKER_CANCELLED_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

function tryToDelete(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {
    // The entry is missing or locked. A failed cleanup must not fail the user's action.
  }
}

async function pickFile(): Promise<PickedFile | null> {
  // A MIME filter would disable valid files that an Android provider reports under another type.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  return {
    name: asset.name,
    // `asset.size` is absent for some Android providers.
    byteCount: copy.size,
    readBytes: () => copy.bytes(),
    deleteCopy: async () => tryToDelete(copy),
  };
}

/** The copy stays in the cache, because the receiving app may read it after the sheet closes. */
async function shareFile({ name, mimeType, bytes }: ExportedFile): Promise<void> {
  const file = new File(Paths.cache, SHARED_FILES_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, PICKER_CANCELLED_CODES)) return null;
    throw error;
  }
}

/** Returns `name`, or the first of "name (1).ext", "name (2).ext"… that `directory` lacks. */
function findUnusedName(directory: Directory, name: string): string {
  const { name: baseName, ext: extension } = Paths.parse(name);
  let unusedName = name;
  for (let copyNumber = 1; new File(directory, unusedName).exists; copyNumber++) {
    unusedName = `${baseName} (${copyNumber})${extension}`;
  }
  return unusedName;
}

async function writeAndVerify(file: File, bytes: Uint8Array): Promise<void> {
  await file.write(bytes);
  const storedByteCount = (await file.bytes()).length;
  if (storedByteCount !== bytes.length) {
    throw new Error(`Wrote ${bytes.length} bytes to ${file.uri} but read back ${storedByteCount}`);
  }
}

async function saveFile({ name, mimeType, bytes }: ExportedFile): Promise<'saved' | 'cancelled'> {
  const directory = await pickDirectory();
  if (!directory) return 'cancelled';
  // Android's document provider numbers a name that is in use. iOS throws instead.
  const fileName = Platform.OS === 'ios' ? findUnusedName(directory, name) : name;
  const file = directory.createFile(fileName, mimeType);
  try {
    await writeAndVerify(file, bytes);
  } catch (error) {
    // An incomplete file would look like a usable backup.
    tryToDelete(file);
    throw error;
  }
  return 'saved';
}

async function deleteCachedFiles(): Promise<void> {
  tryToDelete(new Directory(Paths.cache, SHARED_FILES_DIRECTORY_NAME));
  tryToDelete(new Directory(Paths.cache, PICKED_FILES_DIRECTORY_NAME));
}

export function createDeviceFiles(): FileService {
  return { pickFile, shareFile, saveFile, deleteCachedFiles };
}
