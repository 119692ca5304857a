import { findRecord } from '@/domain/collection';
import type { Commit, Operation } from '@/domain/operations/operation';
import { setCalendarEventId, type ReminderKey } from '@/domain/operations/reminder-operations';
import type { CalendarEvent, CalendarService } from '@/services/calendar';

import type { StateStore } from './app-state';
import { buildCalendarEvent, chooseCalendar, listEventChanges } from './calendar-events';
import { TaskQueue } from './task-queue';

export type CalendarProblem = 'no-permission' | 'no-calendar' | 'error';

type ProblemListener = (problem: CalendarProblem) => void;

class NoWritableCalendarError extends Error {}

/** Keeps the phone's calendar in step with the reminders. No method rejects. */
export class CalendarSync {
  private readonly problemListeners = new Set<ProblemListener>();
  private readonly queue = new TaskQueue();

  constructor(
    private readonly state: StateStore,
    private readonly service: CalendarService,
    private readonly commit: (operation: Operation) => Promise<Commit>,
  ) {}

  /** Creates an event for each open reminder that has none. Returns the cause of a failure. */
  addEvents(reminders: readonly ReminderKey[]): Promise<CalendarProblem | undefined> {
    return this.queue.run(async () => {
      const permission = await this.service.requestPermission().catch(() => undefined);
      if (permission !== 'granted') return permission ? 'no-permission' : 'error';
      return this.runSteps(reminders.map((reminder) => () => this.addEvent(reminder)));
    });
  }

  handleCommit(commit: Commit): void {
    const { removedEventIds, outdatedReminders } = listEventChanges(commit);
    const steps = [
      ...removedEventIds.map((eventId) => () => this.service.deleteEvent(eventId)),
      ...outdatedReminders.map((reminder) => () => this.updateEvent(reminder)),
    ];
    void this.queue.run(async () => {
      const problem = await this.runSteps(steps);
      if (problem) this.problemListeners.forEach((listener) => listener(problem));
    });
  }

  /** `listener` receives the cause when an existing event could not be updated or deleted. */
  subscribeToProblems(listener: ProblemListener): () => void {
    this.problemListeners.add(listener);
    return () => void this.problemListeners.delete(listener);
  }

  waitUntilIdle(): Promise<void> {
    return this.queue.waitUntilIdle();
  }

  /** Runs every step, even after a failure, and returns the cause of the first failure. */
  private async runSteps(steps: (() => Promise<void>)[]): Promise<CalendarProblem | undefined> {
    const errors: unknown[] = [];
    for (const step of steps) await step().catch((error: unknown) => errors.push(error));
    if (errors.length === 0) return undefined;
    if (errors[0] instanceof NoWritableCalendarError) return 'no-calendar';
    const permission = await this.service.getPermission().catch(() => undefined);
    return permission && permission !== 'granted' ? 'no-permission' : 'error';
  }

  private getEventState(key: ReminderKey): { event?: CalendarEvent; eventId?: string } {
    const { database } = this.state.getState();
    const eventId = findRecord(database.reminders, key)?.calendarEventId;
    return { event: buildCalendarEvent(database, key), eventId };
  }

  private async addEvent(key: ReminderKey): Promise<void> {
    const { event, eventId } = this.getEventState(key);
    if (event && !eventId) await this.linkEvent(key, await this.createEvent(event));
  }

  private async updateEvent(key: ReminderKey): Promise<void> {
    const { event, eventId } = this.getEventState(key);
    if (!event || !eventId) return;
    const currentEventId =
      (await this.service.updateEvent(eventId, event)) ?? (await this.createEvent(event));
    if (currentEventId !== eventId) await this.linkEvent(key, currentEventId);
  }

  private async createEvent(event: CalendarEvent): Promise<string> {
    const { calendarId } = this.state.getState().database.settings;
    const calendar = chooseCalendar(await this.service.listWritableCalendars(), calendarId);
    if (!calendar) throw new NoWritableCalendarError('The phone has no writable calendar');
    return this.service.createEvent(calendar.id, event);
  }

  /** Deletes the event if its id cannot be stored, since nothing could update it afterwards. */
  private async linkEvent(key: ReminderKey, eventId: string): Promise<void> {
    try {
      await this.commit(setCalendarEventId(key, eventId));
    } finally {
      if (this.getEventState(key).eventId !== eventId) await this.service.deleteEvent(eventId);
    }
  }
}
