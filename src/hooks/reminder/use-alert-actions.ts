import { useAppState, useStore } from '@/hooks/use-app-state';
import { useServices } from '@/hooks/use-services';
import { showSystemSettingsError, useSystemSettings } from '@/hooks/use-system-settings';

interface AlertActions {
  /** Shows the system prompt, or the system settings once the prompt is no longer allowed. */
  enableNotifications: () => Promise<void>;
  enableExactAlarms: () => Promise<void>;
}

export function useAlertActions(): AlertActions {
  const store = useStore();
  const { notifications } = useServices();
  const isBlocked = useAppState((state) => state.alertStatus.permission === 'blocked');
  const { openSystemSettings } = useSystemSettings();
  return {
    enableNotifications: () =>
      isBlocked ? openSystemSettings() : store.notifications.requestPermission(),
    enableExactAlarms: async () => {
      await notifications.requestExactAlarms().catch(showSystemSettingsError);
      await store.notifications.syncNotifications();
    },
  };
}
