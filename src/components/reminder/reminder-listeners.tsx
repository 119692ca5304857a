import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent } from 'react';

import { showErrorToast } from '@/components/ui/toast';
import { findOpenItem, type Occurrence } from '@/domain/agenda';
import { findLead } from '@/domain/database';
import { QUICK_DATES } from '@/domain/quick-dates';
import { useAgendaActions } from '@/hooks/reminder/use-agenda-actions';
import { useStore } from '@/hooks/use-app-state';
import { useServices } from '@/hooks/use-services';
import type { StackParameters } from '@/navigation/routes';
import type { NotificationResponse } from '@/services/notifications';

import { CALENDAR_PROBLEM_MESSAGES } from './calendar-problem';

interface ReminderListenersProps {
  navigation: NavigationContainerRef<StackParameters>;
}

/** Reacts to notification presses and calendar failures. Mount it once navigation is ready. */
export function ReminderListeners({ navigation }: ReminderListenersProps): null {
  const store = useStore();
  const { notifications } = useServices();
  const { completeOccurrence, snoozeOccurrence } = useAgendaActions();

  function openLead(leadId: string): void {
    const topRoute = navigation.getCurrentRoute();
    const isAlreadyOpen = topRoute?.name === 'LeadDetail' && isEqual(topRoute.params, { leadId });
    // `navigate` would reuse an open lead screen, and carry its unsaved note to this lead.
    if (!isAlreadyOpen) navigation.dispatch(StackActions.push('LeadDetail', { leadId }));
  }

  function snoozeFromNotification(occurrence: Occurrence): void {
    const item = findOpenItem(store.state.getState().database, occurrence);
    if (!item) return;
    // Snoozing an early alert must not move the appointment that it announces.
    const now = Date.now();
    const time = now < item.dueTime ? item.dueTime : QUICK_DATES.inOneHour.getTime(now);
    void snoozeOccurrence(occurrence, time);
  }

  const handleResponse = useEffectEvent(({ action, occurrence }: NotificationResponse) => {
    if (!occurrence) {
      navigation.navigate('Tabs', { screen: 'Reminders' }, { pop: true });
    } else if (!findLead(store.state.getState().database, occurrence.leadId)) {
      showErrorToast('This lead has been deleted');
    } else if (action === 'done') {
      void completeOccurrence(occurrence);
    } else if (action === 'snooze') {
      snoozeFromNotification(occurrence);
    } else {
      openLead(occurrence.leadId);
    }
  });

  useEffect(
    () => notifications.subscribeToResponses((response) => handleResponse(response)),
    [notifications],
  );
  useEffect(
    () =>
      store.calendar.subscribeToProblems((problem) =>
        showErrorToast(`Calendar event not updated. ${CALENDAR_PROBLEM_MESSAGES[problem]}`),
      ),
    [store],
  );
  return null;
}
