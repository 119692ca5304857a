import { mapInTimeSlices, type ProgressListener } from '@/domain/time-slicing';

/*
 * `JSON.parse` cannot be interrupted, so the text is split between the records of its top-level
 * lists. A marker completes each segment to a JSON object, and identifies the list that was split:
 *
 *   prefix         segment                      suffix
 *                  {"app":"…","leads":[{…},     "<split>"]}
 *   {"<split>":[   {…}],"notes":[{…},           "<split>"]}
 *   {"<split>":[   {…}]}
 *
 * A split at any other position, such as inside a string, makes its segment invalid JSON.
 */
const MARKER = '<split>';
const RECORD_SEPARATOR = /\}\s*,(?=\s*\{\s*")/;

type Segment = { [MARKER]?: unknown[] } & Record<string, unknown>;

function endsWithMarker(value: unknown): value is unknown[] {
  return Array.isArray(value) && value.at(-1) === MARKER;
}

async function parseInSegments(
  chunks: readonly string[],
  onProgress?: ProgressListener,
): Promise<unknown> {
  let document = {};
  let splitList: unknown[] | undefined;
  let pendingText = '';

  function addSegment(text: string): void {
    const { [MARKER]: records = [], ...fields } = JSON.parse(text) as Segment;
    splitList?.push(...records);
    document = { ...document, ...fields };
    splitList = [splitList, ...Object.values(fields)].find(endsWithMarker);
    splitList?.pop();
  }

  function addChunk(chunk: string): void {
    const separator = RECORD_SEPARATOR.exec(chunk);
    if (!separator) {
      pendingText += chunk;
      return;
    }
    const splitIndex = separator.index + separator[0].length;
    addSegment(`${pendingText}${chunk.slice(0, splitIndex)}"${MARKER}"]}`);
    pendingText = `{"${MARKER}":[${chunk.slice(splitIndex)}`;
  }

  await mapInTimeSlices(chunks, addChunk, onProgress);
  addSegment(pendingText);
  return document;
}

/** Parses the JSON object `chunks.join('')` in time slices, or whole if a segment is invalid. */
export function parseJson(
  chunks: readonly string[],
  onProgress?: ProgressListener,
): Promise<unknown> {
  return parseInSegments(chunks, onProgress).catch((): unknown => JSON.parse(chunks.join('')));
}
