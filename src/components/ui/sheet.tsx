import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetFooterProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Pressable, TextInput, View } from 'react-native';
import Animated, { Extrapolation, interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createRequiredContext } from '@/hooks/create-required-context';
import { useBackButton } from '@/hooks/use-back-button';
import { useBottomMargin } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

import { Button } from './button';
import { OVERLAY_ANIMATION_MS, useOverlay } from './overlay';
import { Text } from './text';
import { hideToast } from './toast';
import { useDialogs } from './use-dialogs';

const ANIMATION_CONFIG = { duration: OVERLAY_ANIMATION_MS };
const FOCUSED_FIELD_TOP_MARGIN = 40;

interface SheetParts {
  footer: ReactNode;
  setFooterHeight: (height: number) => void;
  dismiss: () => void;
}

/** `BottomSheet` takes components, not elements, so its backdrop and footer read this context. */
const [SheetContext, useSheet] = createRequiredContext<SheetParts>('SheetContext');

function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps): ReactNode {
  const { tw } = useTheme();
  const { dismiss } = useSheet();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 0.5], Extrapolation.CLAMP),
  }));
  return (
    <Animated.View style={[style, tw`bg-scrim`, fadeStyle]}>
      <Pressable role="button" aria-label="Close" onPress={dismiss} style={tw`flex-1`} />
    </Animated.View>
  );
}

function SheetFooter(props: BottomSheetFooterProps): ReactNode {
  const { tw } = useTheme();
  const { footer, setFooterHeight } = useSheet();
  const paddingBottom = useBottomMargin();
  return (
    <BottomSheetFooter {...props}>
      <View
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={[tw`gap-1 bg-surface px-4 pt-2`, { paddingBottom }]}
      >
        {footer}
      </View>
    </BottomSheetFooter>
  );
}

/** A button for a sheet's `footer`. It asks before it discards unsaved text. */
export function SheetDismissButton({ label }: { label: string }): ReactNode {
  const { dismiss } = useSheet();
  return <Button variant="quiet" label={label} onPress={dismiss} />;
}

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Pinned below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  /** While true, the sheet asks before it is dismissed. */
  hasUnsavedText?: boolean;
  /** Called when the opening animation ends, which is the time to focus a field. */
  onOpen?: () => void;
  children: ReactNode;
}

/** The root of an element passed to `useOpenOverlay`. */
export function Sheet(props: SheetProps): ReactNode {
  const { title, subtitle, footer, hasUnsavedText, onOpen, children } = props;
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  const { close, isClosing, isTopmost } = useOverlay();
  const { confirmDiscard } = useDialogs();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasOpened = useRef(false);
  const sheetRef = useRef<BottomSheet>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);

  function dismiss(): void {
    if (!hasUnsavedText) return close();
    void confirmDiscard().then((shouldDiscard) => shouldDiscard && close());
  }

  function handleIndexChange(index: number): void {
    if (index < 0 || hasOpened.current) return;
    hasOpened.current = true;
    onOpen?.();
  }

  /** The keyboard shortens a tall sheet, which can push the focused field out of view. */
  function revealFocusedField(): void {
    if (!contentRef.current || !isTopmost) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_, y) =>
      scrollRef.current?.scrollTo({
        y: Math.max(0, y - FOCUSED_FIELD_TOP_MARGIN),
        animated: false,
      }),
    );
  }

  useBackButton(dismiss, isTopmost);
  // An earlier action's toast would cover the sheet's controls.
  useEffect(() => hideToast(), []);
  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose();
  }, [isClosing]);

  return (
    <SheetContext value={{ footer, setFooterHeight, dismiss }}>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        topInset={top + 8}
        animationConfigs={ANIMATION_CONFIG}
        enablePanDownToClose={!hasUnsavedText}
        keyboardBlurBehavior="restore"
        onChange={handleIndexChange}
        onClose={close}
        backdropComponent={SheetBackdrop}
        footerComponent={footer ? SheetFooter : undefined}
        backgroundStyle={tw`rounded-t-3xl bg-surface`}
        handleIndicatorStyle={tw`w-10 bg-input-border`}
      >
        <BottomSheetScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          onLayout={revealFocusedField}
        >
          <View
            ref={contentRef}
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={dismiss}
            style={[
              tw`gap-4 px-4`,
              { paddingBottom: footer ? footerHeight + 8 : bottomMargin + 4 },
            ]}
          >
            <View>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="secondary" color="textSecondary" numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </SheetContext>
  );
}
