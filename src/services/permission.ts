/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface PermissionService {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt where the system allows one. */
  requestPermission(): Promise<PermissionStatus>;
}
