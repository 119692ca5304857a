import { layOutColumns } from '@/components/charts/column-layout';

function layOutValues(values: number[]) {
  const columns = values.map((value) => ({ value, valueLabel: String(value), axisLabel: '11/01' }));
  return layOutColumns(columns, 324, 1);
}

test('scales bars to the highest value and keeps a zero visible', () => {
  expect(layOutValues([20, 10, 0]).bars.map((bar) => bar.height)).toEqual([96, 48, 2]);
});

test('labels every one of 8 columns', () => {
  const layout = layOutValues(Array(8).fill(12));

  expect(layout.hasValueLabels).toBe(true);
  expect(layout.axisLabels).toHaveLength(8);
});

test('omits value labels that would overlap', () => {
  expect(layOutValues(Array(52).fill(12)).hasValueLabels).toBe(false);
});

test('skips axis labels that would overlap, and keeps the last', () => {
  const { axisLabels } = layOutValues(Array(52).fill(12));

  expect(axisLabels.map((label) => label.index)).toEqual([6, 15, 24, 33, 42, 51]);
});
