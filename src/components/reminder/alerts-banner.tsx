import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { hasAgendaItems } from '@/domain/agenda';
import { useAlertActions } from '@/hooks/reminder/use-alert-actions';
import { useAppState, useStore } from '@/hooks/use-app-state';

/** Explains why reminders would not alert on time, with the button that fixes it. */
export function AlertsBanner(): ReactNode {
  const store = useStore();
  const alertStatus = useAppState((state) => state.alertStatus);
  const hasAgenda = useAppState((state) => hasAgendaItems(state.database));
  const { enableNotifications, enableExactAlarms } = useAlertActions();

  if (!hasAgenda || !alertStatus.isKnown) return null;
  if (alertStatus.permission !== 'granted') {
    return (
      <Banner
        tone="warning"
        icon="notifications-off-outline"
        title="Alerts are off"
        message="Your reminders won’t ring."
        action={{ label: 'Turn on', onPress: enableNotifications }}
      />
    );
  }
  if (alertStatus.hasSyncFailed) {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        title="Some alerts aren’t set"
        message="Your reminders are saved."
        action={{ label: 'Try again', onPress: () => store.notifications.syncNotifications() }}
      />
    );
  }
  if (alertStatus.exactAlarms === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="timer-outline"
        title="Alerts may be late"
        message="Allow alarms so they ring on time."
        action={{ label: 'Allow', onPress: enableExactAlarms }}
      />
    );
  }
  return null;
}
