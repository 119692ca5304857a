import { openTab } from '@dev/automation/user-actions';

import type { Scene } from './scene';

export const LEADS_SCENES: Scene[] = [{ name: 'leads', prepare: (page) => openTab(page, 'Leads') }];
