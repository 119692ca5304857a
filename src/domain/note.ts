import { getLengthError } from './text-length';

export const MAX_NOTE_LENGTH = 5000;

export interface Note {
  id: string;
  leadId: string;
  body: string;
  createdAt: string;
  updatedAt: string;
}

/** Returns the message to show if `body` cannot be stored as a note. */
export function getNoteLengthError(body: string): string | undefined {
  return getLengthError(body, MAX_NOTE_LENGTH);
}
