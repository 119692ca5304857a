import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

import { layOutColumns, MAX_BAR_HEIGHT, type Column } from './column-layout';

const MAX_LABEL_FONT_SCALE = 1.3;
const LABEL_HEIGHT = 22;
const BASELINE_Y = LABEL_HEIGHT + MAX_BAR_HEIGHT;
/** Wider than any label, so that none wraps. */
const LABEL_BOX_WIDTH = 300;

export const PLOT_HEIGHT = BASELINE_Y + LABEL_HEIGHT;

interface PlotLabelProps {
  text: string;
  /** Without it, the label starts at the left edge. */
  centerX?: number;
  top: number;
  color: ColorName;
}

function PlotLabel({ text, centerX, top, color }: PlotLabelProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw`absolute justify-center`,
        { top, height: LABEL_HEIGHT },
        centerX !== undefined && {
          left: centerX - LABEL_BOX_WIDTH / 2,
          width: LABEL_BOX_WIDTH,
          alignItems: 'center',
        },
      ]}
    >
      <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {text}
      </Text>
    </View>
  );
}

interface ColumnPlotProps {
  columns: readonly Column[];
  /** Shown on a line at the top when the columns are too narrow for their own value labels. */
  highestValueLabel: string;
  selectedIndex: number;
  width: number;
}

export function ColumnPlot(props: ColumnPlotProps): ReactNode {
  const { columns, highestValueLabel, selectedIndex, width } = props;
  const { colors } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE);
  const { bars, barWidth, hasValueLabels, axisLabels } = layOutColumns(columns, width, fontScale);
  const selectedX = bars[selectedIndex]?.centerX;
  const guideProps = { stroke: colors.primaryMuted, strokeDasharray: '3 3', y1: LABEL_HEIGHT };

  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Svg width={width} height={BASELINE_Y}>
        {!hasValueLabels && (
          <>
            <Line {...guideProps} x1={0} x2={width} y2={LABEL_HEIGHT} />
            <Line {...guideProps} x1={selectedX} x2={selectedX} y2={BASELINE_Y} />
          </>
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
        <PlotLabel text={`Highest: ${highestValueLabel}`} top={0} color="textSecondary" />
      )}
      {axisLabels.map(({ index, centerX, axisLabel }) => (
        <PlotLabel
          key={index}
          text={axisLabel}
          centerX={centerX}
          top={BASELINE_Y + 2}
          color={index === selectedIndex ? 'text' : 'textSecondary'}
        />
      ))}
    </View>
  );
}
