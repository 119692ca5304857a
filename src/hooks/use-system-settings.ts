import { showErrorToast } from '@/components/ui/toast';
import { useDialogs } from '@/components/ui/use-dialogs';

import { useServices } from './use-services';

interface SystemSettings {
  openSystemSettings: () => Promise<void>;
  /** Explains a denied permission in a dialog, and opens the settings if the user agrees. */
  offerSystemSettings: (title: string, message: string) => Promise<void>;
}

export function showSystemSettingsError(): void {
  showErrorToast('Couldn’t open the system settings');
}

export function useSystemSettings(): SystemSettings {
  const { links } = useServices();
  const { confirm } = useDialogs();

  function openSystemSettings(): Promise<void> {
    return links.openSystemSettings().catch(showSystemSettingsError);
  }

  async function offerSystemSettings(title: string, message: string): Promise<void> {
    const labels = { confirmLabel: 'Open system settings', dismissLabel: 'Not now' };
    if (await confirm({ title, message, ...labels })) await openSystemSettings();
  }

  return { openSystemSettings, offerSystemSettings };
}
