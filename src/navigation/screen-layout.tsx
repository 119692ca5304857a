import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { IsVisibleContext } from '@/hooks/use-app-state';

function VisibilityProvider({ children }: { children: ReactNode }): ReactNode {
  return <IsVisibleContext value={useIsFocused()}>{children}</IsVisibleContext>;
}

/** The `screenLayout` of every navigator. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <VisibilityProvider>{children}</VisibilityProvider>;
}
