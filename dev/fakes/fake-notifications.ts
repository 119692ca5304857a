import sortBy from 'lodash/sortBy';

import type {
  ExactAlarmStatus,
  NotificationRequest,
  NotificationResponse,
  NotificationService,
} from '@/services/notifications';
import type { PermissionStatus } from '@/services/permission';

import { FakePermission } from './fake-permission';

const IOS_MAX_REQUEST_COUNT = 64;
const ANDROID_MAX_ALARM_COUNT = 500;

export type FakePlatform = 'ios' | 'android';

interface FakeNotificationsOptions {
  platform: FakePlatform;
  permission?: PermissionStatus;
}

type ResponseListener = (response: NotificationResponse) => void;

/** The system's notification scheduler in memory, with the limits of `platform`. */
export class FakeNotifications extends FakePermission implements NotificationService {
  readonly platform: FakePlatform;
  readonly maxPendingCount: number;
  /** The notifications that were shown, oldest first. */
  readonly delivered: NotificationRequest[] = [];
  exactAlarmStatus: ExactAlarmStatus;
  /** While true, `listPending`, `schedule` and `cancel` reject. */
  isFailing = false;
  /** Counts `schedule` calls, failed ones included. */
  scheduleCount = 0;

  private readonly requests = new Map<string, NotificationRequest>();
  /** Requests that Android still lists although their alarms were deleted. */
  private readonly identifiersWithoutAlarm = new Set<string>();
  private readonly listeners = new Set<ResponseListener>();
  private heldResponse?: NotificationResponse;

  constructor({ platform, permission }: FakeNotificationsOptions) {
    super(permission);
    this.platform = platform;
    this.maxPendingCount = platform === 'ios' ? 60 : 200;
    this.exactAlarmStatus = platform === 'ios' ? 'not-required' : 'granted';
  }

  /** The pending requests, earliest first. */
  get pending(): NotificationRequest[] {
    return sortBy([...this.requests.values()], 'fireTime');
  }

  /** Fires every request whose `fireTime` has come. It is shown only with permission. */
  deliverDue(): void {
    for (const request of this.pending) {
      const hasAlarm = !this.identifiersWithoutAlarm.has(request.identifier);
      if (request.fireTime > Date.now() || !hasAlarm) continue;
      this.removeRequest(request.identifier);
      if (this.permission === 'granted') this.delivered.push(request);
    }
  }

  /** Simulates a tap or a button. With no listener, as in a killed app, the response is held. */
  respond(request: NotificationRequest, action: NotificationResponse['action'] = 'open'): void {
    const response = { action, occurrence: request.occurrence };
    if (this.listeners.size === 0) this.heldResponse = response;
    for (const listener of this.listeners) listener(response);
  }

  /** As on Android, deletes the alarms but keeps listing their requests. */
  revokeExactAlarms(): void {
    this.exactAlarmStatus = 'denied';
    for (const identifier of this.requests.keys()) this.identifiersWithoutAlarm.add(identifier);
  }

  async getExactAlarmStatus(): Promise<ExactAlarmStatus> {
    return this.exactAlarmStatus;
  }

  async requestExactAlarms(): Promise<void> {
    if (this.exactAlarmStatus === 'denied') this.exactAlarmStatus = 'granted';
  }

  async listPending(): Promise<NotificationRequest[]> {
    this.assertAvailable();
    return this.pending;
  }

  async schedule(request: NotificationRequest): Promise<void> {
    this.scheduleCount++;
    this.assertAvailable();
    if (this.platform === 'ios') this.scheduleOnIos(request);
    else this.scheduleOnAndroid(request);
  }

  async cancel(identifier: string): Promise<void> {
    this.assertAvailable();
    this.removeRequest(identifier);
  }

  subscribeToResponses(listener: ResponseListener): () => void {
    const { heldResponse } = this;
    this.heldResponse = undefined;
    this.listeners.add(listener);
    if (heldResponse) listener(heldResponse);
    return () => void this.listeners.delete(listener);
  }

  private scheduleOnIos(request: NotificationRequest): void {
    if (request.fireTime <= Date.now()) {
      throw new Error(`fireTime ${request.fireTime} is not in the future`);
    }
    this.requests.set(request.identifier, request);
    for (const { identifier } of this.pending.slice(IOS_MAX_REQUEST_COUNT)) {
      this.removeRequest(identifier);
    }
  }

  private scheduleOnAndroid(request: NotificationRequest): void {
    this.removeRequest(request.identifier);
    if (request.fireTime < Date.now()) return;
    if (this.requests.size - this.identifiersWithoutAlarm.size >= ANDROID_MAX_ALARM_COUNT) {
      throw new Error(`Maximum limit of concurrent alarms ${ANDROID_MAX_ALARM_COUNT} reached`);
    }
    this.requests.set(request.identifier, request);
  }

  private removeRequest(identifier: string): void {
    this.requests.delete(identifier);
    this.identifiersWithoutAlarm.delete(identifier);
  }

  private assertAvailable(): void {
    if (this.isFailing) throw new Error('Simulated notification scheduler failure');
  }
}
