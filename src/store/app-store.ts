import isEqual from 'lodash/isEqual';

import { createDatabase, haveRecordsChanged, type Database, type DataSet } from '@/domain/database';
import type {
  AsyncOperation,
  Commit,
  Operation,
  OperationContext,
} from '@/domain/operations/operation';
import { createDefaultSettings, type Settings } from '@/domain/settings';
import type { ProgressListener } from '@/domain/time-slicing';
import { toTimestamp } from '@/domain/timestamp';
import type { Services } from '@/services/services';
import { DatabaseStorage } from '@/storage/database-storage';
import { NewerSchemaError } from '@/storage/manifest';
import { salvageDataSet } from '@/storage/salvage';

import { createStateStore, type StateStore } from './app-state';
import { CalendarSync } from './calendar-sync';
import { startClock } from './clock';
import { NotificationSync } from './notification-sync';
import { TaskQueue } from './task-queue';

export type StoreServices = Pick<Services, 'storage' | 'notifications' | 'calendar' | 'system'>;

/** Sets `changedSinceBackupAt` if this is the first record change since the last backup. */
function recordChangeTime({ before, after }: Commit, now: number): Database {
  if (!haveRecordsChanged(before, after) || after.settings.changedSinceBackupAt) return after;
  const changedSinceBackupAt = toTimestamp(now);
  return { ...after, settings: { ...after.settings, changedSinceBackupAt } };
}

/**
 * Holds the app's state and is its only writer. Commits run one at a time, memory changes only
 * after storage has, and notifications and calendar events follow each commit in the background.
 */
export class AppStore {
  readonly state: StateStore;
  readonly notifications: NotificationSync;
  readonly calendar: CalendarSync;
  private readonly storage: DatabaseStorage;
  private readonly queue = new TaskQueue();

  constructor(private readonly services: StoreServices) {
    this.state = createStateStore(services.system.getLocale());
    this.storage = new DatabaseStorage(services.storage, () => services.system.createId());
    const commit = (operation: Operation): Promise<Commit> => this.commit(operation);
    this.notifications = new NotificationSync(this.state, services.notifications, commit);
    this.calendar = new CalendarSync(this.state, services.calendar, commit);
  }

  /** Loads the data and follows the clock and the foreground. Returns the stop function. */
  start(): () => void {
    const stopClock = startClock(this.state);
    const unsubscribe = this.services.system.subscribeToForeground(() => this.handleForeground());
    void this.load();
    return () => {
      stopClock();
      unsubscribe();
    };
  }

  /** Never rejects: the result is in `loadStatus`. */
  load(): Promise<void> {
    return this.queue.run(async () => {
      try {
        const database = await this.storage.load(this.getDefaultSettings(), Date.now());
        this.publishDatabase(database);
      } catch (error) {
        const loadStatus = error instanceof NewerSchemaError ? 'newer-version' : 'unreadable';
        this.state.setState({ loadStatus });
      }
      void this.notifications.syncNotifications();
    });
  }

  /** Applies `operation` atomically. If it rejects, neither memory nor storage has changed. */
  commit(operation: Operation | AsyncOperation, onProgress?: ProgressListener): Promise<Commit> {
    return this.queue.run(async () => {
      const { database: before, loadStatus } = this.state.getState();
      if (loadStatus !== 'ready')
        throw new Error(`Cannot commit while loadStatus is ${loadStatus}`);
      const context = this.createContext();
      const changed = await operation(before, context);
      const after = recordChangeTime({ before, after: changed }, context.now);
      if (after === before) return { before, after };
      await this.storage.commitChanges(after, onProgress);
      return this.publishCommit({ before, after });
    });
  }

  /** Like `commit`, but keeps the replaced data for 7 days and also works after a failed load. */
  replaceDatabase(operation: Operation, onProgress?: ProgressListener): Promise<Commit> {
    return this.queue.run(async () => {
      const { database, loadStatus } = this.state.getState();
      // After a failed load, the readable reminders still name their calendar events.
      const before =
        loadStatus === 'ready'
          ? database
          : await this.readSalvageableData().then(createDatabase, () => database);
      const context = this.createContext();
      const after = operation(before, context);
      await this.storage.replaceDatabase(after, context.now, onProgress);
      return this.publishCommit({ before, after });
    });
  }

  readReplacedDatabase(onProgress?: ProgressListener): Promise<Database> {
    return this.queue.run(() =>
      this.storage.readReplacedDatabase(this.getDefaultSettings(), onProgress),
    );
  }

  /** Returns what is readable after a failed load. */
  readSalvageableData(): Promise<DataSet> {
    return salvageDataSet(this.services.storage, this.getDefaultSettings(), Date.now());
  }

  /** Resolves when the queued commits and the synchronization that they cause have finished. */
  async waitUntilIdle(): Promise<void> {
    await this.queue.waitUntilIdle();
    await this.calendar.waitUntilIdle();
    await this.notifications.waitUntilIdle();
  }

  private createContext(): OperationContext {
    return { now: Date.now(), createId: () => this.services.system.createId() };
  }

  private getDefaultSettings(): Settings {
    return createDefaultSettings(this.state.getState().locale.currencyCode);
  }

  private publishDatabase(database: Database): void {
    const { replacedAt } = this.storage;
    this.state.setState({ loadStatus: 'ready', database, replacedAt, now: Date.now() });
  }

  private publishCommit(commit: Commit): Commit {
    const { before, after } = commit;
    this.publishDatabase(after);
    if (before.leads !== after.leads || before.reminders !== after.reminders) {
      void this.notifications.handleAgendaChange();
      this.calendar.handleCommit(commit);
    }
    return commit;
  }

  private handleForeground(): void {
    const locale = this.services.system.getLocale();
    if (!isEqual(locale, this.state.getState().locale)) this.state.setState({ locale });
    this.state.setState({ now: Date.now() });
    void this.notifications.syncNotifications();
    this.calendar.retryFailedSteps();
  }
}
