import { findRecord } from '@/domain/collection';
import { findLead, withoutRecords, withRecords } from '@/domain/database';
import type { Note } from '@/domain/note';
import { toTimestamp } from '@/domain/timestamp';

import { logActivity } from './activity-operations';
import type { Operation } from './operation';

export function addNote(leadId: string, body: string): Operation {
  return (database, context) => {
    if (!findLead(database, leadId)) return database;
    const createdAt = toTimestamp(context.now);
    const note = { id: context.createId(), leadId, body, createdAt, updatedAt: createdAt };
    // The activity omits the body, so that deleting the note deletes its text everywhere.
    const logNote = logActivity({ leadId, kind: 'note_added', detail: 'Note added' });
    return logNote(withRecords(database, { notes: [note] }), context);
  };
}

export function editNote(note: Note, body: string): Operation {
  return (database, context) => {
    const lead = findLead(database, note.leadId);
    const storedNote = findRecord(database.notes, note);
    if (!lead || !storedNote || storedNote.body === body) return database;
    const updatedAt = toTimestamp(context.now);
    return withRecords(database, {
      leads: [{ ...lead, updatedAt }],
      notes: [{ ...storedNote, body, updatedAt }],
    });
  };
}

export function deleteNote(note: Note): Operation {
  return (database) => withoutRecords(database, { notes: [note] });
}
