import type { DataSet } from '@/domain/database';

import { buildLead } from './builders';

/** Returns the text of a backup with only the required fields, and `fields` in their place. */
export function buildBackupText(fields: Partial<DataSet> | Record<string, unknown> = {}): string {
  return JSON.stringify({
    app: 'lead-tracker',
    schemaVersion: 1,
    exportedAt: '2027-01-11T17:30:00.000Z',
    leads: [buildLead()],
    notes: [],
    reminders: [],
    activities: [],
    sources: [],
    categories: [],
    settings: {},
    ...fields,
  });
}
