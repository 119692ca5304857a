import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { formatInteger } from '@/domain/count-format';
import type { RecordCounts } from '@/domain/record-counts';
import { useIsTextLarge } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

const ROWS: { key: keyof RecordCounts; title: string }[] = [
  { key: 'leads', title: 'Leads' },
  { key: 'notes', title: 'Notes' },
  { key: 'reminders', title: 'Reminders' },
  { key: 'activities', title: 'Activities' },
  { key: 'sources', title: 'Sources' },
  { key: 'categories', title: 'Categories' },
];

/** Keeps a six-digit count on one line on a narrow screen. */
const MAX_CELL_FONT_SCALE = 1.8;

interface CountTableProps {
  /** Undefined when the current data is unreadable. */
  currentCounts?: RecordCounts;
  restoredCounts: RecordCounts;
}

/** Compares the record counts now with those after a restore. */
export function CountTable({ currentCounts, restoredCounts }: CountTableProps): ReactNode {
  const { tw } = useTheme();
  const isTextLarge = useIsTextLarge();
  const rowStyle = tw.style('flex-row items-center py-1.5', isTextLarge && 'flex-wrap justify-end');
  const titleStyle = isTextLarge ? tw`w-full` : { flex: 1.4 };
  const cellProps = {
    style: tw.style('text-right', isTextLarge ? 'w-1/2' : 'flex-1'),
    maxFontSizeMultiplier: MAX_CELL_FONT_SCALE,
  };

  return (
    <View style={tw`mb-2 rounded-2xl bg-background px-3 py-1.5`}>
      <View aria-hidden style={rowStyle}>
        <View style={titleStyle} />
        {currentCounts && (
          <Text variant="label" color="textSecondary" {...cellProps}>
            Now
          </Text>
        )}
        <Text variant="label" color="primary" {...cellProps}>
          After
        </Text>
      </View>
      {ROWS.map(({ key, title }) => {
        const current = currentCounts && formatInteger(currentCounts[key]);
        const restored = formatInteger(restoredCounts[key]);
        return (
          <View
            key={key}
            accessible
            aria-label={`${title}: ${current ? `${current} now, ` : ''}${restored} after`}
            style={[rowStyle, tw`border-t border-border`]}
          >
            <Text variant="bodyMedium" style={titleStyle}>
              {title}
            </Text>
            {current && (
              <Text variant="secondary" color="textSecondary" {...cellProps}>
                {current}
              </Text>
            )}
            <Text variant="label" {...cellProps}>
              {restored}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
