import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { parseCell } from '@/formats/import/cell-parsers';
import { FORMAT_ALTERNATIVES, type ColumnFormat } from '@/formats/import/column-format';
import type { UnsettledColumn } from '@/formats/import/preview';
import { describeUnsettledColumn, FORMAT_NAMES } from '@/formats/import/preview-messages';
import { useNow } from '@/hooks/use-app-state';
import { useDateFormatter, useMoneyFormatter } from '@/hooks/use-formatters';
import { useIsTextLarge } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

interface FormatQuestionProps {
  column: UnsettledColumn;
  onChange: (format: ColumnFormat) => void;
}

/** Offers the two readings of a column whose cells do not settle its format. */
export function FormatQuestion({ column, onChange }: FormatQuestionProps): ReactNode {
  const { tw } = useTheme();
  const isTextLarge = useIsTextLarge();
  const now = useNow();
  const { formatDate } = useDateFormatter();
  const formatMoney = useMoneyFormatter();
  const { kind, text } = column.example;

  function describeReading(format: ColumnFormat): string {
    const reading = parseCell(kind === 'date' ? 'createdAt' : 'estimatedValue', text, format);
    if ('problem' in reading || reading.value === undefined) return FORMAT_NAMES[format[kind]];
    const { value } = reading;
    return typeof value === 'number' ? formatMoney(value) : formatDate(Date.parse(value), now);
  }

  const getFormat = (choice: string): ColumnFormat => ({ ...column.format, [kind]: choice });
  return (
    <Card style={tw`gap-3`}>
      <View style={tw`flex-row gap-3`}>
        {!isTextLarge && <IconTile name="help" tone="warning" />}
        <View style={tw`flex-1`}>
          <Text variant="bodyStrong">Which is “{text}”?</Text>
          <Text variant="secondary" color="textSecondary">
            {describeUnsettledColumn(column)}
          </Text>
        </View>
      </View>
      <SegmentedControl
        label={`Format of the column ${column.header}`}
        options={FORMAT_ALTERNATIVES[kind].map((choice) => ({
          value: choice,
          label: describeReading(getFormat(choice)),
        }))}
        value={column.format[kind]}
        onChange={(choice) => onChange(getFormat(choice))}
      />
    </Card>
  );
}
