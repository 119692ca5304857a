import type { Period } from './figures/period';
import type { LeadSort } from './lead-sort';

/** The version of the storage format and of the backup format. */
export const SCHEMA_VERSION = 1;

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface ViewSettings {
  leadSort: LeadSort;
  areLeadsGrouped: boolean;
  analyticsPeriod: Period;
}

export interface Settings {
  /** ISO 4217 code. */
  currency: string;
  defaultOffsetMin: number;
  /** Valid on this phone only. */
  calendarId?: string;
  schemaVersion: number;
  appearance: Appearance;
  /** How the user last arranged the Leads tab and Analytics. */
  views?: Partial<ViewSettings>;
  lastBackupAt?: string;
  /** The time of the oldest record change that no backup holds. */
  changedSinceBackupAt?: string;
  backupSuggestionDismissedAt?: string;
}

export function createDefaultSettings(currency: string): Settings {
  return { currency, defaultOffsetMin: 15, appearance: 'system', schemaVersion: SCHEMA_VERSION };
}
