import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomMargin, useTabBarClearance } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

const FOOTER_PADDING = 12;
/** Leaves room between the focused field and the keyboard for the field's error. */
const FOCUSED_FIELD_MARGIN = 48;

/** The padding of scrolling content, which lets its end clear the tab bar or the home bar. */
export function useContentPadding(): ViewStyle & { paddingBottom: number } {
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const tabBarClearance = useTabBarClearance();
  const bottomMargin = useBottomMargin();
  return { paddingHorizontal: 16, paddingBottom: isInTab ? tabBarClearance : bottomMargin + 16 };
}

interface ScreenProps {
  /** A `TabHeader` or a `StackHeader`. */
  header?: ReactNode;
  /** Pinned to the bottom of the screen, and above the keyboard. */
  footer?: ReactNode;
  /** True if `children` hold a virtualized list, which does its own scrolling. */
  hasList?: boolean;
  children: ReactNode;
}

/** Handles the safe area, scrolling and the keyboard for every screen. */
export function Screen({ header, footer, hasList, children }: ScreenProps): ReactNode {
  const { tw } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const contentPadding = useContentPadding();
  const bottomMargin = useBottomMargin();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View
      style={[
        tw`flex-1 bg-background`,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {header}
      {hasList ? (
        <View style={tw`flex-1`}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          style={tw`flex-1`}
          contentContainerStyle={[tw`grow gap-3`, contentPadding]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomMargin - FOOTER_PADDING }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              tw`gap-1 border-t border-border bg-surface px-4`,
              { paddingTop: FOOTER_PADDING, paddingBottom: bottomMargin },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
