import type { ReactNode } from 'react';
import { BackHandler, Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const SWIPE_MIN_DISTANCE = 10;

/** The shape of a `forwardRef` component, which Text and TextInput have in react-native-web. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyles = [
    fontSize === undefined ? null : { fontSize: fontSize * scale },
    lineHeight === undefined ? null : { lineHeight: lineHeight * scale },
  ];
  return { ...props, style: [props.style, ...scaledStyles] };
}

/** Scales text as a phone's font size setting does. `adjustsFontSizeToFit` stays unsupported. */
function applyFontScale(fontScale: number): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}

/** Reports the width of the phone frame, which is the page's body, instead of the window's. */
function applyPhoneDimensions(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) =>
    Object.assign(getDimensions(name), { width: document.body.clientWidth, fontScale });
  // The library passes this same object to later listeners.
  Dimensions.addEventListener('change', () => Dimensions.get('window'));
}

/** Lets the Escape key act as Android's back button: the latest listener is asked first. */
function installBackButton(): void {
  const listeners = new Set<() => unknown>();
  Object.assign(BackHandler, {
    addEventListener: (_eventName: string, listener: () => unknown) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
  const handleKeyDown = (event: KeyboardEvent): void => {
    if (event.key === 'Escape') [...listeners].reverse().some((listener) => listener());
  };
  document.addEventListener('keydown', handleKeyDown, { capture: true });
}

/** A browser ends a mouse drag with a click, whereas a swipe on a phone cancels the press. */
function cancelPressAfterSwipe(): void {
  let startX = 0;
  const handleClick = (event: MouseEvent): void => {
    const isPointerClick = event.detail > 0;
    if (isPointerClick && Math.abs(event.clientX - startX) > SWIPE_MIN_DISTANCE)
      event.stopPropagation();
  };
  document.addEventListener('pointerdown', (event) => (startX = event.clientX), { capture: true });
  document.addEventListener('click', handleClick, { capture: true });
}

/** Supplies the parts of React Native that react-native-web lacks. */
export function installReactNativeShims(fontScale: number): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.querySelector('input:focus, textarea:focus'),
  });
  installBackButton();
  cancelPressAfterSwipe();
  applyPhoneDimensions(fontScale);
  if (fontScale !== 1) applyFontScale(fontScale);
}
