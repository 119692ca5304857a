import noop from 'lodash/noop';
import { useState } from 'react';

import { updateViewSettings } from '@/domain/operations/settings-operations';
import type { ViewSettings } from '@/domain/settings';

import { useStore } from './use-app-state';

const DEFAULT_VIEWS: ViewSettings = {
  leadSort: 'follow-up',
  areLeadsGrouped: false,
  analyticsPeriod: 'all-time',
};

/** Like `useState`, and remembered across restarts. The choice applies even if the write fails. */
export function useViewSetting<Name extends keyof ViewSettings>(
  name: Name,
): [ViewSettings[Name], (value: ViewSettings[Name]) => void] {
  const store = useStore();
  const [value, setValue] = useState(() => {
    const views: ViewSettings = {
      ...DEFAULT_VIEWS,
      ...store.state.getState().database.settings.views,
    };
    return views[name];
  });

  function changeValue(newValue: ViewSettings[Name]): void {
    setValue(newValue);
    store.commit(updateViewSettings({ [name]: newValue })).catch(noop);
  }

  return [value, changeValue];
}
