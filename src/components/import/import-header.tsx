import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StackHeader } from '@/components/ui/header';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/theme/theme';

const STEP_NAMES = ['Choose', 'Columns', 'Preview'] as const;

/** The screen's header, above a bar that shows how far the user is. */
export function ImportHeader({ step }: { step: (typeof STEP_NAMES)[number] }): ReactNode {
  const { tw } = useTheme();
  const stepIndex = STEP_NAMES.indexOf(step);
  return (
    <>
      <StackHeader title="Import leads" />
      <View
        accessible
        aria-label={`Step ${stepIndex + 1} of ${STEP_NAMES.length}: ${step}`}
        style={tw`flex-row gap-2 px-4 pb-3`}
      >
        {STEP_NAMES.map((name, index) => (
          <View key={name} style={tw`flex-1 gap-1.5`}>
            <View
              style={tw.style('h-1 rounded-full', index <= stepIndex ? 'bg-primary' : 'bg-border')}
            />
            <Text
              variant="caption"
              color={index === stepIndex ? 'primary' : 'textSecondary'}
              maxFontSizeMultiplier={1.3}
            >
              {index + 1}. {name}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}
