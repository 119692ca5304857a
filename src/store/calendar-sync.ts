import { findRecord } from '@/domain/collection';
import type { Commit, Operation } from '@/domain/operations/operation';
import { setCalendarEventId, type ReminderKey } from '@/domain/operations/reminder-operations';
import type { CalendarEvent, CalendarService } from '@/services/calendar';

import type { StateStore } from './app-state';
import { buildCalendarEvent, chooseCalendar, listEventChanges } from './calendar-events';
import { TaskQueue } from './task-queue';

export type CalendarProblem = 'no-permission' | 'no-calendar' | 'error';

/** A step reads the current state when it runs, so it can be repeated at any time. */
type Step = () => Promise<void>;
type ProblemListener = (problem: CalendarProblem) => void;

interface Failure {
  step: Step;
  error: unknown;
}

class NoWritableCalendarError extends Error {}

/** Runs every step, even after a failure. */
async function runSteps(steps: Step[]): Promise<Failure[]> {
  const failures: Failure[] = [];
  for (const step of steps) await step().catch((error: unknown) => failures.push({ step, error }));
  return failures;
}

/** Keeps the phone's calendar in step with the reminders. No method rejects. */
export class CalendarSync {
  private readonly problemListeners = new Set<ProblemListener>();
  private readonly queue = new TaskQueue();
  private readonly failedSteps: Step[] = [];

  constructor(
    private readonly state: StateStore,
    private readonly service: CalendarService,
    private readonly commit: (operation: Operation) => Promise<Commit>,
  ) {}

  /** Makes sure that each open reminder has an event. Returns the cause of a failure. */
  addEvents(reminders: readonly ReminderKey[]): Promise<CalendarProblem | undefined> {
    return this.queue.run(async () => {
      const permission = await this.service.requestPermission().catch(() => undefined);
      if (permission !== 'granted') return permission ? 'no-permission' : 'error';
      const steps = reminders.map((reminder) => () => this.addEvent(reminder));
      return this.findProblem(await runSteps(steps));
    });
  }

  handleCommit(commit: Commit): void {
    const { unlinkedReminders, outdatedReminders } = listEventChanges(commit);
    const steps = [
      ...unlinkedReminders.map(
        (reminder) => () => this.deleteEvent(reminder, reminder.calendarEventId),
      ),
      ...outdatedReminders.map((reminder) => () => this.updateEvent(reminder)),
    ];
    void this.queue.run(async () => {
      const problem = await this.findProblem(await this.runRetriableSteps(steps));
      if (problem) this.problemListeners.forEach((listener) => listener(problem));
    });
  }

  retryFailedSteps(): void {
    void this.queue.run(() => this.runRetriableSteps(this.failedSteps.splice(0)));
  }

  /** `listener` receives the cause when an existing event could not be updated or deleted. */
  subscribeToProblems(listener: ProblemListener): () => void {
    this.problemListeners.add(listener);
    return () => void this.problemListeners.delete(listener);
  }

  waitUntilIdle(): Promise<void> {
    return this.queue.waitUntilIdle();
  }

  private async runRetriableSteps(steps: Step[]): Promise<Failure[]> {
    const failures = await runSteps(steps);
    this.failedSteps.push(...failures.map(({ step }) => step));
    return failures;
  }

  private async findProblem([failure]: Failure[]): Promise<CalendarProblem | undefined> {
    if (!failure) return undefined;
    if (failure.error instanceof NoWritableCalendarError) return 'no-calendar';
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
    if (eventId) await this.updateEvent(key);
    else if (event) await this.linkEvent(key, await this.createEvent(event));
  }

  private async updateEvent(key: ReminderKey): Promise<void> {
    const { event, eventId } = this.getEventState(key);
    if (!event || !eventId) return;
    const currentEventId =
      (await this.service.updateEvent(eventId, event)) ?? (await this.createEvent(event));
    if (currentEventId !== eventId) await this.linkEvent(key, currentEventId);
  }

  /** Keeps the event if the reminder references it, as it does again after an undo. */
  private async deleteEvent(key: ReminderKey, eventId: string | undefined): Promise<void> {
    if (eventId && this.getEventState(key).eventId !== eventId)
      await this.service.deleteEvent(eventId);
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
      await this.deleteEvent(key, eventId);
    }
  }
}
