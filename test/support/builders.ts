import { randomUUID } from 'node:crypto';

import type { Activity } from '@/domain/activity';
import { createDatabase, type DataSet } from '@/domain/database';
import type { Lead } from '@/domain/lead';
import type { Note } from '@/domain/note';
import type { Reminder } from '@/domain/reminder';
import { createDefaultSettings } from '@/domain/settings';

/** Thursday 14 January 2027, 10:00 in the test time zone, Europe/London. */
export const NOW = Date.parse('2027-01-14T10:00:00.000Z');

const CREATED_AT = '2027-01-08T09:00:00.000Z';

export function buildLead(fields: Partial<Lead> = {}): Lead {
  return {
    id: randomUUID(),
    firstName: 'Mara',
    priority: 'medium',
    status: 'new',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    statusChangedAt: CREATED_AT,
    ...fields,
  };
}

export function buildNote(lead: Lead, fields: Partial<Note> = {}): Note {
  return {
    id: randomUUID(),
    leadId: lead.id,
    body: 'Prefers mornings',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

export function buildReminder(lead: Lead, fields: Partial<Reminder> = {}): Reminder {
  return {
    id: randomUUID(),
    leadId: lead.id,
    type: 'call',
    dueAt: '2027-01-15T09:00:00.000Z',
    offsetMin: 0,
    repeat: 'none',
    done: false,
    ...fields,
  };
}

export function buildActivity(lead: Lead, fields: Partial<Activity> = {}): Activity {
  return {
    id: randomUUID(),
    leadId: lead.id,
    kind: 'created',
    detail: 'Lead created',
    at: CREATED_AT,
    ...fields,
  };
}

export function buildDatabase(dataSet: Partial<DataSet> = {}) {
  return createDatabase({ settings: createDefaultSettings('GBP'), ...dataSet });
}

export function buildContext(now = NOW) {
  return { now, createId: randomUUID };
}
