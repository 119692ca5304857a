import { Inflate, strFromU8, unzipSync, type UnzipFileInfo } from 'fflate';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { getStageListener } from '@/domain/progress';
import { mapInTimeSlices, type ProgressListener } from '@/domain/time-slicing';
import { assertByteCount } from '@/formats/import/limits';

const XML_ENTRY = /\.xml(\.rels)?$/;
const CHUNK_BYTE_COUNT = 4096;
const NO_COMPRESSION = 0;
/** The local header that precedes the data of each entry. Offsets are in bytes. */
const HEADER = { signature: 0x04034b50, nameLengthOffset: 26, extraLengthOffset: 28, length: 30 };

interface ZipEntry extends UnzipFileInfo {
  data: Uint8Array;
}

function readDirectory(bytes: Uint8Array): Map<string, UnzipFileInfo> {
  const directory = new Map<string, UnzipFileInfo>();
  unzipSync(bytes, {
    filter: (info) => {
      directory.set(info.name, info);
      return false;
    },
  });
  return directory;
}

/** Adds each entry's compressed data, which fflate does not expose, to the directory. */
function listEntries(bytes: Uint8Array): ZipEntry[] {
  const directory = readDirectory(bytes);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < directory.size && offset + HEADER.length < bytes.length) {
    if (view.getUint32(offset, true) !== HEADER.signature) {
      offset++;
      continue;
    }
    const nameEnd = offset + HEADER.length + view.getUint16(offset + HEADER.nameLengthOffset, true);
    const dataStart = nameEnd + view.getUint16(offset + HEADER.extraLengthOffset, true);
    const info = directory.get(strFromU8(bytes.subarray(offset + HEADER.length, nameEnd)));
    offset = dataStart + (info?.size ?? 0);
    if (info) entries.push({ ...info, data: bytes.subarray(dataStart, offset) });
  }
  return entries;
}

/** Rejects if the content exceeds the `originalSize` that the directory states. */
async function inflateEntry(entry: ZipEntry, onProgress: ProgressListener): Promise<Uint8Array> {
  if (entry.compression === NO_COMPRESSION) return entry.data;
  const content = new Uint8Array(entry.originalSize);
  let contentLength = 0;
  const inflate = new Inflate((chunk) => {
    content.set(chunk, contentLength);
    contentLength += chunk.length;
  });
  await mapInTimeSlices(
    range(0, entry.size, CHUNK_BYTE_COUNT),
    (start) => {
      const end = start + CHUNK_BYTE_COUNT;
      inflate.push(entry.data.subarray(start, end), end >= entry.size);
    },
    onProgress,
  );
  return content;
}

/** Maps the lower-case path of each XML entry to its content. Runs in time slices. */
export async function unzipXmlEntries(
  bytes: Uint8Array,
  onProgress: ProgressListener,
): Promise<Map<string, Uint8Array>> {
  const entries = listEntries(bytes);
  const totalByteCount = sumBy(entries, (entry) => entry.originalSize);
  assertByteCount(totalByteCount, 'Unpacked, this workbook');

  const contents = new Map<string, Uint8Array>();
  let startFraction = 0;
  for (const entry of entries.filter(({ name }) => XML_ENTRY.test(name))) {
    const endFraction = startFraction + entry.originalSize / totalByteCount;
    const listener = getStageListener(onProgress, startFraction, endFraction);
    contents.set(entry.name.toLowerCase(), await inflateEntry(entry, listener));
    startFraction = endFraction;
  }
  return contents;
}
