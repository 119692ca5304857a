import clamp from 'lodash/clamp';

import { estimateMaxTextWidth } from './text-width';

export const MAX_BAR_HEIGHT = 96;

const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 44;
const BAR_WIDTH_RATIO = 0.7;
const VALUE_LABEL_GAP = 4;
/** The minimum gap between axis labels when some are skipped. */
const AXIS_LABEL_GAP = 16;
/** How far an axis label may extend into the padding of the card. */
const MAX_AXIS_LABEL_OVERHANG = 10;

export interface Column {
  value: number;
  /** The value without its unit name: "12". */
  valueLabel: string;
  axisLabel: string;
}

interface Bar extends Column {
  index: number;
  centerX: number;
  height: number;
}

interface ColumnLayout {
  bars: Bar[];
  barWidth: number;
  /** False if the value labels would overlap. */
  hasValueLabels: boolean;
  axisLabels: Pick<Bar, 'index' | 'centerX' | 'axisLabel'>[];
}

/** Keeps every label if all fit, and otherwise every nth one, counting from the last. */
function layOutAxisLabels(
  bars: readonly Bar[],
  width: number,
  fontScale: number,
): ColumnLayout['axisLabels'] {
  const slotWidth = width / bars.length;
  const texts = bars.map((bar) => bar.axisLabel);
  const labelWidth = estimateMaxTextWidth(texts, 'caption', fontScale);
  const interval =
    labelWidth <= slotWidth ? 1 : Math.ceil((labelWidth + AXIS_LABEL_GAP) / slotWidth);
  const inset = labelWidth / 2 - MAX_AXIS_LABEL_OVERHANG;
  return bars
    .filter(({ index }) => (bars.length - 1 - index) % interval === 0)
    .map((bar) => ({ ...bar, centerX: clamp(bar.centerX, inset, width - inset) }));
}

/** Fits any number of `columns` into `width`. At least one value must be positive. */
export function layOutColumns(
  columns: readonly Column[],
  width: number,
  fontScale: number,
): ColumnLayout {
  const slotWidth = width / columns.length;
  const maxValue = Math.max(...columns.map((column) => column.value));
  const bars = columns.map((column, index) => ({
    ...column,
    index,
    centerX: (index + 0.5) * slotWidth,
    height: Math.max((column.value / maxValue) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT),
  }));
  const valueLabels = columns.map((column) => column.valueLabel);
  return {
    bars,
    barWidth: Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH),
    hasValueLabels:
      estimateMaxTextWidth(valueLabels, 'caption', fontScale) + VALUE_LABEL_GAP <= slotWidth,
    axisLabels: layOutAxisLabels(bars, width, fontScale),
  };
}
