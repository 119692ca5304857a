import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useAlertActions } from '@/hooks/reminder/use-alert-actions';
import type { CalendarAccess } from '@/hooks/settings/use-calendar-access';
import { useAppState } from '@/hooks/use-app-state';
import { useSystemSettings } from '@/hooks/use-system-settings';
import type { PermissionStatus } from '@/services/permission';

import { SettingsSection } from './settings-section';

const PERMISSION_STATUS_NAMES: Record<PermissionStatus, string> = {
  granted: 'On',
  undetermined: 'Not asked',
  denied: 'Off',
  blocked: 'Off',
};

export function PermissionsSection({
  calendarAccess,
}: {
  calendarAccess: CalendarAccess;
}): ReactNode {
  const { permission, exactAlarms } = useAppState((state) => state.alertStatus);
  const { enableNotifications, enableExactAlarms } = useAlertActions();
  const { openSystemSettings } = useSystemSettings();
  const areAlertsOff = permission === 'denied' || permission === 'blocked';
  const calendarPermission = calendarAccess.permission;
  const canPromptForCalendar =
    calendarPermission === 'undetermined' || calendarPermission === 'denied';

  return (
    <SettingsSection title="Permissions">
      <ListRow
        icon={areAlertsOff ? 'notifications-off-outline' : 'notifications-outline'}
        tone={areAlertsOff ? 'warning' : 'primary'}
        title="Notifications"
        subtitle={areAlertsOff ? 'Your reminders won’t ring' : undefined}
        value={PERMISSION_STATUS_NAMES[permission]}
        onPress={permission === 'granted' ? openSystemSettings : enableNotifications}
      />
      {exactAlarms !== 'not-required' && (
        <ListRow
          icon="timer-outline"
          tone={exactAlarms === 'denied' ? 'warning' : 'primary'}
          title="Exact alarms"
          subtitle={exactAlarms === 'denied' ? 'Alerts may be up to an hour late' : undefined}
          value={PERMISSION_STATUS_NAMES[exactAlarms]}
          onPress={exactAlarms === 'granted' ? openSystemSettings : enableExactAlarms}
        />
      )}
      <ListRow
        icon="calendar-clear-outline"
        title="Calendar access"
        value={calendarPermission && PERMISSION_STATUS_NAMES[calendarPermission]}
        onPress={canPromptForCalendar ? calendarAccess.requestAccess : openSystemSettings}
      />
      <ListRow
        icon="settings-outline"
        title="Open system settings"
        trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
        onPress={openSystemSettings}
      />
    </SettingsSection>
  );
}
