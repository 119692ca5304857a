import { useRef, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

/** If the handler returns a promise, further presses are ignored until it settles. */
export type PressHandler = () => unknown;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'aria-label'> {
  /** What a screen reader announces. */
  label: string;
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a pressed state and a double-tap guard. */
export function Touchable({ label, onPress, style, ...props }: TouchableProps): ReactNode {
  const isPending = useRef(false);

  function handlePress(): void {
    if (isPending.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPending.current = true;
    void result.finally(() => {
      isPending.current = false;
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.6 },
        props.disabled && { opacity: 0.45 },
      ]}
      {...props}
    />
  );
}
