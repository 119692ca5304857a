import { openTab } from '@dev/automation/user-actions';

import type { Scene } from './scene';

export const DATA_SCENES: Scene[] = [
  { name: 'settings', prepare: (page) => openTab(page, 'Settings') },
];
