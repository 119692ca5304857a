import * as fc from 'fast-check';

import { LEAD_STATUSES, PRIORITIES } from '@/domain/lead';
import { hasRequiredName, isValidPhone } from '@/domain/lead-rules';
import { MAX_NOTE_LENGTH } from '@/domain/note';
import { cleanMultilineText, cleanText } from '@/domain/text';
import { NOTE_SEPARATOR, serializeCsv } from '@/formats/csv-export';
import { mapColumns } from '@/formats/import/column-mapping';
import { buildPreview, listLeadsToImport } from '@/formats/import/preview';
import { readImportFile } from '@/formats/import/read-file';
import { buildDatabase, buildLead, buildNote } from '@test/support/builders';
import { createFile } from '@test/support/import-files';

// Includes the delimiters, the formula prefixes and words that the importer treats specially.
const unit = fc.oneof(
  fc.constantFrom(',', ';', '"', "'", '=', '+', '-', '@', ' ', '\n', '\t', '|', NOTE_SEPARATOR),
  fc.constantFrom('Name', 'Total', 'N/A', '007', '="', ': ', 'ë', '李', '🙂'),
  fc.string({ minLength: 1, maxLength: 3 }),
);
const rawText = fc.string({ unit, minLength: 1, maxLength: 8 });
const line = rawText.map(cleanText).filter(Boolean);
const noteBody = fc.oneof(
  { arbitrary: rawText.map(cleanMultilineText).filter(Boolean), weight: 9 },
  { arbitrary: fc.constant('x'.repeat(MAX_NOTE_LENGTH * 0.9)), weight: 1 },
);
const timestamp = fc
  .date({ min: new Date('1970-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const optional = <T>(arbitrary: fc.Arbitrary<T>) => fc.option(arbitrary, { nil: undefined });

const exportedLead = fc
  .record({
    firstName: fc.oneof(line, fc.constant('')),
    lastName: optional(line),
    company: optional(line),
    phone: optional(
      fc
        .stringMatching(/^\+?[\d ()-]{5,20}$/)
        .map(cleanText)
        .filter(isValidPhone),
    ),
    email: optional(fc.emailAddress()),
    source: optional(line),
    category: optional(line),
    priority: fc.constantFrom(...PRIORITIES),
    status: fc.constantFrom(...LEAD_STATUSES),
    estimatedValue: optional(
      fc.integer({ min: 0, max: 99_999_999_999 }).map((cents) => cents / 100),
    ),
    nextFollowUpAt: optional(timestamp),
    createdAt: timestamp,
    notes: fc.array(noteBody, { maxLength: 3 }),
  })
  .filter(hasRequiredName);

type ExportedLead = typeof exportedLead extends fc.Arbitrary<infer Value> ? Value : never;

async function exportLeads(exportedLeads: ExportedLead[]) {
  const listLabels = (field: 'source' | 'category') =>
    exportedLeads.flatMap(({ [field]: name }) => (name ? [{ id: name, name }] : []));
  const leads = exportedLeads.map(({ source, category, notes, ...fields }) =>
    buildLead({ ...fields, sourceId: source, categoryId: category }),
  );
  const notes = exportedLeads.flatMap((exported, index) =>
    exported.notes.map((body) => buildNote(leads[index], { body })),
  );
  const labels = { sources: listLabels('source'), categories: listLabels('category') };
  return Buffer.from(await serializeCsv(buildDatabase({ leads, notes, ...labels }))).toString();
}

async function importWithDuplicates(csv: string) {
  const [table] = await readImportFile(createFile(csv));
  const locale = { regionCode: 'DE', decimalSeparator: ',' } as const;
  const request = {
    table,
    mapping: mapColumns(table),
    formatChoices: {},
    existingLeads: [],
    locale,
  };
  return listLeadsToImport(await buildPreview(request), true);
}

/** A note that contains the separator comes back as two notes, so the joined text is compared. */
function joinNotes<Lead extends { notes: string[] }>(lead: Lead) {
  return { ...lead, notes: lead.notes.join(NOTE_SEPARATOR) };
}

test('export then import keeps every exported field and all note text', async () => {
  const leadList = fc.uniqueArray(exportedLead, {
    minLength: 1,
    selector: (lead) => lead.createdAt,
  });

  const property = fc.asyncProperty(leadList, async (leads) => {
    const importedLeads = await importWithDuplicates(await exportLeads(leads));

    const expectedLeads = leads.toSorted((a, b) => a.createdAt.localeCompare(b.createdAt));
    expect(importedLeads.map(joinNotes)).toEqual(expectedLeads.map(joinNotes));
  });

  await fc.assert(property, { seed: 5, numRuns: 100 });
});

test('the notes of an exported lead come back as separate notes', async () => {
  const lead = buildLead();
  const bodies = ['Prefers mornings', 'x'.repeat(MAX_NOTE_LENGTH)];
  const notes = bodies.map((body) => buildNote(lead, { body }));

  const [imported] = await importWithDuplicates(
    Buffer.from(await serializeCsv(buildDatabase({ leads: [lead], notes }))).toString(),
  );

  expect(imported.notes).toEqual(bodies);
});
