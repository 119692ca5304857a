import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';
import Papa from 'papaparse';

import { getAgenda, getNextItemsByLeadId } from '@/domain/agenda';
import { listRecords } from '@/domain/collection';
import type { Database } from '@/domain/database';
import { indexLabelNames } from '@/domain/label-names';
import type { Lead } from '@/domain/lead';
import type { Note } from '@/domain/note';
import { getStageListener } from '@/domain/progress';
import { mapInTimeSlices, type ProgressListener } from '@/domain/time-slicing';
import { toTimestamp } from '@/domain/timestamp';

import { escapeCell, escapePhoneCell } from './csv-cell';
import { encodeUtf8, type FileBytes } from './utf8';

export const CSV_COLUMNS = [
  'firstName',
  'lastName',
  'company',
  'phone',
  'email',
  'source',
  'category',
  'priority',
  'status',
  'estimatedValue',
  'nextFollowUpAt',
  'createdAt',
  'notes',
] as const;
export const NOTE_SEPARATOR = ' | ';

const BYTE_ORDER_MARK = '\ufeff';
const LINE_BREAK = '\r\n';
const BATCH_ROW_COUNT = 100;
const NOTES_GROUPED_FRACTION = 0.3;

type CsvRow = Record<(typeof CSV_COLUMNS)[number], string | number | undefined>;
type CsvSource = Omit<Database, 'activities' | 'settings'>;

async function groupNotesByLeadId(
  notes: Database['notes'],
  onProgress: ProgressListener,
): Promise<Map<string, Note[]>> {
  const notesByLeadId = new Map<string, Note[]>();
  await mapInTimeSlices(
    notes,
    (partition) => {
      for (const note of sortBy(partition, (record) => record.createdAt)) {
        const leadNotes = notesByLeadId.get(note.leadId);
        if (leadNotes) leadNotes.push(note);
        else notesByLeadId.set(note.leadId, [note]);
      }
    },
    onProgress,
  );
  return notesByLeadId;
}

/** Returns one row for each lead, oldest first. */
export async function serializeCsv(
  database: CsvSource,
  onProgress?: ProgressListener,
): Promise<FileBytes> {
  const notesByLeadId = await groupNotesByLeadId(
    database.notes,
    getStageListener(onProgress, 0, NOTES_GROUPED_FRACTION),
  );
  const nextItems = getNextItemsByLeadId(getAgenda(database));
  const sourceNames = indexLabelNames(database.sources);
  const categoryNames = indexLabelNames(database.categories);

  const createRow = (lead: Lead): CsvRow => {
    const nextItem = nextItems.get(lead.id);
    const notes = notesByLeadId.get(lead.id) ?? [];
    return {
      firstName: escapeCell(lead.firstName),
      lastName: escapeCell(lead.lastName ?? ''),
      company: escapeCell(lead.company ?? ''),
      phone: escapePhoneCell(lead.phone ?? ''),
      email: escapeCell(lead.email ?? ''),
      source: escapeCell(sourceNames.get(lead.sourceId) ?? ''),
      category: escapeCell(categoryNames.get(lead.categoryId) ?? ''),
      priority: lead.priority,
      status: lead.status,
      estimatedValue: lead.estimatedValue,
      nextFollowUpAt: nextItem && toTimestamp(nextItem.dueTime),
      createdAt: lead.createdAt,
      notes: escapeCell(notes.map((note) => note.body).join(NOTE_SEPARATOR)),
    };
  };

  const leads = sortBy(listRecords(database.leads), (lead) => lead.createdAt);
  const options = { columns: [...CSV_COLUMNS], header: false, newline: LINE_BREAK };
  const textFactories = chunk(leads, BATCH_ROW_COUNT).map(
    (batch) => () => LINE_BREAK + Papa.unparse(batch.map(createRow), options),
  );
  return encodeUtf8(
    [() => BYTE_ORDER_MARK + CSV_COLUMNS.join(','), ...textFactories],
    getStageListener(onProgress, NOTES_GROUPED_FRACTION, 1),
  );
}
