import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/theme/theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const { tw } = useTheme();
  return <View style={[tw`rounded-2xl border border-border bg-surface p-4`, style]} {...props} />;
}

/** A card of full-width rows with a divider between them. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  return (
    <Card style={tw`overflow-hidden p-0`}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <View style={tw`h-px bg-border`} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface RowCardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a `RowCard`, for virtualized lists, where rows have no common parent. */
export function RowCardSlice({ isFirst, isLast, children }: RowCardSliceProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View
      style={tw.style(
        'overflow-hidden border border-border bg-surface',
        isFirst ? 'rounded-t-2xl' : 'border-t-0',
        isLast && 'rounded-b-2xl',
      )}
    >
      {children}
    </View>
  );
}
