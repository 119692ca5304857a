import noop from 'lodash/noop';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/use-back-button';
import { useTheme } from '@/theme/theme';

import { Announcement } from './announcement';
import { OVERLAY_ANIMATION_MS, useOverlay } from './overlay';
import { Text } from './text';

interface DialogProps {
  title: string;
  message?: string;
  /** Called on a press outside and on the back button. Without it, neither has an effect. */
  onDismiss?: () => void;
  children: ReactNode;
}

export function Dialog({ title, message, onDismiss = noop, children }: DialogProps): ReactNode {
  const { tw } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { isClosing, isTopmost } = useOverlay();
  useBackButton(onDismiss, isTopmost);
  if (isClosing) return null;

  return (
    <Animated.View
      entering={FadeIn.duration(OVERLAY_ANIMATION_MS)}
      onAccessibilityEscape={onDismiss}
      style={[
        tw`flex-1 items-center justify-center px-6`,
        { paddingTop: top + 16, paddingBottom: bottom + 16 },
      ]}
    >
      <Pressable
        aria-hidden
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, tw`bg-scrim opacity-50`]}
      />
      <View
        role="dialog"
        aria-label={title}
        style={tw`w-full max-w-100 shrink rounded-3xl border border-border bg-surface`}
      >
        <ScrollView bounces={false} contentContainerStyle={tw`gap-2 p-5`}>
          <Announcement message={title} />
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text color="textSecondary">{message}</Text> : null}
          <View style={tw`mt-2 gap-2`}>{children}</View>
        </ScrollView>
      </View>
    </Animated.View>
  );
}
