// Follows expo-file-system 58: FileSystemFile and FileSystemDirectory in Swift and Kotlin.
import path from 'node:path';

import { Platform } from 'react-native';

import { createNativeError } from './native-error';

class NativeState {
  readonly files = new Map<string, Uint8Array>();
  /** Null simulates a cancelled picker. */
  pickedDirectoryUri: string | null = null;
  /** A write silently drops the bytes beyond this count. */
  maxWriteByteCount = Infinity;
}

export let native = new NativeState();

export function resetNativeState(): void {
  native = new NativeState();
}

const isIos = Platform.OS === 'ios';

class Entry {
  readonly uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  delete(): void {
    const uris = [...native.files.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    if (uris.length === 0) throw createNativeError('ERR_UNABLE_TO_DELETE');
    uris.forEach((uri) => native.files.delete(uri));
  }
}

export class File extends Entry {
  get exists(): boolean {
    return native.files.has(this.uri);
  }

  get size(): number {
    return native.files.get(this.uri)?.length ?? 0;
  }

  create(options?: { overwrite?: boolean }): void {
    if (this.exists && !options?.overwrite) throw createNativeError('ERR_FILE_ALREADY_EXISTS');
    native.files.set(this.uri, new Uint8Array());
  }

  /** The content arrives only when the promise resolves. */
  async write(bytes: Uint8Array): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve));
    native.files.set(this.uri, bytes.slice(0, native.maxWriteByteCount));
  }

  async bytes(): Promise<Uint8Array> {
    const bytes = native.files.get(this.uri);
    if (!bytes) throw createNativeError('ERR_UNABLE_TO_READ');
    return bytes;
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync(): Promise<Directory> {
    if (native.pickedDirectoryUri) return new Directory(native.pickedDirectoryUri);
    throw createNativeError(isIos ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED');
  }

  /** For a name in use, iOS throws and Android's document provider appends a number. */
  createFile(name: string): File {
    const { name: baseName, ext: extension } = path.posix.parse(name);
    let file = new File(this, name);
    for (let copyNumber = 1; !isIos && file.exists; copyNumber++) {
      file = new File(this, `${baseName} (${copyNumber})${extension}`);
    }
    file.create();
    return file;
  }
}

export const Paths = { cache: new Directory('file:///cache'), parse: path.posix.parse };
