import { openTab, pressControl } from '@dev/automation/user-actions';

import type { Scene } from './scene';

export const IMPORT_SCENES: Scene[] = [
  {
    name: 'import',
    prepare: async (page) => {
      await openTab(page, 'Settings');
      await pressControl(page, /^Import leads/);
    },
  },
];
