import { act, fireEvent, screen } from '@testing-library/react-native';

import { waitUntilSettled } from './render-app';

export async function openLeadDetail(app, name = 'Mara') {
  await app.openTab('Leads');
  await app.press(new RegExp(`^${name}`));
}

export function allowNotifications({ notifications }) {
  notifications.permission = 'granted';
}

export async function setSwitch(name: string | RegExp, value: boolean) {
  await fireEvent(screen.getByRole('switch', { name }), 'valueChange', value);
}

/** Jest cannot swipe, so this performs the accessibility action that each swipe has. */
export async function performRowAction(rowName: RegExp, actionName: 'done' | 'delete') {
  await fireEvent(screen.getByRole('button', { name: rowName }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await waitUntilSettled();
}

export async function respondToNotification(app, request, action = 'open') {
  await act(() => app.services.notifications.respond(request, action));
  await waitUntilSettled();
}

export function listFireTimes(app) {
  return app.services.notifications.pending.map(({ fireTime }) => new Date(fireTime).toISOString());
}
