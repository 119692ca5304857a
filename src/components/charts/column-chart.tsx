import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/theme/theme';

import type { Column } from './column-layout';
import { ColumnPlot, PLOT_HEIGHT } from './column-plot';
import { NoDataCard } from './no-data-card';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface DescribedColumn extends Column {
  /** "Mon 11 Jan – Sun 17 Jan" */
  name: string;
  /** The value with its unit name: "12 leads". */
  valueText: string;
}

interface ColumnChartProps {
  title: string;
  columns: readonly DescribedColumn[];
  /** Replaces the chart when every value is 0. */
  emptyMessage: string;
}

/** Shows the figure of the selected column, which a tap or a screen reader's swipe changes. */
export function ColumnChart({ title, columns, emptyMessage }: ColumnChartProps): ReactNode {
  const { tw } = useTheme();
  const [width, setWidth] = useState(0);
  const [requestedIndex, setRequestedIndex] = useState(Infinity);
  const selectedIndex = clamp(requestedIndex, 0, columns.length - 1);
  const selectedColumn = columns[selectedIndex];
  const highestColumn = maxBy(columns, (column) => column.value);
  if (!selectedColumn || !highestColumn?.value) return <NoDataCard message={emptyMessage} />;

  return (
    <Card style={tw`gap-2 pb-3`}>
      <View aria-hidden style={tw`flex-row flex-wrap items-baseline justify-between gap-x-3`}>
        <Text variant="secondary" color="textSecondary">
          {selectedColumn.name}
        </Text>
        <Text variant="bodyStrong" color="primary" maxFontSizeMultiplier={1.5}>
          {selectedColumn.valueText}
        </Text>
      </View>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={`${title}. Highest: ${highestColumn.valueText}, ${highestColumn.name}`}
        aria-valuetext={`${selectedColumn.name}: ${selectedColumn.valueText}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          setRequestedIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) =>
          setRequestedIndex(Math.floor((nativeEvent.locationX / width) * columns.length))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height: PLOT_HEIGHT }}
      >
        {width > 0 && (
          <ColumnPlot
            columns={columns}
            highestValueLabel={highestColumn.valueLabel}
            selectedIndex={selectedIndex}
            width={width}
          />
        )}
      </View>
    </Card>
  );
}
