import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useTheme } from '@/theme/theme';

/** Replaces the app after a render error. */
export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Screen>
      <View style={tw`grow justify-center`}>
        <EmptyState
          icon="warning"
          tone="error"
          title="Something went wrong"
          message="Leadline couldn’t show this screen. Everything you saved is safe."
        >
          <Button label="Try again" icon="refresh" onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </View>
    </Screen>
  );
}
