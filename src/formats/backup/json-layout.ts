import { mapInTimeSlices, type ProgressListener } from '@/domain/time-slicing';

/*
 * A backup is ordinary JSON with line breaks between batches of records, so that both writing
 * and parsing it can be time-sliced:
 *
 *   {"app":"lead-tracker",…,
 *   "leads":[
 *   {…},{…},
 *   {…},{…}
 *   ],"notes":[
 *   ]}
 */
const LIST_START = /^(?:\],)?"(\w+)":\[$/;
const LAST_LINE = ']}\n';

type Batch = readonly object[];
/** The records of each list in batches, such as the partitions of a collection. */
type Lists = Record<string, readonly Batch[]>;

/** Returns each list's name with the results of `stringifyBatch` on its batches of records. */
export async function stringifyLists(
  lists: Lists,
  stringifyBatch: (records: Batch) => string,
  onProgress?: ProgressListener,
): Promise<{ name: string; texts: string[] }[]> {
  const namedBatches = Object.entries(lists).flatMap(([name, batches]) =>
    batches.filter((records) => records.length > 0).map((records) => ({ name, records })),
  );
  const namedTexts = await mapInTimeSlices(
    namedBatches,
    ({ name, records }) => ({ name, text: stringifyBatch(records) }),
    onProgress,
  );
  return Object.keys(lists).map((name) => ({
    name,
    texts: namedTexts.filter((batch) => batch.name === name).map((batch) => batch.text),
  }));
}

/** Returns the JSON of `{ ...header, ...lists }`. Neither object may be empty. */
export async function stringifyInLines(
  header: object,
  lists: Lists,
  onProgress?: ProgressListener,
): Promise<string> {
  const results = await stringifyLists(
    lists,
    (records) => JSON.stringify(records).slice(1, -1),
    onProgress,
  );
  const listLines = results.flatMap(({ name, texts }, listIndex) => [
    `${listIndex === 0 ? '' : '],'}"${name}":[`,
    ...texts.map((text, index) => (index < texts.length - 1 ? `${text},` : text)),
  ]);
  return [`${JSON.stringify(header).slice(0, -1)},`, ...listLines, LAST_LINE].join('\n');
}

async function parseLines(text: string, onProgress?: ProgressListener): Promise<unknown> {
  const [headerLine = '', ...listLines] = text.split('\n').slice(0, -2);
  const document = JSON.parse(`${headerLine.slice(0, -1)}}`) as Record<string, unknown>;
  let records: unknown[] | undefined;

  const parseLine = (line: string): void => {
    const listName = LIST_START.exec(line)?.[1];
    if (listName) {
      records = [];
      document[listName] = records;
    } else if (records) {
      records.push(...(JSON.parse(`[${line.endsWith(',') ? line.slice(0, -1) : line}]`) as []));
    } else {
      throw new SyntaxError('The line after the header does not start a list');
    }
  };
  await mapInTimeSlices(listLines, parseLine, onProgress);
  return document;
}

/** Parses any JSON `text`. The layout of `stringifyInLines` is parsed in time slices. */
export async function parseJson(text: string, onProgress?: ProgressListener): Promise<unknown> {
  const parseWhole = (): unknown => JSON.parse(text);
  return text.endsWith(`\n${LAST_LINE}`)
    ? parseLines(text, onProgress).catch(parseWhole)
    : parseWhole();
}
