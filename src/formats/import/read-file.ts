import type { ProgressListener } from '@/domain/time-slicing';
import type { InputFile } from '@/formats/input-file';

import { mapColumns } from './column-mapping';
import { ImportError } from './import-error';
import { hasIdentifyingField } from './import-field';
import { assertByteCount } from './limits';
import { readCsv } from './readers/csv-reader';
import { decodeText } from './readers/text-decoding';
import { isVcardText, readVcards } from './readers/vcard-reader';
import { readXlsx } from './readers/xlsx/xlsx-reader';
import type { ImportTable, ImportTables } from './table';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const LEGACY_OFFICE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** The start of JSON, XML, HTML, RTF or PDF. */
const DOCUMENT_START = /^\s*(?:\{|\[\s*[{[\]]|<[?!a-z]|%PDF)/i;

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

async function readTables(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<ImportTable[]> {
  if (bytes.length === 0) throw new ImportError('This file is empty.');
  if (hasSignature(bytes, ZIP_SIGNATURE)) return readXlsx(bytes, onProgress);
  if (hasSignature(bytes, LEGACY_OFFICE_SIGNATURE)) {
    throw new ImportError(
      'This is an older (.xls) or password-protected Office file. Save it as .xlsx or CSV, without a password.',
    );
  }
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  if (isVcardText(text)) return [await readVcards(text, onProgress)];
  if (DOCUMENT_START.test(text) || text.slice(0, 1000).includes('\0\0')) {
    throw new ImportError(
      'This isn’t a CSV, Excel or vCard file. If it’s a Leadline backup, use Restore backup in Settings.',
    );
  }
  return [await readCsv(text, onProgress)];
}

/**
 * Returns the contact lists in `file`. The content decides the format, not the file name.
 * Rejects with an `ImportError` for a refusal.
 */
export async function readImportFile(
  file: InputFile,
  onProgress?: ProgressListener,
): Promise<ImportTables> {
  assertByteCount(file.byteCount);
  const bytes = await file.readBytes();
  assertByteCount(bytes.length);
  const tables = await readTables(bytes, onProgress);
  const contactTables = tables.filter((table) => hasIdentifyingField(mapColumns(table)));
  const [firstTable, ...otherTables] = contactTables.filter((table) => table.rows.length > 0);
  if (firstTable) return [firstTable, ...otherTables];
  throw new ImportError(
    contactTables.length > 0
      ? 'This file has column headings but no contacts below them.'
      : 'This doesn’t look like a contact list. It needs a column headed Name, Company, Phone or Email.',
  );
}
