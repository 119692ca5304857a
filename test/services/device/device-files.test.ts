import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { createDeviceFiles } from '@/services/device/device-files';
import type { ExportedFile } from '@/services/files';

import { Directory, native, resetNativeState } from './mocks/expo-file-system';

jest.mock('expo-file-system', () => jest.requireActual('./mocks/expo-file-system'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const files = createDeviceFiles();
const CSV_BYTES = [0xef, 0xbb, 0xbf, 0xc3, 0xa9];
const csvFile: ExportedFile = {
  name: 'leads.csv',
  mimeType: 'text/csv',
  bytes: Uint8Array.from(CSV_BYTES),
};

/** The picker copies the file into the cache under a random name. Some providers give no size. */
function setPickedFile(name: string, text: string): void {
  const uri = 'file:///cache/DocumentPicker/5f1c.json';
  native.files.set(uri, new TextEncoder().encode(text));
  const assets = [{ uri, name, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
}

function getStoredBytes(uri: string): number[] {
  return [...(native.files.get(uri) ?? [])];
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.mocked(shareAsync).mockReset();
  resetNativeState();
});

describe('pickFile', () => {
  test('accepts every MIME type', async () => {
    setPickedFile('backup.json', '{}');

    await files.pickFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
  });

  test('returns the original name and the size of the copy', async () => {
    setPickedFile('backup.json', 'é');

    expect(await files.pickFile()).toMatchObject({ name: 'backup.json', byteCount: 2 });
  });

  test('reads the content as bytes', async () => {
    setPickedFile('backup.json', 'é');

    const bytes = await (await files.pickFile())?.readBytes();

    expect([...(bytes ?? [])]).toEqual([0xc3, 0xa9]);
  });

  test('deleteCopy removes the cached copy', async () => {
    setPickedFile('backup.json', '{}');

    await (await files.pickFile())?.deleteCopy();

    expect(native.files.size).toBe(0);
  });

  test('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });
});

describe('shareFile', () => {
  test('opens the share sheet after the file and its byte-order mark are written', async () => {
    let sharedBytes: number[] = [];
    jest.mocked(shareAsync).mockImplementation(async (uri) => {
      sharedBytes = getStoredBytes(uri);
    });

    await files.shareFile(csvFile);

    expect(sharedBytes).toEqual(CSV_BYTES);
  });

  test('shares the file under its name and MIME type', async () => {
    await files.shareFile(csvFile);

    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/leads\.csv$/),
      expect.objectContaining({ mimeType: 'text/csv' }),
    );
  });

  test('shares the same name a second time', async () => {
    await files.shareFile(csvFile);
    await files.shareFile(csvFile);

    expect(shareAsync).toHaveBeenCalledTimes(2);
  });
});

describe('saveFile', () => {
  beforeEach(() => {
    native.pickedDirectoryUri = 'file:///documents';
  });

  test('writes the file to the picked directory', async () => {
    expect(await files.saveFile(csvFile)).toBe('saved');
    expect(getStoredBytes('file:///documents/leads.csv')).toEqual(CSV_BYTES);
  });

  test('numbers the name instead of overwriting a file', async () => {
    await files.saveFile(csvFile);
    await files.saveFile(csvFile);
    await files.saveFile(csvFile);

    expect([...native.files.keys()]).toEqual([
      'file:///documents/leads.csv',
      'file:///documents/leads (1).csv',
      'file:///documents/leads (2).csv',
    ]);
  });

  test('reports a cancelled picker', async () => {
    native.pickedDirectoryUri = null;

    expect(await files.saveFile(csvFile)).toBe('cancelled');
  });

  test('rejects when the picker fails for another reason', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('No activity'));

    await expect(files.saveFile(csvFile)).rejects.toThrow('No activity');
  });

  test('rejects and leaves no file when the content reads back incomplete', async () => {
    native.maxWriteByteCount = 2;

    await expect(files.saveFile(csvFile)).rejects.toThrow('read back 2');
    expect(native.files.size).toBe(0);
  });
});

describe('deleteCachedFiles', () => {
  test('deletes shared and picked copies and nothing else', async () => {
    native.files.set('file:///cache/Inter.ttf', new Uint8Array());
    setPickedFile('backup.json', '{}');
    await files.shareFile(csvFile);

    await files.deleteCachedFiles();

    expect([...native.files.keys()]).toEqual(['file:///cache/Inter.ttf']);
  });

  test('succeeds when nothing is cached', async () => {
    await expect(files.deleteCachedFiles()).resolves.toBeUndefined();
  });
});
