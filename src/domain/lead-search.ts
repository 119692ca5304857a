import groupBy from 'lodash/groupBy';

import { getPartition, type Partition } from './collection';
import type { Database } from './database';
import type { Lead } from './lead';
import { memoizeByReference } from './memoize';
import type { Note } from './note';
import { splitPhone } from './phone';
import { createSearchPredicate, type SearchEntry } from './search-query';
import { foldText } from './text';
import { mapInTimeSlices } from './time-slicing';

type SearchSource = Pick<Database, 'leads' | 'notes'>;

/** No search word contains whitespace, so no match spans two fields. */
const FIELD_SEPARATOR = '\n';

function createEntry(lead: Lead, notes: readonly Note[]): SearchEntry {
  const { firstName, lastName, company, email, phone } = lead;
  const fields = [firstName, lastName, company, email, phone, ...notes.map((note) => note.body)];
  return {
    leadId: lead.id,
    text: fields.map((field) => foldText(field ?? '')).join(FIELD_SEPARATOR),
    phone: phone ? { ...splitPhone(phone), text: phone } : undefined,
  };
}

/** An edit replaces one partition, so the next search folds the text of that partition alone. */
const indexPartition = memoizeByReference(
  (leads: Partition<Lead>, notes: Partition<Note>): readonly SearchEntry[] => {
    const notesByLeadId = new Map(Object.entries(groupBy(notes, (note) => note.leadId)));
    return leads.map((lead) => createEntry(lead, notesByLeadId.get(lead.id) ?? []));
  },
);

/**
 * Returns the ids of the leads whose name, company, email, phone or notes match `query`. It runs
 * in time slices, because the first search also builds the index.
 */
export async function searchLeads(
  { leads, notes }: SearchSource,
  query: string,
  regionCode?: string,
): Promise<ReadonlySet<string>> {
  const isMatch = createSearchPredicate(query, regionCode);
  const leadIds = new Set<string>();
  await mapInTimeSlices(leads, (partition, index) => {
    for (const entry of indexPartition(partition, getPartition(notes, index))) {
      if (isMatch(entry)) leadIds.add(entry.leadId);
    }
  });
  return leadIds;
}
