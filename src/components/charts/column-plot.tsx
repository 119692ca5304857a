import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

import { estimateMaxTextWidth } from './text-width';

const MAX_LABEL_FONT_SCALE = 1.3;
const LABEL_HEIGHT = 22;
const LABEL_WIDTH = 160;
/** How far an axis label may extend into the padding of the card. */
const MAX_LABEL_OVERHANG = 10;
const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 44;
const BASELINE_Y = LABEL_HEIGHT + MAX_BAR_HEIGHT;

export interface Column {
  value: number;
  /** The value without its unit name: "12". */
  valueLabel: string;
  axisLabel: string;
}

interface PlotLabelProps {
  text: string;
  centerX: number;
  top: number;
  color: ColorName;
}

function PlotLabel({ text, centerX, top, color }: PlotLabelProps): ReactNode {
  const { tw } = useTheme();
  const left = centerX - LABEL_WIDTH / 2;
  return (
    <View
      style={[
        tw`absolute items-center justify-center`,
        { left, top, width: LABEL_WIDTH, height: LABEL_HEIGHT },
      ]}
    >
      <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {text}
      </Text>
    </View>
  );
}

interface ColumnPlotProps {
  /** At least one has a positive value. */
  columns: readonly Column[];
  selectedIndex: number;
  width: number;
}

export const PLOT_HEIGHT = BASELINE_Y + LABEL_HEIGHT;

/**
 * Fits any number of columns into `width`. Where the labels would overlap, a line at the highest
 * value replaces the value labels, and axis labels are skipped at a regular interval.
 */
export function ColumnPlot({ columns, selectedIndex, width }: ColumnPlotProps): ReactNode {
  const { tw, colors } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE);
  const highestColumn = maxBy(columns, (column) => column.value);
  if (!highestColumn) return null;

  const slotWidth = width / columns.length;
  const barWidth = Math.min(slotWidth * 0.7, MAX_BAR_WIDTH);
  const estimateWidth = (texts: string[]): number =>
    estimateMaxTextWidth(texts, 'caption', fontScale);
  const hasValueLabels = estimateWidth(columns.map((column) => column.valueLabel)) + 4 <= slotWidth;
  const axisLabelWidth = estimateWidth(columns.map((column) => column.axisLabel));
  const axisLabelInterval = Math.ceil(axisLabelWidth / slotWidth);
  const axisInset = axisLabelWidth / 2 - MAX_LABEL_OVERHANG;
  const bars = columns.map((column, index) => ({
    ...column,
    index,
    centerX: (index + 0.5) * slotWidth,
    height: Math.max((column.value / highestColumn.value) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT),
  }));
  const axisBars = bars.filter(({ index }) => (bars.length - 1 - index) % axisLabelInterval === 0);

  return (
    <View pointerEvents="none" aria-hidden>
      <Svg width={width} height={BASELINE_Y}>
        {!hasValueLabels && (
          <Line
            x1={0}
            x2={width}
            y1={LABEL_HEIGHT}
            y2={LABEL_HEIGHT}
            stroke={colors.border}
            strokeDasharray="4 3"
          />
        )}
        {bars.map(({ index, centerX, height }) => (
          <Rect
            key={index}
            x={centerX - barWidth / 2}
            y={BASELINE_Y - height}
            width={barWidth}
            height={height}
            rx={Math.min(6, barWidth / 3, height / 2)}
            fill={index === selectedIndex ? colors.primary : colors.primaryMuted}
          />
        ))}
      </Svg>
      {hasValueLabels ? (
        bars.map(({ index, centerX, height, valueLabel }) => (
          <PlotLabel
            key={index}
            text={valueLabel}
            centerX={centerX}
            top={MAX_BAR_HEIGHT - height}
            color="text"
          />
        ))
      ) : (
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={tw`absolute`}
        >
          {highestColumn.valueLabel}
        </Text>
      )}
      {axisBars.map(({ index, centerX, axisLabel }) => (
        <PlotLabel
          key={index}
          text={axisLabel}
          centerX={clamp(centerX, axisInset, width - axisInset)}
          top={BASELINE_Y + 2}
          color={index === selectedIndex ? 'text' : 'textSecondary'}
        />
      ))}
    </View>
  );
}
