export const MAX_NOTE_LENGTH = 5000;

export interface Note {
  id: string;
  leadId: string;
  body: string;
  createdAt: string;
  updatedAt: string;
}
