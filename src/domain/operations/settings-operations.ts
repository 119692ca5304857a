import { haveRecordsChanged, type Database } from '@/domain/database';
import type { Settings, ViewSettings } from '@/domain/settings';
import { toTimestamp } from '@/domain/timestamp';

import type { Operation } from './operation';

type Preferences = Pick<Settings, 'currency' | 'defaultOffsetMin' | 'calendarId' | 'appearance'>;

function withSettings(database: Database, fields: Partial<Settings>): Database {
  return { ...database, settings: { ...database.settings, ...fields } };
}

export function updateSettings(fields: Partial<Preferences>): Operation {
  return (database) => withSettings(database, fields);
}

export function updateViewSettings(fields: Partial<ViewSettings>): Operation {
  return (database) => withSettings(database, { views: { ...database.settings.views, ...fields } });
}

/** Records a backup of `backedUp`. Records that have changed since still count as not backed up. */
export function recordBackup(backedUp: Database): Operation {
  return (database, { now }) => {
    const lastBackupAt = toTimestamp(now);
    const changedSinceBackupAt = haveRecordsChanged(backedUp, database) ? lastBackupAt : undefined;
    return withSettings(database, { lastBackupAt, changedSinceBackupAt });
  };
}

export function dismissBackupSuggestion(): Operation {
  return (database, { now }) =>
    withSettings(database, { backupSuggestionDismissedAt: toTimestamp(now) });
}
