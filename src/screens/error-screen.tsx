import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { EXPORT_FORMATS } from '@/components/backup/export-formats';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { OverlayHost } from '@/components/ui/overlay';
import { Screen } from '@/components/ui/screen';
import { useExport } from '@/hooks/backup/use-export';
import { useAppState } from '@/hooks/use-app-state';
import { useTheme } from '@/theme/theme';

/** An error that recurs would otherwise leave the user no way to get the data out. */
function BackupButton(): ReactNode {
  const exportFile = useExport();
  const { backup } = EXPORT_FORMATS;
  return <Button variant="tonal" label={backup.title} onPress={() => exportFile(backup)} />;
}

/** Replaces the app, including its overlay host, after a render error. */
export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { tw } = useTheme();
  const isLoaded = useAppState((state) => state.loadStatus === 'ready');
  return (
    <OverlayHost>
      <Screen>
        <View style={tw`grow justify-center pt-4`}>
          <EmptyState
            icon="warning"
            tone="error"
            title="Something went wrong"
            message="Leadline couldn’t show this screen. Everything you saved is safe."
          >
            <Button label="Try again" icon="refresh" onPress={() => resetErrorBoundary()} />
            {isLoaded && <BackupButton />}
          </EmptyState>
        </View>
      </Screen>
    </OverlayHost>
  );
}
