import type { Lead } from './lead';

type GeneratedField = 'id' | 'sourceId' | 'categoryId' | 'createdAt' | 'updatedAt';

/** A valid lead as a file describes it, before it has ids. */
export interface ImportedLead extends Omit<Lead, GeneratedField | 'statusChangedAt'> {
  source?: string;
  category?: string;
  /** Set only if the file gives it. */
  createdAt?: string;
  /** Valid note bodies. */
  notes: string[];
}
