import * as fc from 'fast-check';
import chunk from 'lodash/chunk';

import { parseJson } from '@/formats/backup/parse-json';

const text = fc.constantFrom('', 'Zoë', '},{', '}, {"', '"]}', '\\');
const record = fc.dictionary(text, fc.oneof(text, fc.array(fc.record({ text }))), { maxKeys: 3 });
const document = fc.dictionary(
  fc.constantFrom('leads', 'notes', 'settings', '1'),
  fc.oneof(text, record, fc.array(record), fc.array(fc.record({ id: fc.nat() }))),
);
const json = fc
  .tuple(document, fc.constantFrom('', '  ', '\t'))
  .map(([value, indent]) => JSON.stringify(value, null, indent));
const chunkLength = fc.integer({ min: 1, max: 80 });

function splitText(content: string, length: number) {
  return chunk([...content], length).map((characters) => characters.join(''));
}

test('any JSON object parses the same wherever its chunks end', async () => {
  const property = fc.asyncProperty(json, chunkLength, async (content, length) => {
    expect(await parseJson(splitText(content, length))).toEqual(JSON.parse(content));
  });

  await fc.assert(property, { seed: 1, numRuns: 500 });
});

test('any truncated JSON object is rejected', async () => {
  const property = fc.asyncProperty(json, chunkLength, fc.nat(), async (content, length, index) => {
    const chunks = splitText(content.slice(0, index % content.length), length);

    await expect(parseJson(chunks)).rejects.toThrow();
  });

  await fc.assert(property, { seed: 2, numRuns: 300 });
});

test.each([0, 2])('a list with indent %i is never parsed in one call', async (indentWidth) => {
  const leads = Array.from({ length: 200 }, (_, id) => ({ id }));
  const content = JSON.stringify({ leads }, null, indentWidth);
  const parse = jest.spyOn(JSON, 'parse');

  await parseJson(splitText(content, 100));

  const longestLength = Math.max(...parse.mock.calls.map(([segment]) => segment.length));
  parse.mockRestore();
  expect(longestLength).toBeLessThan(300);
});
