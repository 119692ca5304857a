import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { useTabBarClearance } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type PressHandler } from './touchable';

const VISIBILITY_MS = 4000;
const VISIBILITY_WITH_ACTION_MS = 7000;
const SLIDE_DURATION_MS = 200;

const toastMarginStore = createStore(() => 0);

interface ToastAction {
  label: string;
  onPress: PressHandler;
}

interface ToastOptions {
  /** A second line, such as the name of the lead. */
  detail?: string;
  action?: ToastAction;
}

type ToastParameters = ToastConfigParams<ToastOptions>;

function ToastCard({ type, text1, props: { detail, action } }: ToastParameters): ReactNode {
  const { tw, colors } = useTheme();
  const marginBottom = useStore(toastMarginStore);
  const isError = type === 'error';
  return (
    <View
      style={[
        tw`mx-4 min-h-13 flex-row items-center gap-2.5 self-stretch rounded-2xl border border-toast-border bg-tab-bar-surface px-4`,
        { marginBottom, boxShadow: `0 4px 16px ${colors.shadow}` },
      ]}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'toastError' : 'toastAction'}
      />
      <View style={tw`flex-1 py-2.5`}>
        <Text variant="bodyMedium" color="onTabBar">
          {text1}
        </Text>
        {detail ? (
          <Text variant="secondary" color="onTabBarSecondary" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable
          label={action.label}
          // The toast's swipe handler would take over a press that moves by more than 2 points.
          cancelable={false}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          style={tw`-mr-2 min-h-11 justify-center px-2`}
        >
          <Text variant="bodyStrong" color="toastAction">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** The library keeps a hidden toast mounted, where a screen reader could still reach its button. */
function renderToast(parameters: ToastParameters): ReactNode {
  return parameters.isVisible && <ToastCard {...parameters} />;
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost(): ReactNode {
  const bottomOffset = useTabBarClearance();
  // The library uses React Native's `Animated`, which ignores Reduce Motion.
  const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottomOffset}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

/** Raises toasts by `margin` points while the caller is mounted. */
export function useToastMargin(margin: number): void {
  useEffect(() => {
    toastMarginStore.setState(margin);
    return () => toastMarginStore.setState(0);
  }, [margin]);
}

function showMessage(type: 'success' | 'error', message: string, options: ToastOptions): void {
  // On Android the keyboard would cover the toast.
  if (type === 'error' || options.action) Keyboard.dismiss();
  const visibilityTime = options.action ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS;
  Toast.show({ type, text1: message, props: options, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string, options: ToastOptions = {}): void {
  showMessage('success', message, options);
}

export function showErrorToast(message: string, options: ToastOptions = {}): void {
  showMessage('error', message, options);
}

export function hideToast(): void {
  Toast.hide();
}
