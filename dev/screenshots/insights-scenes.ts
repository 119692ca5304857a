import type { Scene } from './scene';

export const INSIGHTS_SCENES: Scene[] = [
  { name: 'dashboard' },
  { name: 'dashboard-empty', parameters: { leadCount: 0 } },
];
