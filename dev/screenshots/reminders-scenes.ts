import { openTab } from '@dev/automation/user-actions';

import type { Scene } from './scene';

export const REMINDERS_SCENES: Scene[] = [
  { name: 'reminders', prepare: (page) => openTab(page, 'Reminders') },
];
