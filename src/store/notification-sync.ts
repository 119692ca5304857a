import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';

import { findOpenItem, hasAgendaItems } from '@/domain/agenda';
import type { Database } from '@/domain/database';
import type { Commit, Operation } from '@/domain/operations/operation';
import { recoverMissedAlerts } from '@/domain/operations/reminder-operations';
import type { NotificationRequest, NotificationService } from '@/services/notifications';

import type { AlertStatus, StateStore } from './app-state';
import { buildNotificationRequests } from './notification-requests';
import { TaskQueue } from './task-queue';

/** Android can deliver a request after its time, so it stays pending while its item is open. */
function isAwaitingDelivery(
  request: NotificationRequest,
  database: Database,
  now: number,
): boolean {
  if (request.fireTime > now || !request.occurrence) return false;
  return findOpenItem(database, request.occurrence) !== undefined;
}

function hasSameContent(first: NotificationRequest, second?: NotificationRequest): boolean {
  return (
    first.fireTime === second?.fireTime &&
    first.title === second.title &&
    first.body === second.body
  );
}

/** Makes the system's pending notifications match the agenda. No method rejects. */
export class NotificationSync {
  private readonly queue = new TaskQueue();
  private isSyncQueued = false;
  private hasPrompted = false;
  /** The permissions under which the pending requests are known to be armed. */
  private armedPermissions?: Pick<AlertStatus, 'permission' | 'exactAlarms'>;

  constructor(
    private readonly state: StateStore,
    private readonly service: NotificationService,
    private readonly commit: (operation: Operation) => Promise<Commit>,
  ) {}

  syncNotifications(): Promise<void> {
    return this.isSyncQueued ? this.waitUntilIdle() : this.queueSync();
  }

  /** Prompts for permission if this is the first time that the agenda needs it. */
  handleAgendaChange(): Promise<void> {
    const { database, alertStatus } = this.state.getState();
    const shouldPrompt =
      !this.hasPrompted && alertStatus.permission === 'undetermined' && hasAgendaItems(database);
    return shouldPrompt ? this.requestPermission() : this.syncNotifications();
  }

  requestPermission(): Promise<void> {
    this.hasPrompted = true;
    // The synchronization that follows reads the resulting status, or reports the failure.
    void this.queue.run(() => this.service.requestPermission().catch(() => undefined));
    return this.queueSync();
  }

  waitUntilIdle(): Promise<void> {
    return this.queue.waitUntilIdle();
  }

  private queueSync(): Promise<void> {
    this.isSyncQueued = true;
    return this.queue.run(async () => {
      this.isSyncQueued = false;
      try {
        await this.applySchedule();
        this.updateAlertStatus({ isKnown: true, hasSyncFailed: false });
      } catch {
        this.updateAlertStatus({ isKnown: true, hasSyncFailed: true });
      }
    });
  }

  private updateAlertStatus(fields: Partial<AlertStatus>): void {
    const { alertStatus } = this.state.getState();
    const updated = { ...alertStatus, ...fields };
    if (!isEqual(updated, alertStatus)) this.state.setState({ alertStatus: updated });
  }

  private async applySchedule(): Promise<void> {
    const permissions = {
      permission: await this.service.getPermission(),
      exactAlarms: await this.service.getExactAlarmStatus(),
    };
    const { isKnown, permission: previousPermission } = this.state.getState().alertStatus;
    this.updateAlertStatus(permissions);
    if (isKnown && previousPermission !== 'granted' && permissions.permission === 'granted') {
      // A failed write must not keep the other alerts from being scheduled.
      await this.commit(recoverMissedAlerts()).catch(() => undefined);
    }
    const pendingRequests = await this.service.listPending();
    const state = this.state.getState();
    // Unreadable data is not an empty agenda: its notifications must survive.
    if (state.loadStatus !== 'ready') return;

    const now = Date.now();
    const requests = buildNotificationRequests(state, now, this.service.maxPendingCount);
    const identifiers = new Set(requests.map(({ identifier }) => identifier));
    for (const request of pendingRequests) {
      if (identifiers.has(request.identifier)) continue;
      if (isAwaitingDelivery(request, state.database, now)) continue;
      await this.service.cancel(request.identifier);
    }

    // A restart or a permission change can disarm requests that the system still lists.
    const armedRequests = isEqual(permissions, this.armedPermissions) ? pendingRequests : [];
    this.armedPermissions = undefined;
    if (permissions.permission !== 'granted') return;
    const armedByIdentifier = keyBy(armedRequests, 'identifier');
    for (const request of requests) {
      const isArmed = hasSameContent(request, armedByIdentifier[request.identifier]);
      if (!isArmed && request.fireTime > Date.now()) await this.service.schedule(request);
    }
    this.armedPermissions = permissions;
  }
}
