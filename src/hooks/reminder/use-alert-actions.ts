import { showErrorToast } from '@/components/ui/toast';
import { useAppState, useStore } from '@/hooks/use-app-state';
import { useServices } from '@/hooks/use-services';

interface AlertActions {
  /** Shows the system prompt, or the system settings once the prompt is no longer allowed. */
  enableNotifications: () => Promise<void>;
  enableExactAlarms: () => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

function showSettingsError(): void {
  showErrorToast('Couldn’t open the system settings');
}

export function useAlertActions(): AlertActions {
  const store = useStore();
  const { notifications, links } = useServices();
  const isBlocked = useAppState((state) => state.alertStatus.permission === 'blocked');
  const openSystemSettings = (): Promise<void> =>
    links.openSystemSettings().catch(showSettingsError);
  return {
    openSystemSettings,
    enableNotifications: () =>
      isBlocked ? openSystemSettings() : store.notifications.requestPermission(),
    enableExactAlarms: async () => {
      await notifications.requestExactAlarms().catch(showSettingsError);
      await store.notifications.syncNotifications();
    },
  };
}
