import mapValues from 'lodash/mapValues';

import type { ProgressListener } from '@/domain/time-slicing';
import { encodeUtf8, type FileBytes } from '@/formats/utf8';

const PLACEHOLDER = '<batch>';
const QUOTED_PLACEHOLDER = new RegExp(`\\s*"${PLACEHOLDER}"`);

type Batch = readonly object[];

interface JsonDocument {
  header: object;
  /** The records of each list in batches, such as the partitions of a collection. */
  lists: Record<string, readonly Batch[]>;
}

/** Returns the JSON of `records` without brackets, indented as the items of a top-level field. */
function stringifyBatch(records: Batch, indentWidth: number): string {
  const text = JSON.stringify([records], null, indentWidth);
  return text.slice(text.indexOf('[', 1) + 1, text.lastIndexOf('}') + 1);
}

/** Returns the JSON of `{ ...header, ...lists }` as UTF-8. Runs in time slices. */
export function encodeJson(
  { header, lists }: JsonDocument,
  indentWidth: number,
  onProgress?: ProgressListener,
): Promise<FileBytes> {
  const filledLists = mapValues(lists, (batches) => batches.filter((batch) => batch.length > 0));
  const placeholders = mapValues(filledLists, (batches) => batches.map(() => PLACEHOLDER));
  const template = JSON.stringify({ ...header, ...placeholders }, null, indentWidth);
  const separators = template.split(QUOTED_PLACEHOLDER);
  const textFactories = Object.values(filledLists)
    .flat()
    .map((batch, index) => () => separators[index] + stringifyBatch(batch, indentWidth));
  return encodeUtf8([...textFactories, () => `${separators.at(-1)}\n`], onProgress);
}
