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

interface CountTableProps {
  /** Undefined when the current data is unreadable. */
  currentCounts?: RecordCounts;
  restoredCounts: RecordCounts;
}

/** Compares the record counts now with those after a restore. */
export function CountTable({ currentCounts, restoredCounts }: CountTableProps): ReactNode {
  const { tw } = useTheme();
  const isTextLarge = useIsTextLarge();
  const rowStyle = tw`flex-row flex-wrap items-center justify-end py-1.5`;
  const cellStyle = tw.style('text-right', isTextLarge ? 'flex-1' : 'w-18');

  return (
    <View style={tw`mb-2 rounded-2xl bg-background px-3.5 py-1.5`}>
      <View aria-hidden style={rowStyle}>
        {currentCounts && (
          <Text variant="label" color="textSecondary" style={cellStyle}>
            Now
          </Text>
        )}
        <Text variant="label" color="primary" style={cellStyle}>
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
            <Text variant="bodyMedium" style={isTextLarge ? tw`w-full` : tw`flex-1`}>
              {title}
            </Text>
            {current && (
              <Text color="textSecondary" style={cellStyle}>
                {current}
              </Text>
            )}
            <Text variant="bodyStrong" style={cellStyle}>
              {restored}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
