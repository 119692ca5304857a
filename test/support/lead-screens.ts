import { screen } from '@testing-library/react-native';
import sortBy from 'lodash/sortBy';

import { renderApp } from './render-app';

type RenderOptions = Parameters<typeof renderApp>[0];

export async function renderLeadsTab(options?: RenderOptions) {
  const app = await renderApp(options);
  await app.openTab('Leads');
  return app;
}

export async function renderNewLeadForm(options?: RenderOptions) {
  const app = await renderLeadsTab(options);
  await app.press('Add lead');
  return app;
}

/** Opens the form of the first lead in `options.data`. */
export async function renderEditLeadForm(options: RenderOptions) {
  const app = await renderLeadsTab(options);
  await app.press(new RegExp(`^${options.data.leads[0].firstName}`));
  await app.press('Edit lead');
  return app;
}

/** FlashList recycles its cells, so the order in the tree differs from the order on screen. */
function getListIndex(element): number {
  return element.props.index ?? getListIndex(element.parent);
}

/** Returns the name on each row of the Leads tab, from the top. */
export function listLeadNames(): string[] {
  const rows = screen.queryAllByRole('button', { name: /, \w+ priority/ });
  return sortBy(rows, getListIndex).map((row) => row.props.accessibilityLabel.split(', ')[0]);
}
