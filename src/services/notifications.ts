import type { Occurrence } from '@/domain/agenda';

import type { PermissionService } from './permission';

export interface NotificationRequest {
  /** Scheduling a request with an existing identifier replaces that request. */
  identifier: string;
  title: string;
  body: string;
  /** Epoch milliseconds. Must be in the future when the request is scheduled. */
  fireTime: number;
  /** A notification with an occurrence has Done and Snooze buttons. */
  occurrence?: Occurrence;
}

export interface NotificationResponse {
  action: 'open' | 'done' | 'snooze';
  occurrence?: Occurrence;
}

export type ExactAlarmStatus = 'granted' | 'denied' | 'not-required';

export interface NotificationService extends PermissionService {
  /** How many requests the app may keep pending on this platform. */
  maxPendingCount: number;
  getExactAlarmStatus(): Promise<ExactAlarmStatus>;
  /** Opens the system screen that grants exact alarms. */
  requestExactAlarms(): Promise<void>;
  /** Returns each pending request with the field values that it was scheduled with. */
  listPending(): Promise<NotificationRequest[]>;
  schedule(request: NotificationRequest): Promise<void>;
  cancel(identifier: string): Promise<void>;
  /**
   * Delivers each response exactly once, beginning with one that arrived before the subscription,
   * such as the tap that launched the app. Returns the function that unsubscribes.
   */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}
