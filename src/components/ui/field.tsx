import { Children, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useIsTextLarge } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

import { Announcement } from './announcement';
import { Icon } from './icon';
import { Text } from './text';

interface FieldMessageProps {
  tone: 'error' | 'warning';
  message: string;
}

export function FieldMessage({ tone, message }: FieldMessageProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View role="alert" style={tw`flex-row items-start gap-1.5`}>
      <Announcement message={message} />
      <Icon
        name={tone === 'error' ? 'alert-circle' : 'information-circle'}
        size={17}
        color={tone}
      />
      <Text variant="secondary" color={tone} style={tw`flex-1`}>
        {message}
      </Text>
    </View>
  );
}

export interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  warning?: string;
}

/** A label above a control, with its error or warning below. */
export function Field(props: FieldProps & { children: ReactNode }): ReactNode {
  const { label, isLabelHidden, error, warning, children } = props;
  const { tw } = useTheme();
  return (
    <View style={tw`gap-1.5`}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {error ? <FieldMessage tone="error" message={error} /> : null}
      {warning && !error ? <FieldMessage tone="warning" message={warning} /> : null}
    </View>
  );
}

/** Lays fields out in equal columns, or one below the other when the text is large. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  if (useIsTextLarge()) return <View style={tw`gap-3`}>{children}</View>;
  return (
    <View style={tw`flex-row gap-3`}>
      {Children.map(children, (field) => (
        <View style={tw`flex-1`}>{field}</View>
      ))}
    </View>
  );
}

/** The bordered box that every kind of field shares. */
export function useFieldBoxStyle(): ViewStyle {
  const { tw } = useTheme();
  return tw`min-h-12 flex-row items-center gap-2 rounded-xl border border-input-border bg-surface px-3.5`;
}
