import type { Page } from 'playwright-core';

import { findControl, pressControl, scrollToText } from '@dev/automation/user-actions';

import type { Scene } from './scene';

async function openAnalytics(page: Page, periodName: string): Promise<void> {
  await pressControl(page, 'Analytics');
  await pressControl(page, periodName);
}

function createChartScene(name: string, periodName: string): Scene {
  return {
    name,
    prepare: async (page) => {
      await openAnalytics(page, periodName);
      await scrollToText(page, 'Contacts per week');
      await page.getByRole('slider', { name: /^Contacts per week/ }).click();
    },
  };
}

export const INSIGHTS_SCENES: Scene[] = [
  { name: 'dashboard' },
  { name: 'dashboard-charts', prepare: (page) => scrollToText(page, 'New leads per week') },
  { name: 'dashboard-empty', parameters: { leadCount: 0 } },
  { name: 'dashboard-alerts-off', parameters: { notifications: 'denied' } },
  {
    name: 'dashboard-nothing-due',
    parameters: { leadCount: 1 },
    prepare: async (page) => {
      await pressControl(page, /^Mark .* done$/);
      await findControl(page, 'Undo').waitFor();
    },
  },
  { name: 'analytics', prepare: (page) => openAnalytics(page, 'All time') },
  { name: 'analytics-30-days', prepare: (page) => openAnalytics(page, '30 days') },
  {
    name: 'analytics-leads',
    prepare: async (page) => {
      await openAnalytics(page, '90 days');
      await pressControl(page, /^Referral/);
    },
  },
  createChartScene('analytics-charts-30-days', '30 days'),
  createChartScene('analytics-charts-12-months', '12 months'),
  createChartScene('analytics-charts-all-time', 'All time'),
  {
    name: 'analytics-empty-charts',
    parameters: { leadCount: 1 },
    prepare: async (page) => {
      await openAnalytics(page, '30 days');
      await scrollToText(page, 'Contacts per week');
    },
  },
  {
    name: 'analytics-too-little-data',
    parameters: { leadCount: 1 },
    prepare: (page) => openAnalytics(page, 'All time'),
  },
];
